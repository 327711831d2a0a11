import fc from 'fast-check';
import {suggestSaving} from './savingAdvice';
import {
  forecastGoal,
  getUnsavedAllowancePaise,
  simulatePaydays,
} from './savings';

fc.configureGlobal({seed: 20270301, numRuns: 300});

const ALLOWANCE = {
  amountPaise: 200_00,
  savingsPercent: 0,
  weekday: 3,
  nextRunOn: '2027-03-03',
};

function buildJars(...overridesList) {
  return overridesList.map((overrides, index) => ({
    id: String(index),
    depositOrder: index,
    isPrimary: index === 0,
    balancePaise: 0,
    targetPaise: null,
    matchPaise: 0,
    autoDepositPaise: 0,
    ...overrides,
  }));
}

function listForecasts(savingsJars, allowance = ALLOWANCE) {
  return savingsJars.map(jar => forecastGoal({savingsJars, allowance}, jar));
}

test.each([
  [200_00, 10],
  [50_00, 12],
])(
  'a ₹1,200 goal that holds %i paise and gets ₹100 has %i paydays to go',
  (balancePaise, paydayCount) => {
    expect(
      listForecasts(
        buildJars({
          balancePaise,
          targetPaise: 1_200_00,
          autoDepositPaise: 100_00,
        }),
      ),
    ).toMatchObject([{paydayCount}]);
  },
);

test('two jars that each ask for ₹150 of ₹200 fill the older one first', () => {
  const jar = {targetPaise: 450_00, autoDepositPaise: 150_00};

  expect(listForecasts(buildJars(jar, jar))).toMatchObject([
    {forecastDate: '2027-03-17'},
    {forecastDate: '2027-03-31'},
  ]);
});

test("a parent's part counts as saved", () => {
  expect(
    listForecasts(
      buildJars({
        targetPaise: 1_000_00,
        matchPaise: 800_00,
        autoDepositPaise: 100_00,
      }),
    ),
  ).toMatchObject([{paydayCount: 2}]);
});

test.each([
  ['no payday feeds it', {autoDepositPaise: 0}, {}],
  ['pocket money is paused', {}, {nextRunOn: null}],
  ['it takes over ten years', {autoDepositPaise: 1_00}, {}],
  ['it is full', {balancePaise: 1_000_00}, {}],
])('a goal has no date when %s', (_name, jar, allowance) => {
  expect(
    listForecasts(
      buildJars({targetPaise: 1_000_00, autoDepositPaise: 100_00, ...jar}),
      {...ALLOWANCE, ...allowance},
    ),
  ).toEqual([null]);
});

describe('for any jars and allowance', () => {
  const planArbitrary = fc.record({
    savingsJars: fc
      .array(
        fc.record({
          balancePaise: fc.nat(500_00),
          targetPaise: fc.option(fc.integer({min: 1_00, max: 2_000_00})),
          autoDepositPaise: fc.constantFrom(0, 30_00, 150_00),
        }),
        {minLength: 1, maxLength: 5},
      )
      .map(jars => buildJars(...jars)),
    allowance: fc
      .record({
        amountPaise: fc.integer({min: 20_00, max: 400_00}),
        savingsPercent: fc.constantFrom(0, 10, 100),
      })
      .map(rule => ({...ALLOWANCE, ...rule})),
  });

  test('a payday never saves more than it pays', () => {
    fc.assert(
      fc.property(planArbitrary, plan => {
        expect(getUnsavedAllowancePaise(plan)).toBeGreaterThanOrEqual(0);
      }),
    );
  });

  test('more money in a jar never means more paydays', () => {
    fc.assert(
      fc.property(planArbitrary, fc.nat(500_00), (plan, depositPaise) => {
        const jar = plan.savingsJars.at(-1);
        const countPaydays = balancePaise => {
          const {paydayCount, remainingPaise} = simulatePaydays(plan, {
            ...jar,
            balancePaise,
          });
          return remainingPaise > 0 ? Infinity : paydayCount;
        };

        expect(
          countPaydays(jar.balancePaise + depositPaise),
        ).toBeLessThanOrEqual(countPaydays(jar.balancePaise));
      }),
    );
  });

  test('a suggestion is within the weekly income', () => {
    fc.assert(
      fc.property(planArbitrary, fc.nat(200_00), (plan, rewardPaise) => {
        const suggestion = suggestSaving(
          plan,
          plan.savingsJars.at(-1),
          rewardPaise,
        );

        expect(suggestion?.weeklyPaise ?? 0).toBeLessThanOrEqual(
          getUnsavedAllowancePaise(plan) + rewardPaise,
        );
      }),
    );
  });
});
