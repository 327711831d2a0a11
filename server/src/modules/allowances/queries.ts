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
import type {Member} from '../../core/family/members';
import {listChildIds, type FamilyScope} from '../../core/family/scope';
import type {Database} from '../../database/createDatabase';
import {isAnyOf} from '../../database/expressions';
import {fetchPage} from '../../http/pagination';

const RECENT_RUN_DAY_COUNT = 14;

export function getWarningInstant(nextRunOn: string): Date {
  return getIndiaInstant(addDays(nextRunOn, -1), ALLOWANCE_WARNING_TIME);
}

export async function findAllowance(
  database: Database,
  child: Member,
): Promise<Allowance | undefined> {
  const row = await database
    .selectFrom('allowances')
    .select([
      'id',
      'amountPaise',
      'weekday',
      'savingsPercent',
      'nextRunOn',
      'lastRunOn',
    ])
    .where('childUserId', '=', child.id)
    .executeTakeFirst();
  return (
    row && {
      ...row,
      childAccountId: child.account.id,
      enabled: row.nextRunOn !== null,
    }
  );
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
