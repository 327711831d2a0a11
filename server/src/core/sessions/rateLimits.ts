import {addMilliseconds, DAY_MS, MINUTE_MS, SECOND_MS} from '@potli/common';
import {sql} from 'kysely';
import {ApiError} from '../../http/ApiError';
import type {ServerContext} from '../context';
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

/** Counts one `action` by `phone` in its own transaction, or throws a 429. */
export async function consumeRateLimit(
  context: ServerContext,
  action: keyof typeof RATE_LIMITS,
  phone: string,
): Promise<void> {
  const key = `${action}:${hashWithSecret(context.config.hashSecret, phone).toString('base64')}`;
  const now = context.clock.getTime();
  await context.database.transaction().execute(async database => {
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
          {
            retryAfterSeconds: countSecondsUntil(retryAt, now),
          },
        );
      }
    }
    await database
      .insertInto('rateLimitEvents')
      .values({key, createdAt: now})
      .execute();
  });
}
