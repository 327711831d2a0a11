import {
  formatRupees,
  formatSignedRupees,
  getIndiaDate,
  getTaskDeadline,
  hasTaskStarted,
  MINUTE_MS,
  type Task,
} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ConfirmWriteSheet} from '../../components/ConfirmSheet';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {StableHeight} from '../../components/StableHeight';
import {WriteButton, WriteNotice} from '../../components/WriteButton';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useServerTime} from '../../hooks/useServerTime';
import type {StableRow} from '../../hooks/useStableRows';
import {useWrite} from '../../hooks/useWrite';
import {joinDetails, joinLines} from '../../presentation/formatters';
import {describeTaskState} from '../../presentation/taskText';
import {taskApi} from '../../services/api/tasks';
import {useOwnOverview} from '../../state/session';
import type {ColorRole} from '../../theme/theme';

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

const STATUS_COLORS: Record<Task['status'], ColorRole> = {
  open: 'link',
  rejected: 'warning',
  submitted: 'positive',
  approved: 'positive',
  expired: 'secondary',
  unknown: 'secondary',
};

export const TaskRow = ({task}: {task: Task}): ReactElement => {
  const {t} = useTranslation();
  const now = useServerTime(MINUTE_MS / 2);
  const write = useWrite();
  const undoSheet = useDisclosure();
  const {title, status, streakDayCount} = task;
  const canSubmit =
    task.expiresAt !== null &&
    task.expiresAt > now &&
    hasTaskStarted(task, now);
  const label = status === 'rejected' ? t('tasks.resubmit') : t('tasks.submit');
  const isPastDeadline =
    getTaskDeadline(task.occurrenceDate, task.dueTime) <= now;

  function renderControl(): ReactElement {
    if (canSubmit) {
      return (
        <WriteButton
          write={write}
          isCompact
          icon="check"
          label={label}
          accessibilityLabel={t('actions.named', {action: label, title})}
          onPress={() => write.sendWrite(taskApi.submitTask(task.id))}
        />
      );
    }
    return status === 'submitted' ? (
      <Button
        variant="text"
        isCompact
        label={t('tasks.undo')}
        accessibilityLabel={t('actions.named', {
          action: t('tasks.undo'),
          title,
        })}
        onPress={undoSheet.openSheet}
      />
    ) : (
      <RewardAmount task={task} />
    );
  }

  return (
    <StableHeight>
      <ListRow
        leading={<IconCircle icon={task.icon} color={STATUS_COLORS[status]} />}
        title={title}
        subtitle={joinLines(
          canSubmit &&
            task.occurrenceDate < getIndiaDate(now) &&
            t('tasks.fromDay', task),
          joinDetails(
            (canSubmit || status === 'submitted') &&
              formatRupees(task.rewardPaise),
            describeTaskState(task, now),
          ),
          streakDayCount >= MIN_STREAK_DAY_COUNT &&
            t('tasks.streak', {streakDayCount}),
        )}
        control={renderControl()}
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
      {/* Undo replaces Done, so it asks first: a double tap must not undo. */}
      {undoSheet.isOpen && (
        <ConfirmWriteSheet
          title={t('tasks.undoTitle', task)}
          message={
            isPastDeadline ? t('tasks.undoLateMessage') : t('tasks.undoMessage')
          }
          confirmLabel={t('tasks.undoConfirm')}
          request={taskApi.unsubmitTask(task.id)}
          onClose={undoSheet.closeSheet}
        />
      )}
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
      leading={<IconCircle icon={item.icon} color="secondary" />}
      title={item.title}
      subtitle={t('taskStatuses.unknown')}
    />
  );
};
