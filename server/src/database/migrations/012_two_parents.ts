// Sessions move from the phone number to the user, and the wallet from the parent to the family.
export const TWO_PARENTS_SQL = `
alter table sessions
  add column user_id uuid references users on delete cascade,
  add column device_name text,
  alter column phone drop not null;
update sessions set user_id = users.id, phone = null from users where users.phone = sessions.phone;
alter table sessions add check ((user_id is null) <> (phone is null));
create index on sessions (user_id);

update accounts set user_id = null where type = 'parent_wallet';

alter table topups add column user_id uuid;
update topups set user_id = owner_user_id from families where families.id = family_id;
alter table topups alter column user_id set not null;

alter table ledger_transactions add column actor_user_id uuid;
update ledger_transactions set actor_user_id = owner_user_id
from families
where families.id = family_id and wallet_account_id is not null
  and kind in ('topup', 'transfer', 'reward', 'metal_buy', 'metal_sell')
  and details ->> 'type' is distinct from 'quiz_reward';

alter table metal_trades add column actor_user_id uuid;
alter table notifications add column actor_user_id uuid, add column outcome_user_id uuid;
alter table invites add column inviter_user_id uuid;

create table parent_invites (
  family_id uuid primary key references families,
  code text not null unique,
  phone text not null,
  expires_at timestamptz not null
);
`;
