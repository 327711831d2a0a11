import {useRef, useState} from 'react';
import {useSession} from '../context/SessionContext';
import {isRefusal} from '../services/api/errors';

export interface WriteStatus {
  isBusy: boolean;
  error: unknown;
  hasSucceeded?: boolean;
  /** True if the last attempt got no definite answer, and so may have been saved. */
  isUnconfirmed?: boolean;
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
  const [isUnconfirmed, setIsUnconfirmed] = useState(false);

  async function runAction(action: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    setError(undefined);
    setHasSucceeded(false);
    setIsUnconfirmed(false);
    try {
      await action();
      setHasSucceeded(true);
    } catch (actionError) {
      reportUnexpectedError(actionError);
      setError(actionError);
      setIsUnconfirmed(!isRefusal(actionError));
    }
    isRunningRef.current = false;
    setIsBusy(false);
  }
  return {
    isBusy,
    error,
    hasSucceeded,
    isUnconfirmed,
    runAction,
    clearError() {
      setError(undefined);
      setHasSucceeded(false);
    },
  };
}

export function isInProgress(write: WriteStatus): boolean {
  return write.isBusy || write.blockReason === 'pending';
}
