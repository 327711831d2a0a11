import {formatLocalDate, formatLocalTime} from './localFormats';

test.each([
  ['en', '00:05', '12:05\u00a0am'],
  ['en', '12:00', '12:00\u00a0pm'],
  ['en', '23:59', '11:59\u00a0pm'],
  ['hi', '03:59', 'रात\u00a03:59'],
  ['hi', '06:00', 'सुबह\u00a06:00'],
  ['hi', '13:05', 'दोपहर\u00a01:05'],
  ['hi', '18:00', 'शाम\u00a06:00'],
])('in %s, %s is %s', (locale, time, expectedText) => {
  expect(formatLocalTime(locale, time)).toBe(expectedText);
});

test('a Hindi date takes its names from the catalogue, and keeps Latin digits', () => {
  expect(formatLocalDate('hi', '2027-02-01', 'dddd D MMMM YYYY')).toBe(
    'सोमवार 1\u00a0फ़रवरी 2027',
  );
});
