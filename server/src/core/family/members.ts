import {groupBy, type Account, type User} from '@potli/common';
import {sql} from 'kysely';
import type {Database} from '../../database/createDatabase';
import type {AccountType} from '../../database/tables';
import {requireFound} from '../../http/ApiError';

export type MemberAccount = Account & {type: AccountType};

export interface Member extends User {
  /** A child's own account, or for a parent the family's wallet. */
  account: MemberAccount;
  isOwner: boolean;
  isSmsEnabled: boolean;
  quizRewardPaise: number;
}

export interface Family {
  familyId: string;
  wallet: MemberAccount;
  owner: Member;
  /** The owner, and the other parent if there is one. */
  parents: Member[];
  children: Member[];
}

export interface FamilyChild extends Family {
  child: Member;
}

type MemberRow = Omit<Member, 'account'> &
  Pick<MemberAccount, 'type' | 'balancePaise' | 'status'> & {accountId: string};

/** Lists the members of `familyIds` in the order in which they joined. With `sessionId`, lists none if that session has ended. */
export async function listMembers(
  database: Database,
  familyIds: string[],
  sessionId?: string,
): Promise<Member[]> {
  const {rows} = await sql<MemberRow>`
    select users.id, users.family_id, role, users.name, coalesce(display_name, users.name) as display_name,
      dob, phone, avatar, color, locale, is_locale_chosen, is_sms_enabled, quiz_reward_paise, users.created_at, users.id = owner_user_id as is_owner,
      account.id as account_id, type, balance_paise, status
    from users
    join families on families.id = users.family_id
    cross join lateral (
      select id, type, balance_paise, status from accounts where role = 'child' and user_id = users.id
      union all
      select id, type, balance_paise, status from accounts
      where role = 'parent' and family_id = users.family_id and type = 'parent_wallet'
    ) as account
    where users.family_id = any(${familyIds})
      ${sessionId ? sql`and exists (select from sessions where id = ${sessionId})` : sql``}
    order by sequence
  `.execute(database);
  return rows.map(({accountId, type, balancePaise, status, ...user}) => ({
    account: {id: accountId, userId: user.id, type, balancePaise, status},
    ...user,
  }));
}

/** Groups the members of one family. */
export function buildFamily(members: Member[]): Family {
  const owner = requireFound(
    members.find(member => member.isOwner),
    'owner',
  );
  return {
    familyId: owner.familyId,
    wallet: owner.account,
    owner,
    parents: members.filter(member => member.role === 'parent'),
    children: members.filter(member => member.role === 'child'),
  };
}

export async function loadFamily(
  database: Database,
  familyId: string,
): Promise<Family> {
  return buildFamily(await listMembers(database, [familyId]));
}

export function findMember(
  {parents, children}: Family,
  userId: string | null,
): Member | undefined {
  return [...parents, ...children].find(member => member.id === userId);
}

/** Returns null if `userId` is not, or is no longer, in the family. */
export function findDisplayName(
  family: Family,
  userId: string | null,
): string | null {
  return findMember(family, userId)?.displayName ?? null;
}

/** Loads `familyIds` for a batch job. Returns the lookup of a child and their family. */
export async function loadChildLookup(
  database: Database,
  familyIds: string[],
): Promise<(childUserId: string) => FamilyChild> {
  const members = await listMembers(database, familyIds);
  const membersById = new Map(members.map(member => [member.id, member]));
  const membersByFamilyId = groupBy(members, member => member.familyId);
  return childUserId => {
    const child = requireFound(membersById.get(childUserId), 'child');
    return {...buildFamily(membersByFamilyId.get(child.familyId) ?? []), child};
  };
}

export function findUserByPhone(
  database: Database,
  phone: string,
): Promise<
  Pick<User, 'id' | 'familyId' | 'locale' | 'isLocaleChosen'> | undefined
> {
  return database
    .selectFrom('users')
    .select(['id', 'familyId', 'locale', 'isLocaleChosen'])
    .where('phone', '=', phone)
    .executeTakeFirst();
}
