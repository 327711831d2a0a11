import type {User} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmWriteSheet} from '../../components/ConfirmSheet';
import {inviteApi} from '../../services/api/invites';

export const ReinviteSheet = ({
  user,
  onClose,
}: {
  user: User;
  onClose(): void;
}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ConfirmWriteSheet
      title={t('invite.againTitle', {name: user.displayName})}
      message={t('invite.againMessage')}
      confirmLabel={t('invite.againConfirm')}
      request={inviteApi.reinviteChild(user.id)}
      onSuccess={invite => navigation.navigate('Invite', {inviteId: invite.id})}
      onClose={onClose}
    />
  );
};
