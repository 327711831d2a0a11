import {randomUUID} from 'node:crypto';
import {createClientForServer, setUpDeployment} from '../support/deployment';
import {waitUntil} from '../support/waitUntil';
import {createDueAllowances} from './dueWork';
import {listBalances} from './ledgerChecks';

const deployment = setUpDeployment();

function startTwoServers() {
  return Promise.all([deployment.startServer(), deployment.startServer()]);
}

/** Returns ten clients with the session of `client`, five on each of `servers`. */
function createClients(servers, client) {
  return Array.from({length: 10}, (_, index) =>
    createClientForServer(servers[index % 2], client),
  );
}

test('both start at once on an empty database', async () => {
  const servers = await startTwoServers();

  const responses = await Promise.all(
    servers.map(server => fetch(`${server.url}/health`)),
  );

  expect(responses.map(response => response.status)).toEqual([200, 200]);
});

test('one key sent to both posts once', async () => {
  const servers = await startTwoServers();
  const {parent, child} = await deployment.createFamily(servers[0], 500_00);
  const idempotencyKey = randomUUID();

  const responses = await Promise.all(
    createClients(servers, parent).map(client =>
      client.post(
        '/transfers',
        {childUserId: child.id, amountPaise: 200_00},
        {idempotencyKey},
      ),
    ),
  );

  expect(responses.filter(({status}) => status === 200)).toHaveLength(10);
  expect(await child.getBalance()).toBe(200_00);
});

test('concurrent transfers through both cannot overdraw the wallet', async () => {
  const servers = await startTwoServers();
  const {parent, child} = await deployment.createFamily(servers[0], 500_00);

  const responses = await Promise.all(
    createClients(servers, parent).map(client =>
      client.post('/transfers', {childUserId: child.id, amountPaise: 200_00}),
    ),
  );

  expect(responses.filter(({status}) => status === 422)).toHaveLength(8);
  expect(await parent.getBalance()).toBe(100_00);
});

test('both run the jobs and each allowance is paid once', async () => {
  await createDueAllowances(deployment, 3);
  // The lock holds both batches at their first statement, so that they overlap.
  await deployment.databaseClient.query(
    'begin; lock table families in exclusive mode',
  );
  const servers = await startTwoServers();
  await waitUntil(
    async () =>
      (await deployment.countRows(
        'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
      )) === 2,
  );

  await deployment.databaseClient.query('commit');
  // A server finishes its job run before it exits.
  await Promise.all(servers.map(server => server.stopProcess()));

  expect(await listBalances(deployment, 'parent_wallet')).toEqual([
    400_00, 400_00, 400_00,
  ]);
});
