import {useEffect, useEffectEvent} from 'react';
import {useRecoilValue, useSetRecoilState} from 'recoil';
import {useServices} from '../context/ServicesContext';
import {useSession} from '../context/SessionContext';
import {resolveMoneyWrite} from '../services/api/moneyWrites';
import type {PendingWrite} from '../services/storedFormats';
import {trackedWritesAtom, type TrackedWrite} from './atoms';
import {meSelector} from './session';

export interface PendingWriteControls {
  /** Resolves once the write is on disk. Only then may it be sent. */
  addWrite(write: PendingWrite): Promise<void>;
  updateWrite(write: PendingWrite, changes: Partial<TrackedWrite>): void;
  removeWrite(write: PendingWrite): Promise<void>;
}

/** The user's money writes whose outcome they have not been shown yet. */
export function useTrackedWrites(): TrackedWrite[] {
  const userId = useRecoilValue(meSelector)?.user?.id;
  return useRecoilValue(trackedWritesAtom).filter(
    write => write.userId === userId,
  );
}

export function usePendingWriteControls(): PendingWriteControls {
  const {store} = useSession();
  const {reportError} = useServices();
  const setWrites = useSetRecoilState(trackedWritesAtom);

  function untrackWrite({key}: PendingWrite): void {
    setWrites(writes => writes.filter(write => write.key !== key));
  }

  return {
    async addWrite(write) {
      // Tracking comes first, so that a second attempt is blocked while storage is busy.
      setWrites(writes => [...writes, {...write, phase: 'sending'}]);
      try {
        await store.savePendingWrite(write);
      } catch (error) {
        untrackWrite(write);
        throw error;
      }
    },
    updateWrite({key}, changes) {
      setWrites(writes =>
        writes.map(write =>
          write.key === key ? {...write, ...changes} : write,
        ),
      );
    },
    async removeWrite(write) {
      untrackWrite(write);
      // A record that stays on disk only shows its outcome again at the next launch.
      await store.removePendingWrite(write).catch(reportError);
    },
  };
}

/** Resolves the writes that an earlier run of the app left without an outcome. */
export function useStoredWriteResolution(): void {
  const {api} = useSession();
  const writes = useTrackedWrites();
  const {updateWrite} = usePendingWriteControls();

  const resolveStoredWrites = useEffectEvent(() => {
    for (const write of writes) {
      void resolveMoneyWrite(api, write.key).then(
        outcome => outcome && updateWrite(write, {outcome}),
      );
    }
  });
  useEffect(() => resolveStoredWrites(), []);
}
