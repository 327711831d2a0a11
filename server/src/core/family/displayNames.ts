import {normalizeTypedText} from '@potli/common';
import {RefusalError} from '../../http/ApiError';
import type {LockedTransaction} from './locking';
import {listMembers} from './members';

function normalizeName(name: string): string {
  return normalizeTypedText(name).normalize('NFKC').toLowerCase();
}

/** Refuses `displayName` if a member other than `userId`, or an invited child, has it. */
export async function requireUnusedDisplayName(
  {database}: LockedTransaction,
  {familyId, userId}: {familyId: string; userId?: string},
  field: string,
  displayName: string,
): Promise<void> {
  const members = await listMembers(database, [familyId]);
  const invites = await database
    .selectFrom('invites')
    .select(['childName', 'childDisplayName'])
    .where('familyId', '=', familyId)
    .where('childUserId', 'is', null)
    .execute();
  const usedNames = [
    ...members
      .filter(member => member.id !== userId)
      .map(member => member.displayName),
    ...invites.map(invite => invite.childDisplayName ?? invite.childName),
  ];
  if (usedNames.map(normalizeName).includes(normalizeName(displayName))) {
    throw new RefusalError(
      'invalid_value',
      {reason: 'display_name_taken', displayName},
      {field},
    );
  }
}
