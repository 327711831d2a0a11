import {normalizeDigits, removeSeparators} from './digits';

test.each([
  'deva',
  'beng',
  'guru',
  'gujr',
  'orya',
  'tamldec',
  'telu',
  'knda',
  'mlym',
])('converts the digits of the %s numbering system', numberingSystem => {
  const text = (1234567890).toLocaleString('en', {
    numberingSystem,
    useGrouping: false,
  });

  expect(text).not.toMatch(/\d/);
  expect(normalizeDigits(text)).toBe('1234567890');
});

test('removes spaces, dashes and direction marks from a code', () => {
  expect(removeSeparators('\u202aAB 12-CD\u00a0३४–5\u202c')).toBe('AB12CD345');
});
