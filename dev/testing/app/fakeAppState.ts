import type {AppStateStatus} from 'react-native';

type Listener = (state: AppStateStatus) => void;

const listeners = new Set<Listener>();

/** Replaces React Native's `AppState` mock, which never calls its listeners. */
export const fakeAppState = {
  currentState: 'active' as AppStateStatus,

  addEventListener(_type: 'change', listener: Listener) {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  },

  setState(state: AppStateStatus): void {
    this.currentState = state;
    listeners.forEach(listener => listener(state));
  },
};
