import {formatRupees} from '@potli/common';
import type {ReactElement} from 'react';
import {type FieldValues, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getAmountText, getTypedPaise} from '../forms/amountText';
import {useIsNarrow} from '../theme/useIsNarrow';
import {ChipGroup} from './ChoiceControls';
import {type FieldProps, TextField} from './TextField';

interface Props<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  /** Amounts that one tap fills in. */
  presetsPaise?: number[];
}

export const AmountPresets = ({
  presetsPaise = [],
  text,
  onChangeText,
}: {
  presetsPaise?: number[];
  text: string;
  onChangeText(text: string): void;
}): ReactElement | null => {
  const {t} = useTranslation();
  const isNarrow = useIsNarrow();
  const choices = [...new Set(presetsPaise)]
    .filter(value => value > 0)
    .map(value => ({value, label: formatRupees(value)}));
  return choices.length === 0 ? null : (
    <ChipGroup
      label={t('fields.presets')}
      chipClassName={isNarrow && choices.length > 3 ? 'w-[40%] grow' : 'grow'}
      choices={choices}
      value={getTypedPaise(text)}
      onChange={amountPaise => onChangeText(getAmountText(amountPaise))}
    />
  );
};

export const AmountField = <Values extends FieldValues, Output>({
  presetsPaise,
  ...fieldProps
}: Props<Values, Output>): ReactElement => {
  const {field} = useController({
    control: fieldProps.control,
    name: fieldProps.name,
  });
  return (
    <View className="gap-3">
      <TextField
        prefix="₹"
        keyboardType="decimal-pad"
        placeholder="0"
        {...fieldProps}
      />
      <AmountPresets
        presetsPaise={presetsPaise}
        text={field.value}
        onChangeText={field.onChange}
      />
    </View>
  );
};
