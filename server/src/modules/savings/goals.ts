import {sql, type SqlBool} from 'kysely';
import type {LockedTransaction} from '../../core/family/locking';
import type {FamilyChild} from '../../core/family/members';
import {
  createNotifications,
  type NewNotification,
} from '../../core/notifications/service';
import {isAnyOf} from '../../database/expressions';

/** Tells child and parents, once per target, about each of the children's jars that has reached it. */
export async function recordReachedGoals(
  transaction: LockedTransaction,
  owners: FamilyChild[],
): Promise<void> {
  if (owners.length === 0) {
    return;
  }
  const childIds = owners.map(({child}) => child.id);
  const jars = await transaction.database
    .updateTable('savingsJars')
    .from('accounts')
    .set({reachedAt: transaction.now})
    .whereRef('accounts.id', '=', 'savingsJars.id')
    .where(isAnyOf('childUserId', childIds))
    .where('reachedAt', 'is', null)
    .where('closedAt', 'is', null)
    .where(sql<SqlBool>`balance_paise + match_paise >= target_paise`)
    .returning(['savingsJars.id', 'childUserId', 'goalName'])
    .execute();

  const notifications: NewNotification[] = [];
  for (const {parents, child} of owners) {
    for (const jar of jars.filter(
      ({childUserId}) => childUserId === child.id,
    )) {
      const values = {savingsJarId: jar.id, goalName: jar.goalName};
      notifications.push({
        recipients: [child, ...parents],
        child,
        kind: 'jar_goal_reached',
        values,
      });
    }
  }
  await createNotifications(transaction, notifications);
}
