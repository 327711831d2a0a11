import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isInProgress, type WriteStatus} from '../hooks/useAsyncAction';
import {getErrorMessage} from '../presentation/errorMessages';
import {useIsOffline} from '../state/connection';
import {Button, type ButtonProps} from './Button';
import {Notice} from './Notice';

/** Says why a write failed or cannot be sent. */
export const WriteNotice = ({
  write,
  className,
}: {
  write: WriteStatus;
  className?: string;
}): ReactElement | null => {
  const {t} = useTranslation();
  if (write.blockReason === 'pending') {
    return (
      <Notice
        tone="warning"
        icon="timer-sand"
        message={t('pending.blocked')}
        className={className}
      />
    );
  }
  return write.error ? (
    <Notice
      tone="negative"
      message={getErrorMessage(write.error)}
      className={className}
    />
  ) : null;
};

/** The button of a write. For a money write, it is disabled while offline or pending, and says so. */
export const WriteButton = ({
  write,
  ...buttonProps
}: ButtonProps & {write: WriteStatus}): ReactElement => {
  const {t} = useTranslation();
  if (write.blockReason === 'offline') {
    const label = t('offline.title');
    return (
      <Button
        {...buttonProps}
        icon="cloud-off-outline"
        label={label}
        accessibilityLabel={t('offline.action', {action: buttonProps.label})}
        isDisabled
      />
    );
  }
  return <Button {...buttonProps} isBusy={isInProgress(write)} />;
};

/** A form's main button, under the reason that its last attempt failed. */
export const SubmitButton = (
  props: ButtonProps & {write: WriteStatus},
): ReactElement => (
  <View className="gap-2">
    <WriteNotice write={props.write} />
    <WriteButton {...props} />
  </View>
);

/** A button that opens a money action. It is disabled while offline. */
export const MoneyActionButton = (props: ButtonProps): ReactElement => {
  const isOffline = useIsOffline();
  return <Button {...props} isDisabled={props.isDisabled || isOffline} />;
};
