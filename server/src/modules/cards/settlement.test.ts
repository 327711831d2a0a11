import {requireSuccess} from '../../../../dev/client/ApiClient';
import {
  getChildOverview,
  getReconciliation,
  getSystemBalance,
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
  NEXT_MONDAY,
  NEXT_TUESDAY,
} from '../../../../dev/testing/features/dates';
import {
  createJar,
  depositIntoJar,
} from '../../../../dev/testing/features/savings';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
const issuer = new CardEventClient(server);

describe('a capture', () => {
  test.each([
    {capturedPaise: 60_00, expectedBalancePaise: 40_00},
    {capturedPaise: 45_00, expectedBalancePaise: 55_00},
    {capturedPaise: 70_00, expectedBalancePaise: 30_00},
  ])(
    'of $capturedPaise paise replaces a ₹60 hold',
    async ({capturedPaise, expectedBalancePaise}) => {
      const {child} = await server.createFamily({childBalancePaise: 100_00});
      const payment = await issuer.authorizePayment(child, 60_00);

      await issuer.capturePayment(payment, capturedPaise);

      expect(await child.getBalance()).toBe(expectedBalancePaise);
      expect(
        await listLedgerEntries(child, {kind: 'card_spend'}),
      ).toMatchObject([{status: 'posted', amountPaise: -capturedPaise}]);
    },
  );

  test('above the balance takes the rest from card losses, not from a jar', async () => {
    const {parent, child} = await server.createFamily({
      childBalancePaise: 150_00,
    });
    await depositIntoJar(child, await createJar(child), 50_00);
    const payment = await issuer.authorizePayment(child, 60_00);

    await issuer.capturePayment(payment, 130_00);

    expect(await getSystemBalance(server, 'card_losses')).toBe(-30_00);
    expect(await getChildOverview({parent, child})).toMatchObject({
      account: {balancePaise: 0},
      savingsJars: [{balancePaise: 0}, {balancePaise: 50_00}],
    });
  });

  test('is posted despite a later freeze and lower limits', async () => {
    const family = await server.createFamily({childBalancePaise: 100_00});
    const payment = await issuer.authorizePayment(family.child, 60_00);
    await saveLimits(family, {dailyCapPaise: 1_00, inStoreEnabled: false});
    await setAccountStatus(family, 'frozen');

    const result = await issuer.capturePayment(payment, 70_00);

    expect(result.status).toBe('posted');
  });

  test('after the release of its hold takes the balance, then card losses', async () => {
    const {child} = await server.createFamily({childBalancePaise: 100_00});
    const payment = await issuer.authorizePayment(child, 60_00);
    await server.runJobs(buildInstant(NEXT_TUESDAY));
    await issuer.makePayment(child, 75_00);

    await issuer.capturePayment(payment, 60_00);

    expect(await child.getBalance()).toBe(0);
    expect(await getSystemBalance(server, 'card_losses')).toBe(-35_00);
    expect(await getReconciliation(server)).toMatchObject({isConsistent: true});
  });

  test('for a deleted child comes from card losses', async () => {
    const {parent, child} = await server.createFamily({
      childBalancePaise: 60_00,
    });
    const payment = await issuer.authorizePayment(child, 60_00);
    await issuer.reversePayment(payment);
    await child.setBalance(0);
    await requireSuccess(parent.delete(`/children/${child.id}`));

    await issuer.capturePayment(payment, 60_00);

    expect(await getSystemBalance(server, 'card_losses')).toBe(-60_00);
  });

  test('of a different amount notifies parent and child', async () => {
    const {parent, child} = await server.createFamily({
      childBalancePaise: 100_00,
    });
    const payment = await issuer.authorizePayment(child, 60_00);

    await issuer.capturePayment(payment, 70_00);

    for (const member of [parent, child]) {
      expect(
        await listNotificationValues(member, 'card_adjusted'),
      ).toMatchObject([{amountPaise: 70_00}]);
    }
  });
});

describe('a hold', () => {
  test('is returned by a reversal', async () => {
    const {child} = await server.createFamily({
      childBalancePaise: 100_00,
    });
    const payment = await issuer.authorizePayment(child, 60_00);

    await issuer.reversePayment(payment);

    expect(await child.getBalance()).toBe(100_00);
  });

  test('that is reversed is reported to parent and child', async () => {
    const {parent, child} = await server.createFamily({
      childBalancePaise: 100_00,
    });
    const payment = await issuer.authorizePayment(child, 60_00);

    await issuer.reversePayment(payment);

    for (const member of [parent, child]) {
      expect(
        await listNotificationValues(member, 'card_reversed'),
      ).toMatchObject([{amountPaise: 60_00}]);
    }
  });

  test.each([
    {name: 'stays until', time: '09:59:59', expectedBalancePaise: 40_00},
    {name: 'is returned once', time: '10:00', expectedBalancePaise: 100_00},
  ])('$name seven days have passed', async ({time, expectedBalancePaise}) => {
    const {child} = await server.createFamily({childBalancePaise: 100_00});
    await issuer.authorizePayment(child, 60_00);

    await server.runJobs(buildInstant(NEXT_MONDAY, time));

    expect(await child.getBalance()).toBe(expectedBalancePaise);
  });

  test('is not returned after its capture', async () => {
    const {child} = await server.createFamily({childBalancePaise: 100_00});
    await issuer.makePayment(child, 60_00);

    await server.runJobs(buildInstant(NEXT_TUESDAY));

    expect(await child.getBalance()).toBe(40_00);
  });
});

describe('a refund', () => {
  test('credits the child', async () => {
    const {child} = await server.createFamily({
      childBalancePaise: 100_00,
    });
    const payment = await issuer.makePayment(child, 60_00);

    await issuer.refundPayment(payment, 25_00);

    expect(await child.getBalance()).toBe(65_00);
  });

  test('notifies parent and child', async () => {
    const {parent, child} = await server.createFamily({
      childBalancePaise: 100_00,
    });
    const payment = await issuer.makePayment(child, 60_00);

    await issuer.refundPayment(payment, 25_00);

    for (const member of [parent, child]) {
      expect(
        await listNotificationValues(member, 'card_refunded'),
      ).toMatchObject([{amountPaise: 25_00}]);
    }
  });

  test.each([
    {amountPaise: 20_00, expectedStatus: 200},
    {amountPaise: 20_01, expectedStatus: 422},
  ])(
    'of $amountPaise paise gets $expectedStatus when ₹20 of the capture remains',
    async ({amountPaise, expectedStatus}) => {
      const {child} = await server.createFamily({childBalancePaise: 100_00});
      const payment = await issuer.authorizePayment(child, 60_00);
      await issuer.capturePayment(payment, 50_00);
      await issuer.refundPayment(payment, 30_00);

      const response = await issuer.sendEvent('refund', {
        authorizationId: payment.authorizationId,
        amountPaise,
      });

      expect(response.status).toBe(expectedStatus);
    },
  );

  test('returns only what the child paid, and repays card losses', async () => {
    const {child} = await server.createFamily({childBalancePaise: 100_00});
    const payment = await issuer.authorizePayment(child, 60_00);
    await issuer.capturePayment(payment, 130_00);

    await issuer.refundPayment(payment, 80_00);
    await issuer.refundPayment(payment, 50_00);

    expect(await child.getBalance()).toBe(100_00);
    expect(await getSystemBalance(server, 'card_losses')).toBe(0);
  });

  test('that only repays card losses sends no notification', async () => {
    const {child} = await server.createFamily({childBalancePaise: 50_00});
    const payment = await issuer.authorizePayment(child, 50_00);
    await issuer.capturePayment(payment, 80_00);
    await issuer.refundPayment(payment, 50_00);

    await issuer.refundPayment(payment, 30_00);

    expect(await listNotificationValues(child, 'card_refunded')).toMatchObject([
      {amountPaise: 50_00},
    ]);
  });

  test('returns a further capture in full once card losses are repaid', async () => {
    const {child} = await server.createFamily({childBalancePaise: 50_00});
    const payment = await issuer.authorizePayment(child, 50_00);
    await issuer.capturePayment(payment, 80_00);
    await issuer.refundPayment(payment, 80_00);
    await issuer.capturePayment(payment, 40_00);

    await issuer.refundPayment(payment, 40_00);

    expect(await child.getBalance()).toBe(50_00);
  });

  test('for a deleted child goes to the wallet', async () => {
    const {parent, child} = await server.createFamily({
      childBalancePaise: 60_00,
    });
    const payment = await issuer.makePayment(child, 60_00);
    await requireSuccess(parent.delete(`/children/${child.id}`));

    await issuer.refundPayment(payment, 60_00);

    expect(await parent.getBalance()).toBe(60_00);
  });
});
