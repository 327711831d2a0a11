import {addDays, isJarFull} from '@potli/common';
import fc from 'fast-check';
import {getChildOverview} from '../../../../dev/testing/features/accounts';
import {
  saveAllowance,
  WEEKDAYS,
} from '../../../../dev/testing/features/allowances';
import {
  buildInstant,
  MONDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../../dev/testing/features/dates';
import {
  createJar,
  listJars,
  setJarMatch,
} from '../../../../dev/testing/features/savings';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

let family;

beforeEach(async () => {
  family = await server.createFamily({walletBalancePaise: 10_000_00});
  await saveAllowance(family, {
    amountPaise: 200_00,
    weekday: WEEKDAYS.wednesday,
  });
});

function runPayday(index: number) {
  return server.runJobs(buildInstant(addDays(WEDNESDAY, 7 * index), '06:00'));
}

test.each([
  [MONDAY, '23:00'],
  [TUESDAY, '12:00'],
  [WEDNESDAY, '05:59'],
])(
  'an empty ₹250 goal is forecast for the second Wednesday on %s at %s',
  async (date, time) => {
    await createJar(family.child, {
      targetPaise: 250_00,
      autoDepositPaise: 200_00,
    });

    server.clock.setTime(buildInstant(date, time));

    expect((await listJars(family))[0].forecastDate).toBe('2027-03-10');
  },
);

test("a payday pays the parent's share, then the oldest jar, and no more than its amount", async () => {
  await saveAllowance(family, {
    amountPaise: 200_00,
    weekday: WEEKDAYS.wednesday,
    savingsPercent: 10,
  });
  await createJar(family.child, {autoDepositPaise: 150_00});
  await createJar(family.child, {autoDepositPaise: 150_00});
  await family.child.setBalance(500_00);

  await runPayday(0);

  expect(await getChildOverview(family)).toMatchObject({
    account: {balancePaise: 500_00},
    latestAllowanceRun: {autoDepositPaise: 180_00},
    savingsJars: [
      {balancePaise: 20_00},
      {balancePaise: 150_00},
      {balancePaise: 30_00},
    ],
  });
});

test("a deposit stops at the target less the parent's part", async () => {
  const jar = await createJar(family.child, {
    targetPaise: 250_00,
    autoDepositPaise: 200_00,
  });
  await setJarMatch(family.parent, jar, 100_00);

  await runPayday(0);

  expect(await family.child.getBalance()).toBe(50_00);
});

test.each(
  fc
    .sample(
      fc.array(
        fc.record({
          targetPaise: fc.integer({min: 1_00, max: 400_00}),
          autoDepositPaise: fc.integer({min: 60_00, max: 250_00}),
        }),
        {minLength: 2, maxLength: 4},
      ),
      {seed: 1, numRuns: 3, unbiased: true},
    )
    .map(goals => [goals]),
)(
  'real paydays fill each jar on its forecast date (sample %#)',
  async goals => {
    for (const goal of goals) {
      await createJar(family.child, goal);
    }
    const forecasts = (await listJars(family))
      .filter(jar => jar.targetPaise)
      .map(jar => [jar.id, jar.forecastDate]);
    const fillDates = {};

    for (let index = 0; index < 12; index++) {
      await runPayday(index);
      for (const jar of (await listJars(family)).filter(isJarFull)) {
        fillDates[jar.id] ??= addDays(WEDNESDAY, 7 * index);
      }
    }

    expect(fillDates).toEqual(Object.fromEntries(forecasts));
  },
);
