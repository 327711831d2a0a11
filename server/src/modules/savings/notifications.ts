import type {NotificationContent} from '@potli/common';
import {listCounterparties, type LockedScope} from '../../core/family/scope';
import {createNotifications} from '../../core/notifications/service';
import type {OwnedJar} from './queries';

type JarAmountKind = Extract<
  NotificationContent,
  {values: {savingsJarId: string; amountPaise: number}}
>['kind'];

/** Tells the parents what the child did with `jar`, or the child what a parent did. */
export function notifyOfJar(
  scope: LockedScope,
  {id, goalName, child}: OwnedJar,
  kind: JarAmountKind | 'jar_created' | 'jar_closed',
  amountPaise = 0,
): Promise<void> {
  const values = {savingsJarId: id, goalName, amountPaise};
  return createNotifications(scope, [
    {recipients: listCounterparties(scope, child), child, kind, values},
  ]);
}
