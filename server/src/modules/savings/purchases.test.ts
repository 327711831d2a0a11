import {
  getChildOverview,
  listApprovals,
  listItems,
} from '../../../../dev/testing/features/accounts';
import {requestOverride} from '../../../../dev/testing/features/cards';
import {buildInstant, SUNDAY} from '../../../../dev/testing/features/dates';
import {
  depositIntoJar,
  listJars,
  setJarMatch,
  updateJar,
  withdrawFromJar,
} from '../../../../dev/testing/features/savings';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

let family;
let parent;
let child;
let jar;

beforeEach(async () => {
  family = await server.createFamily({
    walletBalancePaise: 1_000_00,
    childBalancePaise: 150_00,
  });
  ({parent, child} = family);
  [jar] = await listJars(family);
  await depositIntoJar(child, jar, 150_00);
});

function purchaseGoal(amountPaise: number) {
  return child.post(`/savings-jars/${jar.id}/purchase`, {amountPaise});
}

describe('a full jar within the limits', () => {
  beforeEach(() =>
    updateJar(child, jar, {goalName: 'Book', targetPaise: 150_00}),
  );

  test('moves its money at once, and leaves a new empty primary jar', async () => {
    await purchaseGoal(140_00);

    expect(await getChildOverview(family)).toMatchObject({
      account: {balancePaise: 150_00},
      savingsJars: [{isPrimary: true, balancePaise: 0, targetPaise: null}],
    });
  });

  test('becomes an achieved goal, with its price and its dates', async () => {
    server.clock.setTime(buildInstant(SUNDAY, '10:00'));

    await purchaseGoal(140_00);

    expect(await listItems(child, '/achieved-goals')).toMatchObject([
      {
        goalName: 'Book',
        pricePaise: 140_00,
        startedAt: '2027-03-01T04:30:00.000Z',
        achievedAt: '2027-03-07T04:30:00.000Z',
      },
    ]);
  });

  test('is refused at a price above the per-payment limit', async () => {
    expect((await purchaseGoal(200_01)).body.code).toBe(
      'over_per_payment_limit',
    );
  });
});

test('a jar that is not full cannot be bought', async () => {
  await updateJar(child, jar, {targetPaise: 150_01});

  expect((await purchaseGoal(100_00)).body.code).toBe('goal_not_reached');
});

describe("a ₹450 goal with a parent's ₹300", () => {
  let override;

  beforeEach(async () => {
    await updateJar(child, jar, {targetPaise: 450_00});
    await setJarMatch(parent, jar, 300_00);
    override = await requestOverride(child, {
      amountPaise: 450_00,
      savingsJarId: jar.id,
    });
  });

  function approvePurchase() {
    return parent.post(`/limit-overrides/${override.id}/approve`, {});
  }

  test('cannot be bought without an approval', async () => {
    expect((await purchaseGoal(100_00)).body.code).toBe('approval_required');
  });

  test('pays that part once on concurrent approvals', async () => {
    await Promise.all([approvePurchase(), approvePurchase()]);

    expect([await parent.getBalance(), await child.getBalance()]).toEqual([
      700_00, 450_00,
    ]);
  });

  test("is not approved once the child's part has left the jar", async () => {
    await withdrawFromJar(child, jar, 1);

    expect((await approvePurchase()).body.code).toBe('goal_not_reached');
  });

  test('stays in its jar if the wallet is short', async () => {
    await parent.setBalance(299_00);

    await approvePurchase();

    expect(await listJars(family)).toMatchObject([
      {id: jar.id, balancePaise: 150_00},
    ]);
  });

  test.each([
    [{goalName: 'Sweets'}, 0],
    [{targetPaise: 449_00}, 0],
    [{targetPaise: null}, 0],
    [{targetPaise: 500_00}, 300_00],
    [{icon: 'bike'}, 300_00],
  ])('after the change %j has a matchPaise of %i', async (change, expected) => {
    expect((await updateJar(child, jar, change)).matchPaise).toBe(expected);
  });

  test('drops its request when the goal is renamed', async () => {
    await updateJar(child, jar, {goalName: 'Sweets'});

    expect(await listApprovals(parent)).toEqual([]);
  });
});
