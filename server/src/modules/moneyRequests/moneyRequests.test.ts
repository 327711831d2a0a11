import {randomUUID} from 'node:crypto';
import type {MoneyRequest} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {addChild, type TestMember} from '../../../../dev/client/testFamilies';
import {
  countStatuses,
  sendConcurrentRequests,
} from '../../../../dev/testing/concurrentRequests';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const NEW_REQUEST = {amountPaise: 120_00, reason: 'Bus pass'};

const server = setUpTestServer();
let parent: TestMember;
let child: TestMember;
let requestPath: string;

beforeEach(async () => {
  ({parent, child} = await server.createFamily({walletBalancePaise: 500_00}));
  const {id} = await requireSuccess(createRequest());
  requestPath = `/money-requests/${id}`;
});

function createRequest(requester = child) {
  return requester.post<MoneyRequest>('/money-requests', NEW_REQUEST);
}

describe('requesting', () => {
  test('leaves an open request and moves no money', async () => {
    expect(await child.getMe()).toMatchObject({
      account: {balancePaise: 0},
      childOverview: {moneyRequests: [{...NEW_REQUEST, status: 'open'}]},
    });
  });

  test('tells the parent', async () => {
    const {unreadNotifications} = await parent.getMe();

    expect(unreadNotifications[0]).toMatchObject({
      kind: 'money_requested',
      childName: 'Kabir',
      values: NEW_REQUEST,
    });
  });

  test('needs a reason', async () => {
    const response = await child.post('/money-requests', {
      ...NEW_REQUEST,
      reason: ' ',
    });

    expect(response).toMatchObject({status: 422, body: {field: 'reason'}});
  });

  test('stops at five open requests and names the limit', async () => {
    const responses = await sendConcurrentRequests(7, createRequest);

    expect(countStatuses(responses)).toEqual({200: 4, 422: 3});
    expect(responses.find(({status}) => status === 422)?.body).toMatchObject({
      message: expect.stringContaining('5 requests'),
    });
  });

  test('does not count a closed request toward the limit', async () => {
    await sendConcurrentRequests(4, createRequest);
    await child.post(`${requestPath}/cancel`);

    expect((await createRequest()).status).toBe(200);
  });

  test("does not count a sibling's requests toward the limit", async () => {
    await sendConcurrentRequests(4, createRequest);
    const sibling = await addChild(parent, {name: 'Tara'});

    expect((await createRequest(sibling)).status).toBe(200);
  });
});

describe('approving', () => {
  test('posts a transfer with the reason as its note', async () => {
    await parent.post(`${requestPath}/approve`);

    expect((await child.getMe()).childOverview).toMatchObject({
      moneyRequests: [],
      recentEntries: [
        {kind: 'transfer', amountPaise: 120_00, note: 'Bus pass'},
      ],
    });
  });

  test('pays once for concurrent approvals with different keys', async () => {
    const responses = await sendConcurrentRequests(3, () =>
      parent.post(`${requestPath}/approve`),
    );

    expect(countStatuses(responses)).toEqual({200: 1, 409: 2});
    expect(await parent.getBalance()).toBe(380_00);
  });

  test('refuses a key that approved another request', async () => {
    const options = {idempotencyKey: randomUUID()};
    await parent.post(`${requestPath}/approve`, undefined, options);
    const {id} = await requireSuccess(createRequest());

    const response = await parent.post(
      `/money-requests/${id}/approve`,
      undefined,
      options,
    );

    expect(response).toMatchObject({
      status: 409,
      body: {code: 'idempotency_key_reused'},
    });
  });

  test('leaves the request open when the wallet balance is insufficient', async () => {
    await parent.setBalance(100_00);

    const response = await parent.post(`${requestPath}/approve`);

    expect(response).toMatchObject({
      status: 422,
      body: {shortfallPaise: 20_00},
    });
    expect((await child.getMe()).childOverview?.moneyRequests).toMatchObject([
      {status: 'open'},
    ]);
  });

  test('refuses a cancelled request', async () => {
    await child.post(`${requestPath}/cancel`);

    expect((await parent.post(`${requestPath}/approve`)).status).toBe(409);
  });

  test('refuses a rejected request', async () => {
    await parent.post(`${requestPath}/reject`, {});

    expect((await parent.post(`${requestPath}/approve`)).status).toBe(409);
  });
});

test('rejecting tells the child the reason and pays nothing', async () => {
  await parent.post(`${requestPath}/reject`, {reason: 'Next week'});

  expect(await child.getMe()).toMatchObject({
    account: {balancePaise: 0},
    unreadNotifications: [
      {
        kind: 'money_request_rejected',
        values: {amountPaise: 120_00, reason: 'Next week'},
      },
    ],
  });
});

describe('cancelling', () => {
  test('refuses an approved request', async () => {
    await parent.post(`${requestPath}/approve`);

    expect((await child.post(`${requestPath}/cancel`)).status).toBe(409);
  });

  test("refuses a sibling's request", async () => {
    const sibling = await addChild(parent, {name: 'Tara'});

    expect((await sibling.post(`${requestPath}/cancel`)).status).toBe(404);
  });
});
