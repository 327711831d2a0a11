import {TEST_CARDS} from '../dev/testCredentials';
import {expect, test} from './support/fixtures';
import {addMoney, signUpParent} from './support/flows';

test('check 2: adding ₹500 by card raises the balance and records a top-up', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await signUpParent(phone);

  await addMoney(phone, '500');

  await expect(phone.getValue('Wallet balance')).toHaveText('₹500');
  await phone.openTab('Activity');
  await expect(phone.getButton(/^Money added/)).toContainText('+₹500');
});

test('a declined card says that nothing was charged', async ({
  server,
  openPhone,
}) => {
  const {parent} = await server.createFamily();
  const phone = await openPhone(parent);

  await addMoney(phone, '500', TEST_CARDS.fails);

  await expect(
    phone.getText('Payment not completed, nothing was charged'),
  ).toBeVisible();
  expect(await parent.getBalance()).toBe(0);
});

test('a top-up that times out is pending until the charge is resolved', async ({
  server,
  openPhone,
}) => {
  const {parent} = await server.createFamily();
  const phone = await openPhone(parent);

  await addMoney(phone, '500', TEST_CARDS.timesOut);

  await expect(phone.getText(/^Pending\. We're checking/)).toBeVisible();
  await expect(phone.getButton('Pay ₹500')).toBeDisabled();

  await server.runJobs('2027-03-01T10:02:00+05:30');

  await expect(phone.getValue('Wallet balance')).toHaveText('₹500');
  expect(server.paymentGateway.totalChargedPaise).toBe(500_00);
});

test('dragging the card sheet down closes it', async ({server, openPhone}) => {
  const {parent} = await server.createFamily();
  const phone = await openPhone(parent);
  await phone.tapButton('Add Money');
  await phone.getField('Amount').fill('500');
  await phone.tapButton('Continue to pay');

  await phone.swipeText('Pay by card', 'down');

  await expect(phone.getField('Card number')).toBeHidden();
});
