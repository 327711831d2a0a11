import {countStatuses} from '../../../../dev/testing/concurrentRequests';
import {
  listLedgerEntries,
  setAccountStatus,
} from '../../../../dev/testing/features/accounts';
import {saveAllowance} from '../../../../dev/testing/features/allowances';
import {CardEventClient} from '../../../../dev/testing/features/cards';
import {buildInstant, TUESDAY} from '../../../../dev/testing/features/dates';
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
  {date: '2027-03-28', expectedPaise: 70_00},
  {date: '2027-03-29', expectedPaise: 20_00},
])(
  'reports the net deposits of the 28 days up to $date',
  async ({date, expectedPaise}) => {
    const {parent, child} = await server.createFamily({
      childBalancePaise: 100_00,
    });
    const jar = await createJar(child, {isPrimary: true});
    await depositIntoJar(child, jar, 50_00);
    server.clock.setTime(buildInstant(TUESDAY));
    await depositIntoJar(child, jar, 30_00);
    await withdrawFromJar(child, jar, 10_00);
    server.clock.setTime(buildInstant(date));

    const [primaryJar] = await listJars({parent, child});

    expect(primaryJar?.recentNetDepositsPaise).toBe(expectedPaise);
  },
);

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
