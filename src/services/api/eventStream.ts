import EventSource from 'react-native-sse';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const CONNECT_TIMEOUT_MS = 15_000;
// A connection can die without an error, as when the phone changes networks.
const IDLE_TIMEOUT_MS = 120_000;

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
    source.removeAllEventListeners();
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

  /** Replaces the connection after `timeoutMs`, unless this is called again first. */
  function resetTimeout(timeoutMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, timeoutMs);
  }

  function handleEvent(): void {
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    resetTimeout(IDLE_TIMEOUT_MS);
    onSignal();
  }

  function connectSource(): void {
    resetTimeout(CONNECT_TIMEOUT_MS);
    source = new EventSource(`${baseUrl}/events`, {
      headers: {Authorization: `Bearer ${getAccessToken()}`},
      timeoutBeforeConnection: 0,
      // The library reconnects after a clean end, but not after a network error.
      pollingInterval: MIN_RECONNECT_DELAY_MS,
      lineEndingCharacter: '\n',
    });
    source.addEventListener('connected', handleEvent);
    source.addEventListener('family_updated', handleEvent);
    // The library schedules its own retry after this listener, so close it later.
    source.addEventListener('error', () => resetTimeout(0));
  }

  connectSource();
  return () => {
    clearTimeout(timer);
    source.removeAllEventListeners();
    source.close();
  };
}
