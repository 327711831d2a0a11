import type {ServerContext} from '../../core/context';
import {runGatewayAttempts} from '../../jobs/gatewayAttempts';
import {refundPart} from './settlement';

export function refundPendingWithdrawals(
  context: ServerContext,
): Promise<void> {
  return runGatewayAttempts(context, 'withdrawalParts', partId =>
    refundPart(context, partId),
  );
}
