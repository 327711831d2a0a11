import {
  destroyTestServer,
  startTestServer,
  TEST_START_TIME,
  type TestServer,
} from '../testServer';

/**
 * Starts one server for the whole test file, and resets its stopped clock before
 * each test. Tests stay independent by creating their own families; published
 * quizzes and prices are shared.
 */
export function setUpSharedServer(): TestServer {
  const testServer = {} as TestServer;
  beforeAll(async () => {
    Object.assign(testServer, await startTestServer());
  });
  beforeEach(() => testServer.clock.setTime(TEST_START_TIME));
  afterAll(() => destroyTestServer(testServer));
  return testServer;
}
