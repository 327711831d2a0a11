import type {ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useInvalidateQueries, type QueryResult} from '../state/queries';
import {useColors} from '../theme/theme';
import {useAsyncAction} from './useAsyncAction';

/** Pull to refresh. It refetches every visible query, and spins until `result` has answered. */
export function useRefreshControl(
  result: QueryResult<unknown> | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const invalidateQueries = useInvalidateQueries();
  const {isBusy, runAction} = useAsyncAction();
  return (
    result && (
      <RefreshControl
        refreshing={isBusy}
        tintColor={colors.secondary}
        colors={[colors.primary]}
        onRefresh={() => {
          invalidateQueries();
          void runAction(result.refetchData);
        }}
      />
    )
  );
}
