import {DAY_MS} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {listTablesContaining} from '../../../../dev/testing/databaseSearch';
import {
  getChildOverview,
  listItems,
} from '../../../../dev/testing/features/accounts';
import {CardEventClient} from '../../../../dev/testing/features/cards';
import {
  CASH_ENTRY,
  createCashEntry,
} from '../../../../dev/testing/features/cash';
import {TUESDAY} from '../../../../dev/testing/features/dates';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

let family;
let child;

beforeEach(async () => {
  family = await server.createFamily({childBalancePaise: 500_00});
  ({child} = family);
});

test("counts in the week's totals, and in neither the balance nor the limits", async () => {
  await createCashEntry(child);
  await createCashEntry(child, {direction: 'in', amountPaise: 100_00});

  expect(await getChildOverview(family)).toMatchObject({
    account: {balancePaise: 500_00},
    dailyCapUsedPaise: 0,
    weekTotals: {
      earnedPaise: 100_00,
      cashEarnedPaise: 100_00,
      spentPaise: 40_00,
      cashSpentPaise: 40_00,
    },
  });
});

test('a cash-machine withdrawal counts toward the limits and not as spent', async () => {
  await new CardEventClient(server).makePayment(child, 200_00, {
    merchantCategoryCode: '6011',
  });

  expect(await getChildOverview(family)).toMatchObject({
    dailyCapUsedPaise: 200_00,
    weekTotals: {spentPaise: 0, cashWithdrawnPaise: 200_00},
  });
});

test.each([
  ['2027-01-28', 422],
  ['2027-01-29', 200],
  [TUESDAY, 422],
])('the date %s gets %i on 1 March', async (occurredOn, expected) => {
  expect(
    (await child.post('/cash-entries', {...CASH_ENTRY, occurredOn})).status,
  ).toBe(expected);
});

test('a day takes 50 entries', async () => {
  for (let index = 0; index < 50; index++) {
    await createCashEntry(child);
  }

  expect((await child.post('/cash-entries', CASH_ENTRY)).body.code).toBe(
    'count_limit_reached',
  );
});

test('an edit moves the entry to its new day', async () => {
  const {id} = await createCashEntry(child);

  await child.put(`/cash-entries/${id}`, {
    ...CASH_ENTRY,
    occurredOn: '2027-02-28',
  });

  expect(await listItems(child, '/activity?date=2027-02-28')).toMatchObject([
    {id},
  ]);
});

test('an entry older than 31 days can be corrected on its own date', async () => {
  const {id} = await createCashEntry(child);
  server.clock.advanceTime(40 * DAY_MS);

  const {body} = await child.put(`/cash-entries/${id}`, {
    ...CASH_ENTRY,
    amountPaise: 4_00,
  });

  expect(body.amountPaise).toBe(4_00);
});

test('a deleted entry leaves the totals', async () => {
  await child.delete(`/cash-entries/${(await createCashEntry(child)).id}`);

  expect((await getChildOverview(family)).weekTotals.spentPaise).toBe(0);
});

test('deleting the child erases their entries', async () => {
  await createCashEntry(child, {note: 'SAMOSA'});
  await child.setBalance(0);

  await requireSuccess(family.parent.delete(`/children/${child.id}`));

  expect(await listTablesContaining(server.context.database, 'SAMOSA')).toEqual(
    [],
  );
});
