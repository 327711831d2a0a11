import {timingSafeEqual} from 'node:crypto';
import {MINUTE_MS} from '@potli/common';
import type {FastifyContextConfig, FastifyRequest} from 'fastify';
import {ApiError} from '../../http/ApiError';
import {getRequestLocale} from '../../http/requestLocale';
import type {App} from '../../http/types';
import type {ServerContext} from '../context';
import {hashToken} from './hashing';
import {findCaller, type Caller} from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route whose access is neither `public` nor `operations`. */
    caller: Caller;
  }
}

async function authorizeRequest(
  context: ServerContext,
  request: FastifyRequest,
): Promise<void> {
  const {access} = request.routeOptions.config;
  if (request.is404 || access === 'public') {
    return;
  }
  const token =
    /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
  if (access === 'operations') {
    if (
      !timingSafeEqual(
        hashToken(token),
        hashToken(context.config.operationsToken),
      )
    ) {
      throw new ApiError(
        'unauthenticated',
        'operations token is missing or invalid',
      );
    }
    return;
  }
  const caller = await findCaller(context, token, getRequestLocale(request));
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
  app.decorateRequest('caller');
  app.addHook('onRoute', route => {
    if (!route.config?.access) {
      throw new Error(
        `${route.method} ${route.url} does not set config.access`,
      );
    }
  });
  app.addHook('onRequest', request => authorizeRequest(context, request));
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
