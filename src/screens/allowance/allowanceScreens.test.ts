import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {
  expectText,
  pressButton,
  selectOption,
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
