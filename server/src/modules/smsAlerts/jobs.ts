import {addMilliseconds} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {GatewayTimeoutError} from '../../gateways/gatewayRequest';
import {RETRY_DELAY_MS, runGatewayAttempts} from '../../jobs/gatewayAttempts';
import {reserveSms} from './service';

/** The delay doubles with each attempt. */
function getRetryTime(dueAt: Date, now: Date): Date {
  const overdueMs = now.getTime() - dueAt.getTime();
  return addMilliseconds(now, Math.max(overdueMs, RETRY_DELAY_MS));
}

export function sendSmsAlerts(context: ServerContext): Promise<void> {
  return runGatewayAttempts(context, 'notifications', async id => {
    const sms = await context.database
      .transaction()
      .execute(database =>
        reserveSms({database, now: context.clock.getTime()}, id),
      );
    const notificationUpdate = context.database
      .updateTable('notifications')
      .where('id', '=', id);
    if (sms) {
      try {
        await context.smsGateway.sendSms(sms.phone, sms.text);
      } catch (error) {
        const nextAttemptAt = getRetryTime(sms.dueAt, context.clock.getTime());
        // An SMS whose call timed out may arrive, so it counts as sent. Any other is retried.
        await notificationUpdate
          .set(
            error instanceof GatewayTimeoutError
              ? {nextAttemptAt: null}
              : {smsSentAt: null, nextAttemptAt},
          )
          .execute();
        throw error;
      }
    }
    await notificationUpdate.set({nextAttemptAt: null}).execute();
  });
}
