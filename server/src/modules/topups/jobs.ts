import type {ServerContext} from '../../core/context';
import {runGatewayAttempts} from '../../jobs/gatewayAttempts';
import {settleTopup} from './service';

export function resolvePendingTopups(context: ServerContext): Promise<void> {
  return runGatewayAttempts(context, 'topups', async id => {
    await settleTopup(
      context,
      id,
      await context.paymentGateway.resolveCharge(id),
      {shouldNotify: true},
    );
  });
}
