import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useCallback, useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {WriteStatus} from '../hooks/useAsyncAction';
import {ConfirmSheet} from './ConfirmSheet';
import {dismissSheets} from './Sheet';

interface Props {
  hasUnsavedChanges: boolean;
  /** The write that saves the changes. */
  write: WriteStatus;
}

/** Asks before the screen is left unsaved. During a save, leaving waits for its outcome. */
export const DiscardGuard = ({
  hasUnsavedChanges,
  write,
}: Props): ReactElement | null => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isActive = hasUnsavedChanges && !write.hasSucceeded;
  usePreventRemove(isActive, ({data}) => setBlockedAction(data.action));

  const leaveScreen = useCallback(() => {
    if (blockedAction) {
      setBlockedAction(undefined);
      navigation.dispatch(blockedAction);
    }
  }, [blockedAction, navigation]);
  useEffect(() => {
    if (!isActive) {
      leaveScreen();
    }
  }, [isActive, leaveScreen]);

  if (!blockedAction || !isActive || write.isBusy) {
    return null;
  }
  const textGroup = write.isUnconfirmed ? 'leaveUnconfirmed' : 'discard';
  return (
    <ConfirmSheet
      title={t(`${textGroup}.title`)}
      message={t(`${textGroup}.message`)}
      confirmLabel={t(`${textGroup}.confirm`)}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => dismissSheets().then(leaveScreen)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
};
