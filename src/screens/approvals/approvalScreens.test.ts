import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {
  expectText,
  openTab,
  pressButton,
  swipeCard,
} from '../../../dev/testing/app/userActions';

const app = setUpTestApp();
let family;

beforeEach(async () => {
  family = await app.server.createFamily({
    walletBalancePaise: 100_00,
    childBalancePaise: 80_00,
  });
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

    await expectText('Say no to Kabir?');
  });

  test('rejecting a request pays nothing', async () => {
    await pressButton('Reject: Bus fare');
    await pressButton('Reject and tell them');

    await expectText("You're all caught up");
    expect(await family.child.getBalance()).toBe(80_00);
  });
});
