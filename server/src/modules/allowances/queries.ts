import {
  addDays,
  ALLOWANCE_WARNING_TIME,
  getIndiaInstant,
  MAX_PAGE_SIZE,
  sumBy,
  type Allowance,
  type AllowanceRun,
  type Page,
  type PageQuery,
  type ParentOverview,
} from '@potli/common';
import {sql} from 'kysely';
import type {Member} from '../../core/family/members';
import type {Database} from '../../database/createDatabase';
import {fetchPage} from '../../http/pagination';
import type {RunRow} from './payment';

const RUN_COLUMNS = [
  'id',
  'childUserId',
  'dueOn',
  'amountPaise',
  'savingsPaise',
  'autoDepositPaise',
  'status',
  'skipReason',
  'paidAt',
] as const;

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
      .select(RUN_COLUMNS)
      .where('childUserId', '=', childUserId),
    'allowanceRuns',
    query,
  );
}

export async function listSkippedRuns(
  database: Database,
  childUserIds: string[],
): Promise<
  Pick<ParentOverview, 'olderSkippedRuns'> & {skippedAllowanceRuns: RunRow[]}
> {
  const {rows} = await sql<RunRow & {runCount: number; totalPaise: number}>`
    select ${sql.join(RUN_COLUMNS.map(sql.ref))},
      count(1) over () as run_count, (sum(amount_paise) over ())::bigint as total_paise
    from allowance_runs where child_user_id = any(${childUserIds}) and status = 'skipped'
    order by sequence desc limit ${sql.lit(MAX_PAGE_SIZE)}
  `.execute(database);
  const {runCount = 0, totalPaise = 0} = rows[0] ?? {};
  return {
    skippedAllowanceRuns: rows,
    olderSkippedRuns: {
      runCount: runCount - rows.length,
      totalPaise: totalPaise - sumBy(rows, run => run.amountPaise),
    },
  };
}
