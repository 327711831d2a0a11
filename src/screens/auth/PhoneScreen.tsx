import {otpRequestSchema} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {PhoneField} from '../../components/CodeFields';
import {FormScreen} from '../../components/FormScreen';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import type {ScreenProps} from '../../routes/types';
import {authApi} from '../../services/api/auth';
import {FormIntro} from './FormIntro';
import {LostNumberSheet} from './LostNumberSheet';

const PhoneScreen = ({navigation}: ScreenProps<'Phone'>): ReactElement => {
  const {t} = useTranslation();
  const write = useWrite();
  const lostNumberSheet = useDisclosure();
  const {control, handleSubmit} = useZodForm(otpRequestSchema, {phone: ''});
  const submitForm = handleSubmit(({phone}) =>
    write.sendWrite(authApi.requestOtp(phone), delivery =>
      navigation.navigate('Otp', {phone, ...delivery}),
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
        <PhoneField
          control={control}
          name="phone"
          autoFocus
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      {Boolean(write.error) && (
        <Button
          variant="text"
          label={t('signIn.haveCode')}
          onPress={handleSubmit(({phone}) =>
            navigation.navigate('Otp', {phone, isDeliveryConfirmed: false}),
          )}
        />
      )}
      <View>
        <Button
          variant="text"
          label={t('signIn.noNumber')}
          onPress={() => navigation.navigate('InviteSignIn')}
        />
        <Button
          variant="text"
          isCompact
          label={t('phoneChange.lost')}
          onPress={lostNumberSheet.openSheet}
        />
        <Button
          variant="text"
          isCompact
          label={t('privacy.open')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
      {lostNumberSheet.isOpen && (
        <LostNumberSheet onClose={lostNumberSheet.closeSheet} />
      )}
    </FormScreen>
  );
};

export default PhoneScreen;
