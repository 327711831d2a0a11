import fc from 'fast-check';
import {ALL_WEEKDAYS} from '../schemas/tasks';
import {
  addDays,
  DAY_MS,
  getIndiaTime,
  getWeekday,
  listDates,
} from '../values/dates';
import {
  getEarliestDueDate,
  getNextOccurrenceDate,
  getResubmissionDeadline,
  getTaskDeadline,
} from './tasks';

fc.configureGlobal({seed: 20270301, numRuns: 500});

const instantArbitrary = fc.date({
  min: new Date('2026-01-02'),
  max: new Date('2036-01-01'),
  noInvalidDate: true,
});

test('a task due at 23:59 expires at midnight India time', () => {
  expect(getTaskDeadline('2027-03-01', '23:59')).toEqual(
    new Date('2027-03-02T00:00+05:30'),
  );
});

test.each([
  ['2027-03-01T00:00:00+05:30', '2027-03-01'],
  ['2027-03-01T18:00:59+05:30', '2027-03-01'],
  ['2027-03-01T18:01:00+05:30', '2027-03-02'],
])(
  'a daily task due at 18:00 and created at %s starts on %s',
  (now, expected) => {
    expect(getEarliestDueDate('18:00', new Date(now))).toBe(expected);
  },
);

test("a daily task's first deadline is within the next 24 hours", () => {
  fc.assert(
    fc.property(
      instantArbitrary,
      instantArbitrary.map(getIndiaTime),
      (now, dueTime) => {
        const deadline = getTaskDeadline(
          getEarliestDueDate(dueTime, now),
          dueTime,
        );

        const remainingMs = deadline.getTime() - now.getTime();
        expect(remainingMs).toBeGreaterThan(0);
        expect(remainingMs).toBeLessThanOrEqual(DAY_MS);
      },
    ),
  );
});

test('an overdue task can be resubmitted until the second midnight after its rejection', () => {
  const task = {occurrenceDate: '2026-01-01', dueTime: '18:00'};
  fc.assert(
    fc.property(instantArbitrary, rejectedAt => {
      const deadline = getResubmissionDeadline(task, rejectedAt);

      const remainingMs = deadline.getTime() - rejectedAt.getTime();
      expect(getIndiaTime(deadline)).toBe('00:00');
      expect(remainingMs).toBeGreaterThan(DAY_MS);
      expect(remainingMs).toBeLessThanOrEqual(2 * DAY_MS);
    }),
  );
});

test('a rejection does not shorten the deadline of a task that is due later', () => {
  const task = {occurrenceDate: '2027-03-10', dueTime: '18:00'};

  const deadline = getResubmissionDeadline(
    task,
    new Date('2027-03-01T19:00+05:30'),
  );

  expect(deadline).toEqual(new Date('2027-03-10T18:01+05:30'));
});

test('the next occurrence is the first date that has a chosen weekday and is not paused', () => {
  const dateArbitrary = fc
    .nat(60)
    .map(dayCount => addDays('2027-03-01', dayCount));
  fc.assert(
    fc.property(
      fc.subarray(ALL_WEEKDAYS, {minLength: 1}),
      dateArbitrary,
      dateArbitrary,
      fc.nat(20),
      (weekdays, firstDate, startsOn, dayCount) => {
        const pausedDates = listDates(startsOn, dayCount + 1);
        const expectedDate = listDates(firstDate, 40).find(
          date =>
            weekdays.includes(getWeekday(date)) && !pausedDates.includes(date),
        );
        expect(
          getNextOccurrenceDate(
            {weekdays, pause: {startsOn, endsOn: pausedDates.at(-1)}},
            firstDate,
          ),
        ).toBe(expectedDate);
      },
    ),
  );
});
