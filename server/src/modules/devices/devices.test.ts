import {MINUTE_MS} from '@potli/common';
import {ApiClient, requireSuccess} from '../../../../dev/client/ApiClient';
import {
  addSecondParent,
  getLatestOtp,
} from '../../../../dev/client/testFamilies';
import {
  listItems,
  listNotificationValues,
} from '../../../../dev/testing/features/accounts';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
let parent;
let child;

beforeEach(async () => {
  ({parent, child} = await server.createFamily());
});

async function signInOnDevice({phone}, deviceName = 'Pixel 9') {
  const client = new ApiClient(server.url);
  await client.post('/auth/otp/request', {phone});
  client.tokens = await requireSuccess(
    client.post('/auth/otp/verify', {
      phone,
      deviceName,
      code: await getLatestOtp(server.url, phone),
    }),
  );
  return client;
}

test('lists each device with its last use', async () => {
  server.clock.advanceTime(MINUTE_MS);
  await signInOnDevice(parent);

  expect(await listItems(parent, '/sessions')).toMatchObject([
    {
      deviceName: 'Pixel 9',
      isCurrent: false,
      lastUsedAt: server.clock.getTime().toISOString(),
    },
    {isCurrent: true},
  ]);
});

test("a parent signs one of a child's devices out", async () => {
  server.clock.advanceTime(MINUTE_MS);
  const tablet = await signInOnDevice(child);
  const [{id}] = await listItems(parent, `/sessions?userId=${child.id}`);

  await parent.delete(`/sessions/${id}`);

  expect([
    (await tablet.get('/me')).status,
    (await child.get('/me')).status,
  ]).toEqual([401, 200]);
});

test("a parent cannot sign the other parent's device out", async () => {
  const secondParent = await addSecondParent(parent);
  const [{id}] = await listItems(parent, '/sessions');

  expect((await secondParent.delete(`/sessions/${id}`)).status).toBe(404);
});

describe("a new sign-in to a parent's account", () => {
  let secondParent;
  let newDevice;

  beforeEach(async () => {
    secondParent = await addSecondParent(parent);
    newDevice = await signInOnDevice(parent);
  });

  test('is announced to their other device', async () => {
    expect(await listNotificationValues(parent, 'parent_signed_in')).toEqual([
      {deviceName: 'Pixel 9'},
    ]);
  });

  test('is announced to the other parent', async () => {
    expect(
      await listNotificationValues(secondParent, 'parent_signed_in'),
    ).toHaveLength(1);
  });

  test('is not announced to the new device', async () => {
    expect(await listNotificationValues(newDevice, 'parent_signed_in')).toEqual(
      [],
    );
  });

  test('cannot be marked as read from the new device', async () => {
    await newDevice.post('/notifications/read', {});

    expect((await parent.getMe()).unreadNotifications).toMatchObject([
      {kind: 'parent_signed_in'},
    ]);
  });
});
