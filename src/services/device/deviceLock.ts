import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {DeviceLockResult} from '../deviceServices';
import {hasKeychainErrorCode} from './keychainErrors';

const ITEM_OPTIONS = {
  service: 'potli.deviceLock',
  accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
};
const CANCELLATION_CODES = [
  ERROR_CODE.AUTH_CANCELED,
  ERROR_CODE.AUTH_ERROR,
  ERROR_CODE.BIOMETRIC_TIMEOUT,
  ERROR_CODE.BIOMETRIC_LOCKOUT,
];

const UNAVAILABILITY_CODES = [
  ERROR_CODE.BIOMETRIC_VENDOR_ERROR,
  ERROR_CODE.BIOMETRIC_UNAVAILABLE,
  ERROR_CODE.BIOMETRIC_TEMPORARILY_UNAVAILABLE,
];

/**
 * Reads a keychain item that the system releases only after biometrics or the
 * device's PIN. Android also accepts an authentication from the last 5 seconds.
 * Below Android 11 the library cannot ask for the PIN, so the result is `unavailable`.
 */
export async function authenticateWithDeviceLock(
  promptTitle: string,
): Promise<DeviceLockResult> {
  if (!(await isPasscodeAuthAvailable())) {
    return 'unavailable';
  }
  try {
    await setGenericPassword('deviceLock', 'deviceLock', {
      ...ITEM_OPTIONS,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      // Android encrypts with the public key, so only the read prompts.
      storage: STORAGE_TYPE.RSA,
    });
    const credentials = await getGenericPassword({
      ...ITEM_OPTIONS,
      authenticationPrompt: {title: promptTitle},
    });
    return credentials ? 'authenticated' : 'cancelled';
  } catch (error) {
    if (hasKeychainErrorCode(error, CANCELLATION_CODES)) {
      return 'cancelled';
    }
    if (hasKeychainErrorCode(error, UNAVAILABILITY_CODES)) {
      return 'unavailable';
    }
    // Resetting the screen lock invalidates the key. The next attempt creates a new one.
    await resetGenericPassword({service: ITEM_OPTIONS.service});
    throw error;
  }
}
