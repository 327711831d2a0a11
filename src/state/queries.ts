import {useCallback, useEffect} from 'react';
import {useRecoilCallback, useRecoilValue, useSetRecoilState} from 'recoil';
import * as z from 'zod';
import {useSession} from '../context/SessionContext';
import {ApiClient} from '../services/api/ApiClient';
import {ReadLimiter} from '../services/api/ReadLimiter';
import {hasErrorCode, isServerError} from '../services/api/errors';
import {buildQuery, type ApiRequest} from '../services/api/requests';
import {getServerOffsetMs, getServerTime} from '../services/api/serverTime';
import {parseJson} from '../utils/parseJson';
import {useInterval} from '../utils/useInterval';
import {queryStateAtoms, revisionAtom} from './atoms';
import {useStalenessReport} from './staleness';

// A screen that opens within this time of a request for its URL shares that request.
const REQUEST_REUSE_MS = 5_000;
const RETRY_INTERVAL_MS = 5_000;

export interface QueryResult<Data> {
  /** Undefined until a response, or a cache entry that still matches the schema, is available. */
  data: Data | undefined;
  error: unknown;
  fetchedAtMs: number | undefined;
  refetchData(): Promise<void>;
}

interface RequestRecord {
  revision: number;
  startedAtMs: number;
  startedCount: number;
  /** The ordinal of the newest request that has finished. */
  finishedOrdinal: number;
  limiter: ReadLimiter;
}

const requestRecordsByClient = new WeakMap<
  ApiClient,
  Map<string, RequestRecord>
>();

function getRequestRecord(api: ApiClient, url: string): RequestRecord {
  const records =
    requestRecordsByClient.get(api) ?? new Map<string, RequestRecord>();
  const record = records.get(url) ?? {
    revision: -1,
    startedAtMs: 0,
    startedCount: 0,
    finishedOrdinal: 0,
    limiter: new ReadLimiter(),
  };
  requestRecordsByClient.set(api, records.set(url, record));
  return record;
}

/** Rejects a response that does not match the schema, so that it cannot replace a valid cache entry. */
async function fetchValidJson(
  api: ApiClient,
  request: ApiRequest<unknown>,
): Promise<unknown> {
  const json = await api.fetchJson(request);
  const {error} = parseJson(request.schema, json);
  if (error) {
    throw error;
  }
  return json;
}

/** Returns the function that fetches a URL into the cache. A response never replaces a newer one. */
function useFetchIntoCache(): (
  url: string,
  schema: z.ZodType,
) => Promise<void> {
  const {api, store, reportUnexpectedError} = useSession();

  const fetchUrl = useRecoilCallback(
    ({set}) =>
      async (url: string, schema: z.ZodType) => {
        const record = getRequestRecord(api, url);
        const ordinal = ++record.startedCount;
        const result = await fetchValidJson(api, buildQuery(url, schema)).then(
          json => ({json, fetchedAtMs: getServerTime().getTime()}),
          (error: unknown) => ({error}),
        );
        if (ordinal < record.finishedOrdinal || api.signal.aborted) {
          return;
        }
        record.finishedOrdinal = ordinal;
        set(queryStateAtoms(url), previous => ({
          ...previous,
          error: undefined,
          ...result,
        }));
        if ('json' in result) {
          store
            .saveCacheEntry(url, {
              ...result,
              serverOffsetMs: getServerOffsetMs(),
            })
            .catch(reportUnexpectedError);
        } else {
          reportUnexpectedError(result.error);
          // A failed request is not shared.
          record.startedAtMs = 0;
        }
      },
    [api, store, reportUnexpectedError],
  );
  return useCallback(
    (url, schema) =>
      getRequestRecord(api, url).limiter.runRead(() => fetchUrl(url, schema)),
    [api, fetchUrl],
  );
}

/** Returns cached data at once and, while `isActive`, keeps it fresh. */
export function useCachedQuery<Data>(
  {url, schema}: ApiRequest<Data>,
  isActive: boolean,
): QueryResult<Data> {
  const {api} = useSession();
  const fetchIntoCache = useFetchIntoCache();
  const revision = useRecoilValue(revisionAtom);
  const {json, error, fetchedAtMs} = useRecoilValue(queryStateAtoms(url));

  useEffect(() => {
    const record = getRequestRecord(api, url);
    const isRecent =
      record.revision === revision &&
      Math.abs(Date.now() - record.startedAtMs) < REQUEST_REUSE_MS;
    if (isActive && !isRecent) {
      record.revision = revision;
      record.startedAtMs = Date.now();
      void fetchIntoCache(url, schema);
    }
  }, [api, fetchIntoCache, isActive, revision, schema, url]);

  // A stored entry counts as missing if it has an older shape, or if its resource is gone.
  const data = hasErrorCode(error, 'not_found')
    ? undefined
    : parseJson(schema, json).data;
  const refetchData = (): Promise<void> => fetchIntoCache(url, schema);
  useStalenessReport(
    isActive && data ? fetchedAtMs : undefined,
    Boolean(error),
  );
  useInterval(
    refetchData,
    isActive && isServerError(error) ? RETRY_INTERVAL_MS : null,
  );
  return {data, error, fetchedAtMs, refetchData};
}

/** Returns the function that makes the visible queries fetch again. */
export function useInvalidateQueries(): () => void {
  const setRevision = useSetRecoilState(revisionAtom);
  return useCallback(
    () => setRevision(revision => revision + 1),
    [setRevision],
  );
}
