import {
  addDays,
  DAYS_PER_WEEK,
  getIndiaDate,
  getIndiaInstant,
  getWeekStart,
} from '@potli/common';
import {FakeClock} from '../fakes/FakeClock';
import {createDevServer, type DevServer} from '../server/createDevServer';
import {createDemoFamily} from './demoFamily';
import {runSteps} from './demoSteps';
import {
  createOpenItems,
  HISTORY_WEEK_COUNT,
  planFamilyHistory,
} from './familyHistory';
import {planPriceHistory} from './priceHistory';

/** Plays a year of prices and the demo family's history through the API, up to `end`. */
async function playHistory(server: DevServer, end: Date): Promise<void> {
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

/** Creates the demo data unless the database has a family. */
export async function seedEmptyDatabase(
  databaseUrl: string,
  end: Date = new Date(),
): Promise<void> {
  const server = await createDevServer(databaseUrl, new FakeClock('stopped'));
  const family = await server.context.database
    .selectFrom('families')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (!family) {
    console.log('Creating the demo family…');
    await playHistory(server, end);
  }
  await server.stopServer();
}
