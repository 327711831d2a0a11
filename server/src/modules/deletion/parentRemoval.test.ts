import {MINUTE_MS} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {addSecondParent, signIn} from '../../../../dev/client/testFamilies';
import {TEST_CARDS} from '../../../../dev/testCredentials';
import {listTablesContaining} from '../../../../dev/testing/databaseSearch';
import {openEventStream} from '../../../../dev/testing/eventStreamReader';
import {sendTransfer} from '../../../../dev/testing/features/accounts';
import {
  getGoldMilligrams,
  MetalTradeClient,
} from '../../../../dev/testing/features/metals';
import {
  runJobsAfter,
  setUpTestServer,
} from '../../../../dev/testing/testServer';
import {getReconciliation} from '../../../tests/support/deployment';

const server = setUpTestServer({logLevel: 'silent'});
const metals = new MetalTradeClient(server);
let owner;
let child;
let secondParent;

beforeEach(async () => {
  ({parent: owner, child} = await server.createFamily({
    walletBalancePaise: 500_00,
  }));
  secondParent = await addSecondParent(owner);
});

function removeSecondParent(client = owner) {
  return requireSuccess(client.delete(`/parents/${secondParent.id}`));
}

test("a removed parent's tokens stop working", async () => {
  await removeSecondParent();

  expect((await secondParent.get('/me')).status).toBe(401);
});

test("a removed parent's event stream ends", async () => {
  const stream = await openEventStream(secondParent);
  await stream.readEvent();

  await removeSecondParent();

  expect([await stream.readEvent(), await stream.readEvent()]).toContain(null);
});

test('the second parent can leave', async () => {
  await removeSecondParent(secondParent);

  expect((await owner.getMe()).parentOverview.parents).toHaveLength(1);
});

test('the second parent cannot remove the owner', async () => {
  expect((await secondParent.delete(`/parents/${owner.id}`)).status).toBe(403);
});

describe("a removed parent's metal", () => {
  beforeEach(async () => {
    await metals.completeTrade(secondParent, {side: 'buy', amountPaise: 70_00});
    const {body: pendingTrade} = await metals.placeOrder(secondParent, {
      side: 'buy',
      amountPaise: 14_00,
    });
    await removeSecondParent();
    await metals.settleTrade(pendingTrade, 'done');
  });

  test('passes to the owner, with a pending purchase', async () => {
    expect(await getGoldMilligrams(owner)).toBe(12);
  });

  test('still reconciles', async () => {
    expect((await getReconciliation(server)).isConsistent).toBe(true);
  });
});

test("a removed parent's pending top-up still reaches the wallet", async () => {
  await secondParent.post('/topups', {
    amountPaise: 100_00,
    card: TEST_CARDS.timesOut,
  });
  await removeSecondParent();

  await runJobsAfter(server, MINUTE_MS);

  expect(await owner.getBalance()).toBe(600_00);
});

test('a parent who deletes their account leaves neither name nor number', async () => {
  await sendTransfer({parent: secondParent, child}, 50_00);
  await signIn(server.url, secondParent.phone);

  await requireSuccess(secondParent.delete('/me'));

  expect(await listTablesContaining(server.context.database, 'Arjun')).toEqual(
    [],
  );
  expect(
    await listTablesContaining(server.context.database, secondParent.phone),
  ).toEqual([]);
});

test('when the owner deletes their account, the other parent owns the family as it was', async () => {
  await requireSuccess(owner.delete('/me'));

  expect(await secondParent.getMe()).toMatchObject({
    account: {balancePaise: 500_00},
    parentOverview: {isOwner: true, children: [{user: {id: child.id}}]},
  });
});
