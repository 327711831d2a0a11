import {
  buildSearchText,
  getMonthPeriod,
  parseRupees,
  type ActivityItem,
  type ActivityQuery,
  type LedgerEntry,
  type LedgerQuery,
  type Page,
} from '@potli/common';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import type {Member} from '../../core/family/members';
import {listChildIds, type FamilyScope} from '../../core/family/scope';
import {isCreatedIn} from '../../core/ledger/activity';
import type {CustomerAccount} from '../../core/ledger/posting';
import {isAnyOf} from '../../database/expressions';
import {fetchPage, mergePages, type SortColumns} from '../../http/pagination';
import {loadEntries} from './entries';

type HistoryFilter = Omit<ActivityQuery, 'userId'> &
  Pick<LedgerQuery, 'paymentId'>;

const SORT_COLUMNS: SortColumns = ['createdAt', 'sequence'];

const ACCOUNT_COLUMNS = {
  parent_wallet: 'walletAccountId',
  child_account: 'childAccountId',
  savings_jar: 'jarAccountId',
};

/** Matches the transactions of `account`. Null stands for the whole family, without its jar moves. */
export function isInHistory(
  {familyId, children}: FamilyScope,
  account: CustomerAccount | null,
): RawBuilder<SqlBool> {
  return account
    ? sql`family_id = ${familyId} and ${sql.ref(ACCOUNT_COLUMNS[account.type])} = ${account.id}`
    : sql`family_id = ${familyId} and (wallet_account_id is not null
        or kind <> 'jar_move' and child_account_id = any(${children.map(child => child.account.id)}))`;
}

function isSearchMatch(search: string): RawBuilder<SqlBool> {
  const amount = parseRupees(search.replace(/^[-+−]/, ''));
  return sql`(strpos(search_text, ${buildSearchText(search)}) > 0 or amount_paise = ${amount.isValid ? amount.value : null})`;
}

/** Matches the filters that apply to transactions and cash entries alike. */
function isFilterMatch({
  childUserId,
  date,
  month,
  search,
}: HistoryFilter): RawBuilder<SqlBool> {
  const conditions = [
    sql`true`,
    childUserId && sql`child_user_id = ${childUserId}`,
    date && isCreatedIn({firstDate: date, lastDate: date}),
    month && isCreatedIn(getMonthPeriod(month)),
    search && isSearchMatch(search),
  ];
  return sql.join(conditions.filter(Boolean), sql` and `).$castTo();
}

/** Finds a page's ids in the history index, and only then reads their rows. */
export async function listLedgerEntries(
  scope: FamilyScope,
  account: CustomerAccount | null,
  filter: HistoryFilter,
): Promise<Page<LedgerEntry & {sequence: number}>> {
  const {paymentId, kind} = filter;
  const query = scope.database
    .selectFrom('ledgerTransactions')
    .select(['id', 'createdAt'])
    .where(isInHistory(scope, account))
    .where(isFilterMatch(filter))
    .$if(kind !== undefined, builder =>
      builder.where(sql<SqlBool>`kind = ${kind}`),
    )
    .$if(paymentId !== undefined, builder =>
      builder.where(eb =>
        eb.or({id: paymentId, originalTransactionId: paymentId}),
      ),
    );
  const {items, nextCursor} = await fetchPage(
    query,
    'ledgerTransactions',
    filter,
    SORT_COLUMNS,
  );
  return {
    items: await loadEntries(
      scope,
      account?.id ?? null,
      isAnyOf(
        'id',
        items.map(({id}) => id),
      ),
    ),
    nextCursor,
  };
}

/** Lists a child's transactions and cash entries or, if `member` is a parent, the whole family's. */
export async function listActivityItems(
  scope: FamilyScope,
  member: Member,
  filter: HistoryFilter,
): Promise<Page<ActivityItem>> {
  const isFamily = member.role === 'parent';
  const cashQuery = scope.database
    .selectFrom('cashEntries')
    .selectAll()
    .select(sql.lit('cash' as const).as('kind'))
    .where(isAnyOf('childUserId', isFamily ? listChildIds(scope) : [member.id]))
    .where(isFilterMatch(filter))
    .where(sql.lit((filter.kind ?? 'cash') === 'cash'));
  return mergePages<ActivityItem & {sequence: number}>(
    [
      await listLedgerEntries(scope, isFamily ? null : member.account, filter),
      await fetchPage(cashQuery, 'cashEntries', filter, SORT_COLUMNS),
    ],
    filter.limit,
  );
}
