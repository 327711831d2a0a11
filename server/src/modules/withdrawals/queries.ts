import {
  createAllocator,
  groupBy,
  MAX_PAGE_SIZE,
  type BankPayout,
  type Page,
  type PageQuery,
  type Withdrawal,
  type WithdrawalPart,
  type WithdrawalStatus,
} from '@potli/common';
import {sql} from 'kysely';
import type {FamilyScope} from '../../core/family/scope';
import type {Database} from '../../database/createDatabase';
import {isAnyOf, sumColumn} from '../../database/expressions';
import {fetchPage} from '../../http/pagination';

export type PlannedPart = WithdrawalPart & {topupId: string | null};

/** Splits `amountPaise` over the newest top-ups, the caller's first. What no card can take goes by bank. */
export async function planWithdrawal(
  {database, familyId, member, parents}: FamilyScope,
  amountPaise: number,
): Promise<PlannedPart[]> {
  const {rows} = await sql<PlannedPart>`
    select topups.id as topup_id, topups.user_id as payer_user_id, created_at as paid_at, last_four,
      amount_paise - refunded_paise as amount_paise, 'card' as method, 'pending' as status
    from topups
    left join payment_methods on payment_methods.id = payment_method_id
    cross join lateral (
      select coalesce(sum(amount_paise), 0)::bigint as refunded_paise
      from withdrawal_parts where topup_id = topups.id and status <> 'failed'
    ) as refunds
    where family_id = ${familyId} and topups.status = 'succeeded' and amount_paise > refunded_paise
      and topups.user_id = any(${parents.map(parent => parent.id)})
    order by topups.user_id = ${member.id} desc, created_at desc, topups.sequence desc
    limit ${MAX_PAGE_SIZE}
  `.execute(database);
  const bankPart: PlannedPart = {
    amountPaise,
    method: 'bank',
    status: 'pending',
    topupId: null,
    payerUserId: null,
    paidAt: null,
    lastFour: null,
  };
  const takePart = createAllocator(amountPaise);
  return [...rows, bankPart]
    .map(part => ({...part, amountPaise: takePart(part.amountPaise)}))
    .filter(part => part.amountPaise > 0);
}

export function listParts(
  database: Database,
  withdrawalIds: string[],
): Promise<(WithdrawalPart & {id: string; withdrawalId: string})[]> {
  return database
    .selectFrom('withdrawalParts')
    .leftJoin('topups', 'topups.id', 'topupId')
    .leftJoin('paymentMethods', 'paymentMethods.id', 'paymentMethodId')
    .selectAll('withdrawalParts')
    .select(['topups.userId as payerUserId', 'createdAt as paidAt', 'lastFour'])
    .where(isAnyOf('withdrawalId', withdrawalIds))
    .orderBy('withdrawalParts.sequence')
    .execute();
}

export function getWithdrawalStatus(parts: WithdrawalPart[]): WithdrawalStatus {
  return (
    (['pending', 'failed'] as const).find(status =>
      parts.some(part => part.status === status),
    ) ?? 'succeeded'
  );
}

export async function listWithdrawals(
  {database, familyId}: FamilyScope,
  query: PageQuery,
): Promise<Page<Withdrawal>> {
  const page = await fetchPage(
    database
      .selectFrom('walletWithdrawals')
      .selectAll()
      .where('familyId', '=', familyId),
    'walletWithdrawals',
    query,
  );
  const partsById = groupBy(
    await listParts(
      database,
      page.items.map(({id}) => id),
    ),
    part => part.withdrawalId,
  );
  const items = page.items.map(withdrawal => {
    const parts = partsById.get(withdrawal.id) ?? [];
    return {...withdrawal, parts, status: getWithdrawalStatus(parts)};
  });
  return {...page, items};
}

export async function sumPendingWithdrawals(
  database: Database,
  familyId: string,
): Promise<number> {
  const {totalPaise} = await database
    .selectFrom('withdrawalParts')
    .innerJoin('walletWithdrawals', 'walletWithdrawals.id', 'withdrawalId')
    .select(sumColumn('withdrawalParts.amountPaise').as('totalPaise'))
    .where('familyId', '=', familyId)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return totalPaise;
}

/** Each names the parent who withdrew or, if they have left, the owner. */
export function listBankPayouts(
  database: Database,
  query: PageQuery,
): Promise<Page<BankPayout>> {
  const payouts = sql<BankPayout>`(
    select parts.id, parts.sequence, parts.amount_paise, withdrawals.created_at, users.name, phone
    from withdrawal_parts as parts
    join wallet_withdrawals as withdrawals on withdrawals.id = withdrawal_id
    join families on families.id = family_id
    join users on users.id = coalesce((select id from users where id = withdrawals.user_id), owner_user_id)
    where status = 'pending' and method = 'bank'
  )`;
  return fetchPage(
    database.selectFrom(payouts.as('payouts')).selectAll(),
    'payouts',
    query,
  );
}
