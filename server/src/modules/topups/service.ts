import {randomUUID} from 'node:crypto';
import {
  addMilliseconds,
  MAX_WALLET_PAISE,
  SECOND_MS,
  type NewTopup,
  type Topup,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {runInLockedFamily} from '../../core/family/locking';
import {loadFamily, type Member} from '../../core/family/members';
import type {LockedScope} from '../../core/family/scope';
import {
  getStoredResponse,
  runIdempotentWrite,
  storeResponse,
  type IdempotentRequest,
} from '../../core/idempotency/service';
import {
  buildStoredRefusal,
  type StoredResponse,
} from '../../core/idempotency/storedResponses';
import {
  createLedgerTransactions,
  type NewTransaction,
} from '../../core/ledger/posting';
import {createNotifications} from '../../core/notifications/service';
import {GATEWAY_TIMEOUT_MS} from '../../gateways/gatewayRequest';
import type {ChargeResult} from '../../gateways/paymentGateway';
import {RefusalError} from '../../http/ApiError';
import {sumPendingTopups} from './queries';

// Resolving cancels a charge that has not arrived, so it starts after `createCharge` has timed out.
const RESOLUTION_DELAY_MS = GATEWAY_TIMEOUT_MS + 2 * SECOND_MS;

function buildResponse(
  id: string,
  status: Topup['status'] | 'failed',
): StoredResponse {
  if (status === 'failed') {
    return buildStoredRefusal('payment_failed');
  }
  return {
    statusCode: status === 'pending' ? 202 : 200,
    bodyJson: JSON.stringify({id, status} satisfies Topup),
  };
}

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

async function requireWalletCapacity(
  {database, familyId, wallet}: LockedScope,
  amountPaise: number,
): Promise<void> {
  const pendingPaise = await sumPendingTopups(database, familyId);
  if (wallet.balancePaise + pendingPaise + amountPaise > MAX_WALLET_PAISE) {
    throw new RefusalError('wallet_limit_exceeded', {
      reason: 'wallet_limit_exceeded',
      maximumPaise: MAX_WALLET_PAISE,
    });
  }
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
  const {familyId, userId, amountPaise, idempotencyKey} = await context.database
    .selectFrom('topups')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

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
        buildTopupTransaction(id, {familyId, account: wallet}, amountPaise),
      ]);
    }
    await storeResponse(
      database,
      {userId, key: idempotencyKey},
      'completed',
      buildResponse(id, status),
    );
    if (options.shouldNotify) {
      await createNotifications(transaction, [
        {
          recipients: parents.filter(parent => parent.id === userId),
          kind: `topup_${status}`,
          values: {amountPaise},
        },
      ]);
    }
  });
}

/** Commits the top-up as pending, charges the card with no lock held, then commits the outcome. */
export async function createTopup(
  context: ServerContext,
  request: IdempotentRequest,
  {amountPaise, card}: NewTopup,
): Promise<StoredResponse> {
  const id = randomUUID();
  const {response, isReplay} = await runIdempotentWrite(
    context,
    request,
    'pending',
    async scope => {
      await requireWalletCapacity(scope, amountPaise);
      await scope.database
        .insertInto('topups')
        .values({
          id,
          familyId: scope.familyId,
          userId: scope.member.id,
          idempotencyKey: request.key,
          amountPaise,
          status: 'pending',
          nextAttemptAt: addMilliseconds(scope.now, RESOLUTION_DELAY_MS),
          createdAt: scope.now,
        })
        .execute();
      return buildResponse(id, 'pending');
    },
  );
  if (isReplay) {
    return response;
  }

  try {
    const charge = await context.paymentGateway.createCharge({
      reference: id,
      amountPaise,
      card,
    });
    await settleTopup(context, id, charge, {shouldNotify: false});
  } catch (error) {
    context.logger.warn({err: error, topupId: id}, 'top-up stays pending');
  }
  return getStoredResponse(context.database, request);
}
