import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {ConfirmSheet} from '../../components/Sheet';
import {useSession} from '../../context/SessionContext';
import {useWrite} from '../../hooks/useWrite';
import {authApi} from '../../services/api/auth';

export const SignOutRow = (): ReactElement => {
  const {t} = useTranslation();
  const {signOut} = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconCircle icon="logout" />}
        title={t('settings.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.signOutTitle')}
          message={t('settings.signOutMessage')}
          confirmLabel={t('settings.signOutConfirm')}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export const OtherSessionsRow = (): ReactElement => {
  const {t} = useTranslation();
  const write = useWrite();
  const [step, setStep] = useState<'idle' | 'confirming' | 'done'>('idle');
  return (
    <>
      <ListRow
        leading={<IconCircle icon="cellphone-remove" />}
        title={t('settings.signOutOthers')}
        subtitle={step === 'done' ? t('settings.othersSignedOut') : undefined}
        subtitleColor="positive"
        onPress={() => setStep('confirming')}
      />
      {step === 'confirming' && (
        <ConfirmSheet
          title={t('settings.signOutOthersTitle')}
          message={t('settings.signOutOthersMessage')}
          confirmLabel={t('settings.signOutOthersConfirm')}
          write={write}
          onConfirm={() =>
            write.sendWrite(authApi.revokeOtherSessions(), () =>
              setStep('done'),
            )
          }
          onClose={() => setStep('idle')}
        />
      )}
    </>
  );
};
