import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {maskDate} from '../forms/inputMasks';
import {TextField, type FieldProps} from './TextField';

export const DobField = <Values extends FieldValues, Output>(
  fieldProps: Omit<FieldProps<Values, Output>, 'label'>,
): ReactElement => {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('fields.dob')}
      placeholder={t('fields.dobFormat')}
      keyboardType="number-pad"
      maskText={maskDate}
      {...fieldProps}
    />
  );
};
