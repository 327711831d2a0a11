import {otpRequestSchema} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {FormScreen} from '../../components/FormScreen';
import {TextField} from '../../components/TextField';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import type {ScreenProps} from '../../routes/types';
import {authApi} from '../../services/api/auth';
import {FormIntro} from './FormIntro';

const PhoneScreen = ({navigation}: ScreenProps<'Phone'>): ReactElement => {
  const {t} = useTranslation();
  const write = useWrite();
  const {control, handleSubmit} = useZodForm(otpRequestSchema, {phone: ''});
  const submitForm = handleSubmit(({phone}) =>
    write.sendWrite(authApi.requestOtp(phone), () =>
      navigation.navigate('Otp', {phone}),
    ),
  );
  return (
    <FormScreen
      write={write}
      submitLabel={t('signIn.sendCode')}
      onSubmit={submitForm}>
      <FormIntro
        title={t('signIn.phoneTitle')}
        message={t('signIn.phoneMessage')}
      />
      <Card>
        <TextField
          control={control}
          name="phone"
          label={t('signIn.phone')}
          prefix="+91"
          keyboardType="phone-pad"
          autoComplete="tel"
          autoFocus
          onSubmitEditing={() => submitForm()}
        />
      </Card>
    </FormScreen>
  );
};

export default PhoneScreen;
