import type {JobContext, ServerContext} from '../../core/context';
import {runFamilyJob} from '../../core/family/familyJobs';
import type {ChargeResult} from '../../gateways/paymentGateway';
import {runGatewayAttempts} from '../../jobs/gatewayAttempts';
import {checkWallets, recordDueCharges} from './autoCharges';
import {getLatestCheckDate} from './autoTopupSettings';
import {getTopup} from './queries';
import {settleTopup} from './settlement';

/** An automatic charge needs no secret, so it is sent until it has an outcome. Any other is only resolved. */
async function fetchChargeResult(
  {database, paymentGateway}: ServerContext,
  topupId: string,
): Promise<ChargeResult> {
  const {noticedAt, paymentMethodId, amountPaise} = await getTopup(
    database,
    topupId,
  );
  const method =
    noticedAt &&
    (await database
      .selectFrom('paymentMethods')
      .select('token')
      .where('id', '=', paymentMethodId)
      .where('status', '=', 'active')
      .executeTakeFirst());
  return method
    ? paymentGateway.createCharge({
        reference: topupId,
        amountPaise,
        token: method.token,
      })
    : paymentGateway.resolveCharge(topupId);
}

export function resolvePendingTopups(context: JobContext): Promise<void> {
  return runGatewayAttempts(context, 'topups', async id => {
    await settleTopup(context, id, await fetchChargeResult(context, id), {
      shouldNotify: true,
    });
  });
}

export function startAutoTopups(context: JobContext): Promise<void> {
  return runFamilyJob(context, {
    listDueFamilies: () =>
      context.database
        .selectFrom('autoTopups')
        .select('familyId')
        .where('chargeAt', '<=', context.clock.getTime())
        .execute(),
    processFamilies: recordDueCharges,
  });
}

export function announceAutoTopups(context: JobContext): Promise<void> {
  return runFamilyJob(context, {
    listDueFamilies: () =>
      context.database
        .selectFrom('autoTopups')
        .select('familyId')
        .where('checkedOn', '<', getLatestCheckDate(context.clock.getTime()))
        .execute(),
    processFamilies: checkWallets,
  });
}

export function deleteRemovedCards(context: JobContext): Promise<void> {
  const {database} = context;
  return runGatewayAttempts(context, 'paymentMethods', async id => {
    const {token} = await database
      .selectFrom('paymentMethods')
      .select('token')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    if (
      (await context.paymentGateway.deleteToken(token)).status === 'succeeded'
    ) {
      await database
        .deleteFrom('paymentMethods')
        .where('id', '=', id)
        .execute();
    }
  });
}
