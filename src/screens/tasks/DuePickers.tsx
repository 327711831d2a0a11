import {DEFAULT_DUE_TIME, formatTime} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {ChipGroup} from '../../components/ChoiceControls';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {ThemedCalendar} from '../../components/ThemedCalendar';
import {formatDay} from '../../presentation/formatters';
import type {IconName} from '../../theme/theme';

const FIRST_HOUR = 6;
const HOUR_COUNT = 17;

// The end of the day, then every half hour from 06:00 to 22:30.
const DUE_TIMES = [
  DEFAULT_DUE_TIME,
  ...Array.from({length: HOUR_COUNT}, (_, index) =>
    String(FIRST_HOUR + index).padStart(2, '0'),
  ).flatMap(hour => [`${hour}:00`, `${hour}:30`]),
];

interface PickerProps {
  value: string;
  onChange(value: string): void;
}

interface RowProps extends Pick<PickerProps, 'onChange'> {
  icon: IconName;
  label: string;
  valueText: string;
  renderPicker(onSelect: (value: string) => void): ReactElement;
}

const PickerRow = ({
  icon,
  label,
  valueText,
  renderPicker,
  onChange,
}: RowProps): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconCircle icon={icon} />}
        title={label}
        trailing={
          <AppText color="link" isBold>
            {valueText}
          </AppText>
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {renderPicker(value => {
            onChange(value);
            setIsOpen(false);
          })}
        </Sheet>
      )}
    </>
  );
};

export const DueDatePicker = ({value, onChange}: PickerProps): ReactElement => {
  const {t} = useTranslation();
  return (
    <PickerRow
      icon="calendar"
      label={t('tasks.dueDate')}
      valueText={formatDay(value)}
      onChange={onChange}
      renderPicker={onSelect => (
        <ThemedCalendar
          initialDate={value}

          markedDates={{[value]: {selected: true}}}
          onDayPress={day => onSelect(day.dateString)}
        />
      )}
    />
  );
};

export const DueTimePicker = ({value, onChange}: PickerProps): ReactElement => {
  const {t} = useTranslation();
  return (
    <PickerRow
      icon="clock-outline"
      label={t('tasks.dueTime')}
      valueText={formatTime(value)}
      onChange={onChange}
      renderPicker={onSelect => (
        <ChipGroup
          chipClassName="w-[30%] grow"
          label={t('tasks.dueTime')}
          choices={DUE_TIMES.map(time => ({
            value: time,
            label: formatTime(time),
          }))}
          value={value}
          onChange={onSelect}
        />
      )}
    />
  );
};
