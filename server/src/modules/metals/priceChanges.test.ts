import {DAY_MS} from '@potli/common';
import {sql} from 'kysely';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {listItems} from '../../../../dev/testing/features/accounts';
import {MetalTradeClient} from '../../../../dev/testing/features/metals';
import {
  runJobsAfter,
  setUpTestServer,
} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
const metals = new MetalTradeClient(server);

function publishGold(buyPerGramPaise: number, fields = {}) {
  return server.operations.post('/operations/metal-prices', {
    metal: 'gold',
    buyPerGramPaise,
    sellPerGramPaise: buyPerGramPaise,
    ...fields,
  });
}

async function buyAtQuote({quoteId}) {
  const {parent} = await server.createFamily({walletBalancePaise: 500_00});
  return parent.post('/metal/trades', {
    quoteId,
    side: 'buy',
    amountPaise: 100_00,
  });
}

test.each([
  [7_700_00, 200],
  [7_700_01, 422],
  [6_300_00, 200],
  [6_299_99, 422],
])(
  'after ₹7,000, an unconfirmed price of %i paise answers %i',
  async (pricePaise, expectedStatus) => {
    await publishGold(7_000_00);

    expect((await publishGold(pricePaise)).status).toBe(expectedStatus);
  },
);

test('a confirmed large change voids the earlier quotes of that metal only', async () => {
  const silverQuote = await metals.publishPrice({metal: 'silver'});
  const wrongQuote = await requireSuccess(publishGold(700_00));

  await publishGold(7_000_00, {isLargeChangeConfirmed: true});

  expect(await buyAtQuote(wrongQuote)).toMatchObject({
    status: 409,
    body: {code: 'quote_expired'},
  });
  expect((await buyAtQuote(silverQuote)).body.status).toBe('pending');
});

test('a small change leaves earlier quotes valid, even if confirmed', async () => {
  const quote = await requireSuccess(publishGold(7_000_00));

  await publishGold(7_100_00, {isLargeChangeConfirmed: true});

  expect((await buyAtQuote(quote)).body.status).toBe('pending');
});

describe('thinning', () => {
  const listCharts = client =>
    Promise.all(
      [7, 30, 365].map(days =>
        listItems(client, `/metal/prices?metal=gold&days=${days}`),
      ),
    );

  test('deletes most of 400 days of hourly prices, and changes no chart', async () => {
    const {database} = server.context;
    const {parent} = await server.createFamily();
    await sql`
      insert into metal_prices (metal, buy_per_gram_paise, sell_per_gram_paise, published_at, valid_until)
      select 'gold', 700000 + age, 680000, published_at, published_at
      from generate_series(400 * 24, 0, -1) as age,
        lateral (select ${server.clock.getTime()}::timestamptz - age * interval '1 hour' as published_at) as price
    `.execute(database);
    const expectedCharts = await listCharts(parent);

    await server.runJobs();

    const prices = await database
      .selectFrom('metalPrices')
      .select('quoteId')
      .execute();
    expect(prices.length).toBeLessThan(24 + 84 + 120 + 365);
    expect(await listCharts(parent)).toEqual(expectedCharts);
  });

  test('keeps the latest price, however old, as the base of the 10% rule', async () => {
    await publishGold(7_000_00);

    await runJobsAfter(server, 400 * DAY_MS);

    expect((await publishGold(700_00)).body.code).toBe(
      'price_change_too_large',
    );
  });
});
