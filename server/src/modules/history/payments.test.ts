import {
  getChildOverview,
  listLedgerEntries,
  sendTransfer,
} from '../../../../dev/testing/features/accounts';
import {
  CardEventClient,
  saveLimits,
} from '../../../../dev/testing/features/cards';
import {
  buildInstant,
  MONDAY,
  NEXT_MONDAY,
  NEXT_TUESDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../../dev/testing/features/dates';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
const issuer = new CardEventClient(server);

let family;
let child;

beforeEach(async () => {
  family = await server.createFamily({
    walletBalancePaise: 2_000_00,
    childBalancePaise: 400_00,
  });
  ({child} = family);
});

test("a lower capture is a row of its own day, and leaves the hold's row as it was", async () => {
  const payment = await issuer.authorizePayment(child, 150_00);
  server.clock.setTime(buildInstant(TUESDAY));
  await sendTransfer(family, 2_000_00);
  server.clock.setTime(buildInstant(WEDNESDAY));

  await issuer.capturePayment(payment, 120_00);

  expect(await listLedgerEntries(child, {date: WEDNESDAY})).toMatchObject([
    {
      amountPaise: 30_00,
      balanceAfterPaise: 2_280_00,
      originalTransactionId: payment.transactionId,
    },
  ]);
  expect(
    await listLedgerEntries(child, {date: MONDAY, kind: 'card_spend'}),
  ).toMatchObject([{amountPaise: -150_00, balanceAfterPaise: 250_00}]);
});

describe('a hold that expires and is captured later', () => {
  beforeEach(async () => {
    const payment = await issuer.authorizePayment(child, 180_00);
    await server.runJobs(buildInstant(NEXT_MONDAY, '10:00'));
    server.clock.setTime(buildInstant(NEXT_TUESDAY));
    await issuer.capturePayment(payment, 180_00);
  });

  test('is a row on the day of the capture', async () => {
    expect(await listLedgerEntries(child, {date: NEXT_TUESDAY})).toMatchObject([
      {amountPaise: -180_00, balanceAfterPaise: 220_00},
    ]);
  });

  test('counts neither in a second week nor toward a second daily cap', async () => {
    expect(await getChildOverview(family)).toMatchObject({
      weekTotals: {spentPaise: 0, refundedPaise: 0},
      dailyCapUsedPaise: 0,
    });
  });
});

test('a declined payment that is captured keeps its declined row', async () => {
  await issuer.capturePayment(
    await issuer.authorizePayment(child, 300_00),
    300_00,
  );

  expect(await listLedgerEntries(child, {kind: 'card_spend'})).toMatchObject([
    {status: 'posted', balanceAfterPaise: 100_00},
    {status: 'declined', balanceAfterPaise: null},
  ]);
});

test("a refund in the next week is its own line, and changes neither week's spending", async () => {
  const payment = await issuer.makePayment(child, 190_00);
  server.clock.setTime(buildInstant(NEXT_TUESDAY));

  await issuer.refundPayment(payment, 190_00);

  const {body} = await child.get('/spending-summary');
  expect(body.weeks.slice(-2)).toMatchObject([
    {spentPaise: 190_00, refundedPaise: 0},
    {spentPaise: 0, refundedPaise: 190_00},
  ]);
});

test('money moved back lowers the earnings as far as zero', async () => {
  await sendTransfer(family, 100_00);

  await family.parent.post('/return-transfers', {
    childUserId: child.id,
    amountPaise: 130_00,
  });

  expect((await getChildOverview(family)).weekTotals).toMatchObject({
    earnedPaise: 0,
    movedBackPaise: 30_00,
  });
});

test('a decline keeps the limit that applied', async () => {
  await issuer.authorizePayment(child, 200_01);

  await saveLimits(family, {perTxnCapPaise: 2_000_00});

  expect(await listLedgerEntries(child, {kind: 'card_spend'})).toMatchObject([
    {declineValues: {limitPaise: 200_00}},
  ]);
});
