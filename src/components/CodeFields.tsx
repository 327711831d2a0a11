import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextField, type FieldProps} from './TextField';

type Props<Values extends FieldValues, Output> = Omit<
  FieldProps<Values, Output>,
  'label'
> & {label?: string};

export const PhoneField = <Values extends FieldValues, Output>(
  fieldProps: Props<Values, Output>,
): ReactElement => {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('signIn.phone')}
      prefix="+91"
      keyboardType="phone-pad"
      autoComplete="tel"
      {...fieldProps}
    />
  );
};

export const OtpField = <Values extends FieldValues, Output>(
  fieldProps: Props<Values, Output>,
): ReactElement => {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('signIn.code')}
      isLarge
      keyboardType="number-pad"
      autoComplete="sms-otp"
      textContentType="oneTimeCode"
      {...fieldProps}
    />
  );
};

export const InviteCodeField = <Values extends FieldValues, Output>(
  fieldProps: Props<Values, Output>,
): ReactElement => {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('invite.code')}
      isLarge
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      autoFocus
      {...fieldProps}
    />
  );
};
