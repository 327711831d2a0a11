import {formatRupees, type Transfer} from '@potli/common';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {DiscardGuard} from '../../components/DiscardGuard';
import {DetailRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {SubmitButton} from '../../components/WriteButton';
import {getTypedPaise} from '../../forms/amountText';
import {isInProgress} from '../../hooks/useAsyncAction';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {useChildTitle} from '../../hooks/useScreenTitle';
import type {ScreenProps} from '../../routes/types';
import {transferApi} from '../../services/api/transfers';
import {useAccount, useChild} from '../../state/session';
import {PaymentLimitNotice} from '../spending/PaymentLimitNotice';
import {ShortfallFooter} from '../wallet/AddShortfallButton';
import {useWalletShortfall} from '../wallet/useWalletShortfall';
import {TransferFields, useTransferForm} from './TransferFields';
import {BalancesAfterCard, TransferReceipt} from './TransferReceipt';

const PRESETS_PAISE = [50_00, 100_00, 200_00, 500_00];

const SendMoneyScreen = ({route}: ScreenProps<'SendMoney'>): ReactElement => {
  const {childUserId} = route.params;
  const {t} = useTranslation();
  const child = useChild(childUserId);
  const wallet = useAccount();
  const write = useMoneyWrite('transfer', childUserId);
  const form = useTransferForm(route.params);
  const [receipt, setReceipt] = useState<{transfer: Transfer; note: string}>();
  const amountPaise = getTypedPaise(form.watch('amountPaise'));
  const shortfallPaise = useWalletShortfall(amountPaise, write);
  useChildTitle('send');

  if (receipt) {
    return <TransferReceipt {...receipt} />;
  }
  const submitForm = form.handleSubmit(values =>
    write.sendWrite(
      transferApi.createTransfer({childUserId, ...values}),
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
