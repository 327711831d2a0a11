import fc from 'fast-check';
import {addDays, getWeekday, getWeekStart} from '../values/dates';
import {
  getLatestDueDate,
  getMonthlyCostPaise,
  getNextRunDate,
  getSavingsSharePaise,
  listRunDates,
} from './allowances';

fc.configureGlobal({seed: 20270301, numRuns: 500});

describe('getNextRunDate', () => {
  test.each([
    ['includes today', 1, '2027-03-01', null, '2027-03-01'],
    ['wraps from Friday to Wednesday', 3, '2027-03-05', null, '2027-03-10'],
    ['skips a week with a run', 7, '2027-03-01', '2027-03-01', '2027-03-14'],
    ['starts a week on Monday', 1, '2027-03-07', '2027-03-07', '2027-03-08'],
    ['spans the new year', 6, '2027-01-01', '2026-12-28', '2027-01-09'],
  ])('%s', (_name, weekday, today, lastRunOn, expected) => {
    expect(getNextRunDate(weekday, today, lastRunOn)).toBe(expected);
  });

  test('equals a day-by-day search for the weekday in a week with no run', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: 7}),
        fc.nat(3_000),
        fc.nat(14),
        (weekday, dayIndex, elapsedDayCount) => {
          const lastRunOn = addDays('2026-01-01', dayIndex);
          const today = addDays(lastRunOn, elapsedDayCount);
          const dates = Array.from({length: 14}, (_, index) =>
            addDays(today, index),
          );

          const nextRunOn = getNextRunDate(weekday, today, lastRunOn);

          expect(nextRunOn).toBe(
            dates.find(
              date =>
                getWeekday(date) === weekday && getWeekStart(date) > lastRunOn,
            ),
          );
        },
      ),
    );
  });
});

test.each([
  ['2027-03-01T00:00:00+05:30', '2027-02-28'],
  ['2027-03-01T05:59:59+05:30', '2027-02-28'],
  ['2027-03-01T06:00:00+05:30', '2027-03-01'],
  ['2027-03-01T23:59:59+05:30', '2027-03-01'],
])('the latest due date at %s is %s', (instant, expected) => {
  expect(getLatestDueDate(new Date(instant))).toBe(expected);
});

test('listRunDates keeps the weekday across a US daylight saving change', () => {
  expect(listRunDates(7, '2027-03-07', '2027-03-21')).toEqual([
    '2027-03-07',
    '2027-03-14',
    '2027-03-21',
  ]);
});

test('the savings share is rounded down to the paisa', () => {
  fc.assert(
    fc.property(fc.nat(2_00_000_00), fc.nat(100), (amountPaise, percent) => {
      const sharePaise = getSavingsSharePaise(amountPaise, percent);

      expect(sharePaise * 100).toBeLessThanOrEqual(amountPaise * percent);
      expect((sharePaise + 1) * 100).toBeGreaterThan(amountPaise * percent);
    }),
  );
});

test('the monthly cost is a twelfth of 52 weeks, to the nearest rupee', () => {
  expect(getMonthlyCostPaise(100_00)).toBe(433_00);
  expect(getMonthlyCostPaise(200_00)).toBe(867_00);
});
