import type {Invite} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, HintText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {ConfirmSheet} from '../../components/Sheet';
import {SubmitButton} from '../../components/WriteButton';
import {useServices} from '../../context/ServicesContext';
import {useQuery} from '../../hooks/useQuery';
import {useWrite} from '../../hooks/useWrite';
import {formatInstant, getFirstName} from '../../presentation/formatters';
import {describeNotification} from '../../presentation/notificationText';
import type {ScreenProps} from '../../routes/types';
import {familyApi} from '../../services/api/families';
import {inviteApi} from '../../services/api/invites';
import {getServerTime} from '../../services/api/serverTime';
import {useMe, useParentOverview} from '../../state/session';

const InviteCode = ({invite}: {invite: Invite}): ReactElement => {
  const {t} = useTranslation();
  const {shareText, copyText, reportError} = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const {code} = invite;
  const name = getFirstName(invite.childName);
  return (
    <Card>
      <AppText variant="heading" className="text-center">
        {t('invite.title', {name})}
      </AppText>
      <View className="rounded-card bg-link-tint py-4">
        <AppText
          selectable
          variant="balance"
          color="link"
          className="text-center tracking-widest">
          {code}
        </AppText>
      </View>
      <HintText className="text-center">
        {t('invite.validity', {instant: formatInstant(invite.expiresAt)})}
      </HintText>
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          className="flex-1"
          icon={isCopied ? 'check' : 'content-copy'}
          label={isCopied ? t('invite.copied') : t('invite.copy')}
          onPress={() => {
            copyText(code);
            setIsCopied(true);
          }}
        />
        <Button
          className="flex-1"
          icon="share-variant"
          label={t('invite.share')}
          onPress={() =>
            shareText(t('invite.shareText', {code})).catch(reportError)
          }
        />
      </View>
      <HintText>{t('invite.steps', {name})}</HintText>
    </Card>
  );
};

const ClosedInvite = ({invite}: {invite: Invite}): ReactElement => {
  const {t} = useTranslation();
  const joinNotification = useMe().unreadNotifications.find(
    ({kind, childName}) =>
      kind === 'child_joined' && childName === invite.childName,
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
  const invite = useParentOverview().invites.find(({id}) => id === inviteId);
  const renewal = useWrite();
  const cancellation = useWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  // A new invite is missing until `/me` is fetched again; later, missing means used or cancelled.
  const [listedInvite, setListedInvite] = useState(invite);
  if (invite && !listedInvite) {
    setListedInvite(invite);
  }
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
        <InviteCode key={invite.code} invite={invite} />
      )}
      <SubmitButton
        write={renewal}
        variant={isExpired ? 'primary' : 'text'}
        label={t('invite.renew')}
        onPress={() => renewal.sendWrite(inviteApi.renewInvite(inviteId))}
      />
      <Button
        variant="text"
        label={t('invite.cancel')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('invite.cancelTitle')}
          message={t('invite.cancelMessage')}
          confirmLabel={t('invite.cancelConfirm')}
          cancelLabel={t('invite.keep')}
          write={cancellation}
          onConfirm={() =>
            cancellation.sendWrite(inviteApi.cancelInvite(inviteId), () =>
              navigation.popToTop(),
            )
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
};

export default InviteScreen;
