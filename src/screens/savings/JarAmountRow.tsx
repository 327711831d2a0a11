import {formatRupees} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountField} from '../../components/AmountField';
import {Button} from '../../components/Button';
import {PickerRow} from '../../components/PickerRow';
import {SubmitButton} from '../../components/WriteButton';
import {amountFormSchema, getAmountText} from '../../forms/amountText';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import type {ApiRequest} from '../../services/api/requests';
import type {IconName} from '../../theme/theme';

interface Props {
  icon: IconName;
  label: string;
  hint: string;
  amountPaise: number;
  presetsPaise: number[];
  removeLabel: string;
  buildRequest(amountPaise: number): ApiRequest<unknown>;
}

const AmountForm = ({
  hint,
  amountPaise,
  presetsPaise,
  removeLabel,
  buildRequest,
  onSaved,
}: Props & {onSaved(): void}): ReactElement => {
  const {t} = useTranslation();
  const write = useWrite();
  const {control, handleSubmit} = useZodForm(
    amountFormSchema,
    {amountPaise: getAmountText(amountPaise || null)},
    {onEdit: write.clearError},
  );
  const saveAmount = (paise: number): Promise<void> =>
    write.sendWrite(buildRequest(paise), onSaved);
  return (
    <>
      <AmountField
        control={control}
        name="amountPaise"
        label={t('fields.amount')}
        hint={hint}
        presetsPaise={presetsPaise}
        isLarge
      />
      <SubmitButton
        write={write}
        label={t('actions.save')}
        onPress={handleSubmit(values => saveAmount(values.amountPaise))}
      />
      {amountPaise > 0 && (
        <Button
          variant="text"
          label={removeLabel}
          isDisabled={write.isBusy}
          onPress={() => saveAmount(0)}
        />
      )}
    </>
  );
};

/** A list row for an optional amount of a jar. Its sheet saves at once. */
export const JarAmountRow = (props: Props): ReactElement => {
  const {t} = useTranslation();
  return (
    <PickerRow
      icon={props.icon}
      label={props.label}
      valueText={
        props.amountPaise > 0
          ? formatRupees(props.amountPaise)
          : t('actions.off')
      }
      renderPicker={closeSheet => (
        <AmountForm {...props} onSaved={closeSheet} />
      )}
    />
  );
};
