import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/Avatar';
import {RowCard} from '../../components/Card';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ConfirmSheet} from '../../components/Sheet';
import {useWrite} from '../../hooks/useWrite';
import {getFirstName} from '../../presentation/formatters';
import type {ScreenProps} from '../../routes/types';
import {inviteApi} from '../../services/api/invites';
import {useChild} from '../../state/session';

const ManageChildScreen = ({
  navigation,
  route: {params},
}: ScreenProps<'ManageChild'>): ReactElement => {
  const {t} = useTranslation();
  const {user} = useChild(params.childUserId);
  const write = useWrite();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = getFirstName(user.name);
  return (
    <Screen>
      <RowCard>
        <ListRow
          leading={<Avatar user={user} />}
          title={user.name}
          subtitle={
            user.phone ? t('settings.profile', user) : t('invite.waiting')
          }
        />
      </RowCard>
      <RowCard>
        <ListRow
          leading={<IconCircle icon="pencil" />}
          title={t('child.editDetails')}
          onPress={() => navigation.navigate('ProfileForm', params)}
        />
        <ListRow
          leading={<IconCircle icon="cellphone-arrow-down" />}
          title={t('invite.again')}
          subtitle={t('invite.againDetail')}
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          leading={<IconCircle icon="delete" color="negative" />}
          title={t('deletion.child', {name})}
          onPress={() => navigation.navigate('DeleteAccount', params)}
        />
      </RowCard>
      {isConfirming && (
        <ConfirmSheet
          title={t('invite.againTitle', {name})}
          message={t('invite.againMessage')}
          confirmLabel={t('invite.againConfirm')}
          write={write}
          onConfirm={() =>
            write.sendWrite(inviteApi.reinviteChild(user.id), invite =>
              navigation.replace('Invite', {inviteId: invite.id}),
            )
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
};

export default ManageChildScreen;
