import {
  formatRupees,
  getPeriod,
  type Insights,
  type PeriodUnit,
} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {HintText} from '../../components/AppText';
import {Card, SectionCard} from '../../components/Card';
import {ChipGroup} from '../../components/ChoiceControls';
import {DetailRow} from '../../components/ListRow';
import {PeriodPicker} from '../../components/PeriodPicker';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {TotalsColumns} from '../../components/SummaryColumns';
import {useQuery} from '../../hooks/useQuery';
import {i18n} from '../../i18n/i18n';
import {joinDetails} from '../../presentation/formatters';
import {getServerDate} from '../../services/api/serverTime';
import {spendingApi} from '../../services/api/spending';
import {CategoryDonut} from './CategoryDonut';
import {TotalsChart} from './TotalsChart';
import type {SegmentProps} from './segmentProps';

const INCOME_SOURCES = [
  'allowancePaise',
  'rewardPaise',
  'transferPaise',
  'cashPaise',
] as const;

function describeChanges(
  {totals, earlierPeriods: [previous]}: Insights,
  unit: PeriodUnit,
): string {
  const changes = (['earned', 'saved', 'spent'] as const).map(name => {
    const changePaise =
      totals[`${name}Paise`] - (previous?.[`${name}Paise`] ?? 0);
    return (
      changePaise !== 0 &&
      i18n.t(`changes.${name}${changePaise > 0 ? 'More' : 'Less'}`, {
        amountPaise: Math.abs(changePaise),
      })
    );
  });
  return i18n.t(`changes.${unit}`, {
    context: totals.lastDate >= getServerDate() ? 'current' : undefined,
    replace: {changes: joinDetails(...changes) || i18n.t('changes.none')},
  });
}

const AmountsCard = ({
  title,
  rows,
}: {
  title: string;
  rows: [label: string, amountPaise: number][];
}): ReactElement | null => {
  const visibleRows = rows.filter(([, amountPaise]) => amountPaise !== 0);
  return visibleRows.length === 0 ? null : (
    <SectionCard title={title}>
      <View className="gap-3">
        {visibleRows.map(([label, amountPaise]) => (
          <DetailRow
            key={label}
            label={label}
            value={formatRupees(amountPaise)}
            isBold
          />
        ))}
      </View>
    </SectionCard>
  );
};

export const InsightsView = ({
  childUserId,
  header,
}: SegmentProps): ReactElement => {
  const {t} = useTranslation();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [date, setDate] = useState(getServerDate);
  const result = useQuery(
    spendingApi.getInsights({
      childUserId,
      period: unit,
      date: getPeriod(unit, date).firstDate,
    }),
  );
  const insights = result.data;
  return (
    <Screen result={result}>
      {header}
      <Card>
        <ChipGroup
          label={t('periods.unit')}
          chipClassName="grow"
          choices={(['week', 'month'] as const).map(value => ({
            value,
            label: t(`periods.${value}`),
          }))}
          value={unit}
          onChange={setUnit}
        />
        <View className="-my-2">
          <PeriodPicker unit={unit} date={date} onChange={setDate} />
        </View>
        {insights ? (
          <>
            <TotalsChart
              unit={unit}
              periods={[insights.totals, ...insights.earlierPeriods].reverse()}
            />
            <TotalsColumns totals={insights.totals} />
            <HintText>{describeChanges(insights, unit)}</HintText>
          </>
        ) : (
          <QueryPlaceholder result={result} />
        )}
      </Card>
      {insights && (
        <>
          <SectionCard title={t('summary.categories')}>
            <CategoryDonut categories={insights.categories} />
          </SectionCard>
          <AmountsCard
            title={t('summary.topShops')}
            rows={insights.topMerchants.map(row => [
              row.merchantName,
              row.spentPaise,
            ])}
          />
          <AmountsCard
            title={t('summary.income')}
            rows={[
              ...INCOME_SOURCES.map((source): [string, number] => [
                t(`incomeSources.${source}`),
                insights.income[source],
              ]),
              [t('totals.movedBackPaise'), -insights.returnedPaise],
            ]}
          />
        </>
      )}
    </Screen>
  );
};
