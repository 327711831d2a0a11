import {emptyResponseSchema} from '@potli/common';
import {useEffect} from 'react';
import {useRecoilState, useRecoilValue} from 'recoil';
import {useServices} from '../context/ServicesContext';
import {useSession} from '../context/SessionContext';
import {buildQuery} from '../services/api/requests';
import {waitForDelay} from '../utils/waitForDelay';
import {useIsForeground} from './appState';
import {hasNetworkAtom, isServerReachableAtom} from './atoms';

const PROBE_INTERVAL_MS = 3_000;

/** True with no network, and also when the server cannot be reached. */
export function useIsOffline(): boolean {
  const hasNetwork = useRecoilValue(hasNetworkAtom);
  const isServerReachable = useRecoilValue(isServerReachableAtom);
  return !hasNetwork || !isServerReachable;
}

/** Keeps `useIsOffline` current, and probes an unreachable server until it answers. */
export function useConnectionMonitor(): void {
  const {api} = useSession();
  const {subscribeToNetwork} = useServices();
  const isForeground = useIsForeground();
  const [hasNetwork, setHasNetwork] = useRecoilState(hasNetworkAtom);
  const [isServerReachable, setIsServerReachable] = useRecoilState(
    isServerReachableAtom,
  );

  useEffect(
    () => subscribeToNetwork(setHasNetwork),
    [subscribeToNetwork, setHasNetwork],
  );

  useEffect(() => {
    api.onReachabilityChange = setIsServerReachable;
    return () => {
      api.onReachabilityChange = undefined;
    };
  }, [api, setIsServerReachable]);

  useEffect(() => {
    let shouldProbe = hasNetwork && isForeground && !isServerReachable;
    async function probeServer(): Promise<void> {
      while (shouldProbe && !api.signal.aborted) {
        await api
          .fetchJson(buildQuery('/health', emptyResponseSchema))
          .catch(() => null);
        await waitForDelay(PROBE_INTERVAL_MS, api.signal);
      }
    }
    void probeServer();
    return () => {
      shouldProbe = false;
    };
  }, [api, hasNetwork, isForeground, isServerReachable]);
}
