import {
  listItems,
  listNotificationValues,
  requestMoney,
} from '../../../../dev/testing/features/accounts';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
let family;

beforeEach(async () => {
  family = await server.createFamily({walletBalancePaise: 500_00});
  const {parent, child} = family;
  await parent.post(
    `/money-requests/${await requestMoney(child, 100_00, 'Geometry box')}/approve`,
  );
  await parent.post(
    `/money-requests/${await requestMoney(child, 100_00, 'Movie')}/reject`,
    {reason: 'After exams'},
  );
  await child.post(
    `/money-requests/${await requestMoney(child, 50_00, 'Ice cream')}/cancel`,
  );
});

test.each(['parent', 'child'])(
  'the %s lists each request with its outcome',
  async role => {
    expect(await listItems(family[role], '/requests')).toMatchObject([
      {reason: 'Ice cream', status: 'cancelled'},
      {reason: 'Movie', status: 'rejected', rejectReason: 'After exams'},
      {reason: 'Geometry box', status: 'approved'},
    ]);
  },
);

test('the list is paged', async () => {
  const {body} = await family.parent.get('/requests?limit=2');

  expect(
    await listItems(family.parent, `/requests?cursor=${body.nextCursor}`),
  ).toMatchObject([{reason: 'Geometry box'}]);
});

test("the parent's notifications carry the outcomes", async () => {
  const notifications = await listItems(
    family.parent,
    '/notifications?limit=3',
  );

  expect(notifications.map(({outcome}) => outcome)).toEqual([
    'cancelled',
    'rejected',
    'approved',
  ]);
});

test("the child's notification says which request was declined", async () => {
  expect(
    await listNotificationValues(family.child, 'money_request_rejected'),
  ).toMatchObject([{requestReason: 'Movie'}]);
});
