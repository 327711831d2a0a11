import fc from 'fast-check';
import {describeRefusal} from '../i18n/messages';
import {formatRupees, formatSignedRupees, parseRupees} from './money';

fc.configureGlobal({seed: 1, numRuns: 500});

const paiseArbitrary = fc.oneof(
  fc.integer({min: 1, max: 2_00_000_00}),
  fc.integer({min: 1, max: Number.MAX_SAFE_INTEGER}),
);

describe('parseRupees', () => {
  test.each([
    ['19.99', 19_99],
    ['4,444', 4_444_00],
    ['₹1,00,000', 1_00_000_00],
    ['100,000', 1_00_000_00],
    ['Rs. 50', 50_00],
    ['Rs.50/-', 50_00],
    ['INR 50', 50_00],
    [' 50 ', 50_00],
    ['50.', 50_00],
    ['.5', 50],
    ['0.01', 1],
    ['५०.२५', 50_25],
  ])('reads %j as %i paise', (text, value) => {
    expect(parseRupees(text)).toEqual({isValid: true, value});
  });

  test('ignores the direction marks of pasted text', () => {
    expect(parseRupees('\u202a ₹\u200e50 \u202c')).toEqual({
      isValid: true,
      value: 50_00,
    });
  });

  test.each([
    ['12,34', 'comma'],
    ['0,500', 'comma'],
    ['1.234', '2 digits after the dot'],
    ['1e3', 'digits only'],
    ['5 0', 'digits only'],
    ['1.2.3', 'digits only'],
    ['-5', 'negative'],
    ['₹-5', 'negative'],
    ['0', 'more than zero'],
    ['', 'Enter an amount'],
    ['₹', 'Enter an amount'],
    ['99999999999999999', 'too large'],
  ])('refuses %j with the cause %j', (text, cause) => {
    const {isValid, refusal} = parseRupees(text);

    expect(isValid).toBe(false);
    expect(describeRefusal('en', refusal)).toContain(cause);
  });

  test('reads back every formatted amount', () => {
    fc.assert(
      fc.property(paiseArbitrary, value => {
        expect(parseRupees(formatRupees(value))).toEqual({
          isValid: true,
          value,
        });
      }),
    );
  });

  test('refuses every formatted negative amount', () => {
    fc.assert(
      fc.property(paiseArbitrary, value => {
        expect(parseRupees(formatRupees(-value)).isValid).toBe(false);
      }),
    );
  });
});

describe('formatRupees', () => {
  test.each([
    [0, '₹0'],
    [-0, '₹0'],
    [5, '₹0.05'],
    [10_30, '₹10.30'],
    [1_00_000_00, '₹1,00,000'],
    [-1_000_00, '−₹1,000'],
  ])('formats %i paise as %s', (amountPaise, text) => {
    expect(formatRupees(amountPaise)).toBe(text);
  });

  test('groups digits as the en-IN locale does', () => {
    fc.assert(
      fc.property(fc.nat(), rupees => {
        expect(formatRupees(rupees * 100)).toBe(
          `₹${rupees.toLocaleString('en-IN')}`,
        );
      }),
    );
  });
});

test('formatSignedRupees signs every amount except zero', () => {
  expect([5_00, 0, -5_00].map(formatSignedRupees)).toEqual([
    '+₹5',
    '₹0',
    '−₹5',
  ]);
});
