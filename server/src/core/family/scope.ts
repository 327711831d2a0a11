import type {Locale} from '@potli/common';
import type {Database} from '../../database/createDatabase';
import type {Clock} from '../../gateways/clock';
import {ApiError, requireField, requireFound} from '../../http/ApiError';
import type {QueryContext, ServerContext} from '../context';
import type {Caller} from '../sessions/sessions';
import {type LockedTransaction, readAndWriteFamily} from './locking';
import {buildFamily, type Family, listMembers, type Member} from './members';
import {signalChild, signalChildren} from './signals';

/** The caller's family, as far as the caller may see it. Services reach users only through it. */
export interface FamilyScope extends QueryContext, Family {
  /** The caller. */
  member: Member;
  /** Every child for a parent; only the caller for a child. */
  children: Member[];
  sessionId: string;
  locale: Locale;
}

/** A `FamilyScope` that was loaded under the family's lock. Every write takes one. */
export type LockedScope = FamilyScope & LockedTransaction;

export function getMembership({userId, familyId}: Caller): {
  userId: string;
  familyId: string;
} {
  if (userId === null || familyId === null) {
    throw new ApiError('wrong_role', 'caller has not joined a family');
  }
  return {userId, familyId};
}

function listCallerMembers(
  database: Database,
  caller: Caller,
): Promise<Member[]> {
  return listMembers(
    database,
    [getMembership(caller).familyId],
    caller.sessionId,
  );
}

function buildFamilyScope<Context extends QueryContext>(
  queryContext: Context,
  {userId, sessionId, locale}: Caller,
  members: Member[],
): FamilyScope & Context {
  const member = members.find(({id}) => id === userId);
  if (!member) {
    throw new ApiError('unauthenticated', 'session ended during the request');
  }

  const family = buildFamily(members);
  const children = member.role === 'parent' ? family.children : [member];
  return {member, sessionId, locale, ...queryContext, ...family, children};
}

/** Loads the scope without a lock, for reading. */
export async function readFamilyScope(
  {database, clock}: {database: Database; clock: Clock},
  caller: Caller,
): Promise<FamilyScope> {
  return buildFamilyScope(
    {database, now: clock.getTime()},
    caller,
    await listCallerMembers(database, caller),
  );
}

/** Runs `read` on one snapshot, so that money in motion is counted in exactly one account. */
export function readFamilySnapshot<Result>(
  context: ServerContext,
  caller: Caller,
  read: (scope: FamilyScope) => Promise<Result>,
): Promise<Result> {
  return context.database.runPipelinedTransaction(
    'repeatable read',
    async database =>
      read(await readFamilyScope({database, clock: context.clock}, caller)),
  );
}

/** Locks the caller's family, then runs `write` with its current members and balances. */
export function runFamilyWrite<Result>(
  context: ServerContext,
  caller: Caller,
  write: (scope: LockedScope) => Promise<Result>,
): Promise<Result> {
  return readAndWriteFamily(
    context,
    getMembership(caller).familyId,
    database => listCallerMembers(database, caller),
    (transaction, members) => {
      const scope = buildFamilyScope(
        {...transaction, actorUserId: caller.userId},
        caller,
        members,
      );
      signalChildren(scope, [scope.member]);
      return write(scope);
    },
  );
}

/** Returns a child whom the caller may see, or throws a 404. A child may omit `childUserId`. A write also signals that child. */
export function getChild(
  scope: FamilyScope | LockedScope,
  childUserId?: string,
): Member {
  const id =
    scope.member.role === 'parent'
      ? requireField('childUserId', childUserId)
      : (childUserId ?? scope.member.id);
  if ('topics' in scope) {
    signalChild(scope, id);
  }
  return requireFound(
    scope.children.find(child => child.id === id),
    'child',
  );
}

/** Returns the caller, or a child whom the caller may see. */
export function getSelfOrChild(
  scope: FamilyScope,
  userId: string = scope.member.id,
): Member {
  return userId === scope.member.id ? scope.member : getChild(scope, userId);
}

export function listChildIds(scope: FamilyScope): string[] {
  return scope.children.map(child => child.id);
}

/** Returns `child` if the caller is a parent, and the parents otherwise. */
export function listCounterparties(
  scope: FamilyScope,
  child: Member,
): Member[] {
  return scope.member.role === 'parent' ? [child] : scope.parents;
}
