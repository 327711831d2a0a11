import {randomUUID} from 'node:crypto';
import {MINUTE_MS} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {
  addSecondParent,
  createParent,
} from '../../../../dev/client/testFamilies';
import {TEST_CARDS} from '../../../../dev/testCredentials';
import {listItems} from '../../../../dev/testing/features/accounts';
import {saveCard} from '../../../../dev/testing/features/wallet';
import {
  runJobsAfter,
  setUpTestServer,
} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

let parent;

beforeEach(async () => {
  parent = await createParent(server.url);
});

function chargeMethod(client, {id}, cvv = '123', options?) {
  return client.post(
    '/topups',
    {amountPaise: 100_00, paymentMethodId: id, cvv},
    options,
  );
}

test.each([
  ['no consent', TEST_CARDS.succeeds, false],
  ['a failed charge', TEST_CARDS.fails, true],
])('saves no card with %s', async (_name, card, shouldSaveCard) => {
  await parent.post('/topups', {amountPaise: 10_00, card, shouldSaveCard});

  expect(await listItems(parent, '/payment-methods')).toEqual([]);
});

test('saves a card once its pending charge is resolved', async () => {
  await parent.post('/topups', {
    amountPaise: 10_00,
    card: TEST_CARDS.timesOut,
    shouldSaveCard: true,
  });

  await runJobsAfter(server, MINUTE_MS);

  expect(await listItems(parent, '/payment-methods')).toEqual([
    {
      id: expect.any(String),
      lastFour: '0119',
      expiryMonth: 12,
      expiryYear: 2040,
    },
  ]);
});

test('saves one card once', async () => {
  expect(await saveCard(parent)).toEqual(await saveCard(parent));
});

test.each([
  ['123', 200],
  ['999', 422],
])('a saved card with the CVV %s gets %i', async (cvv, expected) => {
  expect((await chargeMethod(parent, await saveCard(parent), cvv)).status).toBe(
    expected,
  );
});

test('the request hash does not depend on the CVV', async () => {
  const method = await saveCard(parent);
  const options = {idempotencyKey: randomUUID()};
  const {body} = await chargeMethod(parent, method, '123', options);

  expect((await chargeMethod(parent, method, '999', options)).body).toEqual(
    body,
  );
});

test("the other parent cannot charge a parent's card", async () => {
  expect(
    (await chargeMethod(await addSecondParent(parent), await saveCard(parent)))
      .status,
  ).toBe(404);
});

test('a removed card is deleted at the gateway after an outage', async () => {
  const {id} = await saveCard(parent);
  server.paymentGateway.isAvailable = false;
  await requireSuccess(parent.delete(`/payment-methods/${id}`));
  server.paymentGateway.isAvailable = true;

  await server.runJobs();

  expect(server.paymentGateway.deletedTokens.size).toBe(1);
});
