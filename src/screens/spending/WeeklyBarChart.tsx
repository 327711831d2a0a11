import {formatDate, type Totals, type WeekSummary} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Rect, Svg} from 'react-native-svg';
import {AppText} from '../../components/AppText';
import {useColors, type ColorRole} from '../../theme/theme';

const CHART_HEIGHT = 120;
const BAR_WIDTH = 7;
const BAR_GAP = 1;

const SERIES: {total: keyof Totals; color: ColorRole}[] = [
  {total: 'earnedPaise', color: 'positive'},
  {total: 'savedPaise', color: 'accent'},
  {total: 'spentPaise', color: 'negative'},
];

interface Props {
  weeks: WeekSummary[];
  selectedIndex: number;
  onSelectIndex(index: number): void;
}

/** Earned, saved and spent for each week. A net total below zero extends under the baseline. */
export const WeeklyBarChart = ({
  weeks,
  selectedIndex,
  onSelectIndex,
}: Props): ReactElement => {
  const {t} = useTranslation();
  const colors = useColors();
  const amounts = weeks.flatMap(week => SERIES.map(({total}) => week[total]));
  const maximumPaise = Math.max(...amounts, 1);
  const minimumPaise = Math.min(...amounts, 0);
  const getY = (amountPaise: number): number =>
    ((maximumPaise - amountPaise) / (maximumPaise - minimumPaise)) *
    (CHART_HEIGHT - 1);
  return (
    <View className="flex-row">
      {weeks.map((week, weekIndex) => (
        <Pressable
          key={week.weekStart}
          role="button"
          aria-selected={weekIndex === selectedIndex}
          aria-label={t('summary.weekLabel', week)}
          className={`flex-1 items-center gap-1 rounded-lg py-1.5 active:opacity-60 ${weekIndex === selectedIndex ? 'bg-link-tint' : 'bg-card'}`}
          onPress={() => onSelectIndex(weekIndex)}>
          <Svg
            width={SERIES.length * (BAR_WIDTH + BAR_GAP)}
            height={CHART_HEIGHT}>
            {SERIES.map(({total, color}, index) => (
              <Rect
                key={total}
                x={index * (BAR_WIDTH + BAR_GAP)}
                y={getY(Math.max(week[total], 0))}
                width={BAR_WIDTH}
                height={Math.abs(getY(week[total]) - getY(0)) + 1}
                rx={2}
                fill={week[total] === 0 ? colors.border : colors[color]}
              />
            ))}
          </Svg>
          <AppText
            variant="caption"
            color="secondary"
            allowFontScaling={false}
            className="text-center">
            {formatDate(week.weekStart, 'D[\n]MMM')}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
};
