import {
  HOUR_MS,
  type MetalRequestReceipt,
  type MetalTrade,
} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {countStatuses} from '../../../../dev/testing/concurrentRequests';
import {
  listApprovals,
  listNotificationValues,
} from '../../../../dev/testing/features/accounts';
import {saveLimits} from '../../../../dev/testing/features/cards';
import {
  buildInstant,
  MONDAY,
  TUESDAY,
} from '../../../../dev/testing/features/dates';
import {
  getGoldMilligrams,
  MetalTradeClient,
} from '../../../../dev/testing/features/metals';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
const metals = new MetalTradeClient(server);

const PURCHASE = {side: 'buy', amountPaise: 100_00} as const;

/** Returns a twelve-year-old with ₹500 who has asked to buy ₹100 of gold. */
async function createRequest() {
  const family = await server.createFamily({
    childBalancePaise: 500_00,
    childAge: 12,
  });
  const {requestId} = await requireSuccess(
    metals.placeOrder<MetalRequestReceipt>(family.child, PURCHASE),
  );
  return {...family, requestPath: `/metal/requests/${requestId}`};
}

test.each([
  {date: MONDAY, time: '23:59', expectedStatus: 202},
  {date: TUESDAY, time: '00:00', expectedStatus: 200},
])(
  'answers $expectedStatus on $date at $time to a child who turns 13 on 2027-03-02',
  async ({date, time, expectedStatus}) => {
    const {parent, child} = await server.createFamily({
      childBalancePaise: 500_00,
    });
    await requireSuccess(
      parent.put(`/children/${child.id}`, {name: 'Kabir', dob: '2014-03-02'}),
    );
    server.clock.setTime(buildInstant(date, time));

    const response = await metals.placeOrder(child, PURCHASE);

    expect(response.status).toBe(expectedStatus);
  },
);

test("adds a request to the parent's approvals without moving money", async () => {
  const {parent, child} = await createRequest();

  expect(await listApprovals(parent)).toMatchObject([
    {kind: 'metal_request', metal: 'gold', side: 'buy', size: 100_00},
  ]);
  expect(await child.getBalance()).toBe(500_00);
});

test('notifies the parent of a request', async () => {
  const {parent} = await createRequest();

  expect(await listNotificationValues(parent, 'metal_requested')).toHaveLength(
    1,
  );
});

test("turns an under-13 child's sale of a gift into a request", async () => {
  const {parent, child} = await server.createFamily({
    walletBalancePaise: 500_00,
    childAge: 12,
  });
  await metals.completeTrade(parent, {...PURCHASE, childUserId: child.id});

  const response = await metals.placeOrder(child, {
    side: 'sell',
    milligrams: 14,
  });

  expect(response.status).toBe(202);
  expect(await getGoldMilligrams(child)).toBe(14);
});

test("trades an approved request at the parent's quote, from the child's account", async () => {
  const {parent, child, requestPath} = await createRequest();
  server.clock.advanceTime(HOUR_MS);
  const {quoteId} = await metals.publishPrice({buyPerGramPaise: 10_000_00});

  const {body: trade} = await parent.post<MetalTrade>(
    `${requestPath}/approve`,
    {quoteId},
  );
  await metals.settleTrade(trade, 'done');

  expect(await getGoldMilligrams(child)).toBe(10);
  expect(await child.getBalance()).toBe(397_00);
});

test('trades and notifies the child once for two concurrent approvals', async () => {
  const {parent, child, requestPath} = await createRequest();
  const {quoteId} = await metals.publishPrice();

  const responses = await Promise.all([
    parent.post(`${requestPath}/approve`, {quoteId}),
    parent.post(`${requestPath}/approve`, {quoteId}),
  ]);

  expect(countStatuses(responses)).toEqual({200: 1, 409: 1});
  expect(await listNotificationValues(child, 'metal_traded')).toHaveLength(1);
});

test('keeps a request open when it is approved with an expired quote', async () => {
  const {parent, requestPath} = await createRequest();
  const {quoteId} = await metals.publishPrice();
  server.clock.advanceTime(HOUR_MS);

  const response = await parent.post(`${requestPath}/approve`, {quoteId});

  expect(response).toMatchObject({status: 409, body: {code: 'quote_expired'}});
  expect(await listApprovals(parent)).toHaveLength(1);
});

test("refuses an approval with the other metal's quote", async () => {
  const {parent, requestPath} = await createRequest();
  const {quoteId} = await metals.publishPrice({metal: 'silver'});

  const response = await parent.post(`${requestPath}/approve`, {quoteId});

  expect(response).toMatchObject({status: 400, body: {field: 'quoteId'}});
});

test("checks the child's limits again on approval", async () => {
  const {parent, child, requestPath} = await createRequest();
  await saveLimits({parent, child}, {dailyCapPaise: 100_00});
  const {quoteId} = await metals.publishPrice();

  const response = await parent.post(`${requestPath}/approve`, {quoteId});

  expect(response).toMatchObject({
    status: 422,
    body: {code: 'over_daily_limit'},
  });
});

test('notifies the child of a rejection with its reason', async () => {
  const {parent, child, requestPath} = await createRequest();

  await parent.post(`${requestPath}/reject`, {reason: 'Next month'});

  expect(
    await listNotificationValues(child, 'metal_request_rejected'),
  ).toMatchObject([{reason: 'Next month'}]);
});

test('removes a cancelled request from the approvals', async () => {
  const {parent, child, requestPath} = await createRequest();

  await child.post(`${requestPath}/cancel`);

  expect(await listApprovals(parent)).toEqual([]);
});

test('refuses a sixth open request, counting money requests too', async () => {
  const {child} = await server.createFamily({
    childBalancePaise: 500_00,
    childAge: 12,
  });
  await child.post('/money-requests', {amountPaise: 10_00, reason: 'Bus'});
  await Promise.all(
    Array.from({length: 4}, () =>
      requireSuccess(metals.placeOrder(child, PURCHASE)),
    ),
  );

  const response = await metals.placeOrder(child, PURCHASE);

  expect(response).toMatchObject({
    status: 422,
    body: {code: 'count_limit_reached', message: expect.stringContaining('5')},
  });
});
