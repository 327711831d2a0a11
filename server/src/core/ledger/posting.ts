import {
  buildSearchText,
  type Category,
  type Channel,
  type DeclineCode,
  type DeclineValues,
  type LedgerKind,
  type LedgerStatus,
  sumBy,
} from '@potli/common';
import {sql} from 'kysely';
import type {
  AccountType,
  LedgerDetails,
  SystemAccount,
} from '../../database/tables';
import type {LockedTransaction} from '../family/locking';
import {signalChild} from '../family/signals';

export interface CustomerAccount {
  id: string;
  type: AccountType;
}

export type LedgerParty =
  | {account: CustomerAccount; systemAccount?: never}
  | {account?: never; systemAccount: SystemAccount};

type NewEntry = LedgerParty & {amountPaise: number};

export interface NewTransaction {
  id: string;
  familyId: string;
  kind: LedgerKind;
  status: LedgerStatus;
  /** The unsigned amount of the operation. */
  amountPaise: number;
  /** They sum to zero, and name an account once. An entry of zero is not stored, but its account's history lists the transaction. */
  entries: NewEntry[];
  childUserId?: string | null;
  note?: string | null;
  details?: LedgerDetails;
  merchantName?: string | null;
  merchantCategoryCode?: string | null;
  channel?: Channel;
  category?: Category;
  declineCode?: DeclineCode | null;
  declineValues?: DeclineValues;
  originalTransactionId?: string;
}

type EntryRow = NewEntry & {transactionId: string};

function buildEntryRows({id, entries}: NewTransaction): EntryRow[] {
  const totalPaise = sumBy(entries, entry => entry.amountPaise);
  if (totalPaise !== 0) {
    throw new Error(
      `entries of transaction ${id} sum to ${totalPaise}, expected 0`,
    );
  }
  return entries
    .filter(entry => entry.amountPaise !== 0)
    .map(entry => ({transactionId: id, ...entry}));
}

function findAccountId(
  entries: NewEntry[],
  type: AccountType,
): string | undefined {
  return entries.find(entry => entry.account?.type === type)?.account?.id;
}

function convertToRow(transaction: NewTransaction): object {
  const {id, entries, details} = transaction;
  return {
    id,
    family_id: transaction.familyId,
    kind: transaction.kind,
    status: transaction.status,
    amount_paise: transaction.amountPaise,
    child_user_id: transaction.childUserId,
    wallet_account_id: findAccountId(entries, 'parent_wallet'),
    child_account_id: findAccountId(entries, 'child_account'),
    jar_account_id: findAccountId(entries, 'savings_jar'),
    note: transaction.note,
    details,
    search_text: buildSearchText(
      transaction.merchantName,
      transaction.note,
      details?.type === 'quiz_reward' ? details.title : null,
    ),
    merchant_name: transaction.merchantName,
    channel: transaction.channel,
    category: transaction.category,
    decline_code: transaction.declineCode,
    decline_values: transaction.declineValues,
    merchant_category_code: transaction.merchantCategoryCode,
    original_transaction_id: transaction.originalTransactionId,
  };
}

/**
 * The only writer of entries and balances. Entries apply in the order given,
 * and a check constraint rejects any that would leave a negative balance.
 *
 * Amounts are summed per account before the update, because UPDATE ... FROM
 * applies only one matching row to each account.
 */
export async function createLedgerTransactions(
  lockedTransaction: LockedTransaction,
  transactions: NewTransaction[],
): Promise<void> {
  const {database, now, actorUserId} = lockedTransaction;
  const entries = transactions.flatMap(buildEntryRows);
  transactions.forEach(({childUserId}) =>
    signalChild(lockedTransaction, childUserId),
  );
  await sql`
    with new_transactions as (
      insert into ledger_transactions (
        id, family_id, kind, status, amount_paise, child_user_id,
        wallet_account_id, child_account_id, jar_account_id, note, details, merchant_name,
        channel, category, decline_code, decline_values, merchant_category_code,
        original_transaction_id, search_text, actor_user_id, created_at
      )
      select
        id, family_id, kind, status, amount_paise, child_user_id,
        wallet_account_id, child_account_id, jar_account_id, note, details, merchant_name,
        channel, category, decline_code, decline_values, merchant_category_code,
        original_transaction_id, search_text, ${actorUserId}, ${now}
      from json_populate_recordset(
        null::ledger_transactions,
        ${JSON.stringify(transactions.map(convertToRow))}
      )
    ),
    new_entries as (
      select transaction_id, account_id, system_account, amount_paise, entry_index
      from unnest(
        ${entries.map(entry => entry.transactionId)}::uuid[],
        ${entries.map(entry => entry.account?.id)}::uuid[],
        ${entries.map(entry => entry.systemAccount)}::text[],
        ${entries.map(entry => entry.amountPaise)}::bigint[]
      ) with ordinality as entry (transaction_id, account_id, system_account, amount_paise, entry_index)
    ),
    updated_accounts as (
      update accounts set balance_paise = balance_paise + total_paise
      from (
        select account_id, sum(amount_paise) as total_paise from new_entries group by account_id
      ) as totals
      where accounts.id = totals.account_id
      returning account_id, balance_paise - total_paise as opening_balance_paise
    )
    insert into ledger_entries (
      transaction_id, account_id, system_account, amount_paise, balance_after_paise, created_at
    )
    select
      transaction_id, account_id, system_account, amount_paise,
      opening_balance_paise + sum(amount_paise) over (partition by account_id order by entry_index),
      ${now}
    from new_entries left join updated_accounts using (account_id)
    order by entry_index
  `.execute(database);
}

/** Ends a hold. Money that returns or follows is a new transaction, which refers to `transactionId`. */
export async function setHoldStatus(
  transaction: LockedTransaction,
  transactionId: string,
  status: 'posted' | 'reversed',
): Promise<void> {
  const hold = await transaction.database
    .updateTable('ledgerTransactions')
    .set({status})
    .where('id', '=', transactionId)
    .where('status', '=', 'pending')
    .returning('childUserId')
    .executeTakeFirst();
  signalChild(transaction, hold?.childUserId);
}
