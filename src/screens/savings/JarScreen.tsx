import {
  formatRupees,
  getIndiaDate,
  getMonth,
  isJarFull,
  type LedgerEntry,
} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, HintText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {MoneyActionButton} from '../../components/WriteButton';
import {useDisclosure} from '../../hooks/useDisclosure';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useScreenTitle} from '../../hooks/useScreenTitle';
import {describeForecast} from '../../presentation/descriptions';
import {
  formatInstant,
  formatMonth,
  joinLines,
} from '../../presentation/formatters';
import type {ScreenProps} from '../../routes/types';
import {ledgerApi} from '../../services/api/ledger';
import type {JarDirection} from '../../services/api/savings';
import {useUser} from '../../state/session';
import {EntryAmount} from '../activity/TransactionRow';
import {useHistorySearch} from '../activity/useHistorySearch';
import {OverrideNotice} from '../overrides/OverrideNotice';
import {AdviceNotice} from './AdviceNotice';
import {JarLoader, type JarView} from './JarLoader';
import {JarOptionsCard} from './JarOptionsCard';
import {JarRing} from './JarRing';
import {PurchaseSheet} from './PurchaseSheet';

const JarSummary = ({jar, overview}: JarView): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isOpen, openSheet, closeSheet} = useDisclosure();
  const isChild = useUser().role === 'child';
  const override = overview.limitOverrides.find(
    ({savingsJarId}) => savingsJarId === jar.id,
  );
  const canBuy = isChild && isJarFull(jar) && !override;
  const openMove = (direction: JarDirection): void =>
    navigation.navigate('JarMove', {
      childUserId: overview.user.id,
      jarId: jar.id,
      direction,
    });
  return (
    <>
      <Card>
        <View className="items-center">
          <JarRing jar={jar} size={168} />
          <AppText variant="balance" className="pt-2">
            {formatRupees(jar.balancePaise)}
          </AppText>
          {jar.matchPaise > 0 && (
            <AppText
              variant="label"
              color="link"
              isBold
              className="text-center">
              {t('savings.matchLine', jar)}
            </AppText>
          )}
          <HintText className="text-center">
            {joinLines(
              jar.targetPaise !== null && t('savings.goalAmount', jar),
              describeForecast(jar),
            )}
          </HintText>
        </View>
        {override && isChild && <OverrideNotice override={override} />}
        {!isJarFull(jar) && <AdviceNotice jar={jar} overview={overview} />}
        {canBuy && (
          <MoneyActionButton
            icon="cart"
            label={t('goals.buy')}
            onPress={openSheet}
          />
        )}
        <View className="flex-row gap-2">
          <MoneyActionButton
            variant="secondary"
            className="flex-1"
            label={t('savings.takeOut')}
            isDisabled={jar.balancePaise === 0}
            onPress={() => openMove('withdrawal')}
          />
          <MoneyActionButton
            variant={isJarFull(jar) ? 'secondary' : 'primary'}
            className="flex-1"
            label={t('savings.addMoney')}
            onPress={() => openMove('deposit')}
          />
        </View>
      </Card>
      <JarOptionsCard jar={jar} overview={overview} />
      {isOpen && (
        <PurchaseSheet jar={jar} overview={overview} onClose={closeSheet} />
      )}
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
        entry.note ?? t(isDeposit ? 'savings.deposited' : 'savings.withdrawn')
      }
      subtitle={formatInstant(entry.createdAt)}
      trailing={<EntryAmount entry={entry} />}
    />
  );
};

const JarHistory = ({jar, overview}: JarView): ReactElement => {
  const {t} = useTranslation();
  const {filter, isFiltered, controls} = useHistorySearch();
  const result = usePagedQuery(
    ledgerApi.listEntries({savingsJarId: jar.id, ...filter}),
  );
  useScreenTitle(jar.goalName);
  return (
    <PagedList
      result={result}
      header={
        <>
          <JarSummary jar={jar} overview={overview} />
          {(isFiltered || result.data?.length !== 0) && controls}
        </>
      }
      getGroupTitle={entry =>
        formatMonth(getMonth(getIndiaDate(entry.createdAt)))
      }
      renderRow={entry => <JarEntryRow entry={entry} />}
      emptyState={
        <HintText className="p-4 text-center">
          {t(isFiltered ? 'ledger.noMatch' : 'savings.noHistory')}
        </HintText>
      }
    />
  );
};

const JarScreen = ({route: {params}}: ScreenProps<'Jar'>): ReactElement => (
  <JarLoader {...params}>{view => <JarHistory {...view} />}</JarLoader>
);

export default JarScreen;
