import {formatRupees, type Transfer} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ShortfallFooter} from '../../components/AddShortfallButton';
import {Card} from '../../components/Card';
import {DiscardGuard} from '../../components/DiscardGuard';
import {DetailRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {
  BalancesAfterCard,
  TransferReceipt,
} from '../../components/TransferReceipt';
import {SubmitButton} from '../../components/WriteButton';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {useWalletShortfall} from '../../hooks/useWalletShortfall';
import {isInProgress} from '../../hooks/useWrite';
import type {ScreenProps} from '../../navigation/types';
import {transferRequests} from '../../services/api/transfers';
import {useAccount, useChild} from '../../state/session';
import {getTypedPaise} from '../../utils/amountText';
import {PaymentLimitNotice} from './PaymentLimitNotice';
import {TransferFields, useTransferForm} from './TransferFields';

const PRESETS_PAISE = [50_00, 100_00, 200_00, 500_00];

const SendMoneyScreen = ({route}: ScreenProps<'SendMoney'>): ReactElement => {
  const {childUserId} = route.params;
  const {t} = useTranslation();
  const child = useChild(childUserId);
  const wallet = useAccount();
  const write = useMoneyWrite('transfer', childUserId);
  const form = useTransferForm();
  const [receipt, setReceipt] = useState<{transfer: Transfer; note: string}>();
  const amountPaise = getTypedPaise(form.watch('amountPaise'));
  const shortfallPaise = useWalletShortfall(amountPaise, write);

  if (receipt) {
    return <TransferReceipt {...receipt} />;
  }
  const submitForm = form.handleSubmit(values =>
    write.sendWrite(
      transferRequests.createTransfer({childUserId, ...values}),
      values.amountPaise,
      transfer => setReceipt({transfer, note: values.note}),
    ),
  );
  const submitLabel =
    amountPaise > 0
      ? t('transfer.sendAmount', {amountPaise})
      : t('transfer.send');
  return (
    <Screen
      footer={
        shortfallPaise > 0 ? (
          <ShortfallFooter shortfallPaise={shortfallPaise} />
        ) : (
          <SubmitButton
            write={write}
            icon="send"
            label={submitLabel}
            onPress={submitForm}
          />
        )
      }>
      <TransferFields form={form} child={child} presetsPaise={PRESETS_PAISE} />
      {amountPaise > 0 && shortfallPaise === 0 && !isInProgress(write) ? (
        <BalancesAfterCard
          childUserId={childUserId}
          walletBalancePaise={wallet.balancePaise - amountPaise}
          childBalancePaise={child.account.balancePaise + amountPaise}
        />
      ) : (
        <Card>
          <DetailRow
            label={t('wallet.current')}
            value={formatRupees(wallet.balancePaise)}
            isBold
          />
        </Card>
      )}
      <PaymentLimitNotice child={child} amountPaise={amountPaise} />
      <DiscardGuard
        hasUnsavedChanges={form.watch('note') !== '' && !isInProgress(write)}
        write={write}
      />
    </Screen>
  );
};

export default SendMoneyScreen;
