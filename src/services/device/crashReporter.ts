import Bugsnag from '@bugsnag/react-native';

/** Starts Bugsnag in a release build, and returns the function that reports an error. */
export function startCrashReporter(): (error: Error) => void {
  if (__DEV__) {
    return error => console.error(error);
  }
  Bugsnag.start();
  return error => Bugsnag.notify(error);
}
