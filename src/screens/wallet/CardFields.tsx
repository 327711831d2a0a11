import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextField, type FieldProps} from '../../components/TextField';

export function describeCard({lastFour}: {lastFour: string}): string {
  return `•••• ${lastFour}`;
}

export const CvvField = <Values extends FieldValues, Output>(
  fieldProps: Omit<FieldProps<Values, Output>, 'label'>,
): ReactElement => {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('paymentCard.cvv')}
      keyboardType="number-pad"
      autoComplete="cc-csc"
      secureTextEntry
      {...fieldProps}
    />
  );
};
