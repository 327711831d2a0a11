import {loadMember, signIn} from '../client/testFamilies';
import {FakeOperator} from '../server/FakeOperator';
import {TEST_LOGINS} from '../testCredentials';
import {getReconciliation} from '../testing/features/accounts';
import {setUpIsolatedServer} from '../testing/testServer';
import {seedEmptyDatabase} from './seedEmptyDatabase';

const SEEDING_TIMEOUT_MS = 180_000;

const server = setUpIsolatedServer();

beforeEach(() => {
  jest.spyOn(console, 'log').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['the first instant of a week', '2027-03-01T00:00:00+05:30'],
  ['the last second of a week', '2028-01-02T23:59:59+05:30'],
])(
  'completes a demo family that reconciles, ending at %s',
  async (_description, end) => {
    await seedEmptyDatabase(server.context.config.databaseUrl, new Date(end));

    await seedEmptyDatabase(server.context.config.databaseUrl);
    await server.runJobs(end);
    const parent = await loadMember(
      await signIn(server.url, TEST_LOGINS.parent.phone),
    );
    expect((await parent.getMe()).parentOverview).toMatchObject({
      children: [
        {user: {name: TEST_LOGINS.teen.name}},
        {user: {name: TEST_LOGINS.tween.name}},
      ],
      skippedAllowanceRuns: [],
    });
    expect(await getReconciliation(server)).toMatchObject({isConsistent: true});
    expect(console.warn).not.toHaveBeenCalled();
  },
  SEEDING_TIMEOUT_MS,
);

test('does not seed a database that has a family', async () => {
  const {parent} = await server.createFamily();

  await seedEmptyDatabase(server.context.config.databaseUrl);

  expect((await parent.get('/dev/users')).body).toMatchObject({
    items: [{name: 'Kabir'}, {name: 'Priya'}],
  });
});

test(
  'warns of an interrupted seed on the next start',
  async () => {
    const {databaseUrl} = server.context.config;
    jest
      .spyOn(FakeOperator.prototype, 'publishQuiz')
      .mockRejectedValue(new Error('interrupted'));
    await expect(seedEmptyDatabase(databaseUrl)).rejects.toThrow('interrupted');

    await seedEmptyDatabase(databaseUrl);

    expect(console.warn).toHaveBeenCalledWith(
      expect.stringContaining('npm run dev:reset'),
    );
  },
  SEEDING_TIMEOUT_MS,
);
