import {
  forecastGoal,
  splitNextPayday,
  sumBy,
  type AchievedGoal,
  type Page,
  type PageQuery,
  type SavingsJar,
  type SavingsPlan,
} from '@potli/common';
import {sql} from 'kysely';
import type {QueryContext} from '../../core/context';
import type {Member} from '../../core/family/members';
import {
  getChild,
  listChildIds,
  type FamilyScope,
} from '../../core/family/scope';
import type {CustomerAccount} from '../../core/ledger/posting';
import type {Database} from '../../database/createDatabase';
import {isAnyOf} from '../../database/expressions';
import {requireFound} from '../../http/ApiError';
import {fetchPage} from '../../http/pagination';

export interface OwnedJar extends SavingsJar {
  child: Member;
  account: CustomerAccount;
}

type JarRow = Omit<
  SavingsJar,
  'childAccountId' | 'forecastDate' | 'allowanceSharePaise'
> & {childUserId: string};

export function getJarAccount({id}: {id: string}): CustomerAccount {
  return {id, type: 'savings_jar'};
}

/** Lists the open jars of `childUserIds`: the primary ones, then the others by age. */
export async function listJarRows(
  database: Database,
  childUserIds: string[],
): Promise<JarRow[]> {
  const {rows} = await sql<JarRow>`
    select id, child_user_id, goal_name, icon, target_paise, target_date, auto_deposit_paise,
      match_paise, is_primary, balance_paise,
      row_number() over (partition by child_user_id order by sequence) - 1 as deposit_order
    from savings_jars join accounts using (id)
    where child_user_id = any(${childUserIds}) and closed_at is null
    order by is_primary desc, sequence
  `.execute(database);
  return rows;
}

export function buildJars(
  child: Member,
  savingsJars: JarRow[],
  allowance: SavingsPlan['allowance'],
): SavingsJar[] {
  const plan = {savingsJars, allowance};
  const sharePaise = sumBy(
    splitNextPayday(plan),
    deposit => deposit.sharePaise,
  );
  return savingsJars.map(jar => ({
    ...jar,
    childAccountId: child.account.id,
    forecastDate: forecastGoal(plan, jar)?.forecastDate ?? null,
    allowanceSharePaise: jar.isPrimary ? sharePaise : 0,
  }));
}

export async function listJars(
  {database}: QueryContext,
  child: Member,
): Promise<SavingsJar[]> {
  const allowance = await database
    .selectFrom('allowances')
    .select(['amountPaise', 'savingsPercent', 'weekday', 'nextRunOn'])
    .where('childUserId', '=', child.id)
    .executeTakeFirst();
  return buildJars(
    child,
    await listJarRows(database, [child.id]),
    allowance ?? null,
  );
}

/** Returns an open jar that the caller may see, or throws a 404. With `owner`, it must be that child's. */
export async function getJar(
  scope: FamilyScope,
  jarId: string,
  owner?: Member,
): Promise<OwnedJar> {
  const row = await scope.database
    .selectFrom('savingsJars')
    .select('childUserId')
    .where('id', '=', jarId)
    .where(isAnyOf('childUserId', owner ? [owner.id] : listChildIds(scope)))
    .executeTakeFirst();
  const child = getChild(scope, requireFound(row, 'savings jar').childUserId);
  const jar = requireFound(
    (await listJars(scope, child)).find(({id}) => id === jarId),
    'savings jar',
  );
  return {...jar, child, account: getJarAccount(jar)};
}

export function listAchievedGoals(
  database: Database,
  child: Member,
  query: PageQuery,
): Promise<Page<AchievedGoal>> {
  const goals = database
    .selectFrom('savingsJars')
    .select([
      'id',
      'sequence',
      'goalName',
      'icon',
      'pricePaise',
      'startedAt',
      'closedAt as createdAt',
    ])
    .where('childUserId', '=', child.id)
    .where('pricePaise', 'is not', null)
    .as('goals');
  return fetchPage(
    database
      .selectFrom(goals)
      .selectAll()
      .select('createdAt as achievedAt')
      .$castTo<AchievedGoal>(),
    'goals',
    query,
    ['createdAt', 'sequence'],
  );
}
