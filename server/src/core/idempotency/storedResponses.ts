import type {Locale, RefusalCode} from '@potli/common';
import {sql} from 'kysely';
import {RefusalError} from '../../http/ApiError';
import type {LockedTransaction} from '../family/locking';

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

/** The free-text fields of the stored responses. */
const FREE_TEXT_FIELDS = [
  'childName',
  'goalName',
  'note',
  'reason',
  'rejectReason',
  'title',
];

/** Empties the free text of the family's stored responses that concern any of `ids`. Their keys still resolve. */
export async function eraseStoredText(
  {database}: LockedTransaction,
  familyId: string,
  ids: string[],
): Promise<void> {
  await sql`
    update idempotency_records set body_json = (
      select jsonb_object_agg(name, case when name = any(${FREE_TEXT_FIELDS}) then '""' else value end)
      from jsonb_each(body_json::jsonb) as field (name, value)
    )
    where user_id in (select id from users where family_id = ${familyId})
      and body_json::jsonb ?| ${FREE_TEXT_FIELDS}
      and exists (
        select from unnest(array['id', 'childUserId', 'childAccountId']) as name
        where body_json::jsonb ->> name = any(${ids})
      )
  `.execute(database);
}
