import {useServices} from '../context/ServicesContext';
import {useSession} from '../context/SessionContext';
import type {ApiRequest} from '../services/api/requests';
import {getServerTime} from '../services/api/serverTime';
import type {MoneyAction} from '../services/storedFormats';
import {useIsOffline} from '../state/connection';
import {useTrackedWrites} from '../state/pendingWrites';
import {useInvalidateQueries} from '../state/queries';
import {useUser} from '../state/session';
import {useAsyncAction, type WriteStatus} from './useAsyncAction';
import {useUnmountSignal} from './useUnmountSignal';

export interface MoneyWrite extends WriteStatus {
  sendWrite<Result>(
    request: ApiRequest<Result>,
    amountPaise: number,
    onSuccess?: (result: Result) => void | Promise<void>,
  ): Promise<void>;
  clearError(): void;
}

/**
 * Sends through the session's `MoneyWriteTracker`. While a write of the same
 * `kind` and `subjectId` is tracked, a second one is blocked, unless its key is in `ignoredKeys`.
 */
export function useMoneyWrite(
  kind: MoneyAction['kind'],
  subjectId = '',
  childUserId?: string,
  ignoredKeys: string[] = [],
): MoneyWrite {
  const {moneyWrites} = useSession();
  const {playSuccessHaptic} = useServices();
  const userId = useUser().id;
  const isOffline = useIsOffline();
  const invalidateQueries = useInvalidateQueries();
  const unmountSignalRef = useUnmountSignal();
  const {runAction, ...status} = useAsyncAction();

  const trackedWrite = useTrackedWrites()
    .filter(write => !ignoredKeys.includes(write.key))
    .find(
      write =>
        write.kind === 'unknown' ||
        (write.kind === kind && write.subjectId === subjectId),
    );
  const isPending =
    trackedWrite !== undefined &&
    (trackedWrite.phase === 'pending' || !status.isBusy);
  const offlineReason = isOffline ? 'offline' : undefined;
  const blockReason = isPending ? 'pending' : offlineReason;

  return {
    ...status,
    blockReason,
    async sendWrite(request, amountPaise, onSuccess) {
      if (blockReason) {
        return;
      }
      await runAction(async () => {
        const result = await moneyWrites
          .sendWrite(
            request,
            {
              userId,
              kind,
              subjectId,
              childUserId,
              amountPaise,
              startedAtMs: getServerTime().getTime(),
            },
            unmountSignalRef.current,
          )
          .finally(invalidateQueries);
        if (result !== null) {
          playSuccessHaptic();
          await onSuccess?.(result);
        }
      });
    },
  };
}
