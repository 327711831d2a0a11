import {waitFor} from '@testing-library/react-native';
import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {
  expectText,
  fillField,
  pressButton,
  selectOption,
} from '../../../dev/testing/app/userActions';
import {listApprovals} from '../../../dev/testing/features/accounts';

const app = setUpTestApp();
let family;

beforeEach(async () => {
  family = await app.server.createFamily({
    walletBalancePaise: 100_00,
    childBalancePaise: 80_00,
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

describe('money requests', () => {
  test('a new request shows on Home', async () => {
    await app.launchAs(family.child);
    await pressButton('Ask for money');

    await selectOption('₹50');
    await fillField("What's it for?", 'Bus fare');
    await pressButton('Ask Priya');

    await expectText('You asked for ₹50');
  });

  test('a cancelled request leaves Approvals', async () => {
    await family.child.post('/money-requests', {
      amountPaise: 50_00,
      reason: 'Bus fare',
    });
    await app.launchAs(family.child);

    await pressButton('Cancel: You asked for ₹50');

    await waitFor(async () =>
      expect(await listApprovals(family.parent)).toEqual([]),
    );
  });
});
