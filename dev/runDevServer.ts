import {once} from 'node:events';
import net from 'node:net';
import {SECOND_MS} from '@potli/common';
import type {App} from '../server/src/http/types';
import {scheduleJobs} from '../server/src/jobSchedule';
import {createDatabaseIfMissing, getDevDatabaseUrl} from './databases';
import {seedEmptyDatabase} from './demo/seedEmptyDatabase';
import {FakeClock} from './fakes/FakeClock';
import {createDevServer, DEFAULT_HOST} from './server/createDevServer';
import type {DevServer} from './server/types';
import {DEV_OPERATIONS_TOKEN, TEST_CARDS, TEST_LOGINS} from './testCredentials';

/** Rejects with EADDRINUSE if another process listens on `port`. */
async function requireFreePort(port: number, host: string): Promise<void> {
  const listener = net.createServer().listen(port, host);
  await once(listener, 'listening');
  await once(listener.close(), 'close');
}

async function startOperator({operator, context}: DevServer): Promise<void> {
  const logError = (error: unknown): void =>
    context.logger.error({err: error}, 'fake operator failed');
  const publishContent = async (): Promise<void> => {
    await operator.publishPrices();
    await operator.publishQuiz();
  };
  await publishContent();
  setInterval(() => publishContent().catch(logError), 10 * SECOND_MS);
  setInterval(() => operator.settleTrades().catch(logError), SECOND_MS / 2);
  setInterval(() => operator.payBankPayouts().catch(logError), 3 * SECOND_MS);
}

function printTestCredentials(url: string): void {
  console.log('Test logins:');
  for (const {name, age, phone} of Object.values(TEST_LOGINS)) {
    console.log(`  ${phone}  ${name}, ${age}`);
  }
  console.log(`One-time codes: ${url}/dev/sms-messages`);
  console.log(
    `Test card: ${TEST_CARDS.succeeds.number}, any future expiry, any CVV`,
  );
}

/** Runs the dev server with the demo family, the job tick and the fake operator. */
export async function runDevServer(
  registerExtraRoutes?: (app: App) => Promise<void>,
): Promise<void> {
  const port = Number(process.env.PORT ?? 3000);
  const host = process.env.HOST ?? DEFAULT_HOST;
  // Checked first, because the seed takes several seconds.
  await requireFreePort(port, host);

  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await seedEmptyDatabase(databaseUrl);

  const server = await createDevServer(databaseUrl, new FakeClock('running'), {
    operationsToken: process.env.OPERATIONS_TOKEN ?? DEV_OPERATIONS_TOKEN,
    logLevel: process.env.LOG_LEVEL ?? 'error',
  });
  await registerExtraRoutes?.(server.app);
  const url = await server.startListening(port, host);
  await startOperator(server);
  scheduleJobs(server.context);
  console.log(`Potli is running at ${url}`);
  printTestCredentials(url);
}
