import type {KeyResolution} from '@potli/common';
import {sql} from 'kysely';
import type {Database} from '../../database/createDatabase';
import {ApiError, requireFound} from '../../http/ApiError';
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

function findRecord(
  database: Database,
  {userId, key}: RecordId,
): Promise<IdempotencyRecord | undefined> {
  return database
    .selectFrom('idempotencyRecords')
    .select(['status', 'requestHash', 'statusCode', 'bodyJson'])
    .where('userId', '=', userId)
    .where('key', '=', key)
    .$castTo<IdempotencyRecord>()
    .executeTakeFirst();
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

export function createReusedKeyError(): ApiError {
  return new ApiError(
    'idempotency_key_reused',
    'Idempotency-Key was used for a different request',
  );
}

/** Throws a 409 if the key was cancelled, or used for another request. */
export async function findStoredResponse(
  database: Database,
  {caller, key, requestHash}: IdempotentRequest,
): Promise<StoredResponse | undefined> {
  const record = await findRecord(database, {
    userId: getMembership(caller).userId,
    key,
  });
  if (record?.status === 'cancelled') {
    throw new ApiError(
      'idempotency_key_cancelled',
      'Idempotency-Key was resolved as cancelled',
    );
  }
  if (record && !record.requestHash.equals(requestHash)) {
    throw createReusedKeyError();
  }
  return record;
}

/**
 * Runs `write` and stores its response with `status`, in one transaction. A
 * replay always rolls back, on a refusal or on the record's primary key, and
 * gets the stored response.
 */
export async function runIdempotentWrite(
  context: ServerContext,
  request: IdempotentRequest,
  status: WriteStatus,
  write: (scope: LockedScope) => Promise<StoredResponse>,
): Promise<{response: StoredResponse; isReplay: boolean}> {
  const {caller, key, requestHash} = request;
  try {
    return await runFamilyWrite(context, caller, async scope => {
      const response = await write(scope);
      scope.finalStatements.push(sql`
        insert into idempotency_records (user_id, key, status, request_hash, status_code, body_json, created_at)
        values (${scope.member.id}, ${key}, ${status}, ${requestHash}, ${response.statusCode}, ${response.bodyJson}, ${scope.now})
      `);
      return {response, isReplay: false};
    });
  } catch (error) {
    const response = await findStoredResponse(context.database, request);
    if (!response) {
      throw error;
    }
    return {response, isReplay: true};
  }
}

/** Returns a key's result. An unseen key is cancelled, so its request is refused if it arrives late. */
export async function resolveKey(
  context: ServerContext,
  caller: Caller,
  key: string,
): Promise<KeyResolution> {
  const {userId} = getMembership(caller);
  const now = context.clock.getTime();
  await context.database.transaction().execute(async database => {
    const cancellation = await database
      .insertInto('idempotencyRecords')
      .values({userId, key, status: 'cancelled', createdAt: now})
      .onConflict(conflict => conflict.doNothing())
      .returning('key')
      .executeTakeFirst();
    if (cancellation) {
      await recordLimitedAction(
        {database, now},
        getFixedLimit('key_cancellation', userId),
      );
    }
  });
  const record = requireFound(
    await findRecord(context.database, {userId, key}),
    'idempotency record',
  );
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
