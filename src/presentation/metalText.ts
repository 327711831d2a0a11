import {
  formatRupees,
  type MetalTrade,
  type OpenMetalOrder,
} from '@potli/common';
import {i18n} from '../i18n/i18n';
import {formatGrams} from './formatters';

// Each sentence has a variant for each side and metal. A value that this release
// does not know matches no variant, and gets the general sentence.

type OrderSentence =
  'pending' | 'asked' | 'requested' | 'rejected' | 'reviewed' | 'titled';
type TradeSentence =
  'done' | 'ordered' | 'doneByChild' | 'doneForChild' | 'failed';

export function describeMetalOrder(
  sentence: OrderSentence,
  {side, metal, sizeUnit, size}: OpenMetalOrder,
  name?: string,
): string {
  return i18n.t(`metalOrders.${sentence}`, {
    context: sizeUnit === 'unknown' ? undefined : `${side}_${metal}`,
    replace: {
      name,
      size: sizeUnit === 'paise' ? formatRupees(size) : formatGrams(size),
    },
  });
}

export function describeMetalTrade(
  sentence: TradeSentence,
  trade: Pick<MetalTrade, 'side' | 'metal' | 'milligrams' | 'amountPaise'>,
  name?: string,
): string {
  return i18n.t(`metalTrades.${sentence}`, {
    context: `${trade.side}_${trade.metal}`,
    replace: {...trade, name},
  });
}
