import {sumBy, type FamilyLookup, type FamilyReport} from '@potli/common';
import {sql} from 'kysely';
import {
  createQueryContext,
  type QueryContext,
  type ServerContext,
} from '../../core/context';
import {
  findUserByPhone,
  loadFamily,
  type Family,
} from '../../core/family/members';
import {requireFound} from '../../http/ApiError';
import {selectApprovals} from '../approvals/queries';
import {getHeldMilligrams} from '../metals/holdings';
import {listJarRows} from '../savings/queries';
import {insertAuditEntry} from './audit';

/** Lists the money that waits for a gateway, for operations or for a parent. */
async function listPendingItems(
  queryContext: QueryContext,
  {familyId, children}: Family,
): Promise<FamilyReport['pendingItems']> {
  const childIds = children.map(child => child.id);
  const {rows} = await sql<FamilyReport['pendingItems'][number]>`
    select 'topup' as kind, id, user_id, amount_paise, created_at
    from topups where family_id = ${familyId} and status = 'pending'
    union all
    select 'withdrawal', part.id, user_id, part.amount_paise, created_at
    from withdrawal_parts as part join wallet_withdrawals on wallet_withdrawals.id = withdrawal_id
    where family_id = ${familyId} and status = 'pending'
    union all
    select 'metal_trade', id, user_id, amount_paise, created_at
    from metal_trades where family_id = ${familyId} and status = 'pending'
    union all
    select case when release_at is null then 'card_debt' else 'card_hold' end, id, child_user_id,
      case when release_at is null then outstanding_paise else amount_paise end, created_at
    from card_payments join ledger_transactions on id = transaction_id
    where card_payments.family_id = ${familyId} and (release_at is not null or outstanding_paise > 0)
    union all
    select 'skipped_allowance', id, child_user_id, amount_paise, due_on::timestamp at time zone 'Asia/Kolkata'
    from allowance_runs where child_user_id = any(${childIds}) and status = 'skipped'
    union all
    select 'limit_override', id, child_user_id, amount_paise, created_at
    from limit_overrides where child_user_id = any(${childIds}) and status = 'open'
    union all
    select kind, id, child_user_id, amount_paise, created_at from ${selectApprovals(childIds)} as approvals
    order by created_at
  `.execute(queryContext.database);
  return rows;
}

async function buildFamilyReport(
  queryContext: QueryContext,
  familyId: string,
): Promise<FamilyReport> {
  const {database} = queryContext;
  const family = await loadFamily(database, familyId);
  const members: FamilyReport['members'] = [];
  for (const member of [...family.parents, ...family.children]) {
    members.push({
      ...member,
      jarBalancePaise: sumBy(
        await listJarRows(database, [member.id]),
        jar => jar.balancePaise,
      ),
      heldMilligrams: await getHeldMilligrams(database, member.id),
    });
  }
  return {
    familyId,
    walletBalancePaise: family.wallet.balancePaise,
    members,
    pendingItems: await listPendingItems(queryContext, family),
  };
}

export async function lookUpFamily(
  context: ServerContext,
  {phone, agentName}: FamilyLookup,
): Promise<FamilyReport> {
  const user = await findUserByPhone(context.database, phone);
  await insertAuditEntry(createQueryContext(context), {
    action: 'family_lookup',
    agentName,
    userId: user?.id,
  });
  const {familyId} = requireFound(user, 'family');
  return context.database.runPipelinedTransaction('repeatable read', database =>
    buildFamilyReport({database, now: context.clock.getTime()}, familyId),
  );
}
