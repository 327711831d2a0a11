export const QUIZZES_SQL = `
create table quizzes (
  id uuid primary key default gen_random_uuid(),
  week_start date not null unique,
  title text not null,
  questions jsonb not null
);

create table quiz_attempts (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  quiz_id uuid not null references quizzes,
  user_id uuid not null references users on delete cascade,
  answers integer[] not null,
  score integer not null,
  reward_paise bigint not null,
  reward_status text not null,
  submitted_at timestamptz not null,
  unique (quiz_id, user_id)
);
create index on quiz_attempts (user_id, sequence);
`;
