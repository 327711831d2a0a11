import NetInfo from '@react-native-community/netinfo';

/** An unknown state counts as connected: a failed request will show otherwise. */
export function subscribeToNetwork(
  listener: (isConnected: boolean) => void,
): () => void {
  return NetInfo.addEventListener(state =>
    listener(state.isConnected !== false),
  );
}
