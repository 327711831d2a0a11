import {randomUUID} from 'node:crypto';
import {MINUTE_MS} from '@potli/common';
import {
  createParent,
  type TestMember,
} from '../../../../dev/client/testFamilies';
import {TEST_CARDS} from '../../../../dev/testCredentials';
import {
  runJobsAfter,
  setUpTestServer,
} from '../../../../dev/testing/testServer';
import {GATEWAY_TIMEOUT_MS, GatewayError} from '../../gateways/gatewayRequest';

const IDEMPOTENCY_KEY = randomUUID();

const server = setUpTestServer({logLevel: 'silent'});
let parent: TestMember;

beforeEach(async () => {
  parent = await createParent(server.url);
});

function sendTopup(card = TEST_CARDS.timesOut) {
  return parent.post(
    '/topups',
    {amountPaise: 500_00, card},
    {idempotencyKey: IDEMPOTENCY_KEY},
  );
}

async function resolveKey() {
  return (await parent.post(`/idempotency-keys/${IDEMPOTENCY_KEY}/resolve`))
    .body;
}

describe('a top-up that times out', () => {
  test('is pending and not yet in the wallet', async () => {
    const response = await sendTopup();

    expect(response).toMatchObject({status: 202, body: {status: 'pending'}});
    expect(await parent.getMe()).toMatchObject({
      account: {balancePaise: 0},
      parentOverview: {pendingTopupPaise: 500_00},
    });
  });

  test('has a key that resolves as pending', async () => {
    await sendTopup();

    expect(await resolveKey()).toEqual({status: 'pending'});
  });

  test('is not charged again by a replay', async () => {
    const createCharge = jest.spyOn(server.paymentGateway, 'createCharge');
    const {body} = await sendTopup();

    expect(await sendTopup()).toMatchObject({status: 202, body});
    expect(createCharge).toHaveBeenCalledTimes(1);
  });
});

test('commits a top-up as pending before calling the gateway', async () => {
  let resolutionDuringCharge;
  jest
    .spyOn(server.paymentGateway, 'createCharge')
    .mockImplementation(async () => {
      resolutionDuringCharge = await resolveKey();
      return {status: 'succeeded'};
    });

  await sendTopup(TEST_CARDS.succeeds);

  expect(resolutionDuringCharge).toEqual({status: 'pending'});
});

describe('the resolution job', () => {
  test('credits a charged top-up once and tells the parent', async () => {
    await sendTopup();

    await Promise.all([
      runJobsAfter(server, MINUTE_MS),
      runJobsAfter(server, MINUTE_MS),
    ]);
    await runJobsAfter(server, MINUTE_MS);

    expect(await parent.getMe()).toMatchObject({
      account: {balancePaise: 500_00},
      parentOverview: {pendingTopupPaise: 0},
      unreadNotifications: [
        {kind: 'topup_succeeded', values: {amountPaise: 500_00}},
      ],
    });
  });

  test('completes the key of a charged top-up', async () => {
    await sendTopup();

    await runJobsAfter(server, MINUTE_MS);

    expect(await resolveKey()).toMatchObject({
      status: 'completed',
      response: {statusCode: 200, body: {status: 'succeeded'}},
    });
  });

  test('fails a top-up that never reached the gateway', async () => {
    jest
      .spyOn(server.paymentGateway, 'createCharge')
      .mockRejectedValue(new GatewayError('connection refused'));
    await sendTopup(TEST_CARDS.succeeds);

    await runJobsAfter(server, MINUTE_MS);

    expect(await resolveKey()).toMatchObject({
      response: {statusCode: 422, body: {code: 'payment_failed'}},
    });
    expect(await parent.getMe()).toMatchObject({
      account: {balancePaise: 0},
      unreadNotifications: [{kind: 'topup_failed'}],
    });
  });

  test('does not resolve a charge until its gateway call has timed out', async () => {
    const resolveCharge = jest.spyOn(server.paymentGateway, 'resolveCharge');
    await sendTopup();

    await runJobsAfter(server, GATEWAY_TIMEOUT_MS);

    expect(resolveCharge).not.toHaveBeenCalled();
  });

  test('retries until the gateway reports an outcome', async () => {
    jest
      .spyOn(server.paymentGateway, 'resolveCharge')
      .mockRejectedValueOnce(new GatewayError('connection refused'))
      .mockResolvedValueOnce({status: 'pending'});
    await sendTopup();

    const resolutions = [];
    for (let index = 0; index < 3; index++) {
      await runJobsAfter(server, MINUTE_MS);
      resolutions.push(await resolveKey());
    }

    expect(resolutions).toMatchObject([
      {status: 'pending'},
      {status: 'pending'},
      {status: 'completed'},
    ]);
  });

  test('credits once when it finishes before the original gateway call', async () => {
    jest
      .spyOn(server.paymentGateway, 'resolveCharge')
      .mockResolvedValue({status: 'succeeded'});
    jest
      .spyOn(server.paymentGateway, 'createCharge')
      .mockImplementation(async () => {
        await runJobsAfter(server, MINUTE_MS);
        return {status: 'succeeded'};
      });

    const response = await sendTopup(TEST_CARDS.succeeds);

    expect(response.status).toBe(200);
    expect(await parent.getBalance()).toBe(500_00);
  });
});
