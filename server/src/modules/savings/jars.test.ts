import {getChildOverview} from '../../../../dev/testing/features/accounts';
import {
  createJar,
  depositIntoJar,
  listJars,
  updateJar,
  withdrawFromJar,
} from '../../../../dev/testing/features/savings';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

test('gives a new child one primary jar with no target', async () => {
  const family = await server.createFamily();

  const jars = await listJars(family);

  expect(jars).toMatchObject([
    {
      goalName: 'My savings',
      isPrimary: true,
      targetPaise: null,
      balancePaise: 0,
    },
  ]);
});

test('refuses a sixth jar and names the limit', async () => {
  const {child} = await server.createFamily();
  await Promise.all(Array.from({length: 4}, () => createJar(child)));

  const response = await child.post('/savings-jars', {goalName: 'Bat'});

  expect(response).toMatchObject({
    status: 422,
    body: {code: 'count_limit_reached', message: expect.stringContaining('5')},
  });
});

test('excludes closed jars from the limit', async () => {
  const {child} = await server.createFamily();
  await Promise.all(Array.from({length: 3}, () => createJar(child)));
  const fifthJar = await createJar(child);
  await child.post(`/savings-jars/${fifthJar.id}/close`);

  const response = await child.post('/savings-jars', {goalName: 'Bat'});

  expect(response.status).toBe(200);
});

test('keeps exactly one primary jar when another is made primary', async () => {
  const family = await server.createFamily();
  const jar = await createJar(family.child);

  await updateJar(family.child, jar, {isPrimary: true});

  expect(await listJars(family)).toMatchObject([
    {id: jar.id, isPrimary: true},
    {goalName: 'My savings', isPrimary: false},
  ]);
});

test('ignores isPrimary false on the primary jar', async () => {
  const {child} = await server.createFamily();
  const jar = await createJar(child, {isPrimary: true});

  const updatedJar = await updateJar(child, jar, {isPrimary: false});

  expect(updatedJar.isPrimary).toBe(true);
});

test.each([
  {name: 'keeps an omitted target', targetPaise: undefined, expected: 100_00},
  {name: 'removes a null target', targetPaise: null, expected: null},
])('$name', async ({targetPaise, expected}) => {
  const {child} = await server.createFamily();
  const jar = await createJar(child, {targetPaise: 100_00});

  const updatedJar = await updateJar(child, jar, {targetPaise});

  expect(updatedJar.targetPaise).toBe(expected);
});

test("returns a closed jar's money to the child's account", async () => {
  const family = await server.createFamily({childBalancePaise: 100_00});
  const jar = await createJar(family.child);
  await depositIntoJar(family.child, jar, 60_00);

  await family.child.post(`/savings-jars/${jar.id}/close`);

  expect(await getChildOverview(family)).toMatchObject({
    account: {balancePaise: 100_00},
    savingsJars: [{goalName: 'My savings'}],
  });
});

test('refuses to close the primary jar', async () => {
  const {child} = await server.createFamily();
  const jar = await createJar(child, {isPrimary: true});

  const response = await child.post(`/savings-jars/${jar.id}/close`);

  expect(response).toMatchObject({
    status: 422,
    body: {code: 'deletion_blocked'},
  });
});

test.each([
  {actor: 'child', recipient: 'parent'},
  {actor: 'parent', recipient: 'child'},
] as const)(
  'notifies the $recipient of each jar operation by the $actor',
  async ({actor, recipient}) => {
    const family = await server.createFamily({childBalancePaise: 100_00});
    const member = family[actor];

    const jar = await createJar(member, {childUserId: family.child.id});
    await updateJar(member, jar, {icon: 'bike'});
    await depositIntoJar(member, jar, 30_00);
    await withdrawFromJar(member, jar, 30_00);
    await member.post(`/savings-jars/${jar.id}/close`);

    const {unreadNotifications} = await family[recipient].getMe();
    expect(unreadNotifications.slice(0, 5).map(({kind}) => kind)).toEqual([
      'jar_closed',
      'jar_withdrawn',
      'jar_deposited',
      'jar_updated',
      'jar_created',
    ]);
  },
);

test.each([
  [0, true],
  [1, false],
])(
  'with %i paise in the default jar, the first goal has isPrimary %s',
  async (balancePaise, expected) => {
    const family = await server.createFamily({childBalancePaise: 1});
    if (balancePaise > 0) {
      await depositIntoJar(
        family.child,
        (await listJars(family))[0],
        balancePaise,
      );
    }

    expect(
      (await createJar(family.child, {targetPaise: 100_00})).isPrimary,
    ).toBe(expected);
  },
);

test('closes the primary jar in favour of the chosen one', async () => {
  const family = await server.createFamily();
  const [primaryJar] = await listJars(family);
  const {id} = await createJar(family.child);

  await family.child.post(`/savings-jars/${primaryJar.id}/close`, {
    nextPrimaryJarId: id,
  });

  expect(await listJars(family)).toMatchObject([{id, isPrimary: true}]);
});
