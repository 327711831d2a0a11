import type {Refusal} from '../i18n/messages';
import type {MetalOrder, MetalPrice, TradeSide} from '../schemas/metals';
import {multiplyAndDivide, type Rounding} from '../values/arithmetic';
import {MINUTE_MS} from '../values/dates';
import {MAX_AMOUNT_PAISE} from '../values/money';

const MIN_PURCHASE_PAISE = 10_00;
const MIN_SALE_PAISE = 1_00;
export const GST_PERCENT = 3;
export const QUOTE_LIFETIME_MS = 5 * MINUTE_MS;

const MILLIGRAMS_PER_GRAM = 1_000;
const MAX_ROUNDING_LOSS_PAISE = 1_00;

export type Prices = Pick<MetalPrice, 'buyPerGramPaise' | 'sellPerGramPaise'>;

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

function getMilligrams(
  {sizeUnit, size}: Pick<MetalOrder, 'sizeUnit' | 'size'>,
  perGramPaise: number,
): number {
  return sizeUnit === 'milligrams'
    ? size
    : multiplyAndDivide(size, MILLIGRAMS_PER_GRAM, perGramPaise, 'down');
}

/** A sale for the rounded value of `heldMilligrams` sells all of them. */
export function calculateTrade(
  order: MetalOrder,
  prices: Prices,
  heldMilligrams: number,
): TradeAmounts {
  if (order.side === 'sell') {
    const isWholeValue =
      order.sizeUnit === 'paise' &&
      order.size ===
        getMetalValuePaise(heldMilligrams, prices.sellPerGramPaise);
    const milligrams = isWholeValue
      ? heldMilligrams
      : getMilligrams(order, prices.sellPerGramPaise);
    return {
      milligrams,
      amountPaise: getMetalValuePaise(milligrams, prices.sellPerGramPaise),
      gstPaise: 0,
    };
  }
  const milligrams = getMilligrams(order, prices.buyPerGramPaise);
  const amountPaise =
    order.sizeUnit === 'paise'
      ? order.size
      : getMetalValuePaise(milligrams, prices.buyPerGramPaise);
  return {
    milligrams,
    amountPaise,
    gstPaise: multiplyAndDivide(amountPaise, GST_PERCENT, 100, 'nearest'),
  };
}

export function getTradeTotalPaise({
  amountPaise,
  gstPaise,
}: TradeAmounts): number {
  return amountPaise + gstPaise;
}

/** Returns the refusal of a sale of more than `heldMilligrams`, or null. */
export function getHoldingRefusal(
  {metal, side}: MetalOrder,
  {milligrams}: TradeAmounts,
  heldMilligrams: number,
): Refusal | null {
  return side === 'sell' && milligrams > heldMilligrams
    ? {reason: `insufficient_${metal}`, heldMilligrams}
    : null;
}

/** Returns why a trade's size is refused, or null. */
export function getTradeSizeRefusal(
  side: TradeSide,
  {milligrams, amountPaise}: TradeAmounts,
  prices: Prices,
  heldMilligrams: number,
): Refusal | null {
  if (amountPaise > MAX_AMOUNT_PAISE) {
    return {reason: 'trade_too_large', maximumPaise: MAX_AMOUNT_PAISE};
  }
  const isPurchase = side === 'buy';
  const minimumPaise = isPurchase ? MIN_PURCHASE_PAISE : MIN_SALE_PAISE;
  const isWholeHolding = !isPurchase && milligrams === heldMilligrams;
  if (milligrams > 0 && (amountPaise >= minimumPaise || isWholeHolding)) {
    return null;
  }
  if (isPurchase) {
    const milligramPaise = getMetalValuePaise(1, prices.buyPerGramPaise, 'up');
    return {
      reason: 'purchase_too_small',
      minimumPaise: Math.max(minimumPaise, milligramPaise),
    };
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
  return {reason: 'sale_too_small', minimumPaise: smallestSalePaise};
}

/**
 * Returns the nearest valid amount that buys whole milligrams, if rounding
 * `amountPaise` down to milligrams loses more than ₹1. Otherwise null.
 */
export function suggestPurchasePaise(
  amountPaise: number,
  buyPerGramPaise: number,
): number | null {
  const convertToMilligrams = (paise: number, rounding: Rounding): number =>
    multiplyAndDivide(paise, MILLIGRAMS_PER_GRAM, buyPerGramPaise, rounding);
  const getCostPaise = (milligrams: number): number =>
    getMetalValuePaise(milligrams, buyPerGramPaise, 'up');

  const lossPaise =
    amountPaise - getCostPaise(convertToMilligrams(amountPaise, 'down'));
  if (lossPaise <= MAX_ROUNDING_LOSS_PAISE) {
    return null;
  }
  const nearestMilligrams = convertToMilligrams(amountPaise, 'nearest');
  const minimumMilligrams = convertToMilligrams(MIN_PURCHASE_PAISE, 'up');
  const maximumMilligrams = convertToMilligrams(MAX_AMOUNT_PAISE, 'down');
  return getCostPaise(
    Math.min(Math.max(nearestMilligrams, minimumMilligrams), maximumMilligrams),
  );
}

/** Returns the largest purchase of whole milligrams that costs at most `totalPaise` with GST, or null if none does. */
export function findLargestPurchasePaise(
  totalPaise: number,
  buyPerGramPaise: number,
): number | null {
  const pricePaise = multiplyAndDivide(
    totalPaise,
    100,
    100 + GST_PERCENT,
    'down',
  );
  const milligrams = getMilligrams(
    {sizeUnit: 'paise', size: pricePaise},
    buyPerGramPaise,
  );
  const amountPaise = getMetalValuePaise(milligrams, buyPerGramPaise, 'up');
  return amountPaise >= MIN_PURCHASE_PAISE ? amountPaise : null;
}
