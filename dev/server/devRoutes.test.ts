import {DAY_MS, type MetalPrice} from '@potli/common';
import {ApiClient, requireSuccess} from '../client/ApiClient';
import {FakeClock} from '../fakes/FakeClock';
import {saveAllowance} from '../testing/features/allowances';
import {setUpTestServer} from '../testing/testServer';
import {createDevServer} from './createDevServer';

const GOLD_PRICE = {
  metal: 'gold',
  buyPerGramPaise: 8_000_00,
  sellPerGramPaise: 7_900_00,
};
const NEXT_TUESDAY = '2027-03-09T06:00:00+05:30';

const server = setUpTestServer();
let client: ApiClient;

beforeEach(() => {
  client = new ApiClient(server.url);
});

function getGoldQuote(member: ApiClient) {
  return requireSuccess(member.get<MetalPrice>('/metal/quote?metal=gold'));
}

/** Starts a new server on the same database, runs `sendRequests` against it and stops it. */
async function runOnNewServer<Result>(
  clock: FakeClock,
  sendRequests: (url: string) => Promise<Result>,
) {
  const newServer = await createDevServer(
    server.context.config.databaseUrl,
    clock,
  );
  try {
    return await sendRequests(await newServer.startListening());
  } finally {
    await newServer.stopServer();
  }
}

test('listens on loopback by default', () => {
  expect(server.app.addresses()).toMatchObject([{address: '127.0.0.1'}]);
});

test('GET /dev/sms-messages lists the codes of one phone', async () => {
  await client.post('/auth/otp/request', {phone: '9876543210'});
  await client.post('/auth/otp/request', {phone: '9876543211'});

  expect(
    (await client.get('/dev/sms-messages?phone=9876543210')).body,
  ).toMatchObject({
    items: [{phone: '+919876543210', code: expect.stringMatching(/^\d{6}$/)}],
  });
});

describe('PUT /dev/clock', () => {
  test('refuses to move backward', async () => {
    const response = await client.put('/dev/clock', {
      now: '2027-03-01T09:59:59+05:30',
    });

    expect(response).toMatchObject({status: 422, body: {field: 'now'}});
  });

  test('runs the due jobs before it answers', async () => {
    const {parent, child} = await server.createFamily({
      walletBalancePaise: 500_00,
    });
    await saveAllowance({parent, child});

    await client.put('/dev/clock', {now: '2027-03-02T06:00:00+05:30'});

    expect(await child.getBalance()).toBe(100_00);
  });

  test('publishes a fresh price, with gold at ₹7,000 a gram', async () => {
    const {parent} = await server.createFamily();

    await client.put('/dev/clock', {now: NEXT_TUESDAY});

    expect(await getGoldQuote(parent)).toMatchObject({
      buyPerGramPaise: 7_000_00,
      validUntil: '2027-03-09T00:35:00.000Z',
    });
  });

  test("publishes that week's quiz", async () => {
    const {child} = await server.createFamily();

    await client.put('/dev/clock', {now: NEXT_TUESDAY});

    expect((await child.get('/quiz/current')).body).toHaveProperty(
      'questions.length',
      5,
    );
  });

  test('keeps the offset of a running clock across a restart', async () => {
    const now = new Date(Date.now() + 30 * DAY_MS);
    await runOnNewServer(new FakeClock('running'), url =>
      new ApiClient(url).put('/dev/clock', {now}),
    );

    const {body} = await runOnNewServer(new FakeClock('running'), url =>
      new ApiClient(url).get<{now: string}>('/dev/clock'),
    );

    expect(Date.parse(body.now)).toBeGreaterThan(now.getTime());
    expect(Date.parse(body.now)).toBeLessThan(now.getTime() + DAY_MS);
  });
});

test('PUT /dev/balance posts each difference through the ledger', async () => {
  const {child} = await server.createFamily();

  for (const balancePaise of [80_00, 30_00, 30_00]) {
    await client.put('/dev/balance', {userId: child.id, balancePaise});
  }

  expect((await child.get('/ledger-entries')).body).toMatchObject({
    items: [
      {kind: 'topup', amountPaise: -50_00, balanceAfterPaise: 30_00},
      {kind: 'topup', amountPaise: 80_00, balanceAfterPaise: 80_00},
    ],
  });
});

describe('PUT /dev/metal-price', () => {
  test('publishes the price', async () => {
    const {parent} = await server.createFamily();

    await client.put('/dev/metal-price', GOLD_PRICE);

    expect(await getGoldQuote(parent)).toMatchObject(GOLD_PRICE);
  });

  test('holds the price across a restart and a clock change', async () => {
    const {parent} = await server.createFamily();
    await client.put('/dev/metal-price', GOLD_PRICE);

    const quote = await runOnNewServer(new FakeClock('stopped'), async url => {
      await new ApiClient(url).put('/dev/clock', {now: NEXT_TUESDAY});
      return getGoldQuote(new ApiClient(url, parent.tokens));
    });

    expect(quote).toMatchObject(GOLD_PRICE);
  });
});

test('POST /dev/quotes/expire replaces the current quote', async () => {
  const {parent} = await server.createFamily({walletBalancePaise: 500_00});
  await server.operator.publishPrices();
  const previousQuote = await getGoldQuote(parent);
  const buyGold = ({quoteId}: MetalPrice) =>
    parent.post('/metal/trades', {quoteId, side: 'buy', amountPaise: 10_00});

  await client.post('/dev/quotes/expire');

  expect(await buyGold(previousQuote)).toMatchObject({
    status: 409,
    body: {code: 'quote_expired'},
  });
  expect((await buyGold(await getGoldQuote(parent))).status).toBe(200);
});

test.each([
  {amountPaise: 200_00, status: 'posted', declineReason: null},
  {
    amountPaise: 200_01,
    status: 'declined',
    declineReason: 'Over per-payment limit',
  },
])(
  'POST /dev/card-spends answers $status for $amountPaise paise',
  async ({amountPaise, ...expectedBody}) => {
    const {child} = await server.createFamily({childBalancePaise: 500_00});

    const response = await client.post('/dev/card-spends', {
      childUserId: child.id,
      amountPaise,
      channel: 'online',
      merchantName: 'Book Depot',
    });

    expect(response.body).toMatchObject(expectedBody);
  },
);
