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

interface PaginationState<Item> {
  url: string;
  /** The first page from whose cursor `pages` were fetched. */
  firstPage?: Page<Item>;
  pages: Page<Item>[];
  requestedCount: number;
  /** The last failure. It holds only until the first page is fetched again. */
  failure?: {error: unknown; firstPage: Page<Item>};
}

/** Lists each item once, as the earliest page that holds it has it. */
function mergePages<Item extends {id: string}>(pages: Page<Item>[]): Item[] {
  const itemsById = new Map<string, Item>();
  for (const item of pages.flatMap(page => page.items)) {
    if (!itemsById.has(item.id)) {
      itemsById.set(item.id, item);
    }
  }
  return [...itemsById.values()];
}

/** A cursor-paged list. The first page is cached; when it changes, the later ones are fetched again. */
export function usePagedQuery<Item extends {id: string}>(
  request: ApiRequest<Page<Item>>,
): PagedResult<Item> {
  const {url, schema} = request;
  const {api, reportUnexpectedError} = useSession();
  const firstResult = useQuery(request);
  const firstPage = firstResult.data;
  const [paginationState, setPaginationState] = useState<PaginationState<Item>>(
    {
      url,
      pages: [],
      requestedCount: 0,
    },
  );
  if (paginationState.url !== url) {
    setPaginationState({url, pages: [], requestedCount: 0});
  }
  const nextPageError =
    paginationState.failure?.firstPage === firstPage
      ? paginationState.failure?.error
      : undefined;

  useEffect(() => {
    const pages =
      paginationState.firstPage === firstPage ? [...paginationState.pages] : [];
    if (
      !firstPage ||
      nextPageError ||
      pages.length >= paginationState.requestedCount
    ) {
      return;
    }
    let isCurrent = true;
    async function fetchMissingPages(): Promise<PaginationState<Item>> {
      let cursor = (pages.at(-1) ?? firstPage)?.nextCursor;
      while (
        cursor &&
        isCurrent &&
        pages.length < paginationState.requestedCount
      ) {
        const page = await api.sendRequest(buildQuery(url, schema, {cursor}));
        pages.push(page);
        cursor = page.nextCursor;
      }
      return {url, firstPage, pages, requestedCount: pages.length};
    }
    void fetchMissingPages()
      .catch((error: unknown) => {
        reportUnexpectedError(error);
        return {...paginationState, failure: {error, firstPage}};
      })
      .then(updated => isCurrent && setPaginationState(updated));
    return () => {
      isCurrent = false;
    };
  }, [
    api,
    firstPage,
    paginationState,
    nextPageError,
    reportUnexpectedError,
    schema,
    url,
  ]);

  const data = useMemo(() => {
    // Until the later pages are fetched again, only the previous first page
    // holds the items that newer ones pushed out of it.
    const olderPages =
      paginationState.firstPage && paginationState.pages.length > 0
        ? [paginationState.firstPage, ...paginationState.pages]
        : [];
    return firstPage && mergePages([firstPage, ...olderPages]);
  }, [firstPage, paginationState.firstPage, paginationState.pages]);

  const hasNextPage = Boolean(
    (paginationState.pages.at(-1) ?? firstPage)?.nextCursor,
  );
  function loadNextPage(): void {
    const isIdle =
      paginationState.requestedCount === paginationState.pages.length;
    if ((hasNextPage && isIdle) || nextPageError) {
      setPaginationState({
        ...paginationState,
        requestedCount: paginationState.pages.length + 1,
        failure: undefined,
      });
    }
  }
  return {
    ...firstResult,
    data,
    hasNextPage,
    nextPageError,
    loadNextPage,
  };
}
