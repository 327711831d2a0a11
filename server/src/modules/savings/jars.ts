import {
  awaitsFirstGoal,
  getIndiaDate,
  getRemainingPaise,
  hasFields,
  isGoalReplaced,
  isJarFull,
  MAX_JAR_COUNT,
  pickChangedFields,
  translateMessage,
  type JarChange,
  type Locale,
  type NewJar,
  type SavingsJar,
} from '@potli/common';
import type {Insertable} from 'kysely';
import type {QueryContext} from '../../core/context';
import type {LockedTransaction} from '../../core/family/locking';
import type {Member} from '../../core/family/members';
import {
  getChild,
  listCounterparties,
  type LockedScope,
} from '../../core/family/scope';
import {createNotifications} from '../../core/notifications/service';
import type {Tables} from '../../database/tables';
import {requireCapacity, requireValid} from '../../http/ApiError';
import {closeRequest} from '../requests/service';
import {recordReachedGoals} from './goals';
import {notifyOfJar} from './notifications';
import {getJar, listJarRows, type OwnedJar} from './queries';

export async function setPrimaryJar(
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
async function insertJar(
  {database, now}: LockedTransaction,
  child: Pick<Member, 'id' | 'familyId'>,
  jar: Omit<Insertable<Tables['savingsJars']>, 'childUserId' | 'startedAt'>,
): Promise<string> {
  const {id} = await database
    .insertInto('accounts')
    .values({familyId: child.familyId, type: 'savings_jar'})
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('savingsJars')
    .values({...jar, id, childUserId: child.id, startedAt: now})
    .execute();
  return id;
}

/** Gives a child who has no primary jar an empty one. */
export async function insertDefaultJar(
  transaction: LockedTransaction,
  child: Pick<Member, 'id' | 'familyId' | 'locale'>,
): Promise<void> {
  await insertJar(transaction, child, {
    goalName: translateMessage(child.locale, 'defaults.goalName'),
    icon: 'piggy-bank',
    isPrimary: true,
  });
}

/** Gives the jars that still have the default name that of `locale`. Returns whether there were any. */
export async function translateDefaultJars(
  {database}: LockedTransaction,
  child: Member,
  locale: Locale,
): Promise<boolean> {
  const {numUpdatedRows} = await database
    .updateTable('savingsJars')
    .set({goalName: translateMessage(locale, 'defaults.goalName')})
    .where('childUserId', '=', child.id)
    .where('goalName', '=', translateMessage(child.locale, 'defaults.goalName'))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

function requireFutureDate(
  {now}: QueryContext,
  targetDate: string | null | undefined,
): void {
  requireValid(
    'targetDate',
    targetDate && targetDate < getIndiaDate(now)
      ? {reason: 'date_passed'}
      : null,
  );
}

export async function createJar(
  scope: LockedScope,
  {
    childUserId,
    isPrimary,
    icon = 'piggy-bank',
    autoDepositPaise,
    ...goal
  }: NewJar,
): Promise<SavingsJar> {
  const child = getChild(scope, childUserId);
  const jars = await listJarRows(scope.database, [child.id]);
  requireCapacity(jars.length, MAX_JAR_COUNT, 'too_many_jars');
  requireFutureDate(scope, goal.targetDate);
  const jarId = await insertJar(scope, child, {
    ...goal,
    icon,
    autoDepositPaise: autoDepositPaise ?? 0,
  });
  if (isPrimary || (goal.targetPaise && awaitsFirstGoal(jars))) {
    await setPrimaryJar(scope, child, jarId);
  }
  const jar = await getJar(scope, jarId);
  await notifyOfJar(scope, jar, 'jar_created');
  return jar;
}

/** Cancels the request to buy the goal of `jarId`, if one is open. */
export async function cancelPurchaseRequest(
  scope: LockedScope,
  {id, child}: OwnedJar,
): Promise<void> {
  const request = await scope.database
    .selectFrom('limitOverrides')
    .select(['id', 'status'])
    .where('childUserId', '=', child.id)
    .where('status', '=', 'open')
    .where('savingsJarId', '=', id)
    .executeTakeFirst();
  if (request) {
    await closeRequest(scope, 'limitOverrides', request, 'cancelled');
  }
}

export async function updateJar(
  scope: LockedScope,
  jarId: string,
  change: JarChange,
): Promise<SavingsJar> {
  const previous = await getJar(scope, jarId);
  const {child} = previous;
  const changes = pickChangedFields(previous, {
    ...change,
    isPrimary: change.isPrimary || undefined,
    autoDepositPaise:
      change.autoDepositPaise === null ? 0 : change.autoDepositPaise,
  });
  if (!hasFields(changes)) {
    return previous;
  }
  const {isPrimary, ...columns} = changes;
  requireFutureDate(scope, columns.targetDate);
  const isReplaced = isGoalReplaced(previous, columns);
  const matchPaise = isReplaced ? 0 : previous.matchPaise;
  // A goal that moved out of reach is announced again when it is reached.
  const isReopened =
    getRemainingPaise({...previous, ...columns, matchPaise}) >
      getRemainingPaise(previous) ||
    (columns.targetPaise ?? 0) > previous.balancePaise + matchPaise;
  await scope.database
    .updateTable('savingsJars')
    .set({
      ...columns,
      matchPaise,
      ...(isReopened && {reachedAt: null}),
      ...(previous.targetPaise === null &&
        previous.balancePaise === 0 && {startedAt: scope.now}),
    })
    .where('id', '=', jarId)
    .execute();
  if (isPrimary) {
    await setPrimaryJar(scope, child, jarId);
  }
  if (isReplaced) {
    await cancelPurchaseRequest(scope, previous);
  }
  const jar = await getJar(scope, jarId);
  await createNotifications(scope, [
    {
      recipients: listCounterparties(scope, child),
      child,
      kind: 'jar_updated',
      values: {
        ...changes,
        savingsJarId: jarId,
        goalName: jar.goalName,
        previousGoalName: changes.goalName && previous.goalName,
        withdrawnMatchPaise: previous.matchPaise - matchPaise || undefined,
      },
    },
  ]);
  await recordReachedGoals(scope, [{...scope, child}]);
  return jar;
}

/** Offers, changes or withdraws the parents' part of a goal. No money moves until the purchase. */
export async function setJarMatch(
  scope: LockedScope,
  jarId: string,
  matchPaise: number,
): Promise<SavingsJar> {
  const jar = await getJar(scope, jarId);
  const {targetPaise, child} = jar;
  if (matchPaise === jar.matchPaise) {
    return jar;
  }
  if (matchPaise > (targetPaise ?? 0)) {
    requireValid(
      'matchPaise',
      targetPaise
        ? {reason: 'amount_too_large', maximumPaise: targetPaise}
        : {reason: 'jar_has_no_target'},
    );
  }
  await scope.database
    .updateTable('savingsJars')
    .set({
      matchPaise,
      ...(!isJarFull({...jar, matchPaise}) && {reachedAt: null}),
    })
    .where('id', '=', jarId)
    .execute();
  await notifyOfJar(
    scope,
    jar,
    matchPaise > 0 ? 'jar_match_offered' : 'jar_match_withdrawn',
    matchPaise || jar.matchPaise,
  );
  await recordReachedGoals(scope, [{...scope, child}]);
  return getJar(scope, jarId);
}
