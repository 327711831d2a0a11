import {formatDate, PAISE_PER_RUPEE, type CalendarDay} from '@potli/common';
import {createContext, useContext, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {AppText} from '../../components/AppText';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {SummaryColumns} from '../../components/SummaryColumns';
import {ThemedCalendar} from '../../components/ThemedCalendar';
import {useQuery} from '../../hooks/useQuery';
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

/** Abbreviates an amount to fit a day's cell. The exact totals are under the calendar. */
function abbreviateRupees(amountPaise: number): string {
  const rupees = Math.round(amountPaise / PAISE_PER_RUPEE);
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

export const ActivityCalendar = ({
  childUserId,
  selectedDate,
  onSelectDate,
}: CalendarProps & {childUserId: string}): ReactElement => {
  const {t} = useTranslation();
  const result = useQuery(
    spendingApi.getCalendar({
      childUserId,
      month: selectedDate.slice(0, 7),
    }),
  );
  const days = result.data?.days ?? [];
  const {
    inPaise = 0,
    outPaise = 0,
    savedPaise = 0,
  } = days.find(day => day.date === selectedDate) ?? {};
  return (
    <View className="rounded-card bg-card px-1 pb-3">
      <DayContext value={{days, selectedDate, onSelectDate}}>
        <ThemedCalendar
          current={selectedDate}
          dayComponent={DayCell}
          onMonthChange={month => onSelectDate(month.dateString)}
        />
      </DayContext>
      <View className="mx-3 mt-1 gap-2 border-t border-border pt-3">
        <AppText isBold className="text-center">
          {formatDate(selectedDate, 'dddd, D MMMM')}
        </AppText>
        {result.data ? (
          <SummaryColumns
            columns={[
              {
                label: t('spending.moneyIn'),
                amountPaise: inPaise,
                color: 'positive',
              },
              {
                label: t('totals.saved'),
                amountPaise: savedPaise,
                color: 'warning',
              },
              {
                label: t('spending.moneyOut'),
                amountPaise: outPaise,
                color: 'negative',
              },
            ]}
          />
        ) : (
          <QueryPlaceholder result={result} />
        )}
      </View>
    </View>
  );
};
