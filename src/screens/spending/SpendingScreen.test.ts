import {screen, waitFor} from '@testing-library/react-native';
import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {
  expectText,
  fillField,
  openTab,
  pressButton,
  selectOption,
} from '../../../dev/testing/app/userActions';
import {CardEventClient, saveLimits} from '../../../dev/testing/features/cards';

const RESTAURANT_CATEGORY_CODE = '5812';

const app = setUpTestApp();
const cards = new CardEventClient(app.server);
let parent;
let child;

beforeEach(async () => {
  ({parent, child} = await app.server.createFamily({
    childBalancePaise: 500_00,
  }));
  await cards.makePayment(child, 120_00, {
    merchantName: 'Sagar Cafe',
    merchantCategoryCode: RESTAURANT_CATEGORY_CODE,
  });
  await app.launchAs(child);
  await openTab('Spend');
});

test('the calendar totals each day’s money in and out', async () => {
  await pressButton('Show calendar');

  expect(
    await screen.findByLabelText(/^Mon, 1 Mar: .* ₹120 out/),
  ).toBeOnTheScreen();
});

test('a plan shows what is left in its category', async () => {
  await selectOption('Plan');
  await pressButton('Make a plan');

  await fillField('Food', '150');
  await pressButton('Save plan');

  await expectText('₹30 left of ₹150');
});

test('insights chart the week’s spending', async () => {
  await selectOption('Insights');

  expect(
    await screen.findByLabelText('Chart of ₹120 spent, by category'),
  ).toBeOnTheScreen();
});

test('a payment’s category can be changed', async () => {
  await pressButton('Sagar Cafe');

  await selectOption('Fun');

  expect(
    await screen.findByRole('radio', {name: 'Fun', checked: true}),
  ).toBeOnTheScreen();
});

describe('a payment that the per-payment limit declined', () => {
  beforeEach(async () => {
    await cards.makePayment(child, 250_00, {merchantName: 'Game Store'});
    await pressButton('Game Store');
  });

  test('can be asked for in one tap', async () => {
    await pressButton('Ask to allow it once');

    await expectText("You've asked. The answer will show here.");
  });

  test('keeps its limit, and says to try again once the limit is raised', async () => {
    await saveLimits({parent, child}, {perTxnCapPaise: 2_000_00});

    await expectText(/^Try again/);
    await expectText(/The limit was ₹200 a payment/);
  });
});

test('a search narrows the history', async () => {
  await fillField('Search', 'metro');

  await expectText('Nothing found');
});

test('a month that has not begun cannot be picked', async () => {
  await pressButton('Go to a month');

  expect(screen.getByRole('radio', {name: 'Mar'})).toBeEnabled();
  expect(screen.getByRole('radio', {name: 'Apr'})).toBeDisabled();
});

test("a month's statement goes to the share sheet", async () => {
  await pressButton('Statement');
  await pressButton('Share statement');

  await waitFor(() =>
    expect(app.device.sharedFiles).toEqual([
      {
        baseName: 'potli-2027-03',
        csv: expect.stringContaining('Sagar Cafe,-120.00,380.00'),
      },
    ]),
  );
});
