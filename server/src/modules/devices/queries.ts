import {MAX_PAGE_SIZE, type DeviceSession} from '@potli/common';
import type {Member} from '../../core/family/members';
import type {FamilyScope} from '../../core/family/scope';
import {isAnyOf} from '../../database/expressions';

/** Lists the member's sessions, the most recently used first. */
export async function listDeviceSessions(
  {database, sessionId, now}: FamilyScope,
  member: Member,
): Promise<DeviceSession[]> {
  const sessions = await database
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'refreshedAt'])
    .where('userId', '=', member.id)
    .orderBy('refreshedAt', 'desc')
    .orderBy('id')
    .limit(MAX_PAGE_SIZE)
    .execute();
  return sessions.map(({id, deviceName, refreshedAt}) => ({
    id,
    deviceName,
    isCurrent: id === sessionId,
    lastUsedAt: id === sessionId ? now : refreshedAt,
  }));
}

export async function listSignedOutChildIds({
  database,
  children,
}: FamilyScope): Promise<string[]> {
  const childIds = children
    .filter(child => child.phone === null)
    .map(child => child.id);
  if (childIds.length === 0) {
    return [];
  }
  const sessions = await database
    .selectFrom('sessions')
    .select('userId')
    .where(isAnyOf('userId', childIds))
    .execute();
  return childIds.filter(
    id => !sessions.some(session => session.userId === id),
  );
}
