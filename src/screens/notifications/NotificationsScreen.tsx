import {getIndiaTime, type Notification} from '@potli/common';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {SubmitButton} from '../../components/WriteButton';
import {useOpenNotification} from '../../hooks/useOpenNotification';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useWrite} from '../../hooks/useWrite';
import {
  formatTime,
  getEntryDay,
  joinDetails,
  joinLines,
} from '../../presentation/formatters';
import {NOTIFICATION_STYLES} from '../../presentation/notificationStyles';
import {describeNotification} from '../../presentation/notificationText';
import {describeOutcome, OUTCOME_STYLES} from '../../presentation/outcomes';
import {notificationApi} from '../../services/api/notifications';
import {useMe, useUser} from '../../state/session';

const NotificationRow = memo(
  ({notification}: {notification: Notification}): ReactElement => {
    const {t} = useTranslation();
    const openNotification = useOpenNotification();
    const {title, body} = describeNotification(notification, useUser().role);
    const {kind, outcome, outcomeActorName} = notification;
    const {icon, color} = outcome
      ? OUTCOME_STYLES[outcome]
      : NOTIFICATION_STYLES[kind];
    return (
      <ListRow
        leading={<IconCircle icon={icon} color={color} />}
        title={title}
        subtitle={joinLines(
          body,
          joinDetails(
            outcome && describeOutcome({outcome, actorName: outcomeActorName}),
            formatTime(getIndiaTime(notification.createdAt)),
          ),
        )}
        trailing={
          notification.readAt === null && (
            <View
              role="img"
              aria-label={t('inbox.unread')}
              className="h-2.5 w-2.5 rounded-full bg-link"
            />
          )
        }
        onPress={() => openNotification(notification)}
      />
    );
  },
);

const NotificationsScreen = (): ReactElement => {
  const {t} = useTranslation();
  const result = usePagedQuery(notificationApi.listNotifications());
  const {unreadNotificationCount} = useMe();
  const write = useWrite();
  return (
    <PagedList
      result={result}
      getGroupTitle={getEntryDay}
      renderRow={notification => (
        <NotificationRow notification={notification} />
      )}
      emptyState={
        <EmptyState
          icon="bell"
          title={t('inbox.empty')}
          message={t('inbox.emptyMessage')}
        />
      }
      footer={
        unreadNotificationCount > 0 && (
          <SubmitButton
            write={write}
            variant="secondary"
            icon="check-all"
            label={t('inbox.markAll')}
            onPress={() => write.sendWrite(notificationApi.markAsRead())}
          />
        )
      }
    />
  );
};

export default NotificationsScreen;
