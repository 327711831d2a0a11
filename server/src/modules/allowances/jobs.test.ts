import {sql} from 'kysely';
import {addChild} from '../../../../dev/client/testFamilies';
import {createDevServer} from '../../../../dev/server/createDevServer';
import {
  getChildOverview,
  getReconciliation,
  listLedgerEntries,
  listNotificationValues,
  setAccountStatus,
} from '../../../../dev/testing/features/accounts';
import {
  listRuns,
  saveAllowance,
  WEEKDAYS,
} from '../../../../dev/testing/features/allowances';
import {
  buildInstant,
  NEXT_MONDAY,
  NEXT_TUESDAY,
  TUESDAY,
} from '../../../../dev/testing/features/dates';
import {createJar, listJars} from '../../../../dev/testing/features/savings';
import {setUpIsolatedServer} from '../../../../dev/testing/testServer';
import {runDueJobs} from '../../jobSchedule';

const server = setUpIsolatedServer();

async function runJobsOnNewServer() {
  const newServer = await createDevServer(
    server.context.config.databaseUrl,
    server.clock,
  );
  try {
    await runDueJobs(newServer.context);
  } finally {
    await newServer.stopServer();
  }
}

test('pays nothing before 06:00 India time', async () => {
  const family = await server.createFamily({walletBalancePaise: 500_00});
  await saveAllowance(family);

  await server.runJobs(buildInstant(TUESDAY, '05:59:59'));

  expect(await family.child.getBalance()).toBe(0);
});

test('pays once when jobs run at 05:59, twice at 06:00 and after a restart', async () => {
  const family = await server.createFamily({walletBalancePaise: 500_00});
  await saveAllowance(family);

  await server.runJobs(buildInstant(TUESDAY, '05:59'));
  await server.runJobs(buildInstant(TUESDAY, '06:00'));
  await server.runJobs();
  await runJobsOnNewServer();

  expect(await listLedgerEntries(family.child)).toMatchObject([
    {kind: 'allowance', amountPaise: 100_00},
  ]);
});

test('pays once when jobs run concurrently', async () => {
  const family = await server.createFamily({walletBalancePaise: 500_00});
  await saveAllowance(family);
  server.clock.setTime(buildInstant(TUESDAY, '06:00'));

  await Promise.all(Array.from({length: 4}, () => server.runJobs()));

  expect(await family.child.getBalance()).toBe(100_00);
});

test('pays once when the clock jumps from Monday 05:00 to Tuesday 09:00', async () => {
  const family = await server.createFamily({walletBalancePaise: 500_00});
  server.clock.setTime(buildInstant(NEXT_MONDAY, '05:00'));
  await saveAllowance(family, {weekday: WEEKDAYS.monday});

  await server.runJobs(buildInstant(NEXT_TUESDAY, '09:00'));

  expect(await listRuns(family)).toMatchObject([
    {dueOn: NEXT_MONDAY, status: 'paid'},
  ]);
  expect(await family.child.getBalance()).toBe(100_00);
});

test('pays the latest run and skips older ones after 22 days of downtime', async () => {
  const family = await server.createFamily({walletBalancePaise: 500_00});
  await saveAllowance(family);

  await server.runJobs(buildInstant('2027-03-23', '10:00'));

  expect(await listRuns(family)).toMatchObject([
    {dueOn: '2027-03-23', status: 'paid'},
    {dueOn: '2027-03-16', status: 'skipped', skipReason: 'downtime'},
    {dueOn: NEXT_TUESDAY, status: 'skipped', skipReason: 'downtime'},
    {dueOn: TUESDAY, status: 'skipped', skipReason: 'downtime'},
  ]);
  expect(await getChildOverview(family)).toMatchObject({
    account: {balancePaise: 100_00},
    allowance: {nextRunOn: '2027-03-30'},
  });
});

test.each([
  {savingsPercent: 0, savedPaise: 0, spendablePaise: 99_99},
  {savingsPercent: 33, savedPaise: 32_99, spendablePaise: 67_00},
  {savingsPercent: 100, savedPaise: 99_99, spendablePaise: 0},
])(
  'moves a $savingsPercent percent share, rounded down, to the jar',
  async ({savingsPercent, savedPaise, spendablePaise}) => {
    const family = await server.createFamily({walletBalancePaise: 99_99});
    await saveAllowance(family, {amountPaise: 99_99, savingsPercent});

    await server.runJobs(buildInstant(TUESDAY, '06:00'));

    expect(await getChildOverview(family)).toMatchObject({
      account: {balancePaise: spendablePaise},
      savingsJars: [{balancePaise: savedPaise}],
    });
  },
);

test('moves the share to the jar that is primary when the run is paid', async () => {
  const family = await server.createFamily({walletBalancePaise: 100_00});
  await saveAllowance(family, {savingsPercent: 25});
  await createJar(family.child, {goalName: 'Bicycle', isPrimary: true});

  await server.runJobs(buildInstant(TUESDAY, '06:00'));

  expect(await listJars(family)).toMatchObject([
    {goalName: 'Bicycle', balancePaise: 25_00},
    {goalName: 'My savings', balancePaise: 0},
  ]);
});

test('notifies parent and child of the amount and the savings share', async () => {
  const family = await server.createFamily({walletBalancePaise: 100_00});
  await saveAllowance(family, {savingsPercent: 25});

  await server.runJobs(buildInstant(TUESDAY, '06:00'));

  for (const member of [family.parent, family.child]) {
    expect(
      await listNotificationValues(member, 'allowance_paid'),
    ).toMatchObject([{amountPaise: 100_00, savingsPaise: 25_00}]);
  }
});

test('keeps every balance equal to its entries when one batch pays two siblings', async () => {
  const {parent, child} = await server.createFamily({
    walletBalancePaise: 500_00,
  });
  const sibling = await addChild(parent);
  await saveAllowance(
    {parent, child},
    {amountPaise: 100_00, savingsPercent: 10},
  );
  await saveAllowance(
    {parent, child: sibling},
    {amountPaise: 200_00, savingsPercent: 25},
  );

  await server.runJobs(buildInstant(TUESDAY, '06:00'));

  expect(await parent.getBalance()).toBe(200_00);
  expect(await child.getBalance()).toBe(90_00);
  expect(await sibling.getBalance()).toBe(150_00);
  expect(await getReconciliation(server)).toMatchObject({
    isConsistent: true,
    customerBalancePaise: 500_00,
  });
});

test('pays into a frozen account', async () => {
  const family = await server.createFamily({walletBalancePaise: 100_00});
  await saveAllowance(family);
  await setAccountStatus(family, 'frozen');

  await server.runJobs(buildInstant(TUESDAY, '06:00'));

  expect(await family.child.getBalance()).toBe(100_00);
});

describe('when the payment of one family in a batch fails', () => {
  async function createFailingFamily() {
    const family = await server.createFamily({walletBalancePaise: 500_00});
    await saveAllowance(family);
    await sql`
      alter table ledger_transactions add constraint injected_failure
      check (child_user_id <> ${sql.lit(family.child.id)})
    `.execute(server.context.database);
    server.context.logger.level = 'silent';
    return family;
  }

  test('pays the other families', async () => {
    const failingFamily = await createFailingFamily();
    const otherFamily = await server.createFamily({walletBalancePaise: 500_00});
    await saveAllowance(otherFamily);

    await server.runJobs(buildInstant(TUESDAY, '06:00'));

    expect(await otherFamily.child.getBalance()).toBe(100_00);
    expect(await listRuns(failingFamily)).toEqual([]);
  });

  test('pays that family once the failure ends', async () => {
    const family = await createFailingFamily();
    await server.runJobs(buildInstant(TUESDAY, '06:00'));
    await server.context.database.schema
      .alterTable('ledger_transactions')
      .dropConstraint('injected_failure')
      .execute();

    await server.runJobs(buildInstant(TUESDAY, '06:01'));

    expect(await family.child.getBalance()).toBe(100_00);
  });
});
