import {sql, type SqlBool} from 'kysely';
import type {Member} from '../../core/family/members';
import type {LockedScope} from '../../core/family/scope';
import {eraseStoredText} from '../../core/idempotency/storedResponses';

// Deleting a user's row cascades to most of their data. This file erases the
// rest, including free text, which can hold a name or a number.

async function eraseLedgerNotes(
  {database, parent}: LockedScope,
  child: Member,
): Promise<void> {
  await database
    .updateTable('ledgerTransactions')
    .set({note: null})
    .where('walletAccountId', '=', parent.account.id)
    .where('childUserId', '=', child.id)
    .where('note', 'is not', null)
    .execute();
}

/** A child who was invited twice leaves an unused invite that does not reference them. Returns the deleted ids. */
async function deleteDuplicateInvites(
  {database}: LockedScope,
  child: Member,
): Promise<string[]> {
  const invites = await database
    .deleteFrom('invites')
    .where('familyId', '=', child.familyId)
    .where('childUserId', 'is', null)
    .where('childDob', '=', child.dob)
    .where(sql<SqlBool>`lower(child_name) = lower(${child.name})`)
    .returning('id')
    .execute();
  return invites.map(invite => invite.id);
}

export async function eraseChild(
  scope: LockedScope,
  child: Member,
): Promise<void> {
  await eraseLedgerNotes(scope, child);
  const inviteIds = await deleteDuplicateInvites(scope, child);
  await eraseStoredText(scope, child.familyId, [
    child.id,
    child.account.id,
    ...inviteIds,
  ]);
  await scope.database.deleteFrom('users').where('id', '=', child.id).execute();
}

export async function eraseParent({
  database,
  parent,
}: LockedScope): Promise<void> {
  await database
    .deleteFrom('invites')
    .where('familyId', '=', parent.familyId)
    .execute();
  await database
    .updateTable('families')
    .set({name: null})
    .where('id', '=', parent.familyId)
    .execute();
  await database
    .deleteFrom('idempotencyRecords')
    .where('userId', '=', parent.id)
    .execute();
  await database.deleteFrom('users').where('id', '=', parent.id).execute();
}
