import type {ServerContext} from '../../core/context';
import {runInLockedFamily} from '../../core/family/locking';
import {loadFamily, type Member} from '../../core/family/members';
import {buildStatusResponse} from '../../core/idempotency/gatewayWrite';
import {storeResponse} from '../../core/idempotency/service';
import {buildStoredRefusal} from '../../core/idempotency/storedResponses';
import {
  createLedgerTransactions,
  type NewTransaction,
} from '../../core/ledger/posting';
import {createNotifications} from '../../core/notifications/service';
import type {ChargeResult} from '../../gateways/paymentGateway';
import {handleAutoChargeFailure, handleAutoChargeSuccess} from './autoCharges';
import {resolvePendingMethod} from './paymentMethods';
import {getTopup} from './queries';

export function buildTopupTransaction(
  id: string,
  {familyId, account}: Pick<Member, 'familyId' | 'account'>,
  amountPaise: number,
): NewTransaction {
  return {
    id,
    familyId,
    kind: 'topup',
    status: 'posted',
    amountPaise: Math.abs(amountPaise),
    entries: [
      {systemAccount: 'topup_funding', amountPaise: -amountPaise},
      {account, amountPaise},
    ],
  };
}

/** Records a charge's outcome once, however many callers report it. */
export async function settleTopup(
  context: ServerContext,
  id: string,
  charge: ChargeResult,
  options: {shouldNotify: boolean},
): Promise<void> {
  if (charge.status === 'pending') {
    return;
  }
  const status = charge.status === 'succeeded' ? 'succeeded' : 'failed';
  const topup = await getTopup(context.database, id);
  const {familyId, userId, amountPaise, idempotencyKey, noticedAt} = topup;

  await runInLockedFamily(context, familyId, async transaction => {
    const {database} = transaction;
    const {numUpdatedRows} = await database
      .updateTable('topups')
      .set({status, nextAttemptAt: null})
      .where('id', '=', id)
      .where('status', '=', 'pending')
      .executeTakeFirst();
    if (numUpdatedRows === 0n) {
      return;
    }
    const {wallet, parents} = await loadFamily(database, familyId);
    if (status === 'succeeded') {
      await createLedgerTransactions({...transaction, actorUserId: userId}, [
        {
          ...buildTopupTransaction(
            id,
            {familyId, account: wallet},
            amountPaise,
          ),
          details: noticedAt ? {type: 'auto_topup'} : undefined,
        },
      ]);
    }
    await storeResponse(
      database,
      {userId, key: idempotencyKey},
      'completed',
      status === 'failed'
        ? buildStoredRefusal('payment_failed')
        : buildStatusResponse(id, status),
    );
    await resolvePendingMethod(database, topup, status === 'succeeded');
    if (noticedAt && status === 'failed') {
      await handleAutoChargeFailure(transaction, topup, parents);
      return;
    }
    if (options.shouldNotify) {
      await createNotifications(transaction, [
        {
          recipients: parents.filter(parent => parent.id === userId),
          kind: `topup_${status}`,
          values: {amountPaise},
        },
      ]);
    }
    if (noticedAt) {
      await handleAutoChargeSuccess(transaction, topup, noticedAt);
    }
  });
}
