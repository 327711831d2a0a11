import {buildSearchText} from '@potli/common';
import {Kysely, sql} from 'kysely';

const BATCH_SIZE = 5_000;

export const CASH_ENTRIES_SQL = `
create table cash_entries (
  id uuid primary key default gen_random_uuid(),
  sequence bigint not null default nextval('ledger_transactions_sequence_seq'),
  child_user_id uuid not null references users on delete cascade,
  direction text not null check (direction in ('in', 'out')),
  amount_paise bigint not null check (amount_paise > 0),
  category text,
  note text,
  search_text text not null,
  occurred_on date not null,
  created_at timestamptz not null
);
create index on cash_entries (child_user_id, created_at, sequence);

alter table budgets add column previous_total_paise bigint, add column updated_on date;
alter table ledger_transactions add column search_text text not null default '';
`;

// Every filter of a history is answered from this index alone.
const HISTORY_INDEX_SQL = `
create index ledger_transactions_history on ledger_transactions (family_id, created_at, sequence)
  include (id, kind, amount_paise, child_user_id, wallet_account_id, child_account_id, search_text);
drop index ledger_transactions_wallet_account_id_created_at_sequence_idx,
  ledger_transactions_wallet_account_id_kind_created_at_seque_idx,
  ledger_transactions_child_account_id_kind_created_at_sequen_idx;
`;

/** Fills `search_text` in Node, because PostgreSQL's case folding depends on the cluster's locale. */
export async function indexHistory(database: Kysely<unknown>): Promise<void> {
  await sql`
    declare texts cursor for
    select id, concat_ws(' ', merchant_name, note, details ->> 'title') as text from ledger_transactions
    where coalesce(merchant_name, note, details ->> 'title') is not null
  `.execute(database);
  let rows: {id: string; text: string}[];
  do {
    ({rows} = await sql<
      (typeof rows)[number]
    >`fetch ${sql.lit(BATCH_SIZE)} from texts`.execute(database));
    await sql`
      update ledger_transactions set search_text = batch.text
      from unnest(${rows.map(row => row.id)}::uuid[], ${rows.map(row => buildSearchText(row.text))}::text[]) as batch (id, text)
      where batch.id = ledger_transactions.id
    `.execute(database);
  } while (rows.length === BATCH_SIZE);
  await sql.raw(`close texts; ${HISTORY_INDEX_SQL}`).execute(database);
}
