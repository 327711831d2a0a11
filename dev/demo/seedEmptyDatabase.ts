import {
  addDays,
  DAYS_PER_WEEK,
  getIndiaDate,
  getIndiaInstant,
  getWeekStart,
} from '@potli/common';
import {sql} from 'kysely';
import type {Database} from '../../server/src/database/createDatabase';
import {FakeClock} from '../fakes/FakeClock';
import {createDevServer} from '../server/createDevServer';
import type {DevServer} from '../server/types';
import {createDemoFamily} from './demoFamily';
import {runSteps} from './demoSteps';
import {HISTORY_WEEK_COUNT, planFamilyHistory} from './familyHistory';
import {createOpenItems} from './openItems';
import {planPriceHistory} from './priceHistory';

/** An empty table that exists from the start of a seed until it completes. */
const SEED_MARKER_TABLE = 'dev_incomplete_seed';

/** Creates a year of prices and the demo family's history through the API, up to `end`. */
async function createHistory(server: DevServer, end: Date): Promise<void> {
  const {clock, operator} = server;
  const baseUrl = await server.startListening();
  const today = getIndiaDate(end);
  const start = getIndiaInstant(
    addDays(getWeekStart(today), -HISTORY_WEEK_COUNT * DAYS_PER_WEEK),
    '08:00',
  );
  const priceSteps = planPriceHistory(operator, end);

  await runSteps(
    clock,
    priceSteps.filter(step => step.instant < start),
  );
  clock.setTime(start);
  const family = await createDemoFamily(baseUrl);
  await runSteps(clock, [
    ...priceSteps.filter(step => step.instant >= start),
    ...planFamilyHistory(server, family, start, end),
  ]);
  await operator.publishQuiz();
  await createOpenItems(family, today);
}

async function hasFamily(database: Database): Promise<boolean> {
  const family = await database
    .selectFrom('families')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  return family !== undefined;
}

async function hasIncompleteSeed(database: Database): Promise<boolean> {
  const {rows} =
    await sql`select from pg_tables where tablename = ${SEED_MARKER_TABLE}`.execute(
      database,
    );
  return rows.length > 0;
}

/**
 * Creates the demo data unless the database has a family. An interrupted seed is
 * reported and not deleted, because the database may also hold other data.
 */
export async function seedEmptyDatabase(
  databaseUrl: string,
  end: Date = new Date(),
): Promise<void> {
  const server = await createDevServer(databaseUrl, new FakeClock('stopped'));
  const {database} = server.context;
  try {
    if (!(await hasFamily(database))) {
      console.log('Creating the demo family…');
      await database.schema
        .createTable(SEED_MARKER_TABLE)
        .ifNotExists()
        .execute();
      await createHistory(server, end);
      await database.schema.dropTable(SEED_MARKER_TABLE).execute();
    } else if (await hasIncompleteSeed(database)) {
      console.warn(
        'The demo family is incomplete because its seed was interrupted: `npm run dev:reset` drops the dev database, and the next start seeds it again.',
      );
    }
  } finally {
    await server.stopServer();
  }
}
