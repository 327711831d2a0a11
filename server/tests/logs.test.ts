import {requireSuccess} from '../../dev/client/ApiClient';
import type {TestFamily} from '../../dev/client/testFamilies';
import {
  DEV_HASH_SECRET,
  DEV_OPERATIONS_TOKEN,
  TEST_CARDS,
} from '../../dev/testCredentials';
import {STUB_CREDENTIALS} from '../../dev/testing/production/GatewayStubs';
import type {ServerProcess} from '../../dev/testing/production/serverProcess';
import {getReconciliation, setUpDeployment} from './support/deployment';
import {waitUntil} from './support/waitUntil';

const deployment = setUpDeployment();

/** Returns the secrets that the requests carried or received. */
async function sendSuccessfulRequests({parent, child}: TestFamily) {
  await parent.post('/transfers', {childUserId: child.id, amountPaise: 50_00});
  const invite = await requireSuccess(
    parent.post('/invites', {
      childName: 'Tara',
      childDob: (await child.getMe()).user.dob,
      hasConsent: true,
    }),
  );
  const rotatedTokens = await requireSuccess(
    parent.post('/auth/refresh', parent.tokens),
  );
  const cardNumber = await waitUntil(
    async () => (await child.get('/card/details')).body.number,
  );
  return [invite.code, cardNumber, ...Object.values(rotatedTokens)];
}

async function sendRefusedRequests({parent}: TestFamily) {
  await parent.post('/topups', {amountPaise: 50_00, card: TEST_CARDS.fails});
  await parent.post('/topups', {amountPaise: 'all', card: TEST_CARDS.succeeds});
  await parent.get(`/children/${parent.phone}`);
  await parent.get(`/children/%zz${parent.phone}`);
  await parent.get(
    `/unknown/${parent.phone}?token=${parent.tokens.accessToken}`,
  );
}

async function causeGatewayErrors({parent, child}: TestFamily) {
  for (const mode of ['failing', 'malformed'] as const) {
    deployment.gateways.setMode(mode);
    await parent.post('/auth/otp/request', {phone: parent.phone});
    await parent.post('/topups', {
      amountPaise: 50_00,
      card: TEST_CARDS.succeeds,
    });
    await child.get('/card/details');
  }
  deployment.gateways.setMode('healthy');
}

/** PostgreSQL puts the phone in the `detail` of the first error and the `message` of the second. */
async function causeDatabaseErrors(server: ServerProcess, {child}: TestFamily) {
  const alterations = [
    'add constraint rejection check (false) not valid',
    'drop constraint rejection, add check (phone::uuid is null)',
  ];
  for (const alteration of alterations) {
    // A session holds a number only while no user has it.
    await deployment.databaseClient.query(
      `update users set phone = null; delete from sessions; alter table sessions ${alteration}`,
    );
    await expect(deployment.signIn(server, child.phone)).rejects.toThrow(
      'received 500',
    );
  }
}

function listKnownSecrets({parent, child}: TestFamily) {
  return [
    ...[parent, child].flatMap(({phone, tokens}) => [
      phone.slice(-10),
      ...Object.values(tokens),
    ]),
    ...Object.values(TEST_CARDS).map(card => card.number),
    ...Object.values(STUB_CREDENTIALS),
    DEV_OPERATIONS_TOKEN,
    DEV_HASH_SECRET,
  ];
}

test('the logs of a journey with errors hold no phone number, code, token or card number', async () => {
  const server = await deployment.startServer({LOG_LEVEL: 'debug'});
  const family = await deployment.createFamily(server, 500_00);

  const receivedSecrets = await sendSuccessfulRequests(family);
  await getReconciliation(server);
  await sendRefusedRequests(family);
  await causeGatewayErrors(family);
  await causeDatabaseErrors(server, family);
  await server.stopProcess();

  const output = deployment.outputLines.join('\n');
  const secrets = [...listKnownSecrets(family), ...receivedSecrets];
  const otps = deployment.gateways.smsGateway.messages.map(sms => sms.code);
  expect(output).toContain('"type":"GatewayError"');
  expect(output).toContain('"code":"23514"');
  expect(output).toContain('"code":"22P02"');
  expect(secrets.filter(secret => output.includes(secret))).toEqual([]);
  // Six digits can occur by chance inside a timestamp, so whole words are compared.
  expect(output.split(/\W+/).filter(word => otps.includes(word))).toEqual([]);
});
