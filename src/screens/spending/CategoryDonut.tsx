import {formatRupees, sumBy, type CategorySpend} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Circle, Svg} from 'react-native-svg';
import {AppText, HintText} from '../../components/AppText';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {CATEGORY_STYLES} from '../../presentation/categories';
import {useColors} from '../../theme/theme';

const SIZE = 168;
const STROKE_WIDTH = 24;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const ARC_GAP = 2;

/** The rows under the donut carry the same figures for a screen reader. */
export const CategoryDonut = ({
  categories,
}: {
  categories: CategorySpend[];
}): ReactElement => {
  const {t} = useTranslation();
  const colors = useColors();
  const spentPaise = sumBy(categories, row => row.spentPaise);
  const rows = categories
    .filter(row => row.spentPaise !== 0)
    .sort((first, second) => second.spentPaise - first.spentPaise);
  const getShare = (spends: CategorySpend[]): number =>
    sumBy(spends, row => row.spentPaise) / spentPaise;
  if (rows.length === 0) {
    return <HintText>{t('summary.noSpending')}</HintText>;
  }
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('summary.donutLabel', {spentPaise})}
        className="items-center justify-center py-2">
        <Svg width={SIZE} height={SIZE}>
          {rows.map((arc, index) => (
            <Circle
              key={arc.category}
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={RADIUS}
              fill="none"
              stroke={colors[CATEGORY_STYLES[arc.category].color]}
              strokeWidth={STROKE_WIDTH}
              strokeDasharray={[
                Math.max(getShare([arc]) * CIRCUMFERENCE - ARC_GAP, 1),
                CIRCUMFERENCE,
              ]}
              transform={`rotate(${getShare(rows.slice(0, index)) * 360 - 90} ${SIZE / 2} ${SIZE / 2})`}
            />
          ))}
        </Svg>
        <View className="absolute items-center">
          <HintText>{t('totals.spent')}</HintText>
          <AppText variant="heading" maxFontSizeMultiplier={1.2}>
            {formatRupees(spentPaise)}
          </AppText>
        </View>
      </View>
      {rows.map(row => (
        <ListRow
          key={row.category}
          leading={<IconCircle {...CATEGORY_STYLES[row.category]} />}
          isLeadingRequired
          title={t(`categories.${row.category}`)}
          subtitle={t('fields.percent', {
            percent: Math.round(getShare([row]) * 100),
          })}
          trailing={<AppText isBold>{formatRupees(row.spentPaise)}</AppText>}
        />
      ))}
    </>
  );
};
