import {otpVerificationSchema, SECOND_MS} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HintText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormScreen} from '../../components/FormScreen';
import {TextField} from '../../components/TextField';
import {useServerTime} from '../../hooks/useServerTime';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import type {ScreenProps} from '../../routes/types';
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

const OtpScreen = ({route}: ScreenProps<'Otp'>): ReactElement => {
  const {phone, isDeliveryConfirmed} = route.params;
  const {t} = useTranslation();
  const signIn = useSignIn();
  const write = useWrite();
  const {control, handleSubmit} = useZodForm(
    otpVerificationSchema,
    {
      phone,
      code: '',
    },
    {onEdit: write.clearError},
  );
  const submitForm = handleSubmit(verification =>
    write.sendWrite(authApi.verifyOtp(verification), signIn),
  );
  return (
    <FormScreen
      write={write}
      submitLabel={t('signIn.verify')}
      onSubmit={submitForm}>
      <FormIntro
        title={t('signIn.codeTitle')}
        message={
          isDeliveryConfirmed
            ? t('signIn.codeMessage', {phone})
            : t('signIn.codeDelayed', {phone})
        }
      />
      <Card>
        <TextField
          control={control}
          name="code"
          label={t('signIn.code')}
          isLarge
          keyboardType="number-pad"
          autoComplete="sms-otp"
          textContentType="oneTimeCode"
          autoFocus
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <ResendButton
        isCodeUnusable={
          hasErrorCode(write.error, 'otp_expired') ||
          hasErrorCode(write.error, 'otp_attempts_exceeded')
        }
        onResend={onSent => write.sendWrite(authApi.requestOtp(phone), onSent)}
      />
    </FormScreen>
  );
};

export default OtpScreen;
