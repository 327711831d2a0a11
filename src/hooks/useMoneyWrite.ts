import {useEffect, useEffectEvent} from 'react';
import uuid from 'react-native-uuid';
import {useSession} from '../context/SessionContext';
import {i18n} from '../i18n/i18n';
import {
  attemptMoneyWrite,
  resolveMoneyWrite,
  type WriteOutcome,
} from '../services/api/moneyWrites';
import type {ApiRequest} from '../services/api/requests';
import type {MoneyAction, PendingWrite} from '../services/storedFormats';
import {useIsOffline} from '../state/connection';
import {
  usePendingWriteControls,
  useTrackedWrites,
} from '../state/pendingWrites';
import {useInvalidateQueries} from '../state/queries';
import {useUser} from '../state/session';
import {useSetToast} from '../state/toast';
import {useIsMounted} from './useIsMounted';
import {useAsyncAction, type WriteStatus} from './useWrite';

// A list row can unmount before the response to its write arrives. Its success needs no screen.
const ROW_KINDS: MoneyAction['kind'][] = [
  'approval',
  'allowance_run',
  'jar_move',
];

export interface MoneyWrite extends WriteStatus {
  sendWrite<Result>(
    request: ApiRequest<Result>,
    amountPaise: number,
    onSuccess?: (result: Result) => void,
  ): Promise<void>;
  clearError(): void;
}

/**
 * Sends a money write exactly once. Its idempotency key is stored first. With
 * no definite answer, the write is pending until the server resolves the key,
 * and a second write of the same `kind` and `subjectId` is blocked.
 */
export function useMoneyWrite(
  kind: MoneyAction['kind'],
  subjectId = '',
): MoneyWrite {
  const {api} = useSession();
  const userId = useUser().id;
  const isOffline = useIsOffline();
  const invalidateQueries = useInvalidateQueries();
  const setToast = useSetToast();
  const isMountedRef = useIsMounted();
  const {addWrite, updateWrite, removeWrite} = usePendingWriteControls();
  const {runAction, ...status} = useAsyncAction();

  const earlierWrite = useTrackedWrites().find(
    write =>
      write.kind === 'unknown' ||
      (write.kind === kind && write.subjectId === subjectId),
  );
  const isPending =
    earlierWrite !== undefined &&
    (earlierWrite.phase === 'resolving' || !status.isBusy);
  const offlineReason = isOffline ? 'offline' : undefined;
  const blockReason = isPending ? 'pending' : offlineReason;

  // Once the screen has closed, the banner shows a write that is still being sent.
  const showBanner = useEffectEvent(() => {
    if (earlierWrite && !ROW_KINDS.includes(kind)) {
      updateWrite(earlierWrite, {phase: 'resolving'});
    }
  });
  useEffect(() => () => showBanner(), []);

  /** Returns null if the outcome is for another screen, or a later run, to show. */
  async function obtainOutcome(
    request: ApiRequest<unknown>,
    write: PendingWrite,
  ): Promise<WriteOutcome | null> {
    await addWrite(write);
    const directOutcome = await attemptMoneyWrite(api, request, write);
    if (!directOutcome) {
      updateWrite(write, {phase: 'resolving'});
    }
    const outcome = directOutcome ?? (await resolveMoneyWrite(api, write.key));
    if (!outcome) {
      return null;
    }
    invalidateQueries();
    // A success that does not match the schema must not look like a failure, or the user would repeat it.
    const canCallerShowOutcome =
      isMountedRef.current &&
      (!outcome.isSuccess || request.schema.safeParse(outcome.json).success);
    const isSelfEvident = directOutcome?.isSuccess && ROW_KINDS.includes(kind);
    if (!canCallerShowOutcome && !isSelfEvident) {
      updateWrite(write, {outcome});
      return null;
    }
    // These kinds have no receipt.
    if (
      outcome.isSuccess &&
      (kind === 'topup' || kind === 'approval' || kind === 'allowance_run')
    ) {
      setToast({
        id: write.key,
        title: i18n.t(`confirmations.${kind}`, {
          amountPaise: write.amountPaise,
        }),
      });
    }
    // Not awaited: the screen could close meanwhile, and the outcome would be lost.
    void removeWrite(write);
    return outcome;
  }

  return {
    ...status,
    blockReason,
    sendWrite: (request, amountPaise, onSuccess) =>
      runAction(async () => {
        if (blockReason) {
          return;
        }
        const outcome = await obtainOutcome(request, {
          userId,
          key: uuid.v4(),
          kind,
          subjectId,
          amountPaise,
        });
        if (!outcome || !isMountedRef.current) {
          return;
        }
        if (!outcome.isSuccess) {
          throw outcome.error;
        }
        onSuccess?.(request.schema.parse(outcome.json));
      }),
  };
}
