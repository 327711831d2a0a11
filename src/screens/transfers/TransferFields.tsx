import {noteSchema, type ChildSummary, type NewTransfer} from '@potli/common';
import type {ReactElement} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {AmountCard} from '../../components/AmountCard';
import {Avatar} from '../../components/Avatar';
import {TextField} from '../../components/TextField';
import {amountTextSchema, getAmountText} from '../../forms/amountText';
import {useZodForm} from '../../hooks/useZodForm';

const formSchema = z.object({
  amountPaise: amountTextSchema,
  note: noteSchema,
});

type TransferForm = UseFormReturn<
  z.input<typeof formSchema>,
  unknown,
  z.output<typeof formSchema>
>;

export function useTransferForm({
  amountPaise,
  note = '',
}: Partial<NewTransfer> = {}): TransferForm {
  return useZodForm(formSchema, {
    amountPaise: getAmountText(amountPaise),
    note,
  });
}

export const TransferFields = ({
  form,
  child,
  presetsPaise,
  liveError,
}: {
  form: TransferForm;
  child: ChildSummary;
  presetsPaise: number[];
  liveError?: string;
}): ReactElement => {
  const {t} = useTranslation();
  return (
    <AmountCard
      control={form.control}
      name="amountPaise"
      image={<Avatar user={child.user} size={56} />}
      title={child.user.displayName}
      hint={t('transfer.childHas', child.account)}
      liveError={liveError}
      presetsPaise={presetsPaise}>
      <TextField
        control={form.control}
        name="note"
        label={t('transfer.note')}
      />
    </AmountCard>
  );
};
