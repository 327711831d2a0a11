import {
  errorResponseSchema,
  topupSchema,
  type KeyResolution,
} from '@potli/common';
import {waitForDelay} from '../../utils/waitForDelay';
import type {PendingWrite} from '../storedFormats';
import {ApiClient} from './ApiClient';
import {isRefusal, ResponseError} from './errors';
import {ledgerApi} from './ledger';
import type {ApiRequest} from './requests';

const RESOLVE_INTERVAL_MS = 2_000;

export type WriteOutcome =
  {isSuccess: true; json: unknown} | {isSuccess: false; error: ResponseError};

/** Sends a money write once. Returns null if the server gave no definite answer. */
export async function attemptMoneyWrite(
  api: ApiClient,
  request: ApiRequest<unknown>,
  {key, kind}: PendingWrite,
): Promise<WriteOutcome | null> {
  try {
    const json = await api.fetchJson(request, key);
    request.schema.parse(json);
    const isPendingTopup =
      kind === 'topup' && topupSchema.parse(json).status === 'pending';
    return isPendingTopup ? null : {isSuccess: true, json};
  } catch (error) {
    return isRefusal(error) ? {isSuccess: false, error} : null;
  }
}

export function convertToOutcome(
  resolution: KeyResolution,
): WriteOutcome | null {
  switch (resolution.status) {
    case 'pending':
      return null;
    case 'cancelled':
      return {
        isSuccess: false,
        error: new ResponseError(409, {
          code: 'idempotency_key_cancelled',
          message: 'the server never received the request',
        }),
      };
    case 'completed': {
      const {statusCode, body} = resolution.response;
      return statusCode < 400
        ? {isSuccess: true, json: body}
        : {
            isSuccess: false,
            error: new ResponseError(
              statusCode,
              errorResponseSchema.parse(body),
            ),
          };
    }
  }
}

/** Asks for the outcome of `key` until it is definite. Returns null if the client closes first. */
export async function resolveMoneyWrite(
  api: ApiClient,
  key: string,
): Promise<WriteOutcome | null> {
  while (!api.signal.aborted) {
    const outcome = await api
      .sendRequest(ledgerApi.resolveKey(key))
      .then(convertToOutcome, () => null);
    if (outcome) {
      return outcome;
    }
    await waitForDelay(RESOLVE_INTERVAL_MS, api.signal);
  }
  return null;
}
