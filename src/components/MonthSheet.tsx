import {addMonths, getMonth} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDate} from '../presentation/formatters';
import {getServerDate} from '../services/api/serverTime';
import {ChipGroup} from './ChoiceControls';
import {Sheet} from './Sheet';
import {Stepper} from './Stepper';

interface Props {
  month: string | undefined;
  onSelect(month: string): void;
  onClose(): void;
}

const FIRST_YEAR = 2000;

/** Picks a YYYY-MM up to the current month. */
export const MonthSheet = ({month, onSelect, onClose}: Props): ReactElement => {
  const {t} = useTranslation();
  const today = getServerDate();
  const [year, setYear] = useState(Number((month ?? today).slice(0, 4)));
  const firstDates = Array.from({length: 12}, (_, index) =>
    addMonths(`${year}-01-01`, index),
  );
  return (
    <Sheet title={t('periods.pickMonth')} onClose={onClose}>
      <Stepper
        hasArrows
        text={String(year)}
        decreaseLabel={t('periods.previousYear')}
        increaseLabel={t('periods.nextYear')}
        canDecrease={year > FIRST_YEAR}
        canIncrease={!today.startsWith(String(year))}
        onStep={direction => setYear(year + direction)}
      />
      <ChipGroup
        label={t('periods.month')}
        chipClassName="w-[30%] grow"
        choices={firstDates.map(date => ({
          value: getMonth(date),
          label: formatDate(date, 'MMM'),
          isDisabled: date > today,
        }))}
        value={month}
        onChange={value => {
          onSelect(value);
          onClose();
        }}
      />
    </Sheet>
  );
};
