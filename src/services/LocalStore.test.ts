import {FakeDevice} from '../../dev/device/FakeDevice';
import {LocalStore} from './LocalStore';

// What release 1.0 stores. Every later release must load it, so never edit it.
const RELEASE_1_ITEMS = {
  sessionId: 'session-1',
  preferences:
    '{"theme":"dark","mutedAlertGroups":["tasks"],"hasAnsweredAlertPrompt":true}',
  'session:session-1:cache:/me':
    '{"json":{"phone":"+919876543210"},"fetchedAtMs":1803875400000}',
  'session:session-1:announcedIds': '["notification-1"]',
  'pendingWrite:user-1:key-1':
    '{"kind":"transfer","subjectId":"child-1","amountPaise":20000}',
  'keychain:tokens': '{"accessToken":"access-1","refreshToken":"refresh-1"}',
  'keychain:appPin': '{"pin":"2468","failedAttemptCount":2}',
};
const CACHED_ME =
  '{"json":{"user":{"id":"user-1"}},"fetchedAtMs":1803875400000}';

const PENDING_WRITE = {
  userId: 'user-1',
  key: 'key-1',
  kind: 'transfer',
  subjectId: 'child-1',
  amountPaise: 200_00,
};

function createDevice(overrides = {}) {
  return new FakeDevice(
    new Map(Object.entries({...RELEASE_1_ITEMS, ...overrides})),
  );
}

function createStore(device) {
  const {storage, keychain} = device.createServices('');
  return new LocalStore(storage, keychain);
}

test('loads what release 1.0 stored', async () => {
  const state = await createStore(createDevice()).loadState();

  expect(state).toEqual({
    tokens: {accessToken: 'access-1', refreshToken: 'refresh-1'},
    appPin: {pin: '2468', failedAttemptCount: 2},
    preferencesByUserId: {},
    unsentCashEntries: [],
    unsentLocale: null,
    cacheEntries: [
      ['/me', {json: {phone: '+919876543210'}, fetchedAtMs: 1803875400000}],
    ],
    announcedIds: ['notification-1'],
    pendingWrites: [PENDING_WRITE],
  });
});

test.each(['', '{"json":', 'null', '{"json":{},"fetchedAtMs":1e99}'])(
  'discards the cache entry %j and keeps the pending write',
  async text => {
    const device = createDevice({'session:session-1:cache:/me': text});

    const state = await createStore(device).loadState();

    expect(state).toMatchObject({
      cacheEntries: [],
      pendingWrites: [PENDING_WRITE],
    });
    expect(device.items.has('session:session-1:cache:/me')).toBe(false);
  },
);

test('keeps the user and the key of a corrupt pending write', async () => {
  const device = createDevice({'pendingWrite:user-1:key-1': '{"ki'});

  const {pendingWrites} = await createStore(device).loadState();

  expect(pendingWrites).toMatchObject([
    {userId: 'user-1', key: 'key-1', kind: 'unknown'},
  ]);
});

test('replaces only the invalid preference with its default', async () => {
  const device = createDevice({
    preferences: '{"theme":"sepia","mutedAlertGroups":["money"]}',
    'session:session-1:cache:/me': CACHED_ME,
  });

  const {preferencesByUserId} = await createStore(device).loadState();

  expect(preferencesByUserId['user-1']).toMatchObject({
    theme: 'system',
    mutedAlertGroups: ['money'],
  });
});

test('keeps /me and the 60 newest cache entries', async () => {
  const store = createStore(createDevice());
  await store.loadState();
  for (let index = 0; index <= 60; index++) {
    await store.saveCacheEntry(`/items/${index}`, {
      json: {},
      fetchedAtMs: 1900000000000 + index,
    });
  }

  const urls = (await store.loadState()).cacheEntries.map(([url]) => url);

  expect(urls).toHaveLength(61);
  expect(urls).toContain('/me');
  expect(urls).not.toContain('/items/0');
});

test('keeps only preferences and pending writes after the session is cleared', async () => {
  const device = createDevice({'session:session-1:cache:/me': CACHED_ME});
  await createStore(device).loadState();

  await createStore(device).clearSession();
  await createStore(device).loadState();

  expect([...device.items.keys()]).toEqual([
    'pendingWrite:user-1:key-1',
    'preferences:user-1',
  ]);
});

test.each([
  ['storage', 'removeItems'],
  ['keychain', 'deleteSecret'],
])('ends the session even if %s.%s fails', async (serviceName, methodName) => {
  const device = createDevice();
  const services = device.createServices('');
  jest
    .spyOn(services[serviceName], methodName)
    .mockRejectedValue(new Error('write failed'));

  await expect(
    new LocalStore(services.storage, services.keychain).clearSession(),
  ).rejects.toThrow('write failed');

  expect((await createStore(device).loadState()).tokens).toBeNull();
});

test("gives release 1.0's preferences to the user who is signed in", async () => {
  const store = createStore(
    createDevice({'session:session-1:cache:/me': CACHED_ME}),
  );
  await store.loadState();

  expect((await store.loadState()).preferencesByUserId).toEqual({
    'user-1': {
      theme: 'dark',
      mutedAlertGroups: ['tasks'],
      hasAnsweredAlertPrompt: true,
    },
  });
});
