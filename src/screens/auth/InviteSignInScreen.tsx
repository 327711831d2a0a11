import {inviteOtpRequestSchema} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {InviteCodeField} from '../../components/CodeFields';
import {FormScreen} from '../../components/FormScreen';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import type {ScreenProps} from '../../routes/types';
import {authApi} from '../../services/api/auth';
import {FormIntro} from './FormIntro';

const InviteSignInScreen = ({
  navigation,
}: ScreenProps<'InviteSignIn'>): ReactElement => {
  const {t} = useTranslation();
  const write = useWrite();
  const {control, handleSubmit} = useZodForm(
    inviteOtpRequestSchema,
    {inviteCode: ''},
    {onEdit: write.clearError},
  );

  const submitForm = handleSubmit(({inviteCode}) =>
    write.sendWrite(authApi.requestInviteOtp(inviteCode), delivery =>
      navigation.navigate('Otp', {inviteCode, ...delivery}),
    ),
  );

  return (
    <FormScreen
      write={write}
      submitLabel={t('signIn.sendToParent')}
      onSubmit={submitForm}>
      <FormIntro
        title={t('family.joinTitle')}
        message={t('signIn.noNumberMessage')}
      />
      <Card>
        <InviteCodeField
          control={control}
          name="inviteCode"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
    </FormScreen>
  );
};

export default InviteSignInScreen;
