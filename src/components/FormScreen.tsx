import type {PropsWithChildren, ReactElement} from 'react';
import type {WriteStatus} from '../hooks/useAsyncAction';
import {DiscardGuard} from './DiscardGuard';
import {Screen} from './Screen';
import {SubmitButton} from './WriteButton';

interface Props extends PropsWithChildren {
  write: WriteStatus;
  submitLabel: string;
  /** When true, leaving the screen asks first. */
  hasUnsavedChanges?: boolean;
  onSubmit(): void;
}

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
    <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} write={write} />
  </Screen>
);
