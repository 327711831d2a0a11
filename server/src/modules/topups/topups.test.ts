import {randomUUID} from 'node:crypto';
import {
  createParent,
  type TestMember,
} from '../../../../dev/client/testFamilies';
import {TEST_CARDS} from '../../../../dev/testCredentials';
import {
  countStatuses,
  sendConcurrentRequests,
} from '../../../../dev/testing/concurrentRequests';
import {listTablesContaining} from '../../../../dev/testing/databaseSearch';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const writeLog = jest.fn();
const server = setUpTestServer({
  logLevel: 'trace',
  logStream: {write: writeLog},
});
let parent: TestMember;

beforeEach(async () => {
  parent = await createParent(server.url);
  writeLog.mockClear();
});

function sendTopup(
  amountPaise: number,
  card = TEST_CARDS.succeeds,
  idempotencyKey = randomUUID(),
) {
  return parent.post('/topups', {amountPaise, card}, {idempotencyKey});
}

test('credits the wallet with a topup entry', async () => {
  const response = await sendTopup(500_00);

  expect(response).toMatchObject({status: 200, body: {status: 'succeeded'}});
  expect(await parent.getBalance()).toBe(500_00);
  expect((await parent.get('/ledger-entries')).body).toMatchObject({
    items: [{kind: 'topup', status: 'posted', amountPaise: 500_00}],
  });
});

test.each([10_00, 10_000_00])('accepts %i paise', async amountPaise => {
  await sendTopup(amountPaise);

  expect(await parent.getBalance()).toBe(amountPaise);
});

test.each([
  [9_99, 'Enter at least ₹10'],
  [10_000_01, 'Enter at most ₹10,000'],
])('refuses %i paise without charging', async (amountPaise, message) => {
  const response = await sendTopup(amountPaise);

  expect(response).toMatchObject({status: 422, body: {message}});
  expect(server.paymentGateway.charges.size).toBe(0);
});

test('says that nothing was charged when the card is declined', async () => {
  const response = await sendTopup(500_00, TEST_CARDS.fails);

  expect(response).toMatchObject({
    status: 422,
    body: {message: 'Payment not completed, nothing was charged'},
  });
  expect(await parent.getMe()).toMatchObject({
    account: {balancePaise: 0},
    parentOverview: {pendingTopupPaise: 0},
  });
});

test('charges once for 20 concurrent requests with one key', async () => {
  const key = randomUUID();

  await sendConcurrentRequests(20, () =>
    sendTopup(500_00, TEST_CARDS.succeeds, key),
  );

  expect(server.paymentGateway.charges.size).toBe(1);
  expect(await parent.getBalance()).toBe(500_00);
});

describe('the wallet limit', () => {
  test('allows exactly ₹2,00,000', async () => {
    await parent.setBalance(1_99_990_00);

    await sendTopup(10_00);

    expect(await parent.getBalance()).toBe(2_00_000_00);
  });

  test('refuses one paisa more and names the limit', async () => {
    await parent.setBalance(1_99_990_00);

    expect(await sendTopup(10_01)).toMatchObject({
      status: 422,
      body: {message: expect.stringContaining('₹2,00,000')},
    });
  });

  test('counts pending top-ups', async () => {
    await parent.setBalance(1_90_000_00);

    const responses = await sendConcurrentRequests(5, () =>
      sendTopup(4_000_00, TEST_CARDS.timesOut),
    );

    expect(countStatuses(responses)).toEqual({202: 2, 422: 3});
  });
});

describe('card data', () => {
  test.each(Object.entries(TEST_CARDS))(
    'is neither stored nor logged when the card %s',
    async (_outcome, card) => {
      await sendTopup(500_00, card);

      const log = writeLog.mock.calls.join('');
      expect(log).toContain('/topups');
      expect(log).not.toMatch(new RegExp(`${card.number}|cvv`));
      expect(
        await listTablesContaining(server.context.database, card.number),
      ).toEqual([]);
    },
  );

  test('is not part of the request hash', async () => {
    const key = randomUUID();
    const {body} = await sendTopup(500_00, TEST_CARDS.succeeds, key);

    const replay = await sendTopup(
      500_00,
      {...TEST_CARDS.fails, cvv: '999'},
      key,
    );

    expect(replay).toMatchObject({status: 200, body});
  });
});
