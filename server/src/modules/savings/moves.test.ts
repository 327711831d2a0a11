import {addChild} from '../../../../dev/client/testFamilies';
import {countStatuses} from '../../../../dev/testing/concurrentRequests';
import {
  listLedgerEntries,
  setAccountStatus,
} from '../../../../dev/testing/features/accounts';
import {saveAllowance} from '../../../../dev/testing/features/allowances';
import {CardEventClient} from '../../../../dev/testing/features/cards';
import {
  createJar,
  depositIntoJar,
  listJars,
  withdrawFromJar,
} from '../../../../dev/testing/features/savings';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
const issuer = new CardEventClient(server);

test('deposits into a jar with no target', async () => {
  const {child} = await server.createFamily({childBalancePaise: 100_00});
  const jar = await createJar(child);

  const updatedJar = await depositIntoJar(child, jar, 10_00);

  expect(updatedJar).toMatchObject({balancePaise: 10_00, targetPaise: null});
  expect(await child.getBalance()).toBe(90_00);
});

test('lets a jar exceed its target', async () => {
  const {child} = await server.createFamily({childBalancePaise: 200_00});
  const jar = await createJar(child, {targetPaise: 100_00});
  await depositIntoJar(child, jar, 90_00);

  const updatedJar = await depositIntoJar(child, jar, 20_00);

  expect(updatedJar.balancePaise).toBe(110_00);
});

test.each(['deposits', 'withdrawals'])(
  'refuses %s above the balance of their source',
  async route => {
    const {child} = await server.createFamily({childBalancePaise: 100_00});
    const jar = await depositIntoJar(child, await createJar(child), 50_00);

    const response = await child.post(`/savings-jars/${jar.id}/${route}`, {
      amountPaise: 50_01,
    });

    expect(response).toMatchObject({
      status: 422,
      body: {code: 'insufficient_balance'},
    });
  },
);

test('empties a jar once when parent and child withdraw concurrently', async () => {
  const {parent, child} = await server.createFamily({childBalancePaise: 50_00});
  const jar = await depositIntoJar(child, await createJar(child), 50_00);

  const responses = await Promise.all(
    [parent, child].map(member =>
      member.post(`/savings-jars/${jar.id}/withdrawals`, {amountPaise: 50_00}),
    ),
  );

  expect(countStatuses(responses)).toEqual({200: 1, 422: 1});
  expect(await child.getBalance()).toBe(50_00);
});

test('refuses a deposit into a closed jar', async () => {
  const {child} = await server.createFamily({childBalancePaise: 100_00});
  const jar = await createJar(child);
  await child.post(`/savings-jars/${jar.id}/close`);

  const response = await child.post(`/savings-jars/${jar.id}/deposits`, {
    amountPaise: 10_00,
  });

  expect(response.status).toBe(404);
});

test('moves money in and out of a jar while the account is frozen', async () => {
  const {parent, child} = await server.createFamily({
    childBalancePaise: 100_00,
  });
  const jar = await createJar(child);
  await setAccountStatus({parent, child}, 'frozen');

  await depositIntoJar(child, jar, 50_00);
  await withdrawFromJar(child, jar, 20_00);

  expect(await listLedgerEntries(child, {savingsJarId: jar.id})).toMatchObject([
    {amountPaise: -20_00, balanceAfterPaise: 30_00},
    {amountPaise: 50_00, balanceAfterPaise: 50_00},
  ]);
});

test('declines a card payment that only jar money would cover', async () => {
  const {child} = await server.createFamily({childBalancePaise: 100_00});
  await depositIntoJar(child, await createJar(child), 80_00);

  const payment = await issuer.authorizePayment(child, 50_00);

  expect(payment.declineReason).toBe('Not enough balance');
});

test.each([
  {enabled: true, expectedPaise: 25_00},
  {enabled: false, expectedPaise: 0},
])(
  'reports a share of $expectedPaise paise on the primary jar when enabled is $enabled',
  async ({enabled, expectedPaise}) => {
    const family = await server.createFamily();
    await createJar(family.child);

    await saveAllowance(family, {
      amountPaise: 100_00,
      savingsPercent: 25,
      enabled,
    });

    expect(await listJars(family)).toMatchObject([
      {isPrimary: true, allowanceSharePaise: expectedPaise},
      {isPrimary: false, allowanceSharePaise: 0},
    ]);
  },
);

describe('a transfer between jars', () => {
  async function transferToJarOf(getOwner) {
    const family = await server.createFamily({childBalancePaise: 100_00});
    const source = await depositIntoJar(
      family.child,
      await createJar(family.child),
      100_00,
    );
    const destination = await createJar(await getOwner(family));
    const {status} = await family.parent.post(
      `/savings-jars/${source.id}/transfers`,
      {destinationJarId: destination.id, amountPaise: 30_00},
    );
    return {
      status,
      balances: (await listJars(family)).map(jar => jar.balancePaise),
    };
  }

  test('moves the money in one step', async () => {
    expect((await transferToJarOf(family => family.child)).balances).toEqual([
      0, 70_00, 30_00,
    ]);
  });

  test("cannot reach a sibling's jar", async () => {
    expect(
      (await transferToJarOf(family => addChild(family.parent))).status,
    ).toBe(404);
  });
});
