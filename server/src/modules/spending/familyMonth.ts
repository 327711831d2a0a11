import {
  calculateTotals,
  getMonthPeriod,
  sumBy,
  type FamilyMonth,
  type LedgerKind,
} from '@potli/common';
import {sql} from 'kysely';
import type {FamilyScope} from '../../core/family/scope';
import {isCreatedIn, listActivity} from '../../core/ledger/activity';

interface WalletFlow {
  kind: LedgerKind;
  childUserId: string | null;
  paidPaise: number;
}

export async function getFamilyMonth(
  {database, familyId, children}: FamilyScope,
  month: string,
): Promise<FamilyMonth> {
  const period = getMonthPeriod(month);
  const activity = await listActivity(database, children, period);
  const {rows} = await sql<WalletFlow>`
    select kind, child_user_id, -sum((
      select amount_paise from ledger_entries where transaction_id = id and account_id = wallet_account_id
    ))::bigint as paid_paise
    from ledger_transactions
    where family_id = ${familyId} and wallet_account_id is not null and ${isCreatedIn(period)}
    group by kind, child_user_id
  `.execute(database);
  const sumPaid = (isIncluded: (flow: WalletFlow) => boolean): number =>
    sumBy(rows.filter(isIncluded), flow => flow.paidPaise);
  return {
    addedPaise: -sumPaid(flow => flow.kind === 'topup'),
    withdrawnPaise: sumPaid(flow => flow.kind === 'wallet_withdrawal'),
    metalPaise: sumPaid(
      flow => flow.childUserId === null && flow.kind.startsWith('metal_'),
    ),
    formerChildrenPaise: sumPaid(
      flow =>
        flow.childUserId !== null &&
        children.every(({id}) => id !== flow.childUserId),
    ),
    children: children.map(({id}) => ({
      childUserId: id,
      receivedPaise: sumPaid(flow => flow.childUserId === id),
      totals: calculateTotals(activity.filter(row => row.childUserId === id)),
    })),
  };
}
