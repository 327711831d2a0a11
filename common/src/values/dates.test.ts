import fc from 'fast-check';
import {formatLocalDate} from '../i18n/localFormats';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getAge,
  getIndiaDate,
  getIndiaInstant,
  getIndiaTime,
  getWeekday,
  getWeekStart,
  parseTypedDate,
} from './dates';

fc.configureGlobal({seed: 1, numRuns: 500});

const instantArbitrary = fc.date({
  min: new Date('1950-01-01'),
  max: new Date('2099-01-01'),
  noInvalidDate: true,
});
const dateArbitrary = instantArbitrary.map(instant =>
  instant.toISOString().slice(0, 10),
);

describe('India time', () => {
  test('changes date at 18:30 UTC', () => {
    expect(getIndiaDate(new Date('2027-12-31T18:29:59.999Z'))).toBe(
      '2027-12-31',
    );
    expect(getIndiaDate(new Date('2027-12-31T18:30:00Z'))).toBe('2028-01-01');
  });

  test('matches the Asia/Kolkata time zone', () => {
    // The Swedish locale formats as YYYY-MM-DD HH:mm.
    const formatter = new Intl.DateTimeFormat('sv-SE', {
      timeZone: 'Asia/Kolkata',
      dateStyle: 'short',
      timeStyle: 'short',
    });

    fc.assert(
      fc.property(instantArbitrary, instant => {
        expect(`${getIndiaDate(instant)} ${getIndiaTime(instant)}`).toBe(
          formatter.format(instant),
        );
      }),
    );
  });

  test('converts a date and a time back to the same minute', () => {
    fc.assert(
      fc.property(instantArbitrary, instant => {
        const result = getIndiaInstant(
          getIndiaDate(instant),
          getIndiaTime(instant),
        );

        expect(result.getTime()).toBe(new Date(instant).setUTCSeconds(0, 0));
      }),
    );
  });
});

describe('date arithmetic', () => {
  test('counts the days that were added', () => {
    fc.assert(
      fc.property(
        dateArbitrary,
        fc.integer({min: -1_000, max: 1_000}),
        (date, dayCount) => {
          expect(countDaysBetween(date, addDays(date, dayCount))).toBe(
            dayCount,
          );
        },
      ),
    );
  });

  test('clamps an added month to its last day', () => {
    expect(addMonths('2028-01-31', 1)).toBe('2028-02-29');
  });

  test('numbers Monday 1 and Sunday 7', () => {
    expect(['2027-03-01', '2027-03-07'].map(getWeekday)).toEqual([1, 7]);
  });

  test('starts a week on the latest Monday', () => {
    fc.assert(
      fc.property(dateArbitrary, date => {
        const weekStart = getWeekStart(date);

        expect(formatLocalDate('en', weekStart, 'dddd')).toBe('Monday');
        expect([0, 1, 2, 3, 4, 5, 6]).toContain(
          countDaysBetween(weekStart, date),
        );
      }),
    );
  });

  test.each([
    ['2027-02-28', 14],
    ['2027-03-01', 15],
    ['2028-02-29', 16],
  ])('on %s, someone born on 29 February 2012 is %i', (today, age) => {
    expect(getAge('2012-02-29', today)).toBe(age);
  });
});

describe('parseTypedDate', () => {
  test.each([
    '05/03/2014',
    '5-3-2014',
    '5.3.2014',
    ' 5 3 2014 ',
    '05032014',
    '०५/०३/२०१४',
  ])('reads %j day first', text => {
    expect(parseTypedDate(text)).toBe('2014-03-05');
  });

  test('ignores the direction marks of pasted text', () => {
    expect(parseTypedDate('\u200e05/\u200e03/\u200e2014')).toBe('2014-03-05');
  });

  test.each([
    '',
    '29/02/2015',
    '31/04/2014',
    '00/03/2014',
    '03/13/2014',
    '5/3/14',
    '2014-03-05',
  ])('refuses %j', text => {
    expect(parseTypedDate(text)).toBeNull();
  });

  test('reads back every formatted date', () => {
    fc.assert(
      fc.property(dateArbitrary, date => {
        expect(parseTypedDate(formatLocalDate('en', date, 'DD/MM/YYYY'))).toBe(
          date,
        );
      }),
    );
  });
});
