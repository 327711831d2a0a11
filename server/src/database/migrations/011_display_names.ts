export const DISPLAY_NAMES_SQL = `
alter table users add column display_name text;
alter table invites add column child_display_name text;
alter table otp_codes rename column phone_hash to subject_hash;
alter table otp_codes add column is_used boolean not null default false;

create table quiz_starts (
  user_id uuid primary key references users on delete cascade,
  quiz_id uuid not null,
  reward_per_answer_paise bigint not null
);
`;
