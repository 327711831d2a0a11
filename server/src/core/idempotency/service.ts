import type {KeyResolution} from '@potli/common';
import {sql, type Insertable} from 'kysely';
import type {Database} from '../../database/createDatabase';
import type {Tables} from '../../database/tables';
import {ApiError} from '../../http/ApiError';
import type {ServerContext} from '../context';
import {getMembership, runFamilyWrite, type LockedScope} from '../family/scope';
import {getFixedLimit, recordLimitedAction} from '../sessions/rateLimits';
import type {Caller} from '../sessions/sessions';
import {renderStoredBody, type StoredResponse} from './storedResponses';

export interface IdempotentRequest {
  caller: Caller;
  key: string;
  requestHash: Buffer;
}

interface RecordId {
  userId: string;
  key: string;
}

type WriteStatus = 'pending' | 'completed';
type IdempotencyRecord =
  | {status: 'cancelled'}
  | (StoredResponse & {status: WriteStatus; requestHash: Buffer});

/** Returns false if the key has a record. Waits for a concurrent claim to end. */
async function claimKey(
  database: Database,
  {
    userId,
    key,
    status,
    requestHash = null,
    createdAt,
  }: Insertable<Tables['idempotencyRecords']>,
): Promise<boolean> {
  const {numAffectedRows} = await sql`
    insert into idempotency_records (user_id, key, status, request_hash, created_at)
    values (${userId}, ${key}, ${status}, ${requestHash}, ${createdAt})
    on conflict do nothing
  `.execute(database);
  return numAffectedRows === 1n;
}

function getRecord(
  database: Database,
  {userId, key}: RecordId,
): Promise<IdempotencyRecord> {
  return database
    .selectFrom('idempotencyRecords')
    .select(['status', 'requestHash', 'statusCode', 'bodyJson'])
    .where('userId', '=', userId)
    .where('key', '=', key)
    .$castTo<IdempotencyRecord>()
    .executeTakeFirstOrThrow();
}

export async function storeResponse(
  database: Database,
  {userId, key}: RecordId,
  status: WriteStatus,
  response: StoredResponse,
): Promise<void> {
  await sql`
    update idempotency_records
    set status = ${status}, status_code = ${response.statusCode}, body_json = ${response.bodyJson}
    where user_id = ${userId} and key = ${key}
  `.execute(database);
}

export async function getStoredResponse(
  database: Database,
  {caller, key, requestHash}: IdempotentRequest,
): Promise<StoredResponse> {
  const record = await getRecord(database, {
    userId: getMembership(caller).userId,
    key,
  });
  if (record.status === 'cancelled') {
    throw new ApiError(
      'idempotency_key_cancelled',
      'Idempotency-Key was resolved as cancelled',
    );
  }
  if (!record.requestHash.equals(requestHash)) {
    throw new ApiError(
      'idempotency_key_reused',
      'Idempotency-Key was used for a different request',
    );
  }
  return record;
}

/**
 * Claims the key, runs `write` and stores its response with `status`, in one
 * transaction. A refusal rolls the claim back.
 */
export function runIdempotentWrite(
  context: ServerContext,
  request: IdempotentRequest,
  status: WriteStatus,
  write: (scope: LockedScope) => Promise<StoredResponse>,
): Promise<{response: StoredResponse; isReplay: boolean}> {
  return runFamilyWrite(context, request.caller, async scope => {
    const {database, member, now} = scope;
    const recordId = {userId: member.id, key: request.key};
    const isClaimed = await claimKey(database, {
      ...recordId,
      status,
      requestHash: request.requestHash,
      createdAt: now,
    });
    if (!isClaimed) {
      return {
        response: await getStoredResponse(database, request),
        isReplay: true,
      };
    }
    const response = await write(scope);
    await storeResponse(database, recordId, status, response);
    return {response, isReplay: false};
  });
}

/** Returns a key's result. An unseen key is cancelled, so its request is refused if it arrives late. */
export async function resolveKey(
  {database, clock}: ServerContext,
  caller: Caller,
  key: string,
): Promise<KeyResolution> {
  const recordId = {userId: getMembership(caller).userId, key};
  const now = clock.getTime();
  await database.transaction().execute(async transaction => {
    if (
      await claimKey(transaction, {
        ...recordId,
        status: 'cancelled',
        createdAt: now,
      })
    ) {
      await recordLimitedAction(
        {database: transaction, now},
        getFixedLimit('key_cancellation', recordId.userId),
      );
    }
  });
  const record = await getRecord(database, recordId);
  if (record.status !== 'completed') {
    return {status: record.status};
  }
  return {
    status: 'completed',
    response: {
      statusCode: record.statusCode,
      body: JSON.parse(renderStoredBody(record, caller.locale)),
    },
  };
}
