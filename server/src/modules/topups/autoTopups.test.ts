import {addDays} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {addSecondParent} from '../../../../dev/client/testFamilies';
import {TEST_CARDS} from '../../../../dev/testCredentials';
import {listNotificationValues} from '../../../../dev/testing/features/accounts';
import {saveAllowance} from '../../../../dev/testing/features/allowances';
import {
  buildInstant,
  MONDAY,
  TUESDAY,
} from '../../../../dev/testing/features/dates';
import {createTask} from '../../../../dev/testing/features/tasks';
import {
  enableAutoTopup,
  saveCard,
} from '../../../../dev/testing/features/wallet';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

let family;
let parent;
let method;

// The wallet has ₹10, and ₹100 is due each Tuesday.
beforeEach(async () => {
  family = await server.createFamily();
  ({parent} = family);
  await saveAllowance(family);
  method = await saveCard(parent);
  await enableAutoTopup(parent, method, 300_00);
});

/** Runs the jobs at 18:00 on each day from `firstIndex` to `lastIndex`, where Monday is 0. */
async function runEvenings(firstIndex: number, lastIndex = firstIndex) {
  for (let index = firstIndex; index <= lastIndex; index++) {
    await server.runJobs(buildInstant(addDays(MONDAY, index), '18:00'));
  }
}

function listNotices() {
  return listNotificationValues(parent, 'auto_topup_scheduled');
}

async function getAutoTopup(client = parent) {
  return (await client.getMe()).parentOverview.autoTopup;
}

test('the notice goes by SMS with the amount and time, despite the SMS switch', async () => {
  await parent.put('/notification-settings', {isSmsEnabled: false});

  await runEvenings(0);

  expect(server.smsGateway.messages[0].text).toMatch(
    /Rs 300 to your card ending 1111 on 2\sMar at 6:00\spm/,
  );
});

test('nothing is charged before 24 hours have passed', async () => {
  await runEvenings(0);

  await server.runJobs(buildInstant(TUESDAY, '17:59'));

  expect(server.paymentGateway.totalChargedPaise).toBe(10_00);
});

test('concurrent jobs charge once, and pay the payday skipped since the notice', async () => {
  await runEvenings(0);
  await server.runJobs(buildInstant(TUESDAY, '06:00'));

  await Promise.all([runEvenings(1), runEvenings(1)]);

  expect([await parent.getBalance(), await family.child.getBalance()]).toEqual([
    210_00, 100_00,
  ]);
});

test.each([
  [170_00, 0],
  [169_99, 1],
])(
  'with a ₹10 daily task and %i paise, there are %i notices',
  async (balancePaise, expected) => {
    await createTask(family, {rewardPaise: 10_00, repeat: 'daily'});
    await parent.setBalance(balancePaise);

    await runEvenings(0);

    expect(await listNotices()).toHaveLength(expected);
  },
);

test('a wallet that is no longer short is not charged', async () => {
  await runEvenings(0);
  await parent.setBalance(500_00);

  await runEvenings(1);

  expect(server.paymentGateway.totalChargedPaise).toBe(10_00);
});

test('seven days hold at most two charges', async () => {
  await enableAutoTopup(parent, method, 10_00);

  await runEvenings(0, 7);

  expect(server.paymentGateway.totalChargedPaise).toBe(30_00);
});

describe.each([
  ['cancelling', '/auto-topup/cancel'],
  ['withdrawing', '/wallet-withdrawals'],
])('%s', (_name, path) => {
  beforeEach(async () => {
    await runEvenings(0);
    await requireSuccess(parent.post(path, {amountPaise: 1}));
  });

  test.each([
    [6, 1],
    [7, 2],
  ])('leaves, after %i days, %i notices', async (dayCount, expected) => {
    await runEvenings(1, dayCount);

    expect(await listNotices()).toHaveLength(expected);
    expect(await family.child.getBalance()).toBe(0);
  });
});

test('two failures in a row turn it off', async () => {
  await enableAutoTopup(
    parent,
    await saveCard(parent, TEST_CARDS.failsLater),
    300_00,
  );

  await runEvenings(0, 2);

  expect(
    await listNotificationValues(parent, 'auto_topup_failed'),
  ).toMatchObject([{isTurnedOff: true}, {isTurnedOff: false}]);
  expect(await getAutoTopup()).toBeNull();
});

test('removing its card turns it off', async () => {
  await parent.delete(`/payment-methods/${method.id}`);

  expect(await getAutoTopup()).toBeNull();
});

test("its parent's leaving turns it off", async () => {
  const otherParent = await addSecondParent(parent);

  await parent.delete('/me');

  expect(await getAutoTopup(otherParent)).toBeNull();
});
