import {
  getAgeRefusal,
  getIndiaDate,
  MAX_CHILD_COUNT,
  MAX_PAGE_SIZE,
  type Invite,
  type NewInvite,
} from '@potli/common';
import {sql} from 'kysely';
import {requireUnusedDisplayName} from '../../core/family/displayNames';
import {revokeMemberSessions} from '../../core/family/membership';
import {
  getChild,
  type FamilyScope,
  type LockedScope,
} from '../../core/family/scope';
import {eraseStoredText} from '../../core/idempotency/storedResponses';
import {requireCapacity, requireFound, requireValid} from '../../http/ApiError';
import {closeCard, requestCard} from '../cards/issuing';
import {generateInviteCode} from './codes';

const INVITE_COLUMNS = [
  'id',
  'code',
  'childName',
  'childUserId',
  'expiresAt',
] as const;

/** Includes expired invites, which the parent can renew. */
export async function listUnusedInvites({
  database,
  familyId,
}: FamilyScope): Promise<Invite[]> {
  const {rows} = await sql<Invite>`
    select id, code, child_name, child_user_id, expires_at from invites
    where family_id = ${familyId} and used_at is null
    order by expires_at desc
    limit ${sql.lit(MAX_PAGE_SIZE)}
  `.execute(database);
  return rows;
}

async function getUnusedInvite(
  {database, familyId}: LockedScope,
  inviteId: string,
): Promise<Invite & {childDob: string}> {
  const invite = await database
    .selectFrom('invites')
    .select([...INVITE_COLUMNS, 'childDob'])
    .where('id', '=', inviteId)
    .where('familyId', '=', familyId)
    .where('usedAt', 'is', null)
    .executeTakeFirst();
  return requireFound(invite, 'invite');
}

function requireChildAge({now}: LockedScope, childDob: string): void {
  requireValid('childDob', getAgeRefusal('child', childDob, getIndiaDate(now)));
}

async function requireChildCapacity(scope: LockedScope): Promise<void> {
  const invites = await listUnusedInvites(scope);
  const openInvites = invites.filter(
    invite => invite.childUserId === null && invite.expiresAt > scope.now,
  );
  requireCapacity(
    scope.children.length + openInvites.length,
    MAX_CHILD_COUNT,
    'too_many_children',
  );
}

function insertInvite(
  {database, familyId, member, now}: LockedScope,
  child: {
    childName: string;
    childDob: string;
    childDisplayName?: string | null;
    childUserId?: string;
  },
): Promise<Invite> {
  return database
    .insertInto('invites')
    .values({
      ...child,
      ...generateInviteCode(now),
      familyId,
      inviterUserId: member.id,
      consentedAt: now,
    })
    .returning(INVITE_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function createInvite(
  scope: LockedScope,
  {childName, childDisplayName, childDob}: NewInvite,
): Promise<Invite> {
  requireChildAge(scope, childDob);
  await requireChildCapacity(scope);
  if (childDisplayName) {
    await requireUnusedDisplayName(
      scope,
      {familyId: scope.familyId},
      'childDisplayName',
      childDisplayName,
    );
  }
  return insertInvite(scope, {
    childName,
    childDisplayName: childDisplayName || null,
    childDob,
  });
}

/** Replaces the code, so the previous one stops working. */
export async function renewInvite(
  scope: LockedScope,
  inviteId: string,
): Promise<Invite> {
  const invite = await getUnusedInvite(scope, inviteId);
  if (invite.childUserId === null && invite.expiresAt <= scope.now) {
    requireChildAge(scope, invite.childDob);
    await requireChildCapacity(scope);
  }
  return scope.database
    .updateTable('invites')
    .set({...generateInviteCode(scope.now), inviterUserId: scope.member.id})
    .where('id', '=', invite.id)
    .returning(INVITE_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function cancelInvite(
  scope: LockedScope,
  inviteId: string,
): Promise<{id: string}> {
  const {id} = await getUnusedInvite(scope, inviteId);
  await scope.database.deleteFrom('invites').where('id', '=', id).execute();
  await eraseStoredText(scope, scope.familyId, [id]);
  return {id};
}

/** Signs a child out everywhere, unlinks their number, replaces their card and issues a new code. */
export async function reinviteChild(
  scope: LockedScope,
  childUserId: string,
): Promise<Invite> {
  const {database} = scope;
  const child = getChild(scope, childUserId);
  await revokeMemberSessions(scope, child);
  await database
    .updateTable('users')
    .set({phone: null})
    .where('id', '=', child.id)
    .execute();
  await database
    .deleteFrom('invites')
    .where('childUserId', '=', child.id)
    .where('usedAt', 'is', null)
    .execute();
  await closeCard(scope, child.account.id);
  await requestCard(scope, {
    familyId: child.familyId,
    childUserId,
    accountId: child.account.id,
  });
  return insertInvite(scope, {
    childName: child.name,
    childDob: child.dob,
    childUserId,
  });
}
