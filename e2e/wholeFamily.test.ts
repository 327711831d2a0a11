import {formatPhone} from '@potli/common';
import {createParent, getLatestOtp} from '../dev/client/testFamilies';
import {expect, test} from './support/fixtures';
import {inviteChild, sendMoney, signIn, submitOtp} from './support/flows';

test('a second parent joins, and the child sees who sent their money', async ({
  server,
  openPhone,
}) => {
  const {parent, child} = await server.createFamily({
    walletBalancePaise: 500_00,
  });
  const ownerPhone = await openPhone(parent);
  const secondPhone = await openPhone();
  const childPhone = await openPhone(child);
  await ownerPhone.openTab('Settings');
  await ownerPhone.tapText('Other parent');
  await ownerPhone.getField("The other parent's number").fill('9876543210');
  await ownerPhone.tapButton('Create invite');
  const code = await ownerPhone
    .getValue('Invite code for +91 98765 43210')
    .innerText();

  await signIn(secondPhone, '+919876543210');
  await secondPhone.tapText("I'm the second parent");
  await secondPhone.getField('Invite code').fill(code);
  await secondPhone.getField('Your name').fill('Arjun Nair');
  await secondPhone
    .getField('What your family calls you (optional)')
    .fill('Papa');
  await secondPhone.getField('Date of birth').fill('01/05/1984');
  await secondPhone.tapButton('Join family');
  await sendMoney(secondPhone, '200');

  await expect(childPhone.getButton(/^From Papa/)).toContainText('+₹200');
});

test('a child with no number joins with a code sent to the parent', async ({
  server,
  openPhone,
}) => {
  const parent = await createParent(server.url);
  const inviteCode = await inviteChild(await openPhone(parent));
  const tablet = await openPhone();

  await tablet.tapButton('Get started');
  await tablet.tapButton("I don't have a number");
  await tablet.getField('Invite code').fill(inviteCode);
  await tablet.tapButton('Send a code to my parent');
  await tablet.getField('6-digit code').waitFor();
  await submitOtp(tablet, await getLatestOtp(server.url, parent.phone));

  await expect(tablet.getText('Hi, Kabir')).toBeVisible();
});

test('a parent changes their number and signs in with it', async ({
  server,
  openPhone,
}) => {
  const {parent} = await server.createFamily({walletBalancePaise: 500_00});
  const oldPhone = await openPhone(parent);
  const newPhone = await openPhone();
  await oldPhone.openTab('Settings');
  await oldPhone.tapText('Mobile number');
  await oldPhone.getField('New mobile number').fill('9876543210');
  await oldPhone.tapButton('Continue');
  for (const phoneNumber of [parent.phone, '+919876543210']) {
    const field = oldPhone.getField(`Code sent to ${formatPhone(phoneNumber)}`);
    await field.waitFor();
    await field.fill(await getLatestOtp(server.url, phoneNumber));
  }
  await oldPhone.tapButton('Save number');
  await oldPhone.getText('Your number is now +91 98765 43210').waitFor();

  await signIn(newPhone, '+919876543210');

  await expect(newPhone.getValue('Wallet balance')).toHaveText('₹500');
});
