import {DAY_MS, MINUTE_MS, type MetalPrice} from '@potli/common';
import {sql} from 'kysely';
import {listItems} from '../../../../dev/testing/features/accounts';
import {buildInstant, MONDAY} from '../../../../dev/testing/features/dates';
import {MetalTradeClient} from '../../../../dev/testing/features/metals';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
const metals = new MetalTradeClient(server);

const PURCHASE = {side: 'buy', amountPaise: 70_00} as const;

describe('a quote', () => {
  test("is the metal's latest price, valid for five minutes from publication", async () => {
    const {parent} = await server.createFamily();
    await metals.publishPrice({buyPerGramPaise: 7_100_00});
    await metals.publishPrice({buyPerGramPaise: 7_200_00});
    await metals.publishPrice({metal: 'silver'});
    server.clock.advanceTime(2 * MINUTE_MS);

    const response = await parent.get('/metal/quote?metal=gold');

    expect(response.body).toMatchObject({
      buyPerGramPaise: 7_200_00,
      validUntil: new Date(buildInstant(MONDAY, '10:05')).toISOString(),
    });
  });

  test('keeps its price to its last millisecond although a newer one exists', async () => {
    const {parent} = await server.createFamily({walletBalancePaise: 100_00});
    const {quoteId} = await metals.publishPrice({buyPerGramPaise: 7_000_00});
    server.clock.advanceTime(5 * MINUTE_MS - 1);
    await metals.publishPrice({buyPerGramPaise: 7_700_00});

    const response = await parent.post('/metal/trades', {quoteId, ...PURCHASE});

    expect(response).toMatchObject({status: 200, body: {milligrams: 10}});
  });

  test('is refused after five minutes, and no trade is made', async () => {
    const {parent} = await server.createFamily({walletBalancePaise: 100_00});
    const {quoteId} = await metals.publishPrice();
    server.clock.advanceTime(5 * MINUTE_MS);

    const response = await parent.post('/metal/trades', {quoteId, ...PURCHASE});

    expect(response).toMatchObject({
      status: 409,
      body: {code: 'quote_expired'},
    });
    expect(await listItems(parent, '/metal/trades')).toEqual([]);
    expect(await parent.getBalance()).toBe(100_00);
  });

  test('is unavailable when no price is fresh', async () => {
    const {parent} = await server.createFamily();
    await metals.publishPrice();
    server.clock.advanceTime(5 * MINUTE_MS);

    const response = await parent.get('/metal/quote?metal=gold');

    expect(response).toMatchObject({
      status: 409,
      body: {code: 'price_unavailable'},
    });
  });
});

test.each([
  {sellPerGramPaise: 7_000_00, expectedStatus: 200},
  {sellPerGramPaise: 7_000_01, expectedStatus: 422},
])(
  'answers $expectedStatus to a sell price of $sellPerGramPaise paise with a buy price of ₹7,000',
  async ({sellPerGramPaise, expectedStatus}) => {
    const price = {metal: 'gold', buyPerGramPaise: 7_000_00, sellPerGramPaise};

    const response = await server.operations.post(
      '/operations/metal-prices',
      price,
    );

    expect(response.status).toBe(expectedStatus);
  },
);

describe('a holding', () => {
  test('is valued at the sell price', async () => {
    const {parent} = await server.createFamily({walletBalancePaise: 100_00});
    await metals.completeTrade(parent, PURCHASE, {sellPerGramPaise: 6_500_00});

    const [gold] = await listItems(parent, '/metal/holdings');

    expect(gold).toMatchObject({milligrams: 10, valuePaise: 65_00});
  });

  test('has a weight but no value when no price is fresh', async () => {
    const {parent} = await server.createFamily({walletBalancePaise: 100_00});
    await metals.completeTrade(parent, PURCHASE);
    server.clock.advanceTime(5 * MINUTE_MS);

    const [gold] = await listItems(parent, '/metal/holdings');

    expect(gold).toMatchObject({milligrams: 10, price: null, valuePaise: null});
  });
});

describe('a price series', () => {
  /** Inserts a gold price for every 30 minutes of the last 400 days. */
  async function insertPriceHistory() {
    const now = sql`${server.clock.getTime()}::timestamptz`;
    await sql`
      insert into metal_prices (metal, buy_per_gram_paise, sell_per_gram_paise, published_at, valid_until)
      select 'gold', 700000, 680000, instant, instant + interval '5 minutes'
      from generate_series(${now} - interval '400 days', ${now}, '30 minutes') as instant
    `.execute(server.context.database);
  }

  test.each([
    {days: 7, expectedPointCount: 84},
    {days: 30, expectedPointCount: 120},
    {days: 365, expectedPointCount: 365},
  ])(
    'of $days days has $expectedPointCount points however many prices exist',
    async ({days, expectedPointCount}) => {
      const {parent} = await server.createFamily();
      await insertPriceHistory();

      const points = await listItems(
        parent,
        `/metal/prices?metal=gold&days=${days}`,
      );

      expect(points).toHaveLength(expectedPointCount);
    },
  );

  test('lists only prices in its range, the newest first', async () => {
    const {parent} = await server.createFamily();
    for (const buyPerGramPaise of [7_100_00, 7_200_00, 7_300_00]) {
      server.clock.advanceTime(4 * DAY_MS);
      await metals.publishPrice({buyPerGramPaise});
    }

    const points = await listItems<MetalPrice>(
      parent,
      '/metal/prices?metal=gold&days=7',
    );

    expect(points.map(point => point.buyPerGramPaise)).toEqual([
      7_300_00, 7_200_00,
    ]);
  });

  test('is empty for a metal with no prices', async () => {
    const {parent} = await server.createFamily();
    await metals.publishPrice({metal: 'gold'});

    const points = await listItems(parent, '/metal/prices?metal=silver&days=7');

    expect(points).toEqual([]);
  });
});
