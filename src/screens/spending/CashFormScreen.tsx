import {
  addDays,
  MAX_CASH_AGE_DAY_COUNT,
  newCashEntrySchema,
  noteSchema,
  type NewCashEntry,
} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import {AmountField} from '../../components/AmountField';
import {Button} from '../../components/Button';
import {Card, RowCard} from '../../components/Card';
import {SegmentedControl} from '../../components/ChoiceControls';
import {ConfirmWriteSheet} from '../../components/ConfirmSheet';
import {DatePickerRow} from '../../components/DatePickerRow';
import {FormScreen} from '../../components/FormScreen';
import {Notice} from '../../components/Notice';
import {TextField} from '../../components/TextField';
import {useSession} from '../../context/SessionContext';
import {amountTextSchema, getAmountText} from '../../forms/amountText';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useScreenTitle} from '../../hooks/useScreenTitle';
import {useZodForm} from '../../hooks/useZodForm';
import type {ScreenProps} from '../../routes/types';
import {cashApi} from '../../services/api/cashEntries';
import {getServerDate} from '../../services/api/serverTime';
import {useIsOffline} from '../../state/connection';
import {useInvalidateQueries} from '../../state/queries';
import {useUser} from '../../state/session';
import {useSetToast} from '../../state/toast';
import {CategoryChips} from '../activity/CategoryChips';

const formSchema = newCashEntrySchema.extend({
  amountPaise: amountTextSchema,
  note: noteSchema,
});

const CashFormScreen = ({
  navigation,
  route: {params},
}: ScreenProps<'CashForm'>): ReactElement => {
  const {t} = useTranslation();
  const {api, cashOutbox} = useSession();
  const userId = useUser().id;
  const isOffline = useIsOffline();
  const setToast = useSetToast();
  const invalidateQueries = useInvalidateQueries();
  const deletion = useDisclosure();
  const {runAction, ...status} = useAsyncAction();
  const today = getServerDate();
  const {control, handleSubmit, watch, changeValues, formState} = useZodForm(
    formSchema,
    {
      direction: 'out',
      occurredOn: today,
      ...params?.entry,
      amountPaise: getAmountText(params?.entry.amountPaise),
      note: params?.entry.note ?? '',
    },
  );
  const {direction, category, occurredOn} = watch();
  useScreenTitle(params && t('cash.editTitle'));

  async function saveEntry(entry: NewCashEntry): Promise<void> {
    const isSent = await (
      params
        ? api.sendRequest(cashApi.replaceEntry(params.entryId, entry))
        : cashOutbox.addEntry(userId, entry, isOffline)
    ).finally(invalidateQueries);
    setToast({
      id: uuid.v4(),
      title: t(`cash.summary.${entry.direction}`, entry),
      body: isSent ? undefined : t('cash.unsent'),
    });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      write={status}
      submitLabel={t('actions.save')}
      hasUnsavedChanges={formState.isDirty && !deletion.isOpen}
      onSubmit={handleSubmit(entry => runAction(() => saveEntry(entry)))}>
      <SegmentedControl
        label={t('ledgerKinds.cash')}
        choices={(['out', 'in'] as const).map(value => ({
          value,
          label: t(`cash.${value}`),
        }))}
        value={direction}
        onChange={value => changeValues({direction: value})}
      />
      <Card>
        <AmountField
          control={control}
          name="amountPaise"
          label={t('fields.amount')}
          hint={direction === 'in' ? t('cash.inHint') : undefined}
          isLarge
          autoFocus={!params}
        />
        {direction === 'out' && (
          <CategoryChips
            value={category ?? undefined}
            onChange={value => changeValues({category: value})}
          />
        )}
        <TextField control={control} name="note" label={t('transfer.note')} />
      </Card>
      <RowCard>
        <DatePickerRow
          label={t('ledger.time')}
          value={occurredOn}
          minDate={addDays(today, -MAX_CASH_AGE_DAY_COUNT)}
          maxDate={today}
          onChange={date => changeValues({occurredOn: date})}
        />
      </RowCard>
      <Notice icon="eye" message={t('cash.explained')} />
      {params && (
        <Button
          variant="danger"
          label={t('actions.delete')}
          onPress={deletion.openSheet}
        />
      )}
      {params && deletion.isOpen && (
        <ConfirmWriteSheet
          title={t('cash.deleteTitle')}
          message={t(`cash.summary.${params.entry.direction}`, params.entry)}
          confirmLabel={t('cash.deleteConfirm')}
          request={cashApi.deleteEntry(params.entryId)}
          onClose={deletion.closeSheet}
          onSuccess={() => navigation.goBack()}
        />
      )}
    </FormScreen>
  );
};

export default CashFormScreen;
