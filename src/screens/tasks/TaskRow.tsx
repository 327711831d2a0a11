import {
  formatRupees,
  formatSignedRupees,
  getIndiaDate,
  hasTaskStarted,
  MINUTE_MS,
  type Task,
} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {StableHeight} from '../../components/StableHeight';
import {WriteButton, WriteNotice} from '../../components/WriteButton';
import {useServerTime} from '../../hooks/useServerTime';
import type {StableRow} from '../../hooks/useStableRows';
import {useWrite} from '../../hooks/useWrite';
import {joinDetails, joinLines} from '../../presentation/formatters';
import {describeTaskState} from '../../presentation/taskText';
import {taskApi} from '../../services/api/tasks';
import {useOwnOverview} from '../../state/session';
import type {ColorRole, IconName} from '../../theme/theme';

const STATUS_STYLES: Record<
  Task['status'],
  {icon: IconName; color: ColorRole}
> = {
  unknown: {icon: 'clipboard-text', color: 'secondary'},
  open: {icon: 'clipboard-text', color: 'link'},
  rejected: {icon: 'clipboard-alert', color: 'warning'},
  submitted: {icon: 'timer-sand', color: 'warning'},
  approved: {icon: 'check-bold', color: 'positive'},
  expired: {icon: 'clock-alert', color: 'secondary'},
};

const MIN_STREAK_DAY_COUNT = 2;

const RewardAmount = ({task}: {task: Task}): ReactElement =>
  task.status === 'approved' ? (
    <AppText color="positive" isBold>
      {formatSignedRupees(task.rewardPaise)}
    </AppText>
  ) : (
    <AppText
      color="secondary"
      isBold
      className={task.status === 'expired' ? 'line-through' : ''}>
      {formatRupees(task.rewardPaise)}
    </AppText>
  );

export const TaskRow = ({task}: {task: Task}): ReactElement => {
  const {t} = useTranslation();
  const now = useServerTime(MINUTE_MS / 2);
  const write = useWrite();
  const {title, status, streakDayCount} = task;
  const canSubmit =
    task.expiresAt !== null &&
    task.expiresAt > now &&
    hasTaskStarted(task, now);
  const streak =
    streakDayCount >= MIN_STREAK_DAY_COUNT &&
    t('tasks.streak', {streakDayCount});
  const label = status === 'rejected' ? t('tasks.resubmit') : t('tasks.submit');
  return (
    <StableHeight>
      <ListRow
        leading={<IconCircle {...STATUS_STYLES[status]} />}
        title={title}
        subtitle={joinLines(
          canSubmit &&
            task.occurrenceDate < getIndiaDate(now) &&
            t('tasks.fromDay', task),
          joinDetails(
            canSubmit && formatRupees(task.rewardPaise),
            describeTaskState(task, now),
          ),
          streak,
        )}
        control={
          canSubmit ? (
            <WriteButton
              write={write}
              isCompact
              icon="check"
              label={label}
              accessibilityLabel={t('actions.named', {action: label, title})}
              onPress={() => write.sendWrite(taskApi.submitTask(task.id))}
            />
          ) : (
            <RewardAmount task={task} />
          )
        }
      />
      {status === 'rejected' && (
        <Notice
          tone="warning"
          icon="message-text"
          className="mb-2"
          message={t('tasks.rejectedReason', task)}
        />
      )}
      {canSubmit && <WriteNotice write={write} className="mb-2" />}
    </StableHeight>
  );
};

/** A row of the tasks to do. Once its task leaves them, it shows that task's new status. */
export const StableTaskRow = ({
  item,
  isRemoved,
}: StableRow<Task>): ReactElement => {
  const {t} = useTranslation();
  const {recentTasks} = useOwnOverview().taskSummary;
  const task = isRemoved ? recentTasks.find(({id}) => id === item.id) : item;

  return task ? (
    <TaskRow task={task} />
  ) : (
    <ListRow
      leading={<IconCircle {...STATUS_STYLES.unknown} />}
      title={item.title}
      subtitle={t('taskStatuses.unknown')}
    />
  );
};
