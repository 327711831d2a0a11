import {DEFAULT_LOCALE, localeSchema} from '@potli/common';
import {Appearance} from 'react-native';
import {trigger as triggerHaptic} from 'react-native-haptic-feedback';
import {findBestLanguageTag} from 'react-native-localize';
import {requireValue} from '../../utils/requireValue';
import type {DeviceServices} from '../deviceServices';
import {registerBackgroundTask} from './backgroundTask';
import {startCrashReporter} from './crashReporter';
import {authenticateWithDeviceLock} from './deviceLock';
import {getDeviceName} from './deviceName';
import {keychain} from './keychain';
import {createLocalNotifications} from './localNotifications';
import {subscribeToNetwork} from './network';
import {copyText, shareCsvFile, shareText} from './sharing';
import NativeSecureWindow from './specs/NativeSecureWindow';
import {createStorage} from './storage';

// Babel replaces this variable when it builds the bundle.
declare const process: {env: {POTLI_API_URL?: string}};

/** Runs when the bundle loads, because Android delivers notification presses with no view mounted. */
export function createDeviceServices(): DeviceServices {
  const reportError = startCrashReporter();
  return {
    apiUrl: requireValue(
      process.env.POTLI_API_URL ??
        (__DEV__ ? 'http://127.0.0.1:3000' : undefined),
      'POTLI_API_URL',
    ),
    deviceName: getDeviceName(),
    getDeviceLocale: () =>
      findBestLanguageTag(localeSchema.options)?.languageTag ?? DEFAULT_LOCALE,
    reportError,
    storage: createStorage(),
    keychain,
    notifications: createLocalNotifications(reportError),
    authenticateWithDeviceLock,
    subscribeToNetwork,
    shareText,
    shareCsvFile,
    copyText,
    registerBackgroundTask,
    playSuccessHaptic: () => triggerHaptic('impactLight'),
    setScreenProtected: async isProtected =>
      NativeSecureWindow?.setSecure(isProtected),
    setNativeTheme: theme =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  };
}
