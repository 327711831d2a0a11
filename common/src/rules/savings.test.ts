import fc from 'fast-check';
import {addDays} from '../values/dates';
import {
  applyJarMove,
  forecastGoalDate,
  getProgressPercent,
  getWeeklySavingPaise,
  suggestExtraSavingPaise,
  suggestWeeklySavingPaise,
  type SavingsProgress,
} from './savings';

fc.configureGlobal({seed: 20270301, numRuns: 500});

const TODAY = '2027-03-01';
const MAX_DATE = '9999-12-31';

function buildJar(overrides: Partial<SavingsProgress>): SavingsProgress {
  return {
    balancePaise: 0,
    targetPaise: 100_00,
    recentNetDepositsPaise: 0,
    allowanceSharePaise: 0,
    ...overrides,
  };
}

const unfinishedJarArbitrary = fc.record({
  balancePaise: fc.integer({min: 100_00, max: 999_99}),
  targetPaise: fc.integer({min: 1_000_00, max: 20_000_00}),
  recentNetDepositsPaise: fc.integer({min: -1_000_00, max: 1_000_00}),
  allowanceSharePaise: fc.nat(200_00),
});

test.each([
  {balancePaise: 99_99, targetPaise: 100_00, expected: 99},
  {balancePaise: 110_00, targetPaise: 100_00, expected: 100},
  {balancePaise: 10_00, targetPaise: null, expected: 0},
])(
  '$balancePaise paise of a target of $targetPaise is $expected percent',
  ({expected, ...jar}) => {
    expect(getProgressPercent(buildJar(jar))).toBe(expected);
  },
);

test.each([
  {recentNetDepositsPaise: 100_00, allowanceSharePaise: 10_00, expected: 25_00},
  {recentNetDepositsPaise: 100_00, allowanceSharePaise: 30_00, expected: 30_00},
  {recentNetDepositsPaise: -100_00, allowanceSharePaise: 0, expected: 0},
])(
  'net deposits of $recentNetDepositsPaise and a share of $allowanceSharePaise save $expected paise a week',
  ({expected, ...jar}) => {
    expect(getWeeklySavingPaise(buildJar(jar))).toBe(expected);
  },
);

describe('forecastGoalDate', () => {
  test('divides what is left by the weekly saving', () => {
    const jar = buildJar({balancePaise: 40_00, allowanceSharePaise: 20_00});

    expect(forecastGoalDate(jar, TODAY)).toBe('2027-03-22');
  });

  test('rounds up to a whole day', () => {
    const jar = buildJar({balancePaise: 99_99, allowanceSharePaise: 20_00});

    expect(forecastGoalDate(jar, TODAY)).toBe('2027-03-02');
  });

  test.each([
    ['no saving', {}],
    ['no target', {targetPaise: null, allowanceSharePaise: 10_00}],
    ['a reached target', {balancePaise: 100_00, allowanceSharePaise: 10_00}],
    ['over ten years to go', {allowanceSharePaise: 1}],
  ])('returns null for a jar with %s', (_name, jar) => {
    expect(forecastGoalDate(buildJar(jar), TODAY)).toBeNull();
  });

  test('is never earlier after a withdrawal', () => {
    fc.assert(
      fc.property(
        unfinishedJarArbitrary,
        fc.nat(100_00),
        (jar, amountPaise) => {
          const dateBefore = forecastGoalDate(jar, TODAY) ?? MAX_DATE;

          const dateAfter =
            forecastGoalDate(applyJarMove(jar, -amountPaise), TODAY) ??
            MAX_DATE;

          expect(dateAfter >= dateBefore).toBe(true);
        },
      ),
    );
  });
});

test('the suggested weekly saving is a multiple of ₹10 that reaches the target in twelve weeks', () => {
  fc.assert(
    fc.property(unfinishedJarArbitrary, jar => {
      const weeklyPaise = suggestWeeklySavingPaise(jar);

      const date = forecastGoalDate(jar, TODAY, weeklyPaise) ?? MAX_DATE;
      expect(weeklyPaise % 10_00).toBe(0);
      expect(date <= addDays(TODAY, 12 * 7)).toBe(true);
    }),
  );
});

test('the suggested increase is a quarter of the weekly saving, rounded up to ₹10', () => {
  const jar = buildJar({allowanceSharePaise: 100_00});

  expect(suggestExtraSavingPaise(jar)).toBe(30_00);
});
