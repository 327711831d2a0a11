import {DEFAULT_LOCALE} from '@potli/common';
import type {
  DeviceLockResult,
  DeviceServices,
  LocalAlert,
  LocalNotifications,
  Reminder,
} from '../../src/services/deviceServices';

const SECRET_PREFIX = 'keychain:';

/** A phone's services in memory, for the preview and for screen tests. */
export class FakeDevice {
  /** What the device's lock answers. `unavailable` is a phone with no screen lock. */
  deviceLockResult: DeviceLockResult = 'unavailable';
  /** What the user answers when asked to allow alerts. */
  willGrantPermission = true;
  hasPermission = false;
  locale = DEFAULT_LOCALE;
  alerts: LocalAlert[] = [];
  reminders: Reminder[] = [];
  sharedTexts: string[] = [];
  sharedFiles: {baseName: string; csv: string}[] = [];
  clipboardText = '';
  hapticCount = 0;
  isScreenProtected = false;
  /** The registered task. Calling it is what the system does while the app is not in view. */
  runBackgroundTask?: () => Promise<void>;
  reportedErrors: Error[] = [];
  /** Called after `items` changes. */
  onItemsChange?: () => void;
  /** Called after `hasPermission`, `alerts` or `reminders` changes. */
  onAlertsChange?: () => void;

  private isConnected = true;
  private readonly pendingPressIds: string[] = [];
  private networkListener?: (isConnected: boolean) => void;
  private pressListener?: (id: string) => void;

  /** `items` holds the storage and, under the prefix `keychain:`, the keychain. */
  constructor(readonly items = new Map<string, string>()) {}

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.networkListener?.(isConnected);
  }

  pressAlert(id: string): void {
    this.retainAlerts(alert => alert.id !== id);
    this.pendingPressIds.push(id);
    this.deliverPresses();
  }

  private deliverPresses(): void {
    if (this.pressListener) {
      this.pendingPressIds.splice(0).forEach(this.pressListener);
    }
  }

  createServices(apiUrl: string): DeviceServices {
    return {
      apiUrl,
      deviceName: 'Preview phone',
      getDeviceLocale: () => this.locale,
      storage: {
        getAllItems: async () =>
          Object.fromEntries(
            [...this.items].filter(([key]) => !key.startsWith(SECRET_PREFIX)),
          ),
        setItem: (key, value) => this.setItem(key, value),
        removeItems: keys => this.removeItems(keys),
      },
      keychain: {
        getSecret: async name => this.items.get(SECRET_PREFIX + name) ?? null,
        setSecret: (name, value) => this.setItem(SECRET_PREFIX + name, value),
        deleteSecret: name => this.removeItems([SECRET_PREFIX + name]),
      },
      notifications: this.createNotifications(),
      authenticateWithDeviceLock: async () => this.deviceLockResult,
      subscribeToNetwork: listener => {
        this.networkListener = listener;
        listener(this.isConnected);
        return () => (this.networkListener = undefined);
      },
      shareText: async text => void this.sharedTexts.push(text),
      shareCsvFile: async (baseName, csv) =>
        void this.sharedFiles.push({baseName, csv}),
      copyText: text => (this.clipboardText = text),
      setNativeTheme: () => {},
      playSuccessHaptic: () => void this.hapticCount++,
      setScreenProtected: async isProtected =>
        void (this.isScreenProtected = isProtected),
      registerBackgroundTask: task => (this.runBackgroundTask = task),
      reportError: error => this.reportedErrors.push(error),
    };
  }

  private createNotifications(): LocalNotifications {
    return {
      hasPermission: async () => this.hasPermission,
      requestPermission: async () => {
        this.hasPermission = this.willGrantPermission;
        this.onAlertsChange?.();
      },
      openSettings: async () => {},
      showAlert: async alert => {
        if (this.hasPermission) {
          this.alerts.push(alert);
          this.onAlertsChange?.();
        }
      },
      retainAlerts: async ids => this.retainAlerts(({id}) => ids.includes(id)),
      replaceReminders: async reminders => {
        this.reminders = this.hasPermission ? reminders : [];
        this.onAlertsChange?.();
      },
      clearAll: async () => {
        this.alerts = [];
        this.reminders = [];
        this.onAlertsChange?.();
      },
      subscribeToPresses: listener => {
        this.pressListener = listener;
        this.deliverPresses();
        return () => (this.pressListener = undefined);
      },
    };
  }

  private retainAlerts(shouldRetain: (alert: LocalAlert) => boolean): void {
    this.alerts = this.alerts.filter(shouldRetain);
    this.onAlertsChange?.();
  }

  private async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
    this.onItemsChange?.();
  }

  private async removeItems(keys: string[]): Promise<void> {
    keys.forEach(key => this.items.delete(key));
    this.onItemsChange?.();
  }
}
