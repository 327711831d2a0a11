import type {DeviceSession, User} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {RowCard} from '../../components/Card';
import {ConfirmWriteSheet} from '../../components/ConfirmSheet';
import {EmptyState} from '../../components/EmptyState';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {PlaceholderScreen} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useQuery} from '../../hooks/useQuery';
import {useChildTitle} from '../../hooks/useScreenTitle';
import {useSubjectUserId} from '../../hooks/useSubjectUserId';
import {describeNextSignIn} from '../../presentation/descriptions';
import {formatInstant} from '../../presentation/formatters';
import {authApi} from '../../services/api/auth';
import {useOptionalChild, useUser} from '../../state/session';
import {OtherSessionsRow} from './SignOutRows';

const DeviceRow = ({
  session,
  user,
}: {
  session: DeviceSession;
  user: User;
}): ReactElement => {
  const {t} = useTranslation();
  const confirmation = useDisclosure();
  const deviceName = session.deviceName ?? t('devices.unnamed');
  const signOutButton = (
    <Button
      variant="secondary"
      isCompact
      label={t('settings.signOut')}
      accessibilityLabel={t('devices.signOutNamed', {deviceName})}
      onPress={confirmation.openSheet}
    />
  );

  return (
    <>
      <ListRow
        leading={<IconCircle icon="cellphone" />}
        title={deviceName}
        subtitle={
          session.isCurrent
            ? t('devices.current')
            : t('devices.lastUsed', {
                instant: formatInstant(session.lastUsedAt),
              })
        }
        control={!session.isCurrent && signOutButton}
      />
      {confirmation.isOpen && (
        <ConfirmWriteSheet
          title={t('devices.signOutTitle', {
            deviceName,
            name: user.displayName,
          })}
          message={describeNextSignIn(user)}
          confirmLabel={t('settings.signOutConfirm')}
          request={authApi.revokeDeviceSession(session.id)}
          onClose={confirmation.closeSheet}
        />
      )}
    </>
  );
};

/** The user's own devices, or a child's. */
const DevicesScreen = (): ReactElement => {
  const {t} = useTranslation();
  const userId = useSubjectUserId();
  const ownUser = useUser();
  const user = useOptionalChild(userId)?.user ?? ownUser;
  const result = useQuery(authApi.listSessions(userId));
  useChildTitle('devices');
  if (!result.data) {
    return <PlaceholderScreen result={result} />;
  }

  const sessions = result.data.items;
  return (
    <Screen result={result}>
      {sessions.length === 0 ? (
        <EmptyState
          icon="cellphone-off"
          title={t('devices.empty', {name: user.displayName})}
          message={describeNextSignIn(user)}
        />
      ) : (
        <RowCard>
          {sessions.map(session => (
            <DeviceRow key={session.id} session={session} user={user} />
          ))}
        </RowCard>
      )}
      {userId === ownUser.id && sessions.length > 1 && (
        <RowCard>
          <OtherSessionsRow />
        </RowCard>
      )}
    </Screen>
  );
};

export default DevicesScreen;
