import {HOUR_MS} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {generatePhone, signIn} from '../../../../dev/client/testFamilies';
import {listNotificationValues} from '../../../../dev/testing/features/accounts';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const PHONE = '+919876543210';
const PROFILE = {name: 'Arjun', dob: '1984-05-01'};

const server = setUpTestServer();
let owner;
let code;

beforeEach(async () => {
  ({parent: owner} = await server.createFamily({walletBalancePaise: 500_00}));
  ({code} = await requireSuccess(
    owner.post('/parent-invites', {phone: '98765 43210'}),
  ));
});

async function redeemInvite(phone = PHONE, overrides = {}) {
  const client = await signIn(server.url, phone);
  return {
    client,
    ...(await client.post('/parent-invites/redeem', {
      code,
      ...PROFILE,
      ...overrides,
    })),
  };
}

test("the invited number joins, and its account is the family's wallet", async () => {
  const {client} = await redeemInvite();

  expect((await client.get('/me')).body.account).toMatchObject({
    id: (await owner.getMe()).account.id,
    balancePaise: 500_00,
  });
});

test('another number cannot redeem the code', async () => {
  expect((await redeemInvite(generatePhone())).body.code).toBe(
    'invite_invalid',
  );
});

test('the code expires after 48 hours', async () => {
  server.clock.advanceTime(48 * HOUR_MS);

  expect((await redeemInvite()).body.values.reason).toBe(
    'parent_invite_expired',
  );
});

test('a cancelled code is refused', async () => {
  await owner.delete('/parent-invites');

  expect((await redeemInvite()).body.code).toBe('invite_invalid');
});

test('someone under 18 cannot redeem it', async () => {
  expect((await redeemInvite(PHONE, {dob: '2012-01-01'})).body.field).toBe(
    'dob',
  );
});

test("it is not a child's invite", async () => {
  const client = await signIn(server.url, PHONE);

  expect((await client.post('/invites/redeem', {code})).body.code).toBe(
    'invite_invalid',
  );
});

test('a third parent cannot be invited', async () => {
  await redeemInvite();

  expect(
    (await owner.post('/parent-invites', {phone: generatePhone()})).body.code,
  ).toBe('count_limit_reached');
});

test('both parents are told of the joining', async () => {
  const {client} = await redeemInvite();

  expect(await listNotificationValues(owner, 'parent_joined')).toHaveLength(1);
  expect(await listNotificationValues(client, 'family_joined')).toHaveLength(1);
});
