import {randomUUID} from 'node:crypto';
import {
  addChild,
  addSecondParent,
  createParent,
  topUpWallet,
} from '../../../../dev/client/testFamilies';
import {TEST_CARDS} from '../../../../dev/testCredentials';
import {
  listItems,
  listNotificationValues,
} from '../../../../dev/testing/features/accounts';
import {CardEventClient} from '../../../../dev/testing/features/cards';
import {saveCard} from '../../../../dev/testing/features/wallet';
import {setUpTestServer} from '../../../../dev/testing/testServer';
import {getReconciliation} from '../../../tests/support/deployment';

const server = setUpTestServer({logLevel: 'silent'});

let parent;

beforeEach(async () => {
  parent = await createParent(server.url);
});

function withdrawMoney(amountPaise: number, options?) {
  return parent.post('/wallet-withdrawals', {amountPaise}, options);
}

async function previewParts(amountPaise: number) {
  const {body} = await parent.get(
    `/wallet-withdrawals/preview?amountPaise=${amountPaise}`,
  );
  return body.parts.map(part => `${part.method} ${part.amountPaise / 100}`);
}

test("goes to the caller's newest top-ups, then the other parent's, then the bank", async () => {
  await topUpWallet(parent, 100_00);
  await topUpWallet(parent, 200_00);
  await topUpWallet(await addSecondParent(parent), 400_00);

  expect(await previewParts(750_00)).toEqual([
    'card 200',
    'card 100',
    'card 400',
    'bank 50',
  ]);
});

test('refunds nothing to a parent who has left', async () => {
  const otherParent = await addSecondParent(parent);
  await topUpWallet(otherParent, 400_00);
  await otherParent.delete('/me');

  expect(await previewParts(400_00)).toEqual(['bank 400']);
});

test('concurrent withdrawals cannot overdraw the wallet', async () => {
  await topUpWallet(parent, 100_00);

  await Promise.all([withdrawMoney(60_00), withdrawMoney(60_00)]);

  expect([
    await parent.getBalance(),
    server.paymentGateway.totalChargedPaise,
  ]).toEqual([40_00, 40_00]);
});

test('is refused while a card payment is owed', async () => {
  const child = await addChild(parent);
  const issuer = new CardEventClient(server);
  await issuer.capturePayment(await issuer.authorizePayment(child, 0), 50_00);
  await topUpWallet(parent, 100_00);

  expect((await withdrawMoney(100_00)).body.code).toBe('payment_outstanding');
});

describe('during a gateway outage', () => {
  const options = {idempotencyKey: randomUUID()};
  let response;

  beforeEach(async () => {
    await topUpWallet(parent, 100_00);
    server.paymentGateway.isAvailable = false;
    response = await withdrawMoney(60_00, options);
  });

  test('it is pending, and has left the wallet', async () => {
    expect([response.status, await parent.getBalance()]).toEqual([202, 40_00]);
  });

  test('its pending refund lowers what the top-up can take', async () => {
    expect(await previewParts(50_00)).toEqual(['card 40', 'bank 10']);
  });

  test('the ledger reconciles', async () => {
    expect(await getReconciliation(server)).toMatchObject({isConsistent: true});
  });

  test('it succeeds after the outage', async () => {
    server.paymentGateway.isAvailable = true;

    await server.runJobs();

    expect((await withdrawMoney(60_00, options)).body).toEqual({
      id: response.body.id,
      status: 'succeeded',
    });
  });
});

describe('a refused refund', () => {
  let payout;

  beforeEach(async () => {
    await saveCard(parent, TEST_CARDS.failsLater, 100_00);
    await withdrawMoney(100_00);
    [payout] = await listItems(server.operations, '/operations/bank-payouts');
  });

  function settlePayout(status: string) {
    return server.operations.post(
      `/operations/bank-payouts/${payout.id}/settle`,
      {status},
    );
  }

  test("waits for operations, with the parent's number", () => {
    expect(payout).toMatchObject({amountPaise: 100_00, phone: parent.phone});
  });

  test('is reported to the parent', async () => {
    expect(
      await listNotificationValues(parent, 'withdrawal_awaits_transfer'),
    ).toEqual([{amountPaise: 100_00}]);
  });

  test('returns to the wallet once if the transfer fails', async () => {
    await settlePayout('failed');
    await settlePayout('failed');

    expect(await parent.getBalance()).toBe(100_00);
  });

  test('blocks deleting the account until it is paid', async () => {
    const earlyResponse = await parent.delete('/me');
    await settlePayout('done');

    expect([earlyResponse.status, (await parent.delete('/me')).status]).toEqual(
      [422, 200],
    );
  });
});
