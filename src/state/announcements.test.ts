import {HOUR_MS} from '@potli/common';
import {act, screen, waitFor} from '@testing-library/react-native';
import {setUpTestApp} from '../../dev/testing/app/testApp';
import {
  expectText,
  openSettings,
  pressButton,
  toggleSwitch,
} from '../../dev/testing/app/userActions';
import {
  createSubmittedTask,
  createTask,
} from '../../dev/testing/features/tasks';
import {familyApi} from '../services/api/families';
import {notificationApi} from '../services/api/notifications';

const app = setUpTestApp();
let family;

beforeEach(async () => {
  family = await app.server.createFamily({walletBalancePaise: 500_00});
  app.device.hasPermission = true;
});

function requestMoney(amountPaise) {
  return family.child.post('/money-requests', {
    amountPaise,
    reason: 'Bus fare',
  });
}

/** Returns the titles of the displayed alerts. */
async function refreshInBackground() {
  await app.device.runBackgroundTask();
  return app.device.alerts.map(({title}) => title);
}

describe('alerts', () => {
  test('skip what was unread before signing in', async () => {
    await requestMoney(10_00);
    await app.launchAs(family.parent);
    screen.unmount();

    await requestMoney(20_00);

    expect(await refreshInBackground()).toEqual(['Kabir is asking for ₹20']);
  });

  test('give way to a toast in the foreground', async () => {
    await app.launchAs(family.parent);

    await requestMoney(10_00);

    await expectText('Kabir is asking for ₹10');
    expect(await refreshInBackground()).toEqual([]);
  });

  test('are not repeated by the next refresh', async () => {
    await app.storeSession(family.parent);
    await family.parent.post('/notifications/read', {});
    await requestMoney(10_00);

    await refreshInBackground();

    expect(await refreshInBackground()).toHaveLength(1);
  });

  test('skip a group that is switched off', async () => {
    await app.launchAs(family.parent);
    await openSettings();
    await toggleSwitch('Money and requests');
    screen.unmount();

    await requestMoney(10_00);
    await createSubmittedTask(family);

    expect(await refreshInBackground()).toEqual([
      'Kabir finished “Water the plants”',
    ]);
  });

  test('keep the mounted app signed in across token refreshes', async () => {
    await app.launchAs(family.parent);
    app.setAppState('background');
    for (let index = 0; index < 3; index++) {
      app.server.clock.advanceTime(HOUR_MS);
      await refreshInBackground();
    }
    await family.parent.setBalance(777_00);

    app.setAppState('active');

    await expectText('₹777');
  });

  test('leave the item to the inbox when permission is denied', async () => {
    Object.assign(app.device, {
      hasPermission: false,
      willGrantPermission: false,
    });
    await app.launchAs(family.parent);
    await pressButton('Turn on alerts');

    await requestMoney(10_00);
    await pressButton(/^Inbox/);

    await expectText('Kabir is asking for ₹10');
    expect(app.device.alerts).toEqual([]);
  });
});

test('reads a notification whose kind is newer than the app as unknown', async () => {
  await requestMoney(10_00);
  const {body: me} = await family.parent.get('/me');
  const [known] = me.unreadNotifications;
  const items = [{...known, kind: 'birthday_gift'}, known];

  const parsedMe = familyApi
    .getMe()
    .schema.parse({...me, unreadNotifications: items});
  const page = notificationApi
    .listNotifications()
    .schema.parse({items, nextCursor: null});

  expect(parsedMe.unreadNotifications).toMatchObject([
    {kind: 'unknown'},
    {kind: 'money_requested'},
  ]);
  expect(page.items).toMatchObject([
    {kind: 'unknown'},
    {kind: 'money_requested'},
  ]);
});

describe('a task reminder', () => {
  async function launchWithReminder() {
    await createTask(family, {repeat: 'once'});
    await app.launchAs(family.child);
    await waitFor(() =>
      expect(app.device.reminders).toMatchObject([{title: 'Water the plants'}]),
    );
  }

  test('is cancelled when the task is submitted', async () => {
    await launchWithReminder();

    await pressButton(/: Water the plants$/);

    await waitFor(() => expect(app.device.reminders).toEqual([]));
  });

  test('is cancelled when task alerts are switched off', async () => {
    await launchWithReminder();

    await openSettings();
    await toggleSwitch('Tasks and quizzes');

    await waitFor(() => expect(app.device.reminders).toEqual([]));
  });

  test('opens the Tasks tab when pressed', async () => {
    await launchWithReminder();

    act(() => app.device.pressAlert(app.device.reminders[0].id));

    await expectText('Still to earn');
  });

  test('is scheduled when the child allows alerts and leaves the app', async () => {
    app.device.hasPermission = false;
    await createTask(family, {repeat: 'once'});
    await app.launchAs(family.child);
    await app.waitForEventStream();

    await openSettings();
    await pressButton('Turn on alerts');
    app.setAppState('background');

    await waitFor(() => expect(app.device.reminders).toHaveLength(1));
  });
});
