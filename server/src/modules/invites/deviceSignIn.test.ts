import {MINUTE_MS} from '@potli/common';
import {ApiClient, requireSuccess} from '../../../../dev/client/ApiClient';
import {
  addSecondParent,
  createChildInvite,
  createParent,
  getLatestOtp,
  joinWithoutPhone,
} from '../../../../dev/client/testFamilies';
import {
  countStatuses,
  sendConcurrentRequests,
} from '../../../../dev/testing/concurrentRequests';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
let parent;
let inviteCode;
let client;

beforeEach(async () => {
  parent = await createParent(server.url);
  inviteCode = (await createChildInvite(parent, {name: 'Diya', age: 10})).code;
  client = new ApiClient(server.url);
});

async function requestCode() {
  await requireSuccess(client.post('/auth/invite-otp/request', {inviteCode}));
  return getLatestOtp(server.url, parent.phone);
}

function verifyCode(code) {
  return client.post('/auth/invite-otp/verify', {inviteCode, code});
}

test("the parent's code opens the child's account", async () => {
  const child = await joinWithoutPhone(parent, inviteCode);

  expect(await child.getMe()).toMatchObject({
    phone: null,
    user: {name: 'Diya', role: 'child'},
  });
});

test('the SMS says whose device it admits', async () => {
  await requestCode();

  expect(server.smsGateway.messages[0].text).toContain("Diya's device");
});

test('the SMS goes to the parent who invited', async () => {
  const secondParent = await addSecondParent(parent);

  await client.post('/auth/invite-otp/request', {
    inviteCode: (await createChildInvite(secondParent)).code,
  });

  expect(server.smsGateway.messages[0].phone).toBe(secondParent.phone);
});

test("the code is refused for the parent's number", async () => {
  const {status} = await client.post('/auth/otp/verify', {
    phone: parent.phone,
    code: await requestCode(),
  });

  expect(status).toBe(401);
});

test("the parent's own sign-in code does not redeem the invite", async () => {
  await client.post('/auth/otp/request', {phone: parent.phone});

  expect(
    (await verifyCode(await getLatestOtp(server.url, parent.phone))).status,
  ).toBe(401);
});

test('the code expires after five minutes', async () => {
  const code = await requestCode();
  server.clock.advanceTime(5 * MINUTE_MS);

  expect((await verifyCode(code)).body.code).toBe('otp_expired');
});

test('the code allows five attempts', async () => {
  const code = await requestCode();
  await sendConcurrentRequests(5, () =>
    verifyCode(code === '000000' ? '000001' : '000000'),
  );

  expect((await verifyCode(code)).status).toBe(429);
});

test('a sixth code in 15 minutes is refused', async () => {
  const responses = await sendConcurrentRequests(6, () =>
    client.post('/auth/invite-otp/request', {inviteCode}),
  );

  expect(countStatuses(responses)).toEqual({200: 5, 429: 1});
});

describe('inviting the child again', () => {
  let child;
  let newCode;

  beforeEach(async () => {
    child = await joinWithoutPhone(parent, inviteCode);
    newCode = (await parent.post(`/children/${child.id}/reinvite`)).body.code;
  });

  test('signs the old device out', async () => {
    expect((await child.get('/me')).status).toBe(401);
  });

  test('admits the same child on a new device', async () => {
    expect((await joinWithoutPhone(parent, newCode)).id).toBe(child.id);
  });
});

test('a child who signs out is listed as needing an invite', async () => {
  const child = await joinWithoutPhone(parent, inviteCode);

  await child.post('/auth/logout');

  expect((await parent.getMe()).parentOverview.signedOutChildIds).toEqual([
    child.id,
  ]);
});
