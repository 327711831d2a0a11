import {recordServerTime} from '../services/api/serverTime';
import {
  getAmountText,
  getTypedPaise,
  optionalRupeesTextSchema,
} from './amountText';
import {createDobSchema} from './dobSchema';
import {formatCardNumber, maskDate, maskExpiry} from './inputMasks';

/** Applies `maskText` after each character, as a field does while the user types. */
function typeWithMask(maskText, characters) {
  return [...characters].reduce(
    (text, character) => maskText(text + character),
    '',
  );
}

describe('amounts', () => {
  test.each([
    ['19.99', 19_99],
    ['₹1,00,000', 1_00_000_00],
    ['', 0],
    ['1.234', 0],
    ['-5', 0],
    ['200000.01', 0],
  ])('%j previews as %d paise', (text, expected) => {
    expect(getTypedPaise(text)).toBe(expected);
  });

  test.each([1, 10_30, 1_99_999_99])(
    'the initial text of %d paise parses back',
    amountPaise => {
      expect(getTypedPaise(getAmountText(amountPaise))).toBe(amountPaise);
    },
  );

  test('a digit can be added to a filled amount', () => {
    expect(getTypedPaise(`${getAmountText(1_000_00)}0`)).toBe(10_000_00);
  });

  test('a blank optional amount is null', () => {
    expect(optionalRupeesTextSchema.parse('  ')).toBeNull();
  });
});

describe('masks', () => {
  test.each([
    ['15081985', '15/08/1985'],
    ['15/08/1985', '15/08/1985'],
    ['5/8/1985', '5/8/1985'],
  ])('the date %s, typed or pasted, is %s', (text, expected) => {
    expect(typeWithMask(maskDate, text)).toBe(expected);
    expect(maskDate(text)).toBe(expected);
  });

  test.each(['1508/1985', '15/081985'])(
    'the inner slash that is missing from %s comes back',
    text => {
      expect(maskDate(text)).toBe('15/08/1985');
    },
  );

  test('a deleted final slash is not inserted again', () => {
    expect(maskDate('15/08')).toBe('15/08');
  });

  test.each([
    ['1230', '12/30'],
    ['430', '04/30'],
    ['01/30', '01/30'],
  ])('the typed expiry %s is %s', (text, expected) => {
    expect(typeWithMask(maskExpiry, text)).toBe(expected);
  });

  test('a card number is grouped in fours', () => {
    expect(formatCardNumber('4111-111111111111')).toBe('4111 1111 1111 1111');
  });
});

test.each([
  ['child', '01/03/2017', true],
  ['child', '02/03/2017', false],
  ['child', '02/03/2009', true],
  ['child', '01/03/2009', false],
  ['parent', '01/03/2009', true],
  ['parent', '02/03/2009', false],
  ['parent', '31/02/1985', false],
])('on 1 March 2027, a %s born on %s is valid: %s', (role, text, isValid) => {
  recordServerTime('2027-03-01T00:10:00+05:30');

  expect(createDobSchema(role).safeParse(text).success).toBe(isValid);
});
