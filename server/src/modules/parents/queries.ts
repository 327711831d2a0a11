import {MAX_PARENT_COUNT, type ParentOverview} from '@potli/common';
import type {FamilyScope} from '../../core/family/scope';

export async function findParentInvite({
  database,
  familyId,
  parents,
}: FamilyScope): Promise<ParentOverview['parentInvite']> {
  if (parents.length >= MAX_PARENT_COUNT) {
    return null;
  }
  const invite = await database
    .selectFrom('parentInvites')
    .select(['code', 'phone', 'expiresAt'])
    .where('familyId', '=', familyId)
    .executeTakeFirst();
  return invite ?? null;
}
