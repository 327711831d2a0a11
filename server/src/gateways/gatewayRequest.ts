import {Counter} from 'prom-client';
import type * as z from 'zod';

/** Shorter than the app's 15 s timeout, so that the app receives an answer. */
export const GATEWAY_TIMEOUT_MS = 8_000;

export const gatewayFailureCounter = new Counter({
  name: 'potli_gateway_failures_total',
  help: 'Gateway calls that gave no usable answer',
  labelNames: ['gateway'],
  registers: [],
});

export interface JsonGatewayConfig {
  /** The gateway's label in the metrics. */
  name: string;
  url: string;
  token: string;
  timeoutMs?: number;
}

/** A gateway gave no usable answer, so the outcome of the call is unknown. */
export class GatewayError extends Error {
  override name = 'GatewayError';
}

/** The gateway did not answer in time, and may still act on the call. */
export class GatewayTimeoutError extends GatewayError {}

/**
 * Sends a request and reads its 2xx response. The error names only the kind of
 * failure, because a URL or a response body can hold codes and card numbers.
 */
export async function requestGateway<Result>(
  url: URL,
  {
    name: gateway,
    timeoutMs = GATEWAY_TIMEOUT_MS,
    ...init
  }: RequestInit & {name: string; timeoutMs?: number},
  readResponse: (response: Response) => Promise<Result>,
): Promise<Result> {
  let status = 'none';
  try {
    const response = await fetch(url, {
      ...init,
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    status = String(response.status);
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error('status is not 2xx');
    }
    return await readResponse(response);
  } catch (error) {
    const {name, cause} = error as Error & {cause?: {code?: string}};
    gatewayFailureCounter.inc({gateway});
    const ErrorClass =
      name === 'TimeoutError' ? GatewayTimeoutError : GatewayError;
    throw new ErrorClass(
      `gateway request to ${url.pathname} failed: ${cause?.code ?? name}, status ${status}`,
    );
  }
}

export function postGatewayJson<Result>(
  config: JsonGatewayConfig,
  path: string,
  body: object,
  responseSchema: z.ZodType<Result>,
): Promise<Result> {
  return requestGateway(
    new URL(config.url.replace(/\/$/, '') + path),
    {
      method: 'POST',
      headers: {
        authorization: `Bearer ${config.token}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(body),
      name: config.name,
      timeoutMs: config.timeoutMs,
    },
    async response => responseSchema.parse(await response.json()),
  );
}
