import {addMilliseconds, DAY_MS} from '@potli/common';
import {sql} from 'kysely';
import type {ServerContext} from '../context';

const RETENTION_MS = 365 * DAY_MS;
const BATCH_SIZE = 10_000;

export async function pruneReadNotifications({
  database,
  clock,
}: ServerContext): Promise<void> {
  await sql`
    delete from notifications
    where id = any(array(
      select id from notifications
      where read_at is not null and created_at < ${addMilliseconds(clock.getTime(), -RETENTION_MS)}
      order by created_at
      limit ${sql.lit(BATCH_SIZE)}
      for update skip locked
    ))
  `.execute(database);
}
