import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import http from 'node:http';
import {createInterface} from 'node:readline';
import type {ServerContext} from '../../server/src/core/context';
import type {ApiClient} from '../client/ApiClient';

const EVENT_PREFIX = 'event: ';

export interface EventStreamReader {
  /** Waits for the next event's name. Returns null once the stream has ended. */
  readEvent(): Promise<string | null>;
}

/** Opens /events on a keep-alive connection that only the server closes, as a proxy does. */
export async function openEventStream({
  baseUrl,
  tokens,
}: ApiClient): Promise<EventStreamReader> {
  const request = http.get(`${baseUrl}/events`, {
    agent: new http.Agent({keepAlive: true}),
    headers: {
      accept: 'text/event-stream',
      authorization: `Bearer ${tokens.accessToken}`,
    },
  });
  const [response] = (await once(request, 'response')) as [
    http.IncomingMessage,
  ];
  if (response.statusCode !== 200) {
    response.resume();
    throw new Error(`expected status 200, received ${response.statusCode}`);
  }
  const lineReader = createInterface({input: response});
  // A killed server resets the connection, which also ends the stream.
  request.on('error', () => lineReader.close());
  lineReader.on('error', () => lineReader.close());
  const lines = lineReader[Symbol.asyncIterator]();
  return {
    async readEvent() {
      let line = await lines.next();
      while (!line.done && !line.value.startsWith(EVENT_PREFIX)) {
        line = await lines.next();
      }
      return line.done ? null : line.value.slice(EVENT_PREFIX.length);
    },
  };
}

/** Waits until every topic published so far is delivered. Topics arrive in order. */
export async function flushEventBus({eventBus}: ServerContext): Promise<void> {
  const topic = randomUUID();
  await new Promise<void>(resolve => {
    eventBus.subscribe(topic, resolve);
    eventBus.publish([topic]);
  });
}
