import {useReducer} from 'react';
import {getServerTime} from '../services/api/serverTime';
import {useInterval} from '../utils/useInterval';

/** Returns the server's time, and renders again every `intervalMs`. */
export function useServerTime(intervalMs: number): Date {
  const [, incrementTickCount] = useReducer(
    (tickCount: number) => tickCount + 1,
    0,
  );
  useInterval(incrementTickCount, intervalMs);
  return getServerTime();
}
