import {
  formatDate,
  formatRupees,
  getIndiaDate,
  type LedgerEntry,
  type SavingsJar,
} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, HintText} from '../../components/AppText';
import {Card, RowCard} from '../../components/Card';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {PagedList} from '../../components/PagedList';
import {MoneyActionButton} from '../../components/WriteButton';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useScreenTitle} from '../../hooks/useScreenTitle';
import {describeForecast} from '../../presentation/descriptions';
import {formatInstant, joinDetails} from '../../presentation/formatters';
import type {ScreenProps} from '../../routes/types';
import {ledgerApi} from '../../services/api/ledger';
import type {JarDirection} from '../../services/api/savings';
import {EntryAmount} from '../activity/TransactionRow';
import {JarLoader} from './JarLoader';
import {JarRing} from './JarRow';
import {describeSavingAdvice} from './savingAdvice';

interface JarProps {
  jar: SavingsJar;
  childUserId: string;
}

const JarSummary = ({jar, childUserId}: JarProps): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openMove = (direction: JarDirection): void =>
    navigation.navigate('JarMove', {childUserId, jarId: jar.id, direction});
  return (
    <>
      <Card>
        <View className="items-center">
          <JarRing jar={jar} size={128} />
          <AppText variant="balance" className="pt-2">
            {formatRupees(jar.balancePaise)}
          </AppText>
          <HintText className="text-center">
            {joinDetails(
              jar.targetPaise !== null && t('savings.goalAmount', jar),
              describeForecast(jar),
            )}
          </HintText>
        </View>
        <Notice icon="lightbulb-on" message={describeSavingAdvice(jar)} />
        <View className="flex-row gap-2">
          <MoneyActionButton
            variant="secondary"
            className="flex-1"
            label={t('savings.takeOut')}
            isDisabled={jar.balancePaise === 0}
            onPress={() => openMove('withdrawal')}
          />
          <MoneyActionButton
            className="flex-1"
            label={t('savings.addMoney')}
            onPress={() => openMove('deposit')}
          />
        </View>
      </Card>
      <RowCard>
        <ListRow
          leading={<IconCircle icon="pencil" />}
          title={t('savings.edit')}
          subtitle={joinDetails(
            jar.isPrimary && t('savings.primary'),
            jar.allowanceSharePaise > 0 && t('savings.allowanceShare', jar),
          )}
          onPress={() => navigation.navigate('JarForm', {childUserId, jar})}
        />
      </RowCard>
    </>
  );
};

const JarEntryRow = ({entry}: {entry: LedgerEntry}): ReactElement => {
  const {t} = useTranslation();
  const isDeposit = entry.amountPaise > 0;
  return (
    <ListRow
      leading={
        <IconCircle
          icon={isDeposit ? 'arrow-down' : 'arrow-up'}
          color={isDeposit ? 'positive' : 'warning'}
        />
      }
      title={
        isDeposit
          ? (entry.note ?? t('savings.deposited'))
          : t('savings.withdrawn')
      }
      subtitle={formatInstant(entry.createdAt)}
      trailing={<EntryAmount entry={entry} />}
    />
  );
};

const JarHistory = ({jar, childUserId}: JarProps): ReactElement => {
  const {t} = useTranslation();
  const result = usePagedQuery(ledgerApi.listEntries({savingsJarId: jar.id}));
  useScreenTitle(jar.goalName);
  return (
    <PagedList
      result={result}
      header={<JarSummary jar={jar} childUserId={childUserId} />}
      getGroupTitle={entry =>
        formatDate(getIndiaDate(entry.createdAt), 'MMMM YYYY')
      }
      renderRow={entry => <JarEntryRow entry={entry} />}
      emptyState={
        <HintText className="p-4 text-center">
          {t('savings.noHistory')}
        </HintText>
      }
    />
  );
};

const JarScreen = ({route: {params}}: ScreenProps<'Jar'>): ReactElement => (
  <JarLoader {...params}>
    {jar => <JarHistory jar={jar} childUserId={params.childUserId} />}
  </JarLoader>
);

export default JarScreen;
