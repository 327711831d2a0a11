import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/Avatar';
import {RowCard} from '../../components/Card';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useChildTitle} from '../../hooks/useScreenTitle';
import type {ScreenProps} from '../../routes/types';
import {useChild} from '../../state/session';
import {ReinviteSheet} from './ReinviteSheet';
import {SignedOutNotice} from './SignedOutNotice';

const ManageChildScreen = ({
  navigation,
  route: {params},
}: ScreenProps<'ManageChild'>): ReactElement => {
  const {t} = useTranslation();
  const {user} = useChild(params.childUserId);
  const confirmation = useDisclosure();
  const name = user.displayName;
  useChildTitle('account');
  return (
    <Screen>
      <RowCard>
        <ListRow
          leading={<Avatar user={user} />}
          title={user.name}
          subtitle={
            user.phone ? t('settings.profile', user) : t('settings.born', user)
          }
        />
      </RowCard>
      <SignedOutNotice user={user} />
      <RowCard>
        <ListRow
          leading={<IconCircle icon="pencil" />}
          title={t('child.editDetails')}
          onPress={() => navigation.navigate('ProfileForm', params)}
        />
        <ListRow
          leading={<IconCircle icon="cellphone" />}
          title={t('titles.Devices')}
          onPress={() => navigation.navigate('Devices', params)}
        />
        <ListRow
          leading={<IconCircle icon="cellphone-arrow-down" />}
          title={t('invite.again')}
          subtitle={t('invite.againDetail')}
          onPress={confirmation.openSheet}
        />
        <ListRow
          leading={<IconCircle icon="delete" color="negative" />}
          title={t('deletion.child', {name})}
          onPress={() =>
            navigation.navigate('DeleteAccount', {
              child: {id: user.id, name: user.name},
            })
          }
        />
      </RowCard>
      {confirmation.isOpen && (
        <ReinviteSheet user={user} onClose={confirmation.closeSheet} />
      )}
    </Screen>
  );
};

export default ManageChildScreen;
