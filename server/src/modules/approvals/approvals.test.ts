import {MINUTE_MS, type MoneyRequest, type Task} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {addChild} from '../../../../dev/client/testFamilies';
import {buyMetal} from '../../../../dev/demo/demoFamily';
import {sendConcurrentRequests} from '../../../../dev/testing/concurrentRequests';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const NEW_REQUEST = {amountPaise: 120_00, reason: 'Bus pass'};

const server = setUpTestServer();

test("lists and counts every child's items, the newest first", async () => {
  const {parent, child} = await server.createFamily({
    childAge: 11,
    childBalancePaise: 200_00,
  });
  const sibling = await addChild(parent, {name: 'Tara'});
  const task = await requireSuccess(
    parent.post<Task>('/tasks', {
      childUserId: child.id,
      title: 'Dishes',
      rewardPaise: 10_00,
      repeat: 'daily',
    }),
  );
  await sibling.post('/money-requests', NEW_REQUEST);
  server.clock.advanceTime(MINUTE_MS);
  await child.post(`/tasks/${task.id}/submit`);
  server.clock.advanceTime(MINUTE_MS);
  await server.operator.publishPrices();
  await buyMetal(child, 'gold', 100_00);

  const response = await parent.get('/approvals');

  expect(response.body).toMatchObject({
    items: [
      {
        kind: 'metal_request',
        childUserId: child.id,
        metal: 'gold',
        side: 'buy',
      },
      {kind: 'task', id: task.id, title: 'Dishes', amountPaise: 10_00},
      {
        kind: 'money_request',
        childUserId: sibling.id,
        title: 'Bus pass',
        amountPaise: 120_00,
      },
    ],
  });
  expect((await parent.getMe()).parentOverview?.approvalCount).toBe(3);
});

test('omits a closed request', async () => {
  const {parent, child} = await server.createFamily();
  const {id} = await requireSuccess(
    child.post<MoneyRequest>('/money-requests', NEW_REQUEST),
  );

  await child.post(`/money-requests/${id}/cancel`);

  expect((await parent.get('/approvals')).body).toMatchObject({items: []});
});

test("omits another family's items", async () => {
  const {parent} = await server.createFamily();
  const otherFamily = await server.createFamily();

  await requireSuccess(otherFamily.child.post('/money-requests', NEW_REQUEST));

  expect((await parent.get('/approvals')).body).toMatchObject({items: []});
});

test('counts metal and money requests toward one limit of five', async () => {
  const {child} = await server.createFamily({
    childAge: 11,
    childBalancePaise: 200_00,
  });
  await server.operator.publishPrices();
  await buyMetal(child, 'gold', 100_00);
  await sendConcurrentRequests(4, () =>
    child.post('/money-requests', NEW_REQUEST),
  );

  expect(await child.post('/money-requests', NEW_REQUEST)).toMatchObject({
    status: 422,
    body: {code: 'count_limit_reached'},
  });
});
