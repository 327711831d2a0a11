import type {SavingsJar} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useUser} from '../../state/session';
import {JarRing} from './JarRing';
import {JarRow} from './JarRow';

/** The primary jar on Child Home. While it has no target, it invites the child to pick one. */
export const GoalCard = ({jar}: {jar: SavingsJar}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const childUserId = useUser().id;
  return (
    <RowCard>
      {jar.targetPaise === null ? (
        <ListRow
          leading={<JarRing jar={jar} size={60} />}
          title={t('goals.pick')}
          subtitle={
            jar.balancePaise > 0
              ? t('savings.jarHolds', jar)
              : t('goals.pickDetail')
          }
          onPress={() => navigation.navigate('JarForm', {childUserId, jar})}
        />
      ) : (
        <JarRow jar={jar} childUserId={childUserId} />
      )}
    </RowCard>
  );
};
