import notifee, {EventType, type Event} from '@notifee/react-native';
import type {LocalNotifications} from '../deviceServices';

const DUPLICATE_WINDOW_MS = 5_000;

/**
 * Starts listening for presses, and returns the function that subscribes to them.
 * A press that launches the app precedes the subscriber, and is kept for it.
 */
export function startPressListener(
  reportError: (error: Error) => void,
): LocalNotifications['subscribeToPresses'] {
  let subscriber: ((id: string) => void) | undefined;
  let lastPress = {id: '', timeMs: 0};
  let pendingId: string | undefined;

  function deliverPendingPress(): void {
    if (subscriber && pendingId) {
      subscriber(pendingId);
      pendingId = undefined;
    }
  }

  function recordPress(id: string | undefined): void {
    // A launching press can arrive both as an event and as the initial notification.
    if (
      id &&
      (id !== lastPress.id ||
        Date.now() - lastPress.timeMs > DUPLICATE_WINDOW_MS)
    ) {
      lastPress = {id, timeMs: Date.now()};
      pendingId = id;
      deliverPendingPress();
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      recordPress(detail.notification?.id);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(initial => recordPress(initial?.notification.id), reportError);

  return listener => {
    subscriber = listener;
    deliverPendingPress();
    return () => {
      subscriber = undefined;
    };
  };
}
