import {Appearance} from 'react-native';
import {createDeviceServices} from './createDeviceServices';

jest.mock('./crashReporter', () => ({startCrashReporter: jest.fn()}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('./backgroundTask', () => ({}));
jest.mock('./deviceLock', () => ({}));
jest.mock('./keychain', () => ({}));
jest.mock('./localNotifications', () => ({
  createLocalNotifications: jest.fn(),
}));
jest.mock('./network', () => ({}));
jest.mock('./sharing', () => ({}));
jest.mock('./storage', () => ({createStorage: jest.fn()}));

afterEach(() => {
  jest.restoreAllMocks();
});

test('defaults to the dev server in a debug build', () => {
  expect(createDeviceServices().apiUrl).toBe('http://127.0.0.1:3000');
});

test('requires POTLI_API_URL in a release build', () => {
  jest.replaceProperty(global, '__DEV__', false);

  expect(createDeviceServices).toThrow('POTLI_API_URL');
});

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('applies the %s theme as colour scheme %s', (theme, expected) => {
  const setColorScheme = jest
    .spyOn(Appearance, 'setColorScheme')
    .mockImplementation();

  createDeviceServices().setNativeTheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});
