import type {Notification} from '@potli/common';
import {CommonActions, useNavigation} from '@react-navigation/native';
import {useSession} from '../context/SessionContext';
import {getNotificationDestination} from '../routes/destinations';
import {notificationApi} from '../services/api/notifications';
import {useInvalidateQueries} from '../state/queries';
import {useMe} from '../state/session';

/** Returns the function that marks a notification as read and opens its subject. */
export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useNavigation();
  const {api, reportUnexpectedError} = useSession();
  const me = useMe();
  const invalidateQueries = useInvalidateQueries();
  return notification => {
    if (notification.readAt === null) {
      // If this fails, the item stays unread.
      api
        .sendRequest(notificationApi.markAsRead([notification.id]))
        .then(invalidateQueries, reportUnexpectedError);
    }
    const {name, params} = getNotificationDestination(notification, me);
    navigation.dispatch(CommonActions.navigate(name, params, {pop: true}));
  };
}
