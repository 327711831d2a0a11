import {
  divideToStep,
  formatRupees,
  type PeriodTotals,
  type PeriodUnit,
} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {formatDate} from '../../presentation/formatters';

const CHART_HEIGHT = 120;
const SERIES = [
  ['earnedPaise', 'bg-positive'],
  ['savedPaise', 'bg-accent'],
  ['spentPaise', 'bg-negative'],
] as const;

/** Returns the smallest round amount of at least `maximumPaise` whose half is also round. */
function getAxisMaximumPaise(maximumPaise: number): number {
  const stepPaise = 2 * 10 ** (String(Math.ceil(maximumPaise / 2)).length - 1);
  return divideToStep(maximumPaise, 1, stepPaise, 'up');
}

/** Earned, saved and spent in each of `periods`. The last one is the selected period. */
export const TotalsChart = ({
  unit,
  periods,
}: {
  unit: PeriodUnit;
  periods: PeriodTotals[];
}): ReactElement => {
  const {t} = useTranslation();
  const axisPaise = getAxisMaximumPaise(
    Math.max(
      ...periods.flatMap(period => SERIES.map(([total]) => period[total])),
      10_00,
    ),
  );
  return (
    <View className="flex-row gap-2 pt-3">
      <View
        aria-hidden
        className="-mt-2 items-end justify-between"
        style={{height: CHART_HEIGHT + 16}}>
        {[axisPaise, axisPaise / 2, 0].map(tickPaise => (
          <AppText
            key={tickPaise}
            variant="caption"
            color="secondary"
            allowFontScaling={false}>
            {formatRupees(tickPaise)}
          </AppText>
        ))}
      </View>
      <View className="flex-1 flex-row">
        <View
          className="absolute inset-x-0 justify-center border-y border-border"
          style={{height: CHART_HEIGHT}}>
          <View className="h-px bg-border" />
        </View>
        {periods.map((period, index) => (
          <View
            key={period.firstDate}
            accessible
            role="img"
            aria-label={t('summary.periodLabel', period)}
            className="flex-1 items-center gap-1">
            <View
              className="flex-row items-end gap-0.5"
              style={{height: CHART_HEIGHT}}>
              {SERIES.map(([total, className]) => (
                <View
                  key={total}
                  className={`w-3 rounded-t ${className}`}
                  style={{
                    height: Math.ceil(
                      (Math.max(period[total], 0) / axisPaise) * CHART_HEIGHT,
                    ),
                  }}
                />
              ))}
            </View>
            <AppText
              variant="caption"
              color={index === periods.length - 1 ? 'link' : 'secondary'}
              isBold={index === periods.length - 1}
              allowFontScaling={false}>
              {formatDate(period.firstDate, unit === 'week' ? 'D MMM' : 'MMM')}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
};
