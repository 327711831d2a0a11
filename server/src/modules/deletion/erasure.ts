import {sql, type SqlBool} from 'kysely';
import type {Member} from '../../core/family/members';
import type {LockedScope} from '../../core/family/scope';
import {eraseStoredText} from '../../core/idempotency/storedResponses';
import {isAnyOf} from '../../database/expressions';
import {cancelParentInvite} from '../parents/service';
import {removePaymentMethods} from '../topups/paymentMethods';

// Deleting a user's row cascades to most of their data. This file erases the
// rest, including free text, which can hold a name or a number.

async function eraseLedgerNotes(
  {database}: LockedScope,
  child: Member,
): Promise<void> {
  await database
    .updateTable('ledgerTransactions')
    .set({note: null, searchText: ''})
    .where('familyId', '=', child.familyId)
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

async function deleteUser(
  {database}: LockedScope,
  {id}: Member,
): Promise<void> {
  await database
    .updateTable('auditEntries')
    .set({reason: null})
    .where('userId', '=', id)
    .execute();
  await database.deleteFrom('users').where('id', '=', id).execute();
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
  await deleteUser(scope, child);
}

export async function eraseParent(
  scope: LockedScope,
  parent: Member,
): Promise<void> {
  const {database, parents} = scope;
  await removePaymentMethods(scope, parent);
  // These hold the parent's number and device names in the other parent's inbox.
  await database
    .deleteFrom('notifications')
    .where(
      isAnyOf(
        'userId',
        parents.map(({id}) => id),
      ),
    )
    .where('actorUserId', '=', parent.id)
    .where(
      sql<SqlBool>`content ->> 'kind' in ('parent_signed_in', 'phone_changed')`,
    )
    .execute();
  await database
    .deleteFrom('idempotencyRecords')
    .where('userId', '=', parent.id)
    .execute();
  await deleteUser(scope, parent);
}

export async function eraseFamily(scope: LockedScope): Promise<void> {
  const {database, familyId} = scope;
  await database
    .deleteFrom('invites')
    .where('familyId', '=', familyId)
    .execute();
  await cancelParentInvite(scope, familyId);
  await database
    .updateTable('ledgerTransactions')
    .set({note: null, searchText: ''})
    .where('walletAccountId', '=', scope.wallet.id)
    .where('kind', '=', 'correction')
    .execute();
  await database
    .updateTable('families')
    .set({name: null})
    .where('id', '=', familyId)
    .execute();
}
