import {readFile} from 'node:fs/promises';
import {ApiClient} from '../../dev/client/ApiClient';
import {
  DEV_HASH_SECRET,
  DEV_OPERATIONS_TOKEN,
  TEST_CARDS,
  TEST_LOGINS,
} from '../../dev/testCredentials';
import {openEventStream} from '../../dev/testing/eventStreamReader';
import {startServerProcess} from '../../dev/testing/production/serverProcess';
import {createClientForServer, setUpDeployment} from './support/deployment';
import {waitUntil} from './support/waitUntil';

const deployment = setUpDeployment();

test('migrates an empty database and serves a sign-up, a top-up and a transfer', async () => {
  const server = await deployment.startServer();
  const {parent, child} = await deployment.createFamily(server);

  await parent.post('/topups', {
    amountPaise: 500_00,
    card: TEST_CARDS.succeeds,
  });
  await parent.post('/transfers', {childUserId: child.id, amountPaise: 200_00});

  expect(deployment.gateways.paymentGateway.totalChargedPaise).toBe(500_00);
  expect(await parent.getBalance()).toBe(300_00);
  expect(await child.getBalance()).toBe(200_00);
});

test("issues a new child's card on the job schedule", async () => {
  const server = await deployment.startServer();
  const {child} = await deployment.createFamily(server);

  const lastFour = await waitUntil(
    async () => (await child.getMe()).childOverview.cardLastFour,
  );

  const {body} = await child.get('/card/details');
  expect(body.number.slice(-4)).toBe(lastFour);
});

test('relays an event to a child connected to a second process', async () => {
  const firstServer = await deployment.startServer();
  const secondServer = await deployment.startServer();
  // An issued card would send an event of its own.
  deployment.gateways.issuerStub.setMode('failing');
  const {parent, child} = await deployment.createFamily(firstServer, 500_00);
  const stream = await openEventStream(
    createClientForServer(secondServer, child),
  );

  await parent.post('/transfers', {childUserId: child.id, amountPaise: 200_00});

  expect(await stream.readEvent()).toBe('connected');
  expect(await stream.readEvent()).toBe('family_updated');
});

test('names every missing setting at once', async () => {
  const startup = startServerProcess(deployment.bundlePath, {});

  await expect(startup).rejects.toHaveProperty(
    'message',
    [
      'server exited with code 1',
      'Invalid environment:',
      '  DATABASE_URL: not set',
      '  HASH_SECRET: not set',
      '  OPERATIONS_TOKEN: not set',
      '  SMS_GATEWAY_URL: not set',
      '  SMS_GATEWAY_USERNAME: not set',
      '  SMS_GATEWAY_PASSWORD: not set',
      '  SMS_SENDER_ID: not set',
      '  PAYMENT_GATEWAY_URL: not set',
      '  PAYMENT_GATEWAY_TOKEN: not set',
      '  CARD_ISSUER_URL: not set',
      '  CARD_ISSUER_TOKEN: not set',
    ].join('\n'),
  );
});

test('exits with the cause when its database does not exist', async () => {
  const databaseUrl = new URL(deployment.databaseUrl);
  databaseUrl.pathname += '_missing';

  const startup = deployment.startServer({DATABASE_URL: databaseUrl.href});

  await expect(startup).rejects.toThrow(/code 1\n.*_missing" does not exist/);
});

test('answers 404 on a /dev route', async () => {
  const server = await deployment.startServer();

  const response = await new ApiClient(server.url).get('/dev/sms-messages');

  expect(response.status).toBe(404);
});

test('contains no /dev route, fake or test credential', async () => {
  const devPatterns = [
    /["'`]\/dev\/(?!null)/,
    // esbuild starts each module with its path in a comment.
    /^\/\/ dev\//m,
    /Fake(Clock|SmsGateway|PaymentGateway|CardIssuer|Operator)/,
    new RegExp(TEST_CARDS.succeeds.number),
    new RegExp(TEST_LOGINS.parent.phone),
    new RegExp(DEV_OPERATIONS_TOKEN),
    new RegExp(DEV_HASH_SECRET),
  ];

  const source = await readFile(deployment.bundlePath, 'utf8');

  expect(source.includes('\n// server/src/main.ts')).toBe(true);
  expect(devPatterns.filter(pattern => pattern.test(source))).toEqual([]);
});
