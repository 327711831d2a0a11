import {useRef, useState} from 'react';
import {useSession} from '../context/SessionContext';
import type {ApiRequest} from '../services/api/requests';
import {useIsOffline} from '../state/connection';
import {useInvalidateQueries} from '../state/queries';
import {useIsMounted} from './useIsMounted';

export interface WriteStatus {
  isBusy: boolean;
  error: unknown;
  /** Set for a money write that cannot be sent now. */
  blockReason?: 'offline' | 'pending';
}

export interface AsyncAction extends WriteStatus {
  /** Ignores the call while an earlier one runs, so a double tap acts once. */
  runAction(action: () => Promise<void>): Promise<void>;
  clearError(): void;
}

export interface Write extends WriteStatus {
  sendWrite<Result>(
    request: ApiRequest<Result>,
    onSuccess?: (result: Result) => void | Promise<void>,
  ): Promise<void>;
  clearError(): void;
}

export function useAsyncAction(): AsyncAction {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>();

  async function runAction(action: () => Promise<void>): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsBusy(true);
    setError(undefined);
    await action().catch(setError);
    isRunning.current = false;
    setIsBusy(false);
  }
  return {isBusy, error, runAction, clearError: () => setError(undefined)};
}

/**
 * Sends a write that takes no idempotency key, then refetches. `onSuccess` runs
 * only if the caller is still mounted. `isMoneyAction` disables it while offline.
 */
export function useWrite({isMoneyAction = false} = {}): Write {
  const isOffline = useIsOffline();
  const {api} = useSession();
  const invalidateQueries = useInvalidateQueries();
  const isMounted = useIsMounted();
  const {runAction, ...status} = useAsyncAction();
  return {
    ...status,
    blockReason: isMoneyAction && isOffline ? 'offline' : undefined,
    sendWrite: (request, onSuccess) =>
      runAction(async () => {
        const result = await api
          .sendRequest(request)
          .finally(invalidateQueries);
        if (isMounted.current) {
          await onSuccess?.(result);
        }
      }),
  };
}

export function isInProgress(write: WriteStatus): boolean {
  return write.isBusy || write.blockReason === 'pending';
}
