import {translateMessage, type LedgerEntry} from '@potli/common';
import {sql, type RawBuilder, type Selectable} from 'kysely';
import {findDisplayName} from '../../core/family/members';
import type {FamilyScope} from '../../core/family/scope';
import {describeDecline} from '../../core/ledger/declines';
import type {Tables} from '../../database/tables';

type EntryRow = Omit<
  LedgerEntry,
  'counterpartyId' | 'counterpartyName' | 'actorName' | 'declineReason'
> &
  Pick<
    Selectable<Tables['ledgerTransactions']>,
    'sequence' | 'status' | 'declineCode' | 'details' | 'walletAccountId'
  >;

/** For a child, the wallet's side is the parent who acted, or else the only parent. */
function getCounterpartyId(
  {parents, owner}: FamilyScope,
  row: EntryRow,
): string | null {
  if (row.walletAccountId === null) {
    return null;
  }
  if (row.accountId === row.walletAccountId) {
    return row.childUserId;
  }
  if (row.actorUserId !== null && row.actorUserId !== row.childUserId) {
    return row.actorUserId;
  }
  return parents.length === 1 ? owner.id : null;
}

function convertToEntry(
  scope: FamilyScope,
  row: EntryRow,
): LedgerEntry & {sequence: number} {
  const counterpartyId = getCounterpartyId(scope, row);
  return {
    ...row,
    counterpartyId,
    counterpartyName: findDisplayName(scope, counterpartyId),
    actorName: findDisplayName(scope, row.actorUserId),
    note: row.details
      ? translateMessage(
          scope.locale,
          `ledgerNotes.${row.details.type}`,
          row.details,
        )
      : row.note,
    ...describeDecline(scope.locale, row),
  };
}

/**
 * Loads the transactions that match `condition`, the newest first, as `accountId`
 * sees them. With a null `accountId`, each is seen by the wallet, or else by its child.
 */
export async function loadEntries(
  scope: FamilyScope,
  accountId: string | null,
  condition: RawBuilder<unknown>,
  limit: number | null = null,
): Promise<(LedgerEntry & {sequence: number})[]> {
  const {rows} = await sql<EntryRow>`
    select id, sequence, viewer.account_id, original_transaction_id, kind, status, child_user_id, wallet_account_id,
      actor_user_id, note, details, merchant_name, merchant_category_code, channel, category,
      decline_code, decline_values, created_at, balance_after_paise,
      coalesce(entry_paise, -amount_paise) as amount_paise,
      (select goal_name from savings_jars where id = jar_account_id) as savings_jar_name,
      (
        select max(used_transaction_id::text) from limit_overrides
        where ledger_transactions.status = 'declined' and child_user_id = ledger_transactions.child_user_id
          and declined_transaction_id = ledger_transactions.id
      ) as retry_transaction_id
    from ledger_transactions
    cross join lateral (select coalesce(${accountId}, wallet_account_id, child_account_id) as account_id) as viewer
    left join lateral (
      select amount_paise as entry_paise, balance_after_paise from ledger_entries
      where transaction_id = id and account_id = viewer.account_id limit 1
    ) as entry on true
    where ${condition}
    order by created_at desc, sequence desc limit ${sql.lit(limit)}
  `.execute(scope.database);
  return rows.map(row => convertToEntry(scope, row));
}
