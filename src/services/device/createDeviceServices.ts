import {Appearance} from 'react-native';
import {requireValue} from '../../utils/requireValue';
import type {DeviceServices} from '../deviceServices';
import {startCrashReporter} from './crashReporter';
import {authenticateWithDeviceLock} from './deviceLock';
import {keychain} from './keychain';
import {localNotifications} from './localNotifications';
import {subscribeToNetwork} from './network';
import {copyText, shareText} from './sharing';
import {createStorage} from './storage';

// Babel replaces this variable when it builds the bundle.
declare const process: {env: {POTLI_API_URL?: string}};

export function createDeviceServices(): DeviceServices {
  return {
    apiUrl: requireValue(
      process.env.POTLI_API_URL ??
        (__DEV__ ? 'http://127.0.0.1:3000' : undefined),
      'POTLI_API_URL',
    ),
    reportError: startCrashReporter(),
    storage: createStorage(),
    keychain,
    notifications: localNotifications,
    authenticateWithDeviceLock,
    subscribeToNetwork,
    shareText,
    copyText,
    setNativeTheme: theme =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  };
}
