import {afterAll, afterEach, beforeAll, beforeEach} from '@jest/globals';
import type {ServerConfig} from '../../server/src/core/context';
import {createDatabase} from '../../server/src/database/createDatabase';
import {migrateDatabase} from '../../server/src/database/migrateDatabase';
import {runDueJobs} from '../../server/src/jobSchedule';
import {
  createFamily,
  type FamilyOptions,
  type TestFamily,
} from '../client/testFamilies';
import {createTemporaryDatabase, dropDatabase} from '../databases';
import {FakeClock} from '../fakes/FakeClock';
import {createDevServer, type DevServer} from '../server/createDevServer';

/** A Monday, 10:00 India time. */
export const TEST_START_TIME = '2027-03-01T10:00:00+05:30';

export interface TestServer extends DevServer {
  url: string;
  createFamily(options?: FamilyOptions): Promise<TestFamily>;
  /** Sets the clock to `instant`, if given, and runs the jobs that are due. */
  runJobs(instant?: Date | string): Promise<void>;
}

/** Starts a server on a temporary database, with its clock stopped at `TEST_START_TIME`. */
export async function startTestServer(
  config?: Partial<ServerConfig>,
  templateUrl?: string,
): Promise<TestServer> {
  const clock = new FakeClock('stopped');
  clock.setTime(TEST_START_TIME);
  const server = await createDevServer(
    await createTemporaryDatabase(templateUrl),
    clock,
    config,
  );
  const url = await server.startListening();
  return {
    ...server,
    url,
    createFamily: options => createFamily(url, options),
    runJobs(instant = clock.getTime()) {
      clock.setTime(instant);
      return runDueJobs(server.context);
    },
  };
}

/** Stops `server` and drops its database. */
export async function destroyTestServer(server: TestServer): Promise<void> {
  await server.stopServer();
  await dropDatabase(server.context.config.databaseUrl);
}

async function createSchema(databaseUrl: string): Promise<void> {
  const database = createDatabase(databaseUrl);
  await migrateDatabase(database);
  await database.destroy();
}

/**
 * Gives each test of the file its own server, on a copy of the database that
 * `fillTemplate` writes. The clock is stopped at `TEST_START_TIME`, and jobs run
 * only when the test runs them. The returned object is filled in before each test.
 */
export function setUpTestServer(
  config?: Partial<ServerConfig>,
  fillTemplate = createSchema,
): TestServer {
  const testServer = {} as TestServer;
  let templateUrl: string;
  beforeAll(async () => {
    templateUrl = await createTemporaryDatabase();
    await fillTemplate(templateUrl);
  });
  beforeEach(async () => {
    Object.assign(testServer, await startTestServer(config, templateUrl));
  });
  afterEach(() => destroyTestServer(testServer));
  afterAll(() => dropDatabase(templateUrl));
  return testServer;
}

/** Advances the clock by `durationMs` and runs the jobs that are due. */
export function runJobsAfter(
  server: TestServer,
  durationMs: number,
): Promise<void> {
  server.clock.advanceTime(durationMs);
  return server.runJobs();
}
