import {addMilliseconds} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {MAX_WINDOW_MS} from '../../core/sessions/rateLimits';
import {REFRESH_TOKEN_LIFETIME_MS} from '../../core/sessions/sessions';

export async function pruneExpiredCredentials({
  database,
  clock,
}: ServerContext): Promise<void> {
  const now = clock.getTime();
  const sessionCutoff = addMilliseconds(now, -REFRESH_TOKEN_LIFETIME_MS);
  await database.deleteFrom('otpCodes').where('expiresAt', '<=', now).execute();
  await database
    .deleteFrom('sessions')
    .where('refreshedAt', '<=', sessionCutoff)
    .execute();
  await database
    .deleteFrom('sessionTokens')
    .where('createdAt', '<=', sessionCutoff)
    .execute();
  await database
    .deleteFrom('rateLimitEvents')
    .where('createdAt', '<=', addMilliseconds(now, -MAX_WINDOW_MS))
    .execute();
}
