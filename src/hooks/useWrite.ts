import {useRef} from 'react';
import uuid from 'react-native-uuid';
import {useSession} from '../context/SessionContext';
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
        if (!unmountSignalRef.current.aborted) {
          await onSuccess?.(result);
        }
      }),
  };
}
