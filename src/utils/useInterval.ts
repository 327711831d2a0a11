import {useEffect, useEffectEvent} from 'react';

/** Calls `callback` every `intervalMs`, unless that is null. */
export function useInterval(
  callback: () => unknown,
  intervalMs: number | null,
): void {
  const handleTick = useEffectEvent(callback);
  useEffect(() => {
    if (intervalMs !== null) {
      const timer = setInterval(() => handleTick(), intervalMs);
      return () => clearInterval(timer);
    }
  }, [intervalMs]);
}
