import type {LocalAlert, Reminder} from '../../../src/services/deviceServices';

// The localStorage entries that the control page and each phone share.

export type PhoneSwitch =
  'isOffline' | 'isSlow' | 'shouldLoseResponse' | 'isClosed';

export interface PhoneAlerts {
  alerts: LocalAlert[];
  reminders: Reminder[];
}

export function getPhoneKey(
  phoneName: string,
  entryName: PhoneSwitch | 'items' | 'alerts' | 'pressedAlertId',
): string {
  return `potli:${phoneName}:${entryName}`;
}

export function isSwitchOn(phoneName: string, name: PhoneSwitch): boolean {
  return localStorage.getItem(getPhoneKey(phoneName, name)) === 'true';
}
