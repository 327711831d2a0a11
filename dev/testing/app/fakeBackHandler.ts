const listeners = new Set<() => boolean>();

/** Replaces React Native's `BackHandler`, which does nothing on iOS. */
export const fakeBackHandler = {
  addEventListener(_type: 'hardwareBackPress', listener: () => boolean) {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  },

  /** Calls the listeners, the newest first, until one handles the press. */
  pressBack(): void {
    [...listeners].reverse().some(listener => listener());
  },
};
