import {
  MAX_PARENT_COUNT,
  type ParentInvite,
  type ParentOverview,
} from '@potli/common';
import {sql} from 'kysely';
import type {FamilyScope} from '../../core/family/scope';

export async function findParentInvite({
  database,
  familyId,
  parents,
}: FamilyScope): Promise<ParentOverview['parentInvite']> {
  if (parents.length >= MAX_PARENT_COUNT) {
    return null;
  }
  const {rows} = await sql<
    ParentInvite & {phone: string}
  >`select code, phone, expires_at from parent_invites where family_id = ${familyId}`.execute(
    database,
  );
  return rows[0] ?? null;
}
