import {expect, test} from './support/fixtures';
import {joinFamily, openChildDetail, readInviteCode} from './support/flows';

test("a re-invite signs the child's phone out, and its code restores the account", async ({
  server,
  openPhone,
}) => {
  const {parent, child} = await server.createFamily({
    childBalancePaise: 200_00,
  });
  const parentPhone = await openPhone(parent);
  const childPhone = await openPhone(child);
  await openChildDetail(parentPhone);
  await parentPhone.tapText('Manage account');

  await parentPhone.tapText('Invite again');
  await parentPhone.tapButton('Sign out and get a code');

  await expect(childPhone.getButton('Get started')).toBeVisible();

  await joinFamily(childPhone, await readInviteCode(parentPhone));

  await expect(childPhone.getValue('Your balance')).toHaveText('₹200');
});

test('deleting a child removes them from Home and signs their phone out', async ({
  server,
  openPhone,
}) => {
  const {parent, child} = await server.createFamily();
  const parentPhone = await openPhone(parent);
  const childPhone = await openPhone(child);
  await openChildDetail(parentPhone);
  await parentPhone.tapText('Manage account');
  await parentPhone.tapText("Delete Kabir's account");
  await expect(parentPhone.getText(/^Deleting erases/)).toBeVisible();

  await parentPhone.tapButton("Delete Kabir's account");
  await parentPhone.tapButton('Yes, delete for good');

  await expect(parentPhone.getText('Add your first child')).toBeVisible();
  await expect(childPhone.getButton('Get started')).toBeVisible();
});

test('a child with a balance cannot be deleted', async ({
  server,
  openPhone,
}) => {
  const {parent} = await server.createFamily({childBalancePaise: 200_00});
  const phone = await openPhone(parent);
  await openChildDetail(phone);
  await phone.tapText('Manage account');

  await phone.tapText("Delete Kabir's account");

  await expect(phone.getValue('Before you can delete it')).toContainText(
    '₹200',
  );
  await expect(phone.getButton("Delete Kabir's account")).toBeDisabled();
});
