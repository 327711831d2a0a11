import {useRef, useState} from 'react';
import {useSession} from '../context/SessionContext';

export interface WriteStatus {
  isBusy: boolean;
  error: unknown;
  hasSucceeded?: boolean;
  /** Set for a money write that cannot be sent now. */
  blockReason?: 'offline' | 'pending';
}

export interface AsyncAction extends WriteStatus {
  /** Ignores the call while an earlier one runs, so a double tap acts once. */
  runAction(action: () => Promise<void>): Promise<void>;
  clearError(): void;
}

export function useAsyncAction(): AsyncAction {
  const {reportUnexpectedError} = useSession();
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>();
  const [hasSucceeded, setHasSucceeded] = useState(false);

  async function runAction(action: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    setError(undefined);
    setHasSucceeded(false);
    try {
      await action();
      setHasSucceeded(true);
    } catch (actionError) {
      reportUnexpectedError(actionError);
      setError(actionError);
    }
    isRunningRef.current = false;
    setIsBusy(false);
  }
  return {
    isBusy,
    error,
    hasSucceeded,
    runAction,
    clearError: () => setError(undefined),
  };
}

export function isInProgress(write: WriteStatus): boolean {
  return write.isBusy || write.blockReason === 'pending';
}
