import {useEffect} from 'react';
import {useServices} from '../context/ServicesContext';
import {useSession} from '../context/SessionContext';
import {openEventStream} from '../services/api/eventStream';
import {useIsForeground} from '../state/appState';
import {useIsOffline} from '../state/connection';
import {useInvalidateQueries} from '../state/queries';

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
