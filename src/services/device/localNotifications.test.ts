import notifee, {
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {createLocalNotifications} from './localNotifications';

jest.mock('./notificationPresses');
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: {},
  AlarmType: {SET_AND_ALLOW_WHILE_IDLE: 1},
  AndroidImportance: {HIGH: 4},
  AndroidVisibility: {PRIVATE: 0},
  AuthorizationStatus: {
    NOT_DETERMINED: -1,
    DENIED: 0,
    AUTHORIZED: 1,
    PROVISIONAL: 2,
  },
  TriggerType: {TIMESTAMP: 0},
}));

const NOW_MS = 1_800_000_000_000;
const ALERT = {id: 'alert', title: 'You got ₹50'};

const triggersById = new Map();
let notifications;

function buildReminder(id, delayMs = 60_000) {
  return {id, title: 'Make the bed', delayMs};
}

function setAuthorizationStatus(authorizationStatus) {
  notifee.getNotificationSettings = async () => ({authorizationStatus});
}

function getDisplayedNotification() {
  return notifee.displayNotification.mock.lastCall[0];
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  triggersById.clear();
  Object.assign(notifee, {
    requestPermission: jest.fn(),
    displayNotification: jest.fn(),
    createChannel: async ({id}) => id,
    createTriggerNotification: async ({id}, trigger) =>
      triggersById.set(id, trigger),
    getTriggerNotificationIds: async () => [...triggersById.keys()],
    cancelTriggerNotifications: async ids =>
      ids.forEach(id => triggersById.delete(id)),
    cancelAllNotifications: async () => triggersById.clear(),
  });
  setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
  notifications = createLocalNotifications(jest.fn());
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('permission', () => {
  test.each([
    ['NOT_DETERMINED', false],
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ])('maps status %s to %s', async (status, expected) => {
    setAuthorizationStatus(AuthorizationStatus[status]);

    expect(await notifications.hasPermission()).toBe(expected);
  });

  test('shows the system prompt', async () => {
    await notifications.requestPermission();

    expect(notifee.requestPermission).toHaveBeenCalled();
  });

  test('opens the system settings', async () => {
    await notifications.openSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('showAlert', () => {
  test('displays nothing without permission', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    await notifications.showAlert(ALERT);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  test('displays the alert on the alerts channel', async () => {
    await notifications.showAlert(ALERT);

    expect(getDisplayedNotification()).toMatchObject({
      ...ALERT,
      android: {channelId: 'alerts'},
    });
  });

  test('marks the content as private on the lock screen', async () => {
    await notifications.showAlert(ALERT);

    expect(getDisplayedNotification().android.visibility).toBe(
      AndroidVisibility.PRIVATE,
    );
  });

  test('omits an undefined body', async () => {
    await notifications.showAlert({...ALERT, body: undefined});

    expect(getDisplayedNotification()).not.toHaveProperty('body');
  });

  test('escapes markup on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await notifications.showAlert({id: 'alert', title: '<b>', body: 'A & B'});

    expect(getDisplayedNotification()).toMatchObject({
      title: '&lt;b&gt;',
      body: 'A &amp; B',
    });
  });

  test('leaves markup unchanged on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await notifications.showAlert({id: 'alert', title: '<b>', body: 'A & B'});

    expect(getDisplayedNotification()).toMatchObject({
      title: '<b>',
      body: 'A & B',
    });
  });
});

describe('replaceReminders', () => {
  test('schedules a reminder delayMs from now', async () => {
    await notifications.replaceReminders([buildReminder('task', 5_000)]);

    expect(triggersById.get('task')).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: NOW_MS + 5_000,
      alarmManager: {type: 1},
    });
  });

  test('cancels a reminder that is no longer listed', async () => {
    await notifications.replaceReminders([buildReminder('old')]);

    await notifications.replaceReminders([buildReminder('new')]);

    expect([...triggersById.keys()]).toEqual(['new']);
  });

  test('schedules nothing without permission', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    await notifications.replaceReminders([buildReminder('task')]);

    expect(triggersById.size).toBe(0);
  });

  test('skips a reminder that becomes due while it is queued', async () => {
    const replacement = notifications.replaceReminders([
      buildReminder('due', 10),
      buildReminder('later'),
    ]);
    Date.now.mockReturnValue(NOW_MS + 10);

    await replacement;

    expect([...triggersById.keys()]).toEqual(['later']);
  });
});

describe('concurrent calls', () => {
  test('keep only the last list of reminders', async () => {
    await Promise.all([
      notifications.replaceReminders([buildReminder('old')]),
      notifications.replaceReminders([buildReminder('new')]),
    ]);

    expect([...triggersById.keys()]).toEqual(['new']);
  });

  test('leave no reminder after clearAll', async () => {
    await Promise.all([
      notifications.replaceReminders([buildReminder('task')]),
      notifications.clearAll(),
    ]);

    expect(triggersById.size).toBe(0);
  });

  test('continue after one fails', async () => {
    notifee.displayNotification.mockRejectedValue(new Error('display failed'));

    await Promise.allSettled([
      notifications.showAlert(ALERT),
      notifications.replaceReminders([buildReminder('task')]),
    ]);

    expect([...triggersById.keys()]).toEqual(['task']);
  });
});
