import {randomBytes} from 'node:crypto';
import {
  addMilliseconds,
  DAY_MS,
  MINUTE_MS,
  type Locale,
  type Role,
  type Tokens,
} from '@potli/common';
import {sql} from 'kysely';
import type {Database} from '../../database/createDatabase';
import {ApiError} from '../../http/ApiError';
import type {ServerContext} from '../context';
import {hashToken} from './hashing';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
export const REFRESH_TOKEN_LIFETIME_MS = 60 * DAY_MS;

/** A signed-in phone. The user's fields are null until it joins a family. */
export interface Caller {
  sessionId: string;
  phone: string;
  userId: string | null;
  familyId: string | null;
  role: Role | null;
  /** The language of this request. */
  locale: Locale;
}

async function issueTokens(
  database: Database,
  sessionId: string,
  previousTokenId: string | null,
  now: Date,
): Promise<Tokens> {
  const accessToken = randomBytes(32).toString('base64url');
  const refreshToken = randomBytes(32).toString('base64url');
  await database
    .insertInto('sessionTokens')
    .values({
      sessionId,
      previousTokenId,
      accessTokenHash: hashToken(accessToken),
      refreshTokenHash: hashToken(refreshToken),
      createdAt: now,
    })
    .execute();
  return {accessToken, refreshToken};
}

export async function createSession(
  database: Database,
  phone: string,
  now: Date,
): Promise<Tokens> {
  const session = await database
    .insertInto('sessions')
    .values({phone, refreshedAt: now})
    .returning('id')
    .executeTakeFirstOrThrow();
  return issueTokens(database, session.id, null, now);
}

export async function findCaller(
  {database, clock}: ServerContext,
  accessToken: string,
  locale: Locale,
): Promise<Caller | undefined> {
  const issuedAfter = addMilliseconds(
    clock.getTime(),
    -ACCESS_TOKEN_LIFETIME_MS,
  );
  const {rows} = await sql<Omit<Caller, 'locale'>>`
    select session_id, sessions.phone, users.id as user_id, family_id, role
    from session_tokens
    join sessions on sessions.id = session_id
    left join users on users.phone = sessions.phone
    where access_token_hash = ${hashToken(accessToken)}
      and session_tokens.created_at > ${issuedAfter}
  `.execute(database);
  return rows[0] && {...rows[0], locale};
}

export async function hasSession(
  database: Database,
  sessionId: string,
): Promise<boolean> {
  const session = await database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  return session !== undefined;
}

export async function revokeSession(
  {database, eventBus}: ServerContext,
  sessionId: string,
): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
  eventBus.publish([sessionId]);
}

/**
 * Rotates a refresh token. The last token that was used, and its successors,
 * are accepted: a client that lost the response can repeat the call. Any other
 * token of the session is a sign of theft and revokes the session.
 */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<Tokens> {
  const now = context.clock.getTime();
  const token = await context.database
    .selectFrom('sessionTokens')
    .select(['id', 'sessionId', 'previousTokenId', 'createdAt'])
    .where('refreshTokenHash', '=', hashToken(refreshToken))
    .executeTakeFirst();
  if (
    !token ||
    addMilliseconds(token.createdAt, REFRESH_TOKEN_LIFETIME_MS) <= now
  ) {
    throw new ApiError(
      'refresh_token_invalid',
      'refreshToken is unknown or expired',
    );
  }

  const tokens = await context.database
    .transaction()
    .execute(async database => {
      const session = await database
        .updateTable('sessions')
        .set({lastUsedTokenId: token.id, refreshedAt: now})
        .where('id', '=', token.sessionId)
        .where(eb =>
          eb.or([
            eb('lastUsedTokenId', '=', token.id),
            eb(
              'lastUsedTokenId',
              'is not distinct from',
              token.previousTokenId,
            ),
          ]),
        )
        .returning('id')
        .executeTakeFirst();
      return session && issueTokens(database, session.id, token.id, now);
    });
  if (!tokens) {
    await revokeSession(context, token.sessionId);
    throw new ApiError(
      'refresh_token_invalid',
      'refreshToken was reused; the session is revoked',
    );
  }
  return tokens;
}

export async function revokeOtherSessions(
  {database, eventBus}: ServerContext,
  caller: Caller,
): Promise<void> {
  const sessions = await database
    .deleteFrom('sessions')
    .where('phone', '=', caller.phone)
    .where('id', '!=', caller.sessionId)
    .returning('id')
    .execute();
  eventBus.publish(sessions.map(session => session.id));
}
