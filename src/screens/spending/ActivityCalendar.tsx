import {
  type CalendarDay,
  formatRupeeDigits,
  formatRupees,
  getMonth,
  PAISE_PER_RUPEE,
  sumBy,
} from '@potli/common';
import {createContext, type ReactElement, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {AppText} from '../../components/AppText';
import {Card, WeekGridContainer} from '../../components/Card';
import {DetailRow} from '../../components/ListRow';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {
  buildSavedColumn,
  SummaryColumns,
} from '../../components/SummaryColumns';
import {ThemedCalendar} from '../../components/ThemedCalendar';
import {useQuery} from '../../hooks/useQuery';
import {formatDate} from '../../presentation/formatters';
import {spendingApi} from '../../services/api/spending';
import {requireValue} from '../../utils/requireValue';

interface CalendarProps {
  selectedDate: string;
  onSelectDate(date: string): void;
}

// The library memoizes its day cells, so their data reaches them through context.
const DayContext = createContext<
  (CalendarProps & {days: CalendarDay[]}) | null
>(null);

function abbreviateRupees(amountPaise: number): string {
  const rupees = Math.round(amountPaise / PAISE_PER_RUPEE);
  if (rupees < 10) {
    return formatRupeeDigits(amountPaise);
  }
  return rupees < 10_000 ? String(rupees) : `${Math.round(rupees / 1_000)}k`;
}

const DayAmount = ({
  amountPaise,
  isCredit,
}: {
  amountPaise: number;
  isCredit: boolean;
}): ReactElement | null =>
  amountPaise === 0 ? null : (
    <AppText
      variant="caption"
      color={isCredit ? 'positive' : 'negative'}
      allowFontScaling={false}
      numberOfLines={1}>
      {isCredit ? '+' : '−'}
      {abbreviateRupees(amountPaise)}
    </AppText>
  );

const DayCell = ({date: dateData}: {date?: DateData}): ReactElement => {
  const {t} = useTranslation();
  const {days, selectedDate, onSelectDate} = requireValue(
    useContext(DayContext),
    'DayContext',
  );
  const {dateString: date, day} = requireValue(dateData, 'date');
  const {inPaise = 0, outPaise = 0} =
    days.find(totals => totals.date === date) ?? {};
  const isSelected = date === selectedDate;
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      aria-label={t('spending.dayLabel', {date, inPaise, outPaise})}
      className={`-my-1.5 h-14 w-full items-center rounded-lg border active:opacity-60 ${isSelected ? 'border-link' : 'border-card'}`}
      onPress={() => onSelectDate(date)}>
      <AppText
        variant="label"
        color={isSelected ? 'link' : 'foreground'}
        isBold={isSelected}
        allowFontScaling={false}>
        {day}
      </AppText>
      <DayAmount amountPaise={inPaise} isCredit />
      <DayAmount amountPaise={outPaise} isCredit={false} />
    </Pressable>
  );
};

const DayTotals = ({
  title,
  days,
}: {
  title: string;
  days: CalendarDay[];
}): ReactElement => {
  const {t} = useTranslation();
  const withdrawnPaise = sumBy(days, day => day.cashWithdrawnPaise);
  return (
    <View className="gap-2 border-t border-border pt-3">
      <AppText isBold className="text-center">
        {title}
      </AppText>
      <SummaryColumns
        columns={[
          {
            label: t('spending.moneyIn'),
            amountPaise: sumBy(days, day => day.inPaise),
            color: 'positive',
          },
          buildSavedColumn(sumBy(days, day => day.savedPaise)),
          {
            label: t('spending.moneyOut'),
            amountPaise: sumBy(days, day => day.outPaise),
            color: 'negative',
          },
        ]}
      />
      {withdrawnPaise > 0 && (
        <DetailRow
          label={t('totals.cashWithdrawnPaise')}
          value={formatRupees(withdrawnPaise)}
        />
      )}
    </View>
  );
};

export const ActivityCalendar = ({
  childUserId,
  selectedDate,
  onSelectDate,
  onChangeMonth,
}: CalendarProps & {
  childUserId: string;
  onChangeMonth(date: string): void;
}): ReactElement => {
  const {t} = useTranslation();
  const result = useQuery(
    spendingApi.getCalendar({childUserId, month: getMonth(selectedDate)}),
  );
  const days = result.data?.days ?? [];
  return (
    <WeekGridContainer>
      <Card className="pt-0">
        <DayContext value={{days, selectedDate, onSelectDate}}>
          <ThemedCalendar
            current={selectedDate}
            dayComponent={DayCell}
            onMonthChange={month => onChangeMonth(month.dateString)}
          />
        </DayContext>
        {result.data ? (
          <>
            <DayTotals title={t('spending.wholeMonth')} days={days} />
            <DayTotals
              title={formatDate(selectedDate, 'dddd, D MMMM')}
              days={days.filter(day => day.date === selectedDate)}
            />
          </>
        ) : (
          <QueryPlaceholder result={result} />
        )}
      </Card>
    </WeekGridContainer>
  );
};
