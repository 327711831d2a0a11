import type {JobContext} from '../../core/context';
import {runGatewayAttempts} from '../../jobs/gatewayAttempts';
import {refundPart} from './settlement';

export function refundPendingWithdrawals(context: JobContext): Promise<void> {
  return runGatewayAttempts(context, 'withdrawalParts', partId =>
    refundPart(context, partId),
  );
}
