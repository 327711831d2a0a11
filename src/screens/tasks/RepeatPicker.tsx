import type {TaskRepeat} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ChipGroup, ToggleChips} from '../../components/ChoiceControls';
import {FieldGroup} from '../../components/TextField';
import {listWeekdayChoices} from '../../presentation/formatters';
import {
  findWeekdaySetName,
  WEEKDAY_SET_NAMES,
  WEEKDAY_SETS,
} from '../../presentation/taskText';

interface Props {
  repeat: TaskRepeat;
  weekdays: number[];
  onChange(repeat: TaskRepeat, weekdays: number[]): void;
}

export const RepeatPicker = ({
  repeat,
  weekdays,
  onChange,
}: Props): ReactElement => {
  const {t} = useTranslation();
  return (
    <Card>
      <FieldGroup label={t('tasks.repeat')}>
        <ChipGroup
          label={t('tasks.repeat')}
          chipClassName="w-[40%] grow"
          choices={(['once', ...WEEKDAY_SET_NAMES] as const).map(value => ({
            value,
            label: t(`taskRepeats.${value}`),
          }))}
          value={repeat === 'once' ? repeat : findWeekdaySetName(weekdays)}
          onChange={name =>
            name === 'once'
              ? onChange(name, weekdays)
              : onChange('daily', WEEKDAY_SETS[name])
          }
        />
      </FieldGroup>
      {repeat === 'daily' && (
        <FieldGroup label={t('tasks.weekdays')}>
          <ToggleChips
            chipClassName="w-[22%]"
            choices={listWeekdayChoices()}
            values={weekdays}
            onChange={values => values.length > 0 && onChange(repeat, values)}
          />
        </FieldGroup>
      )}
    </Card>
  );
};
