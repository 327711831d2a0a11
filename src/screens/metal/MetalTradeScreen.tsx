import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PlaceholderScreen} from '../../components/QueryPlaceholder';
import {useQuery} from '../../hooks/useQuery';
import {useScreenTitle, useSubjectChildName} from '../../hooks/useScreenTitle';
import {useSubjectUserId} from '../../hooks/useSubjectUserId';
import {useUncachedQuery} from '../../hooks/useUncachedQuery';
import type {ScreenProps} from '../../routes/types';
import {hasErrorCode} from '../../services/api/errors';
import {metalApi} from '../../services/api/metals';
import {useInterval} from '../../utils/useInterval';
import {PRICE_POLL_INTERVAL_MS} from './pricePolling';
import {TradeForm} from './TradeForm';

const MetalTradeScreen = ({
  route: {params},
}: ScreenProps<'MetalTrade'>): ReactElement => {
  const {t} = useTranslation();
  const quoteState = useUncachedQuery(metalApi.getQuote(params.metal));
  useInterval(
    quoteState.refetchData,
    hasErrorCode(quoteState.error, 'price_unavailable')
      ? PRICE_POLL_INTERVAL_MS
      : null,
  );
  const holdings = useQuery(metalApi.listHoldings(useSubjectUserId()));
  const name = useSubjectChildName();
  useScreenTitle(
    t(`tradeTitles.${params.side}.${params.metal}`, {
      context: name ? 'named' : undefined,
      replace: {name},
    }),
  );

  const holding = holdings.data?.items.find(
    item => item.metal === params.metal,
  );
  if (!quoteState.data) {
    return <PlaceholderScreen result={quoteState} />;
  }
  return holding ? (
    <TradeForm
      params={params}
      quote={quoteState.data}
      quoteState={quoteState}
      heldMilligrams={holding.milligrams}
    />
  ) : (
    <PlaceholderScreen result={holdings} />
  );
};

export default MetalTradeScreen;
