import type {EmptyResponse} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {listChildIds, type FamilyScope} from '../../core/family/scope';
import {revokeSession, type Caller} from '../../core/sessions/sessions';
import {isAnyOf} from '../../database/expressions';
import {requireFound} from '../../http/ApiError';

/** Revokes one of the caller's sessions or, for a parent, one of a child's. */
export async function revokeDeviceSession(
  context: ServerContext,
  scope: FamilyScope,
  sessionId: string,
): Promise<EmptyResponse> {
  const session = await scope.database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .where(isAnyOf('userId', [scope.member.id, ...listChildIds(scope)]))
    .executeTakeFirst();
  await revokeSession(context, requireFound(session, 'session').id);
  return {};
}

export async function revokeOtherSessions(
  context: ServerContext,
  {sessionId, userId, phone}: Caller,
): Promise<EmptyResponse> {
  const sessions = await context.database
    .selectFrom('sessions')
    .select('id')
    .where(eb => eb.or([eb('userId', '=', userId), eb('phone', '=', phone)]))
    .where('id', '!=', sessionId)
    .execute();
  for (const {id} of sessions) {
    await revokeSession(context, id);
  }
  return {};
}
