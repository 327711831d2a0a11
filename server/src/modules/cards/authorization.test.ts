import {
  getChildOverview,
  listLedgerEntries,
  listNotificationValues,
  setAccountStatus,
} from '../../../../dev/testing/features/accounts';
import {
  CardEventClient,
  saveLimits,
} from '../../../../dev/testing/features/cards';
import {
  buildInstant,
  MONDAY,
  TUESDAY,
} from '../../../../dev/testing/features/dates';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
const issuer = new CardEventClient(server);

test('starts a child at ₹500 a day and ₹200 a payment, with both channels on', async () => {
  const family = await server.createFamily();

  const {limits} = await getChildOverview(family);

  expect(limits).toMatchObject({
    dailyCapPaise: 500_00,
    perTxnCapPaise: 200_00,
    onlineEnabled: true,
    inStoreEnabled: true,
  });
});

test('notifies the child of changed limits', async () => {
  const family = await server.createFamily();

  await saveLimits(family, {dailyCapPaise: 100_00});

  expect(
    await listNotificationValues(family.child, 'limits_changed'),
  ).toHaveLength(1);
});

test('takes an approved amount from the balance at once, as pending', async () => {
  const {child} = await server.createFamily({childBalancePaise: 100_00});

  await issuer.authorizePayment(child, 60_00);

  expect(await child.getBalance()).toBe(40_00);
  expect(await listLedgerEntries(child, {kind: 'card_spend'})).toMatchObject([
    {status: 'pending', amountPaise: -60_00},
  ]);
});

test('notifies parent and child once of a captured payment', async () => {
  const {parent, child} = await server.createFamily({
    childBalancePaise: 100_00,
  });

  await issuer.makePayment(child, 60_00, {merchantName: 'Crossword'});

  for (const member of [parent, child]) {
    expect(await listNotificationValues(member, 'card_approved')).toMatchObject(
      [{amountPaise: 60_00, merchantName: 'Crossword'}],
    );
    expect(await listNotificationValues(member, 'card_adjusted')).toEqual([]);
  }
});

test.each([
  {
    limits: {perTxnCapPaise: 100_00},
    channel: 'online',
    declineReason: 'Over per-payment limit',
  },
  {
    limits: {dailyCapPaise: 100_00},
    channel: 'online',
    declineReason: 'Over daily limit',
  },
  {
    limits: {onlineEnabled: false},
    channel: 'online',
    declineReason: 'Online payments are off',
  },
  {
    limits: {inStoreEnabled: false},
    channel: 'in_store',
    declineReason: 'In-store payments are off',
  },
] as const)(
  'declines with "$declineReason" and tells parent and child',
  async ({limits, channel, declineReason}) => {
    const {parent, child} = await server.createFamily({
      childBalancePaise: 500_00,
    });
    await saveLimits({parent, child}, limits);

    const payment = await issuer.authorizePayment(child, 150_00, {channel});

    expect(payment).toMatchObject({status: 'declined', declineReason});
    for (const member of [parent, child]) {
      expect(
        await listNotificationValues(member, 'card_declined'),
      ).toMatchObject([{amountPaise: 150_00, declineReason}]);
    }
  },
);

test('records a declined payment in the history without moving money', async () => {
  const {child} = await server.createFamily({childBalancePaise: 50_00});

  await issuer.authorizePayment(child, 50_01);

  expect(await child.getBalance()).toBe(50_00);
  expect(await listLedgerEntries(child, {kind: 'card_spend'})).toMatchObject([
    {
      status: 'declined',
      amountPaise: -50_01,
      declineReason: 'Not enough balance',
    },
  ]);
});

test('posts an in-store payment while online payments are off', async () => {
  const family = await server.createFamily({childBalancePaise: 100_00});
  await saveLimits(family, {onlineEnabled: false});

  const payment = await issuer.makePayment(family.child, 50_00, {
    channel: 'in_store',
  });

  expect(payment.status).toBe('posted');
});

test('declines a payment from a frozen account', async () => {
  const family = await server.createFamily({childBalancePaise: 100_00});
  await setAccountStatus(family, 'frozen');

  const payment = await issuer.authorizePayment(family.child, 10_00);

  expect(payment.declineReason).toBe('Account is frozen');
});

describe('a daily cap of ₹100', () => {
  async function createCappedFamily() {
    const family = await server.createFamily({childBalancePaise: 500_00});
    await saveLimits(family, {dailyCapPaise: 100_00});
    return family;
  }

  test('allows ₹100 at 23:50 and again at 00:10', async () => {
    const {child} = await createCappedFamily();

    server.clock.setTime(buildInstant(MONDAY, '23:50'));
    await issuer.makePayment(child, 100_00);
    server.clock.setTime(buildInstant(TUESDAY, '00:10'));
    await issuer.makePayment(child, 100_00);

    expect(await child.getBalance()).toBe(300_00);
  });

  test('does not reset at midnight UTC', async () => {
    const {child} = await createCappedFamily();
    server.clock.setTime(buildInstant(TUESDAY, '05:20'));
    await issuer.makePayment(child, 100_00);
    server.clock.setTime(buildInstant(TUESDAY, '05:40'));

    const payment = await issuer.authorizePayment(child, 1);

    expect(payment.declineReason).toBe('Over daily limit');
  });

  test('allows one of five concurrent ₹60 payments', async () => {
    const {child} = await createCappedFamily();

    const payments = await Promise.all(
      Array.from({length: 5}, () => issuer.authorizePayment(child, 60_00)),
    );

    expect(payments.filter(({status}) => status === 'pending')).toHaveLength(1);
  });

  test('is restored by a reversal', async () => {
    const {child} = await createCappedFamily();
    await issuer.reversePayment(await issuer.authorizePayment(child, 100_00));

    const payment = await issuer.authorizePayment(child, 100_00);

    expect(payment.status).toBe('pending');
  });

  test('is not restored by a refund', async () => {
    const {child} = await createCappedFamily();
    await issuer.refundPayment(await issuer.makePayment(child, 100_00), 100_00);

    const payment = await issuer.authorizePayment(child, 1);

    expect(payment.declineReason).toBe('Over daily limit');
  });

  test('leaves spendable what posted and pending payments have not used', async () => {
    const family = await createCappedFamily();
    await issuer.makePayment(family.child, 30_00);
    await issuer.authorizePayment(family.child, 25_00);

    const {spendableTodayPaise} = await getChildOverview(family);

    expect(spendableTodayPaise).toBe(45_00);
  });
});
