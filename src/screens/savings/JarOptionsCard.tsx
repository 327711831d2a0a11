import {divideToStep, PAISE_PER_RUPEE} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard} from '../../components/Card';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {joinDetails} from '../../presentation/formatters';
import {savingsApi} from '../../services/api/savings';
import {useUser} from '../../state/session';
import {JarAmountRow} from './JarAmountRow';
import type {JarView} from './JarLoader';

export const JarOptionsCard = ({jar, overview}: JarView): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isParent = useUser().role === 'parent';
  const {user, allowance} = overview;
  const {targetPaise} = jar;
  return (
    <RowCard>
      <ListRow
        leading={<IconCircle icon="pencil" />}
        title={t('savings.edit')}
        subtitle={joinDetails(
          jar.isPrimary && t('savings.primary'),
          jar.allowanceSharePaise > 0 && t('savings.allowanceShare', jar),
        )}
        onPress={() =>
          navigation.navigate('JarForm', {childUserId: user.id, jar})
        }
      />
      {allowance && (
        <JarAmountRow
          icon="calendar-sync"
          label={t('savings.autoDeposit')}
          hint={t('savings.autoDepositHint', allowance)}
          amountPaise={jar.autoDepositPaise}
          presetsPaise={[10, 4, 2].map(divisor =>
            divideToStep(
              allowance.amountPaise,
              divisor,
              PAISE_PER_RUPEE,
              'down',
            ),
          )}
          removeLabel={t('savings.stopAutoDeposit')}
          buildRequest={autoDepositPaise =>
            savingsApi.updateJar(jar.id, {autoDepositPaise})
          }
        />
      )}
      {isParent && targetPaise !== null && (
        <JarAmountRow
          icon="hand-heart"
          label={t('savings.match')}
          hint={t('savings.matchHint', {name: user.displayName})}
          amountPaise={jar.matchPaise}
          presetsPaise={[10, 4, 2].map(divisor =>
            divideToStep(targetPaise, divisor, 10 * PAISE_PER_RUPEE, 'nearest'),
          )}
          removeLabel={t('savings.withdrawMatch')}
          buildRequest={matchPaise => savingsApi.setMatch(jar.id, matchPaise)}
        />
      )}
    </RowCard>
  );
};
