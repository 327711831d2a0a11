import type {Locale} from '@potli/common';
import {ApiError, requireField, requireFound} from '../../http/ApiError';
import type {ServerContext} from '../context';
import type {Caller} from '../sessions/sessions';
import {
  createQueryContext,
  runInLockedFamily,
  type LockedTransaction,
  type QueryContext,
} from './locking';
import {buildFamily, listMembers, type Family, type Member} from './members';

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

async function loadFamilyScope<Context extends QueryContext>(
  queryContext: Context,
  caller: Caller,
): Promise<FamilyScope & Context> {
  const {sessionId, locale} = caller;
  const {userId, familyId} = getMembership(caller);
  const members = await listMembers(
    queryContext.database,
    [familyId],
    sessionId,
  );
  const member = members.find(({id}) => id === userId);
  if (!member) {
    throw new ApiError('unauthenticated', 'session ended during the request');
  }

  const family = buildFamily(members);
  const children = member.role === 'parent' ? family.children : [member];
  return {...queryContext, ...family, member, children, sessionId, locale};
}

/** Loads the scope without a lock, for reading. */
export function readFamilyScope(
  context: ServerContext,
  caller: Caller,
): Promise<FamilyScope> {
  return loadFamilyScope(createQueryContext(context), caller);
}

/** Runs `read` on one snapshot, so that money in motion is counted in exactly one account. */
export function readFamilySnapshot<Result>(
  context: ServerContext,
  caller: Caller,
  read: (scope: FamilyScope) => Promise<Result>,
): Promise<Result> {
  return context.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async database =>
      read(
        await loadFamilyScope({database, now: context.clock.getTime()}, caller),
      ),
    );
}

/** Locks the caller's family, then runs `write` with its current members and balances. */
export function runFamilyWrite<Result>(
  context: ServerContext,
  caller: Caller,
  write: (scope: LockedScope) => Promise<Result>,
): Promise<Result> {
  return runInLockedFamily(
    context,
    getMembership(caller).familyId,
    async transaction =>
      write(
        await loadFamilyScope(
          {...transaction, actorUserId: caller.userId},
          caller,
        ),
      ),
  );
}

/** Returns a child whom the caller may see, or throws a 404. A child may omit `childUserId`. */
export function getChild(scope: FamilyScope, childUserId?: string): Member {
  const id =
    scope.member.role === 'parent'
      ? requireField('childUserId', childUserId)
      : (childUserId ?? scope.member.id);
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
