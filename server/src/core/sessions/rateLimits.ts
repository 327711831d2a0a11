import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@potli/common';
import {sql} from 'kysely';
import {lockKey} from '../../database/advisoryLocks';
import {ApiError} from '../../http/ApiError';
import type {QueryContext, ServerContext} from '../context';
import {hashWithSecret} from './hashing';

export const MAX_WINDOW_MS = DAY_MS;

interface LimitWindow {
  maxCount: number;
  windowMs: number;
}

/** A limit that all processes share. */
export interface RateLimit {
  action: string;
  /** Whose actions count. It is stored, so a phone number or an address is hashed first. */
  subject: string;
  windows: LimitWindow[];
}

// The longest window comes first, so that a refusal names the longest delay.
const FIXED_WINDOWS = {
  otp_request: [
    {maxCount: 20, windowMs: DAY_MS},
    {maxCount: 5, windowMs: 15 * MINUTE_MS},
  ],
  invite_redemption: [
    {maxCount: 30, windowMs: DAY_MS},
    {maxCount: 10, windowMs: 15 * MINUTE_MS},
  ],
  feedback: [{maxCount: 20, windowMs: DAY_MS}],
  card_issue: [{maxCount: 20, windowMs: DAY_MS}],
  card_charge: [{maxCount: 30, windowMs: DAY_MS}],
  key_cancellation: [{maxCount: 100, windowMs: DAY_MS}],
};

export function getFixedLimit(
  action: keyof typeof FIXED_WINDOWS,
  subject: string,
): RateLimit {
  return {action, subject, windows: FIXED_WINDOWS[action]};
}

export function buildHourlyLimit(
  action: string,
  maxCount: number,
  subject = 'all',
): RateLimit {
  return {action, subject, windows: [{maxCount, windowMs: HOUR_MS}]};
}

export function hashSubject({config}: ServerContext, subject: string): string {
  return hashWithSecret(config.hashSecret, subject).toString('base64');
}

export function countSecondsUntil(instant: Date, now: Date): number {
  return Math.ceil((instant.getTime() - now.getTime()) / SECOND_MS);
}

function buildKey({action, subject}: RateLimit): string {
  return `${action}:${subject}`;
}

/** Counts one action in the given transaction, or throws a 429. */
export async function recordLimitedAction(
  {database, now}: QueryContext,
  limit: RateLimit,
): Promise<void> {
  const key = buildKey(limit);
  await lockKey(database, key);
  for (const {maxCount, windowMs} of limit.windows) {
    const oldestEvent = await database
      .selectFrom('rateLimitEvents')
      .select('createdAt')
      .where('key', '=', key)
      .where('createdAt', '>', addMilliseconds(now, -windowMs))
      .orderBy('createdAt', 'desc')
      .offset(maxCount - 1)
      .limit(1)
      .executeTakeFirst();
    if (oldestEvent) {
      const retryAt = addMilliseconds(oldestEvent.createdAt, windowMs);
      throw new ApiError(
        'too_many_requests',
        `${limit.action} is limited to ${maxCount} in ${windowMs / MINUTE_MS} minutes`,
        {retryAfterSeconds: countSecondsUntil(retryAt, now)},
      );
    }
  }
  await database
    .insertInto('rateLimitEvents')
    .values({key, createdAt: now})
    .execute();
}

/** Counts against all of `limits` or none, in its own transaction, so that it also counts if the request then fails. */
export function consumeRateLimits(
  context: ServerContext,
  limits: RateLimit[],
): Promise<void> {
  return context.database.transaction().execute(async database => {
    for (const limit of limits) {
      await recordLimitedAction(
        {database, now: context.clock.getTime()},
        limit,
      );
    }
  });
}

/** Removes the latest count of an action that had no effect. */
export async function releaseRateLimits(
  {database}: ServerContext,
  limits: RateLimit[],
): Promise<void> {
  for (const limit of limits) {
    await sql`
      delete from rate_limit_events
      where ctid = (
        select ctid from rate_limit_events
        where key = ${buildKey(limit)}
        order by created_at desc
        limit 1
        for update skip locked
      )
    `.execute(database);
  }
}
