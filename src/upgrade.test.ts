import {screen} from '@testing-library/react-native';
import {setUpTestApp} from '../dev/testing/app/testApp';
import {
  enterPin,
  expectText,
  openSettings,
  openTab,
  pressButton,
} from '../dev/testing/app/userActions';
import phones from '../dev/testing/releases/1.0.0/phones.json';
import {
  createReleaseMember,
  setUpReleaseServer,
} from '../dev/testing/releases/firstRelease';

const server = setUpReleaseServer();

// In a block of its own, so that the app stops before the server does.
describe('the storage of release 1.0.0', () => {
  const app = setUpTestApp(server);

  function launchStoredPhone(name) {
    for (const [key, value] of Object.entries(phones[name])) {
      app.device.items.set(key, value);
    }
    app.launchApp();
  }

  test("shows the parent's cached Home while offline", async () => {
    app.network.setReachable(false);

    launchStoredPhone('parent');

    expect(await screen.findByLabelText(/^Wallet balance ₹/)).toBeOnTheScreen();
  });

  test("shows the parent's cached history while offline", async () => {
    app.network.setReachable(false);
    launchStoredPhone('parent');

    await openTab('Activity');

    await expectText('To Tara');
  });

  test("shows the child's cached Home after the stored PIN, while offline", async () => {
    app.network.setReachable(false);
    launchStoredPhone('teen');

    await enterPin('2580');

    expect(
      await screen.findByLabelText('Your balance ₹1,234.17'),
    ).toBeOnTheScreen();
  });

  test('keeps the theme and the muted alerts', async () => {
    launchStoredPhone('parent');
    await pressButton('Done');

    await openSettings();

    expect(await screen.findByRole('radio', {name: 'Dark'})).toBeChecked();
    expect(
      screen.getByRole('switch', {name: 'Card payments'}),
    ).not.toBeChecked();
  });

  test('resolves a pending write that the server completed, without repeating it', async () => {
    launchStoredPhone('parent');

    await expectText('₹200 sent to Kabir');

    expect(await createReleaseMember(server, 'teen').getBalance()).toBe(
      1_234_17,
    );
  });

  test('resolves a pending write that the server never received', async () => {
    launchStoredPhone('teen');

    await enterPin('2580');

    await expectText(/Nothing was sent/);
  });
});
