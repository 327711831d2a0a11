import {noteSchema, type ChildSummary} from '@potli/common';
import type {ReactElement} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import * as z from 'zod';
import {AmountField} from '../../components/AmountField';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {TextField} from '../../components/TextField';
import {amountTextSchema} from '../../forms/amountText';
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

export function useTransferForm(): TransferForm {
  return useZodForm(formSchema, {amountPaise: '', note: ''});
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
    <Card>
      <View className="-my-2">
        <ListRow
          leading={<Avatar user={child.user} />}
          title={child.user.displayName}
          subtitle={t('transfer.childHas', child.account)}
        />
      </View>
      <AmountField
        control={form.control}
        name="amountPaise"
        label={t('fields.amount')}
        isLarge
        liveError={liveError}
        presetsPaise={presetsPaise}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('transfer.note')}
      />
    </Card>
  );
};
