import {generatePhone, signIn} from '../../../dev/client/testFamilies';
import {setUpTestApp} from '../../../dev/testing/app/testApp';
import axios, {AxiosError} from 'axios';
import {ApiClient} from './ApiClient';
import {authApi} from './auth';
import {ConnectionError} from './errors';
import {familyApi} from './families';
import {getServerDate} from './serverTime';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
const REFRESH_TOKEN_LIFETIME_MS = 60 * 86_400_000;

const app = setUpTestApp();

async function createClient() {
  const options = {
    baseUrl: app.network.url,
    tokens: (await signIn(app.server.url)).tokens,
    saveTokens: jest.fn(async () => {}),
    onSessionExpired: jest.fn(),
  };
  const api = new ApiClient(options);
  api.onReachabilityChange = jest.fn();
  return {api, ...options};
}

/** Creates a client whose requests go to `adapter` in place of the server. */
async function createClientWithAdapter(adapter) {
  const replacement = jest.replaceProperty(axios.defaults, 'adapter', [
    adapter,
  ]);
  return createClient().finally(() => replacement.restore());
}

describe('failures', () => {
  test('gives each request a 15-second timeout', async () => {
    const adapter = jest
      .fn()
      .mockRejectedValue(new AxiosError('timeout', AxiosError.ETIMEDOUT));
    const {api} = await createClientWithAdapter(adapter);

    await expect(api.fetchJson(authApi.revokeSession())).rejects.toThrow(
      ConnectionError,
    );

    expect(adapter.mock.calls).toMatchObject([[{timeout: 15_000}]]);
  });

  test('reports the server as unreachable at the first timeout of a read', async () => {
    const adapter = jest
      .fn()
      .mockRejectedValueOnce(new AxiosError('timeout', AxiosError.ETIMEDOUT))
      .mockImplementation(axios.getAdapter('http'));
    const {api} = await createClientWithAdapter(adapter);

    await api.fetchJson(familyApi.getMe());

    expect(api.onReachabilityChange.mock.calls).toEqual([[false], [true]]);
  });

  test('retries a read twice', async () => {
    const {api} = await createClient();
    app.network.setFault('GET /me', 'dropRequest');

    await expect(api.fetchJson(familyApi.getMe())).rejects.toThrow(
      ConnectionError,
    );

    expect(app.network.countRequests('GET /me')).toBe(3);
  });

  test('never retries a write', async () => {
    const {api} = await createClient();
    app.network.setFault('POST /auth/logout', 'dropRequest');

    await expect(api.fetchJson(authApi.revokeSession())).rejects.toThrow(
      ConnectionError,
    );

    expect(app.network.countRequests('POST /auth/logout')).toBe(1);
  });

  test('does not retry a read that the server refused', async () => {
    const {api} = await createClient();

    await expect(
      api.fetchJson(familyApi.checkDeletion()),
    ).rejects.toMatchObject({statusCode: 403});

    expect(app.network.countRequests('GET /deletion-check')).toBe(1);
  });

  test('treats the page of a captive portal as no response', async () => {
    const {api} = await createClientWithAdapter(async () => ({
      status: 200,
      headers: {},
      data: '<html>',
    }));

    await expect(api.fetchJson(authApi.revokeSession())).rejects.toThrow(
      ConnectionError,
    );
  });

  test('keeps the reason of a refusal whose code is newer than the app', async () => {
    const {api} = await createClientWithAdapter(async () => ({
      status: 422,
      headers: {'x-server-time': '2027-03-01T04:30:00Z'},
      data: {code: 'over_monthly_limit', message: 'Over monthly limit'},
    }));

    await expect(api.fetchJson(authApi.revokeSession())).rejects.toMatchObject({
      statusCode: 422,
      body: {message: 'Over monthly limit'},
    });
  });
});

describe('token refresh', () => {
  test('refreshes once for five reads with an expired token', async () => {
    const {api, saveTokens} = await createClient();
    app.server.clock.advanceTime(ACCESS_TOKEN_LIFETIME_MS);

    await Promise.all(
      Array.from({length: 5}, () => api.fetchJson(familyApi.getMe())),
    );

    expect(app.network.countRequests('POST /auth/refresh')).toBe(1);
    expect(saveTokens.mock.calls).toEqual([[api.tokens]]);
  });

  test('ends the session when the refresh gets a 401', async () => {
    const {api, onSessionExpired} = await createClient();
    app.server.clock.advanceTime(REFRESH_TOKEN_LIFETIME_MS);

    await expect(api.fetchJson(familyApi.getMe())).rejects.toMatchObject({
      statusCode: 401,
    });

    expect(onSessionExpired).toHaveBeenCalledTimes(1);
  });

  test.each(['dropRequest', 'dropResponse'])(
    'keeps the session when the refresh fails with %s',
    async fault => {
      const {api, onSessionExpired} = await createClient();
      app.server.clock.advanceTime(ACCESS_TOKEN_LIFETIME_MS);
      app.network.setFault('POST /auth/refresh', fault);
      await expect(api.fetchJson(familyApi.getMe())).rejects.toThrow(
        ConnectionError,
      );

      app.network.restoreNetwork();

      expect(await api.fetchJson(familyApi.getMe())).toHaveProperty('phone');
      expect(onSessionExpired).not.toHaveBeenCalled();
    },
  );

  test('neither refreshes nor ends the session for a mistyped code', async () => {
    const {api, onSessionExpired} = await createClient();

    await expect(
      api.fetchJson(
        authApi.verifyOtp({phone: generatePhone(), code: '000000'}),
      ),
    ).rejects.toMatchObject({statusCode: 401});

    expect(app.network.countRequests('POST /auth/refresh')).toBe(0);
    expect(onSessionExpired).not.toHaveBeenCalled();
  });
});

test('discards an open request on closing, without reporting the server as unreachable', async () => {
  const {api} = await createClient();
  app.network.setFault('GET /me', 'holdResponse');
  const read = api.fetchJson(familyApi.getMe());
  await app.waitForHeldResponses(1);

  api.close();
  app.network.restoreNetwork();

  await expect(read).rejects.toThrow(ConnectionError);
  expect(api.onReachabilityChange).not.toHaveBeenCalled();
});

test('takes the date from the server', async () => {
  app.server.clock.setTime('2031-08-15T00:10:00+05:30');
  const {api} = await createClient();

  await api.fetchJson(familyApi.getMe());

  expect(getServerDate()).toBe('2031-08-15');
});
