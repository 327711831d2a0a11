import type {MetalPrice, TradeSide} from '../schemas/metals';
import {multiplyAndDivide, type Rounding} from './arithmetic';
import {
  formatRupees,
  MAX_AMOUNT_PAISE,
  parseDecimal,
  type ParsedDecimal,
} from './money';

export const MIN_PURCHASE_PAISE = 10_00;
export const MIN_SALE_PAISE = 1_00;
export const GST_PERCENT = 3;
export const QUOTE_LIFETIME_MS = 5 * 60_000;

const MILLIGRAMS_PER_GRAM = 1_000;
const MAX_ROUNDING_LOSS_PAISE = 1_00;

export type Prices = Pick<MetalPrice, 'buyPerGramPaise' | 'sellPerGramPaise'>;

/** An order's size: `value` is in paise or in milligrams, as `unit` says. */
export interface TradeSize {
  unit: 'paise' | 'milligrams';
  value: number;
}

export interface TradeAmounts {
  milligrams: number;
  amountPaise: number;
  gstPaise: number;
}

export function getMetalValuePaise(
  milligrams: number,
  perGramPaise: number,
  rounding: Rounding = 'nearest',
): number {
  return multiplyAndDivide(
    milligrams,
    perGramPaise,
    MILLIGRAMS_PER_GRAM,
    rounding,
  );
}

function getMilligrams({unit, value}: TradeSize, perGramPaise: number): number {
  return unit === 'milligrams'
    ? value
    : multiplyAndDivide(value, MILLIGRAMS_PER_GRAM, perGramPaise, 'down');
}

export function calculateTrade(
  side: TradeSide,
  size: TradeSize,
  prices: Prices,
): TradeAmounts {
  if (side === 'sell') {
    const milligrams = getMilligrams(size, prices.sellPerGramPaise);
    return {
      milligrams,
      amountPaise: getMetalValuePaise(milligrams, prices.sellPerGramPaise),
      gstPaise: 0,
    };
  }
  const milligrams = getMilligrams(size, prices.buyPerGramPaise);
  const amountPaise =
    size.unit === 'paise'
      ? size.value
      : getMetalValuePaise(milligrams, prices.buyPerGramPaise);
  return {
    milligrams,
    amountPaise,
    gstPaise: multiplyAndDivide(amountPaise, GST_PERCENT, 100, 'nearest'),
  };
}

/** Returns why a trade's size is refused, in the user's words, or null. */
export function getTradeSizeError(
  side: TradeSide,
  {milligrams, amountPaise}: TradeAmounts,
  prices: Prices,
  heldMilligrams: number,
): string | null {
  if (amountPaise > MAX_AMOUNT_PAISE) {
    return `A trade can be at most ${formatRupees(MAX_AMOUNT_PAISE)}`;
  }
  const isPurchase = side === 'buy';
  const minimumPaise = isPurchase ? MIN_PURCHASE_PAISE : MIN_SALE_PAISE;
  const isWholeHolding = !isPurchase && milligrams === heldMilligrams;
  if (milligrams > 0 && (amountPaise >= minimumPaise || isWholeHolding)) {
    return null;
  }
  if (isPurchase) {
    const milligramPaise = getMetalValuePaise(1, prices.buyPerGramPaise, 'up');
    return `The smallest purchase at this price is ${formatRupees(Math.max(minimumPaise, milligramPaise))}`;
  }
  const minimumMilligrams = multiplyAndDivide(
    minimumPaise,
    MILLIGRAMS_PER_GRAM,
    prices.sellPerGramPaise,
    'up',
  );
  const smallestSalePaise = getMetalValuePaise(
    minimumMilligrams,
    prices.sellPerGramPaise,
    'up',
  );
  return `Sell at least ${formatRupees(smallestSalePaise)}, or all that is in the locker`;
}

/**
 * Returns the nearest valid amount that buys whole milligrams, if rounding
 * `amountPaise` down to milligrams loses more than ₹1. Otherwise null.
 */
export function suggestPurchasePaise(
  amountPaise: number,
  buyPerGramPaise: number,
): number | null {
  const milligrams = getMilligrams(
    {unit: 'paise', value: amountPaise},
    buyPerGramPaise,
  );
  const lowerPaise = getMetalValuePaise(milligrams, buyPerGramPaise, 'up');
  const upperPaise = getMetalValuePaise(milligrams + 1, buyPerGramPaise, 'up');
  if (amountPaise - lowerPaise <= MAX_ROUNDING_LOSS_PAISE) {
    return null;
  }
  const isLowerNearer = amountPaise - lowerPaise <= upperPaise - amountPaise;
  return (isLowerNearer && lowerPaise >= MIN_PURCHASE_PAISE) ||
    upperPaise > MAX_AMOUNT_PAISE
    ? lowerPaise
    : upperPaise;
}

/** Parses typed grams into milligrams. */
export function parseGrams(text: string): ParsedDecimal {
  return parseDecimal(text.trim().replace(/\s*(?:g|gms?|grams?)$/i, ''), 3);
}

export function formatGramDigits(milligrams: number): string {
  const digits = String(milligrams).padStart(4, '0');
  return `${digits.slice(0, -3)}.${digits.slice(-3)}`;
}

export function formatGrams(milligrams: number): string {
  return `${formatGramDigits(milligrams)} g`;
}
