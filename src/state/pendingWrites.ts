import {useSyncExternalStore} from 'react';
import {useRecoilValue} from 'recoil';
import {useSession} from '../context/SessionContext';
import type {TrackedWrite} from '../services/MoneyWriteTracker';
import {userIdSelector} from './session';

/** The user's money writes whose outcome they have not been shown yet. */
export function useTrackedWrites(): TrackedWrite[] {
  const {moneyWrites} = useSession();
  const userId = useRecoilValue(userIdSelector);
  return useSyncExternalStore(
    moneyWrites.subscribeToWrites,
    moneyWrites.getWrites,
  ).filter(write => write.userId === userId);
}
