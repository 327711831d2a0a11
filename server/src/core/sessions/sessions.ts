import {randomBytes} from 'node:crypto';
import {
  addMilliseconds,
  DAY_MS,
  type Locale,
  MINUTE_MS,
  type Role,
  type Tokens,
} from '@potli/common';
import {sql} from 'kysely';
import type {Database} from '../../database/createDatabase';
import {ApiError} from '../../http/ApiError';
import type {QueryContext, ServerContext} from '../context';
import {hashToken} from './hashing';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
export const REFRESH_TOKEN_LIFETIME_MS = 60 * DAY_MS;

/** A session. Until its number joins a family it has only `phone`, and afterwards only the user's fields. */
export interface Caller {
  sessionId: string;
  phone: string | null;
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
  {database, now}: QueryContext,
  owner: {userId: string} | {phone: string},
  deviceName: string | undefined,
): Promise<Tokens & {sessionId: string}> {
  const {id} = await database
    .insertInto('sessions')
    .values({...owner, deviceName, refreshedAt: now})
    .returning('id')
    .executeTakeFirstOrThrow();
  return {...(await issueTokens(database, id, null, now)), sessionId: id};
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
    left join users on users.id = sessions.user_id
    where access_token_hash = ${hashToken(accessToken)}
      and session_tokens.created_at > ${issuedAfter}
  `.execute(database);
  return rows[0] && {locale, ...rows[0]};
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
  const session = await database
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .returning('userId')
    .returning(eb =>
      eb
        .selectFrom('users')
        .select('familyId')
        .whereRef('users.id', '=', 'sessions.userId')
        .as('familyId'),
    )
    .executeTakeFirst();
  // The family's device lists have changed too.
  eventBus.publish(
    session?.userId && session.familyId
      ? [sessionId, session.userId, session.familyId]
      : [sessionId],
  );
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
