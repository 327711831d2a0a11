import {randomUUID} from 'node:crypto';
import {
  addMilliseconds,
  MAX_WALLET_PAISE,
  SECOND_MS,
  type NewTopup,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import type {LockedScope} from '../../core/family/scope';
import {
  buildStatusResponse,
  runGatewayWrite,
} from '../../core/idempotency/gatewayWrite';
import type {IdempotentRequest} from '../../core/idempotency/service';
import type {StoredResponse} from '../../core/idempotency/storedResponses';
import {
  getFixedLimit,
  recordLimitedAction,
} from '../../core/sessions/rateLimits';
import {GATEWAY_TIMEOUT_MS} from '../../gateways/gatewayRequest';
import type {NewCharge} from '../../gateways/paymentGateway';
import {RefusalError, requireField, requireValid} from '../../http/ApiError';
import {insertPendingMethod} from './paymentMethods';
import {getPaymentMethod, sumPendingTopups} from './queries';
import {settleTopup} from './settlement';

// Resolving cancels a charge that has not arrived, so it starts after `createCharge` has timed out.
const RESOLUTION_DELAY_MS = GATEWAY_TIMEOUT_MS + 2 * SECOND_MS;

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

/** Returns the saved card that `topup` charges or saves, if any. */
async function resolvePaymentMethod(
  scope: LockedScope,
  {card, shouldSaveCard, paymentMethodId, cvv}: NewTopup,
): Promise<{id: string; token: string} | undefined> {
  if (paymentMethodId) {
    requireValid('card', card ? {reason: 'card_ambiguous'} : null);
    requireField('cvv', cvv);
    return getPaymentMethod(scope, paymentMethodId);
  }
  const newCard = requireField('card', card);
  return shouldSaveCard ? insertPendingMethod(scope, newCard) : undefined;
}

export function createTopup(
  context: ServerContext,
  request: IdempotentRequest,
  topup: NewTopup,
): Promise<StoredResponse> {
  const {amountPaise, card, cvv} = topup;
  const charge: NewCharge = {reference: randomUUID(), amountPaise, card, cvv};
  const id = charge.reference;
  return runGatewayWrite(context, request, {
    keyStatus: 'pending',
    async recordPending(scope) {
      const method = await resolvePaymentMethod(scope, topup);
      charge.token = method?.token;
      await requireWalletCapacity(scope, amountPaise);
      await recordLimitedAction(
        scope,
        getFixedLimit('card_charge', scope.familyId),
      );
      await scope.database
        .insertInto('topups')
        .values({
          id,
          familyId: scope.familyId,
          userId: scope.member.id,
          paymentMethodId: method?.id,
          idempotencyKey: request.key,
          amountPaise,
          status: 'pending',
          nextAttemptAt: addMilliseconds(scope.now, RESOLUTION_DELAY_MS),
          createdAt: scope.now,
        })
        .execute();
      return buildStatusResponse(id, 'pending');
    },
    async callGateway() {
      await settleTopup(
        context,
        id,
        await context.paymentGateway.createCharge(charge),
        {shouldNotify: false},
      );
    },
  });
}
