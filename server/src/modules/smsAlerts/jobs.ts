import {addMilliseconds} from '@potli/common';
import type {JobContext} from '../../core/context';
import {
  buildHourlyLimit,
  recordLimitedAction,
  releaseRateLimits,
} from '../../core/sessions/rateLimits';
import {GatewayTimeoutError} from '../../gateways/gatewayRequest';
import {RETRY_DELAY_MS, runGatewayAttempts} from '../../jobs/gatewayAttempts';
import {reserveSms} from './service';

/** The delay doubles with each attempt. */
function getRetryTime(dueAt: Date, now: Date): Date {
  const overdueMs = now.getTime() - dueAt.getTime();
  return addMilliseconds(now, Math.max(overdueMs, RETRY_DELAY_MS));
}

export function sendSmsAlerts(context: JobContext): Promise<void> {
  const hourlyLimit = buildHourlyLimit(
    'sms_alert',
    context.config.hourlySmsLimits.alerts,
  );
  return runGatewayAttempts(context, 'notifications', async id => {
    const sms = await context.database.transaction().execute(async database => {
      const queryContext = {database, now: context.clock.getTime()};
      const reservedSms = await reserveSms(queryContext, id);
      if (reservedSms) {
        // Over the limit, this rolls the reservation back, and the alert is retried.
        await recordLimitedAction(queryContext, hourlyLimit);
      }
      return reservedSms;
    });
    const notificationUpdate = context.database
      .updateTable('notifications')
      .where('id', '=', id);
    if (sms) {
      try {
        await context.smsGateway.sendSms(sms);
      } catch (error) {
        // An SMS whose call timed out may arrive, so it counts as sent. Any other is retried.
        if (error instanceof GatewayTimeoutError) {
          await notificationUpdate.set({nextAttemptAt: null}).execute();
        } else {
          const nextAttemptAt = getRetryTime(
            sms.dueAt,
            context.clock.getTime(),
          );
          await notificationUpdate
            .set({smsSentAt: null, nextAttemptAt})
            .execute();
          await releaseRateLimits(context, [hourlyLimit]);
        }
        throw error;
      }
    }
    await notificationUpdate.set({nextAttemptAt: null}).execute();
  });
}
