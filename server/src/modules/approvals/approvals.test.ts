import {MINUTE_MS, type MoneyRequest} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {addChild} from '../../../../dev/client/testFamilies';
import {sendConcurrentRequests} from '../../../../dev/testing/concurrentRequests';
import {MetalTradeClient} from '../../../../dev/testing/features/metals';
import {createTask} from '../../../../dev/testing/features/tasks';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const NEW_REQUEST = {amountPaise: 120_00, reason: 'Bus pass'};
const PURCHASE = {side: 'buy', amountPaise: 100_00} as const;

const server = setUpTestServer();
const metals = new MetalTradeClient(server);

test("lists and counts every child's items, the newest first", async () => {
  const {parent, child} = await server.createFamily({
    childAge: 11,
    childBalancePaise: 200_00,
  });
  const sibling = await addChild(parent, {name: 'Tara'});
  const task = await createTask(
    {parent, child},
    {title: 'Dishes', rewardPaise: 10_00},
  );
  await sibling.post('/money-requests', NEW_REQUEST);
  server.clock.advanceTime(MINUTE_MS);
  await child.post(`/tasks/${task.id}/submit`);
  server.clock.advanceTime(MINUTE_MS);
  await requireSuccess(metals.placeOrder(child, PURCHASE));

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
  await requireSuccess(metals.placeOrder(child, PURCHASE));
  await sendConcurrentRequests(4, () =>
    child.post('/money-requests', NEW_REQUEST),
  );

  expect(await child.post('/money-requests', NEW_REQUEST)).toMatchObject({
    status: 422,
    body: {code: 'count_limit_reached'},
  });
});
