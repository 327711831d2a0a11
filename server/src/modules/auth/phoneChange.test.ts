import {requireSuccess} from '../../../../dev/client/ApiClient';
import {
  createChildInvite,
  getLatestOtp,
  joinWithoutPhone,
  signIn,
} from '../../../../dev/client/testFamilies';
import {listNotificationValues} from '../../../../dev/testing/features/accounts';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const NEW_PHONE = '+919876543210';

const server = setUpTestServer();
let parent;
let child;

beforeEach(async () => {
  ({parent, child} = await server.createFamily());
});

async function requestCode(phone) {
  await requireSuccess(parent.post('/auth/otp/request', {phone}));
  return getLatestOtp(server.url, phone);
}

async function changePhone(member, phone = NEW_PHONE, overrides = {}) {
  return member.put('/me/phone', {
    phone,
    currentPhoneCode: await requestCode(member.phone),
    newPhoneCode: await requestCode(phone),
    ...overrides,
  });
}

async function getSignedInUser(phone) {
  return (await (await signIn(server.url, phone)).get('/me')).body.user;
}

test('the new number opens the account', async () => {
  await changePhone(parent);

  expect((await getSignedInUser(NEW_PHONE)).id).toBe(parent.id);
});

test('the old number no longer opens it', async () => {
  await changePhone(parent);

  expect(await getSignedInUser(parent.phone)).toBeNull();
});

test('the session continues', async () => {
  await changePhone(parent);

  expect((await parent.getMe()).phone).toBe(NEW_PHONE);
});

test.each(['currentPhoneCode', 'newPhoneCode'])(
  'a wrong %s is refused by name',
  async field => {
    const {body} = await changePhone(parent, NEW_PHONE, {[field]: '000000'});

    expect(body).toMatchObject({code: 'otp_invalid', field});
  },
);

test("the current number's code cannot be omitted", async () => {
  expect(
    (await changePhone(parent, NEW_PHONE, {currentPhoneCode: undefined}))
      .status,
  ).toBe(400);
});

test("another user's number is refused", async () => {
  expect((await changePhone(child, parent.phone)).body.code).toBe(
    'already_in_family',
  );
});

test('a session that the new number opened earlier does not gain the account', async () => {
  const earlierClient = await signIn(server.url, NEW_PHONE);

  await changePhone(parent);

  expect((await earlierClient.get('/me')).status).toBe(401);
});

test("a parent is told of a child's new number", async () => {
  await changePhone(child);

  expect(await listNotificationValues(parent, 'phone_changed')).toEqual([
    {phone: NEW_PHONE},
  ]);
});

test('a child with no number adds one with one code', async () => {
  const sibling = await joinWithoutPhone(
    parent,
    (await createChildInvite(parent)).code,
  );

  await sibling.put('/me/phone', {
    phone: NEW_PHONE,
    newPhoneCode: await requestCode(NEW_PHONE),
  });

  expect((await getSignedInUser(NEW_PHONE)).id).toBe(sibling.id);
});
