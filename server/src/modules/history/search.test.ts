import {
  listItems,
  listLedgerEntries,
  sendTransfer,
} from '../../../../dev/testing/features/accounts';
import {CardEventClient} from '../../../../dev/testing/features/cards';
import {createCashEntry} from '../../../../dev/testing/features/cash';
import {
  approveTask,
  createSubmittedTask,
} from '../../../../dev/testing/features/tasks';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
const issuer = new CardEventClient(server);

let family;

beforeEach(async () => {
  family = await server.createFamily({walletBalancePaise: 2_000_00});
  await sendTransfer(family, 1_500_00, '50% for the_trip');
  await createCashEntry(family.child, {note: 'समोसा'});
  await issuer.makePayment(family.child, 120_50, {merchantName: 'CAFÉ Москва'});
  await approveTask(family, await createSubmittedTask(family));
});

async function listAmounts(query: Record<string, string>) {
  return (
    await listItems(family.parent, `/activity?${new URLSearchParams(query)}`)
  ).map(item => Math.abs(item.amountPaise));
}

test.each([
  ['cafe', [120_50]],
  ['москва', [120_50]],
  ['समोस', [40_00]],
  ['WATER  the', [20_00]],
  ['₹1,500', [1_500_00]],
  ['१२०.५', [120_50]],
  ['%', [1_500_00]],
  ['_', [1_500_00]],
  ['c_fe', []],
  ["' or true --\\", []],
])('the search %j finds %j', async (search, expected) => {
  expect(await listAmounts({search})).toEqual(expected);
});

test("the family's activity lists the wallet, the card and cash, with a transfer once", async () => {
  expect(await listAmounts({})).toEqual([
    20_00, 120_50, 40_00, 1_500_00, 2_000_00,
  ]);
});

test("the family's activity for one child keeps their card payments", async () => {
  expect(await listAmounts({childUserId: family.child.id})).toEqual([
    20_00, 120_50, 40_00, 1_500_00,
  ]);
});

test('pages of two list every row of both sources once', async () => {
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const {body} = await family.parent.get(
      `/activity?limit=2&cursor=${cursor}`,
    );
    ids.push(...body.items.map(({id}) => id));
    cursor = body.nextCursor;
  }

  expect(ids).toEqual(
    (await listItems(family.parent, '/activity')).map(({id}) => id),
  );
});

test("an account's history can be searched, and holds no cash", async () => {
  expect(await listLedgerEntries(family.child, {search: 'स'})).toEqual([]);
  expect(await listLedgerEntries(family.child, {search: 'café'})).toHaveLength(
    1,
  );
});
