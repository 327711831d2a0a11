import {otpSchema, SECOND_MS} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {HintText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {OtpField} from '../../components/CodeFields';
import {FormScreen} from '../../components/FormScreen';
import {useServices} from '../../context/ServicesContext';
import {useServerTime} from '../../hooks/useServerTime';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import {i18n} from '../../i18n/i18n';
import type {RootStackParamList, ScreenProps} from '../../routes/types';
import {authApi} from '../../services/api/auth';
import {hasErrorCode} from '../../services/api/errors';
import {getServerTime} from '../../services/api/serverTime';
import {useSignIn} from '../../state/session';
import {FormIntro} from './FormIntro';

const RESEND_DELAY_MS = 30 * SECOND_MS;

const ResendButton = ({
  isCodeUnusable,
  onResend,
}: {
  /** True skips the delay. */
  isCodeUnusable: boolean;
  onResend(onSent: () => void): void;
}): ReactElement => {
  const {t} = useTranslation();
  const now = useServerTime(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const secondCount = Math.ceil(
    (sentAt.getTime() + RESEND_DELAY_MS - now.getTime()) / SECOND_MS,
  );
  if (secondCount > 0 && !isCodeUnusable) {
    return (
      <HintText className="py-3 text-center">
        {t('signIn.resendIn', {secondCount})}
      </HintText>
    );
  }
  return (
    <Button
      variant="text"
      label={t('signIn.resend')}
      onPress={() => onResend(() => setSentAt(getServerTime()))}
    />
  );
};

function describeDelivery(params: RootStackParamList['Otp']): string {
  if ('inviteCode' in params) {
    return i18n.t('signIn.codeAtParent');
  }
  return params.isDeliveryConfirmed
    ? i18n.t('signIn.codeMessage', params)
    : i18n.t('signIn.codeDelayed', params);
}

const formSchema = z.object({code: otpSchema});

const OtpScreen = ({route: {params}}: ScreenProps<'Otp'>): ReactElement => {
  const {t} = useTranslation();
  const {deviceName} = useServices();
  const signIn = useSignIn();
  const write = useWrite();
  const {control, handleSubmit} = useZodForm(
    formSchema,
    {code: ''},
    {onEdit: write.clearError},
  );

  const submitForm = handleSubmit(({code}) =>
    write.sendWrite(
      'phone' in params
        ? authApi.verifyOtp({phone: params.phone, code, deviceName})
        : authApi.verifyInviteOtp({
            inviteCode: params.inviteCode,
            code,
            deviceName,
          }),
      signIn,
    ),
  );
  const codeRequest =
    'phone' in params
      ? authApi.requestOtp(params.phone)
      : authApi.requestInviteOtp(params.inviteCode);

  return (
    <FormScreen
      write={write}
      submitLabel={t('signIn.verify')}
      onSubmit={submitForm}>
      <FormIntro
        title={t('signIn.codeTitle')}
        message={describeDelivery(params)}
      />
      <Card>
        <OtpField
          control={control}
          name="code"
          autoFocus
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <ResendButton
        isCodeUnusable={
          hasErrorCode(write.error, 'otp_expired') ||
          hasErrorCode(write.error, 'otp_attempts_exceeded')
        }
        onResend={onSent => write.sendWrite(codeRequest, onSent)}
      />
    </FormScreen>
  );
};

export default OtpScreen;
