export const NOTIFICATIONS_SQL = `
create table notifications (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  child_user_id uuid references users on delete cascade,
  subject_id uuid,
  content jsonb not null,
  read_at timestamptz,
  next_attempt_at timestamptz,
  sms_sent_at timestamptz,
  created_at timestamptz not null
);
create index on notifications (user_id, sequence);
create index on notifications (user_id, sequence) where read_at is null;
create index on notifications (child_user_id);
create index on notifications (subject_id) where subject_id is not null;
create index on notifications (next_attempt_at) where next_attempt_at is not null;
create index on notifications (user_id, sms_sent_at) where sms_sent_at is not null;
`;
