import {MINUTE_MS} from '@potli/common';
import {ApiClient} from '../../../dev/client/ApiClient';
import {
  extractOtp,
  generatePhone,
  signIn,
} from '../../../dev/client/testFamilies';
import {TEST_CARDS} from '../../../dev/testCredentials';
import {saveAllowance} from '../../../dev/testing/features/allowances';
import {GatewayStubs} from '../../../dev/testing/production/GatewayStubs';
import {
  FAULT_MODES,
  type StubMode,
} from '../../../dev/testing/production/HttpStub';
import {buildServerEnvironment} from '../../../dev/testing/production/serverProcess';
import {
  runJobsAfter,
  setUpIsolatedServer,
} from '../../../dev/testing/testServer';
import {createGateways} from '../../src/createGateways';
import {parseEnvironment} from '../../src/environment';
import {waitUntil} from '../support/waitUntil';

const SLOW_MODE_TIMEOUT_MS = 200;
const UNAVAILABLE_RESPONSE = {status: 503, body: {code: 'service_unavailable'}};

const server = setUpIsolatedServer({logLevel: 'silent'});
let gateways: GatewayStubs;

beforeEach(async () => {
  gateways = new GatewayStubs();
  await gateways.startListening();
});

afterEach(() => gateways.stopListening());

/** Gives the server its production HTTP clients, and puts all three stubs in `mode`. */
function setGatewayMode(mode: StubMode) {
  const environment = parseEnvironment(
    buildServerEnvironment(server.context.config.databaseUrl, gateways),
  );
  Object.assign(
    server.context,
    createGateways(
      environment,
      mode === 'slow' ? SLOW_MODE_TIMEOUT_MS : undefined,
    ),
  );
  gateways.setMode(mode);
}

describe.each(FAULT_MODES)('with %s gateways', mode => {
  describe('a top-up', () => {
    let parent;
    let response;

    beforeEach(async () => {
      ({parent} = await server.createFamily());
      setGatewayMode(mode);
      response = await parent.post('/topups', {
        amountPaise: 500_00,
        card: TEST_CARDS.succeeds,
      });
    });

    test('stays pending', () => {
      expect(response).toMatchObject({status: 202, body: {status: 'pending'}});
    });

    test('settles after recovery, as the gateway recorded it', async () => {
      await runJobsAfter(server, MINUTE_MS);

      setGatewayMode('healthy');
      await runJobsAfter(server, MINUTE_MS);

      expect(await parent.getMe()).toMatchObject({
        account: {balancePaise: gateways.paymentGateway.totalChargedPaise},
        parentOverview: {pendingTopupPaise: 0},
      });
    });
  });

  test('a card is issued after recovery', async () => {
    const {child} = await server.createFamily();
    setGatewayMode(mode);
    await server.runJobs();

    setGatewayMode('healthy');
    await runJobsAfter(server, MINUTE_MS);

    expect((await child.getMe()).childOverview.cardLastFour).toMatch(/^\d{4}$/);
  });

  test('a request for card details answers 503', async () => {
    const {child} = await server.createFamily();
    await server.runJobs();
    setGatewayMode(mode);

    expect(await child.get('/card/details')).toMatchObject(
      UNAVAILABLE_RESPONSE,
    );
  });

  test('an allowance is still paid', async () => {
    const {parent, child} = await server.createFamily({
      walletBalancePaise: 500_00,
    });
    await saveAllowance({parent, child});
    setGatewayMode(mode);
    await parent.post('/topups', {
      amountPaise: 500_00,
      card: TEST_CARDS.succeeds,
    });

    await server.runJobs('2027-03-02T06:00:00+05:30');

    expect(await child.getBalance()).toBe(100_00);
  });
});

describe('an SMS alert', () => {
  /** Attempts an alert in `mode`, then runs the jobs with a healthy gateway. Returns how many messages that run sent. */
  async function countResentMessages({child}, mode: StubMode) {
    await child.post('/money-requests', {amountPaise: 50_00, reason: 'Bus'});
    setGatewayMode(mode);
    await runJobsAfter(server, 3 * MINUTE_MS);
    const unconfirmedCount = gateways.smsGateway.messages.length;
    setGatewayMode('healthy');
    await runJobsAfter(server, MINUTE_MS);
    return gateways.smsGateway.messages.length - unconfirmedCount;
  }

  test.each(['failing', 'malformed'])(
    'is sent again after a %s gateway recovers',
    async mode => {
      expect(await countResentMessages(await server.createFamily(), mode)).toBe(
        1,
      );
    },
  );

  test('is not sent again if its call timed out', async () => {
    expect(await countResentMessages(await server.createFamily(), 'slow')).toBe(
      0,
    );
  });

  test.each(FAULT_MODES)(
    'reaches the parent through a gateway that was %s',
    async mode => {
      const family = await server.createFamily();

      await countResentMessages(family, mode);

      expect(gateways.smsGateway.messages[0].phone).toBe(family.parent.phone);
    },
  );
});

test.each([
  ['failing', UNAVAILABLE_RESPONSE],
  ['malformed', UNAVAILABLE_RESPONSE],
  ['slow', {status: 200, body: {isDeliveryConfirmed: false}}],
])(
  'with a %s gateway, a code request answers %j',
  async (mode, expectedResponse) => {
    setGatewayMode(mode);

    const response = await new ApiClient(server.url).post('/auth/otp/request', {
      phone: generatePhone(),
    });

    expect(response).toMatchObject(expectedResponse);
  },
);

test('a code that the gateway sent without answering in time signs in', async () => {
  setGatewayMode('slow');

  const client = await signIn(server.url, generatePhone(), async () => {
    await waitUntil(() => gateways.smsGateway.messages.length > 0);
    return extractOtp(gateways.smsGateway.messages);
  });

  expect((await client.get('/me')).status).toBe(200);
});
