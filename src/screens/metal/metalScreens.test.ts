import {screen} from '@testing-library/react-native';
import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {
  expectText,
  fillField,
  openTab,
  pressButton,
  selectOption,
} from '../../../dev/testing/app/userActions';
import {
  getGoldMilligrams,
  MetalTradeClient,
} from '../../../dev/testing/features/metals';

const app = setUpTestApp();
const metals = new MetalTradeClient(app.server);
let parent;
let child;

beforeAll(() => app.server.operator.publishPrices());

beforeEach(async () => {
  ({parent, child} = await app.server.createFamily({
    walletBalancePaise: 1_000_00,
    childBalancePaise: 300_00,
    childAge: 11,
  }));
});

test('a purchase shows its quantity, GST, total and resale value before confirming', async () => {
  await app.launchAs(parent);
  await openTab('Locker');
  await pressButton('Buy gold');

  await fillField('Amount', '700');

  for (const text of [/^0\.10* g$/, '₹21', '₹721', '₹679']) {
    await expectText(text);
  }
});

test('the whole holding can be sold', async () => {
  await metals.completeTrade(
    parent,
    {side: 'buy', milligrams: 123},
    app.server.operator.prices.gold,
  );
  await app.launchAs(parent);
  await openTab('Locker');
  await pressButton('Sell gold');

  await pressButton('Use all 0.123 g');
  await pressButton('Continue');
  await pressButton('Confirm sale');

  await expectText('Order to sell 0.123 g of gold');
  expect(await getGoldMilligrams(parent)).toBe(0);
});

test('a child under 13 sends a trade to the parent', async () => {
  await app.launchAs(child);
  await openTab('Save');
  await pressButton(/^Buy or sell/);
  await pressButton('Buy gold');

  await selectOption('₹50');
  await pressButton('Continue');
  await pressButton('Ask my parent');

  await expectText('Sent to your parent');
});

test('a parent confirms a child’s request from the child’s balance', async () => {
  await metals.placeOrder(
    child,
    {side: 'buy', amountPaise: 100_00},
    app.server.operator.prices.gold,
  );
  await app.launchAs(parent);
  await openTab('Approvals');

  await pressButton('See price');
  await pressButton('Continue');
  await pressButton('Confirm purchase');

  await expectText('Order to buy 0.014 g of gold');
  expect(await child.getBalance()).toBe(197_00);
});

test('trading is off without a fresh price', async () => {
  app.server.clock.advanceTime(6 * 60_000);
  await app.launchAs(parent);

  await openTab('Locker');

  await expectText(/trading is paused/);
  expect(screen.getByRole('button', {name: 'Buy gold'})).toBeDisabled();
});
