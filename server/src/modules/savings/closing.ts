import {getPurchaseDeclineCode, isJarFull} from '@potli/common';
import type {LockedScope} from '../../core/family/scope';
import {createLedgerTransactions} from '../../core/ledger/posting';
import {RefusalError} from '../../http/ApiError';
import {getSpendingState} from '../cards/limits';
import {cancelPurchaseRequest, insertDefaultJar, setPrimaryJar} from './jars';
import {buildJarMove} from './moves';
import {notifyOfJar} from './notifications';
import {getJar, listJarRows, type OwnedJar} from './queries';

/** Returns the jar's money to the child's account, and closes it. */
async function emptyAndClose(
  scope: LockedScope,
  jar: OwnedJar,
  pricePaise: number | null,
): Promise<void> {
  if (jar.balancePaise > 0) {
    await createLedgerTransactions(scope, [
      buildJarMove(
        jar.child,
        jar,
        -jar.balancePaise,
        pricePaise ? {type: 'goal_purchase'} : undefined,
      ),
    ]);
  }
  await scope.database
    .updateTable('savingsJars')
    .set({closedAt: scope.now, isPrimary: false, pricePaise})
    .where('id', '=', jar.id)
    .execute();
  await cancelPurchaseRequest(scope, jar);
}

export async function closeJar(
  scope: LockedScope,
  jarId: string,
  nextPrimaryJarId: string | undefined,
): Promise<{id: string}> {
  const jar = await getJar(scope, jarId);
  if (jar.isPrimary) {
    if (!nextPrimaryJarId || nextPrimaryJarId === jarId) {
      throw new RefusalError('deletion_blocked', {reason: 'jar_is_primary'});
    }
    const nextJar = await getJar(scope, nextPrimaryJarId, jar.child);
    await setPrimaryJar(scope, jar.child, nextJar.id);
  }
  await emptyAndClose(scope, jar, null);
  if (jar.balancePaise > 0) {
    await notifyOfJar(scope, jar, 'jar_withdrawn', jar.balancePaise);
  }
  await notifyOfJar(scope, jar, 'jar_closed');
  return {id: jarId};
}

export function requireFullJar(jar: OwnedJar): void {
  if (!isJarFull(jar)) {
    throw new RefusalError('goal_not_reached');
  }
}

/** Closes `jar` as an achieved goal. The role of primary passes to the oldest goal, or else to any or a new jar. */
export async function achieveGoal(
  scope: LockedScope,
  jar: OwnedJar,
  pricePaise: number,
): Promise<void> {
  await emptyAndClose(scope, jar, pricePaise);
  if (jar.isPrimary) {
    const jars = await listJarRows(scope.database, [jar.child.id]);
    const nextJar =
      jars.find(({targetPaise}) => targetPaise !== null) ?? jars[0];
    await (nextJar
      ? setPrimaryJar(scope, jar.child, nextJar.id)
      : insertDefaultJar(scope, jar.child));
  }
}

/** Buys a goal that needs no parent: it has no parent's part, and the card would pay `amountPaise` today. */
export async function purchaseGoal(
  scope: LockedScope,
  jarId: string,
  amountPaise: number,
): Promise<{id: string}> {
  const jar = await getJar(scope, jarId);
  requireFullJar(jar);
  if (jar.matchPaise > 0) {
    throw new RefusalError('approval_required');
  }
  const declineCode = getPurchaseDeclineCode(
    await getSpendingState(scope, jar.child),
    jar.balancePaise,
    amountPaise,
  );
  if (declineCode) {
    throw new RefusalError(declineCode);
  }
  await achieveGoal(scope, jar, amountPaise);
  await notifyOfJar(scope, jar, 'jar_purchased', amountPaise);
  return {id: jarId};
}
