import {removeSeparators} from './digits';

const INDIAN_MOBILE_PATTERN = /^(?:\+91|0091|91)?0?([6-9]\d{9})$/;

/** Returns the E.164 form, or null if `text` is not an Indian mobile number. */
export function normalizePhone(text: string): string | null {
  const digits = removeSeparators(text).replace(/[().]/g, '');
  const match = INDIAN_MOBILE_PATTERN.exec(digits);
  return match ? `+91${match[1]}` : null;
}

/** Formats an E.164 number as `+91 98765 43210`. */
export function formatPhone(phone: string): string {
  return [phone.slice(0, 3), phone.slice(3, 8), phone.slice(8)].join('\u00a0');
}
