import type {DeletionCheck} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {
  createParent,
  type TestMember,
} from '../../../../dev/client/testFamilies';
import {TEST_CARDS} from '../../../../dev/testCredentials';
import {countStatuses} from '../../../../dev/testing/concurrentRequests';
import {CardEventClient} from '../../../../dev/testing/features/cards';
import {MetalTradeClient} from '../../../../dev/testing/features/metals';
import {
  createJar,
  depositIntoJar,
} from '../../../../dev/testing/features/savings';
import {createSubmittedTask} from '../../../../dev/testing/features/tasks';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
const issuer = new CardEventClient(server);
const metals = new MetalTradeClient(server);

function buildRefusal(text: string) {
  return {
    status: 422,
    body: {code: 'deletion_blocked', message: expect.stringContaining(text)},
  };
}

/** Leaves the wallet empty and the trade pending. */
async function buyGold(parent: TestMember, childUserId?: string) {
  await parent.setBalance(103_00);
  await requireSuccess(
    metals.placeOrder(parent, {side: 'buy', amountPaise: 100_00, childUserId}),
  );
}

describe('deleting a child is refused', () => {
  test('with one paisa in the account', async () => {
    const {parent, child} = await server.createFamily({childBalancePaise: 1});

    expect(await parent.delete(`/children/${child.id}`)).toMatchObject(
      buildRefusal('₹0.01 balance'),
    );
  });

  test('with money in a jar', async () => {
    const {parent, child} = await server.createFamily({
      childBalancePaise: 40_00,
    });
    await depositIntoJar(child, await createJar(child), 40_00);

    expect(await parent.delete(`/children/${child.id}`)).toMatchObject(
      buildRefusal('₹40 out of the jar'),
    );
  });

  test('with a submitted task', async () => {
    const {parent, child} = await server.createFamily();
    await createSubmittedTask({parent, child});

    expect(await parent.delete(`/children/${child.id}`)).toMatchObject(
      buildRefusal('tasks waiting'),
    );
  });

  test('with a pending card payment', async () => {
    const {parent, child} = await server.createFamily({
      childBalancePaise: 40_00,
    });
    await issuer.authorizePayment(child, 40_00);

    expect(await parent.delete(`/children/${child.id}`)).toMatchObject(
      buildRefusal('pending card payment'),
    );
  });

  test('with a pending trade', async () => {
    const {parent, child} = await server.createFamily();
    await buyGold(parent, child.id);

    expect(await parent.delete(`/children/${child.id}`)).toMatchObject(
      buildRefusal('trade to finish'),
    );
  });

  test('with a metal holding', async () => {
    const {parent, child} = await server.createFamily();
    await buyGold(parent, child.id);
    await server.operator.settleTrades();

    expect(await parent.delete(`/children/${child.id}`)).toMatchObject(
      buildRefusal('of gold in the locker'),
    );
  });

  test('unless a concurrent transfer is refused', async () => {
    const {parent, child} = await server.createFamily({
      walletBalancePaise: 50_00,
    });

    const responses = await Promise.all([
      parent.delete(`/children/${child.id}`),
      parent.post('/transfers', {childUserId: child.id, amountPaise: 50_00}),
    ]);

    expect([
      {200: 1, 404: 1},
      {200: 1, 422: 1},
    ]).toContainEqual(countStatuses(responses));
  });
});

describe('deleting a parent is refused', () => {
  test('with a child', async () => {
    const {parent} = await server.createFamily();

    expect(await parent.delete('/me')).toMatchObject(
      buildRefusal("Kabir's account"),
    );
  });

  test('with one paisa in the wallet', async () => {
    const parent = await createParent(server.url);
    await parent.setBalance(1);

    expect(await parent.delete('/me')).toMatchObject(buildRefusal('₹0.01'));
  });

  test('with a pending top-up', async () => {
    const parent = await createParent(server.url);
    await parent.post('/topups', {
      amountPaise: 10_00,
      card: TEST_CARDS.timesOut,
    });

    expect(await parent.delete('/me')).toMatchObject(
      buildRefusal('money you are adding'),
    );
  });

  test('with a metal holding', async () => {
    const parent = await createParent(server.url);
    await buyGold(parent);
    await server.operator.settleTrades();

    expect(await parent.delete('/me')).toMatchObject(
      buildRefusal('of gold in the locker'),
    );
  });
});

test('the deletion check lists every blocker', async () => {
  const {parent, child} = await server.createFamily({childBalancePaise: 25_00});
  await buyGold(parent, child.id);

  const {body} = await parent.get<DeletionCheck>(
    `/deletion-check?userId=${child.id}`,
  );

  expect(body.blockers).toEqual([
    expect.stringContaining('trade to finish'),
    expect.stringContaining('₹25 balance'),
  ]);
});
