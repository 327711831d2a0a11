import {requireSuccess} from '../../../../dev/client/ApiClient';
import {
  listNotificationValues,
  listUnbalancedEntries,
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
      expect(await listUnbalancedEntries(child)).toEqual([]);
    },
  );

  test('is posted despite a later freeze and lower limits', async () => {
    const family = await server.createFamily({childBalancePaise: 100_00});
    const payment = await issuer.authorizePayment(family.child, 60_00);
    await saveLimits(family, {dailyCapPaise: 1_00, inStoreEnabled: false});
    await setAccountStatus(family, 'frozen');

    const result = await issuer.capturePayment(payment, 70_00);

    expect(result.status).toBe('posted');
  });

  test('for a deleted child comes from the wallet', async () => {
    const {parent, child} = await server.createFamily({
      walletBalancePaise: 100_00,
      childBalancePaise: 60_00,
    });
    const payment = await issuer.authorizePayment(child, 60_00);
    await issuer.reversePayment(payment);
    await child.setBalance(0);
    await requireSuccess(parent.delete(`/children/${child.id}`));

    await issuer.capturePayment(payment, 60_00);

    expect(await parent.getBalance()).toBe(40_00);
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
    {amountPaise: 20_01, expectedStatus: 409},
    {amountPaise: 30_00, expectedStatus: 409},
    {amountPaise: 30_01, expectedStatus: 422},
  ])(
    'of $amountPaise paise gets $expectedStatus when ₹20 of the capture and ₹30 of the authorization remain',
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

  test('that only clears the debt is not reported to the child', async () => {
    const {child} = await server.createFamily({childBalancePaise: 50_00});
    const payment = await issuer.authorizePayment(child, 50_00);
    await issuer.capturePayment(payment, 80_00);

    await issuer.refundPayment(payment, 30_00);

    expect(await listNotificationValues(child, 'card_refunded')).toEqual([]);
  });

  test('returns a further capture in full once the debt is cleared', async () => {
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
