import {sql, type SqlBool} from 'kysely';
import type {Member} from '../../core/family/members';
import type {LockedScope} from '../../core/family/scope';

// Deleting a user's row cascades to most of their data. This file erases the
// rest, including free text, which can hold a name or a number.

/** The free-text fields of the responses that idempotency records store. */
const FREE_TEXT_FIELDS = ['goalName', 'reason', 'rejectReason', 'title'];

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

/** Empties the free text of the stored responses about `child`. Their keys still resolve. */
async function eraseStoredResponseText(
  {database, parent}: LockedScope,
  child: Member,
): Promise<void> {
  await sql`
    update idempotency_records
    set body_json = (
      select jsonb_object_agg(name, case when name = any(${FREE_TEXT_FIELDS}) then '""' else value end)
      from jsonb_each(body_json::jsonb) as field (name, value)
    )
    where user_id in (${parent.id}, ${child.id})
      and body_json::jsonb ?| ${FREE_TEXT_FIELDS}
      and (
        body_json::jsonb ->> 'childUserId' = ${child.id}
        or body_json::jsonb ->> 'childAccountId' = ${child.account.id}
      )
  `.execute(database);
}

/** A child who was invited twice leaves an unused invite that does not reference them. */
async function deleteDuplicateInvites(
  {database}: LockedScope,
  child: Member,
): Promise<void> {
  await database
    .deleteFrom('invites')
    .where('familyId', '=', child.familyId)
    .where('childUserId', 'is', null)
    .where('childDob', '=', child.dob)
    .where(sql<SqlBool>`lower(child_name) = lower(${child.name})`)
    .execute();
}

export async function eraseChild(
  scope: LockedScope,
  child: Member,
): Promise<void> {
  await eraseLedgerNotes(scope, child);
  await eraseStoredResponseText(scope, child);
  await deleteDuplicateInvites(scope, child);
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
  await database.deleteFrom('users').where('id', '=', parent.id).execute();
}
