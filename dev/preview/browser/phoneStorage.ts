import type {LocalAlert, Reminder} from '../../../src/services/deviceServices';

// The localStorage entries that the control page and each phone share.

export type NetworkSwitch = 'isOffline' | 'isSlow' | 'shouldLoseResponse';

export interface PhoneAlerts {
  alerts: LocalAlert[];
  reminders: Reminder[];
}

export function getPhoneKey(
  phoneName: string,
  entryName: NetworkSwitch | 'items' | 'alerts' | 'pressedAlertId',
): string {
  return `potli:${phoneName}:${entryName}`;
}

export function isSwitchOn(phoneName: string, name: NetworkSwitch): boolean {
  return localStorage.getItem(getPhoneKey(phoneName, name)) === 'true';
}
