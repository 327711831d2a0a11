import {useRef, useState} from 'react';
import uuid from 'react-native-uuid';
import {useSession} from '../context/SessionContext';
import type {ApiRequest} from '../services/api/requests';
import {useIsOffline} from '../state/connection';
import {useInvalidateQueries} from '../state/queries';
import {useIsMounted} from './useIsMounted';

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

export interface Write extends WriteStatus {
  sendWrite<Result>(
    request: ApiRequest<Result>,
    onSuccess?: (result: Result) => void | Promise<void>,
  ): Promise<void>;
  clearError(): void;
}

export function useAsyncAction(): AsyncAction {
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
    await action().then(() => setHasSucceeded(true), setError);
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

/**
 * Sends a write that needs no pending state, then refetches. `onSuccess` runs
 * only if the caller is still mounted. `isMoneyAction` disables it while offline.
 */
export function useWrite({isMoneyAction = false} = {}): Write {
  const isOffline = useIsOffline();
  const {api} = useSession();
  const invalidateQueries = useInvalidateQueries();
  const isMountedRef = useIsMounted();
  const {runAction, ...status} = useAsyncAction();
  const unconfirmedRequestRef = useRef<{content: string; key: string}>(null);

  /** Repeating an unconfirmed request reuses its idempotency key, so it creates nothing twice. */
  async function sendWithKey<Result>(
    request: ApiRequest<Result>,
  ): Promise<Result> {
    const content = JSON.stringify([request.url, request.body]);
    if (unconfirmedRequestRef.current?.content !== content) {
      unconfirmedRequestRef.current = {content, key: uuid.v4()};
    }
    const result = request.schema.parse(
      await api.fetchJson(request, unconfirmedRequestRef.current.key),
    );
    unconfirmedRequestRef.current = null;
    return result;
  }

  return {
    ...status,
    blockReason: isMoneyAction && isOffline ? 'offline' : undefined,
    sendWrite: (request, onSuccess) =>
      runAction(async () => {
        const result = await sendWithKey(request).finally(invalidateQueries);
        if (isMountedRef.current) {
          await onSuccess?.(result);
        }
      }),
  };
}

export function isInProgress(write: WriteStatus): boolean {
  return write.isBusy || write.blockReason === 'pending';
}
