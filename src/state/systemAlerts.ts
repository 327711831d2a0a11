import type {Me, Notification} from '@potli/common';
import {useEffect} from 'react';
import {useServices} from '../context/ServicesContext';
import {getLocale, setLocale} from '../i18n/i18n';
import {NOTIFICATION_STYLES} from '../presentation/notificationStyles';
import {describeNotification} from '../presentation/notificationText';
import {buildTaskReminders, getReminderId} from '../presentation/taskReminders';
import {createUnexpectedErrorReporter} from '../services/api/errors';
import {familyApi} from '../services/api/families';
import {getServerTime} from '../services/api/serverTime';
import type {
  DeviceServices,
  LocalNotifications,
} from '../services/deviceServices';
import {getOpenSession, type Session} from '../services/openSession';
import type {Preferences} from '../services/storedFormats';
import {listNewNotifications} from './announcements';
import {useAppState} from './appState';
import {getUserLocale} from './locale';
import {usePreferences} from './preferences';
import {useMe} from './session';

export function isMuted(
  {mutedAlertGroups}: Preferences,
  {kind}: Notification,
): boolean {
  return mutedAlertGroups.includes(NOTIFICATION_STYLES[kind].group);
}

/** Schedules the task reminders, and removes the alerts of what has been read, handled or finished. */
async function syncAlerts(
  notifications: LocalNotifications,
  {unreadNotifications, childOverview}: Me,
  preferences: Preferences,
): Promise<void> {
  const summary = childOverview?.taskSummary;
  const reminders =
    summary && !preferences.mutedAlertGroups.includes('tasks')
      ? buildTaskReminders(summary, getServerTime())
      : [];
  await Promise.all([
    notifications.retainAlerts([
      ...unreadNotifications.map(({id}) => id),
      ...(summary?.actionableTasks.map(getReminderId) ?? []),
    ]),
    notifications.replaceReminders(reminders),
  ]);
}

export function useAlertSync(): void {
  const {notifications, reportError} = useServices();
  const [preferences] = usePreferences();
  const me = useMe();
  const appState = useAppState();
  // Scheduling needs permission, which the user may have granted since, so `appState` is a dependency.
  useEffect(() => {
    syncAlerts(notifications, me, preferences).catch(reportError);
  }, [appState, me, notifications, preferences, reportError]);
}

/** With no screen mounted, nothing else has set the language. `/me` holds text, so a change fetches it again. */
async function fetchLocalizedMe(
  {api, store}: Session,
  services: DeviceServices,
): Promise<Me> {
  const me = await api.sendRequest(familyApi.getMe());
  const locale = getUserLocale(
    await store.loadUnsentLocale(),
    me.user,
    services,
  );
  if (locale === getLocale()) {
    return me;
  }
  setLocale(locale);
  return api.sendRequest(familyApi.getMe());
}

/** Posts an alert for each inbox item that the user has neither seen in the app nor been alerted to. */
async function refreshInBackground(services: DeviceServices): Promise<void> {
  const session = await getOpenSession(services);
  const {api, store} = session;
  if (!api.tokens) {
    return;
  }
  const me = await fetchLocalizedMe(session, services);
  const {preferences, knownIds} = await store.loadAlertState(me.user?.id ?? '');
  if (api.signal.aborted) {
    return;
  }
  const {notifications} = services;
  const role = me.user?.role ?? 'parent';
  const newNotifications = listNewNotifications(
    me.unreadNotifications,
    knownIds,
  )
    .filter(notification => !isMuted(preferences, notification))
    .reverse();
  // These are queued in one step, so a sign-out's `clearAll` runs after all of them.
  await Promise.all([
    store.saveAlertedIds(me.unreadNotifications.map(({id}) => id)),
    ...newNotifications.map(notification =>
      notifications.showAlert({
        id: notification.id,
        ...describeNotification(notification, role),
      }),
    ),
    syncAlerts(notifications, me, preferences),
  ]);
}

/** Call when the bundle loads: the system runs the task with no view mounted. */
export function startBackgroundRefresh(services: DeviceServices): void {
  services.registerBackgroundTask(() =>
    refreshInBackground(services).catch(
      createUnexpectedErrorReporter(services.reportError),
    ),
  );
}
