import {
  addDays,
  getIndiaInstant,
  translateMessage,
  type LedgerEntry,
  type LedgerQuery,
  type Page,
} from '@potli/common';
import {sql, type Selectable} from 'kysely';
import {findDisplayName} from '../../core/family/members';
import type {FamilyScope} from '../../core/family/scope';
import {describeDecline} from '../../core/ledger/declines';
import type {CustomerAccount} from '../../core/ledger/posting';
import {sumColumn} from '../../database/expressions';
import type {Tables} from '../../database/tables';
import {fetchPage} from '../../http/pagination';

type EntryFilter = Omit<LedgerQuery, 'userId' | 'savingsJarId'> & {
  id?: string;
};

type EntryRow = Selectable<Tables['ledgerTransactions']> & {
  netPaise: number;
  balanceAfterPaise: number | null;
};

const ACCOUNT_COLUMNS = {
  parent_wallet: 'walletAccountId',
  child_account: 'childAccountId',
  savings_jar: 'jarAccountId',
} as const;

/** For a child, the wallet's side is the parent who acted, or else the only parent. */
function getCounterpartyId(
  {parents, owner}: FamilyScope,
  account: CustomerAccount,
  row: EntryRow,
): string | null {
  if (account.type === 'parent_wallet') {
    return row.childUserId;
  }
  if (row.walletAccountId === null) {
    return null;
  }
  if (row.actorUserId !== null && row.actorUserId !== row.childUserId) {
    return row.actorUserId;
  }
  return parents.length === 1 ? owner.id : null;
}

function convertToEntry(
  scope: FamilyScope,
  account: CustomerAccount,
  row: EntryRow & Pick<LedgerEntry, 'savingsJarName' | 'retryTransactionId'>,
): LedgerEntry {
  const counterpartyId = getCounterpartyId(scope, account, row);
  return {
    ...row,
    accountId: account.id,
    amountPaise: row.status === 'declined' ? -row.amountPaise : row.netPaise,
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

/** Lists one row per transaction of `account`, the newest first. */
export async function listLedgerEntries(
  scope: FamilyScope,
  account: CustomerAccount,
  filter: EntryFilter,
): Promise<Page<LedgerEntry>> {
  const {id, paymentId, kind, childUserId, date} = filter;
  let query = scope.database
    .selectFrom('ledgerTransactions')
    .crossJoinLateral(eb =>
      eb
        .selectFrom('ledgerEntries')
        .select([
          sumColumn('ledgerEntries.amountPaise').as('netPaise'),
          sql<
            number | null
          >`(array_agg(balance_after_paise order by ledger_entries.sequence desc))[1]`.as(
            'balanceAfterPaise',
          ),
        ])
        .whereRef('transactionId', '=', 'ledgerTransactions.id')
        .where('accountId', '=', account.id)
        .as('totals'),
    )
    .selectAll()
    .select(eb =>
      eb
        .selectFrom('savingsJars')
        .select('goalName')
        .whereRef('savingsJars.id', '=', 'jarAccountId')
        .as('savingsJarName'),
    )
    .select(
      sql<
        string | null
      >`(select max(used_transaction_id::text) from limit_overrides
        where ledger_transactions.status = 'declined' and child_user_id = ledger_transactions.child_user_id
          and declined_transaction_id = ledger_transactions.id)`.as(
        'retryTransactionId',
      ),
    )
    .where(ACCOUNT_COLUMNS[account.type], '=', account.id)
    .where(eb => eb.and({id, kind, childUserId}));
  if (paymentId) {
    query = query.where(eb =>
      eb.or({id: paymentId, originalTransactionId: paymentId}),
    );
  }
  if (date) {
    query = query
      .where('createdAt', '>=', getIndiaInstant(date))
      .where('createdAt', '<', getIndiaInstant(addDays(date, 1)));
  }
  const page = await fetchPage(query, 'ledgerTransactions', filter, [
    'createdAt',
    'sequence',
  ]);
  return {
    ...page,
    items: page.items.map(row => convertToEntry(scope, account, row)),
  };
}
