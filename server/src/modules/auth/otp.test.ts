import {DAY_MS, MINUTE_MS} from '@potli/common';
import {ApiClient, requireSuccess} from '../../../../dev/client/ApiClient';
import {
  createParent,
  getLatestOtp,
  loadMember,
  signIn,
} from '../../../../dev/client/testFamilies';
import {
  countStatuses,
  sendConcurrentRequests,
} from '../../../../dev/testing/concurrentRequests';
import {listTablesContaining} from '../../../../dev/testing/databaseSearch';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const PHONE = '9876543210';

const server = setUpTestServer({logLevel: 'silent'});

function requestCode(phone = PHONE) {
  return new ApiClient(server.url).post('/auth/otp/request', {phone});
}

function verifyCode(code: string, phone = PHONE) {
  return new ApiClient(server.url).post('/auth/otp/verify', {phone, code});
}

async function receiveCode() {
  await requireSuccess(requestCode());
  const code = await getLatestOtp(server.url, PHONE);
  return {code, wrongCode: code === '000000' ? '000001' : '000000'};
}

describe('requesting a code', () => {
  test('sends six digits by SMS and not in the response', async () => {
    const response = await requestCode();

    expect(response.body).toEqual({isDeliveryConfirmed: true});
    expect(server.smsGateway.messages).toMatchObject([
      {phone: '+919876543210', code: expect.stringMatching(/^\d{6}$/)},
    ]);
  });

  test('sends nothing to a number that is not an Indian mobile', async () => {
    const response = await requestCode('+14155550123');

    expect(response).toMatchObject({status: 422, body: {field: 'phone'}});
    expect(server.smsGateway.messages).toEqual([]);
  });

  test('treats every spelling of a number as one user', async () => {
    const parent = await createParent(server.url, {phone: '9876543210'});

    const second = await loadMember(await signIn(server.url, '098765 43210'));
    const third = await loadMember(await signIn(server.url, '+91-98765-43210'));

    expect([second.id, third.id]).toEqual([parent.id, parent.id]);
  });

  test('does not store a number before it is verified', async () => {
    await receiveCode();

    expect(await listTablesContaining(server.context.database, PHONE)).toEqual(
      [],
    );
  });

  test('answers 503 when the SMS gateway fails', async () => {
    server.smsGateway.isAvailable = false;

    expect(await requestCode()).toMatchObject({
      status: 503,
      body: {code: 'service_unavailable'},
    });
  });

  test('sends five of eight concurrent requests', async () => {
    const responses = await sendConcurrentRequests(8, requestCode);

    expect(countStatuses(responses)).toEqual({200: 5, 429: 3});
    expect(server.smsGateway.messages).toHaveLength(5);
  });

  test('states the remaining delay in Retry-After', async () => {
    await sendConcurrentRequests(5, requestCode);
    server.clock.advanceTime(14 * MINUTE_MS);

    const response = await requestCode();

    expect(response.status).toBe(429);
    expect(response.headers.get('retry-after')).toBe('60');
  });

  test('allows a sixth code after 15 minutes', async () => {
    await sendConcurrentRequests(5, requestCode);
    server.clock.advanceTime(15 * MINUTE_MS);

    expect((await requestCode()).status).toBe(200);
  });

  test('limits each number separately', async () => {
    await sendConcurrentRequests(5, requestCode);

    expect((await requestCode('9876543211')).status).toBe(200);
  });

  test.each([
    {elapsedMs: DAY_MS - 1, status: 429},
    {elapsedMs: DAY_MS, status: 200},
  ])(
    'answers $status to a 21st request $elapsedMs ms after the first',
    async ({elapsedMs, status}) => {
      for (let index = 0; index < 20; index++) {
        await requireSuccess(requestCode());
        server.clock.advanceTime(5 * MINUTE_MS);
      }
      server.clock.advanceTime(elapsedMs - 100 * MINUTE_MS);
      await server.runJobs();

      expect((await requestCode()).status).toBe(status);
    },
  );
});

describe('verifying a code', () => {
  test('accepts a code until five minutes have passed', async () => {
    const {code} = await receiveCode();
    server.clock.advanceTime(5 * MINUTE_MS - 1);

    expect(await verifyCode(code)).toMatchObject({
      status: 200,
      body: {accessToken: expect.any(String), refreshToken: expect.any(String)},
    });
  });

  test('refuses a code at five minutes', async () => {
    const {code} = await receiveCode();
    server.clock.advanceTime(5 * MINUTE_MS);

    expect(await verifyCode(code)).toMatchObject({
      status: 401,
      body: {code: 'otp_expired'},
    });
  });

  test('refuses a wrong code', async () => {
    const {wrongCode} = await receiveCode();

    expect(await verifyCode(wrongCode)).toMatchObject({
      status: 401,
      body: {code: 'otp_invalid'},
    });
  });

  test("refuses another number's code", async () => {
    const {code} = await receiveCode();

    expect((await verifyCode(code, '9876543211')).status).toBe(401);
  });

  test('accepts a code once among concurrent uses', async () => {
    const {code} = await receiveCode();

    const responses = await sendConcurrentRequests(4, () => verifyCode(code));

    expect(countStatuses(responses)).toEqual({200: 1, 401: 3});
  });

  test('refuses a code that a newer one replaced', async () => {
    const {code} = await receiveCode();
    await receiveCode();

    expect((await verifyCode(code)).status).toBe(401);
  });

  test('refuses a code that was hashed with another secret', async () => {
    const {code} = await receiveCode();
    server.context.config.hashSecret = 'another-secret';

    expect((await verifyCode(code)).status).toBe(401);
  });

  test('accepts the right code on the fifth attempt', async () => {
    const {code, wrongCode} = await receiveCode();
    await sendConcurrentRequests(4, () => verifyCode(wrongCode));

    expect((await verifyCode(code)).status).toBe(200);
  });

  test('refuses the right code on the sixth attempt, with a retry time', async () => {
    const {code, wrongCode} = await receiveCode();
    await sendConcurrentRequests(5, () => verifyCode(wrongCode));

    const response = await verifyCode(code);

    expect(response).toMatchObject({
      status: 429,
      body: {code: 'otp_attempts_exceeded'},
    });
    expect(response.headers.get('retry-after')).toBe('300');
  });

  test('compares five of 50 concurrent wrong codes', async () => {
    const {wrongCode} = await receiveCode();

    const responses = await sendConcurrentRequests(50, () =>
      verifyCode(wrongCode),
    );

    expect(countStatuses(responses)).toEqual({401: 5, 429: 45});
  });

  test('gives a new code its own attempts', async () => {
    const {wrongCode} = await receiveCode();
    await sendConcurrentRequests(6, () => verifyCode(wrongCode));
    const {code} = await receiveCode();

    expect((await verifyCode(code)).status).toBe(200);
  });
});
