import {screen} from '@testing-library/react-native';
import {createParent} from '../../dev/client/testFamilies';
import {setUpTestApp} from '../../dev/testing/app/testApp';
import {
  enterPin,
  expectText,
  openSettings,
  pressButton,
} from '../../dev/testing/app/userActions';

const PIN = '2468';
const WRONG_PIN = '1357';
const LOCK_PROMPT = 'Enter your app PIN';

const app = setUpTestApp();

async function launchLocked(failedAttemptCount = 0) {
  await app.storeSession(await createParent(app.server.url));
  await app.services.keychain.setSecret(
    'appPin',
    JSON.stringify({pin: PIN, failedAttemptCount}),
  );
  app.launchApp();
  await expectText(LOCK_PROMPT);
}

async function launchUnlocked() {
  await launchLocked();
  await enterPin(PIN);
  await expectText('Hi, Priya');
}

function simulateBackgroundPeriod(durationMs) {
  const leftAtMs = Date.now();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(leftAtMs);
  app.setAppState('background');
  clock.mockReturnValue(leftAtMs + durationMs);
  app.setAppState('active');
  clock.mockRestore();
}

test('a PIN set in Settings locks the next launch', async () => {
  await app.launchAs(await createParent(app.server.url));
  await openSettings();
  await pressButton('App PIN');
  await enterPin(PIN);
  await enterPin(PIN);
  await expectText('On');

  app.restartApp();

  await expectText(LOCK_PROMPT);
  expect(screen.queryByText('Hi, Priya')).toBeNull();
});

test.each([
  ['a minute has passed', 60_000],
  ['the clock was set back', -1],
])('locks if %s in the background', async (_description, durationMs) => {
  await launchUnlocked();

  simulateBackgroundPeriod(durationMs);

  expect(screen.getByText(LOCK_PROMPT)).toBeOnTheScreen();
});

test('stays unlocked after less than a minute in the background', async () => {
  await launchUnlocked();

  simulateBackgroundPeriod(59_999);

  expect(screen.queryByText(LOCK_PROMPT)).toBeNull();
});

test('signs out after five wrong entries, counted across restarts', async () => {
  await launchLocked();
  for (const message of [
    /4 tries left/,
    /3 tries left/,
    /2 tries left/,
    /One more try/,
  ]) {
    await enterPin(WRONG_PIN);
    await expectText(message);
    app.restartApp();
  }

  await enterPin(WRONG_PIN);

  await expectText('Get started');
  expect(app.getStoredText()).toBe('');
});

test('allows no sixth entry if the app was killed before it signed out', async () => {
  await launchLocked(5);

  await enterPin(PIN);

  await expectText('Get started');
});

test('the right PIN resets the count of wrong entries', async () => {
  await launchLocked(4);
  await enterPin(PIN);
  await expectText('Hi, Priya');
  app.restartApp();

  await enterPin(WRONG_PIN);

  await expectText(/4 tries left/);
});

test('turning the PIN off removes it from the keychain', async () => {
  await launchUnlocked();
  await openSettings();
  await pressButton('App PIN');

  await enterPin(PIN);
  await pressButton('Turn off PIN');

  await expectText('Off');
  expect(await app.services.keychain.getSecret('appPin')).toBeNull();
});
