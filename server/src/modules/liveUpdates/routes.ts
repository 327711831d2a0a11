import Negotiator from 'negotiator';
import * as z from 'zod';
import type {ServerContext} from '../../core/context';
import {DISCONNECTED_TOPIC} from '../../core/events/eventBus';
import {getMembership} from '../../core/family/scope';
import {
  ACCESS_TOKEN_LIFETIME_MS,
  hasSession,
} from '../../core/sessions/sessions';
import {ApiError} from '../../http/ApiError';
import {ConcurrencyLimit} from '../../http/ConcurrencyLimit';
import type {App} from '../../http/types';

const MAX_OPEN_STREAM_COUNT = 20;

export function registerLiveUpdateRoutes(
  app: App,
  {database, eventBus}: ServerContext,
): void {
  const streamLimit = new ConcurrencyLimit(
    'event streams',
    MAX_OPEN_STREAM_COUNT,
  );

  app.get('/events', {
    sse: 'manual',
    config: {access: 'member'},
    schema: {
      summary: 'Stream server-sent events: connected once, then family_updated',
      response: {200: {content: {'text/event-stream': {schema: z.string()}}}},
    },
    handler: async ({caller, socket, headers}, {sse}) => {
      if (!new Negotiator({headers}).mediaType(['text/event-stream'])) {
        throw new ApiError(
          'not_acceptable',
          'Accept must allow text/event-stream',
        );
      }
      if (!eventBus.isConnected) {
        throw new ApiError('service_unavailable', 'event bus is reconnecting');
      }
      if (socket.destroyed) {
        // The client left during authentication, so `onClose` would never run.
        return;
      }
      const {userId, familyId} = getMembership(caller);
      sse.onClose(streamLimit.acquireSlot(userId));
      const closeStream = (): void => sse.close();
      const sendEvent = (event: string): Promise<void> =>
        sse.send({event, data: ''}).catch(closeStream);

      const updateTopics =
        caller.role === 'parent' ? [userId, familyId] : [userId];
      const subscriptions = [
        ...updateTopics.map(topic =>
          eventBus.subscribe(topic, () => void sendEvent('family_updated')),
        ),
        eventBus.subscribe(caller.sessionId, closeStream),
        // The client reconnects and refetches, which recovers any missed signal.
        eventBus.subscribe(DISCONNECTED_TOPIC, closeStream),
      ];
      // Reconnecting authenticates the client again.
      const lifetimeTimer = setTimeout(closeStream, ACCESS_TOKEN_LIFETIME_MS);
      sse.onClose(() => {
        clearTimeout(lifetimeTimer);
        subscriptions.forEach(unsubscribe => unsubscribe());
      });
      sse.keepAlive();
      await sendEvent('connected');

      // A revocation between authentication and subscription was not signalled.
      const isSessionActive = await hasSession(
        database,
        caller.sessionId,
      ).catch(() => false);
      if (!isSessionActive) {
        closeStream();
      }
    },
  });
}
