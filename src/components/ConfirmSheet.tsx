import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {WriteStatus} from '../hooks/useAsyncAction';
import {useWrite} from '../hooks/useWrite';
import type {ApiRequest} from '../services/api/requests';
import {AppText} from './AppText';
import {Button} from './Button';
import {dismissSheets, Sheet} from './Sheet';
import {SubmitButton} from './WriteButton';

interface ConfirmProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'danger' | 'primary';
  write?: WriteStatus;
  onConfirm(): void;
  onClose(): void;
}

const IDLE_WRITE: WriteStatus = {isBusy: false, error: undefined};

/** Confirms an action that destroys something or takes money from someone. */
export const ConfirmSheet = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  variant = 'danger',
  write = IDLE_WRITE,
  onConfirm,
  onClose,
  children,
}: ConfirmProps): ReactElement => {
  const {t} = useTranslation();
  const footer = (
    <>
      <SubmitButton
        write={write}
        variant={variant}
        label={confirmLabel}
        onPress={onConfirm}
      />
      <Button
        variant="text"
        label={cancelLabel ?? t('actions.cancel')}
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <AppText>{message}</AppText>
      {children}
    </Sheet>
  );
};

interface ConfirmWriteProps<Result> extends Omit<
  ConfirmProps,
  'write' | 'onConfirm'
> {
  request: ApiRequest<Result>;
  /** Runs after `onClose`. */
  onSuccess?(result: Result): void;
}

/** Confirms and sends `request`. The sheet owns the write, so its error goes when it closes. */
export const ConfirmWriteSheet = <Result,>({
  request,
  onSuccess,
  ...sheetProps
}: ConfirmWriteProps<Result>): ReactElement => {
  const write = useWrite();
  const sendRequest = (): Promise<void> =>
    write.sendWrite(request, async result => {
      await dismissSheets();
      sheetProps.onClose();
      onSuccess?.(result);
    });
  return <ConfirmSheet {...sheetProps} write={write} onConfirm={sendRequest} />;
};
