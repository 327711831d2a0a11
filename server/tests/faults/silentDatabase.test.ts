import {once} from 'node:events';
import net from 'node:net';
import {openEventStream} from '../../../dev/testing/eventStreamReader';
import {setUpDeployment} from '../support/deployment';
import {waitUntil} from '../support/waitUntil';
import {listBalances} from './ledgerChecks';

const deployment = setUpDeployment();

let proxy: net.Server;
let connections;
let isFrozen: boolean;
let server;
let family;

/** Stops relaying bytes on the matching connections, and leaves them open. */
function silenceConnections(isMatch = _connection => true) {
  for (const {client, upstream} of connections.filter(isMatch)) {
    client.unpipe();
    upstream.unpipe();
  }
}

function relayConnection(client: net.Socket) {
  const {port, hostname} = new URL(deployment.databaseUrl);
  const upstream = net.connect(Number(port || 5432), hostname);
  const connection = {client, upstream, isListener: false};
  connections.push(connection);
  client.on('error', () => upstream.destroy());
  upstream.on('error', () => client.destroy());
  client.on(
    'data',
    chunk => (connection.isListener ||= chunk.includes('listen ')),
  );
  if (!isFrozen) {
    client.pipe(upstream).pipe(client);
  }
}

async function getHealthStatus() {
  return (await fetch(`${server.url}/health`)).status;
}

beforeEach(async () => {
  connections = [];
  isFrozen = false;
  proxy = net.createServer(relayConnection).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  const proxyUrl = new URL(deployment.databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxy.address().port}`;
  server = await deployment.startServer({
    DATABASE_URL: proxyUrl.href,
    DATABASE_TIMEOUT_SECONDS: '2',
  });
  family = await deployment.createFamily(server, 500_00);
});

afterEach(() => {
  proxy.close();
  for (const {client, upstream} of connections) {
    client.destroy();
    upstream.destroy();
  }
});

test('a health check and a write fail while PostgreSQL is silent, and succeed on new connections', async () => {
  const {parent, child} = family;
  const postTransfer = () =>
    parent.post('/transfers', {childUserId: child.id, amountPaise: 200_00});
  isFrozen = true;
  silenceConnections();

  const [healthStatus, transfer] = await Promise.all([
    getHealthStatus(),
    postTransfer(),
  ]);
  isFrozen = false;
  await waitUntil(async () => (await postTransfer()).status === 200);
  await waitUntil(async () => (await getHealthStatus()) === 200);

  expect([healthStatus, transfer.status]).toEqual([503, 500]);
  expect(await listBalances(deployment, 'child_account')).toEqual([200_00]);
});

test('a silent LISTEN connection ends its streams and fails the health check', async () => {
  const stream = await openEventStream(family.child);
  isFrozen = true;
  silenceConnections(connection => connection.isListener);

  await waitUntil(async () => (await stream.readEvent()) === null);

  expect(await getHealthStatus()).toBe(503);
});
