import type {NewTransfer, Transfer} from '@potli/common';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {FormScreen} from '../../components/FormScreen';
import {getTypedPaise} from '../../forms/amountText';
import {isInProgress} from '../../hooks/useAsyncAction';
import {useLiveRefusal} from '../../hooks/useLiveRefusal';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {useChildTitle} from '../../hooks/useScreenTitle';
import type {ScreenProps} from '../../routes/types';
import {transferApi} from '../../services/api/transfers';
import {useChild} from '../../state/session';
import {TransferFields, useTransferForm} from './TransferFields';
import {TransferReceipt} from './TransferReceipt';

const ReturnTransferScreen = ({
  route,
}: ScreenProps<'ReturnTransfer'>): ReactElement => {
  const {childUserId} = route.params;
  const {t} = useTranslation();
  const child = useChild(childUserId);
  const write = useMoneyWrite('return_transfer', childUserId);
  const form = useTransferForm();
  const [unconfirmedTransfer, setUnconfirmedTransfer] = useState<NewTransfer>();
  const [transfer, setTransfer] = useState<Transfer>();
  const {balancePaise} = child.account;
  const name = child.user.displayName;
  useChildTitle('return');

  const isOverBalance =
    getTypedPaise(form.watch('amountPaise')) > balancePaise &&
    !isInProgress(write);
  useLiveRefusal(write, isOverBalance);

  if (transfer) {
    return <TransferReceipt transfer={transfer} isReturn />;
  }
  const submitForm = form.handleSubmit(values => {
    if (!isOverBalance) {
      setUnconfirmedTransfer({childUserId, ...values});
    }
  });
  return (
    <FormScreen
      write={write}
      submitLabel={t('transfer.returnSubmit')}
      onSubmit={submitForm}>
      <TransferFields
        form={form}
        child={child}
        presetsPaise={[balancePaise]}
        liveError={
          isOverBalance
            ? t('transfer.childShort', {name, balancePaise})
            : undefined
        }
      />
      {unconfirmedTransfer && (
        <ConfirmSheet
          title={t('transfer.returnTitle', unconfirmedTransfer)}
          message={t('transfer.returnMessage', {name})}
          confirmLabel={t('transfer.returnConfirm')}
          onConfirm={() => {
            setUnconfirmedTransfer(undefined);
            void write.sendWrite(
              transferApi.createReturnTransfer(unconfirmedTransfer),
              unconfirmedTransfer.amountPaise,
              setTransfer,
            );
          }}
          onClose={() => setUnconfirmedTransfer(undefined)}
        />
      )}
    </FormScreen>
  );
};

export default ReturnTransferScreen;
