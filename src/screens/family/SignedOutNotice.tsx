import type {User} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {SubmitButton} from '../../components/WriteButton';
import {useWrite} from '../../hooks/useWrite';
import {inviteApi} from '../../services/api/invites';
import {useParentOverview} from '../../state/session';

/** For a child who has no number, no session and no invite, and so cannot sign in. */
export const SignedOutNotice = ({user}: {user: User}): ReactElement | null => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const write = useWrite();
  const {invites, signedOutChildIds} = useParentOverview();
  const hasInvite = invites.some(invite => invite.childUserId === user.id);
  if (!signedOutChildIds.includes(user.id) || hasInvite) {
    return null;
  }

  const createInvite = (): Promise<void> =>
    write.sendWrite(inviteApi.reinviteChild(user.id), invite =>
      navigation.navigate('Invite', {inviteId: invite.id}),
    );
  return (
    <Notice
      tone="warning"
      message={t('invite.signedOut', {name: user.displayName})}>
      <SubmitButton
        write={write}
        isCompact
        label={t('invite.renew')}
        onPress={createInvite}
      />
    </Notice>
  );
};
