// A notification about an item that waits records how that item ended.
export const OUTCOMES_SQL = `
alter table notifications add column outcome text, add column handled_at timestamptz;
create index on notifications (child_user_id, handled_at) where handled_at is not null;
create index on tasks (child_user_id, occurrence_date);

create sequence request_sequence;
alter table money_requests
  add column sequence bigint not null default nextval('request_sequence'),
  add column reject_reason text;
alter table metal_requests
  add column sequence bigint not null default nextval('request_sequence'),
  add column reject_reason text;

-- A shortfall warning's subject is its family.
alter table allowances drop column warning_due_at;
update notifications set subject_id = family_id
from users where users.id = user_id and content ->> 'kind' = 'allowance_shortfall';
create index notifications_open_shortfalls on notifications (subject_id)
  where outcome is null and content ->> 'kind' = 'allowance_shortfall';

update notifications set outcome = subjects.outcome, handled_at = coalesce(read_at, created_at)
from (
  select id, status as outcome from money_requests where status <> 'open'
  union all select id, status from metal_requests where status <> 'open'
  union all select id, 'paid' from allowance_runs where status = 'paid'
  union all select id, case reward_status when 'paid' then 'approved' else 'rejected' end
    from quiz_attempts where reward_status in ('paid', 'rejected')
) as subjects
where subjects.id = subject_id and content #>> '{values,isRewardPending}' is distinct from 'false';

-- Every submission of a task but its latest was sent back.
update notifications set outcome = submissions.outcome, handled_at = coalesce(read_at, created_at)
from (
  select notifications.id, case
    when notifications.sequence < max(notifications.sequence) over (partition by subject_id) then 'sent_back'
    when status = 'approved' then 'approved'
    when status <> 'submitted' then 'sent_back'
  end as outcome
  from notifications join tasks on tasks.id = subject_id
) as submissions
where submissions.id = notifications.id and submissions.outcome is not null;
`;
