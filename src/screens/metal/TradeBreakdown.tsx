import {
  calculateTrade,
  formatGrams,
  formatRupees,
  getMetalValuePaise,
  getTradeTotalPaise,
  GST_PERCENT,
  type MetalOrder,
  type MetalPrice,
  type TradeAmounts,
  type TradeSide,
} from '@potli/common';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/ListRow';
import {ResultView} from '../../components/ResultView';
import {describeMetalTrade} from '../../presentation/metalText';
import type {OrderResult} from '../../services/api/metals';
import {useAccount, useMe} from '../../state/session';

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
  order,
  quote,
}: {
  order: MetalOrder;
  quote: MetalPrice;
}): ReactElement => {
  const {t} = useTranslation();
  const amounts = calculateTrade(order, quote);
  return (
    <TradeBreakdown side={order.side} amounts={amounts}>
      {order.side === 'buy' && (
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

export const OrderReceipt = ({
  result,
  side,
}: {
  result: OrderResult;
  side: TradeSide;
}): ReactElement => {
  const {t} = useTranslation();
  if ('requestId' in result) {
    return (
      <ResultView
        title={t('metal.requested')}
        message={t('metal.requestedMessage')}
      />
    );
  }
  return (
    <ResultView
      title={describeMetalTrade('done', result)}
      message={t(`tradeSides.${side}.settlement`)}>
      <Card>
        <TradeBreakdown side={side} amounts={result} />
      </Card>
    </ResultView>
  );
};

/** What the user can spend on a purchase. */
export const PayerCard = (): ReactElement => {
  const {t} = useTranslation();
  const {balancePaise} = useAccount();
  const limits = useMe().childOverview?.limits;
  return (
    <Card>
      <DetailRow
        label={t('child.ownBalance')}
        value={formatRupees(balancePaise)}
        isBold
      />
      {limits && (
        <DetailRow
          label={t('limits.own')}
          value={t('limits.summary', limits)}
        />
      )}
    </Card>
  );
};
