import {once} from 'node:events';
import http from 'node:http';
import net from 'node:net';
import {TEST_CARDS} from '../../dev/testCredentials';
import {openEventStream} from '../../dev/testing/eventStreamReader';
import {setUpDeployment} from './support/deployment';
import {waitUntil} from './support/waitUntil';

// Longer than a test may run, so that an exit is never due to the timeout.
const LONG_SHUTDOWN_TIMEOUT = {SHUTDOWN_TIMEOUT_SECONDS: '600'};

const deployment = setUpDeployment();

function isRefusingRequests(serverUrl: string) {
  return fetch(`${serverUrl}/health`).then(
    response => !response.ok,
    () => true,
  );
}

test('finishes an open request after SIGTERM', async () => {
  const {paymentStub} = deployment.gateways;
  const server = await deployment.startServer(LONG_SHUTDOWN_TIMEOUT);
  const {parent} = await deployment.createFamily(server);
  paymentStub.setMode('slow');
  const topup = parent.post('/topups', {
    amountPaise: 500_00,
    card: TEST_CARDS.succeeds,
  });
  await waitUntil(() => paymentStub.withheldResponseCount > 0);

  const exitCode = server.stopProcess('SIGTERM');
  await waitUntil(() => isRefusingRequests(server.url));
  paymentStub.setMode('healthy');

  expect(await topup).toMatchObject({status: 200, body: {status: 'succeeded'}});
  expect(await exitCode).toBe(0);
});

test('exits on SIGTERM while an event stream is open', async () => {
  const server = await deployment.startServer(LONG_SHUTDOWN_TIMEOUT);
  const {child} = await deployment.createFamily(server);
  const stream = await openEventStream(child);
  expect(await stream.readEvent()).toBe('connected');

  const exitCode = await server.stopProcess('SIGTERM');

  expect(exitCode).toBe(0);
});

test('exits on SIGTERM while a connection has sent no request', async () => {
  const server = await deployment.startServer(LONG_SHUTDOWN_TIMEOUT);
  const {port, hostname} = new URL(server.url);
  await once(net.connect(Number(port), hostname), 'connect');
  // Connections are accepted in order, so this response follows the accept.
  await fetch(`${server.url}/health`);

  const exitCode = await server.stopProcess('SIGTERM');

  expect(exitCode).toBe(0);
});

test('exits at the shutdown timeout when a client never sends its body', async () => {
  const server = await deployment.startServer({SHUTDOWN_TIMEOUT_SECONDS: '1'});
  const request = http.request(`${server.url}/auth/otp/request`, {
    method: 'POST',
    headers: {'content-type': 'application/json', expect: '100-continue'},
  });
  await once(request, 'continue');
  const disconnection = once(request, 'error');

  const exitCode = await server.stopProcess('SIGTERM');

  expect(exitCode).toBe(1);
  expect(await disconnection).toMatchObject([{code: 'ECONNRESET'}]);
});
