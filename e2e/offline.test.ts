import {expect, test} from './support/fixtures';

test('check 11: opened offline, the app shows cached balances with their time and disables Send Money', async ({
  server,
  openPhone,
}) => {
  const {parent} = await server.createFamily({
    walletBalancePaise: 300_00,
    childBalancePaise: 200_00,
  });
  const phone = await openPhone(parent);
  // The preview's own files stand for the installed app, so they still load.
  await phone.page.route(
    url => !url.pathname.startsWith('/dev/preview/'),
    route => route.abort('internetdisconnected'),
  );

  await phone.restartApp();

  await expect(
    phone.getText(/^You're offline · Last updated: .+, 10:00\sam$/),
  ).toBeVisible();
  await expect(phone.getValue('Wallet balance')).toHaveText('₹300');
  await expect(phone.getValue('Balance')).toHaveText('₹200');
  await expect(phone.getButton('Send Money to Kabir')).toBeDisabled();
});
