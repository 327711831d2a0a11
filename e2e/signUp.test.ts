import {Phone} from './support/Phone';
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

test.describe('check 3: an invite code', () => {
  let parentPhone: Phone;
  let childPhone: Phone;
  let inviteCode: string;

  test.beforeEach(async ({openPhone}) => {
    parentPhone = await openPhone();
    childPhone = await openPhone();
    await signUpParent(parentPhone);
    inviteCode = await inviteChild(parentPhone);
    await joinFamily(childPhone, inviteCode);
    await expect(childPhone.getText('Hi, Kabir')).toBeVisible();
  });

  test('admits a child, who starts with ₹0', async () => {
    await expect(childPhone.getValue('Your balance')).toHaveText('₹0');
  });

  test("puts the child on the parent's Home", async () => {
    await expect(parentPhone.getButton('Send Money to Kabir')).toBeVisible();
  });

  test('cannot be used again', async ({openPhone}) => {
    const otherPhone = await openPhone();

    await joinFamily(otherPhone, inviteCode);

    await expect(otherPhone.root.getByRole('alert')).toContainText(
      'already been used',
    );
    await expect(otherPhone.getButton('Join family')).toBeVisible();
  });
});
