import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HintText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CreatePinForm, VerifyPinForm} from '../../components/PinForms';
import {Screen} from '../../components/Screen';
import {SubmitButton} from '../../components/WriteButton';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {ScreenProps} from '../../routes/types';
import {useAppPin} from '../../state/appLock';

const AppPinScreen = ({navigation}: ScreenProps<'AppPin'>): ReactElement => {
  const {t} = useTranslation();
  const {hasPin, savePin} = useAppPin();
  const removal = useAsyncAction();
  const [step, setStep] = useState<'verify' | 'options' | 'create'>(
    hasPin ? 'verify' : 'create',
  );
  return (
    <Screen>
      <HintText className="px-4 py-2 text-center">
        {t('pin.explained')}
      </HintText>
      {step === 'verify' && (
        <VerifyPinForm onVerified={() => setStep('options')} />
      )}
      {step === 'create' && <CreatePinForm onCreated={navigation.goBack} />}
      {step === 'options' && (
        <Card>
          <Button label={t('pin.change')} onPress={() => setStep('create')} />
          <SubmitButton
            write={removal}
            variant="danger"
            label={t('pin.remove')}
            onPress={() =>
              removal.runAction(() => savePin(null).then(navigation.goBack))
            }
          />
        </Card>
      )}
    </Screen>
  );
};

export default AppPinScreen;
