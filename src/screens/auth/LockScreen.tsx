import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard, View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {HeaderlessScreen} from '../../components/HeaderlessScreen';
import {Logo} from '../../components/Logo';
import {VerifyPinForm} from '../../components/PinForms';
import {useSession} from '../../context/SessionContext';
import {describeNextSignIn} from '../../presentation/descriptions';
import {useOptionalMe} from '../../state/session';

const LockScreen = (): ReactElement => {
  const {t} = useTranslation();
  const {signOut} = useSession();
  const me = useOptionalMe();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  useEffect(() => {
    Keyboard.dismiss();
    // Android's Back button would otherwise close the screens under the lock.
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        BackHandler.exitApp();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
  return (
    <View
      accessibilityViewIsModal
      className="absolute bottom-0 left-0 right-0 top-0">
      <HeaderlessScreen>
        <View className="items-center">
          <Logo size={64} />
        </View>
        {isConfirmingSignOut ? (
          <EmptyState
            icon="logout"
            title={t('settings.signOutTitle')}
            message={describeNextSignIn(me)}>
            <Button
              variant="danger"
              label={t('settings.signOutConfirm')}
              onPress={signOut}
            />
            <Button
              variant="text"
              label={t('actions.cancel')}
              onPress={() => setIsConfirmingSignOut(false)}
            />
          </EmptyState>
        ) : (
          <>
            <VerifyPinForm />
            <Button
              variant="text"
              label={t('pin.forgot')}
              onPress={() => setIsConfirmingSignOut(true)}
            />
          </>
        )}
      </HeaderlessScreen>
    </View>
  );
};

export default LockScreen;
