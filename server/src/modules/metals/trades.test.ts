import {DAY_MS} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {countStatuses} from '../../../../dev/testing/concurrentRequests';
import {
  getSystemBalance,
  listItems,
} from '../../../../dev/testing/features/accounts';
import {
  getGoldMilligrams,
  MetalTradeClient,
} from '../../../../dev/testing/features/metals';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
const metals = new MetalTradeClient(server);

/** Returns a parent with 10 mg of gold and ₹100. */
async function createHolder() {
  const {parent} = await server.createFamily({walletBalancePaise: 172_10});
  await metals.completeTrade(parent, {side: 'buy', milligrams: 10});
  return parent;
}

describe('a purchase', () => {
  test('of ₹10 at ₹7,000 a gram credits 1 mg and charges ₹10 plus GST', async () => {
    const {parent} = await server.createFamily({walletBalancePaise: 100_00});

    const trade = await metals.completeTrade(parent, {
      side: 'buy',
      amountPaise: 10_00,
    });

    expect(trade).toMatchObject({
      status: 'done',
      amountPaise: 10_00,
      gstPaise: 30,
    });
    expect(await getGoldMilligrams(parent)).toBe(1);
    expect(await parent.getBalance()).toBe(89_70);
    expect(await getSystemBalance(server, 'gst')).toBe(30);
  });

  test.each([
    {amountPaise: 9_99, buyPerGramPaise: 7_000_00, expectedMinimum: '₹10'},
    {amountPaise: 10_00, buyPerGramPaise: 12_345_67, expectedMinimum: '₹12.35'},
  ])(
    'below $expectedMinimum is refused with that amount',
    async ({amountPaise, buyPerGramPaise, expectedMinimum}) => {
      const {parent} = await server.createFamily({walletBalancePaise: 100_00});

      const response = await metals.placeOrder(
        parent,
        {side: 'buy', amountPaise},
        {buyPerGramPaise},
      );

      expect(response).toMatchObject({
        status: 422,
        body: {
          message: `The smallest purchase at this price is ${expectedMinimum}`,
        },
      });
    },
  );

  test('is refused when the wallet does not cover the GST', async () => {
    const {parent} = await server.createFamily({walletBalancePaise: 100_00});

    const response = await metals.placeOrder(parent, {
      side: 'buy',
      amountPaise: 100_00,
    });

    expect(response).toMatchObject({
      status: 422,
      body: {code: 'insufficient_balance', shortfallPaise: 3_00},
    });
  });

  test('of silver leaves the gold holding unchanged', async () => {
    const parent = await createHolder();

    await metals.completeTrade(
      parent,
      {side: 'buy', amountPaise: 10_00},
      {metal: 'silver', buyPerGramPaise: 90_00, sellPerGramPaise: 87_00},
    );

    expect(await listItems(parent, '/metal/holdings')).toMatchObject([
      {metal: 'gold', milligrams: 10},
      {metal: 'silver', milligrams: 111},
    ]);
  });
});

describe('a sale', () => {
  test('by rupees rounds the milligrams down and pays for those', async () => {
    const parent = await createHolder();

    await metals.completeTrade(
      parent,
      {side: 'sell', amountPaise: 20_00},
      {sellPerGramPaise: 6_800_00},
    );

    expect(await getGoldMilligrams(parent)).toBe(8);
    expect(await parent.getBalance()).toBe(113_60);
  });

  test('above the holding is refused', async () => {
    const parent = await createHolder();

    const response = await metals.placeOrder(parent, {
      side: 'sell',
      milligrams: 11,
    });

    expect(response).toMatchObject({
      status: 422,
      body: {code: 'insufficient_holding'},
    });
  });

  test('of the whole holding succeeds once when sent twice concurrently', async () => {
    const parent = await createHolder();
    const order = {side: 'sell', milligrams: 10} as const;

    const responses = await Promise.all([
      metals.placeOrder(parent, order),
      metals.placeOrder(parent, order),
    ]);

    expect(countStatuses(responses)).toEqual({200: 1, 422: 1});
  });
});

describe.each([
  {
    side: 'buy',
    pendingAssets: {balancePaise: 63_95, milligrams: 10},
    settledAssets: {balancePaise: 63_95, milligrams: 15},
  },
  {
    side: 'sell',
    pendingAssets: {balancePaise: 100_00, milligrams: 5},
    settledAssets: {balancePaise: 134_00, milligrams: 5},
  },
] as const)(
  'an order to $side 5 mg',
  ({side, pendingAssets, settledAssets}) => {
    const initialAssets = {balancePaise: 100_00, milligrams: 10};

    async function createPendingTrade() {
      const parent = await createHolder();
      const trade = await requireSuccess(
        metals.placeOrder(parent, {side, milligrams: 5}),
      );
      const getAssets = async () => ({
        balancePaise: await parent.getBalance(),
        milligrams: await getGoldMilligrams(parent),
      });
      return {trade, getAssets};
    }

    test('takes one side at once and is pending', async () => {
      const {trade, getAssets} = await createPendingTrade();

      expect(trade.status).toBe('pending');
      expect(await getAssets()).toEqual(pendingAssets);
    });

    test('delivers the other side once when settled twice', async () => {
      const {trade, getAssets} = await createPendingTrade();

      await Promise.all([
        metals.settleTrade(trade, 'done'),
        metals.settleTrade(trade, 'done'),
      ]);

      expect(await getAssets()).toEqual(settledAssets);
    });

    test('returns what it took once when failed twice', async () => {
      const {trade, getAssets} = await createPendingTrade();

      await Promise.all([
        metals.settleTrade(trade, 'failed'),
        metals.settleTrade(trade, 'failed'),
      ]);

      expect(await getAssets()).toEqual(initialAssets);
    });

    test('stays pending until 24 hours have passed', async () => {
      const {getAssets} = await createPendingTrade();

      server.clock.advanceTime(DAY_MS - 1);
      await server.runJobs();

      expect(await getAssets()).toEqual(pendingAssets);
    });

    test('fails after 24 hours and can no longer be settled', async () => {
      const {trade, getAssets} = await createPendingTrade();
      server.clock.advanceTime(DAY_MS);
      await server.runJobs();

      const response = await metals.settleTrade(trade, 'done');

      expect(response.status).toBe(409);
      expect(await getAssets()).toEqual(initialAssets);
    });
  },
);
