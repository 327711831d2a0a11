import type {Locale, RefusalCode} from '@potli/common';
import {RefusalError} from '../../http/ApiError';

export interface StoredResponse {
  statusCode: number;
  bodyJson: string;
}

const REFUSAL_STATUS_CODE = 422;

/** A refusal is stored as its code alone. */
export function buildStoredRefusal(code: RefusalCode): StoredResponse {
  return {statusCode: REFUSAL_STATUS_CODE, bodyJson: JSON.stringify({code})};
}

/** Returns the JSON to send. A refusal gets its message in `locale`. */
export function renderStoredBody(
  {statusCode, bodyJson}: StoredResponse,
  locale: Locale,
): string {
  if (statusCode !== REFUSAL_STATUS_CODE) {
    return bodyJson;
  }
  const {code} = JSON.parse(bodyJson) as {code: RefusalCode};
  return JSON.stringify(new RefusalError(code).buildBody(locale));
}
