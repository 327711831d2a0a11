import {
  hasFields,
  MAX_JAR_COUNT,
  pickChangedFields,
  type JarChange,
  type NewJar,
  type SavingsJar,
} from '@potli/common';
import type {Insertable} from 'kysely';
import type {Member} from '../../core/family/members';
import {
  getChild,
  listCounterparties,
  type LockedScope,
} from '../../core/family/scope';
import {buildMovement, requireBalance} from '../../core/ledger/movements';
import {createLedgerTransactions} from '../../core/ledger/posting';
import {createNotifications} from '../../core/notifications/service';
import type {Database} from '../../database/createDatabase';
import type {Tables} from '../../database/tables';
import {RefusalError, requireCapacity} from '../../http/ApiError';
import {recordReachedGoals} from './goals';
import {getJar, listJars, type OwnedJar} from './queries';

function notifyCounterparty(
  scope: LockedScope,
  {id, goalName, child}: OwnedJar,
  kind: 'jar_created' | 'jar_closed',
): Promise<void> {
  return createNotifications(scope, [
    {
      recipients: listCounterparties(scope, child),
      child,
      kind,
      values: {savingsJarId: id, goalName},
    },
  ]);
}

async function postJarMove(
  scope: LockedScope,
  jar: OwnedJar,
  kind: 'jar_deposited' | 'jar_withdrawn',
  amountPaise: number,
): Promise<void> {
  const {child} = jar;
  const [source, destination] =
    kind === 'jar_deposited'
      ? [child.account, jar.account]
      : [jar.account, child.account];
  await createLedgerTransactions(scope, [
    buildMovement(source, destination, {kind: 'jar_move', child, amountPaise}),
  ]);
  await createNotifications(scope, [
    {
      recipients: listCounterparties(scope, child),
      child,
      kind,
      values: {savingsJarId: jar.id, goalName: jar.goalName, amountPaise},
    },
  ]);
}

async function setPrimaryJar(
  {database}: LockedScope,
  child: Member,
  jarId: string,
): Promise<void> {
  await database
    .updateTable('savingsJars')
    .set({isPrimary: false})
    .where('childUserId', '=', child.id)
    .execute();
  await database
    .updateTable('savingsJars')
    .set({isPrimary: true})
    .where('id', '=', jarId)
    .execute();
}

/** Inserts a jar with its account. Returns their id. */
export async function insertJar(
  database: Database,
  familyId: string,
  jar: Insertable<Tables['savingsJars']>,
): Promise<string> {
  const {id} = await database
    .insertInto('accounts')
    .values({familyId, type: 'savings_jar'})
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('savingsJars')
    .values({...jar, id})
    .execute();
  return id;
}

export async function createJar(
  scope: LockedScope,
  {childUserId, goalName, targetPaise, icon = 'piggy-bank', isPrimary}: NewJar,
): Promise<SavingsJar> {
  const child = getChild(scope, childUserId);
  const jars = await listJars(scope, child);
  requireCapacity(jars.length, MAX_JAR_COUNT, 'too_many_jars');
  const jarId = await insertJar(scope.database, child.familyId, {
    childUserId: child.id,
    goalName,
    targetPaise,
    icon,
  });
  if (isPrimary) {
    await setPrimaryJar(scope, child, jarId);
  }
  const jar = await getJar(scope, jarId);
  await notifyCounterparty(scope, jar, 'jar_created');
  return jar;
}

export async function updateJar(
  scope: LockedScope,
  jarId: string,
  {isPrimary, ...change}: JarChange,
): Promise<SavingsJar> {
  const previous = await getJar(scope, jarId);
  const {child} = previous;
  const changes = pickChangedFields(previous, {
    ...change,
    isPrimary: isPrimary || undefined,
  });
  if (!hasFields(changes)) {
    return previous;
  }

  const {goalName = previous.goalName, targetPaise, icon} = changes;
  // A new target above the balance is a new goal, to be announced when it is reached.
  const isNewGoal = (targetPaise ?? 0) > previous.balancePaise;
  await scope.database
    .updateTable('savingsJars')
    .set({goalName, targetPaise, icon, ...(isNewGoal && {reachedAt: null})})
    .where('id', '=', jarId)
    .execute();
  if (isPrimary) {
    await setPrimaryJar(scope, child, jarId);
  }
  const jar = await getJar(scope, jarId);
  await createNotifications(scope, [
    {
      recipients: listCounterparties(scope, child),
      child,
      kind: 'jar_updated',
      values: {
        savingsJarId: jarId,
        goalName,
        previousGoalName: changes.goalName && previous.goalName,
        targetPaise,
        isPrimary: changes.isPrimary,
      },
    },
  ]);
  await recordReachedGoals(scope, [{...scope, child}]);
  return jar;
}

export async function depositIntoJar(
  scope: LockedScope,
  jarId: string,
  amountPaise: number,
): Promise<SavingsJar> {
  const jar = await getJar(scope, jarId);
  requireBalance(jar.child.account, amountPaise);
  await postJarMove(scope, jar, 'jar_deposited', amountPaise);
  await recordReachedGoals(scope, [{...scope, child: jar.child}]);
  return getJar(scope, jarId);
}

export async function withdrawFromJar(
  scope: LockedScope,
  jarId: string,
  amountPaise: number,
): Promise<SavingsJar> {
  const jar = await getJar(scope, jarId);
  if (amountPaise > jar.balancePaise) {
    throw new RefusalError('insufficient_balance', {
      reason: 'jar_short',
      balancePaise: jar.balancePaise,
    });
  }
  await postJarMove(scope, jar, 'jar_withdrawn', amountPaise);
  return getJar(scope, jarId);
}

/** Closes a jar and returns its money to the child's account. */
export async function closeJar(
  scope: LockedScope,
  jarId: string,
): Promise<{id: string}> {
  const jar = await getJar(scope, jarId);
  if (jar.isPrimary) {
    throw new RefusalError('deletion_blocked', {reason: 'jar_is_primary'});
  }
  if (jar.balancePaise > 0) {
    await postJarMove(scope, jar, 'jar_withdrawn', jar.balancePaise);
  }
  await scope.database
    .updateTable('savingsJars')
    .set({closedAt: scope.now})
    .where('id', '=', jarId)
    .execute();
  await notifyCounterparty(scope, jar, 'jar_closed');
  return {id: jarId};
}
