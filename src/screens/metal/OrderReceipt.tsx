import type {MetalTrade, TradeSide} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ResultView} from '../../components/ResultView';
import {useQuery} from '../../hooks/useQuery';
import {describeMetalTrade} from '../../presentation/metalText';
import {metalApi, type OrderResult} from '../../services/api/metals';
import {TradeBreakdown} from './TradeBreakdown';

/** Follows the trade until it has settled or failed. */
const TradeReceipt = ({
  placedTrade,
  side,
}: {
  placedTrade: MetalTrade;
  side: TradeSide;
}): ReactElement => {
  const {t} = useTranslation();
  const {data} = useQuery(metalApi.listTrades(placedTrade.userId));
  const trade =
    data?.items.find(({id}) => id === placedTrade.id) ?? placedTrade;
  if (trade.status === 'failed') {
    return (
      <ResultView
        isSuccess={false}
        title={describeMetalTrade('failed', trade)}
      />
    );
  }

  const isDone = trade.status === 'done';
  return (
    <ResultView
      title={describeMetalTrade(isDone ? 'done' : 'ordered', trade)}
      message={isDone ? undefined : t(`tradeSides.${side}.settlement`)}>
      <Card>
        <TradeBreakdown side={side} amounts={trade} />
      </Card>
    </ResultView>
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
  return 'requestId' in result ? (
    <ResultView
      title={t('metal.requested')}
      message={t('metal.requestedMessage')}
    />
  ) : (
    <TradeReceipt placedTrade={result} side={side} />
  );
};
