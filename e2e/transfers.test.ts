import {expect, test} from './support/fixtures';
import {
  addMoney,
  inviteChild,
  joinFamily,
  payByCard,
  sendMoney,
  signUpParent,
} from './support/flows';

test('check 4: sending ₹200 of ₹500 changes both balances with no refresh', async ({
  openPhone,
}) => {
  const parentPhone = await openPhone();
  const childPhone = await openPhone();
  await signUpParent(parentPhone);
  await addMoney(parentPhone, '500');
  await joinFamily(childPhone, await inviteChild(parentPhone));
  await expect(childPhone.getValue('Your balance')).toHaveText('₹0');

  await sendMoney(parentPhone, '200');
  await parentPhone.tapButton('Done');

  await expect(parentPhone.getValue('Wallet balance')).toHaveText('₹300');
  await expect(childPhone.getValue('Your balance')).toHaveText('₹200');
});

test('Send Money takes three taps from Home', async ({server, openPhone}) => {
  const {parent} = await server.createFamily({walletBalancePaise: 500_00});
  const phone = await openPhone(parent);

  await phone.tapButton('Send Money to Kabir');
  await phone.getRadio('₹100').tap();
  await phone.tapButton('Send ₹100');

  await expect(phone.getText('₹100 sent to Kabir')).toBeVisible();
  await expect(phone.getValue('Your wallet afterwards')).toHaveText('₹400');
  await expect(phone.getValue("Kabir's balance afterwards")).toHaveText('₹100');
});

test('adding the shortfall returns to Send Money with the form kept', async ({
  server,
  openPhone,
}) => {
  const {parent} = await server.createFamily({walletBalancePaise: 50_00});
  const phone = await openPhone(parent);
  await phone.tapButton('Send Money to Kabir');
  await phone.getField('Amount').fill('200');
  await phone.getField('Note (optional)').fill('School trip');

  await phone.tapButton('Add ₹150');
  await payByCard(phone);

  await expect(phone.getButton('Send ₹200')).toBeEnabled();
  await expect(phone.getField('Amount')).toHaveValue('200');
  await expect(phone.getField('Note (optional)')).toHaveValue('School trip');
  await expect(phone.getValue('Your wallet afterwards')).toHaveText('₹0');
});
