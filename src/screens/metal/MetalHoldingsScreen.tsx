import {
  formatRupees,
  getTradeTotalPaise,
  type Metal,
  type MetalHolding,
  metalSchema,
  type MetalTrade,
  type TradeSide,
} from '@potli/common';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, HintText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {SegmentedControl} from '../../components/ChoiceControls';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {PagedList} from '../../components/PagedList';
import {PlaceholderScreen} from '../../components/QueryPlaceholder';
import {SummaryColumns} from '../../components/SummaryColumns';
import {MoneyActionButton} from '../../components/WriteButton';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useQuery} from '../../hooks/useQuery';
import {useChildTitle} from '../../hooks/useScreenTitle';
import {useSubjectUserId} from '../../hooks/useSubjectUserId';
import {formatInstant, joinDetails} from '../../presentation/formatters';
import {describeMetalTrade} from '../../presentation/metalText';
import type {RootStackParamList} from '../../routes/types';
import {metalApi} from '../../services/api/metals';
import {useOptionalChild, useUser} from '../../state/session';
import {useInterval} from '../../utils/useInterval';
import {HoldingRow, MetalIcon} from './MetalSummaryCard';
import {PriceChartCard} from './PriceChart';
import {PRICE_POLL_INTERVAL_MS} from './pricePolling';

const HoldingCard = ({holding}: {holding: MetalHolding}): ReactElement => {
  const {t} = useTranslation();
  const {price} = holding;
  return (
    <Card>
      <View className="-my-2">
        <HoldingRow holding={holding} />
      </View>
      {price ? (
        <View className="border-t border-border pt-3">
          <SummaryColumns
            columns={[
              {label: t('metal.buyPrice'), amountPaise: price.buyPerGramPaise},
              {
                label: t('metal.sellPrice'),
                amountPaise: price.sellPerGramPaise,
              },
            ]}
          />
        </View>
      ) : (
        <Notice tone="warning" message={t('errors.priceUnavailable')} />
      )}
    </Card>
  );
};

const TradeRow = ({trade}: {trade: MetalTrade}): ReactElement => {
  const {t} = useTranslation();
  const isFailed = trade.status === 'failed';
  return (
    <ListRow
      leading={<MetalIcon metal={trade.metal} />}
      title={describeMetalTrade(
        trade.status === 'done' ? 'done' : 'ordered',
        trade,
      )}
      subtitle={joinDetails(
        trade.status !== 'done' && t(`tradeStatuses.${trade.status}`),
        formatInstant(trade.createdAt),
      )}
      subtitleColor={isFailed ? 'negative' : 'secondary'}
      trailing={
        <AppText isBold className={isFailed ? 'line-through' : ''}>
          {formatRupees(getTradeTotalPaise(trade))}
        </AppText>
      }
    />
  );
};

/** The user's own holdings, or a child's. */
const MetalHoldingsScreen = ({
  route,
}: {
  route: {params?: RootStackParamList['MetalHoldings']};
}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const userId = useSubjectUserId();
  const isParent = useUser().role === 'parent';
  const child = useOptionalChild(userId);
  const [metal, setMetal] = useState<Metal>(route.params?.metal ?? 'gold');
  const holdings = useQuery(metalApi.listHoldings(userId));
  const trades = usePagedQuery(metalApi.listTrades(userId));
  useChildTitle('holdings');

  const holding = holdings.data?.items.find(item => item.metal === metal);
  // A new price sends no event.
  useInterval(
    holdings.refetchData,
    useIsFocused() ? PRICE_POLL_INTERVAL_MS : null,
  );
  if (!holding) {
    return <PlaceholderScreen result={holdings} />;
  }
  const isFrozen = !isParent && child?.account.status === 'frozen';
  const openTrade = (side: TradeSide): void =>
    navigation.navigate('MetalTrade', {
      metal,
      side,
      childUserId: child?.user.id,
    });
  const header = (
    <>
      <SegmentedControl
        label={t('metal.choice')}
        choices={metalSchema.options.map(value => ({
          value,
          label: t(`metals.${value}`),
        }))}
        value={metal}
        onChange={setMetal}
      />
      <HoldingCard holding={holding} />
      {isFrozen && (
        <Notice tone="warning" icon="snowflake" message={t('child.frozen')} />
      )}
      <View className="flex-row gap-2">
        <MoneyActionButton
          variant="secondary"
          className="flex-1"
          label={t(`tradeSides.sell.${metal}`)}
          isDisabled={isFrozen || !holding.price || holding.milligrams === 0}
          onPress={() => openTrade('sell')}
        />
        <MoneyActionButton
          className="flex-1"
          label={t(`tradeSides.buy.${metal}`)}
          isDisabled={isFrozen || !holding.price}
          onPress={() => openTrade('buy')}
        />
      </View>
      <PriceChartCard metal={metal} />
      <AppText variant="subtitle" color="secondary" className="px-1">
        {t('metal.risk')}
      </AppText>
    </>
  );
  return (
    <PagedList
      result={trades}
      header={header}
      getGroupTitle={() => t('metal.trades')}
      renderRow={trade => <TradeRow trade={trade} />}
      emptyState={
        <HintText className="p-4 text-center">{t('metal.noTrades')}</HintText>
      }
    />
  );
};

export default MetalHoldingsScreen;
