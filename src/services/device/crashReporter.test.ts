import Bugsnag from '@bugsnag/react-native';
import {startCrashReporter} from './crashReporter';

jest.mock('@bugsnag/react-native', () => ({
  start: jest.fn(),
  notify: jest.fn(),
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('in a debug build', () => {
  test('does not start Bugsnag', () => {
    startCrashReporter();

    expect(Bugsnag.start).not.toHaveBeenCalled();
  });

  test('logs an error to the console', () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const error = new Error('failed');

    startCrashReporter()(error);

    expect(logError).toHaveBeenCalledWith(error);
  });
});

describe('in a release build', () => {
  beforeEach(() => {
    jest.replaceProperty(global, '__DEV__', false);
  });

  test('sends an error to Bugsnag', () => {
    const error = new Error('failed');

    startCrashReporter()(error);

    expect(Bugsnag.notify).toHaveBeenCalledWith(error);
  });

  test('redacts every id in an error message', () => {
    const id = '0b9f6c1e-7a52-4d3b-9c41-2f8e5a6d7b10';
    const event = {errors: [{errorMessage: `GET /jars/${id}?userId=${id}`}]};
    startCrashReporter();
    const [{onError}] = jest.mocked(Bugsnag.start).mock.lastCall;

    onError(event);

    expect(event.errors[0].errorMessage).toBe('GET /jars/[id]?userId=[id]');
  });
});
