import {sendForwardedRequests, setUpDeployment} from './support/deployment';

const deployment = setUpDeployment();

test('limits each client address that a trusted proxy forwards', async () => {
  const server = await deployment.startServer({
    PUBLIC_REQUESTS_PER_MINUTE: '1',
  });

  const statuses = await sendForwardedRequests(server.url, [
    '192.0.2.1',
    '192.0.2.2',
    '192.0.2.1',
  ]);

  expect(statuses).toEqual([401, 401, 429]);
});

test('ignores X-Forwarded-For from an untrusted address', async () => {
  const server = await deployment.startServer({
    PUBLIC_REQUESTS_PER_MINUTE: '1',
    TRUSTED_PROXIES: '198.51.100.0/24',
  });

  const statuses = await sendForwardedRequests(server.url, [
    '192.0.2.1',
    '192.0.2.2',
  ]);

  expect(statuses).toEqual([401, 429]);
});
