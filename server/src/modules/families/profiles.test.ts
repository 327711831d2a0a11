import {DAY_MS} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {signIn} from '../../../../dev/client/testFamilies';
import {
  countStatuses,
  sendConcurrentRequests,
} from '../../../../dev/testing/concurrentRequests';
import {listTablesContaining} from '../../../../dev/testing/databaseSearch';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const PARENT_PROFILE = {name: 'Meera', dob: '1985-07-14'};
const CHILD_PROFILE = {name: 'Vihaan', dob: '2014-08-09'};

const server = setUpTestServer();

describe('creating a family', () => {
  test('makes the caller a parent with an empty wallet', async () => {
    const client = await signIn(server.url);

    await client.post('/families', PARENT_PROFILE);

    expect((await client.get('/me')).body).toMatchObject({
      user: {role: 'parent', ...PARENT_PROFILE},
      account: {type: 'parent_wallet', balancePaise: 0},
      parentOverview: {children: []},
    });
  });

  test.each([
    {age: '18 today', dob: '2009-03-01', status: 200},
    {age: 'a day under 18', dob: '2009-03-02', status: 422},
  ])('answers $status for a parent who is $age', async ({dob, status}) => {
    const client = await signIn(server.url);

    expect((await client.post('/families', {name: 'Meera', dob})).status).toBe(
      status,
    );
  });

  test('keeps a name in another script with emoji', async () => {
    const client = await signIn(server.url);

    await client.post('/families', {...PARENT_PROFILE, name: 'मीरा 🌸'});

    expect((await client.get('/me')).body).toMatchObject({
      user: {name: 'मीरा 🌸'},
    });
  });

  test('creates one family from concurrent requests', async () => {
    const client = await signIn(server.url);

    const responses = await sendConcurrentRequests(3, () =>
      client.post('/families', PARENT_PROFILE),
    );

    expect(countStatuses(responses)).toEqual({200: 1, 409: 2});
    expect(
      await server.context.database
        .selectFrom('families')
        .select('id')
        .execute(),
    ).toHaveLength(1);
  });

  test('refuses a child', async () => {
    const {child} = await server.createFamily();

    expect(await child.post('/families', PARENT_PROFILE)).toMatchObject({
      status: 409,
      body: {code: 'already_in_family'},
    });
  });
});

describe("correcting a child's details", () => {
  test('changes the name and the date of birth', async () => {
    const {parent, child} = await server.createFamily();

    await parent.put(`/children/${child.id}`, CHILD_PROFILE);

    expect((await child.getMe()).user).toMatchObject(CHILD_PROFILE);
  });

  test('leaves no copy of the previous name', async () => {
    const {parent, child} = await server.createFamily();

    await parent.put(`/children/${child.id}`, CHILD_PROFILE);

    expect(
      await listTablesContaining(server.context.database, 'Kabir'),
    ).toEqual([]);
  });

  test('is refused to the child', async () => {
    const {child} = await server.createFamily();

    expect(
      (await child.put(`/children/${child.id}`, CHILD_PROFILE)).status,
    ).toBe(403);
    expect((await child.put('/me', CHILD_PROFILE)).status).toBe(403);
  });

  test.each(['2017-03-02', '2009-03-01'])(
    'refuses %s, which is outside ages 10 to 17',
    async dob => {
      const {parent, child} = await server.createFamily();

      const response = await parent.put(`/children/${child.id}`, {
        name: 'Kabir',
        dob,
      });

      expect(response).toMatchObject({status: 422, body: {field: 'dob'}});
    },
  );

  test('accepts a child who has turned 18 since joining', async () => {
    const {parent, child} = await server.createFamily();
    server.clock.advanceTime(30 * DAY_MS);

    const response = await parent.put(`/children/${child.id}`, {
      name: 'Kabir',
      dob: '2009-03-02',
    });

    expect(response.status).toBe(200);
  });
});

describe("correcting the parent's details", () => {
  test('replaces every copy of the name', async () => {
    const {parent, child} = await server.createFamily();

    await parent.put('/me', PARENT_PROFILE);

    expect((await child.getMe()).childOverview?.parentName).toBe('Meera');
    expect(
      await listTablesContaining(server.context.database, 'Priya'),
    ).toEqual([]);
  });

  test('refuses an age under 18', async () => {
    const {parent} = await server.createFamily();

    expect(
      (await parent.put('/me', {name: 'Priya', dob: '2009-03-02'})).status,
    ).toBe(422);
  });
});

describe('freezing', () => {
  test('tells the child of each change once', async () => {
    const {parent, child} = await server.createFamily();

    for (const status of ['frozen', 'frozen', 'active']) {
      await requireSuccess(
        parent.put(`/children/${child.id}/status`, {status}),
      );
    }

    expect((await child.getMe()).unreadNotifications).toMatchObject([
      {kind: 'account_unfrozen'},
      {kind: 'account_frozen'},
    ]);
  });
});
