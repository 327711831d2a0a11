import NetInfo from '@react-native-community/netinfo';

// By default the library polls a Google address on iOS. The app probes its own server instead.
NetInfo.configure({reachabilityShouldRun: () => false});

/** An unknown state counts as connected: a failed request will show otherwise. */
export function subscribeToNetwork(
  listener: (isConnected: boolean) => void,
): () => void {
  return NetInfo.addEventListener(state =>
    listener(state.isConnected !== false),
  );
}
