import {addDays, getIndiaInstant} from '@potli/common';
import {useEffect} from 'react';
import {useServices} from '../context/ServicesContext';
import {useSession} from '../context/SessionContext';
import {openEventStream} from '../services/api/eventStream';
import {getServerDate, getServerTime} from '../services/api/serverTime';
import {useIsForeground} from '../state/appState';
import {useIsOffline} from '../state/connection';
import {useInvalidateQueries} from '../state/queries';
import {useMeFetchedAtMs} from '../state/session';

/** Refetches on each server event, on reconnecting and on returning to the foreground. */
export function useLiveUpdates(): void {
  const {api} = useSession();
  const {apiUrl} = useServices();
  const invalidateQueries = useInvalidateQueries();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isForeground && !isOffline) {
      return openEventStream({
        baseUrl: apiUrl,
        getAccessToken: () => api.tokens?.accessToken,
        onSignal: invalidateQueries,
      });
    }
  }, [api, apiUrl, invalidateQueries, isForeground, isOffline]);
}

/** Refetches at midnight in India, when limits, plans and tasks change with no event. */
export function useMidnightRefetch(): void {
  const invalidateQueries = useInvalidateQueries();
  // Each response corrects the server's time, and so restarts the timer.
  const meFetchedAtMs = useMeFetchedAtMs();

  useEffect(() => {
    const midnight = getIndiaInstant(addDays(getServerDate(), 1));
    const timer = setTimeout(
      invalidateQueries,
      midnight.getTime() - getServerTime().getTime(),
    );
    return () => clearTimeout(timer);
  }, [invalidateQueries, meFetchedAtMs]);
}
