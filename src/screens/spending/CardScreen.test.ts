import {act, screen} from '@testing-library/react-native';
import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {
  enterPin,
  expectText,
  openTab,
  pressButton,
} from '../../../dev/testing/app/userActions';

const FULL_NUMBER = /^9999( \d{4}){3}$/;
const PIN = '2468';

// These timers run in real time and can also be advanced. The server shares them, so they start before it.
jest.useFakeTimers({
  advanceTimers: true,
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
});

const app = setUpTestApp();

beforeEach(async () => {
  const {child} = await app.server.createFamily();
  // A job issues the card.
  await app.server.runJobs();
  await app.launchAs(child);
  await app.waitForEventStream();
  await openTab('Spend');
  await pressButton('Your Potli card');
});

describe('details revealed with the device lock', () => {
  beforeEach(async () => {
    app.device.deviceLockResult = 'authenticated';
    await pressButton('Show card details');
    await expectText(FULL_NUMBER);
  });

  test('are never stored', () => {
    expect(app.getStoredText()).not.toMatch(/9999\d{12}|cvv/);
  });

  test('are masked after 30 seconds', () => {
    act(() => jest.advanceTimersByTime(30_000));

    expect(screen.queryByText(FULL_NUMBER)).toBeNull();
  });

  test('are masked after leaving the screen', async () => {
    app.pressBack();
    await pressButton('Your Potli card');

    await expectText('Show card details');
    expect(screen.queryByText(FULL_NUMBER)).toBeNull();
  });

  test('are masked after leaving the app', () => {
    app.setAppState('background');
    app.setAppState('active');

    expect(screen.queryByText(FULL_NUMBER)).toBeNull();
  });

  test('are masked in the app switcher', () => {
    app.setAppState('inactive');

    expect(screen.queryByText(FULL_NUMBER)).toBeNull();
  });
});

test('a cancelled device prompt fetches nothing', async () => {
  app.device.deviceLockResult = 'cancelled';

  await pressButton('Show card details');

  await screen.findByRole('button', {name: 'Show card details', busy: false});
  expect(app.network.countRequests('GET /card/details')).toBe(0);
});

describe('on a device with no lock', () => {
  test('the child sets an app PIN first', async () => {
    await pressButton('Show card details');
    await expectText(/screen lock can't be used/);

    await enterPin(PIN);
    await enterPin(PIN);

    await expectText(FULL_NUMBER);
  });

  test('only the right app PIN reveals the details', async () => {
    await pressButton('Show card details');
    await enterPin(PIN);
    await enterPin(PIN);
    await pressButton('Hide card details');
    await pressButton('Show card details');

    await enterPin('1357');
    await expectText(/^Wrong PIN/);
    expect(screen.queryByText(FULL_NUMBER)).toBeNull();

    await enterPin(PIN);
    await expectText(FULL_NUMBER);
  });
});
