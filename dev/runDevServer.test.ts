import {ApiClient} from './client/ApiClient';
import {runDevServer} from './runDevServer';
import {listItems} from './testing/features/accounts';
import {setUpTestServer} from './testing/testServer';

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

test('fails before seeding when PORT is in use', async () => {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    DATABASE_URL: server.context.config.databaseUrl,
    HOST: '127.0.0.1',
    PORT: new URL(server.url).port,
  });

  await expect(runDevServer()).rejects.toMatchObject({code: 'EADDRINUSE'});

  expect(await listItems(new ApiClient(server.url), '/dev/users')).toEqual([]);
});
