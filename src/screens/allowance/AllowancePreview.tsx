import {addDays, getWeekday, listRunDates} from '@potli/common';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {HintText} from '../../components/AppText';
import {SectionCard, WeekGridContainer} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {ThemedCalendar} from '../../components/ThemedCalendar';
import {useAccount} from '../../state/session';

const PREVIEW_DAY_COUNT = 365;

/** Says, before saving, what a run that is already due will do. */
export const ImmediateRunNotice = ({
  amountPaise,
}: {
  amountPaise: number;
}): ReactElement => {
  const {t} = useTranslation();
  const shortfallPaise = amountPaise - useAccount().balancePaise;
  return shortfallPaise > 0 ? (
    <Notice
      tone="warning"
      message={t('allowance.skipsNow', {shortfallPaise})}
    />
  ) : (
    <Notice message={t('allowance.runsNow', {amountPaise})} />
  );
};

/** Marks the coming runs. Pressing a date selects its weekday. */
export const RunCalendar = ({
  weekday,
  nextRunOn,
  onSelectWeekday,
}: {
  weekday: number;
  nextRunOn: string;
  onSelectWeekday(weekday: number): void;
}): ReactElement => {
  const {t} = useTranslation();
  const markedDates = useMemo(
    () =>
      Object.fromEntries(
        listRunDates(
          weekday,
          nextRunOn,
          addDays(nextRunOn, PREVIEW_DAY_COUNT),
        ).map(date => [date, {selected: true}]),
      ),
    [nextRunOn, weekday],
  );
  return (
    <WeekGridContainer>
      <SectionCard title={t('allowance.calendar')}>
        <HintText>{t('allowance.calendarHint')}</HintText>
        <ThemedCalendar
          initialDate={nextRunOn}
          markedDates={markedDates}
          onDayPress={day => onSelectWeekday(getWeekday(day.dateString))}
        />
      </SectionCard>
    </WeekGridContainer>
  );
};
