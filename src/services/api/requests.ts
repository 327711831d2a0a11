import type * as z from 'zod';

/** Describes a call. `ApiClient` and the hooks send it. */
export interface ApiRequest<Result> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  body?: object;
  schema: z.ZodType<Result>;
  /** True if the route takes an optional idempotency key, so a lost response can be recovered. */
  isKeyed?: boolean;
}

type QueryParameters = Record<string, string | undefined>;

function appendParameters(url: string, parameters: QueryParameters): string {
  const pairs = Object.entries(parameters).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length === 0
    ? url
    : `${url}${url.includes('?') ? '&' : '?'}${pairs.join('&')}`;
}

export function buildQuery<Result>(
  path: string,
  schema: z.ZodType<Result>,
  parameters: QueryParameters = {},
): ApiRequest<Result> {
  return {method: 'GET', url: appendParameters(path, parameters), schema};
}

export function buildWrite<Result>(
  method: ApiRequest<Result>['method'],
  url: string,
  schema: z.ZodType<Result>,
  body: object = {},
): ApiRequest<Result> {
  return {method, url, body, schema};
}

export function buildKeyedWrite<Result>(
  ...parameters: Parameters<typeof buildWrite<Result>>
): ApiRequest<Result> {
  return {...buildWrite(...parameters), isKeyed: true};
}
