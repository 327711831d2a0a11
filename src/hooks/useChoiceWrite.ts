import {useRef, useState} from 'react';
import {useSession} from '../context/SessionContext';
import type {ApiRequest} from '../services/api/requests';
import {useInvalidateQueries} from '../state/queries';
import {useAsyncAction, type WriteStatus} from './useAsyncAction';

interface ChoiceWrite<Value> extends WriteStatus {
  /** The latest selection while it is being saved, and otherwise `savedValue`. */
  value: Value | undefined;
  selectValue(value: Value): void;
}

/**
 * Saves a choice as soon as it is made. The writes go out one at a time, and
 * the last selection wins. `refetchData` reloads `savedValue`.
 */
export function useChoiceWrite<Value>(
  savedValue: Value | undefined,
  buildRequest: (value: Value) => ApiRequest<unknown>,
  refetchData: () => Promise<void>,
): ChoiceWrite<Value> {
  const {api} = useSession();
  const invalidateQueries = useInvalidateQueries();
  const {runAction, ...status} = useAsyncAction();
  const [selectedValue, setSelectedValue] = useState<Value>();
  const unsentValueRef = useRef<Value>(undefined);

  async function saveSelections(): Promise<void> {
    while (unsentValueRef.current !== undefined) {
      const request = buildRequest(unsentValueRef.current);
      unsentValueRef.current = undefined;
      await api.sendRequest(request);
      if (unsentValueRef.current === undefined) {
        await refetchData();
      }
    }
  }

  return {
    ...status,
    value: status.isBusy ? selectedValue : savedValue,
    selectValue(value) {
      unsentValueRef.current = value;
      setSelectedValue(value);
      void runAction(() => saveSelections().finally(invalidateQueries));
    },
  };
}
