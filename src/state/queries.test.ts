import {screen} from '@testing-library/react-native';
import {createParent} from '../../dev/client/testFamilies';
import {setUpTestApp} from '../../dev/testing/app/testApp';
import {expectText, openTab} from '../../dev/testing/app/userActions';

const app = setUpTestApp();

async function launchWithWallet() {
  const {parent} = await app.server.createFamily({walletBalancePaise: 500_00});
  await app.launchAs(parent);
  await app.waitForEventStream();
  return parent;
}

test('replaces a cache entry of an outdated shape', async () => {
  await launchWithWallet();
  const key = [...app.device.items.keys()].find(name => name.endsWith(':/me'));
  screen.unmount();
  app.device.items.set(key, '{"json":{"user":"Priya"},"fetchedAtMs":1}');

  app.launchApp();

  await expectText('₹500');
});

test('never replaces a response with an older one', async () => {
  const parent = await launchWithWallet();
  app.network.setFault('GET /me', 'holdResponse');
  await parent.setBalance(600_00);
  await app.waitForHeldResponses(1);
  app.network.clearFault('GET /me');
  await parent.setBalance(700_00);
  await expectText('₹700');

  app.network.restoreNetwork();
  // This round trip ends after the app has received the older response.
  await openTab('Activity');
  await expectText('Money added');

  expect(app.getStoredText()).toContain('"balancePaise":70000');
});

test('treats an unreachable server as offline', async () => {
  await launchWithWallet();

  app.network.setReachable(false);

  await expectText(/^You're offline · Last updated: Today, 10/);
  expect(screen.getByText('₹500')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add Money'})).toBeDisabled();
});

test('refetches when an unreachable server answers again', async () => {
  const parent = await launchWithWallet();
  app.network.setReachable(false);
  await expectText(/^You're offline/);
  await parent.setBalance(700_00);

  app.network.setReachable(true);

  await expectText('₹700');
  expect(screen.queryByText(/^You're offline/)).toBeNull();
});

test('refetches when the device’s network returns', async () => {
  const parent = await launchWithWallet();
  app.setOnline(false);
  await parent.setBalance(700_00);

  app.setOnline(true);

  await expectText('₹700');
});

test('loads the account by itself after a short outage at the first launch', async () => {
  await app.storeSession(await createParent(app.server.url));
  app.network.setReachable(false);
  app.launchApp();
  await expectText("We couldn't load this");

  app.network.setReachable(true);

  await expectText('Hi, Priya');
});

test('keeps the server’s date after an offline restart', async () => {
  await launchWithWallet();
  app.network.setReachable(false);

  await app.restartApp();

  await expectText(/^You're offline · Last updated: Today, 10/);
});
