import {MINUTE_MS} from '@potli/common';
import {sendTransfer} from '../../../../dev/testing/features/accounts';
import {requestOverride} from '../../../../dev/testing/features/cards';
import {
  runJobsAfter,
  setUpTestServer,
} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

let family;

beforeEach(async () => {
  family = await server.createFamily({walletBalancePaise: 500_00});
});

function listTexts(member) {
  return server.smsGateway.messages
    .filter(({code, phone}) => code === null && phone === member.phone)
    .map(({text}) => text);
}

test.each([
  [MINUTE_MS - 1, []],
  [MINUTE_MS, ['You got Rs 50 in Potli.']],
])(
  'a transfer that is unread after %i ms sends %j',
  async (durationMs, expected) => {
    await sendTransfer(family, 50_00);

    await runJobsAfter(server, durationMs);

    expect(listTexts(family.child)).toEqual(expected);
  },
);

test.each([
  ['POST', '/notifications/read', {}],
  ['PUT', '/notification-settings', {isSmsEnabled: false}],
])("the child's %s %s stops the SMS", async (method, path, body) => {
  await sendTransfer(family, 50_00);
  await family.child.sendRequest(method, path, body);

  await runJobsAfter(server, MINUTE_MS);

  expect(listTexts(family.child)).toEqual([]);
});

test('a child gets at most five a day', async () => {
  for (let index = 0; index < 6; index++) {
    await sendTransfer(family, 1_00);
  }

  await runJobsAfter(server, MINUTE_MS);

  expect(listTexts(family.child)).toHaveLength(5);
});

test('a request to allow a payment goes to the parent at once', async () => {
  await requestOverride(family.child, {amountPaise: 350_00});

  await server.runJobs();

  expect(listTexts(family.parent)).toEqual([
    expect.stringContaining('Kabir is waiting to pay Rs 350'),
  ]);
});
