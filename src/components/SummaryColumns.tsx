import {formatRupees, type Totals} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {i18n} from '../i18n/i18n';
import type {TextColor} from '../theme/theme';
import {AppText} from './AppText';
import {DetailRow} from './ListRow';

interface Column {
  label: string;
  amountPaise: number;
  color?: TextColor;
}

/** Amounts side by side, each under its label. They wrap if they do not fit. */
export const SummaryColumns = ({
  columns,
}: {
  columns: Column[];
}): ReactElement => (
  <View className="flex-row flex-wrap gap-2">
    {columns.map(({label, amountPaise, color}) => (
      <View
        key={label}
        accessible
        aria-label={`${label} ${formatRupees(amountPaise)}`}
        className="min-w-[30%] grow items-center gap-0.5">
        <AppText variant="subtitle" color="secondary">
          {label}
        </AppText>
        <AppText
          variant="heading"
          color={amountPaise <= 0 ? 'foreground' : color}>
          {formatRupees(amountPaise)}
        </AppText>
      </View>
    ))}
  </View>
);

/** A net withdrawal has a label of its own, in place of a negative amount. */
export function buildSavedColumn(savedPaise: number): Column {
  return {
    label: i18n.t(savedPaise < 0 ? 'totals.unsaved' : 'totals.saved'),
    amountPaise: Math.abs(savedPaise),
    color: 'warning',
  };
}

const EXTRA_TOTALS = [
  'cashEarnedPaise',
  'cashSpentPaise',
  'cashWithdrawnPaise',
  'refundedPaise',
  'movedBackPaise',
] as const;

export const TotalsColumns = ({totals}: {totals: Totals}): ReactElement => {
  const {t} = useTranslation();
  return (
    <View className="gap-2">
      <SummaryColumns
        columns={[
          {
            label: t('totals.earned'),
            amountPaise: totals.earnedPaise,
            color: 'positive',
          },
          buildSavedColumn(totals.savedPaise),
          {
            label: t('totals.spent'),
            amountPaise: totals.spentPaise,
            color: 'negative',
          },
        ]}
      />
      {EXTRA_TOTALS.filter(name => totals[name] > 0).map(name => (
        <DetailRow
          key={name}
          label={t(`totals.${name}`)}
          value={formatRupees(totals[name])}
        />
      ))}
    </View>
  );
};
