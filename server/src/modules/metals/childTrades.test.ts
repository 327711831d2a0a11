import {requireSuccess} from '../../../../dev/client/ApiClient';
import {
  listNotificationValues,
  setAccountStatus,
} from '../../../../dev/testing/features/accounts';
import {
  CardEventClient,
  saveLimits,
} from '../../../../dev/testing/features/cards';
import {
  getGoldMilligrams,
  MetalTradeClient,
} from '../../../../dev/testing/features/metals';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
const issuer = new CardEventClient(server);
const metals = new MetalTradeClient(server);

/** Buys 14 mg, and costs ₹103 with GST. */
const PURCHASE = {side: 'buy', amountPaise: 100_00} as const;
/** Pays ₹68. */
const SALE = {side: 'sell', milligrams: 10} as const;

describe("a teenager's own trade", () => {
  test.each([
    {limits: {perTxnCapPaise: 102_99}, message: 'Over per-payment limit'},
    {limits: {dailyCapPaise: 102_99}, message: 'Over daily limit'},
  ])(
    'is refused with "$message" when GST exceeds the cap',
    async ({limits, message}) => {
      const family = await server.createFamily({childBalancePaise: 500_00});
      await saveLimits(family, limits);

      const response = await metals.placeOrder(family.child, PURCHASE);

      expect(response).toMatchObject({status: 422, body: {message}});
    },
  );

  test('is accepted at exactly both caps, with both card channels off', async () => {
    const family = await server.createFamily({childBalancePaise: 103_00});
    await saveLimits(family, {
      perTxnCapPaise: 103_00,
      dailyCapPaise: 103_00,
      onlineEnabled: false,
      inStoreEnabled: false,
    });

    await metals.completeTrade(family.child, PURCHASE);

    expect(await family.child.getBalance()).toBe(0);
  });

  test('uses the daily cap of the card', async () => {
    const family = await server.createFamily({childBalancePaise: 500_00});
    await saveLimits(family, {dailyCapPaise: 150_00});
    await metals.placeOrder(family.child, PURCHASE);

    const payment = await issuer.authorizePayment(family.child, 47_01);

    expect(payment.declineReason).toBe('Over daily limit');
  });

  test('is never paid from the wallet', async () => {
    const {child} = await server.createFamily({
      walletBalancePaise: 500_00,
      childBalancePaise: 102_99,
    });

    const response = await metals.placeOrder(child, PURCHASE);

    expect(response).toMatchObject({
      status: 422,
      body: {message: 'Not enough balance'},
    });
  });

  test.each([PURCHASE, SALE])(
    'to $side is refused while the account is frozen',
    async order => {
      const family = await server.createFamily({childBalancePaise: 500_00});
      await metals.completeTrade(family.child, PURCHASE);
      await setAccountStatus(family, 'frozen');

      const response = await metals.placeOrder(family.child, order);

      expect(response).toMatchObject({
        status: 422,
        body: {code: 'account_frozen'},
      });
    },
  );

  test('notifies the parent', async () => {
    const {parent, child} = await server.createFamily({
      childBalancePaise: 500_00,
    });

    await metals.completeTrade(child, PURCHASE);
    await metals.completeTrade(child, SALE);

    expect(await listNotificationValues(parent, 'metal_traded')).toEqual([
      {metal: 'gold', side: 'sell', milligrams: 10, amountPaise: 68_00},
      {metal: 'gold', side: 'buy', milligrams: 14, amountPaise: 103_00},
    ]);
  });

  test('notifies parent and child when it fails', async () => {
    const {parent, child} = await server.createFamily({
      childBalancePaise: 500_00,
    });
    const {body: trade} = await metals.placeOrder(child, PURCHASE);

    await metals.settleTrade(trade, 'failed');

    for (const member of [parent, child]) {
      expect(
        await listNotificationValues(member, 'metal_trade_failed'),
      ).toMatchObject([{amountPaise: 103_00}]);
    }
  });
});

describe("a parent's trade for a child", () => {
  test("buys from the wallet into the child's holding", async () => {
    const {parent, child} = await server.createFamily({
      walletBalancePaise: 103_00,
      childAge: 10,
    });

    await metals.completeTrade(parent, {...PURCHASE, childUserId: child.id});

    expect(await parent.getBalance()).toBe(0);
    expect(await getGoldMilligrams(child)).toBe(14);
  });

  test('notifies the child', async () => {
    const {parent, child} = await server.createFamily({
      walletBalancePaise: 103_00,
      childAge: 10,
    });

    await metals.completeTrade(parent, {...PURCHASE, childUserId: child.id});

    expect(await listNotificationValues(child, 'metal_traded')).toHaveLength(1);
  });

  test('refunds the wallet when a purchase fails', async () => {
    const {parent, child} = await server.createFamily({
      walletBalancePaise: 103_00,
    });
    const trade = await requireSuccess(
      metals.placeOrder(parent, {...PURCHASE, childUserId: child.id}),
    );

    await metals.settleTrade(trade, 'failed');

    expect(await parent.getBalance()).toBe(103_00);
  });

  test("pays a sale into the child's account", async () => {
    const {parent, child} = await server.createFamily({
      walletBalancePaise: 103_00,
    });
    await metals.completeTrade(parent, {...PURCHASE, childUserId: child.id});

    await metals.completeTrade(parent, {...SALE, childUserId: child.id});

    expect(await child.getBalance()).toBe(68_00);
    expect(await parent.getBalance()).toBe(0);
  });
});
