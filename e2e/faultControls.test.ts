import type {Locator} from '@playwright/test';
import type {TestFamily} from '../dev/client/testFamilies';
import {getPhone, getPhoneControls} from './support/controlPage';
import {expect, test} from './support/fixtures';
import {addMoney, sendMoney, signIn} from './support/flows';

let family: TestFamily;

test.use({viewport: {width: 1800, height: 1100}, hasTouch: true});

test.beforeEach(async ({page, server}) => {
  family = await server.createFamily({
    walletBalancePaise: 500_00,
    childBalancePaise: 200_00,
  });
  await page.goto('/');
});

test('a slow phone that loses a response still shows one receipt', async ({
  page,
}) => {
  const phone = getPhone(page, 'parent');
  const controls = getPhoneControls(page, 'parent');
  await signIn(phone, family.parent.phone);
  await phone.getTab('Home').waitFor();
  await controls.getByLabel('Slow network').check();
  await controls.getByLabel('Lose the next response').check();

  await sendMoney(phone, '50');

  await expect(phone.getText(/^Pending: checking/)).toBeVisible();
  await expect(phone.getText('₹50 sent to Kabir')).toBeVisible();
});

test('a top-up stays pending while the payment gateway is down', async ({
  page,
}) => {
  const phone = getPhone(page, 'parent');
  await signIn(phone, family.parent.phone);
  await page.getByLabel('Payment gateway down').check();

  await addMoney(phone, '100');

  await expect(phone.getText(/^Pending\. We're checking/)).toBeVisible();
});

test.describe('a ₹50 hold', () => {
  let payment: Locator;

  test.beforeEach(async ({page}) => {
    const form = page.getByRole('form', {name: 'Simulate a card payment'});
    await form.getByLabel('Rupees').fill('50');
    await form.getByLabel('Settlement').selectOption('Hold only');
    await form.getByRole('button', {name: 'Pay'}).click();
    payment = page.getByRole('group', {name: 'School canteen'});
  });

  test('can be reversed', async () => {
    await payment.getByRole('button', {name: 'Reverse'}).click();

    await expect(payment).toContainText('reversed');
  });

  test('can be captured and then refunded in part', async () => {
    await payment.getByRole('button', {name: 'Capture'}).click();
    await expect(payment).toContainText('posted');

    await payment.getByLabel('Rupees').fill('20');
    await payment.getByRole('button', {name: 'Refund'}).click();

    await expect.poll(() => family.child.getBalance()).toBe(170_00);
  });
});

test("pressing the third phone's system alert opens its subject", async ({
  page,
}) => {
  await page.getByLabel('Third phone', {exact: true}).check();
  const phone = getPhone(page, 'third');
  const controls = getPhoneControls(page, 'third');
  await signIn(phone, family.parent.phone);
  await phone.tapButton('Turn on alerts');
  await controls.getByLabel('App closed').check();
  await family.child.post('/money-requests', {
    amountPaise: 40_00,
    reason: 'Bus',
  });

  await controls.getByText('System alerts (1)').click();
  await controls.getByRole('button', {name: /₹40/}).click();

  await expect(phone.getButton('Approve: Bus')).toBeVisible();
});
