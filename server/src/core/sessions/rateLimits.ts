import {addMilliseconds, DAY_MS, MINUTE_MS, SECOND_MS} from '@potli/common';
import {sql} from 'kysely';
import {ApiError} from '../../http/ApiError';
import type {ServerContext} from '../context';
import type {QueryContext} from '../family/locking';
import {hashWithSecret} from './hashing';

export const MAX_WINDOW_MS = DAY_MS;

// The longest window comes first, so that a refusal names the longest delay.
const RATE_LIMITS = {
  otp_request: [
    {maxCount: 20, windowMs: DAY_MS},
    {maxCount: 5, windowMs: 15 * MINUTE_MS},
  ],
  invite_redemption: [
    {maxCount: 30, windowMs: DAY_MS},
    {maxCount: 10, windowMs: 15 * MINUTE_MS},
  ],
  feedback: [{maxCount: 20, windowMs: DAY_MS}],
};

export function countSecondsUntil(instant: Date, now: Date): number {
  return Math.ceil((instant.getTime() - now.getTime()) / SECOND_MS);
}

type RateLimitedAction = keyof typeof RATE_LIMITS;

/** `subject` can be a phone number, so the key holds only its hash. */
function buildKey(
  {config}: ServerContext,
  action: RateLimitedAction,
  subject: string,
): string {
  return `${action}:${hashWithSecret(config.hashSecret, subject).toString('base64')}`;
}

/** Counts one `action` by `subject` in the given transaction, or throws a 429. */
export async function recordLimitedAction(
  context: ServerContext,
  {database, now}: QueryContext,
  action: RateLimitedAction,
  subject: string,
): Promise<void> {
  const key = buildKey(context, action, subject);
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(
    database,
  );
  const events = await database
    .selectFrom('rateLimitEvents')
    .select('createdAt')
    .where('key', '=', key)
    .orderBy('createdAt', 'desc')
    .execute();

  for (const {maxCount, windowMs} of RATE_LIMITS[action]) {
    const oldestEvent = events[maxCount - 1];
    const retryAt =
      oldestEvent && addMilliseconds(oldestEvent.createdAt, windowMs);
    if (retryAt && retryAt > now) {
      throw new ApiError(
        'too_many_requests',
        `${action} is limited to ${maxCount} in ${windowMs / MINUTE_MS} minutes`,
        {retryAfterSeconds: countSecondsUntil(retryAt, now)},
      );
    }
  }
  await database
    .insertInto('rateLimitEvents')
    .values({key, createdAt: now})
    .execute();
}

/** Counts `action` in its own transaction, so that it also counts if the request then fails. */
export function consumeRateLimit(
  context: ServerContext,
  action: RateLimitedAction,
  subject: string,
): Promise<void> {
  return context.database
    .transaction()
    .execute(database =>
      recordLimitedAction(
        context,
        {database, now: context.clock.getTime()},
        action,
        subject,
      ),
    );
}

/** Removes the latest count of an `action` that had no effect. */
export async function releaseRateLimit(
  context: ServerContext,
  action: RateLimitedAction,
  subject: string,
): Promise<void> {
  await sql`
    delete from rate_limit_events where ctid = (
      select ctid from rate_limit_events where key = ${buildKey(context, action, subject)}
      order by created_at desc limit 1 for update skip locked
    )
  `.execute(context.database);
}
