// The localStorage keys that the control page and each phone share.

export function getItemsKey(phoneName: string): string {
  return `potli:${phoneName}:items`;
}

export function getOfflineKey(phoneName: string): string {
  return `potli:${phoneName}:isOffline`;
}

export function isPhoneOffline(phoneName: string): boolean {
  return localStorage.getItem(getOfflineKey(phoneName)) === 'true';
}
