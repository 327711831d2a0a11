import {useEffect, useEffectEvent, useState} from 'react';
import {useSession} from '../context/SessionContext';
import type {ApiRequest} from '../services/api/requests';
import type {QueryResult} from '../state/queries';
import {useAsyncAction, type WriteStatus} from './useAsyncAction';

export interface UncachedResult<Data> extends QueryResult<Data>, WriteStatus {}

/** Fetches once, past the cache, and keeps the response until `refetchData` is called. */
export function useUncachedQuery<Data>(
  request: ApiRequest<Data>,
): UncachedResult<Data> {
  const {api} = useSession();
  const {runAction, ...status} = useAsyncAction();
  const [data, setData] = useState<Data>();
  const refetchData = (): Promise<void> =>
    runAction(async () => setData(await api.sendRequest(request)));

  const fetchOnMount = useEffectEvent(refetchData);
  useEffect(() => void fetchOnMount(), []);
  return {...status, data, fetchedAtMs: undefined, refetchData};
}
