import {
  calculateTotals,
  sumBy,
  type Budget,
  type SpendingCalendar,
  type SpendingSummary,
} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {addChild, type TestFamily} from '../../../../dev/client/testFamilies';
import {
  getChildOverview,
  listLedgerEntries,
} from '../../../../dev/testing/features/accounts';
import {saveAllowance} from '../../../../dev/testing/features/allowances';
import {CardEventClient} from '../../../../dev/testing/features/cards';
import {
  buildInstant,
  MONDAY,
  NEXT_MONDAY,
  SUNDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../../dev/testing/features/dates';
import {MetalTradeClient} from '../../../../dev/testing/features/metals';
import {
  createJar,
  depositIntoJar,
  withdrawFromJar,
} from '../../../../dev/testing/features/savings';
import {
  approveTask,
  createSubmittedTask,
} from '../../../../dev/testing/features/tasks';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
const issuer = new CardEventClient(server);
const metals = new MetalTradeClient(server);

async function getReports(family: TestFamily, month = '2027-03') {
  const {parent, child} = family;
  const query = `childUserId=${child.id}`;
  const [{weekTotals}, {weeks}, {days}, {categories}] = await Promise.all([
    getChildOverview(family),
    requireSuccess(parent.get<SpendingSummary>(`/spending-summary?${query}`)),
    requireSuccess(
      parent.get<SpendingCalendar>(
        `/spending-calendar?${query}&month=${month}`,
      ),
    ),
    requireSuccess(parent.get<Budget>(`/budget?${query}`)),
  ]);
  const budgetSpentPaise = sumBy(categories, ({spentPaise}) => spentPaise);
  return {weekTotals, weeks, days, budgetSpentPaise};
}

describe('a week with every ledger kind', () => {
  async function createActiveFamily() {
    const family = await server.createFamily({walletBalancePaise: 1_000_00});
    const {parent, child} = family;
    const childUserId = child.id;
    await parent.post('/transfers', {childUserId, amountPaise: 400_00});
    await parent.post('/return-transfers', {childUserId, amountPaise: 50_00});
    await approveTask(
      family,
      await createSubmittedTask(family, {rewardPaise: 20_00}),
    );
    const payment = await issuer.authorizePayment(child, 80_00);

    await saveAllowance(family, {amountPaise: 100_00, savingsPercent: 10});
    await server.runJobs(buildInstant(TUESDAY, '06:00'));
    await issuer.capturePayment(payment, 70_00);
    const jar = await depositIntoJar(child, await createJar(child), 60_00);
    await withdrawFromJar(child, jar, 15_00);

    server.clock.setTime(buildInstant(WEDNESDAY, '00:10'));
    // The purchase costs ₹72.10 with GST, and the sale pays ₹34.
    await metals.completeTrade(child, {side: 'buy', milligrams: 10});
    await metals.completeTrade(child, {side: 'sell', milligrams: 5});
    await issuer.refundPayment(payment, 25_00);
    await issuer.authorizePayment(child, 30_00);
    return family;
  }

  test('has the totals of its ledger rows in every report', async () => {
    const family = await createActiveFamily();

    const {weekTotals, weeks, budgetSpentPaise} = await getReports(family);

    const expected = {
      earnedPaise: 470_00,
      savedPaise: 93_10,
      spentPaise: 75_00,
    };
    expect(
      calculateTotals(await listLedgerEntries(family.child)),
    ).toMatchObject(expected);
    expect(weekTotals).toMatchObject(expected);
    expect(weeks.at(-1)).toMatchObject(expected);
    expect(budgetSpentPaise).toBe(expected.spentPaise);
  });

  test('separates money in, money out and savings in the calendar', async () => {
    const family = await createActiveFamily();

    const {days} = await getReports(family);

    expect(days).toMatchObject([
      {date: MONDAY, inPaise: 420_00, outPaise: 130_00, savedPaise: 0},
      {date: TUESDAY, inPaise: 110_00, outPaise: 0, savedPaise: 55_00},
      {date: WEDNESDAY, inPaise: 25_00, outPaise: 30_00, savedPaise: 38_10},
    ]);
  });

  test("has calendar days that agree with each date's ledger rows", async () => {
    const family = await createActiveFamily();

    const {days} = await getReports(family);

    expect(days).toHaveLength(3);
    for (const {date, inPaise, outPaise, savedPaise} of days) {
      const entries = await listLedgerEntries(family.child, {date});
      expect(inPaise - outPaise - savedPaise).toBe(
        sumBy(entries, entry => entry.amountPaise),
      );
    }
  });
});

test('counts declined and reversed payments and failed trades in no total', async () => {
  const {parent, child} = await server.createFamily({
    childBalancePaise: 100_00,
  });
  server.clock.setTime(buildInstant(TUESDAY));
  await issuer.authorizePayment(child, 100_01);
  await issuer.reversePayment(await issuer.authorizePayment(child, 60_00));
  const {body: trade} = await metals.placeOrder(child, {
    side: 'buy',
    amountPaise: 50_00,
  });
  await requireSuccess(metals.settleTrade(trade, 'failed'));

  const {weekTotals, weeks, budgetSpentPaise} = await getReports({
    parent,
    child,
  });

  const expected = {earnedPaise: 0, savedPaise: 0, spentPaise: 0};
  expect(weekTotals).toMatchObject(expected);
  expect(weeks.at(-1)).toMatchObject(expected);
  expect(budgetSpentPaise).toBe(0);
});

test('does not count a jar deposit as spending', async () => {
  const family = await server.createFamily({childBalancePaise: 1_000_00});
  await depositIntoJar(family.child, await createJar(family.child), 300_00);

  const reports = await getReports(family);

  expect(reports).toMatchObject({
    weekTotals: {savedPaise: 300_00, spentPaise: 0},
    days: [{outPaise: 0}],
    budgetSpentPaise: 0,
  });
  expect((await getChildOverview(family)).spendableTodayPaise).toBe(500_00);
});

test("excludes a sibling's payments", async () => {
  const {parent, child} = await server.createFamily({
    childBalancePaise: 100_00,
  });
  const sibling = await addChild(parent);
  await issuer.makePayment(child, 60_00);

  const reports = await getReports({parent, child: sibling});

  expect(reports).toMatchObject({weekTotals: {spentPaise: 0}, days: []});
});

test('starts a week on Monday at 00:00 India time', async () => {
  const family = await server.createFamily({childBalancePaise: 100_00});
  server.clock.setTime(buildInstant(SUNDAY, '23:59:59'));
  await issuer.makePayment(family.child, 10_00);
  server.clock.setTime(buildInstant(NEXT_MONDAY));
  await issuer.makePayment(family.child, 20_00);

  const {weekTotals, weeks} = await getReports(family);

  expect(weekTotals.spentPaise).toBe(20_00);
  expect(weeks.slice(-2)).toMatchObject([
    {weekStart: MONDAY, spentPaise: 10_00},
    {weekStart: NEXT_MONDAY, spentPaise: 20_00},
  ]);
});

test('summarizes eight weeks, including those with no activity', async () => {
  const family = await server.createFamily({childBalancePaise: 100_00});
  await issuer.makePayment(family.child, 10_00);
  server.clock.setTime(buildInstant('2027-04-25', '23:59'));

  const {weeks} = await getReports(family);

  expect(weeks.map(week => week.spentPaise)).toEqual([
    10_00, 0, 0, 0, 0, 0, 0, 0,
  ]);
});

test('ends a calendar month at midnight India time', async () => {
  const family = await server.createFamily({childBalancePaise: 100_00});
  server.clock.setTime(buildInstant('2027-03-31', '23:59:59'));
  await issuer.makePayment(family.child, 10_00);
  server.clock.setTime(buildInstant('2027-04-01'));
  await issuer.makePayment(family.child, 20_00);

  const march = await getReports(family, '2027-03');
  const april = await getReports(family, '2027-04');

  expect(march.days.at(-1)).toMatchObject({
    date: '2027-03-31',
    outPaise: 10_00,
  });
  expect(april.days).toMatchObject([{date: '2027-04-01', outPaise: 20_00}]);
});
