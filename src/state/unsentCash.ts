import {useCallback, useEffect, useSyncExternalStore} from 'react';
import {useSession} from '../context/SessionContext';
import type {OutboxItem} from '../services/CashOutbox';
import {useInterval} from '../utils/useInterval';
import {useIsOffline} from './connection';
import {useInvalidateQueries} from './queries';
import {useUser} from './session';

const RETRY_INTERVAL_MS = 15_000;

export function useUnsentCashEntries(): OutboxItem[] {
  const {cashOutbox} = useSession();
  const userId = useUser().id;
  return useSyncExternalStore(
    cashOutbox.subscribeToItems,
    cashOutbox.getItems,
  ).filter(item => item.userId === userId);
}

/** Sends the queued cash entries whenever the server can be reached. */
export function useCashSync(): void {
  const {cashOutbox, reportUnexpectedError} = useSession();
  const userId = useUser().id;
  const invalidateQueries = useInvalidateQueries();
  const isOffline = useIsOffline();
  const shouldSend =
    useUnsentCashEntries().some(item => !item.refusal) && !isOffline;
  const sendEntries = useCallback(
    () =>
      void cashOutbox
        .sendQueuedItems(userId)
        .then(invalidateQueries, reportUnexpectedError),
    [cashOutbox, invalidateQueries, reportUnexpectedError, userId],
  );
  useEffect(() => {
    if (shouldSend) {
      sendEntries();
    }
  }, [sendEntries, shouldSend]);
  useInterval(sendEntries, shouldSend ? RETRY_INTERVAL_MS : null);
}
