import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CalendarProps} from 'react-native-calendars';
import {formatDay} from '../presentation/formatters';
import {getServerDate} from '../services/api/serverTime';
import {Button} from './Button';
import {PickerRow} from './PickerRow';
import {ThemedCalendar} from './ThemedCalendar';

interface Props extends Pick<CalendarProps, 'minDate' | 'maxDate'> {
  label: string;
  value: string | null;
  onChange(date: string): void;
  /** Adds a button that removes the date. */
  onClear?(): void;
}

export const DatePickerRow = ({
  label,
  value,
  onChange,
  onClear,
  ...range
}: Props): ReactElement => {
  const {t} = useTranslation();
  return (
    <PickerRow
      icon="calendar"
      label={label}
      valueText={value ? formatDay(value) : t('dates.none')}
      renderPicker={closeSheet => (
        <>
          <ThemedCalendar
            {...range}
            initialDate={value ?? getServerDate()}
            markedDates={value ? {[value]: {selected: true}} : {}}
            onDayPress={day => {
              onChange(day.dateString);
              closeSheet();
            }}
          />
          {onClear && value ? (
            <Button
              variant="text"
              label={t('dates.clear')}
              onPress={() => {
                onClear();
                closeSheet();
              }}
            />
          ) : null}
        </>
      )}
    />
  );
};
