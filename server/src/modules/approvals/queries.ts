import {MAX_PAGE_SIZE, type Approval} from '@potli/common';
import {sql, type RawBuilder} from 'kysely';
import {listChildIds, type FamilyScope} from '../../core/family/scope';
import {listCurrentOverrides} from '../cards/overrides';

export function selectApprovals(childIds: string[]): RawBuilder<Approval> {
  return sql`(
    select 'task' as kind, id, child_user_id, submitted_at as created_at, title,
      reward_paise as amount_paise, null as metal, null as side, null as size_unit, null::bigint as size,
      least(occurrence_date, (submitted_at at time zone 'Asia/Kolkata')::date) as occurrence_date,
      rejected_at is not null as is_resubmission
    from tasks where child_user_id = any(${childIds}) and status = 'submitted'
    union all
    select 'money_request', id, child_user_id, created_at, reason, amount_paise, null, null, null, null, null, false
    from money_requests where child_user_id = any(${childIds}) and status = 'open'
    union all
    select 'quiz_reward', quiz_attempts.id, user_id, submitted_at, title, reward_paise, null, null, null, null, null, false
    from quiz_attempts join quizzes on quizzes.id = quiz_id
    where user_id = any(${childIds}) and reward_status = 'pending'
    union all
    select 'metal_request', id, child_user_id, created_at, null, null, metal, side, size_unit, size, null, false
    from metal_requests where child_user_id = any(${childIds}) and status = 'open'
  )`;
}

/** Lists the open limit overrides and the newest 100 other items. Older ones appear as these are handled. */
export async function listApprovals(scope: FamilyScope): Promise<Approval[]> {
  const {rows} =
    await sql<Approval>`${selectApprovals(listChildIds(scope))} order by created_at desc, id limit ${MAX_PAGE_SIZE}`.execute(
      scope.database,
    );
  const overrides = await listCurrentOverrides(scope, listChildIds(scope));
  return [
    ...overrides
      .filter(({status}) => status === 'open')
      .map(override => ({...override, kind: 'limit_override' as const})),
    ...rows,
  ];
}

/** Counts every kind of item but limit overrides. */
export function selectApprovalCount(childIds: string[]): RawBuilder<number> {
  return sql`(select count(1) from ${selectApprovals(childIds)} as approvals)`;
}
