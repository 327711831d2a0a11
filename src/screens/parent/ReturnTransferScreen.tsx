import type {NewTransfer, Transfer} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../components/FormScreen';
import {ConfirmSheet} from '../../components/Sheet';
import {TransferReceipt} from '../../components/TransferReceipt';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import type {ScreenProps} from '../../navigation/types';
import {transferRequests} from '../../services/api/transfers';
import {useChild} from '../../state/session';
import {getFirstName} from '../../utils/formatters';
import {TransferFields, useTransferForm} from './TransferFields';

const ReturnTransferScreen = ({
  route,
}: ScreenProps<'ReturnTransfer'>): ReactElement => {
  const {childUserId} = route.params;
  const {t} = useTranslation();
  const child = useChild(childUserId);
  const write = useMoneyWrite('return_transfer', childUserId);
  const form = useTransferForm();
  const [unconfirmed, setUnconfirmed] = useState<NewTransfer>();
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
      setUnconfirmed({childUserId, ...values});
    }
  });
  return (
    <FormScreen
      write={write}
      submitLabel={t('transfer.returnSubmit')}
      onSubmit={submitForm}>
      <TransferFields form={form} child={child} presetsPaise={[balancePaise]} />
      {unconfirmed && (
        <ConfirmSheet
          title={t('transfer.returnTitle', unconfirmed)}
          message={t('transfer.returnMessage', {name})}
          confirmLabel={t('transfer.returnConfirm')}
          onConfirm={() => {
            setUnconfirmed(undefined);
            void write.sendWrite(
              transferRequests.createReturnTransfer(unconfirmed),
              unconfirmed.amountPaise,
              setTransfer,
            );
          }}
          onClose={() => setUnconfirmed(undefined)}
        />
      )}
    </FormScreen>
  );
};

export default ReturnTransferScreen;
