import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {TEST_CARDS} from '../../../dev/testCredentials';
import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {
  addMoneyByCard,
  expectText,
  fillField,
  pressButton,
} from '../../../dev/testing/app/userActions';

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
