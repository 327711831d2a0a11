import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import {Linking} from 'react-native';
import {i18n} from '../../i18n/i18n';
import type {LocalAlert, LocalNotifications} from '../deviceServices';

async function hasPermission(): Promise<boolean> {
  return (
    (await notifee.getNotificationSettings()).authorizationStatus >=
    AuthorizationStatus.AUTHORIZED
  );
}

async function buildNotification({
  id,
  title,
  body,
}: LocalAlert): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: 'alerts',
    name: i18n.t('alerts.title'),
    importance: AndroidImportance.HIGH,
  });
  return {
    id,
    title,
    ...(body && {body}),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
    },
  };
}

export const localNotifications: LocalNotifications = {
  hasPermission,
  async requestPermission() {
    await notifee.requestPermission();
  },
  openSettings: () => Linking.openSettings(),
  async showAlert(alert) {
    if (await hasPermission()) {
      await notifee.displayNotification(await buildNotification(alert));
    }
  },
  async replaceReminders(reminders) {
    await notifee.cancelTriggerNotifications();
    for (const reminder of (await hasPermission()) ? reminders : []) {
      await notifee.createTriggerNotification(
        await buildNotification(reminder),
        {type: TriggerType.TIMESTAMP, timestamp: Date.now() + reminder.delayMs},
      );
    }
  },
  clearAll: () => notifee.cancelAllNotifications(),
  subscribeToPresses: listener =>
    notifee.onForegroundEvent(({type, detail}) => {
      if (type === EventType.PRESS && detail.notification?.id) {
        listener(detail.notification.id);
      }
    }),
};
