import {MINUTE_MS} from '@potli/common';
import {ApiClient, requireSuccess} from '../../dev/client/ApiClient';
import {signIn} from '../../dev/client/testFamilies';
import {listTablesContaining} from '../../dev/testing/databaseSearch';
import {getGoldMilligrams} from '../../dev/testing/features/metals';
import manifest from '../../dev/testing/releases/1.0.0/manifest.json';
import responses from '../../dev/testing/releases/1.0.0/responses.json';
import {
  createReleaseMember,
  setUpReleaseServer,
} from '../../dev/testing/releases/firstRelease';
import {runJobsAfter} from '../../dev/testing/testServer';
import {getReconciliation} from './support/deployment';

const WALLET_PAISE = 866_90;
const TEEN_PAISE = 1_234_17;
const TWEEN_PAISE = 75_00;

const server = setUpReleaseServer();
let parent;
let teen;
let tween;

beforeEach(() => {
  [parent, teen, tween] = ['parent', 'teen', 'tween'].map(name =>
    createReleaseMember(server, name),
  );
});

/** Sends the request twice, each time with a new key, and returns both statuses. */
async function postTwice(client, path, body?) {
  const firstResponse = await client.post(path, body);
  const secondResponse = await client.post(path, body);
  return [firstResponse.status, secondResponse.status];
}

describe.each(Object.keys(responses))("the %s's data", name => {
  test.each(Object.keys(responses[name]))(
    'keeps every value of GET %s',
    async path => {
      const {body} = await createReleaseMember(server, name).get(path);

      expect(body).toMatchObject(responses[name][path]);
    },
  );

  test('includes a refresh token that still rotates', async () => {
    const {refreshToken} = manifest.members[name].tokens;

    const {status} = await new ApiClient(server.url).post('/auth/refresh', {
      refreshToken,
    });

    expect(status).toBe(200);
  });
});

test('the ledger reconciles', async () => {
  expect(await getReconciliation(server)).toMatchObject({isConsistent: true});
});

test('the open invite admits a session that had no family', async () => {
  const client = new ApiClient(server.url, manifest.tokensWithoutFamily);

  await client.post('/invites/redeem', {code: manifest.inviteCode});

  expect((await client.get('/me')).body.user.name).toBe('Zoya');
});

test('the open invite works once', async () => {
  const redemption = {code: manifest.inviteCode};
  await requireSuccess(
    (await signIn(server.url)).post('/invites/redeem', redemption),
  );

  const {body} = await (
    await signIn(server.url)
  ).post('/invites/redeem', redemption);

  expect(body.code).toBe('invite_invalid');
});

test('the ₹80 card hold is captured once', async () => {
  await postTwice(server.operations, '/operations/card-events/capture', {
    eventId: 'capture-1',
    authorizationId: manifest.heldAuthorizationId,
    amountPaise: 70_00,
  });

  expect(await teen.getBalance()).toBe(TEEN_PAISE + 10_00);
});

test('the submitted task is paid once', async () => {
  expect(
    await postTwice(parent, `/tasks/${manifest.submittedTaskId}/approve`),
  ).toEqual([200, 409]);
  expect(await teen.getBalance()).toBe(TEEN_PAISE + 20_00);
});

test('the rejected task can be submitted again and paid', async () => {
  await tween.post(`/tasks/${manifest.rejectedTaskId}/submit`);

  await parent.post(`/tasks/${manifest.rejectedTaskId}/approve`);

  expect(await tween.getBalance()).toBe(TWEEN_PAISE + 30_00);
});

test('the open money request is paid once', async () => {
  expect(
    await postTwice(
      parent,
      `/money-requests/${manifest.moneyRequestId}/approve`,
    ),
  ).toEqual([200, 409]);
  expect(await teen.getBalance()).toBe(TEEN_PAISE + 40_00);
});

test('the skipped allowance run is paid once', async () => {
  await parent.setBalance(5_000_00);

  expect(
    await postTwice(parent, `/allowance-runs/${manifest.skippedRunId}/pay`),
  ).toEqual([200, 409]);
  expect(await tween.getBalance()).toBe(TWEEN_PAISE + 1_500_00);
});

test('the pending trade delivers its metal once', async () => {
  await postTwice(
    server.operations,
    `/operations/metal-trades/${manifest.pendingTradeId}/settle`,
    {status: 'done'},
  );

  expect(await getGoldMilligrams(teen)).toBe(18);
});

test('the pending top-up is credited once', async () => {
  await runJobsAfter(server, MINUTE_MS);
  await runJobsAfter(server, MINUTE_MS);

  expect(await parent.getBalance()).toBe(WALLET_PAISE + 2_000_00);
});

test("the pending top-up's key resolves to its outcome", async () => {
  await runJobsAfter(server, MINUTE_MS);

  const {body} = await parent.post(
    `/idempotency-keys/${manifest.pendingTopup.idempotencyKey}/resolve`,
  );

  expect(body).toMatchObject({
    status: 'completed',
    response: {body: {status: 'succeeded'}},
  });
});

test('the stored idempotency key replays its response and moves nothing', async () => {
  const {request, response, idempotencyKey} = manifest.storedTransfer;

  const {body} = await parent.post('/transfers', request, {idempotencyKey});

  expect(body).toEqual(response);
  expect(await parent.getBalance()).toBe(WALLET_PAISE);
});

test.each([
  'From pocket money',
  'Quiz: ',
  'g of gold',
  'Over per-payment limit',
])('no row keeps the English text "%s"', async text => {
  expect(await listTablesContaining(server.context.database, text)).toEqual([]);
});
