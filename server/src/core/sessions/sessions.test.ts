import {DAY_MS, MINUTE_MS, type Tokens} from '@potli/common';
import {ApiClient, requireSuccess} from '../../../../dev/client/ApiClient';
import {signIn} from '../../../../dev/client/testFamilies';
import {
  countStatuses,
  sendConcurrentRequests,
} from '../../../../dev/testing/concurrentRequests';
import {listTablesContaining} from '../../../../dev/testing/databaseSearch';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

/** Reads with the access token alone, so that the client does not refresh it. */
async function getAccessStatus({accessToken}: Partial<Tokens>) {
  return (await new ApiClient(server.url, {accessToken}).get('/me')).status;
}

function refreshTokens({refreshToken}: Partial<Tokens>) {
  return new ApiClient(server.url).post<Tokens>('/auth/refresh', {
    refreshToken,
  });
}

describe('tokens', () => {
  test.each([
    {ageMs: 15 * MINUTE_MS - 1, status: 200},
    {ageMs: 15 * MINUTE_MS, status: 401},
  ])(
    'answers $status to an access token $ageMs ms old',
    async ({ageMs, status}) => {
      const {tokens} = await signIn(server.url);
      server.clock.advanceTime(ageMs);

      expect(await getAccessStatus(tokens)).toBe(status);
    },
  );

  test.each([
    {ageMs: 60 * DAY_MS - 1, status: 200},
    {ageMs: 60 * DAY_MS, status: 401},
  ])(
    'answers $status to a refresh token $ageMs ms old',
    async ({ageMs, status}) => {
      const {tokens} = await signIn(server.url);
      server.clock.advanceTime(ageMs);

      expect((await refreshTokens(tokens)).status).toBe(status);
    },
  );

  test('refuses a refresh token as an access token', async () => {
    const {tokens} = await signIn(server.url);

    expect(await getAccessStatus({accessToken: tokens.refreshToken})).toBe(401);
  });

  test.each(['accessToken', 'refreshToken'] as const)(
    'does not store the %s',
    async tokenName => {
      const {tokens} = await signIn(server.url);

      expect(
        await listTablesContaining(server.context.database, tokens[tokenName]!),
      ).toEqual([]);
    },
  );
});

describe('refreshing', () => {
  test('replaces an expired access token', async () => {
    const {tokens} = await signIn(server.url);
    server.clock.advanceTime(DAY_MS);

    const successor = await requireSuccess(refreshTokens(tokens));

    expect(await getAccessStatus(successor)).toBe(200);
  });

  test('continues the session when a lost response is requested again', async () => {
    const {tokens} = await signIn(server.url);
    await refreshTokens(tokens);

    const successor = await requireSuccess(refreshTokens(tokens));

    expect((await refreshTokens(successor)).status).toBe(200);
  });

  test('accepts concurrent refreshes with one token', async () => {
    const {tokens} = await signIn(server.url);

    const responses = await sendConcurrentRequests(5, () =>
      refreshTokens(tokens),
    );

    expect(countStatuses(responses)).toEqual({200: 5});
  });

  test('revokes the session when a token is reused after its successor', async () => {
    const {tokens} = await signIn(server.url);
    const successor = await requireSuccess(refreshTokens(tokens));
    const latest = await requireSuccess(refreshTokens(successor));

    const response = await refreshTokens(tokens);

    expect(response).toMatchObject({
      status: 401,
      body: {code: 'refresh_token_invalid'},
    });
    expect(await getAccessStatus(latest)).toBe(401);
    expect((await refreshTokens(latest)).status).toBe(401);
  });

  test('revokes the session when two successors of one token are both used', async () => {
    const {tokens} = await signIn(server.url);
    const firstSuccessor = await requireSuccess(refreshTokens(tokens));
    const secondSuccessor = await requireSuccess(refreshTokens(tokens));
    const latest = await requireSuccess(refreshTokens(firstSuccessor));

    await refreshTokens(secondSuccessor);

    expect(await getAccessStatus(latest)).toBe(401);
  });
});

describe('signing out', () => {
  test('revokes both tokens', async () => {
    const client = await signIn(server.url);

    await client.post('/auth/logout');

    expect(await getAccessStatus(client.tokens)).toBe(401);
    expect((await refreshTokens(client.tokens)).status).toBe(401);
  });

  test("keeps the number's other sessions", async () => {
    const {parent} = await server.createFamily();
    const otherDevice = await signIn(server.url, parent.phone);

    await requireSuccess(parent.post('/auth/logout'));

    expect(await getAccessStatus(otherDevice.tokens)).toBe(200);
  });

  test("of other phones revokes only the parent's other sessions", async () => {
    const {parent, child} = await server.createFamily();
    const otherDevice = await signIn(server.url, parent.phone);

    await parent.post('/auth/logout-others');

    expect(await getAccessStatus(otherDevice.tokens)).toBe(401);
    expect((await refreshTokens(otherDevice.tokens)).status).toBe(401);
    expect(await getAccessStatus(parent.tokens)).toBe(200);
    expect(await getAccessStatus(child.tokens)).toBe(200);
  });
});
