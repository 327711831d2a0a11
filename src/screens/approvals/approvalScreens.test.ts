import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {
  expectText,
  openTab,
  pressButton,
  swipeCard,
} from '../../../dev/testing/app/userActions';
import {createSubmittedTask} from '../../../dev/testing/features/tasks';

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

describe('three ₹20 tasks', () => {
  beforeEach(async () => {
    for (const title of ['Read', 'Sweep', 'Run']) {
      await createSubmittedTask(family, {title});
    }
    await app.launchAs(family.parent);
    await openTab('Approvals');
  });

  test('are paid with one tap', async () => {
    await pressButton("Approve all 3 of Kabir's tasks for ₹60");

    await expectText("You're all caught up");
    expect(await family.child.getBalance()).toBe(140_00);
  });

  test('offer "Add ₹10" with ₹50 in the wallet', async () => {
    await family.parent.setBalance(50_00);

    await expectText('Add ₹10');
  });
});
