import {useState} from 'react';
import {useSession} from '../context/SessionContext';
import {WriteSender} from '../services/api/WriteSender';
import type {ApiRequest} from '../services/api/requests';
import {useIsOffline} from '../state/connection';
import {useInvalidateQueries} from '../state/queries';
import {useAsyncAction, type WriteStatus} from './useAsyncAction';
import {useUnmountSignal} from './useUnmountSignal';

export interface Write extends WriteStatus {
  sendWrite<Result>(
    request: ApiRequest<Result>,
    onSuccess?: (result: Result) => void | Promise<void>,
  ): Promise<void>;
  clearError(): void;
}

/**
 * Sends a write that needs no pending state, then refetches. `onSuccess` runs
 * only if the caller is still mounted. `isMoneyAction` disables it while offline.
 */
export function useWrite({isMoneyAction = false} = {}): Write {
  const isOffline = useIsOffline();
  const {api} = useSession();
  const invalidateQueries = useInvalidateQueries();
  const unmountSignalRef = useUnmountSignal();
  const {runAction, ...status} = useAsyncAction();
  const [sender] = useState(() => new WriteSender(api));

  return {
    ...status,
    blockReason: isMoneyAction && isOffline ? 'offline' : undefined,
    sendWrite: (request, onSuccess) =>
      runAction(async () => {
        const result = await sender
          .sendWrite(request)
          .finally(invalidateQueries);
        if (!unmountSignalRef.current.aborted) {
          await onSuccess?.(result);
        }
      }),
  };
}
