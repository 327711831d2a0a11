import {
  ACCESS_CONTROL,
  ERROR_CODE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import {authenticateWithDeviceLock} from './deviceLock';

jest.mock('react-native-keychain', () => {
  // The library requires its native module on import.
  const {TurboModuleRegistry} = require('react-native');
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValueOnce({getConstants: () => ({})});
  return {
    ...jest.requireActual('react-native-keychain'),
    getGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
    isPasscodeAuthAvailable: jest.fn(),
  };
});

function createNativeError(code) {
  return Object.assign(new Error(code), {code});
}

beforeEach(() => {
  jest.resetAllMocks();
  isPasscodeAuthAvailable.mockResolvedValue(true);
  getGenericPassword.mockResolvedValue({password: 'deviceLock'});
});

test('is unavailable on a device with no screen lock', async () => {
  isPasscodeAuthAvailable.mockResolvedValue(false);

  expect(await authenticateWithDeviceLock('Show card')).toBe('unavailable');
});

test('authenticates when the system releases the item', async () => {
  expect(await authenticateWithDeviceLock('Show card')).toBe('authenticated');
});

test('stores an item whose read needs biometrics or the device PIN', async () => {
  await authenticateWithDeviceLock('Show card');

  expect(setGenericPassword).toHaveBeenCalledWith(
    'deviceLock',
    'deviceLock',
    expect.objectContaining({
      accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
      storage: STORAGE_TYPE.RSA,
    }),
  );
});

test('shows promptTitle in the prompt', async () => {
  await authenticateWithDeviceLock('Show card');

  expect(getGenericPassword).toHaveBeenCalledWith(
    expect.objectContaining({authenticationPrompt: {title: 'Show card'}}),
  );
});

test('does not authenticate when the item is missing', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await authenticateWithDeviceLock('Show card')).toBe('cancelled');
});

test.each([
  ERROR_CODE.AUTH_CANCELED,
  ERROR_CODE.AUTH_ERROR,
  ERROR_CODE.BIOMETRIC_TIMEOUT,
  ERROR_CODE.BIOMETRIC_LOCKOUT,
])('is cancelled when the prompt ends with %s', async code => {
  getGenericPassword.mockRejectedValue(createNativeError(code));

  expect(await authenticateWithDeviceLock('Show card')).toBe('cancelled');
});

test('rejects when the item cannot be stored', async () => {
  setGenericPassword.mockRejectedValue(
    createNativeError(ERROR_CODE.INTERNAL_ERROR),
  );

  await expect(authenticateWithDeviceLock('Show card')).rejects.toThrow(
    ERROR_CODE.INTERNAL_ERROR,
  );
});

test('deletes an invalidated key', async () => {
  getGenericPassword.mockRejectedValue(
    createNativeError(ERROR_CODE.AUTH_INVALIDATED),
  );

  await authenticateWithDeviceLock('Show card').catch(() => null);

  expect(resetGenericPassword).toHaveBeenCalledWith({
    service: 'potli.deviceLock',
  });
});

test('is unavailable after a vendor error, so that the app PIN is asked', async () => {
  getGenericPassword.mockRejectedValue(
    createNativeError(ERROR_CODE.BIOMETRIC_VENDOR_ERROR),
  );

  expect(await authenticateWithDeviceLock('Show card')).toBe('unavailable');
});
