import {noteSchema, type ChildSummary, type LedgerEntry} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {TextField} from '../../components/TextField';
import {SubmitButton} from '../../components/WriteButton';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import {overrideApi} from '../../services/api/limitOverrides';
import {ShortfallFooter} from '../wallet/AddShortfallButton';
import {useWalletShortfall} from '../wallet/useWalletShortfall';

const reasonFormSchema = z.object({reason: noteSchema});

interface Props {
  child: ChildSummary;
  entry: LedgerEntry;
}

export const RequestOverrideButton = ({
  entry,
}: Pick<Props, 'entry'>): ReactElement => {
  const {t} = useTranslation();
  const write = useWrite({isMoneyAction: true});
  const {control, handleSubmit} = useZodForm(reasonFormSchema, {reason: ''});
  const submitForm = handleSubmit(({reason}) =>
    write.sendWrite(
      overrideApi.requestOverride({
        amountPaise: -entry.amountPaise,
        declinedTransactionId: entry.id,
        reason,
      }),
    ),
  );
  return (
    <>
      <TextField
        control={control}
        name="reason"
        label={t('override.optionalReason')}
      />
      <SubmitButton
        write={write}
        icon="hand-wave"
        label={t('override.ask')}
        onPress={submitForm}
      />
    </>
  );
};

export const GrantOverrideButton = ({child, entry}: Props): ReactElement => {
  const {t} = useTranslation();
  const write = useMoneyWrite('approval', entry.id, child.user.id);
  const amountPaise = -entry.amountPaise;
  const transferPaise = Math.max(amountPaise - child.account.balancePaise, 0);
  const shortfallPaise = useWalletShortfall(transferPaise, write);
  return shortfallPaise > 0 ? (
    <ShortfallFooter shortfallPaise={shortfallPaise} />
  ) : (
    <SubmitButton
      write={write}
      label={
        transferPaise > 0
          ? t('override.allowAndSend', {transferPaise})
          : t('override.allow')
      }
      onPress={() =>
        write.sendWrite(
          overrideApi.grantOverride({
            declinedTransactionId: entry.id,
            transferPaise,
          }),
          amountPaise,
        )
      }
    />
  );
};
