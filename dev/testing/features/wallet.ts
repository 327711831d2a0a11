import type {PaymentMethod} from '@potli/common';
import {requireFound} from '../../../server/src/http/ApiError';
import {ApiClient, requireSuccess} from '../../client/ApiClient';
import {TEST_CARDS} from '../../testCredentials';
import {listItems} from './accounts';

/** Tops the wallet up with `card`, and returns it as a saved card. */
export async function saveCard(
  parent: ApiClient,
  card = TEST_CARDS.succeeds,
  amountPaise = 10_00,
): Promise<PaymentMethod> {
  await requireSuccess(
    parent.post('/topups', {amountPaise, card, shouldSaveCard: true}),
  );
  const [method] = await listItems<PaymentMethod>(parent, '/payment-methods');
  return requireFound(method, 'payment method');
}

export async function enableAutoTopup(
  parent: ApiClient,
  method: PaymentMethod,
  amountPaise: number,
): Promise<void> {
  await requireSuccess(
    parent.put('/auto-topup', {
      paymentMethodId: method.id,
      cvv: TEST_CARDS.succeeds.cvv,
      amountPaise,
    }),
  );
}
