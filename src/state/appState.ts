import {useSyncExternalStore} from 'react';
import {AppState, type AppStateStatus} from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useAppState(): AppStateStatus {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
}

/** iOS's `inactive`, as under a system prompt, counts as the foreground. */
export function useIsForeground(): boolean {
  return useAppState() !== 'background';
}
