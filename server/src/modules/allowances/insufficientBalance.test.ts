import {addChild, type TestFamily} from '../../../../dev/client/testFamilies';
import {countStatuses} from '../../../../dev/testing/concurrentRequests';
import {
  getChildOverview,
  listNotificationValues,
} from '../../../../dev/testing/features/accounts';
import {
  listRuns,
  saveAllowance,
  WEEKDAYS,
} from '../../../../dev/testing/features/allowances';
import {
  buildInstant,
  MONDAY,
  NEXT_MONDAY,
  NEXT_TUESDAY,
  TUESDAY,
} from '../../../../dev/testing/features/dates';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

describe('a run that the wallet does not cover', () => {
  test('is skipped until the next week', async () => {
    const family = await server.createFamily({walletBalancePaise: 50_00});

    const allowance = await saveAllowance(family, {
      amountPaise: 100_00,
      weekday: WEEKDAYS.monday,
    });

    expect(allowance.nextRunOn).toBe(NEXT_MONDAY);
    expect(await family.parent.getBalance()).toBe(50_00);
  });

  test('is reported to the parent with the reason', async () => {
    const family = await server.createFamily({walletBalancePaise: 50_00});

    await saveAllowance(family, {
      amountPaise: 100_00,
      weekday: WEEKDAYS.monday,
    });

    expect(
      await listNotificationValues(family.parent, 'allowance_skipped'),
    ).toEqual([
      {amountPaise: 100_00, dueOn: MONDAY, skipReason: 'insufficient_balance'},
    ]);
  });

  test('is reported to the child without the reason', async () => {
    const family = await server.createFamily({walletBalancePaise: 50_00});

    await saveAllowance(family, {weekday: WEEKDAYS.monday});

    expect(
      await listNotificationValues(family.child, 'allowance_delayed'),
    ).toEqual([{amountPaise: 100_00, dueOn: MONDAY}]);
    expect(JSON.stringify(await family.child.getMe())).not.toMatch(
      /insufficient_balance|shortfall/,
    );
  });

  test("belongs to the newer rule, whatever the children's order", async () => {
    const {parent, child} = await server.createFamily({
      walletBalancePaise: 150_00,
    });
    const sibling = await addChild(parent);
    await saveAllowance({parent, child: sibling}, {amountPaise: 100_00});
    await saveAllowance({parent, child}, {amountPaise: 100_00});
    await saveAllowance({parent, child: sibling}, {amountPaise: 120_00});

    await server.runJobs(buildInstant(TUESDAY, '06:00'));

    expect(await sibling.getBalance()).toBe(120_00);
    expect(await child.getBalance()).toBe(0);
  });

  test("does not block a sibling's smaller run", async () => {
    const {parent, child} = await server.createFamily({
      walletBalancePaise: 50_00,
    });
    const sibling = await addChild(parent);
    await saveAllowance({parent, child}, {amountPaise: 50_01});
    await saveAllowance({parent, child: sibling}, {amountPaise: 50_00});

    await server.runJobs(buildInstant(TUESDAY, '06:00'));

    expect(await child.getBalance()).toBe(0);
    expect(await sibling.getBalance()).toBe(50_00);
  });
});

describe('a skipped run', () => {
  async function createSkippedRun(savingsPercent = 0) {
    const family = await server.createFamily({walletBalancePaise: 0});
    await saveAllowance(family, {weekday: WEEKDAYS.monday, savingsPercent});
    const [run] = await listRuns(family);
    return {...family, paymentPath: `/allowance-runs/${run?.id}/pay`};
  }

  test('is not paid automatically when the wallet is funded', async () => {
    const {parent, child} = await createSkippedRun();
    await parent.setBalance(500_00);

    await server.runJobs(buildInstant(NEXT_MONDAY, '06:00'));

    expect(await listRuns({parent, child})).toMatchObject([
      {dueOn: NEXT_MONDAY, status: 'paid'},
      {dueOn: MONDAY, status: 'skipped'},
    ]);
    expect(await child.getBalance()).toBe(100_00);
  });

  test('is paid once by concurrent requests with different keys', async () => {
    const {parent, child, paymentPath} = await createSkippedRun();
    await parent.setBalance(500_00);

    const responses = await Promise.all([
      parent.post(paymentPath),
      parent.post(paymentPath),
    ]);

    expect(countStatuses(responses)).toEqual({200: 1, 409: 1});
    expect(await child.getBalance()).toBe(100_00);
  });

  test('is paid with its stored amount and share after the rule changes', async () => {
    const {paymentPath, ...family} = await createSkippedRun(20);
    await saveAllowance(family, {amountPaise: 300_00, savingsPercent: 50});
    await family.parent.setBalance(500_00);

    await family.parent.post(paymentPath);

    expect(await getChildOverview(family)).toMatchObject({
      account: {balancePaise: 80_00},
      savingsJars: [{balancePaise: 20_00}],
    });
  });

  test('stays payable when its payment is refused for a shortfall', async () => {
    const {parent, paymentPath} = await createSkippedRun();
    await parent.setBalance(99_99);

    const response = await parent.post(paymentPath);

    expect(response).toMatchObject({
      status: 422,
      body: {code: 'insufficient_balance', shortfallPaise: 1},
    });
    expect(
      (await parent.getMe()).parentOverview?.skippedAllowanceRuns,
    ).toMatchObject([{dueOn: MONDAY}]);
  });
});

describe('the shortfall warning', () => {
  function listWarnings({parent}: TestFamily) {
    return listNotificationValues(parent, 'allowance_shortfall');
  }

  test('is not sent before 18:00 on the previous day', async () => {
    const family = await server.createFamily({walletBalancePaise: 30_00});
    await saveAllowance(family);

    await server.runJobs(buildInstant(MONDAY, '17:59:59'));

    expect(await listWarnings(family)).toEqual([]);
  });

  test("totals only tomorrow's runs of all children", async () => {
    const family = await server.createFamily({walletBalancePaise: 30_00});
    const {parent} = family;
    await saveAllowance(family, {amountPaise: 100_00});
    await saveAllowance(
      {parent, child: await addChild(parent)},
      {amountPaise: 50_00},
    );
    await saveAllowance(
      {parent, child: await addChild(parent)},
      {weekday: WEEKDAYS.wednesday},
    );

    await server.runJobs(buildInstant(MONDAY, '18:00'));

    expect(await listWarnings(family)).toEqual([
      {dueOn: TUESDAY, shortfallPaise: 120_00},
    ]);
  });

  test('is sent once for each run', async () => {
    const family = await server.createFamily({walletBalancePaise: 30_00});
    await saveAllowance(family);

    await server.runJobs(buildInstant(MONDAY, '18:00'));
    await server.runJobs(buildInstant(MONDAY, '18:01'));
    await server.runJobs(buildInstant(NEXT_MONDAY, '18:00'));

    expect(await listWarnings(family)).toMatchObject([
      {dueOn: NEXT_TUESDAY},
      {dueOn: TUESDAY},
    ]);
  });

  test('is not sent when the wallet covers the run exactly', async () => {
    const family = await server.createFamily({walletBalancePaise: 100_00});
    await saveAllowance(family, {amountPaise: 100_00});

    await server.runJobs(buildInstant(MONDAY, '18:00'));

    expect(await listWarnings(family)).toEqual([]);
  });

  test('is sent when the amount is raised above the balance after 18:00', async () => {
    const family = await server.createFamily({walletBalancePaise: 100_00});
    await saveAllowance(family, {amountPaise: 100_00});
    await server.runJobs(buildInstant(MONDAY, '20:00'));

    await saveAllowance(family, {amountPaise: 150_00});
    await server.runJobs();

    expect(await listWarnings(family)).toEqual([
      {dueOn: TUESDAY, shortfallPaise: 50_00},
    ]);
  });

  test('is not sent after downtime that outlasts the run', async () => {
    const family = await server.createFamily({walletBalancePaise: 30_00});
    await saveAllowance(family);

    await server.runJobs(buildInstant(TUESDAY, '09:00'));

    expect(await listWarnings(family)).toEqual([]);
  });
});
