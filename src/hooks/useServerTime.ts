import {useEffect, useReducer} from 'react';
import {getServerTime} from '../services/api/serverTime';

/** Returns the server's time, and renders again every `intervalMs`. */
export function useServerTime(intervalMs: number): Date {
  const [, incrementTickCount] = useReducer(
    (tickCount: number) => tickCount + 1,
    0,
  );
  useEffect(() => {
    const timer = setInterval(incrementTickCount, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return getServerTime();
}
