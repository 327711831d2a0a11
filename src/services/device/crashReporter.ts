import Bugsnag, {type Event} from '@bugsnag/react-native';

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi;

/** A message can quote a URL or a storage key, and those hold user ids. */
function redactIds(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = error.errorMessage.replace(UUID_PATTERN, '[id]');
  }
}

/**
 * Starts Bugsnag in a release build, and returns the function that reports an error.
 * Its key and privacy options are set in MainApplication.kt and AppDelegate.swift.
 */
export function startCrashReporter(): (error: Error) => void {
  if (__DEV__) {
    return error => console.error(error);
  }
  Bugsnag.start({onError: redactIds});
  return error => Bugsnag.notify(error);
}
