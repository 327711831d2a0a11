import type {Budget, BudgetChange, Category} from '@potli/common';
import {requireSuccess, type ApiClient} from '../../../../dev/client/ApiClient';
import {listLedgerEntries} from '../../../../dev/testing/features/accounts';
import {CardEventClient} from '../../../../dev/testing/features/cards';
import {createCashEntry} from '../../../../dev/testing/features/cash';
import {
  buildInstant,
  NEXT_MONDAY,
} from '../../../../dev/testing/features/dates';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
const issuer = new CardEventClient(server);

const RESTAURANT = {merchantCategoryCode: '5812'};

function saveBudget(
  child: ApiClient,
  plannedPaise: BudgetChange['plannedPaise'],
) {
  return requireSuccess(child.put('/budget', {plannedPaise}));
}

async function getBudgetRow(child: ApiClient, category: Category) {
  const {categories} = await requireSuccess(child.get<Budget>('/budget'));
  return categories.find(row => row.category === category);
}

test('approves a payment above its planned amount and reports both', async () => {
  const {child} = await server.createFamily({childBalancePaise: 100_00});
  await saveBudget(child, {food: 50_00});

  await issuer.makePayment(child, 60_00, RESTAURANT);

  expect(await getBudgetRow(child, 'food')).toMatchObject({
    plannedPaise: 50_00,
    spentPaise: 60_00,
  });
});

test('carries the planned amounts, but not the spending, into the next week', async () => {
  const {child} = await server.createFamily({childBalancePaise: 100_00});
  await saveBudget(child, {food: 50_00});
  await issuer.makePayment(child, 30_00, RESTAURANT);

  server.clock.setTime(buildInstant(NEXT_MONDAY));

  expect(await getBudgetRow(child, 'food')).toMatchObject({
    plannedPaise: 50_00,
    spentPaise: 0,
  });
});

test('removes the planned amount of an omitted category', async () => {
  const {child} = await server.createFamily();
  await saveBudget(child, {food: 50_00});

  await saveBudget(child, {travel: 20_00});

  expect(await getBudgetRow(child, 'food')).toMatchObject({plannedPaise: null});
});

test('moves a payment and its refunds to the category that the child chooses', async () => {
  const {child} = await server.createFamily({childBalancePaise: 100_00});
  const payment = await issuer.makePayment(child, 60_00, RESTAURANT);
  await issuer.refundPayment(payment, 10_00);

  await child.put(`/ledger-entries/${payment.transactionId}/category`, {
    category: 'travel',
  });
  await issuer.refundPayment(payment, 5_00);

  expect(await getBudgetRow(child, 'food')).toMatchObject({spentPaise: 0});
  expect(await getBudgetRow(child, 'travel')).toMatchObject({
    spentPaise: 45_00,
  });
});

test("keeps the child's category when a pending payment is captured", async () => {
  const {child} = await server.createFamily({childBalancePaise: 100_00});
  const payment = await issuer.authorizePayment(child, 60_00, RESTAURANT);
  await child.put(`/ledger-entries/${payment.transactionId}/category`, {
    category: 'travel',
  });

  await issuer.capturePayment(payment, 60_00);

  expect(await getBudgetRow(child, 'travel')).toMatchObject({
    spentPaise: 60_00,
  });
});

test('refuses a category for an entry that is not a card payment', async () => {
  const {child} = await server.createFamily({childBalancePaise: 100_00});
  const [topup] = await listLedgerEntries(child);

  const response = await child.put(`/ledger-entries/${topup?.id}/category`, {
    category: 'food',
  });

  expect(response.status).toBe(404);
});

test("compares last week with last week's plan", async () => {
  const {child} = await server.createFamily();
  await child.put('/budget', {plannedPaise: {food: 100_00}});
  await createCashEntry(child);
  server.clock.setTime(buildInstant(NEXT_MONDAY));
  await child.put('/budget', {plannedPaise: {food: 10_00}});

  const {body} = await child.put('/budget', {plannedPaise: {food: 20_00}});

  expect(body.lastWeek).toEqual({plannedPaise: 100_00, spentPaise: 40_00});
});
