import type {PaymentMethod} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HintText} from '../../components/AppText';
import {IconButton} from '../../components/Button';
import {RowCard, SectionCard} from '../../components/Card';
import {ConfirmWriteSheet} from '../../components/ConfirmSheet';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {useDisclosure} from '../../hooks/useDisclosure';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useQuery} from '../../hooks/useQuery';
import {
  getEntryDay,
  joinDetails,
  joinLines,
} from '../../presentation/formatters';
import {walletApi} from '../../services/api/wallet';
import {useAccount, useParentOverview} from '../../state/session';
import {AutoTopupRow} from './AutoTopupStatus';
import {describeCard} from './CardFields';
import {WithdrawalPartRow} from './WithdrawalPartRow';

const SavedCardRow = ({method}: {method: PaymentMethod}): ReactElement => {
  const {t} = useTranslation();
  const {autoTopup} = useParentOverview();
  const {isOpen, openSheet, closeSheet} = useDisclosure();
  return (
    <>
      <ListRow
        leading={<IconCircle icon="credit-card" />}
        title={describeCard(method)}
        subtitle={t('savedCards.expires', method)}
        control={
          <IconButton
            icon="delete-outline"
            color="secondary"
            label={t('savedCards.removeTitle', method)}
            onPress={openSheet}
          />
        }
      />
      {isOpen && (
        <ConfirmWriteSheet
          title={t('savedCards.removeTitle', method)}
          message={joinLines(
            t('savedCards.removeMessage'),
            autoTopup?.paymentMethodId === method.id &&
              t('savedCards.stopsAutoTopup'),
          )}
          confirmLabel={t('savedCards.removeConfirm')}
          request={walletApi.deletePaymentMethod(method.id)}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

const WalletSettings = (): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const result = useQuery(walletApi.listPaymentMethods());
  return (
    <>
      <RowCard>
        <AutoTopupRow />
        <ListRow
          leading={<IconCircle icon="bank-transfer-out" />}
          title={t('withdrawal.open')}
          subtitle={t('wallet.holds', useAccount())}
          onPress={() => navigation.navigate('Withdraw')}
        />
      </RowCard>
      <SectionCard title={t('savedCards.title')}>
        {result.data ? (
          result.data.items.map(method => (
            <SavedCardRow key={method.id} method={method} />
          ))
        ) : (
          <QueryPlaceholder result={result} />
        )}
        {result.data?.items.length === 0 && (
          <HintText>{t('savedCards.empty')}</HintText>
        )}
      </SectionCard>
    </>
  );
};

/** The wallet's settings, followed by the state of each withdrawal. */
const WalletScreen = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <PagedList
      result={usePagedQuery(walletApi.listWithdrawals())}
      header={<WalletSettings />}
      emptyState={null}
      getGroupTitle={withdrawal =>
        joinDetails(t('ledgerKinds.wallet_withdrawal'), getEntryDay(withdrawal))
      }
      renderRow={({parts}) => (
        <>
          {parts.map((part, index) => (
            <WithdrawalPartRow key={index} part={part} hasStatus />
          ))}
        </>
      )}
    />
  );
};

export default WalletScreen;
