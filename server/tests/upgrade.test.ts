import {MINUTE_MS} from '@potli/common';
import {ApiClient, requireSuccess} from '../../dev/client/ApiClient';
import {signIn} from '../../dev/client/testFamilies';
import {listTablesContaining} from '../../dev/testing/databaseSearch';
import {
  listLedgerEntries,
  listUnbalancedEntries,
} from '../../dev/testing/features/accounts';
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

/** The fields whose rule has changed. The tests after these check their new values. */
const REDEFINED_FIELDS = [
  'recentEntries',
  'recentNetDepositsPaise',
  'spentPaise',
];

function isRedefinedEntry({kind, status, amountPaise}) {
  return (
    kind === 'card_spend' ||
    status === 'reversed' ||
    (kind === 'card_refund' && amountPaise === 0)
  );
}

function omitRedefinedValues(body) {
  return JSON.parse(JSON.stringify(body), (name, value) => {
    if (REDEFINED_FIELDS.includes(name)) {
      return undefined;
    }
    return name === 'items'
      ? value.filter(item => !isRedefinedEntry(item))
      : value;
  });
}

describe.each(Object.keys(responses))("the %s's data", name => {
  test.each(Object.keys(responses[name]))(
    'keeps every value of GET %s',
    async path => {
      const {body} = await createReleaseMember(server, name).get(path);

      expect(omitRedefinedValues(body)).toMatchObject(
        omitRedefinedValues(responses[name][path]),
      );
    },
  );

  test('has a history whose balances follow from its amounts', async () => {
    expect(
      await listUnbalancedEntries(createReleaseMember(server, name)),
    ).toEqual([]);
  });

  test('includes a refresh token that still rotates', async () => {
    const {refreshToken} = manifest.members[name].tokens;

    const {status} = await new ApiClient(server.url).post('/auth/refresh', {
      refreshToken,
    });

    expect(status).toBe(200);
  });
});

test('each later change to a card payment is a row of its own day', async () => {
  const entries = await listLedgerEntries(teen, {kind: 'card_spend'});

  expect(
    entries
      .toReversed()
      .map(
        entry =>
          `${entry.createdAt.slice(5, 10)} ${entry.merchantName} ${entry.status} ${entry.amountPaise}`,
      ),
  ).toEqual([
    '03-01 City Metro posted -15000',
    '03-01 Gupta Book Depot reversed -18000',
    '03-03 GameZone Store declined -25000',
    '03-03 City Metro posted 3000',
    '03-03 Shoe Palace posted -19000',
    '03-03 Sagar Cafe reversed -3000',
    '03-03 Sagar Cafe reversed 3000',
    '03-08 Gupta Book Depot reversed 18000',
    '03-09 Gupta Book Depot posted -18000',
    '03-10 Sagar Cafe pending -8000',
  ]);
});

test("a refund of last week's payment is the week's own line", async () => {
  expect((await teen.getMe()).childOverview.weekTotals).toMatchObject({
    spentPaise: 80_00,
    refundedPaise: 190_00,
  });
});

test('a loss of the first release is not owed', async () => {
  expect((await parent.getMe()).parentOverview.outstandingPaise).toBe(0);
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
