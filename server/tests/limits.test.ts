import {randomUUID} from 'node:crypto';
import {DEFAULT_LIMITS, HOUR_MS, MINUTE_MS} from '@potli/common';
import pg from 'pg';
import {ApiClient} from '../../dev/client/ApiClient';
import {generatePhone, signIn} from '../../dev/client/testFamilies';
import {TEST_CARDS} from '../../dev/testCredentials';
import {countStatuses} from '../../dev/testing/concurrentRequests';
import {openEventStream} from '../../dev/testing/eventStreamReader';
import {sendTransfer} from '../../dev/testing/features/accounts';
import {CardEventClient} from '../../dev/testing/features/cards';
import {runJobsAfter, setUpTestServer} from '../../dev/testing/testServer';
import {sendRouteRequest, sendRouteRequests} from './routes/routeRequest';
import {waitUntil} from './support/waitUntil';

describe('limits on one user', () => {
  const server = setUpTestServer();
  let family;

  beforeEach(async () => {
    family = await server.createFamily({walletBalancePaise: 500_00});
  });

  async function sendSequentialRequests(requestCount: number, sendRequest) {
    const responses = [];
    while (responses.length < requestCount) {
      responses.push(await sendRequest());
    }
    return countStatuses(responses);
  }

  describe("while a child's 33 writes wait for the family's lock", () => {
    let lockHolder: pg.Client;
    let burst;

    beforeEach(async () => {
      lockHolder = new pg.Client(server.context.config.databaseUrl);
      await lockHolder.connect();
      await lockHolder.query('begin; select from families for no key update');
      burst = Array.from({length: 33}, () =>
        family.child.post('/notifications/read', {}),
      );
      await Promise.race(burst);
    });

    afterEach(async () => {
      await lockHolder.end();
      await Promise.all(burst);
    });

    test('the 33rd is refused, and the others then succeed', async () => {
      await lockHolder.query('commit');

      expect(countStatuses(await Promise.all(burst))).toEqual({
        200: 32,
        429: 1,
      });
    });

    test('another family signs up and sends money', async () => {
      const otherFamily = await server.createFamily({
        walletBalancePaise: 50_00,
      });

      await sendTransfer(otherFamily, 50_00);

      expect(await otherFamily.child.getBalance()).toBe(50_00);
    });

    test("a parent's write and a card event are not refused", async () => {
      const cards = new CardEventClient(server);
      const requests = Promise.all([
        family.parent.put('/limits', {
          childUserId: family.child.id,
          ...DEFAULT_LIMITS,
        }),
        cards.sendEvent(
          'authorize',
          await cards.buildAuthorization(family.child, 10_00),
        ),
      ]);

      await lockHolder.query('commit');

      expect(countStatuses(await requests)).toEqual({200: 2});
    });
  });

  test('a family gets 20 cards a day', async () => {
    const statuses = await sendSequentialRequests(20, () =>
      family.parent.post(`/children/${family.child.id}/reinvite`),
    );

    expect(statuses).toEqual({200: 19, 429: 1});
  });

  test('a family makes 30 card charges a day, declined ones included', async () => {
    const {parent} = await server.createFamily();

    const statuses = await sendSequentialRequests(31, () =>
      parent.post('/topups', {amountPaise: 10_00, card: TEST_CARDS.fails}),
    );

    expect(statuses).toEqual({422: 30, 429: 1});
  });

  test('a user cancels 100 unseen keys a day, and can still resolve a known one', async () => {
    const resolveKey = (key = randomUUID()) =>
      family.child.post(`/idempotency-keys/${key}/resolve`);
    const knownKey = randomUUID();
    await resolveKey(knownKey);

    const statuses = await sendSequentialRequests(100, resolveKey);

    expect(statuses).toEqual({200: 99, 429: 1});
    expect((await resolveKey(knownKey)).body).toEqual({status: 'cancelled'});
  });

  test('a user opens 20 event streams', async () => {
    await Promise.all(
      Array.from({length: 20}, () => openEventStream(family.child)),
    );

    await expect(openEventStream(family.child)).rejects.toThrow('received 429');
  });

  test('an ended stream frees its slot', async () => {
    const streams = await Promise.all(
      Array.from({length: 20}, () => openEventStream(family.child)),
    );
    await family.child.post('/auth/logout');
    await waitUntil(async () => (await streams[0].readEvent()) === null);

    const stream = await openEventStream(
      await signIn(server.url, family.child.phone),
    );

    expect(await stream.readEvent()).toBe('connected');
  });

  test('a client that does not accept an event stream gets a 406 with a code', async () => {
    const response = await sendRouteRequest(family.child, {
      route: 'GET /events',
      header: {accept: 'application/json'},
    });

    expect(response).toMatchObject({
      status: 406,
      body: {code: 'not_acceptable'},
    });
  });
});

describe('hourly SMS limits', () => {
  const server = setUpTestServer({
    trustedProxies: ['loopback'],
    hourlySmsLimits: {codesPerAddress: 2, codes: 3, alerts: 1},
  });

  async function requestCodes(addresses: string[]) {
    const responses = await sendRouteRequests(
      new ApiClient(server.url),
      addresses.map(address => ({
        route: 'POST /auth/otp/request',
        header: {'x-forwarded-for': address},
        body: {phone: generatePhone()},
      })),
    );
    return responses.map(({status}) => status);
  }

  function countAlerts() {
    return server.smsGateway.messages.filter(({code}) => code === null).length;
  }

  test('count the addresses of one IPv6 network together', async () => {
    expect(
      await requestCodes([
        '2001:db8::1',
        '2001:db8::2',
        '2001:db8::3',
        '192.0.2.1',
      ]),
    ).toEqual([200, 200, 429, 200]);
  });

  test('cap the codes of all addresses', async () => {
    expect(
      await requestCodes(['192.0.2.1', '192.0.2.2', '192.0.2.3', '192.0.2.4']),
    ).toEqual([200, 200, 200, 429]);
  });

  test('delay an alert over the cap by an hour, and leave codes unaffected', async () => {
    const {child} = await server.createFamily();
    await child.post('/money-requests', {amountPaise: 10_00, reason: 'Bus'});
    await child.post('/money-requests', {amountPaise: 20_00, reason: 'Pen'});

    await runJobsAfter(server, 3 * MINUTE_MS);
    expect(countAlerts()).toBe(1);
    expect(await requestCodes(['192.0.2.1'])).toEqual([200]);

    await runJobsAfter(server, HOUR_MS);
    expect(countAlerts()).toBe(2);
  });
});
