import fc from 'fast-check';
import {formatLocalGrams} from '../i18n/localFormats';
import {describeRefusal} from '../i18n/messages';
import type {MetalOrder, TradeSide} from '../schemas/metals';
import {MAX_AMOUNT_PAISE} from '../values/money';
import {parseGrams} from '../values/weights';
import {
  calculateTrade,
  findLargestPurchasePaise,
  getTradeSizeRefusal,
  suggestPurchasePaise,
} from './metals';

fc.configureGlobal({seed: 20270301, numRuns: 1_000});

const priceArbitrary = fc.oneof(
  fc.integer({min: 1_00, max: 300_00}),
  fc.integer({min: 1_000_00, max: 20_000_00}),
);
const sizeUnitArbitrary = fc.constantFrom('paise', 'milligrams');

/** Prices an order with no spread, which is the case most likely to create money. */
function priceOrder(
  side: TradeSide,
  size: number,
  sizeUnit: MetalOrder['sizeUnit'],
  perGramPaise: number,
  heldMilligrams = Number.MAX_SAFE_INTEGER,
) {
  const prices = {
    buyPerGramPaise: perGramPaise,
    sellPerGramPaise: perGramPaise,
  };
  const amounts = calculateTrade(
    {metal: 'gold', side, size, sizeUnit},
    prices,
    heldMilligrams,
  );
  const refusal = getTradeSizeRefusal(side, amounts, prices, heldMilligrams);
  return {...amounts, error: refusal && describeRefusal('en', refusal)};
}

describe('calculateTrade', () => {
  test('charges the entered rupees and rounds the milligrams down', () => {
    expect(priceOrder('buy', 13_99, 'paise', 7_000_00)).toMatchObject({
      milligrams: 1,
      amountPaise: 13_99,
    });
  });

  test.each([
    [10_16, 30],
    [10_17, 31],
  ])('rounds the GST on %d paise to %d', (amountPaise, expected) => {
    expect(priceOrder('buy', amountPaise, 'paise', 7_000_00).gstPaise).toBe(
      expected,
    );
  });

  test.each([
    [7_002_49, 14_00],
    [7_002_50, 14_01],
  ])('rounds 2 mg at %d paise a gram to %d', (perGramPaise, expected) => {
    expect(priceOrder('buy', 2, 'milligrams', perGramPaise).amountPaise).toBe(
      expected,
    );
  });

  test('pays for whole milligrams, without GST, when selling by rupees', () => {
    expect(priceOrder('sell', 20_00, 'paise', 7_000_00)).toMatchObject({
      milligrams: 2,
      amountPaise: 14_00,
      gstPaise: 0,
    });
  });

  test('never pays more for a purchase sold in small parts than it cost', () => {
    fc.assert(
      fc.property(
        priceArbitrary,
        sizeUnitArbitrary,
        fc.integer({min: 1, max: 100_000}),
        fc.integer({min: 1, max: 25_00}),
        (price, sizeUnit, size, partPaise) => {
          const purchase = priceOrder('buy', size, sizeUnit, price);
          const part = priceOrder('sell', partPaise, 'paise', price);
          fc.pre(purchase.error === null && part.error === null);

          const partCount = Math.floor(purchase.milligrams / part.milligrams);
          const remainder = priceOrder(
            'sell',
            purchase.milligrams % part.milligrams,
            'milligrams',
            price,
          );

          expect(
            partCount * part.amountPaise + remainder.amountPaise,
          ).toBeLessThanOrEqual(purchase.amountPaise + purchase.gstPaise);
        },
      ),
    );
  });
});

describe('getTradeSizeRefusal', () => {
  test.each([
    ['accepts a sale of ₹1', 10, 50, null],
    ['accepts a whole holding below ₹1', 9, 9, null],
    [
      'refuses a partial sale below ₹1',
      9,
      50,
      'Sell at least ₹1, or all that is in the locker',
    ],
  ])('%s', (_name, milligrams, heldMilligrams, expected) => {
    const {error} = priceOrder(
      'sell',
      milligrams,
      'milligrams',
      100_00,
      heldMilligrams,
    );

    expect(error).toBe(expected);
  });

  test.each([
    [MAX_AMOUNT_PAISE, null],
    [MAX_AMOUNT_PAISE + 1, 'A trade can be at most ₹2,00,000'],
  ])('for a purchase of %d paise returns %s', (amountPaise, expected) => {
    expect(priceOrder('buy', amountPaise, 'paise', 7_000_00).error).toBe(
      expected,
    );
  });

  test.each(['buy', 'sell'] as const)(
    'names a minimum that it accepts for an order to %s',
    side => {
      fc.assert(
        fc.property(priceArbitrary, price => {
          const {error} = priceOrder(side, 1, 'paise', price);

          const minimumPaise = Math.round(
            Number(error?.match(/₹([\d.]+)/)?.[1]) * 100,
          );

          expect(
            priceOrder(side, minimumPaise, 'paise', price).error,
          ).toBeNull();
        }),
      );
    },
  );
});

describe('suggestPurchasePaise', () => {
  test.each([
    [15_00, null],
    [15_01, 14_00],
    [20_00, 21_00],
    [10_00, 14_00],
    [5_00, 14_00],
    [3_00_002_00, 1_99_997_00],
  ])('for %d paise at ₹7,000 a gram returns %s', (amountPaise, expected) => {
    expect(suggestPurchasePaise(amountPaise, 7_000_00)).toBe(expected);
  });

  test('suggests only valid purchases that need no further suggestion', () => {
    const amountArbitrary = fc.oneof(
      fc.nat(50_00),
      fc.nat(2 * MAX_AMOUNT_PAISE),
    );
    fc.assert(
      fc.property(amountArbitrary, priceArbitrary, (amountPaise, price) => {
        const suggestedPaise = suggestPurchasePaise(amountPaise, price);
        fc.pre(suggestedPaise !== null);

        expect(
          priceOrder('buy', suggestedPaise, 'paise', price).error,
        ).toBeNull();
        expect(suggestPurchasePaise(suggestedPaise, price)).toBeNull();
      }),
    );
  });
});

test.each([
  [0, '0.000 g'],
  [1, '0.001 g'],
  [12_340, '12.340 g'],
])('formats %d mg as %s', (milligrams, expected) => {
  expect(formatLocalGrams('en', milligrams)).toBe(expected);
});

test('parses every formatted weight back to its milligrams', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 10_000_000}), milligrams => {
      expect(parseGrams(formatLocalGrams('en', milligrams))).toMatchObject({
        value: milligrams,
      });
    }),
  );
});

test('selling the displayed value of a holding sells all of it', () => {
  expect(priceOrder('sell', 9_69, 'paise', 87_30, 111)).toMatchObject({
    milligrams: 111,
    amountPaise: 9_69,
  });
});

test('the largest purchase fits its total with GST', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 50_00, max: 5_000_00}),
      fc.integer({min: 50_00, max: 20_000_00}),
      (totalPaise, perGramPaise) => {
        const {amountPaise, gstPaise} = priceOrder(
          'buy',
          findLargestPurchasePaise(totalPaise, perGramPaise),
          'paise',
          perGramPaise,
        );
        expect(amountPaise + gstPaise).toBeLessThanOrEqual(totalPaise);
      },
    ),
  );
});
