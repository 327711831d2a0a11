// A definition's row is deleted when the task ends; its occurrences stay.
export const TASKS_SQL = `
create table task_definitions (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  family_id uuid not null references families,
  child_user_id uuid not null references users on delete cascade,
  title text not null,
  reward_paise bigint not null,
  repeat text not null check (repeat in ('once', 'daily')),
  due_time text not null,
  series_start_on date not null,
  last_occurrence_on date not null
);
create index on task_definitions (family_id);
create index on task_definitions (child_user_id);
create index on task_definitions (repeat, last_occurrence_on);

create table tasks (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  definition_id uuid not null,
  family_id uuid not null,
  child_user_id uuid not null references users on delete cascade,
  title text not null,
  reward_paise bigint not null,
  repeat text not null,
  due_time text not null,
  occurrence_date date not null,
  series_start_on date not null,
  status text not null,
  reject_reason text,
  expires_at timestamptz,
  submitted_at timestamptz,
  approved_at timestamptz,
  unique (definition_id, occurrence_date),
  check ((expires_at is not null) = (status in ('open', 'rejected')))
);
create index on tasks (child_user_id, sequence);
create index on tasks (child_user_id, status);
create index on tasks (child_user_id, approved_at) where approved_at is not null;
create index on tasks (family_id) where expires_at is not null;
create index on tasks (expires_at) where expires_at is not null;
create index on tasks (definition_id, occurrence_date)
  where status in ('rejected', 'expired');
`;
