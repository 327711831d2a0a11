import type {Role} from '@potli/common';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextField, type FieldProps} from './TextField';

export const DisplayNameField = <Values extends FieldValues, Output>({
  memberRole,
  ...fieldProps
}: Omit<FieldProps<Values, Output>, 'label'> & {
  memberRole: Role;
}): ReactElement => {
  const {t} = useTranslation();
  return (
    <TextField
      label={t(`displayNames.${memberRole}.label`)}
      hint={t(`displayNames.${memberRole}.hint`)}
      autoCapitalize="words"
      autoComplete="off"
      {...fieldProps}
    />
  );
};
