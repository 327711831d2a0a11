export const TASK_SCHEDULES_SQL = `
alter table task_definitions rename column last_occurrence_on to scheduled_through_on;
alter table task_definitions
  drop column series_start_on,
  add column weekdays integer[] not null default '{1,2,3,4,5,6,7}',
  add column icon text not null default 'clipboard-text';

alter table tasks
  drop column series_start_on,
  add column icon text not null default 'clipboard-text',
  add column rejected_at timestamptz,
  add column rejected_reward_paise bigint,
  add column missed_on date;
update tasks set rejected_at = expires_at - interval '2 days', rejected_reward_paise = reward_paise
where status = 'rejected';
create index on tasks (child_user_id, missed_on) where missed_on is not null;

create table task_pauses (
  child_user_id uuid primary key references users on delete cascade,
  starts_on date not null,
  ends_on date not null check (ends_on >= starts_on)
);
`;
