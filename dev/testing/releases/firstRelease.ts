import {readFile} from 'node:fs/promises';
import {afterAll, beforeAll, beforeEach} from '@jest/globals';
import {ApiClient} from '../../client/ApiClient';
import {TestMember} from '../../client/testFamilies';
import {
  createTemporaryDatabase,
  dropDatabase,
  executeStatement,
} from '../../databases';
import {setUpIsolatedServer, type TestServer} from '../testServer';
import manifest from './1.0.0/manifest.json';

// Release 1.0.0 wrote the files in ./1.0.0. They must never be edited.

export type ReleaseMemberName = keyof typeof manifest.members;

/** Gives each test the database of release 1.0.0, with the clock at the instant of its dump. */
export function setUpReleaseServer(): TestServer {
  let templateUrl: string;
  beforeAll(async () => {
    templateUrl = await createTemporaryDatabase();
    await executeStatement(
      templateUrl,
      await readFile('dev/testing/releases/1.0.0/database.sql', 'utf8'),
    );
  });
  afterAll(() => dropDatabase(templateUrl));

  const server = setUpIsolatedServer({}, () => templateUrl);
  beforeEach(() => {
    server.clock.setTime(manifest.now);
    // The gateway charged this top-up, and its response was lost.
    server.paymentGateway.charges.set(manifest.pendingTopup.id, {
      status: 'succeeded',
    });
  });
  return server;
}

/** Returns a client with the tokens that release 1.0.0 issued. */
export function createReleaseMember(
  server: TestServer,
  name: ReleaseMemberName,
): TestMember {
  const {id, phone, tokens} = manifest.members[name];
  return new TestMember(new ApiClient(server.url, tokens), id, phone);
}
