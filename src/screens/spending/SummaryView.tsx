import type {SpendingSummary} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/Button';
import {SectionCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {TotalsColumns} from '../../components/SummaryColumns';
import {useQuery} from '../../hooks/useQuery';
import {spendingApi} from '../../services/api/spending';
import {requireValue} from '../../utils/requireValue';
import {CategoryDonut} from './CategoryDonut';
import {WeeklyBarChart} from './WeeklyBarChart';
import type {SegmentProps} from './segmentProps';

const SummaryCards = ({weeks}: SpendingSummary): ReactElement => {
  const {t} = useTranslation();
  const lastIndex = weeks.length - 1;
  const [weekIndex, setWeekIndex] = useState(lastIndex);
  const week = requireValue(weeks[weekIndex], 'week');
  if (
    weeks.every(
      totals => !totals.earnedPaise && !totals.savedPaise && !totals.spentPaise,
    )
  ) {
    return (
      <EmptyState
        isIllustrated
        icon="chart-bar"
        title={t('summary.empty')}
        message={t('summary.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionCard title={t('summary.weeks')}>
        <WeeklyBarChart
          weeks={weeks}
          selectedIndex={weekIndex}
          onSelectIndex={setWeekIndex}
        />
        <View className="flex-row items-center justify-between">
          <IconButton
            icon="chevron-left"
            label={t('summary.previous')}
            isDisabled={weekIndex === 0}
            onPress={() => setWeekIndex(weekIndex - 1)}
          />
          <AppText isBold>
            {weekIndex === lastIndex
              ? t('totals.thisWeek')
              : t('summary.weekOf', week)}
          </AppText>
          <IconButton
            icon="chevron-right"
            label={t('summary.next')}
            isDisabled={weekIndex === lastIndex}
            onPress={() => setWeekIndex(weekIndex + 1)}
          />
        </View>
        <TotalsColumns totals={week} />
      </SectionCard>
      <SectionCard title={t('summary.categories')}>
        <CategoryDonut week={week} />
      </SectionCard>
    </>
  );
};

export const SummaryView = ({
  childUserId,
  header,
}: SegmentProps): ReactElement => {
  const result = useQuery(spendingApi.getSummary(childUserId));
  return (
    <Screen result={result}>
      {header}
      {result.data ? (
        <SummaryCards weeks={result.data.weeks} />
      ) : (
        <QueryPlaceholder result={result} />
      )}
    </Screen>
  );
};
