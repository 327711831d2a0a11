import type {Metal, Prices} from '@potli/common';
import {sql} from 'kysely';
import type {Database} from '../../server/src/database/createDatabase';

/** The fakes' settings. They are kept in the dev database, so they survive a restart. */
interface DevState {
  clockOffsetMs: number;
  prices: Record<Metal, Prices>;
}

export async function loadDevState(
  database: Database,
): Promise<DevState | undefined> {
  await sql`create table if not exists dev_state (id integer primary key, state jsonb not null)`.execute(
    database,
  );
  const {rows} = await sql<{
    state: DevState;
  }>`select state from dev_state`.execute(database);
  return rows[0]?.state;
}

export async function saveDevState(
  database: Database,
  state: DevState,
): Promise<void> {
  await sql`
    insert into dev_state values (1, ${JSON.stringify(state)})
    on conflict (id) do update set state = excluded.state
  `.execute(database);
}
