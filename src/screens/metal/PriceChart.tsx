import {chartRangeSchema, type ChartRange, type Metal} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Path, Svg} from 'react-native-svg';
import {HintText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {SegmentedControl} from '../../components/ChoiceControls';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {useQuery} from '../../hooks/useQuery';
import {metalApi} from '../../services/api/metals';
import {useColors} from '../../theme/theme';

const VIEW_WIDTH = 320;
const CHART_HEIGHT = 120;
const VERTICAL_PADDING = 6;

/** Draws `pricesPaise`, the oldest first. One price, or equal prices, give a level line. */
export const PriceChart = ({
  pricesPaise,
}: {
  pricesPaise: number[];
}): ReactElement => {
  const {t} = useTranslation();
  const colors = useColors();
  if (pricesPaise.length === 0) {
    return (
      <HintText className="py-8 text-center">{t('metal.noPrices')}</HintText>
    );
  }
  const series =
    pricesPaise.length === 1 ? [...pricesPaise, ...pricesPaise] : pricesPaise;
  const lowPaise = Math.min(...series);
  const highPaise = Math.max(...series);
  const points = series.map((pricePaise, index) => {
    const normalizedY =
      highPaise === lowPaise
        ? 0.5
        : (highPaise - pricePaise) / (highPaise - lowPaise);
    const x = (index / (series.length - 1)) * VIEW_WIDTH;
    const y =
      VERTICAL_PADDING + normalizedY * (CHART_HEIGHT - 2 * VERTICAL_PADDING);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  const line = `M${points.join('L')}`;
  return (
    <View className="gap-1">
      <HintText>{t('metal.chartTitle')}</HintText>
      <View
        accessible
        role="img"
        aria-label={t('metal.chartLabel', {
          firstPaise: series[0],
          lastPaise: series.at(-1),
        })}>
        <Svg
          width="100%"
          height={CHART_HEIGHT}
          viewBox={`0 0 ${VIEW_WIDTH} ${CHART_HEIGHT}`}
          preserveAspectRatio="none">
          <Path d={`${line}V${CHART_HEIGHT}H0Z`} fill={colors['link-tint']} />
          <Path
            d={line}
            fill="none"
            stroke={colors.link}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <View className="flex-row flex-wrap justify-between">
        <HintText>{t('metal.low', {lowPaise})}</HintText>
        <HintText>{t('metal.high', {highPaise})}</HintText>
      </View>
    </View>
  );
};

export const PriceChartCard = ({metal}: {metal: Metal}): ReactElement => {
  const {t} = useTranslation();
  const [days, setDays] = useState<ChartRange>('30');
  const result = useQuery(metalApi.listPrices({metal, days}));
  return (
    <Card>
      <SegmentedControl
        label={t('metal.period')}
        choices={chartRangeSchema.options.map(value => ({
          value,
          label: t('metal.days', {value}),
        }))}
        value={days}
        onChange={setDays}
      />
      <View className="min-h-44 justify-center">
        {result.data ? (
          <PriceChart
            pricesPaise={result.data.items
              .map(price => price.buyPerGramPaise)
              .reverse()}
          />
        ) : (
          <QueryPlaceholder result={result} />
        )}
      </View>
    </Card>
  );
};
