import fc from 'fast-check';
import {formatPhone, normalizePhone} from './phone';

test.each([
  '9876543210',
  '098765 43210',
  '+91-98765-43210',
  '919876543210',
  '0091 98765 43210',
  '(+91) 98765.43210',
  '९८७६५४३२१०',
])('normalizes %j', text => {
  expect(normalizePhone(text)).toBe('+919876543210');
});

test('keeps the leading 91 of a ten-digit number', () => {
  expect(normalizePhone('9198765432')).toBe('+919198765432');
});

test.each([
  '',
  '987654321',
  '98765432101',
  '5876543210',
  '011 2345 6789',
  '+1 9876543210',
  '+9876543210',
  '+9198765432',
  '98765abcde',
])('refuses %j, which is not an Indian mobile number', text => {
  expect(normalizePhone(text)).toBeNull();
});

test('formats a number in two groups of five', () => {
  expect(formatPhone('+919876543210')).toBe('+91\u00a098765\u00a043210');
});

test('reads back every formatted number', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 6_000_000_000, max: 9_999_999_999}),
      digits => {
        expect(normalizePhone(formatPhone(`+91${digits}`))).toBe(
          `+91${digits}`,
        );
      },
    ),
    {seed: 1},
  );
});
