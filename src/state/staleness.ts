import {getIndiaDate} from '@potli/common';
import {useEffect, useId} from 'react';
import {useRecoilValue, useSetRecoilState} from 'recoil';
import {getServerDate} from '../services/api/serverTime';
import {staleFetchTimesAtom} from './atoms';

// A refetch that answers within this time shows no banner.
const GRACE_PERIOD_MS = 1_000;

/** Reports a visible response as stale if its refetch failed, or if it is from an earlier day. */
export function useStalenessReport(
  fetchedAtMs: number | undefined,
  hasRefetchFailed: boolean,
): void {
  const readerId = useId();
  const setFetchTimes = useSetRecoilState(staleFetchTimesAtom);
  const isStale =
    fetchedAtMs !== undefined &&
    (hasRefetchFailed || getIndiaDate(new Date(fetchedAtMs)) < getServerDate());

  useEffect(() => {
    if (!isStale) {
      return;
    }
    const timer = setTimeout(
      () => setFetchTimes(times => ({...times, [readerId]: fetchedAtMs})),
      GRACE_PERIOD_MS,
    );
    return () => {
      clearTimeout(timer);
      setFetchTimes(times =>
        Object.fromEntries(
          Object.entries(times).filter(([id]) => id !== readerId),
        ),
      );
    };
  }, [fetchedAtMs, isStale, readerId, setFetchTimes]);
}

/** Returns when the oldest stale response on screen was fetched, if there is one. */
export function useStaleFetchTime(): number | undefined {
  const fetchTimes = Object.values(useRecoilValue(staleFetchTimesAtom));
  return fetchTimes.length > 0 ? Math.min(...fetchTimes) : undefined;
}
