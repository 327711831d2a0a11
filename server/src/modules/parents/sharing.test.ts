import {randomUUID} from 'node:crypto';
import {MINUTE_MS} from '@potli/common';
import {addSecondParent} from '../../../../dev/client/testFamilies';
import {TEST_CARDS} from '../../../../dev/testCredentials';
import {
  listItems,
  listLedgerEntries,
  listNotificationValues,
  requestMoney,
  sendTransfer,
} from '../../../../dev/testing/features/accounts';
import {saveAllowance} from '../../../../dev/testing/features/allowances';
import {buildInstant, MONDAY} from '../../../../dev/testing/features/dates';
import {
  getGoldMilligrams,
  MetalTradeClient,
} from '../../../../dev/testing/features/metals';
import {createSubmittedTask} from '../../../../dev/testing/features/tasks';
import {
  runJobsAfter,
  setUpTestServer,
} from '../../../../dev/testing/testServer';

const server = setUpTestServer({logLevel: 'silent'});
let family;
let secondParent;

beforeEach(async () => {
  family = await server.createFamily({walletBalancePaise: 500_00});
  secondParent = await addSecondParent(family.parent);
});

describe('when both parents approve one ₹20 task at once', () => {
  let responses;

  beforeEach(async () => {
    const {id} = await createSubmittedTask(family);
    responses = await Promise.all(
      [family.parent, secondParent].map(parent =>
        parent.post(`/tasks/${id}/approve`),
      ),
    );
  });

  test('it is paid once', async () => {
    expect(await family.child.getBalance()).toBe(20_00);
  });

  test('the slower one is told who approved it', () => {
    const expectedName = responses[0].status === 200 ? 'Priya' : 'Arjun';

    expect(responses.find(({status}) => status === 409).body.values).toEqual({
      status: 'approved',
      actorName: expectedName,
    });
  });
});

describe("the second parent's transfer", () => {
  beforeEach(() => sendTransfer({...family, parent: secondParent}, 50_00));

  test("names them in the owner's history", async () => {
    expect((await listLedgerEntries(family.parent))[0].actorName).toBe('Arjun');
  });

  test("names them in the child's history", async () => {
    expect((await listLedgerEntries(family.child))[0].counterpartyName).toBe(
      'Arjun',
    );
  });

  test("names them in the child's notification", async () => {
    expect((await family.child.getMe()).unreadNotifications).toMatchObject([
      {actorName: 'Arjun'},
    ]);
  });
});

describe('a request that one parent handles', () => {
  beforeEach(async () => {
    await secondParent.post(
      `/money-requests/${await requestMoney(family.child, 40_00)}/reject`,
      {},
    );
  });

  test('closes for the other', async () => {
    const [notification] = await listItems(family.parent, '/notifications');

    expect(notification).toMatchObject({
      outcome: 'rejected',
      outcomeActorName: 'Arjun',
      readAt: expect.any(String),
    });
  });

  test('is followed by no SMS to either parent', async () => {
    await runJobsAfter(server, 5 * MINUTE_MS);

    expect(
      server.smsGateway.messages.filter(({text}) => text.includes('asking')),
    ).toEqual([]);
  });
});

test("the second parent's timed-out top-up resolves for them", async () => {
  const idempotencyKey = randomUUID();
  await secondParent.post(
    '/topups',
    {amountPaise: 100_00, card: TEST_CARDS.timesOut},
    {idempotencyKey},
  );

  await runJobsAfter(server, MINUTE_MS);

  expect(
    (await secondParent.post(`/idempotency-keys/${idempotencyKey}/resolve`))
      .body,
  ).toMatchObject({response: {body: {status: 'succeeded'}}});
  expect(await family.parent.getBalance()).toBe(600_00);
});

test('each parent has their own holdings', async () => {
  await new MetalTradeClient(server).completeTrade(secondParent, {
    side: 'buy',
    amountPaise: 70_00,
  });

  expect([
    await getGoldMilligrams(family.parent),
    await getGoldMilligrams(secondParent),
  ]).toEqual([0, 10]);
});

test('each parent has their own SMS setting', async () => {
  await secondParent.put('/notification-settings', {isSmsEnabled: false});

  expect((await family.parent.getMe()).parentOverview.isSmsEnabled).toBe(true);
});

test('both parents are warned of a shortfall', async () => {
  await saveAllowance(family, {amountPaise: 600_00});

  await server.runJobs(buildInstant(MONDAY, '18:00'));

  expect(
    await listNotificationValues(secondParent, 'allowance_shortfall'),
  ).toEqual(await listNotificationValues(family.parent, 'allowance_shortfall'));
  expect(
    await listNotificationValues(secondParent, 'allowance_shortfall'),
  ).toHaveLength(1);
});
