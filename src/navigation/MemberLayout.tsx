import type {NotificationKind} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {View} from 'react-native';
import {Toast} from '../components/Toast';
import {useServices} from '../context/ServicesContext';
import {useSession} from '../context/SessionContext';
import {useLiveUpdates, useMidnightRefetch} from '../hooks/useLiveUpdates';
import {useOpenNotification} from '../hooks/useOpenNotification';
import {useTaskReminders} from '../hooks/useTaskReminders';
import {NOTIFICATION_STYLES} from '../presentation/notificationStyles';
import {describeNotification} from '../presentation/notificationText';
import {REMINDER_ID_PREFIX} from '../presentation/taskReminders';
import {useTaskCelebration} from '../screens/tasks/useTaskCelebration';
import {useNewNotifications} from '../state/announcements';
import {useTrackedWrites} from '../state/pendingWrites';
import {usePreferences} from '../state/preferences';
import {useMe, useUser} from '../state/session';
import {useSetToast} from '../state/toast';
import {useCashSync} from '../state/unsentCash';

const CELEBRATED_KINDS: NotificationKind[] = [
  'override_approved',
  'jar_goal_reached',
  'jar_match_offered',
  'transfer_received',
  'allowance_paid',
  'task_approved',
  'quiz_reward_paid',
];

/** Opens the outcome of a money write whose own screen had closed before it arrived. */
function useLateOutcomes(): void {
  const navigation = useNavigation();
  const {moneyWrites} = useSession();
  const userId = useUser().id;
  const writeKey = useTrackedWrites().find(write => write.outcome)?.key;

  useEffect(
    () => void moneyWrites.resolveStoredWrites(userId),
    [moneyWrites, userId],
  );
  useEffect(() => {
    if (writeKey) {
      navigation.navigate('WriteOutcome', {writeKey});
    }
  }, [navigation, writeKey]);
}

function useAlertPresses(): void {
  const navigation = useNavigation();
  const {notifications} = useServices();
  const {unreadNotifications} = useMe();
  const openNotification = useOpenNotification();

  const handlePress = useEffectEvent((id: string) => {
    const notification = unreadNotifications.find(item => item.id === id);
    if (notification) {
      openNotification(notification);
    } else if (id.startsWith(REMINDER_ID_PREFIX)) {
      navigation.navigate('ChildTabs', {screen: 'Tasks'}, {pop: true});
    } else {
      navigation.navigate('Notifications');
    }
  });
  useEffect(
    () => notifications.subscribeToPresses(id => handlePress(id)),
    [notifications],
  );
}

/** Removes the system alert of each notification that has been read or handled, and of each finished task. */
function useAlertRemoval(): void {
  const {notifications, reportError} = useServices();
  const {unreadNotifications, childOverview} = useMe();

  useEffect(() => {
    const tasks = childOverview?.taskSummary.actionableTasks ?? [];
    notifications
      .retainAlerts([
        ...unreadNotifications.map(({id}) => id),
        ...tasks.map(({id}) => REMINDER_ID_PREFIX + id),
      ])
      .catch(reportError);
  }, [childOverview, notifications, reportError, unreadNotifications]);
}

/** Runs the subscriptions that last while a family member is signed in. */
export const MemberLayout = ({children}: PropsWithChildren): ReactElement => {
  const {role} = useUser();
  const {notifications, reportError} = useServices();
  const [{mutedAlertGroups}] = usePreferences();
  const setToast = useSetToast();
  useLiveUpdates();
  useMidnightRefetch();
  useLateOutcomes();
  useCashSync();
  useTaskReminders();
  useTaskCelebration();
  useAlertPresses();
  useAlertRemoval();

  useNewNotifications(newNotifications => {
    for (const notification of newNotifications.filter(
      ({kind}) => !mutedAlertGroups.includes(NOTIFICATION_STYLES[kind].group),
    )) {
      notifications
        .showAlert({
          id: notification.id,
          ...describeNotification(notification, role),
        })
        .catch(reportError);
    }
    const [highestPriorityNotification] = CELEBRATED_KINDS.flatMap(kind =>
      newNotifications.filter(notification => notification.kind === kind),
    );
    if (highestPriorityNotification && role === 'child') {
      setToast({
        id: highestPriorityNotification.id,
        ...describeNotification(highestPriorityNotification, role),
        tone: 'celebration',
      });
    }
  });

  return (
    <View className="flex-1">
      {children}
      <Toast />
    </View>
  );
};
