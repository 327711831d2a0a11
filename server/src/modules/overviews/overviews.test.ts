import pg from 'pg';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {addChild, signIn} from '../../../../dev/client/testFamilies';
import {flushEventBus} from '../../../../dev/testing/eventStreamReader';
import {CardEventClient} from '../../../../dev/testing/features/cards';
import {
  createJar,
  depositIntoJar,
  withdrawFromJar,
} from '../../../../dev/testing/features/savings';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
const issuer = new CardEventClient(server);

test('has no user or account before joining a family', async () => {
  const client = await signIn(server.url, '9876543210');

  expect((await client.get('/me')).body).toMatchObject({
    phone: '+919876543210',
    user: null,
    account: null,
  });
});

test("lists the parent's children in joining order, each with their own figures", async () => {
  const {parent, child} = await server.createFamily({
    childBalancePaise: 100_00,
  });
  await addChild(parent, {name: 'Anaya'});
  await issuer.makePayment(child, 30_00);

  expect((await parent.getMe()).parentOverview?.children).toMatchObject([
    {
      user: {name: 'Kabir'},
      account: {balancePaise: 70_00},
      weekTotals: {spentPaise: 30_00},
    },
    {
      user: {name: 'Anaya'},
      account: {balancePaise: 0},
      weekTotals: {spentPaise: 0},
    },
  ]);
});

test('nets returns and withdrawals in the weekly totals', async () => {
  const {parent, child} = await server.createFamily({
    walletBalancePaise: 500_00,
  });
  const jar = await createJar(child);
  await parent.post('/transfers', {childUserId: child.id, amountPaise: 200_00});
  await parent.post('/return-transfers', {
    childUserId: child.id,
    amountPaise: 50_00,
  });
  await depositIntoJar(child, jar, 40_00);
  await withdrawFromJar(child, jar, 15_00);

  expect((await child.getMe()).childOverview?.weekTotals).toMatchObject({
    earnedPaise: 150_00,
    savedPaise: 25_00,
    spentPaise: 0,
  });
});

test('omits balance adjustments and declined payments from the weekly totals', async () => {
  const {child} = await server.createFamily({childBalancePaise: 10_00});
  await issuer.makePayment(child, 30_00);

  expect((await child.getMe()).childOverview?.weekTotals).toMatchObject({
    earnedPaise: 0,
    savedPaise: 0,
    spentPaise: 0,
  });
});

test.each([
  {now: '2027-03-07T23:59:59+05:30', spentPaise: 30_00},
  {now: '2027-03-08T00:00:00+05:30', spentPaise: 0},
])(
  'counts a week from Monday in India: $spentPaise paise at $now',
  async ({now, spentPaise}) => {
    const {child} = await server.createFamily({childBalancePaise: 100_00});
    await issuer.makePayment(child, 30_00);

    server.clock.setTime(now);

    expect((await child.getMe()).childOverview?.weekTotals.spentPaise).toBe(
      spentPaise,
    );
  },
);

test("shows a child neither the wallet, the parent's number nor a sibling", async () => {
  const {parent, child} = await server.createFamily({
    walletBalancePaise: 1_87_654_33,
  });
  const sibling = await addChild(parent, {name: 'Anaya'});
  await requireSuccess(
    parent.post('/transfers', {childUserId: child.id, amountPaise: 1}),
  );

  const responseJson = JSON.stringify(await child.getMe());

  for (const text of ['18765432', parent.phone, sibling.id, 'Anaya']) {
    expect(responseJson).not.toContain(text);
  }
});

test("a parent's Home takes as many statements for ten children as for one", async () => {
  const {parent} = await server.createFamily();
  async function countHomeStatements() {
    await flushEventBus(server.context);
    const query = jest.spyOn(pg.Client.prototype, 'query');
    await parent.getMe();
    // The LISTEN connection's heartbeat has no `text`.
    const statementCount = query.mock.calls.filter(
      ([config]) => config.text,
    ).length;
    query.mockRestore();
    return statementCount;
  }
  const expectedCount = await countHomeStatements();

  await Promise.all(Array.from({length: 9}, () => addChild(parent)));

  expect(await countHomeStatements()).toBe(expectedCount);
});
