import {
  addDays,
  ALLOWANCE_WARNING_TIME,
  getIndiaDate,
  getIndiaInstant,
  type Allowance,
  type AllowanceRun,
  type Page,
  type PageQuery,
} from '@potli/common';
import {sql} from 'kysely';
import type {Member} from '../../core/family/members';
import {listChildIds, type FamilyScope} from '../../core/family/scope';
import type {Database} from '../../database/createDatabase';
import {isAnyOf} from '../../database/expressions';
import {fetchPage} from '../../http/pagination';

const RECENT_RUN_DAY_COUNT = 14;

export function getWarningInstant(nextRunOn: string): Date {
  return getIndiaInstant(addDays(nextRunOn, -1), ALLOWANCE_WARNING_TIME);
}

export async function listAllowances(
  database: Database,
  children: Member[],
): Promise<Allowance[]> {
  const {rows} = await sql<Allowance>`
    select allowances.id, accounts.id as child_account_id, amount_paise, weekday, savings_percent,
      next_run_on, last_run_on, next_run_on is not null as enabled
    from allowances join accounts on user_id = child_user_id
    where child_user_id = any(${children.map(child => child.id)})
  `.execute(database);
  return rows;
}

export async function findAllowance(
  database: Database,
  child: Member,
): Promise<Allowance | undefined> {
  const [allowance] = await listAllowances(database, [child]);
  return allowance;
}

export function listRuns(
  database: Database,
  childUserId: string,
  query: PageQuery,
): Promise<Page<AllowanceRun>> {
  return fetchPage(
    database
      .selectFrom('allowanceRuns')
      .selectAll()
      .where('childUserId', '=', childUserId),
    'allowanceRuns',
    query,
  );
}

/** Lists the last two weeks' skipped runs. Older ones stay payable from the history. */
export function listRecentSkippedRuns(
  scope: FamilyScope,
): Promise<AllowanceRun[]> {
  return scope.database
    .selectFrom('allowanceRuns')
    .selectAll()
    .where(isAnyOf('childUserId', listChildIds(scope)))
    .where('status', '=', 'skipped')
    .where(
      'dueOn',
      '>',
      addDays(getIndiaDate(scope.now), -RECENT_RUN_DAY_COUNT),
    )
    .orderBy('sequence', 'desc')
    .execute();
}
