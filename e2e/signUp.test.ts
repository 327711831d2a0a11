import {expect, test} from './support/fixtures';
import {inviteChild, joinFamily, signUpParent} from './support/flows';

test('check 1: a new parent sees ₹0 and "Add your first child"', async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await signUpParent(phone);

  await expect(phone.getValue('Wallet balance')).toHaveText('₹0');
  await expect(phone.getText('Add your first child')).toBeVisible();
});

test('check 3: an invite code admits one child, who starts with ₹0', async ({
  openPhone,
}) => {
  const parentPhone = await openPhone();
  const childPhone = await openPhone();
  const otherPhone = await openPhone();
  await signUpParent(parentPhone);
  const inviteCode = await inviteChild(parentPhone);

  await joinFamily(childPhone, inviteCode);

  await expect(childPhone.getText('Hi, Kabir')).toBeVisible();
  await expect(childPhone.getValue('Your balance')).toHaveText('₹0');
  await expect(parentPhone.getButton('Send Money to Kabir')).toBeVisible();

  await joinFamily(otherPhone, inviteCode);

  await expect(otherPhone.root.getByRole('alert')).toContainText(
    'already been used',
  );
  await expect(otherPhone.getButton('Join family')).toBeVisible();
});
