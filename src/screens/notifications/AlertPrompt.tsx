import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {useAlertPermission} from '../../hooks/useAlertPermission';
import {usePreferences} from '../../state/preferences';
import {useMe} from '../../state/session';

/** Offers alerts once, when the first notification shows what they are for. */
export const AlertPrompt = (): ReactElement | null => {
  const {t} = useTranslation();
  const {unreadNotificationCount} = useMe();
  const {isGranted, requestPermission} = useAlertPermission();
  const [{hasAnsweredAlertPrompt}, updatePreferences] = usePreferences();
  if (
    isGranted !== false ||
    hasAnsweredAlertPrompt ||
    unreadNotificationCount === 0
  ) {
    return null;
  }
  const closePrompt = (): void =>
    updatePreferences({hasAnsweredAlertPrompt: true});
  return (
    <Notice icon="bell-ring" message={t('alerts.prompt')}>
      <Button
        variant="text"
        isCompact
        label={t('actions.notNow')}
        onPress={closePrompt}
      />
      <Button
        isCompact
        label={t('alerts.turnOn')}
        onPress={() => requestPermission().finally(closePrompt)}
      />
    </Notice>
  );
};
