import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {
  expectText,
  openTab,
  pressButton,
  selectOption,
} from '../../../dev/testing/app/userActions';
import {sendTransfer} from '../../../dev/testing/features/accounts';

const app = setUpTestApp();
let family;

beforeEach(async () => {
  family = await app.server.createFamily({
    walletBalancePaise: 100_00,
    childBalancePaise: 80_00,
  });
});

describe('Activity', () => {
  beforeEach(async () => {
    await family.parent.post('/transfers', {
      childUserId: family.child.id,
      amountPaise: 25_00,
      note: 'Lunch',
    });
    await app.launchAs(family.parent);
    await openTab('Activity');
  });

  test('a row opens its transaction', async () => {
    await pressButton('To Kabir');

    await expectText('Lunch');
    expect(screen.getByText('₹75')).toBeOnTheScreen();
  });

  test('a filter leaves only its kind', async () => {
    await expectText('To Kabir');

    await selectOption('Money added');

    await expectText('+₹100');
    expect(screen.queryByText('To Kabir')).toBeNull();
  });

  test('a filter that matches nothing says so', async () => {
    await selectOption('Reward');

    await expectText('Nothing found');
  });
});

test('Activity loads its second page at the end of the list', async () => {
  for (let rupees = 101; rupees <= 150; rupees++) {
    await family.parent.setBalance(rupees * 100);
  }
  await app.launchAs(family.parent);
  await openTab('Activity');
  const countRows = () => screen.UNSAFE_getByType(FlatList).props.data.length;
  await waitFor(() => expect(countRows()).toBe(50));

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  await waitFor(() => expect(countRows()).toBe(52));
});

test('a transfer can be sent again with its amount and note', async () => {
  await sendTransfer(family, 12_00, 'Ice cream');
  await app.launchAs(family.parent);
  await openTab('Activity');
  await pressButton(/Ice cream/);

  await pressButton('Send again');
  await pressButton('Send ₹12');

  await expectText('₹12 sent to Kabir');
  expect(app.device.hapticCount).toBe(1);
});
