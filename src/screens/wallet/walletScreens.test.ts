import {MINUTE_MS} from '@potli/common';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, RefreshControl} from 'react-native';
import {TEST_CARDS} from '../../../dev/testCredentials';
import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {
  addMoneyByCard,
  expectText,
  fillField,
  openSettings,
  pressButton,
  selectOption,
} from '../../../dev/testing/app/userActions';
import {saveAllowance} from '../../../dev/testing/features/allowances';
import {saveCard} from '../../../dev/testing/features/wallet';

const app = setUpTestApp();
let family;

beforeEach(async () => {
  family = await app.server.createFamily({
    walletBalancePaise: 100_00,
    childBalancePaise: 80_00,
  });
});

describe('Add Money', () => {
  test('a declined card says that nothing was charged, and keeps the form', async () => {
    await app.launchAs(family.parent);

    await addMoneyByCard('200', TEST_CARDS.fails.number);

    await expectText('Payment not completed, nothing was charged');
    expect(screen.getByLabelText('Card number')).toHaveDisplayValue(
      '4000 0000 0000 0002',
    );
  });

  test('opens with the shortfall of a transfer', async () => {
    await app.launchAs(family.parent);
    await pressButton('Send Money to Kabir');
    await fillField('Amount', '350');

    await pressButton('Add ₹250');

    expect(await screen.findByDisplayValue('250')).toBeOnTheScreen();
  });
});

test('pulling Home down refreshes it', async () => {
  app.network.setFault('GET /events', 'holdResponse');
  await app.launchAs(family.parent);
  await family.parent.setBalance(700_00);

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await waitFor(() =>
    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(
      false,
    ),
  );
  expect(screen.getByText('₹700')).toBeOnTheScreen();
});

test('a repeat top-up needs only the amount and the CVV', async () => {
  await saveCard(family.parent);
  await app.launchAs(family.parent);
  await pressButton('Add Money');
  await expectText('Automatic top-up');

  await selectOption('₹500');
  await pressButton('Continue to pay');
  await fillField('CVV', '123');
  await pressButton('Pay ₹500');

  await expectText('₹610');
});

test('after ten minutes, a pending top-up no longer blocks another', async () => {
  await app.launchAs(family.parent);
  await addMoneyByCard('200', TEST_CARDS.timesOut.number);
  await expectText(/^Pending\. /);
  app.server.clock.advanceTime(11 * MINUTE_MS);
  app.restartApp();
  await app.waitForEventStream();

  await pressButton('Add Money');
  await pressButton('Pay again anyway');

  expect(screen.getByRole('button', {name: 'Continue to pay'})).toBeEnabled();
});

test('a withdrawal warns that the next payday would be short', async () => {
  await saveAllowance(family);
  await app.launchAs(family.parent);
  await openSettings();
  await pressButton('Wallet');
  await pressButton('Take money out');

  await fillField('Amount', '30');
  await pressButton('Continue');

  await expectText('Pocket money on Tue, 2 Mar would be ₹30 short.');
});

test('screenshots are blocked while the card sheet is open, and not afterwards', async () => {
  await app.launchAs(family.parent);
  await addMoneyByCard('200', TEST_CARDS.fails.number);
  expect(app.device.isScreenProtected).toBe(true);

  await pressButton('Close');

  await waitFor(() => expect(app.device.isScreenProtected).toBe(false));
});

test("a field's error is announced", async () => {
  await app.launchAs(family.parent);
  await pressButton('Add Money');

  await pressButton('Continue to pay');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Enter an amount',
    ),
  );
});
