import {randomUUID} from 'node:crypto';
import querystring from 'node:querystring';
import type {ApiClient} from '../../../dev/client/ApiClient';
import type {TestServer} from '../../../dev/testing/testServer';
import type {Access} from '../../src/http/types';

export interface RouteRequest {
  /** The method and the OpenAPI path, such as `POST /tasks/{id}/submit`. */
  route: string;
  access: Access;
  path?: Record<string, string>;
  query?: querystring.ParsedUrlQueryInput;
  header?: Record<string, string | undefined>;
  body?: unknown;
  /** Sent as it is, in place of `body`. */
  rawBody?: string | Uint8Array;
}

/** Maps each production route to its OpenAPI operation. */
export function getRegisteredRoutes({app}: TestServer) {
  return Object.fromEntries(
    Object.entries(app.swagger().paths)
      .filter(([path]) => !path.startsWith('/dev/'))
      .flatMap(([path, operations]) =>
        Object.entries(operations).map(([method, operation]) => [
          `${method.toUpperCase()} ${path}`,
          operation,
        ]),
      ),
  );
}

/** Sends `request` with the access token of `client`, and never refreshes it. */
export async function sendRouteRequest(
  {baseUrl, tokens}: ApiClient,
  request: RouteRequest,
) {
  const {route, query, rawBody = JSON.stringify(request.body)} = request;
  const [method, template] = route.split(' ');
  const path = template.replace(/{(\w+)}/g, (_, name) => request.path[name]);
  const headers = {
    authorization: tokens.accessToken && `Bearer ${tokens.accessToken}`,
    'content-type': rawBody === undefined ? undefined : 'application/json',
    'idempotency-key': randomUUID(),
    ...request.header,
  };
  const response = await fetch(
    `${baseUrl}${path}?${querystring.stringify(query)}`,
    {
      method,
      headers: Object.entries(headers).filter(
        ([, value]) => value !== undefined,
      ),
      body: rawBody,
    },
  );
  const {status} = response;
  if (response.headers.get('content-type') === 'text/event-stream') {
    await response.body.cancel();
    return {route, status, body: {}};
  }
  const text = await response.text();
  return {
    route,
    status,
    body: response.headers.get('content-type').startsWith('text/')
      ? {text}
      : JSON.parse(text),
  };
}

/** Sends `requests` one at a time, in order. */
export async function sendRouteRequests(
  client: ApiClient,
  requests: RouteRequest[],
) {
  const responses = [];
  for (const request of requests) {
    responses.push(await sendRouteRequest(client, request));
  }
  return responses;
}
