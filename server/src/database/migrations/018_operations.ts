export const OPERATIONS_SQL = `
create trigger no_truncate before truncate on ledger_entries
  execute function reject_ledger_change();

create index on notifications (created_at) where read_at is not null;

alter table feedback add replied_at timestamptz;

create table audit_entries (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity unique,
  action text not null,
  agent_name text not null,
  user_id uuid,
  subject_id uuid,
  amount_paise bigint,
  reason text,
  created_at timestamptz not null
);
create index on audit_entries (user_id);
`;
