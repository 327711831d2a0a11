import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  setGenericPassword,
} from 'react-native-keychain';
import type {DeviceLockResult} from '../deviceServices';

/** Reads a keychain item that the system releases only after biometrics or the device's PIN. */
export async function authenticateWithDeviceLock(
  promptTitle: string,
): Promise<DeviceLockResult> {
  if (!(await isPasscodeAuthAvailable())) {
    return 'unavailable';
  }
  const options = {
    service: 'potli.deviceLock',
    accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
    authenticationPrompt: {title: promptTitle},
  };
  try {
    await setGenericPassword('deviceLock', 'deviceLock', {
      ...options,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    });
    return (await getGenericPassword(options)) ? 'authenticated' : 'cancelled';
  } catch {
    return 'cancelled';
  }
}
