import {createRuleIssue, otpSchema, phoneSchema} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {OtpField, PhoneField} from '../../components/CodeFields';
import {FormScreen} from '../../components/FormScreen';
import {useSession} from '../../context/SessionContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import {getErrorMessage} from '../../presentation/errorMessages';
import type {ScreenProps} from '../../routes/types';
import {authApi} from '../../services/api/auth';
import {isRefusal} from '../../services/api/errors';
import {useMe} from '../../state/session';
import {useSetToast} from '../../state/toast';

const CodesForm = ({
  phone,
  onRestart,
}: {
  phone: string;
  onRestart(): void;
}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [currentPhone] = useState(useMe().phone);
  const setToast = useSetToast();
  const write = useWrite();
  const formSchema = z.object({
    currentPhoneCode: currentPhone ? otpSchema : z.string(),
    newPhoneCode: otpSchema,
  });
  const {control, handleSubmit} = useZodForm(
    formSchema,
    {currentPhoneCode: '', newPhoneCode: ''},
    {onEdit: write.clearError},
  );

  const submitForm = handleSubmit(({currentPhoneCode, newPhoneCode}) =>
    write.sendWrite(
      authApi.changePhone({
        phone,
        newPhoneCode,
        currentPhoneCode: currentPhoneCode || undefined,
      }),
      () => {
        setToast({id: phone, title: t('phoneChange.changed', {phone})});
        navigation.goBack();
      },
    ),
  );
  const refusedField = isRefusal(write.error)
    ? write.error.body.field
    : undefined;
  const getFieldError = (field: string): string | undefined =>
    field === refusedField ? getErrorMessage(write.error) : undefined;

  return (
    <FormScreen
      write={refusedField ? {...write, error: undefined} : write}
      submitLabel={t('phoneChange.submit')}
      onSubmit={submitForm}>
      <Card>
        {currentPhone ? (
          <OtpField
            control={control}
            name="currentPhoneCode"
            label={t('phoneChange.code', {phone: currentPhone})}
            liveError={getFieldError('currentPhoneCode')}
            autoFocus
          />
        ) : null}
        <OtpField
          control={control}
          name="newPhoneCode"
          label={t('phoneChange.code', {phone})}
          liveError={getFieldError('newPhoneCode')}
          autoFocus={!currentPhone}
        />
      </Card>
      <Button
        variant="text"
        label={t('phoneChange.restart')}
        onPress={onRestart}
      />
    </FormScreen>
  );
};

/** Changes the user's number, or adds one for a child who has none. */
const PhoneFormScreen = ({
  navigation,
}: ScreenProps<'PhoneForm'>): ReactElement => {
  const {t} = useTranslation();
  const {api} = useSession();
  const currentPhone = useMe().phone;
  const delivery = useAsyncAction();
  const [newPhone, setNewPhone] = useState<string>();
  const formSchema = z.object({
    phone: phoneSchema.refine(
      phone => phone !== currentPhone,
      createRuleIssue({reason: 'phone_unchanged'}),
    ),
  });
  const {control, handleSubmit} = useZodForm(formSchema, {phone: ''});
  if (newPhone) {
    return (
      <CodesForm phone={newPhone} onRestart={() => setNewPhone(undefined)} />
    );
  }

  const sendCodes = handleSubmit(({phone}) =>
    delivery.runAction(async () => {
      if (currentPhone) {
        await api.sendRequest(authApi.requestOtp(currentPhone));
      }
      await api.sendRequest(authApi.requestOtp(phone));
      setNewPhone(phone);
    }),
  );

  return (
    <FormScreen
      write={delivery}
      submitLabel={t('actions.continue')}
      onSubmit={sendCodes}>
      <Card>
        <PhoneField
          control={control}
          name="phone"
          label={t('phoneChange.newPhone')}
          hint={
            currentPhone
              ? t('phoneChange.bothCodes', {phone: currentPhone})
              : t('phoneChange.oneCode')
          }
          autoFocus
        />
      </Card>
      {currentPhone ? (
        <Button
          variant="text"
          label={t('phoneChange.lost')}
          onPress={() => navigation.navigate('Help', {topic: 'lostNumber'})}
        />
      ) : null}
    </FormScreen>
  );
};

export default PhoneFormScreen;
