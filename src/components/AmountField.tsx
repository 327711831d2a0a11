import {formatRupees} from '@potli/common';
import type {ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getAmountText, getTypedPaise} from '../forms/amountText';
import {ChipGroup} from './ChoiceControls';
import {TextField, type FieldProps} from './TextField';

interface Props<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  /** Amounts that one tap fills in. */
  presetsPaise?: number[];
}

export const AmountField = <Values extends FieldValues, Output>({
  presetsPaise = [],
  ...fieldProps
}: Props<Values, Output>): ReactElement => {
  const {t} = useTranslation();
  const {field} = useController({
    control: fieldProps.control,
    name: fieldProps.name,
  });
  const choices = [...new Set(presetsPaise)]
    .filter(value => value > 0)
    .map(value => ({value, label: formatRupees(value)}));
  return (
    <View className="gap-3">
      <TextField
        prefix="₹"
        keyboardType="decimal-pad"
        placeholder="0"
        {...fieldProps}
      />
      {choices.length > 0 && (
        <ChipGroup
          label={t('fields.presets')}
          choices={choices}
          value={getTypedPaise(field.value)}
          onChange={amountPaise => field.onChange(getAmountText(amountPaise))}
        />
      )}
    </View>
  );
};
