import type {Page} from '@potli/common';
import {useEffect, useMemo, useState} from 'react';
import {useSession} from '../context/SessionContext';
import {buildQuery, type ApiRequest} from '../services/api/requests';
import type {QueryResult} from '../state/queries';
import {useQuery} from './useQuery';

export interface PagedResult<Item> extends QueryResult<Item[]> {
  hasNextPage: boolean;
  nextPageError: unknown;
  loadNextPage(): void;
}

interface LaterPages<Item> {
  url: string;
  /** The first page from whose cursor `pages` were fetched. */
  firstPage?: Page<Item>;
  pages: Page<Item>[];
  requestedCount: number;
  error?: unknown;
}

/** A cursor-paged list. The first page is cached; when it changes, the later ones are fetched again. */
export function usePagedQuery<Item extends {id: string}>(
  request: ApiRequest<Page<Item>>,
): PagedResult<Item> {
  const {url, schema} = request;
  const {api} = useSession();
  const firstResult = useQuery(request);
  const firstPage = firstResult.data;
  const [later, setLater] = useState<LaterPages<Item>>({
    url,
    pages: [],
    requestedCount: 0,
  });
  if (later.url !== url) {
    setLater({url, pages: [], requestedCount: 0});
  }

  useEffect(() => {
    const pages = later.firstPage === firstPage ? [...later.pages] : [];
    if (!firstPage || later.error || pages.length >= later.requestedCount) {
      return;
    }
    let isCurrent = true;
    async function fetchMissingPages(): Promise<LaterPages<Item>> {
      let cursor = (pages.at(-1) ?? firstPage)?.nextCursor;
      while (cursor && isCurrent && pages.length < later.requestedCount) {
        const page = await api.sendRequest(buildQuery(url, schema, {cursor}));
        pages.push(page);
        cursor = page.nextCursor;
      }
      return {url, firstPage, pages, requestedCount: pages.length};
    }
    void fetchMissingPages()
      .catch((error: unknown) => ({...later, error}))
      .then(updated => isCurrent && setLater(updated));
    return () => {
      isCurrent = false;
    };
  }, [api, firstPage, later, schema, url]);

  const data = useMemo(() => {
    const items =
      firstPage && [firstPage, ...later.pages].flatMap(page => page.items);
    // Until the later pages are fetched again, one can overlap a new first page.
    return items && [...new Map(items.map(item => [item.id, item])).values()];
  }, [firstPage, later.pages]);

  const hasNextPage = Boolean((later.pages.at(-1) ?? firstPage)?.nextCursor);
  function loadNextPage(): void {
    const isIdle = later.requestedCount === later.pages.length;
    if ((hasNextPage && isIdle) || later.error) {
      setLater({
        ...later,
        requestedCount: later.pages.length + 1,
        error: undefined,
      });
    }
  }
  return {
    ...firstResult,
    data,
    hasNextPage,
    nextPageError: later.error,
    loadNextPage,
  };
}
