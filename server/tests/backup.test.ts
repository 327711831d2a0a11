import {execFileSync} from 'node:child_process';
import {createFixture} from './routes/fixture';
import {createTemporaryDatabase, dropDatabase} from '../../dev/databases';
import {createDevServer} from '../../dev/server/createDevServer';
import {setUpTestServer} from '../../dev/testing/testServer';
import {createClientForServer, getReconciliation} from './support/deployment';

const server = setUpTestServer();

test('a restored dump reconciles to the same totals, and its sessions still work', async () => {
  const {parent} = await createFixture(server);
  const restoredUrl = await createTemporaryDatabase();

  const dump = execFileSync('pg_dump', [
    '--format=custom',
    server.context.config.databaseUrl,
  ]);
  execFileSync(
    'pg_restore',
    ['--no-owner', '--single-transaction', '--dbname', restoredUrl],
    {input: dump},
  );

  const restoredServer = await createDevServer(restoredUrl, server.clock);
  try {
    const url = await restoredServer.startListening();
    expect(await getReconciliation({url})).toEqual({
      ...(await getReconciliation(server)),
      isConsistent: true,
    });
    expect(
      (await createClientForServer({url}, parent).get('/me')).body,
    ).toEqual((await parent.get('/me')).body);
  } finally {
    await restoredServer.stopServer();
    await dropDatabase(restoredUrl);
  }
});
