import {timingSafeEqual} from 'node:crypto';
import {MINUTE_MS} from '@potli/common';
import type {FastifyContextConfig, FastifyRequest} from 'fastify';
import {ApiError} from '../../http/ApiError';
import {ConcurrencyLimit} from '../../http/ConcurrencyLimit';
import {getRequestLocale} from '../../http/requestLocale';
import type {App} from '../../http/types';
import type {ServerContext} from '../context';
import {hashToken} from './hashing';
import {findCaller, type Caller} from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that needs a user's access token. */
    caller: Caller;
  }
}

const MAX_OPEN_REQUEST_COUNT = 32;

function getBearerToken({headers}: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

function isMatchingToken(token: string, expectedToken?: string): boolean {
  return (
    expectedToken !== undefined &&
    timingSafeEqual(hashToken(token), hashToken(expectedToken))
  );
}

async function authorizeRequest(
  context: ServerContext,
  tokenLimit: ConcurrencyLimit,
  request: FastifyRequest,
): Promise<void> {
  const {access} = request.routeOptions.config;
  if (request.is404 || access === 'public') {
    return;
  }
  const token = getBearerToken(request);
  if (
    access === 'issuer' &&
    isMatchingToken(token, context.config.cardEventsToken)
  ) {
    return;
  }
  if (access === 'operations' || access === 'issuer') {
    if (!isMatchingToken(token, context.config.operationsToken)) {
      throw new ApiError(
        'unauthenticated',
        `${access} token is missing or invalid`,
      );
    }
    return;
  }
  const caller = await tokenLimit.runOperation(token, () =>
    findCaller(context, token, getRequestLocale(request)),
  );
  if (!caller) {
    throw new ApiError(
      'unauthenticated',
      'access token is missing, expired or revoked',
    );
  }
  const isAllowed =
    access === 'session' ||
    access === caller.role ||
    (access === 'member' && caller.role !== null);
  if (!isAllowed) {
    throw new ApiError('wrong_role', `route requires role ${access}`);
  }
  request.caller = caller;
}

export function registerAccessControl(app: App, context: ServerContext): void {
  const userLimit = new ConcurrencyLimit('requests', MAX_OPEN_REQUEST_COUNT);
  // The same limit by token refuses most of a burst before any database lookup.
  const tokenLimit = new ConcurrencyLimit('requests', MAX_OPEN_REQUEST_COUNT);
  app.decorateRequest('caller');
  app.addHook('onRoute', route => {
    if (!route.config?.access) {
      throw new Error(
        `${route.method} ${route.url} does not set config.access`,
      );
    }
    // The handler holds the slot, so a client that disconnects does not free it early.
    const {handler} = route;
    route.handler = (request, reply) => {
      const runHandler = (): unknown => handler.call(app, request, reply);
      const {caller} = request;
      return caller
        ? userLimit.runOperation(caller.userId ?? caller.sessionId, () =>
            tokenLimit.runOperation(getBearerToken(request), runHandler),
          )
        : runHandler();
    };
  });
  app.addHook('onRequest', request =>
    authorizeRequest(context, tokenLimit, request),
  );
}

/** The `config` of a route that needs no token, and is therefore limited by address. */
export function buildPublicConfig({
  config,
}: ServerContext): FastifyContextConfig {
  return {
    access: 'public',
    rateLimit: {max: config.publicRequestsPerMinute, timeWindow: MINUTE_MS},
  };
}
