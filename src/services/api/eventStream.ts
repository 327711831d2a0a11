import EventSource from 'react-native-sse';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export interface EventStreamOptions {
  baseUrl: string;
  getAccessToken(): string | undefined;
  /** Called when data may have changed: on an event, on connecting and on failing. */
  onSignal(): void;
}

/** Keeps the event stream open, reconnecting with backoff. Returns the function that closes it. */
export function openEventStream({
  baseUrl,
  getAccessToken,
  onSignal,
}: EventStreamOptions): () => void {
  let source: EventSource<'connected' | 'family_updated'>;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function scheduleReconnect(): void {
    source.close();
    // The refetch renews an expired token and detects an unreachable server.
    onSignal();
    // Jitter spreads the reconnections that follow a server restart.
    timer = setTimeout(
      connectSource,
      reconnectDelayMs * (0.5 + Math.random() / 2),
    );
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function connectSource(): void {
    source = new EventSource(`${baseUrl}/events`, {
      headers: {Authorization: `Bearer ${getAccessToken()}`},
      timeoutBeforeConnection: 0,
      // The library reconnects after a clean end, but not after a network error.
      pollingInterval: MIN_RECONNECT_DELAY_MS,
      lineEndingCharacter: '\n',
    });
    source.addEventListener('family_updated', onSignal);
    source.addEventListener('connected', () => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      onSignal();
    });
    source.addEventListener('error', () => {
      source.removeAllEventListeners();
      // The library schedules its own retry after this listener, so close it later.
      timer = setTimeout(scheduleReconnect, 0);
    });
  }

  connectSource();
  return () => {
    clearTimeout(timer);
    source.removeAllEventListeners();
    source.close();
  };
}
