import type {ChildOverview} from '@potli/common';
import {familyApi} from '../services/api/families';
import type {ApiRequest} from '../services/api/requests';
import {useCachedQuery, type QueryResult} from '../state/queries';
import {useMe} from '../state/session';
import {useDeferredIsFocused} from './useDeferredIsFocused';

/** A cached read that stays fresh while its screen is visible. */
export function useQuery<Data>(request: ApiRequest<Data>): QueryResult<Data> {
  return useCachedQuery(request, useDeferredIsFocused());
}

/** For a child, this is their own overview, which `/me` already holds. */
export function useChildOverview(
  childUserId: string,
): QueryResult<ChildOverview> {
  const isFocused = useDeferredIsFocused();
  const {childOverview} = useMe();
  const meResult = useCachedQuery(
    familyApi.getMe(),
    isFocused && childOverview !== null,
  );
  const childResult = useCachedQuery(
    familyApi.getChildOverview(childUserId),
    isFocused && childOverview === null,
  );
  return childOverview ? {...meResult, data: childOverview} : childResult;
}
