import type {Selectable} from 'kysely';
import type {ServerContext} from '../../core/context';
import {
  runInLockedFamily,
  type LockedTransaction,
} from '../../core/family/locking';
import {loadFamily} from '../../core/family/members';
import {buildStatusResponse} from '../../core/idempotency/gatewayWrite';
import {storeResponse} from '../../core/idempotency/service';
import {
  createLedgerTransactions,
  setHoldStatus,
  type LedgerParty,
} from '../../core/ledger/posting';
import {recordOutcome} from '../../core/notifications/outcomes';
import {createNotifications} from '../../core/notifications/service';
import type {Database} from '../../database/createDatabase';
import type {Tables} from '../../database/tables';
import {requireFound, requireStatus} from '../../http/ApiError';
import {getWithdrawalStatus, listParts} from './queries';

type PartRow = Selectable<Tables['withdrawalParts']> & {
  familyId: string;
  userId: string;
  idempotencyKey: string;
};

async function getPart(database: Database, partId: string): Promise<PartRow> {
  return requireFound(
    await database
      .selectFrom('withdrawalParts')
      .innerJoin('walletWithdrawals', 'walletWithdrawals.id', 'withdrawalId')
      .selectAll('withdrawalParts')
      .select(['familyId', 'userId', 'idempotencyKey'])
      .where('withdrawalParts.id', '=', partId)
      .executeTakeFirst(),
    'withdrawal part',
  );
}

/** Runs `write` with the part and its family as they are under the lock. */
async function runPartWrite(
  context: ServerContext,
  partId: string,
  write: (transaction: LockedTransaction, part: PartRow) => Promise<void>,
): Promise<void> {
  const {familyId} = await getPart(context.database, partId);
  await runInLockedFamily(context, familyId, async transaction =>
    write(transaction, await getPart(transaction.database, partId)),
  );
}

/** Pays a pending part out, or returns it to the wallet. */
async function resolvePart(
  transaction: LockedTransaction,
  part: PartRow,
  status: 'succeeded' | 'failed',
): Promise<void> {
  const {database} = transaction;
  const {id, withdrawalId, familyId, amountPaise, method} = part;
  const {wallet, parents} = await loadFamily(database, familyId);
  const destination: LedgerParty =
    status === 'failed'
      ? {account: wallet}
      : {systemAccount: method === 'card' ? 'topup_funding' : 'bank_payouts'};
  await database
    .updateTable('withdrawalParts')
    .set({status, nextAttemptAt: null})
    .where('id', '=', id)
    .execute();
  await createLedgerTransactions(transaction, [
    {
      id,
      originalTransactionId: withdrawalId,
      familyId,
      kind: 'wallet_withdrawal',
      status: 'posted',
      amountPaise,
      details: status === 'failed' ? {type: 'withdrawal_failed'} : undefined,
      entries: [
        {systemAccount: 'pending_withdrawals', amountPaise: -amountPaise},
        {...destination, amountPaise},
      ],
    },
  ]);
  if (method === 'bank') {
    await createNotifications(transaction, [
      {
        recipients: parents,
        kind: `withdrawal_${status}`,
        values: {amountPaise},
      },
    ]);
  }
  const withdrawalStatus = getWithdrawalStatus(
    await listParts(database, [withdrawalId]),
  );
  if (withdrawalStatus !== 'pending') {
    await setHoldStatus(transaction, withdrawalId, 'posted');
    await recordOutcome(
      transaction,
      withdrawalId,
      withdrawalStatus === 'failed' ? 'failed' : 'paid',
    );
    await storeResponse(
      database,
      {userId: part.userId, key: part.idempotencyKey},
      'completed',
      buildStatusResponse(withdrawalId, withdrawalStatus),
    );
  }
}

/** Asks the gateway to refund a card part. If it refuses, the part waits for operations. */
export async function refundPart(
  context: ServerContext,
  partId: string,
): Promise<void> {
  const {topupId, amountPaise} = await getPart(context.database, partId);
  const refund = await context.paymentGateway.createRefund({
    reference: partId,
    chargeReference: requireFound(topupId ?? undefined, 'top-up'),
    amountPaise,
  });
  await runPartWrite(context, partId, async (transaction, part) => {
    if (
      refund.status === 'pending' ||
      part.status !== 'pending' ||
      part.method !== 'card'
    ) {
      return;
    }
    if (refund.status === 'succeeded') {
      await resolvePart(transaction, part, 'succeeded');
      return;
    }
    const {parents} = await loadFamily(transaction.database, part.familyId);
    await transaction.database
      .updateTable('withdrawalParts')
      .set({method: 'bank', nextAttemptAt: null})
      .where('id', '=', partId)
      .execute();
    await createNotifications(transaction, [
      {
        recipients: parents,
        subjectId: part.withdrawalId,
        kind: 'withdrawal_awaits_transfer',
        values: {amountPaise},
      },
    ]);
  });
}

/** Resolves a bank part once. Repeating the outcome is harmless; changing it is a 409. */
export function settleBankPayout(
  context: ServerContext,
  partId: string,
  status: 'succeeded' | 'failed',
): Promise<void> {
  return runPartWrite(context, partId, async (transaction, part) => {
    requireStatus(part.method, ['bank']);
    requireStatus(part.status, ['pending', status]);
    if (part.status === 'pending') {
      await resolvePart(transaction, part, status);
    }
  });
}
