import {screen} from '@testing-library/react-native';
import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {
  expectText,
  fillField,
  openTab,
  pressButton,
  selectOption,
} from '../../../dev/testing/app/userActions';
import {listItems} from '../../../dev/testing/features/accounts';
import {MetalTradeClient} from '../../../dev/testing/features/metals';

const app = setUpTestApp();
const metals = new MetalTradeClient(app.server);

describe("a teen's purchase", () => {
  let child;

  beforeEach(async () => {
    ({child} = await app.server.createFamily({childBalancePaise: 900_00}));
    await metals.publishPrice();
    await app.launchAs(child);
    await openTab('Save');
    await pressButton(/^24k gold/);
    await pressButton('Buy gold');
  });

  test('over the limit with GST is refused before it is confirmed', async () => {
    await fillField('Amount', '200');

    await expectText(
      'With GST this is ₹206, which is over the ₹200 limit for one payment.',
    );
  });

  test('is offered only amounts that work', async () => {
    await screen.findByRole('radio', {name: '₹189'});

    expect(screen.queryByRole('radio', {name: '₹200'})).toBeNull();
  });

  test('that fails changes its receipt', async () => {
    await selectOption('₹189');
    await pressButton('Continue');
    await pressButton('Confirm purchase');
    await expectText('Order to buy 0.027 g of gold');

    await metals.settleTrade(
      (await listItems(child, '/metal/trades'))[0],
      'failed',
    );

    await expectText(/^The purchase of 0.027 g of gold failed/);
  });
});

describe("a parent who reviews a child's ₹13 purchase", () => {
  let family;

  beforeEach(async () => {
    family = await app.server.createFamily({
      childBalancePaise: 20_00,
      childAge: 11,
    });
    await metals.placeOrder(family.child, {side: 'buy', amountPaise: 13_00});
    await app.launchAs(family.parent);
    await openTab('Approvals');
    await pressButton('See price');
  });

  test('sees whose money it is', () => expectText("Paid from Kabir's balance"));

  test('sees what rounding costs', () => expectText(/₹13 buys only ₹7 worth/));

  test("sees the child's shortfall", async () => {
    await family.child.setBalance(10_00);

    await expectText(/the balance is ₹3.39 short/);
  });
});
