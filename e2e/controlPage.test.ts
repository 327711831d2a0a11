import {generatePhone} from '../dev/client/testFamilies';
import {saveAllowance, WEEKDAYS} from '../dev/testing/features/allowances';
import {getPhone, getPhoneControls} from './support/controlPage';
import {expect, test} from './support/fixtures';
import {
  addMoney,
  inviteChild,
  joinFamily,
  requestOtp,
  sendMoney,
  signIn,
  signUpParent,
  submitOtp,
} from './support/flows';

test.use({viewport: {width: 1400, height: 960}, hasTouch: true});

test.beforeEach(async ({page}) => {
  await page.goto('/');
});

test('a new family signs up and sends money between the two phones', async ({
  page,
}) => {
  const parentPhone = getPhone(page, 'parent');
  const childPhone = getPhone(page, 'child');
  await signUpParent(parentPhone);
  await addMoney(parentPhone, '500');
  await joinFamily(childPhone, await inviteChild(parentPhone));
  await expect(childPhone.getValue('Your balance')).toHaveText('₹0');

  await sendMoney(parentPhone, '200');

  await expect(childPhone.getValue('Your balance')).toHaveText('₹200');
});

test('the code under "Recorded SMS" signs a phone in', async ({page}) => {
  const phone = getPhone(page, 'parent');
  await requestOtp(phone, generatePhone());

  await submitOtp(phone, await page.getByText(/^\d{6}$/).innerText());

  await expect(phone.getText("Who's using this phone?")).toBeVisible();
});

test('an offline phone keeps its cached balance until it is switched back on', async ({
  page,
  server,
}) => {
  const {parent} = await server.createFamily({walletBalancePaise: 500_00});
  const phone = getPhone(page, 'parent');
  const offlineSwitch = getPhoneControls(page, 'parent').getByRole('checkbox', {
    name: 'Offline',
  });
  await signIn(phone, parent.phone);
  await expect(phone.getButton('Add Money')).toBeEnabled();

  await offlineSwitch.check();
  await expect(phone.getText(/^You're offline/)).toBeVisible();
  await parent.setBalance(900_00);

  await expect(phone.getButton('Add Money')).toBeDisabled();
  await expect(phone.getValue('Wallet balance')).toHaveText('₹500');

  await offlineSwitch.uncheck();

  await expect(phone.getValue('Wallet balance')).toHaveText('₹900');
  await expect(phone.getButton('Add Money')).toBeEnabled();
});

test('Restart relaunches the app, still signed in', async ({page}) => {
  const phone = getPhone(page, 'parent');
  await signUpParent(phone);
  await phone.tapButton('Add Money');
  await expect(phone.getText('Hi, Priya')).toBeHidden();

  await getPhoneControls(page, 'parent')
    .getByRole('button', {name: 'Restart'})
    .click();

  await expect(phone.getText('Hi, Priya')).toBeVisible();
});

test('Reset makes the phone a new install', async ({page}) => {
  const phone = getPhone(page, 'parent');
  await signUpParent(phone);
  await expect(phone.getText('Hi, Priya')).toBeVisible();

  await getPhoneControls(page, 'parent')
    .getByRole('button', {name: 'Reset'})
    .click();

  await expect(phone.getButton('Get started')).toBeVisible();
});

test('a clock jump pays the pocket money that falls due', async ({
  page,
  server,
}) => {
  const family = await server.createFamily({walletBalancePaise: 500_00});
  await saveAllowance(family, {amountPaise: 100_00, weekday: WEEKDAYS.tuesday});
  const phone = getPhone(page, 'child');
  await signIn(phone, family.child.phone);
  await expect(phone.getText('₹100 pocket money tomorrow')).toBeVisible();

  await page.getByRole('button', {name: 'Next 06:00'}).click();

  await expect(page.getByRole('time')).toHaveText('Tuesday, 2 Mar 2027, 06:00');
  await expect(phone.getValue('Your balance')).toHaveText('₹100');
});

test('"Set a balance" changes the balance on the phone', async ({page}) => {
  const phone = getPhone(page, 'parent');
  await signUpParent(phone);
  const form = page.getByRole('form', {name: 'Set a balance'});

  await form.getByLabel('Person').selectOption('Priya (parent)');
  await form.getByLabel('Rupees').fill('1250.50');
  await form.getByRole('button', {name: 'Set'}).click();

  await expect(phone.getValue('Wallet balance')).toHaveText('₹1,250.50');
});

test('"Simulate a card payment" charges the child', async ({page, server}) => {
  const {child} = await server.createFamily({childBalancePaise: 200_00});
  const phone = getPhone(page, 'child');
  await signIn(phone, child.phone);
  const form = page.getByRole('form', {name: 'Simulate a card payment'});

  await form.getByLabel('Person').selectOption('Kabir (child)');
  await form.getByLabel('Rupees').fill('50');
  await form.getByLabel('Merchant').selectOption('City Metro');
  await form.getByRole('button', {name: 'Pay'}).click();

  await expect(form.getByRole('status')).toHaveText('Approved');
  await expect(phone.getValue('Your balance')).toHaveText('₹150');
  await expect(phone.getText('City Metro')).toBeVisible();
});
