import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {WriteStatus} from '../hooks/useWrite';
import {Screen} from './Screen';
import {ConfirmSheet} from './Sheet';
import {SubmitButton} from './WriteButton';

interface Props extends PropsWithChildren {
  write: WriteStatus;
  submitLabel: string;
  /** When true, leaving the screen asks first. */
  hasUnsavedChanges?: boolean;
  onSubmit(): void;
}

/** Asks before the screen is left while `isActive`. */
export const DiscardGuard = ({
  isActive,
}: {
  isActive: boolean;
}): ReactElement | null => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isActive, ({data}) => setBlockedAction(data.action));
  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmSheet
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(undefined)}
    />
  );
};

export const FormScreen = ({
  write,
  submitLabel,
  hasUnsavedChanges = false,
  onSubmit,
  children,
}: Props): ReactElement => (
  <Screen
    footer={
      <SubmitButton write={write} label={submitLabel} onPress={onSubmit} />
    }>
    {children}
    {/* A write is still busy when its `onSuccess` leaves the screen. */}
    <DiscardGuard isActive={hasUnsavedChanges && !write.isBusy} />
  </Screen>
);
