import notifee, {EventType} from '@notifee/react-native';
import {startPressListener} from './notificationPresses';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: {
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
    getInitialNotification: jest.fn(),
  },
  EventType: {DISMISSED: 0, PRESS: 1},
}));

const listener = jest.fn();
const reportError = jest.fn();

function emitEvent(methodName, type, id) {
  const [handleEvent] = notifee[methodName].mock.lastCall;
  return handleEvent({type, detail: {notification: {id}}});
}

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a press from %s',
  async methodName => {
    startPressListener(reportError)(listener);

    await emitEvent(methodName, EventType.PRESS, 'alert');

    expect(listener.mock.calls).toEqual([['alert']]);
  },
);

test('ignores a dismissal', async () => {
  startPressListener(reportError)(listener);

  await emitEvent('onForegroundEvent', EventType.DISMISSED, 'alert');

  expect(listener).not.toHaveBeenCalled();
});

test('keeps a press until there is a subscriber', async () => {
  const subscribe = startPressListener(reportError);
  await emitEvent('onBackgroundEvent', EventType.PRESS, 'alert');

  subscribe(listener);

  expect(listener.mock.calls).toEqual([['alert']]);
});

test('does not repeat a press to a later subscriber', async () => {
  const subscribe = startPressListener(reportError);
  const unsubscribe = subscribe(jest.fn());
  await emitEvent('onForegroundEvent', EventType.PRESS, 'alert');
  unsubscribe();

  subscribe(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('reports nothing after unsubscribing', async () => {
  const unsubscribe = startPressListener(reportError)(listener);
  unsubscribe();

  await emitEvent('onForegroundEvent', EventType.PRESS, 'alert');

  expect(listener).not.toHaveBeenCalled();
});

test('reports the press that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: {id: 'alert'},
  });

  startPressListener(reportError)(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([['alert']]);
});

test('reports a launching press once when it is also an event', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: {id: 'alert'},
  });
  startPressListener(reportError)(listener);
  await flushPromises();

  await emitEvent('onBackgroundEvent', EventType.PRESS, 'alert');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a later press on a reminder with the same id', async () => {
  startPressListener(reportError)(listener);
  await emitEvent('onForegroundEvent', EventType.PRESS, 'reminder');
  const clockSpy = jest
    .spyOn(Date, 'now')
    .mockReturnValue(new Date().getTime() + 60_000);

  await emitEvent('onForegroundEvent', EventType.PRESS, 'reminder');

  clockSpy.mockRestore();
  expect(listener).toHaveBeenCalledTimes(2);
});
