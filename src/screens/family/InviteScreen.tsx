import type {Invite} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ConfirmWriteSheet} from '../../components/ConfirmSheet';
import {EmptyState} from '../../components/EmptyState';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {SubmitButton} from '../../components/WriteButton';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useQuery} from '../../hooks/useQuery';
import {useWrite} from '../../hooks/useWrite';
import {describeNotification} from '../../presentation/notificationText';
import type {ScreenProps} from '../../routes/types';
import {familyApi} from '../../services/api/families';
import {inviteApi} from '../../services/api/invites';
import {getServerTime} from '../../services/api/serverTime';
import {useChildren, useMe, useParentOverview} from '../../state/session';
import {InviteCode} from './InviteCode';

const ClosedInvite = ({invite}: {invite: Invite}): ReactElement => {
  const {t} = useTranslation();
  const child = useChildren().find(({user}) => user.name === invite.childName);
  const joinNotification = useMe().unreadNotifications.find(
    ({kind, childUserId}) =>
      (kind === 'child_joined' || kind === 'child_device_joined') &&
      childUserId === child?.user.id,
  );
  return joinNotification ? (
    <EmptyState
      isIllustrated
      icon="account-check"
      color="positive"
      title={describeNotification(joinNotification, 'parent').title}
      message={t('invite.joinedMessage')}
    />
  ) : (
    <EmptyState
      icon="email-check"
      title={t('invite.closed')}
      message={t('invite.closedMessage')}
    />
  );
};

const InviteScreen = ({
  navigation,
  route,
}: ScreenProps<'Invite'>): ReactElement => {
  const {inviteId} = route.params;
  const {t} = useTranslation();
  const result = useQuery(familyApi.getMe());
  const openInvite = useParentOverview().invites.find(
    ({id}) => id === inviteId,
  );
  const renewal = useWrite();
  const renewalSheet = useDisclosure();
  const cancellationSheet = useDisclosure();

  // A new invite is missing until `/me` is fetched again; later, missing means used or cancelled.
  const [listedInvite, setListedInvite] = useState(openInvite);
  if (openInvite && openInvite !== listedInvite) {
    setListedInvite(openInvite);
  }
  // The event of a cancellation can arrive before its response, which the sheet awaits.
  const invite = cancellationSheet.isOpen ? listedInvite : openInvite;
  const doneButton = (
    <Button
      variant="secondary"
      label={t('actions.done')}
      onPress={navigation.popToTop}
    />
  );
  if (!invite) {
    return (
      <Screen footer={doneButton}>
        {listedInvite ? (
          <ClosedInvite invite={listedInvite} />
        ) : (
          <QueryPlaceholder result={result} />
        )}
      </Screen>
    );
  }

  const isExpired = invite.expiresAt <= getServerTime();
  return (
    <Screen footer={doneButton}>
      {isExpired ? (
        <EmptyState
          icon="clock-alert"
          color="warning"
          title={t('invite.expired')}
        />
      ) : (
        <InviteCode
          key={invite.code}
          invite={invite}
          title={t('invite.title', invite)}
          shareMessage={t('invite.shareText', invite)}
          instructions={t('invite.steps', invite)}
        />
      )}
      <SubmitButton
        write={renewal}
        variant={isExpired ? 'primary' : 'text'}
        label={t('invite.renew')}
        onPress={
          isExpired
            ? () => renewal.sendWrite(inviteApi.renewInvite(inviteId))
            : renewalSheet.openSheet
        }
      />
      <Button
        variant="text"
        label={t('invite.cancel')}
        onPress={cancellationSheet.openSheet}
      />
      {renewalSheet.isOpen && (
        <ConfirmWriteSheet
          title={t('invite.renewTitle')}
          message={t('invite.renewMessage', invite)}
          confirmLabel={t('invite.renewConfirm')}
          request={inviteApi.renewInvite(inviteId)}
          onClose={renewalSheet.closeSheet}
        />
      )}
      {cancellationSheet.isOpen && (
        <ConfirmWriteSheet
          title={t('invite.cancelTitle', invite)}
          message={
            invite.childUserId
              ? t('invite.cancelAgainMessage', invite)
              : t('invite.cancelMessage')
          }
          confirmLabel={t('invite.cancelConfirm')}
          cancelLabel={t('invite.keep')}
          request={inviteApi.cancelInvite(inviteId)}
          onSuccess={() => navigation.popToTop()}
          onClose={cancellationSheet.closeSheet}
        />
      )}
    </Screen>
  );
};

export default InviteScreen;
