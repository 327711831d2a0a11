import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet, ConfirmWriteSheet} from '../../components/ConfirmSheet';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {dismissSheets} from '../../components/Sheet';
import {useSession} from '../../context/SessionContext';
import {useDisclosure} from '../../hooks/useDisclosure';
import {describeNextSignIn} from '../../presentation/descriptions';
import {authApi} from '../../services/api/auth';
import {useOptionalMe} from '../../state/session';
import {useSetToast} from '../../state/toast';

export const SignOutRow = (): ReactElement => {
  const {t} = useTranslation();
  const {signOut} = useSession();
  const me = useOptionalMe();
  const confirmation = useDisclosure();
  return (
    <>
      <ListRow
        leading={<IconCircle icon="logout" />}
        title={t('settings.signOut')}
        onPress={confirmation.openSheet}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t('settings.signOutTitle')}
          message={describeNextSignIn(me)}
          confirmLabel={t('settings.signOutConfirm')}
          onConfirm={() => dismissSheets().then(() => signOut())}
          onClose={confirmation.closeSheet}
        />
      )}
    </>
  );
};

export const OtherSessionsRow = (): ReactElement => {
  const {t} = useTranslation();
  const confirmation = useDisclosure();
  const setToast = useSetToast();

  return (
    <>
      <ListRow
        leading={<IconCircle icon="cellphone-remove" />}
        title={t('settings.signOutOthers')}
        onPress={confirmation.openSheet}
      />
      {confirmation.isOpen && (
        <ConfirmWriteSheet
          title={t('settings.signOutOthersTitle')}
          message={t('settings.signOutOthersMessage')}
          confirmLabel={t('settings.signOutOthersConfirm')}
          request={authApi.revokeOtherSessions()}
          onSuccess={() =>
            setToast({id: 'sessions', title: t('settings.othersSignedOut')})
          }
          onClose={confirmation.closeSheet}
        />
      )}
    </>
  );
};
