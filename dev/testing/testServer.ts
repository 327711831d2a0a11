import {afterAll, afterEach, beforeAll, beforeEach, jest} from '@jest/globals';
import {sql} from 'kysely';
import type {ServerConfig} from '../../server/src/core/context';
import type {Database} from '../../server/src/database/createDatabase';
import {runDueJobs} from '../../server/src/jobSchedule';
import {
  createFamily,
  type FamilyOptions,
  type TestFamily,
} from '../client/testFamilies';
import {createTemporaryDatabase, dropDatabase} from '../databases';
import {FakeCardIssuer} from '../fakes/FakeCardIssuer';
import {FakeClock} from '../fakes/FakeClock';
import {FakePaymentGateway} from '../fakes/FakePaymentGateway';
import {FakeSmsGateway} from '../fakes/FakeSmsGateway';
import {FakeOperator} from '../server/FakeOperator';
import {createDevServer} from '../server/createDevServer';
import type {DevServer} from '../server/types';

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
  templateUrl = process.env.POTLI_SCHEMA_TEMPLATE_URL,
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

/** One statement empties every table, so foreign keys are checked only at its end. */
async function deleteAllRows(database: Database): Promise<void> {
  const {rows} = await sql<{tablename: string}>`
    select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'
  `.execute(database);
  const deletions = rows.map(
    ({tablename}) => `deleted_${tablename} as (delete from ${tablename})`,
  );
  await sql
    .raw(
      `
    alter table ledger_entries disable trigger append_only;
    with ${deletions.join()} select;
    alter table ledger_entries enable trigger append_only
  `,
    )
    .execute(database);
}

/** Starts one server for the file, and resets its clock before each test. Tests share its data. */
export function setUpSharedServer(config?: Partial<ServerConfig>): TestServer {
  const testServer = {} as TestServer;
  beforeAll(async () => {
    Object.assign(testServer, await startTestServer(config));
  });
  beforeEach(() => testServer.clock.setTime(TEST_START_TIME));
  afterAll(() => destroyTestServer(testServer));
  return testServer;
}

/** Gives each test empty tables and fresh fakes. Jobs run only when the test runs them. */
export function setUpTestServer(config?: Partial<ServerConfig>): TestServer {
  const server = setUpSharedServer(config);
  beforeEach(async () => {
    await deleteAllRows(server.context.database);
    Object.assign(server.smsGateway, new FakeSmsGateway());
    Object.assign(server.paymentGateway, new FakePaymentGateway());
    Object.assign(server.cardIssuer, new FakeCardIssuer());
    Object.assign(
      server.operator,
      new FakeOperator(server.operations, server.clock),
    );
  });
  afterEach(() => void jest.restoreAllMocks());
  return server;
}

/** Gives each test its own server and its own copy of the template database. It is for tests that change either. */
export function setUpIsolatedServer(
  config?: Partial<ServerConfig>,
  getTemplateUrl?: () => string,
): TestServer {
  const testServer = {} as TestServer;
  beforeEach(async () => {
    Object.assign(
      testServer,
      await startTestServer(config, getTemplateUrl?.()),
    );
  });
  afterEach(() => destroyTestServer(testServer));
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
