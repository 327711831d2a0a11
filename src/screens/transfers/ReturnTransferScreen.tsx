import type {NewTransfer, Transfer} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../components/FormScreen';
import {ConfirmSheet} from '../../components/Sheet';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {getFirstName} from '../../presentation/formatters';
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
  const name = getFirstName(child.user.name);

  if (transfer) {
    return <TransferReceipt transfer={transfer} isReturn />;
  }
  const submitForm = form.handleSubmit(values => {
    if (values.amountPaise > balancePaise) {
      form.setError('amountPaise', {
        message: t('transfer.childShort', {name, balancePaise}),
      });
    } else {
      setUnconfirmedTransfer({childUserId, ...values});
    }
  });
  return (
    <FormScreen
      write={write}
      submitLabel={t('transfer.returnSubmit')}
      onSubmit={submitForm}>
      <TransferFields form={form} child={child} presetsPaise={[balancePaise]} />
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
