import {runDueJobs} from '../../../server/src/jobs/runDueJobs';
import {createFamily} from '../../client/testFamilies';
import {createTemporaryDatabase, dropDatabase} from '../../databases';
import {FakeClock} from '../../fakes/FakeClock';
import {createDevServer} from '../../server/createDevServer';
import {TEST_START_TIME, type TestServer} from '../testServer';

/**
 * Starts one server for the whole test file, and resets its stopped clock before
 * each test. Tests stay independent by creating their own families; published
 * quizzes and prices are shared.
 */
export function setUpSharedServer(): TestServer {
  const testServer = {} as TestServer;
  const clock = new FakeClock('stopped');

  beforeAll(async () => {
    clock.setTime(TEST_START_TIME);
    const server = await createDevServer(
      await createTemporaryDatabase(),
      clock,
    );
    const url = await server.startListening();
    Object.assign(testServer, {
      ...server,
      url,
      createFamily: options => createFamily(url, options),
      runJobs(instant = clock.getTime()) {
        clock.setTime(instant);
        return runDueJobs(server.context);
      },
    } satisfies TestServer);
  });

  beforeEach(() => clock.setTime(TEST_START_TIME));

  afterAll(async () => {
    await testServer.stopServer();
    await dropDatabase(testServer.context.config.databaseUrl);
  });

  return testServer;
}
