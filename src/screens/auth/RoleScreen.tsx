import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {useSession} from '../../context/SessionContext';
import type {ScreenProps} from '../../routes/types';
import {useMe} from '../../state/session';
import {FormIntro} from './FormIntro';

const RoleScreen = ({navigation}: ScreenProps<'Role'>): ReactElement => {
  const {t} = useTranslation();
  const {phone} = useMe();
  const {signOut} = useSession();
  return (
    <Screen>
      <FormIntro title={t('role.title')} message={t('role.message', {phone})} />
      <Card>
        <ListRow
          leading={<IconCircle icon="account-child" size={56} />}
          title={t('role.parent')}
          subtitle={t('role.parentDetail')}
          onPress={() => navigation.navigate('CreateFamily')}
        />
      </Card>
      <Card>
        <ListRow
          leading={<IconCircle icon="bag-personal" color="warning" size={56} />}
          title={t('role.child')}
          subtitle={t('role.childDetail')}
          onPress={() => navigation.navigate('JoinFamily')}
        />
      </Card>
      <Card>
        <ListRow
          leading={
            <IconCircle icon="account-multiple" color="series-4" size={56} />
          }
          title={t('role.secondParent')}
          subtitle={t('role.secondParentDetail')}
          onPress={() => navigation.navigate('JoinAsParent')}
        />
      </Card>
      <Button variant="text" label={t('role.switchNumber')} onPress={signOut} />
    </Screen>
  );
};

export default RoleScreen;
