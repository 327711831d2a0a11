import {
  addMilliseconds,
  getBlockCode,
  OVERRIDE_LIFETIME_MS,
  type LimitOverride,
  type NewLimitOverride,
  type OverrideGrant,
  type PaymentAttempt,
} from '@potli/common';
import type {NotNull} from 'kysely';
import type {Member} from '../../core/family/members';
import {
  getChild,
  listChildIds,
  type FamilyScope,
  type LockedScope,
} from '../../core/family/scope';
import {payChild, requireBalance} from '../../core/ledger/movements';
import {
  recordOutcome,
  requireUnhandled,
} from '../../core/notifications/outcomes';
import {createNotifications} from '../../core/notifications/service';
import {isAnyOf} from '../../database/expressions';
import {RefusalError, requireFound, requireValid} from '../../http/ApiError';
import {getSpendingState} from '../cards/limits';
import {getOverride, listCurrentOverrides} from '../cards/overrides';
import {closeRequest, requireRequestCapacity} from '../requests/service';
import {achieveGoal, requireFullJar} from '../savings/closing';
import {getJar, type OwnedJar} from '../savings/queries';
import {createTransfer} from '../transfers/service';

type DeclinedPayment = PaymentAttempt & {childUserId: string};

async function getDeclinedPayment(
  scope: FamilyScope,
  transactionId: string,
): Promise<DeclinedPayment> {
  return requireFound(
    await scope.database
      .selectFrom('ledgerTransactions')
      .select([
        'childUserId',
        'amountPaise',
        'channel',
        'merchantName',
        'merchantCategoryCode',
      ])
      .where('id', '=', transactionId)
      .where('status', '=', 'declined')
      .where(isAnyOf('childUserId', listChildIds(scope)))
      .$narrowType<{childUserId: NotNull}>()
      .executeTakeFirst(),
    'declined payment',
  );
}

/** Returns the current override for the same decline or the same jar. */
async function findSameOverride(
  scope: FamilyScope,
  {declinedTransactionId, savingsJarId}: Partial<NewLimitOverride>,
): Promise<LimitOverride | undefined> {
  const overrides = await listCurrentOverrides(scope, listChildIds(scope));
  return overrides.find(
    override =>
      override.declinedTransactionId === declinedTransactionId ||
      override.savingsJarId === savingsJarId,
  );
}

/** Records an open override, or refuses if a check that no override lifts would decline `payment`. */
async function insertOverride(
  scope: LockedScope,
  child: Member,
  payment: PaymentAttempt,
  request: NewLimitOverride,
): Promise<LimitOverride> {
  const blockCode = getBlockCode(await getSpendingState(scope, child), payment);
  if (blockCode) {
    throw new RefusalError(blockCode);
  }
  const {id} = await scope.database
    .insertInto('limitOverrides')
    .values({
      ...request,
      reason: request.reason ?? '',
      childUserId: child.id,
      merchantName: payment.merchantName,
      status: 'open',
      createdAt: scope.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getOverride(scope, id);
}

/** Asks the parents. A second request for one decline or jar returns the first. */
export async function requestOverride(
  scope: LockedScope,
  request: NewLimitOverride,
): Promise<LimitOverride> {
  const {member: child, parents} = scope;
  const {amountPaise, declinedTransactionId, savingsJarId} = request;
  const jar = savingsJarId ? await getJar(scope, savingsJarId) : undefined;
  if (jar) {
    requireFullJar(jar);
  }
  const reason = request.reason || jar?.goalName;
  requireValid(
    'reason',
    reason || declinedTransactionId ? null : {reason: 'request_reason_missing'},
  );
  const payment = declinedTransactionId
    ? await getDeclinedPayment(scope, declinedTransactionId)
    : {amountPaise, channel: null};
  const existingOverride = await findSameOverride(scope, request);
  if (existingOverride) {
    return existingOverride;
  }
  await requireRequestCapacity(scope);
  const override = await insertOverride(scope, child, payment, {
    ...request,
    reason,
  });
  await createNotifications(scope, [
    {
      recipients: parents,
      child,
      subjectId: override.id,
      kind: 'override_requested',
      values: {
        amountPaise,
        merchantName: override.merchantName,
        reason: override.reason || null,
      },
    },
  ]);
  return override;
}

/** Moves the jar's money and the parent's part to the child's account. */
async function releaseGoal(
  scope: LockedScope,
  {amountPaise, matchPaise}: LimitOverride,
  jar: OwnedJar,
): Promise<void> {
  if (matchPaise > 0) {
    requireFullJar(jar);
    await payChild(scope, {
      kind: 'transfer',
      child: jar.child,
      amountPaise: matchPaise,
      details: {type: 'goal_match'},
    });
  }
  await achieveGoal(scope, jar, amountPaise);
}

/** Approves, and sends the child's shortfall as far as `transferPaise`. */
export async function approveOverride(
  scope: LockedScope,
  overrideId: string,
  transferPaise = 0,
): Promise<LimitOverride> {
  const override = await getOverride(scope, overrideId);
  const {childUserId, amountPaise, merchantName} = override;
  const child = getChild(scope, childUserId);
  await closeRequest(scope, 'limitOverrides', override, 'approved');
  await scope.database
    .updateTable('limitOverrides')
    .set({expiresAt: addMilliseconds(scope.now, OVERRIDE_LIFETIME_MS)})
    .where('id', '=', overrideId)
    .execute();
  if (override.declinedTransactionId) {
    await recordOutcome(scope, override.declinedTransactionId, 'approved');
  }
  const sentPaise = Math.min(override.shortfallPaise, transferPaise);
  requireBalance(scope.wallet, sentPaise + override.matchPaise);
  if (override.savingsJarId) {
    await releaseGoal(
      scope,
      override,
      await getJar(scope, override.savingsJarId),
    );
  }
  if (sentPaise > 0) {
    await createTransfer(scope, 'to_child', {
      childUserId,
      amountPaise: sentPaise,
      note: override.reason || (merchantName ?? ''),
    });
  }
  await createNotifications(scope, [
    {
      recipients: [child],
      child,
      subjectId: overrideId,
      kind: 'override_approved',
      values: {amountPaise, merchantName},
    },
  ]);
  return getOverride(scope, overrideId);
}

/** Allows a declined payment once. If the child has asked for it, this approves that request. */
export async function grantOverride(
  scope: LockedScope,
  {declinedTransactionId, transferPaise}: OverrideGrant,
): Promise<LimitOverride> {
  const payment = await getDeclinedPayment(scope, declinedTransactionId);
  const override =
    (await findSameOverride(scope, {declinedTransactionId})) ??
    (await insertOverride(
      scope,
      getChild(scope, payment.childUserId),
      payment,
      {amountPaise: payment.amountPaise, declinedTransactionId},
    ));
  return approveOverride(scope, override.id, transferPaise);
}

export async function rejectOverride(
  scope: LockedScope,
  overrideId: string,
  reason: string | undefined,
): Promise<LimitOverride> {
  const override = await getOverride(scope, overrideId);
  const {amountPaise, merchantName} = override;
  const child = getChild(scope, override.childUserId);
  await closeRequest(scope, 'limitOverrides', override, 'rejected', reason);
  await createNotifications(scope, [
    {
      recipients: [child],
      child,
      kind: 'override_rejected',
      values: {amountPaise, merchantName, reason: reason || null},
    },
  ]);
  return {...override, status: 'rejected'};
}

/** Cancels a request, or an approved override that is still usable. Money that was sent stays with the child. */
export async function cancelOverride(
  scope: LockedScope,
  overrideId: string,
): Promise<LimitOverride> {
  const override = await getOverride(scope, overrideId);
  const {amountPaise, merchantName} = override;
  const child = getChild(scope, override.childUserId);
  await requireUnhandled(scope, override, ['open', 'approved']);
  await scope.database
    .updateTable('limitOverrides')
    .set({status: 'cancelled'})
    .where('id', '=', overrideId)
    .execute();
  await recordOutcome(scope, overrideId, 'cancelled');
  if (scope.member.role === 'parent') {
    await createNotifications(scope, [
      {
        recipients: [child],
        child,
        kind: 'override_cancelled',
        values: {amountPaise, merchantName},
      },
    ]);
  }
  return {...override, status: 'cancelled'};
}
