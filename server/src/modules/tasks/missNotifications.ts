import {
  addDays,
  DAYS_PER_WEEK,
  getIndiaDate,
  getIndiaInstant,
  groupBy,
  type NotificationContent,
} from '@potli/common';
import type {LockedTransaction} from '../../core/family/locking';
import {loadChildLookup} from '../../core/family/members';
import {
  createNotifications,
  type NewNotification,
} from '../../core/notifications/service';
import {isAnyOf} from '../../database/expressions';
import type {TaskRow} from './queries';

// A child's misses of one day share one notification, whose subject is that child.

type MissedTask = Pick<TaskRow, 'childUserId' | 'title' | 'rewardPaise'>;

function buildContent([task, ...otherTasks]: MissedTask[]):
  NotificationContent | undefined {
  return (
    task && {
      kind: 'task_expired',
      values: {
        title: task.title,
        amountPaise: task.rewardPaise,
        otherTitles: otherTasks.map(({title}) => title),
      },
    }
  );
}

/** Rewrites the child's notifications since `firstDate` from the tasks that are still missed, and deletes any with none. */
export async function correctMissNotifications(
  {database, now}: LockedTransaction,
  childUserId: string,
  firstDate = addDays(getIndiaDate(now), -DAYS_PER_WEEK),
): Promise<void> {
  const notifications = await database
    .selectFrom('notifications')
    .select(['id', 'createdAt'])
    .where('subjectId', '=', childUserId)
    .where('createdAt', '>=', getIndiaInstant(firstDate))
    .execute();
  const tasks = await database
    .selectFrom('tasks')
    .select(['childUserId', 'title', 'rewardPaise', 'missedOn'])
    .where('childUserId', '=', childUserId)
    .where('missedOn', '>=', firstDate)
    .where('status', '=', 'expired')
    .orderBy('sequence')
    .execute();

  for (const [date, dayNotifications] of groupBy(notifications, ({createdAt}) =>
    getIndiaDate(createdAt),
  )) {
    const content = buildContent(tasks.filter(task => task.missedOn === date));
    const isOfDay = isAnyOf(
      'id',
      dayNotifications.map(({id}) => id),
    );
    if (content) {
      await database
        .updateTable('notifications')
        .set({content: JSON.stringify(content)})
        .where(isOfDay)
        .execute();
    } else {
      await database.deleteFrom('notifications').where(isOfDay).execute();
    }
  }
}

export async function reportMissedTasks(
  transaction: LockedTransaction,
  familyIds: string[],
  tasks: MissedTask[],
): Promise<void> {
  const {database, now} = transaction;
  const today = getIndiaDate(now);
  const tasksByChildId = groupBy(tasks, task => task.childUserId);
  const getFamilyChild = await loadChildLookup(database, familyIds);
  const earlierNotifications = await database
    .selectFrom('notifications')
    .select('subjectId')
    .where(isAnyOf('subjectId', [...tasksByChildId.keys()]))
    .where('createdAt', '>=', getIndiaInstant(today))
    .execute();

  const notifications: NewNotification[] = [];
  for (const [childUserId, childTasks] of tasksByChildId) {
    const {parents, child} = getFamilyChild(childUserId);
    const content = buildContent(childTasks);
    if (earlierNotifications.some(({subjectId}) => subjectId === childUserId)) {
      await correctMissNotifications(transaction, childUserId, today);
    } else if (content) {
      notifications.push({
        recipients: [...parents, child],
        child,
        subjectId: childUserId,
        ...content,
      });
    }
  }
  await createNotifications(transaction, notifications);
}
