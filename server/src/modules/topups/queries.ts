import type {AutoTopup, PaymentMethod} from '@potli/common';
import {sql, type RawBuilder, type Selectable} from 'kysely';
import type {QueryContext} from '../../core/context';
import type {FamilyScope} from '../../core/family/scope';
import type {Database} from '../../database/createDatabase';
import {selectScalars, sumColumn} from '../../database/expressions';
import type {Tables} from '../../database/tables';
import {requireFound} from '../../http/ApiError';

export function selectPendingTopupPaise(familyId: string): RawBuilder<number> {
  return sql`(select ${sumColumn('amountPaise')} from topups where family_id = ${familyId} and status = 'pending')`;
}

export async function sumPendingTopups(
  database: Database,
  familyId: string,
): Promise<number> {
  const {totalPaise} = await selectScalars(database, {
    totalPaise: selectPendingTopupPaise(familyId),
  });
  return totalPaise;
}

export function listPaymentMethods({
  database,
  member,
}: FamilyScope): Promise<(PaymentMethod & {token: string})[]> {
  return database
    .selectFrom('paymentMethods')
    .selectAll()
    .where('userId', '=', member.id)
    .where('status', '=', 'active')
    .orderBy('sequence', 'desc')
    .execute();
}

/** Returns one of the caller's own cards, or throws a 404. */
export async function getPaymentMethod(
  scope: FamilyScope,
  methodId: string,
): Promise<PaymentMethod & {token: string}> {
  return requireFound(
    (await listPaymentMethods(scope)).find(({id}) => id === methodId),
    'payment method',
  );
}

export type AutoTopupRow = AutoTopup & Selectable<Tables['autoTopups']>;

export async function listAutoTopups(
  {database, now}: QueryContext,
  familyIds: string[],
): Promise<AutoTopupRow[]> {
  const {rows} = await sql<AutoTopupRow>`
    select family_id, user_id, payment_method_id, last_four, amount_paise, checked_on, failure_count,
      notice_id, charge_at, case when paused_until > ${now} then paused_until end as paused_until
    from auto_topups join payment_methods on id = payment_method_id
    where family_id = any(${familyIds})
  `.execute(database);
  return rows;
}

export async function findAutoTopup(
  context: QueryContext,
  familyId: string,
): Promise<AutoTopupRow | null> {
  return (await listAutoTopups(context, [familyId]))[0] ?? null;
}

export type TopupRow = Selectable<Tables['topups']>;

export function getTopup(
  database: Database,
  topupId: string,
): Promise<TopupRow> {
  return database
    .selectFrom('topups')
    .selectAll()
    .where('id', '=', topupId)
    .executeTakeFirstOrThrow();
}
