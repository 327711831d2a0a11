import {useEffect, useRef} from 'react';
import {useIsForeground} from '../state/appState';
import {useDeferredIsFocused} from './useDeferredIsFocused';

export interface StableRow<Item> {
  id: string;
  item: Item;
  /** True if `item` has left the list. It then holds its last listed value. */
  isRemoved: boolean;
}

function mergeRows<Item extends {id: string}>(
  previousRows: StableRow<Item>[],
  items: Item[],
): StableRow<Item>[] {
  const rowsById = new Map(
    previousRows.map(row => [row.id, {...row, isRemoved: true}]),
  );
  for (const item of items) {
    rowsById.set(item.id, {id: item.id, item, isRemoved: false});
  }
  return [...rowsById.values()];
}

/**
 * Keeps each row at its index until the user leaves the screen, so that none
 * moves under a finger. A removed item keeps its row, and a new one is appended.
 */
export function useStableRows<Item extends {id: string}>(
  items: Item[],
): StableRow<Item>[] {
  const isFocused = useDeferredIsFocused();
  const isForeground = useIsForeground();
  const previousRowsRef = useRef<StableRow<Item>[]>([]);
  const rows = mergeRows(
    isFocused && isForeground ? previousRowsRef.current : [],
    items,
  );

  useEffect(() => {
    previousRowsRef.current = rows;
  });
  return rows;
}
