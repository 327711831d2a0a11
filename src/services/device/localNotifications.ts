import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {i18n} from '../../i18n/i18n';
import palettes from '../../theme/colors.json';
import type {LocalAlert, LocalNotifications, Reminder} from '../deviceServices';
import {startPressListener} from './notificationPresses';

async function hasPermission(): Promise<boolean> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** On Android, notifee parses the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')
    : text;
}

function createChannel(): Promise<string> {
  return notifee.createChannel({
    id: 'alerts',
    name: i18n.t('alerts.title'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

function buildNotification(
  {id, title, body}: LocalAlert,
  channelId: string,
): Notification {
  return {
    id,
    title: escapeText(title),
    ...(body && {body: escapeText(body)}),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: palettes.light.primary,
      visibility: AndroidVisibility.PRIVATE,
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

async function showAlert(alert: LocalAlert): Promise<void> {
  if (await hasPermission()) {
    await notifee.displayNotification(
      buildNotification(alert, await createChannel()),
    );
  }
}

async function replaceReminders(
  reminders: Reminder[],
  requestedAtMs: number,
): Promise<void> {
  // Without ids, Android clears its table after the call resolves, which can delete new reminders.
  const scheduledIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(
    scheduledIds.filter(id => !reminders.some(reminder => reminder.id === id)),
  );
  if (!(await hasPermission())) {
    return;
  }
  const channelId = await createChannel();
  for (const reminder of reminders) {
    const timestamp = requestedAtMs + reminder.delayMs;
    if (timestamp > Date.now()) {
      await notifee.createTriggerNotification(
        buildNotification(reminder, channelId),
        {
          type: TriggerType.TIMESTAMP,
          timestamp,
          // This type fires under Doze, and needs no exact-alarm permission.
          alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
        },
      );
    }
  }
}

async function retainAlerts(ids: string[]): Promise<void> {
  const displayedAlerts = await notifee.getDisplayedNotifications();
  for (const {id} of displayedAlerts) {
    if (id && !ids.includes(id)) {
      await notifee.cancelDisplayedNotification(id);
    }
  }
}

export function createLocalNotifications(
  reportError: (error: Error) => void,
): LocalNotifications {
  let lastOperation: Promise<void> = Promise.resolve();

  /** Runs operations in call order, so that none is still writing after `clearAll`. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    hasPermission,
    async requestPermission() {
      await notifee.requestPermission();
    },
    openSettings: () => Linking.openSettings(),
    showAlert: alert => enqueueOperation(() => showAlert(alert)),
    retainAlerts: ids => enqueueOperation(() => retainAlerts(ids)),
    replaceReminders(reminders) {
      const requestedAtMs = Date.now();
      return enqueueOperation(() => replaceReminders(reminders, requestedAtMs));
    },
    clearAll: () => enqueueOperation(() => notifee.cancelAllNotifications()),
    subscribeToPresses: startPressListener(reportError),
  };
}
