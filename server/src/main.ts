import {SECOND_MS} from '@potli/common';
import {createGateways} from './createGateways';
import {createServer} from './createServer';
import {createDatabase, runMaintenance} from './database/createDatabase';
import {migrateDatabase} from './database/migrateDatabase';
import {parseEnvironment} from './environment';
import {scheduleJobs} from './jobSchedule';

async function startServer(): Promise<void> {
  const environment = parseEnvironment(process.env);
  await runMaintenance(environment.DATABASE_URL, migrateDatabase);
  const databaseTimeoutMs = environment.DATABASE_TIMEOUT_SECONDS * SECOND_MS;
  const database = createDatabase(environment.DATABASE_URL, databaseTimeoutMs);

  const {app, context} = await createServer({
    database,
    clock: {getTime: () => new Date()},
    ...createGateways(environment),
    config: {
      databaseUrl: environment.DATABASE_URL,
      hashSecret: environment.HASH_SECRET,
      operationsToken: environment.OPERATIONS_TOKEN,
      cardEventsToken: environment.CARD_EVENTS_TOKEN,
      grievanceContact: environment.GRIEVANCE_CONTACT,
      databaseTimeoutMs,
      hourlySmsLimits: {
        codesPerAddress: environment.SMS_CODES_PER_ADDRESS_PER_HOUR,
        codes: environment.SMS_CODES_PER_HOUR,
        alerts: environment.SMS_ALERTS_PER_HOUR,
      },
      trustedProxies: environment.TRUSTED_PROXIES,
      publicRequestsPerMinute: environment.PUBLIC_REQUESTS_PER_MINUTE,
      logLevel: environment.LOG_LEVEL,
    },
  });
  const url = await app.listen({
    host: environment.HOST,
    port: environment.PORT,
    // With Node's default of 511, a burst makes other clients retry their connection after a second.
    backlog: 4_096,
  });
  const stopJobs = scheduleJobs(context);

  async function stopServer(): Promise<void> {
    // A closing server no longer times requests out, so one stalled client
    // would keep the process alive.
    setTimeout(
      () =>
        exitWithError(
          new Error('work is still open after SHUTDOWN_TIMEOUT_SECONDS'),
        ),
      environment.SHUTDOWN_TIMEOUT_SECONDS * SECOND_MS,
    ).unref();
    await Promise.all([app.close(), stopJobs()]);
    await database.destroy();
  }
  process.once('SIGTERM', () => stopServer().catch(exitWithError));
  process.once('SIGINT', () => stopServer().catch(exitWithError));
  // Logged at every LOG_LEVEL, so that a supervisor can wait for it.
  app.log.child({}, {level: 'info'}).info({url}, 'server started');
}

function exitWithError(error: Error): never {
  console.error(error.message || error);
  process.exit(1);
}

startServer().catch(exitWithError);
