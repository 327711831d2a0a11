import {
  getMonth,
  getMonthPeriod,
  getPeriod,
  getWeekStart,
  type PeriodUnit,
} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '../hooks/useDisclosure';
import {formatMonth, formatWeek} from '../presentation/formatters';
import {getServerDate} from '../services/api/serverTime';
import {MonthSheet} from './MonthSheet';
import {Sheet} from './Sheet';
import {Stepper} from './Stepper';
import {ThemedCalendar} from './ThemedCalendar';

interface Props {
  unit: PeriodUnit;
  /** Any date of the period. */
  date: string;
  onChange(date: string): void;
}

export const PeriodStepper = ({
  unit,
  date,
  onChange,
  onPressText,
}: Props & {onPressText?(): void}): ReactElement => {
  const {t} = useTranslation();
  return (
    <Stepper
      hasArrows
      text={
        unit === 'week'
          ? formatWeek(getWeekStart(date))
          : formatMonth(getMonth(date))
      }
      decreaseLabel={t(`periods.previous.${unit}`)}
      increaseLabel={t(`periods.next.${unit}`)}
      canIncrease={getPeriod(unit, date).lastDate < getServerDate()}
      onStep={direction => onChange(getPeriod(unit, date, direction).firstDate)}
      onPressText={onPressText}
    />
  );
};

/** Steps through past weeks or months. Its title opens a sheet that jumps to any of them. */
export const PeriodPicker = (props: Props): ReactElement => {
  const {unit, date, onChange} = props;
  const {t} = useTranslation();
  const {isOpen, openSheet, closeSheet} = useDisclosure();
  return (
    <>
      <PeriodStepper {...props} onPressText={openSheet} />
      {isOpen && unit === 'month' && (
        <MonthSheet
          month={getMonth(date)}
          onSelect={month => onChange(getMonthPeriod(month).firstDate)}
          onClose={closeSheet}
        />
      )}
      {isOpen && unit === 'week' && (
        <Sheet title={t('periods.pickWeek')} onClose={closeSheet}>
          <ThemedCalendar
            initialDate={date}
            minDate="2000-01-01"
            maxDate={getServerDate()}
            onDayPress={day => {
              onChange(day.dateString);
              closeSheet();
            }}
          />
        </Sheet>
      )}
    </>
  );
};
