import type {Me, Notification, NotificationKind} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {View} from 'react-native';
import {Toast} from '../components/Toast';
import {useServices} from '../context/ServicesContext';
import {useSession} from '../context/SessionContext';
import {useLiveUpdates, useMidnightRefetch} from '../hooks/useLiveUpdates';
import {useOpenNotification} from '../hooks/useOpenNotification';
import {NOTIFICATION_STYLES} from '../presentation/notificationStyles';
import {describeNotification} from '../presentation/notificationText';
import {REMINDER_ID_PREFIX} from '../presentation/taskReminders';
import {useTaskCelebration} from '../screens/tasks/useTaskCelebration';
import {familyApi} from '../services/api/families';
import {useNewNotifications} from '../state/announcements';
import {useLocaleSync} from '../state/locale';
import {useTrackedWrites} from '../state/pendingWrites';
import {usePreferences} from '../state/preferences';
import {useMe, useUser} from '../state/session';
import {isMuted, useAlertSync} from '../state/systemAlerts';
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
  const {api, reportUnexpectedError} = useSession();
  const cachedMe = useMe();
  const openNotification = useOpenNotification();
  const [press, setPress] = useState<{id: string}>();

  const openAlert = useEffectEvent(async (id: string) => {
    if (id.startsWith(REMINDER_ID_PREFIX)) {
      navigation.navigate('ChildTabs', {screen: 'Tasks'}, {pop: true});
      return;
    }
    const findNotification = (me: Me): Notification | undefined =>
      me.unreadNotifications.find(item => item.id === id);
    // An alert from a background refresh is newer than the cached `/me`.
    const notification =
      findNotification(cachedMe) ??
      (await api
        .sendRequest(familyApi.getMe())
        .then(findNotification, reportUnexpectedError));
    if (notification) {
      openNotification(notification);
    } else {
      navigation.navigate('Notifications');
    }
  });
  // A launching press arrives before the navigator has mounted, so it is opened after the next render.
  useEffect(
    () => notifications.subscribeToPresses(id => setPress({id})),
    [notifications],
  );
  useEffect(() => {
    if (press) {
      void openAlert(press.id);
    }
  }, [press]);
}

/** Shows one toast for each batch of new notifications: a child's celebration, or else the newest that someone else caused. */
function useNotificationToasts(): void {
  const {role, displayName} = useUser();
  const [preferences] = usePreferences();
  const setToast = useSetToast();
  useNewNotifications(notifications => {
    const [celebration] =
      role === 'child'
        ? CELEBRATED_KINDS.flatMap(kind =>
            notifications.filter(notification => notification.kind === kind),
          )
        : [];
    const notification =
      celebration ??
      notifications.find(
        candidate =>
          !isMuted(preferences, candidate) &&
          candidate.actorName !== displayName,
      );
    if (notification) {
      setToast({
        id: notification.id,
        ...describeNotification(notification, role),
        tone: celebration && 'celebration',
        iconStyle: NOTIFICATION_STYLES[notification.kind],
      });
    }
  });
}

/** Runs the subscriptions that last while a family member is signed in. */
export const MemberLayout = ({children}: PropsWithChildren): ReactElement => {
  useLiveUpdates();
  useMidnightRefetch();
  useLateOutcomes();
  useCashSync();
  useLocaleSync();
  useTaskCelebration();
  useAlertPresses();
  useAlertSync();
  useNotificationToasts();

  return (
    <View className="flex-1">
      {children}
      <Toast />
    </View>
  );
};
