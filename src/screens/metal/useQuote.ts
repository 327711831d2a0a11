import type {Metal, MetalPrice} from '@potli/common';
import {useEffect, useEffectEvent, useState} from 'react';
import {useSession} from '../../context/SessionContext';
import {useAsyncAction, type WriteStatus} from '../../hooks/useAsyncAction';
import {metalApi} from '../../services/api/metals';

export interface QuoteState extends WriteStatus {
  quote: MetalPrice | undefined;
  refreshQuote(): Promise<void>;
}

/** Fetches a quote past the cache, and keeps it until `refreshQuote` is called. */
export function useQuote(metal: Metal): QuoteState {
  const {api} = useSession();
  const {runAction, ...status} = useAsyncAction();
  const [quote, setQuote] = useState<MetalPrice>();
  const refreshQuote = (): Promise<void> =>
    runAction(async () =>
      setQuote(await api.sendRequest(metalApi.getQuote(metal))),
    );

  const fetchFirstQuote = useEffectEvent(refreshQuote);
  useEffect(() => void fetchFirstQuote(), []);
  return {...status, quote, refreshQuote};
}
