import type {Account, User} from '@potli/common';
import {sql, type Insertable} from 'kysely';
import pg from 'pg';
import type {Database} from '../../database/createDatabase';
import type {AccountType, Tables} from '../../database/tables';
import {ApiError, requireFound} from '../../http/ApiError';
import type {LockedTransaction} from './locking';

export interface Member extends User {
  account: Account & {type: AccountType};
  isSmsEnabled: boolean;
  quizRewardPaise: number;
}

export interface ParentAndChild {
  parent: Member;
  child: Member;
}

const UNIQUE_VIOLATION_CODE = '23505';

type MemberRow = Omit<Member, 'account'> &
  Pick<Account, 'balancePaise' | 'status'> & {accountId: string};

const ACCOUNT_TYPES = {
  parent: 'parent_wallet',
  child: 'child_account',
} as const;

/** Lists the members of `familyIds` in the order in which they joined. */
export async function listMembers(
  database: Database,
  familyIds: string[],
): Promise<Member[]> {
  const {rows} = await sql<MemberRow>`
    select users.id, users.family_id, role, name, coalesce(display_name, name) as display_name, dob, phone, is_sms_enabled,
      quiz_reward_paise, created_at, accounts.id as account_id, balance_paise, status
    from users join accounts on accounts.user_id = users.id
    where users.family_id = any(${familyIds})
    order by sequence
  `.execute(database);
  return rows.map(({accountId, balancePaise, status, ...user}) => ({
    ...user,
    account: {
      id: accountId,
      userId: user.id,
      type: ACCOUNT_TYPES[user.role],
      balancePaise,
      status,
    },
  }));
}

export function getParent(members: Member[]): Member {
  return requireFound(
    members.find(member => member.role === 'parent'),
    'parent',
  );
}

/** Loads `familyIds` for a batch job. Returns the lookup of a child and their parent. */
export async function loadChildLookup(
  database: Database,
  familyIds: string[],
): Promise<(childUserId: string) => ParentAndChild> {
  const members = await listMembers(database, familyIds);
  const membersById = new Map(members.map(member => [member.id, member]));
  const parentsByFamilyId = new Map(
    members
      .filter(member => member.role === 'parent')
      .map(parent => [parent.familyId, parent]),
  );
  return childUserId => {
    const child = requireFound(membersById.get(childUserId), 'child');
    return {
      child,
      parent: requireFound(parentsByFamilyId.get(child.familyId), 'parent'),
    };
  };
}

export function createAlreadyInFamilyError(): ApiError {
  return new ApiError(
    'already_in_family',
    'phone already belongs to a family member',
  );
}

/** Links `phone` to an existing user, or throws a 409 if another user has it. */
export async function linkPhone(
  database: Database,
  userId: string,
  phone: string,
): Promise<void> {
  try {
    await database
      .updateTable('users')
      .set({phone})
      .where('id', '=', userId)
      .execute();
  } catch (error) {
    if (
      error instanceof pg.DatabaseError &&
      error.code === UNIQUE_VIOLATION_CODE
    ) {
      throw createAlreadyInFamilyError();
    }
    throw error;
  }
}

/** Inserts a user with an empty account. Returns the account's id. */
export async function insertMember(
  database: Database,
  user: Insertable<Tables['users']>,
): Promise<string> {
  const insertedUser = await database
    .insertInto('users')
    .values(user)
    .onConflict(conflict => conflict.column('phone').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => createAlreadyInFamilyError());
  const account = await database
    .insertInto('accounts')
    .values({
      familyId: user.familyId,
      userId: insertedUser.id,
      type: ACCOUNT_TYPES[user.role],
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return account.id;
}

/** Deletes the member's sessions. Their event streams end after the commit. */
export async function revokeMemberSessions(
  {database, topics}: LockedTransaction,
  member: Member,
): Promise<void> {
  const sessions = await database
    .deleteFrom('sessions')
    .where('phone', '=', member.phone)
    .returning('id')
    .execute();
  sessions.forEach(session => topics.add(session.id));
}
