import {DAY_MS, MINUTE_MS, type Notification, type Page} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {
  addChild,
  signIn,
  type TestMember,
} from '../../../../dev/client/testFamilies';
import {
  listItems,
  sendTransfer,
} from '../../../../dev/testing/features/accounts';
import {
  runJobsAfter,
  setUpTestServer,
  TEST_START_TIME,
} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
let parent: TestMember;
let child: TestMember;

// The child starts with three unread notifications.
beforeEach(async () => {
  ({parent, child} = await server.createFamily({walletBalancePaise: 1_00}));
  for (const amountPaise of [1, 2, 3]) {
    await requireSuccess(
      parent.post('/transfers', {childUserId: child.id, amountPaise}),
    );
  }
});

function getPage(member: TestMember, query = '') {
  return requireSuccess(
    member.get<Page<Notification>>(`/notifications?${query}`),
  );
}

test('pages notifications, the newest first', async () => {
  const firstPage = await getPage(child, 'limit=2');
  const secondPage = await getPage(
    child,
    `limit=2&cursor=${firstPage.nextCursor}`,
  );

  expect(firstPage.items).toMatchObject([
    {values: {amountPaise: 3}},
    {values: {amountPaise: 2}},
  ]);
  expect(secondPage).toMatchObject({
    items: [{values: {amountPaise: 1}}],
    nextCursor: null,
  });
});

test('leaves notifications unread when they are listed', async () => {
  await getPage(child);

  expect((await child.getMe()).unreadNotificationCount).toBe(3);
});

test('marks only the given ids as read', async () => {
  const {items} = await getPage(child);

  await child.post('/notifications/read', {ids: [items[1].id]});

  expect(await child.getMe()).toMatchObject({
    unreadNotificationCount: 2,
    unreadNotifications: [{id: items[0].id}, {id: items[2].id}],
  });
});

test('marks nothing as read for an empty list of ids', async () => {
  await requireSuccess(child.post('/notifications/read', {ids: []}));

  expect((await child.getMe()).unreadNotificationCount).toBe(3);
});

test("marks all of the caller's notifications as read without ids", async () => {
  await child.post('/notifications/read', {});

  expect((await child.getMe()).unreadNotificationCount).toBe(0);
  expect((await parent.getMe()).unreadNotificationCount).toBe(1);
});

test('keeps the time of the first reading', async () => {
  await child.post('/notifications/read', {});
  server.clock.advanceTime(MINUTE_MS);

  await child.post('/notifications/read', {});

  expect((await getPage(child)).items[0].readAt).toBe(
    new Date(TEST_START_TIME).toISOString(),
  );
});

test("does not mark another user's notifications as read", async () => {
  const {items} = await getPage(child);

  await parent.post('/notifications/read', {ids: items.map(({id}) => id)});

  expect((await child.getMe()).unreadNotificationCount).toBe(3);
});

test("does not list a sibling's notifications", async () => {
  const sibling = await addChild(parent, {name: 'Tara'});

  expect((await getPage(sibling)).items).toEqual([]);
});

test.each(['/me', '/notifications'])(
  'GET %s lists a stored kind that this release does not know as unknown',
  async path => {
    const {parent: recipient} = await server.createFamily();
    await server.context.database
      .updateTable('notifications')
      .set({content: '{"kind":"added_later","values":{"count":1}}'})
      .execute();

    const {body} = await recipient.get(path);

    expect(body.items ?? body.unreadNotifications).toMatchObject([
      {kind: 'unknown'},
    ]);
  },
);

test('a cursor still continues the list after its row is deleted', async () => {
  const family = await server.createFamily();
  const sibling = await addChild(family.parent, {name: 'Tara'});
  const {body} = await family.parent.get('/notifications?limit=1');

  await family.parent.delete(`/children/${sibling.id}`);

  expect(
    await listItems(family.parent, `/notifications?cursor=${body.nextCursor}`),
  ).toMatchObject([{childName: 'Kabir'}]);
});

test('after a year, a read notification is deleted and an unread one stays', async () => {
  const family = await server.createFamily({walletBalancePaise: 500_00});
  await sendTransfer(family, 10_00);
  await family.child.post('/notifications/read', {});
  await sendTransfer(family, 20_00);

  await runJobsAfter(server, 366 * DAY_MS);

  const client = await signIn(server.url, family.child.phone);
  expect(await listItems(client, '/notifications')).toMatchObject([
    {values: {amountPaise: 20_00}},
  ]);
});
