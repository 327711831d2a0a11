import type {Locale} from '@potli/common';

export type SecretName = 'tokens' | 'appPin';
export type ThemePreference = 'system' | 'light' | 'dark';

export interface KeyValueStorage {
  getAllItems(): Promise<Record<string, string | null>>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
}

export interface Keychain {
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
}

/** `unavailable` means that the device has no screen lock, has a prompt that failed, or runs Android 10 or older. */
export type DeviceLockResult = 'authenticated' | 'cancelled' | 'unavailable';

export interface LocalAlert {
  id: string;
  title: string;
  body?: string;
}

export interface Reminder extends LocalAlert {
  delayMs: number;
}

export interface LocalNotifications {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  showAlert(alert: LocalAlert): Promise<void>;
  /** Removes every displayed alert whose id is not in `ids`. */
  retainAlerts(ids: string[]): Promise<void>;
  /** Schedules `reminders` and cancels all others. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  clearAll(): Promise<void>;
  /** Reports the id of each pressed alert or reminder. Returns the function that unsubscribes. */
  subscribeToPresses(listener: (id: string) => void): () => void;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface DeviceServices {
  apiUrl: string;
  /** The make or model, for the list of signed-in devices. */
  deviceName: string;
  /** The supported language that the phone's settings prefer. */
  getDeviceLocale(): Locale;
  storage: KeyValueStorage;
  keychain: Keychain;
  notifications: LocalNotifications;
  authenticateWithDeviceLock(promptTitle: string): Promise<DeviceLockResult>;
  /** Reports the current state, then each change. Returns the function that unsubscribes. */
  subscribeToNetwork(listener: (isConnected: boolean) => void): () => void;
  shareText(text: string): Promise<void>;
  /** `baseName` has no extension. */
  shareCsvFile(baseName: string, csv: string): Promise<void>;
  copyText(text: string): void;
  playSuccessHaptic(): void;
  /** On Android, blocks screenshots of the window and of every sheet that opens afterwards. */
  setScreenProtected(isProtected: boolean): Promise<void>;
  /** The system runs `task` while the app is not in view, every 15 minutes at best. */
  registerBackgroundTask(task: () => Promise<void>): void;
  /** Applies the theme to the keyboard and other system controls. */
  setNativeTheme(theme: ThemePreference): void;
  reportError(error: Error): void;
}
