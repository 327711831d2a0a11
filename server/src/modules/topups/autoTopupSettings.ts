import {
  addDays,
  addMilliseconds,
  DAY_MS,
  DAYS_PER_WEEK,
  getIndiaDate,
  getIndiaTime,
  type AutoTopupChange,
  type AutoTopupState,
  type EmptyResponse,
} from '@potli/common';
import type {Updateable} from 'kysely';
import type {ServerContext} from '../../core/context';
import type {LockedTransaction} from '../../core/family/locking';
import {
  getMembership,
  readFamilyScope,
  runFamilyWrite,
  type FamilyScope,
  type LockedScope,
} from '../../core/family/scope';
import {recordOutcome} from '../../core/notifications/outcomes';
import {consumeRateLimits, getFixedLimit} from '../../core/sessions/rateLimits';
import type {Caller} from '../../core/sessions/sessions';
import type {Tables} from '../../database/tables';
import {RefusalError, requireStatus} from '../../http/ApiError';
import {findAutoTopup, getPaymentMethod} from './queries';
import {listWeeklyCosts, sumFamilyCosts} from './weeklyNeed';

const CHECK_TIME = '18:00';
const PAUSE_MS = DAYS_PER_WEEK * DAY_MS;

/** Returns the latest date whose check time has been reached at `now`. */
export function getLatestCheckDate(now: Date): string {
  return addDays(getIndiaDate(now), getIndiaTime(now) >= CHECK_TIME ? 0 : -1);
}

export async function updateAutoTopup(
  {database}: LockedTransaction,
  familyId: string,
  changes: Updateable<Tables['autoTopups']>,
): Promise<void> {
  await database
    .updateTable('autoTopups')
    .set(changes)
    .where('familyId', '=', familyId)
    .execute();
}

async function cancelNotice(
  transaction: LockedTransaction,
  familyId: string,
): Promise<void> {
  const autoTopup = await findAutoTopup(transaction, familyId);
  if (autoTopup?.noticeId) {
    await recordOutcome(transaction, autoTopup.noticeId, 'cancelled');
    await updateAutoTopup(transaction, familyId, {
      noticeId: null,
      chargeAt: null,
    });
  }
}

export async function pauseAutoTopup(scope: LockedScope): Promise<void> {
  await cancelNotice(scope, scope.familyId);
  await updateAutoTopup(scope, scope.familyId, {
    pausedUntil: addMilliseconds(scope.now, PAUSE_MS),
  });
}

export async function cancelAutoCharge(
  scope: LockedScope,
): Promise<EmptyResponse> {
  const autoTopup = await findAutoTopup(scope, scope.familyId);
  requireStatus(autoTopup?.noticeId ? 'scheduled' : 'unscheduled', [
    'scheduled',
  ]);
  await pauseAutoTopup(scope);
  return {};
}

export async function deleteAutoTopup(
  transaction: LockedTransaction,
  familyId: string,
): Promise<EmptyResponse> {
  await cancelNotice(transaction, familyId);
  await transaction.database
    .deleteFrom('autoTopups')
    .where('familyId', '=', familyId)
    .execute();
  return {};
}

export async function getAutoTopupState(
  scope: FamilyScope,
): Promise<AutoTopupState> {
  const {familyId} = scope;
  return {
    autoTopup: await findAutoTopup(scope, familyId),
    weeklyNeedPaise: sumFamilyCosts(
      await listWeeklyCosts(scope, [familyId]),
      familyId,
    ),
  };
}

/** Has the gateway check the CVV, then replaces the family's rule. That ends any pause or open notice. */
export async function saveAutoTopup(
  context: ServerContext,
  caller: Caller,
  {paymentMethodId, cvv, amountPaise}: AutoTopupChange,
): Promise<AutoTopupState> {
  const {token} = await getPaymentMethod(
    await readFamilyScope(context, caller),
    paymentMethodId,
  );
  await consumeRateLimits(context, [
    getFixedLimit('card_charge', getMembership(caller).familyId),
  ]);
  const mandate = await context.paymentGateway.createMandate({
    token,
    cvv,
    maximumPaise: amountPaise,
  });
  if (mandate.status !== 'succeeded') {
    throw new RefusalError('payment_failed', {reason: 'mandate_refused'});
  }
  return runFamilyWrite(context, caller, async scope => {
    const {database, familyId, now} = scope;
    // The card may have been removed during the gateway call.
    await getPaymentMethod(scope, paymentMethodId);
    await deleteAutoTopup(scope, familyId);
    await database
      .insertInto('autoTopups')
      .values({
        familyId,
        paymentMethodId,
        amountPaise,
        checkedOn: getLatestCheckDate(now),
      })
      .execute();
    return getAutoTopupState(scope);
  });
}
