import fc from 'fast-check';
import {multiplyAndDivide, sumBy, type Rounding} from './arithmetic';

/** Checks `result * divisor - value * multiplier`, including products above 2^53. */
function assertRoundingError(
  rounding: Rounding,
  isWithinBounds: (error: bigint, divisor: bigint) => boolean,
) {
  const operandsArbitrary = fc.oneof(
    fc.tuple(fc.nat(100), fc.nat(100), fc.integer({min: 1, max: 10})),
    fc.tuple(fc.nat(), fc.nat(), fc.integer({min: 1_000})),
  );
  fc.assert(
    fc.property(operandsArbitrary, ([value, multiplier, divisor]) => {
      const result = multiplyAndDivide(value, multiplier, divisor, rounding);
      const error =
        BigInt(result) * BigInt(divisor) - BigInt(value) * BigInt(multiplier);
      return isWithinBounds(error, BigInt(divisor));
    }),
    {seed: 1, numRuns: 1_000},
  );
}

describe('multiplyAndDivide', () => {
  test('rounds down by less than one', () => {
    assertRoundingError(
      'down',
      (error, divisor) => -divisor < error && error <= 0n,
    );
  });

  test('rounds up by less than one', () => {
    assertRoundingError(
      'up',
      (error, divisor) => error >= 0n && error < divisor,
    );
  });

  test('rounds to the nearest integer, and a half up', () => {
    assertRoundingError(
      'nearest',
      (error, divisor) => -divisor < 2n * error && 2n * error <= divisor,
    );
  });
});

test.each([
  {words: [], total: 0},
  {words: ['a', 'bcd'], total: 4},
])('sumBy totals the lengths of $words as $total', ({words, total}) => {
  expect(sumBy(words, word => word.length)).toBe(total);
});
