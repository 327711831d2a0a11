import {
  DEFAULT_DUE_TIME,
  getIndiaInstant,
  getIndiaTime,
  HOUR_MS,
  MINUTE_MS,
} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ChipGroup} from '../../components/ChoiceControls';
import {PickerRow} from '../../components/PickerRow';
import {Stepper} from '../../components/Stepper';
import {formatTime} from '../../presentation/formatters';

const NAMED_TIMES = {
  beforeSchool: '07:30',
  afterSchool: '16:00',
  bedtime: '21:00',
  endOfDay: DEFAULT_DUE_TIME,
} as const;
const MINUTE_STEP_MS = 15 * MINUTE_MS;

/** Moves `time` by `stepMs`, wrapping at midnight. A time between quarter hours is first rounded. */
function shiftTime(time: string, stepMs: number): string {
  const roundedMs =
    Math.round(getIndiaInstant('2000-01-01', time).getTime() / MINUTE_STEP_MS) *
    MINUTE_STEP_MS;
  const shiftedTime = getIndiaTime(new Date(roundedMs + stepMs));
  return shiftedTime === '00:00' ? DEFAULT_DUE_TIME : shiftedTime;
}

export const DueTimeRow = ({
  value,
  onChange,
}: {
  value: string;
  onChange(time: string): void;
}): ReactElement => {
  const {t} = useTranslation();
  const choices = (
    Object.keys(NAMED_TIMES) as (keyof typeof NAMED_TIMES)[]
  ).map(name => ({
    value: NAMED_TIMES[name],
    label: t(`dueTimes.${name}`, {time: NAMED_TIMES[name]}),
  }));

  return (
    <PickerRow
      icon="clock-outline"
      label={t('tasks.dueTime')}
      valueText={
        value === DEFAULT_DUE_TIME ? t('dueTimes.endOfDay') : formatTime(value)
      }
      renderPicker={closeSheet => (
        <>
          <ChipGroup
            label={t('tasks.dueTime')}
            chipClassName="grow"
            choices={choices}
            value={value}
            onChange={time => {
              onChange(time);
              closeSheet();
            }}
          />
          <AppText variant="headline" className="pt-2 text-center">
            {formatTime(value)}
          </AppText>
          <View className="flex-row flex-wrap justify-evenly">
            <Stepper
              text={t('dueTimes.hour')}
              decreaseLabel={t('dueTimes.hourEarlier')}
              increaseLabel={t('dueTimes.hourLater')}
              onStep={direction =>
                onChange(shiftTime(value, direction * HOUR_MS))
              }
            />
            <Stepper
              text={t('dueTimes.minutes')}
              decreaseLabel={t('dueTimes.minutesEarlier')}
              increaseLabel={t('dueTimes.minutesLater')}
              onStep={direction =>
                onChange(shiftTime(value, direction * MINUTE_STEP_MS))
              }
            />
          </View>
          <Button label={t('actions.done')} onPress={closeSheet} />
        </>
      )}
    />
  );
};
