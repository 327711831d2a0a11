import {countDaysBetween, DAYS_PER_WEEK, getIndiaDate} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {describeAllowanceSplit} from '../../presentation/descriptions';
import {formatWeekday} from '../../presentation/formatters';
import {getServerDate} from '../../services/api/serverTime';
import {useOwnOverview} from '../../state/session';

/** Shows today's run on the day that it is paid, and otherwise the days until the next. */
export const AllowanceRow = (): ReactElement | null => {
  const {t} = useTranslation();
  const {allowance, latestAllowanceRun: run} = useOwnOverview();
  const today = getServerDate();

  if (run?.paidAt && getIndiaDate(run.paidAt) === today) {
    return (
      <ListRow
        leading={<IconCircle icon="party-popper" color="positive" />}
        title={
          run.dueOn === today
            ? t('allowance.payday', run)
            : t('allowance.arrivedLate', run)
        }
        subtitle={describeAllowanceSplit(run) || t('allowance.allToSpend')}
      />
    );
  }
  if (!allowance?.nextRunOn) {
    return (
      allowance && (
        <ListRow
          leading={<IconCircle icon="pause" color="warning" />}
          title={t('allowance.paused', allowance)}
        />
      )
    );
  }
  const dayCount = countDaysBetween(today, allowance.nextRunOn);
  const isDelayed =
    run?.status === 'skipped' &&
    countDaysBetween(run.dueOn, today) < DAYS_PER_WEEK;
  const values = {amountPaise: allowance.amountPaise, count: dayCount};
  return (
    <ListRow
      leading={<IconCircle icon="calendar-check" />}
      title={
        dayCount <= 0
          ? t('allowance.dueToday', values)
          : t('allowance.dueIn', values)
      }
      subtitle={
        isDelayed
          ? t('notifications.allowance_delayed', run)
          : t('allowance.every', {weekday: formatWeekday(allowance.weekday)})
      }
      subtitleColor={isDelayed ? 'warning' : 'secondary'}
    />
  );
};
