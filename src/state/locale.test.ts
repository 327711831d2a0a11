import {screen, waitFor} from '@testing-library/react-native';
import {setUpTestApp} from '../../dev/testing/app/testApp';
import {
  expectText,
  openSettings,
  pressButton,
  selectOption,
} from '../../dev/testing/app/userActions';
import {sendTransfer} from '../../dev/testing/features/accounts';

const app = setUpTestApp();

let family;

beforeEach(async () => {
  family = await app.server.createFamily({walletBalancePaise: 1_25_000_00});
});

function waitForSavedLocale(member, expectedFields) {
  return waitFor(async () =>
    expect((await member.getMe()).user).toMatchObject(expectedFields),
  );
}

test("the app and the user's SMS follow the phone's language", async () => {
  app.device.locale = 'hi';
  await app.storeSession(family.parent);

  app.launchApp();

  await expectText('वॉलेट बैलेंस');
  await expectText('₹1,25,000');
  await waitForSavedLocale(family.parent, {
    locale: 'hi',
    isLocaleChosen: false,
  });
});

test('a choice on Welcome survives a restart, and becomes the language of the user who signs in', async () => {
  app.launchApp();
  await selectOption('हिन्दी');
  await expectText('शुरू करें');

  await app.storeSession(family.parent);
  app.restartApp();

  await waitForSavedLocale(family.parent, {locale: 'hi', isLocaleChosen: true});
});

test('a choice made offline applies at once on the same screen, and is sent later', async () => {
  await app.launchAs(family.child);
  await openSettings();
  app.setOnline(false);

  await selectOption('हिन्दी');
  await expectText('थीम');
  app.setOnline(true);

  await waitForSavedLocale(family.child, {locale: 'hi', isLocaleChosen: true});
});

test("a user's choice opens on another phone, and leaves with their sign-out", async () => {
  await family.parent.put('/me/locale', {locale: 'hi'});
  await app.storeSession(family.parent);
  app.launchApp();
  await pressButton('सेटिंग');

  await pressButton('साइन आउट');
  await pressButton('हाँ, साइन आउट करें');

  await expectText('Get started');
});

test("a background alert is in the user's language", async () => {
  await family.child.put('/me/locale', {locale: 'hi'});
  await app.storeSession(family.child);
  app.device.hasPermission = true;
  await sendTransfer(family, 50_00);

  await app.device.runBackgroundTask();

  expect(app.device.alerts).toMatchObject([{title: 'आपको ₹50 मिले!'}]);
});

test('a background refresh keeps a choice that the server does not have yet', async () => {
  await app.launchAs(family.child);
  app.network.setFault('PUT /me/locale', 'dropRequest');
  await openSettings();
  await selectOption('हिन्दी');
  await expectText('थीम');
  screen.unmount();
  app.device.hasPermission = true;
  await sendTransfer(family, 50_00);

  await app.device.runBackgroundTask();

  expect(app.device.alerts).toMatchObject([{title: 'आपको ₹50 मिले!'}]);
});
