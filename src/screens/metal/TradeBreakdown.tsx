import {
  formatRupees,
  getMetalValuePaise,
  getTradeTotalPaise,
  GST_PERCENT,
  type MetalPrice,
  type TradeAmounts,
  type TradeSide,
} from '@potli/common';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DetailRow} from '../../components/ListRow';
import {formatGrams} from '../../presentation/formatters';

interface Props extends PropsWithChildren {
  side: TradeSide;
  amounts: TradeAmounts;
}

export const TradeBreakdown = ({
  side,
  amounts,
  children,
}: Props): ReactElement => {
  const {t} = useTranslation();
  const {milligrams, amountPaise, gstPaise} = amounts;
  return (
    <>
      <DetailRow label={t('metal.quantity')} value={formatGrams(milligrams)} />
      {side === 'buy' && (
        <DetailRow label={t('metal.price')} value={formatRupees(amountPaise)} />
      )}
      {side === 'buy' && (
        <DetailRow
          label={t('metal.gst', {percent: GST_PERCENT})}
          value={formatRupees(gstPaise)}
        />
      )}
      <DetailRow
        label={t(`tradeSides.${side}.total`)}
        value={formatRupees(getTradeTotalPaise(amounts))}
        isBold
      />
      {children}
    </>
  );
};

/** The breakdown before confirming. A purchase also shows what it would sell for now. */
export const OrderPreview = ({
  side,
  amounts,
  quote,
}: Props & {quote: MetalPrice}): ReactElement => {
  const {t} = useTranslation();
  return (
    <TradeBreakdown side={side} amounts={amounts}>
      {side === 'buy' && (
        <DetailRow
          label={t('metal.resale')}
          value={formatRupees(
            getMetalValuePaise(amounts.milligrams, quote.sellPerGramPaise),
          )}
        />
      )}
    </TradeBreakdown>
  );
};
