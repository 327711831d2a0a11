import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {FlatList, RefreshControl} from 'react-native';
import {TEST_CARDS} from '../../../dev/testCredentials';
import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {
  addMoneyByCard,
  expectText,
  fillField,
  openTab,
  pressButton,
  selectOption,
  swipeCard,
} from '../../../dev/testing/app/userActions';
import {getChildOverview} from '../../../dev/testing/features/accounts';
import {
  saveAllowance,
  WEEKDAYS,
} from '../../../dev/testing/features/allowances';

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

test('moving money back asks first and shows a receipt', async () => {
  await app.launchAs(family.parent);
  await pressButton('Kabir');
  await pressButton('Move money back');

  await fillField('Amount', '30');
  await pressButton('Move to my wallet');
  await pressButton('Yes, move it back');

  await expectText('₹30 moved back from Kabir');
  expect(await family.child.getBalance()).toBe(50_00);
});

describe('Approvals', () => {
  beforeEach(async () => {
    await family.child.post('/money-requests', {
      amountPaise: 40_00,
      reason: 'Bus fare',
    });
    await app.launchAs(family.parent);
    await openTab('Approvals');
  });

  test('approving a request pays it', async () => {
    await pressButton('Approve: Bus fare');

    await expectText("You're all caught up");
    expect(await family.child.getBalance()).toBe(120_00);
  });

  test('a swipe to the right approves', async () => {
    await swipeCard('Bus fare', 120);

    await expectText("You're all caught up");
    expect(await family.child.getBalance()).toBe(120_00);
  });

  test('a swipe to the left asks before it rejects', async () => {
    await swipeCard('Bus fare', -120);

    await expectText('Say no to this?');
  });

  test('rejecting a request pays nothing', async () => {
    await pressButton('Reject: Bus fare');
    await pressButton('Reject and tell them');

    await expectText("You're all caught up");
    expect(await family.child.getBalance()).toBe(80_00);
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

    await selectOption('Reward');

    await expectText('Try another filter.');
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

  await waitFor(() => expect(countRows()).toBe(51));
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

describe('pocket money', () => {
  test('the editor saves the amount, the weekday and the savings share', async () => {
    await app.launchAs(family.parent);
    await pressButton('Set up weekly pocket money');

    await selectOption('₹50');
    await selectOption('Fri');
    await pressButton('Save more');
    await pressButton('Save');

    await expectText('₹50 pocket money on Fri, 5 Mar');
    expect((await getChildOverview(family)).allowance.savingsPercent).toBe(5);
  });

  test('a skipped run opens from the inbox and can be paid', async () => {
    await saveAllowance(family, {
      amountPaise: 200_00,
      weekday: WEEKDAYS.monday,
    });
    await family.parent.setBalance(500_00);
    await app.launchAs(family.parent);
    await pressButton(/^Inbox/);
    await pressButton(/pocket money was skipped/);

    await pressButton('Pay now');

    await expectText('Paid later');
    expect(await family.child.getBalance()).toBe(280_00);
  });
});

test('marking the inbox as read clears its count', async () => {
  await app.launchAs(family.parent);
  await pressButton('Inbox, 1 unread');

  await pressButton('Mark all as read');
  app.pressBack();

  expect(await screen.findByLabelText('Inbox, 0 unread')).toBeOnTheScreen();
});
