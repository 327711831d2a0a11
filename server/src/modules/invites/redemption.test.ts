import {HOUR_MS, MINUTE_MS, type Invite} from '@potli/common';
import {requireSuccess, type ApiClient} from '../../../../dev/client/ApiClient';
import {
  createParent,
  signIn,
  type TestMember,
} from '../../../../dev/client/testFamilies';
import {
  countStatuses,
  sendConcurrentRequests,
} from '../../../../dev/testing/concurrentRequests';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
let parent: TestMember;
let invitee: ApiClient;
let invite: Invite;

beforeEach(async () => {
  parent = await createParent(server.url);
  invitee = await signIn(server.url, '9876543210');
  invite = await requireSuccess(
    parent.post<Invite>('/invites', {
      childName: 'Kabir',
      childDob: '2013-05-20',
      hasConsent: true,
    }),
  );
});

function redeemCode(client: ApiClient, code = invite.code) {
  return client.post('/invites/redeem', {code});
}

test('creates the child with an empty account, default limits and a primary jar', async () => {
  await redeemCode(invitee);

  expect((await invitee.get('/me')).body).toMatchObject({
    user: {
      role: 'child',
      name: 'Kabir',
      dob: '2013-05-20',
      familyId: (await parent.getMe()).user?.familyId,
    },
    account: {type: 'child_account', balancePaise: 0, status: 'active'},
    childOverview: {
      limits: {
        dailyCapPaise: 500_00,
        perTxnCapPaise: 200_00,
        onlineEnabled: true,
        inStoreEnabled: true,
      },
      savingsJars: [
        {goalName: 'My savings', targetPaise: null, isPrimary: true},
      ],
    },
  });
});

test("replaces the invite with the child on the parent's home", async () => {
  await redeemCode(invitee);

  expect((await parent.getMe()).parentOverview).toMatchObject({
    invites: [],
    children: [{user: {name: 'Kabir'}}],
  });
});

test('tells the parent which number joined', async () => {
  await redeemCode(invitee);

  expect((await parent.getMe()).unreadNotifications).toMatchObject([
    {
      kind: 'child_joined',
      childName: 'Kabir',
      values: {phone: '+919876543210'},
    },
  ]);
});

test('ignores case, spaces and hyphens in the code', async () => {
  const typedCode =
    ` ${invite.code.slice(0, 4)} - ${invite.code.slice(4)} `.toLowerCase();

  expect((await redeemCode(invitee, typedCode)).status).toBe(200);
});

test('accepts a code until 48 hours have passed', async () => {
  server.clock.advanceTime(48 * HOUR_MS - 1);

  expect((await redeemCode(invitee)).status).toBe(200);
});

test('refuses a code at 48 hours', async () => {
  server.clock.advanceTime(48 * HOUR_MS);

  expect(await redeemCode(invitee)).toMatchObject({
    status: 422,
    body: {message: expect.stringContaining('expired')},
  });
});

test('refuses a code that was used', async () => {
  await redeemCode(await signIn(server.url));

  expect(await redeemCode(invitee)).toMatchObject({
    status: 422,
    body: {message: expect.stringContaining('already been used')},
  });
});

test('admits one of two phones that redeem a code at once', async () => {
  const otherInvitee = await signIn(server.url);

  const responses = await Promise.all([
    redeemCode(invitee),
    redeemCode(otherInvitee),
  ]);

  expect(countStatuses(responses)).toEqual({200: 1, 422: 1});
  expect((await parent.getMe()).parentOverview?.children).toHaveLength(1);
});

test("refuses the parent's own number without using up the code", async () => {
  const response = await redeemCode(parent);

  expect(response).toMatchObject({
    status: 409,
    body: {code: 'already_in_family'},
  });
  expect((await redeemCode(invitee)).status).toBe(200);
});

test.each([
  {wrongCount: 9, status: 200},
  {wrongCount: 10, status: 429},
])(
  'answers $status to the right code after $wrongCount wrong ones',
  async ({wrongCount, status}) => {
    await sendConcurrentRequests(wrongCount, () =>
      redeemCode(invitee, '00000000'),
    );

    expect((await redeemCode(invitee)).status).toBe(status);
  },
);

test('allows attempts again after 15 minutes', async () => {
  await sendConcurrentRequests(11, () => redeemCode(invitee, '00000000'));
  server.clock.advanceTime(15 * MINUTE_MS);

  expect((await redeemCode(invitee)).status).toBe(200);
});
