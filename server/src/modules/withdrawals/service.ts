import {randomUUID} from 'node:crypto';
import type {ServerContext} from '../../core/context';
import type {LockedScope} from '../../core/family/scope';
import {
  buildStatusResponse,
  runGatewayWrite,
} from '../../core/idempotency/gatewayWrite';
import type {IdempotentRequest} from '../../core/idempotency/service';
import type {StoredResponse} from '../../core/idempotency/storedResponses';
import {requireBalance} from '../../core/ledger/movements';
import {createLedgerTransactions} from '../../core/ledger/posting';
import {
  createNotifications,
  type NewNotification,
} from '../../core/notifications/service';
import {insertRows} from '../../database/insertRows';
import {RefusalError} from '../../http/ApiError';
import {sumOutstandingPayments} from '../cards/queries';
import {pauseAutoTopup} from '../topups/autoTopupSettings';
import {listParts, planWithdrawal} from './queries';
import {refundPart} from './settlement';

// A job refunds any further parts.
const MAX_IMMEDIATE_REFUND_COUNT = 8;

async function recordWithdrawal(
  scope: LockedScope,
  id: string,
  idempotencyKey: string,
  amountPaise: number,
): Promise<void> {
  const {database, familyId, wallet, member, parents, now} = scope;
  const outstandingPaise = await sumOutstandingPayments(database, familyId);
  if (outstandingPaise > 0) {
    throw new RefusalError('payment_outstanding', {
      reason: 'payment_outstanding',
      outstandingPaise,
    });
  }
  requireBalance(wallet, amountPaise);
  const parts = await planWithdrawal(scope, amountPaise);
  await database
    .insertInto('walletWithdrawals')
    .values({
      id,
      familyId,
      userId: member.id,
      idempotencyKey,
      amountPaise,
      createdAt: now,
    })
    .execute();
  await insertRows(
    database,
    'withdrawalParts',
    parts.map(part => ({
      withdrawalId: id,
      topupId: part.topupId,
      amountPaise: part.amountPaise,
      method: part.method,
      status: part.status,
      nextAttemptAt: part.method === 'card' ? now : null,
    })),
  );
  await createLedgerTransactions(scope, [
    {
      id,
      familyId,
      kind: 'wallet_withdrawal',
      status: 'pending',
      amountPaise,
      entries: [
        {account: wallet, amountPaise: -amountPaise},
        {systemAccount: 'pending_withdrawals', amountPaise},
      ],
    },
  ]);
  await pauseAutoTopup(scope);
  await createNotifications(scope, [
    {
      recipients: parents.filter(parent => parent !== member),
      kind: 'withdrawal_started',
      values: {amountPaise},
    },
    ...parts
      .filter(part => part.method === 'bank')
      .map((part): NewNotification => ({
        recipients: [member],
        subjectId: id,
        kind: 'withdrawal_awaits_transfer',
        values: {amountPaise: part.amountPaise},
      })),
  ]);
}

export function createWithdrawal(
  context: ServerContext,
  request: IdempotentRequest,
  amountPaise: number,
): Promise<StoredResponse> {
  const id = randomUUID();
  return runGatewayWrite(context, request, {
    // The money has left the wallet, whatever the gateway answers.
    keyStatus: 'completed',
    async recordPending(scope) {
      await recordWithdrawal(scope, id, request.key, amountPaise);
      return buildStatusResponse(id, 'pending');
    },
    async callGateway() {
      const parts = await listParts(context.database, [id]);
      await Promise.all(
        parts
          .filter(part => part.method === 'card')
          .slice(0, MAX_IMMEDIATE_REFUND_COUNT)
          .map(part => refundPart(context, part.id)),
      );
    },
  });
}
