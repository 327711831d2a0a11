import {randomInt} from 'node:crypto';
import {addMilliseconds, HOUR_MS, INVITE_CODE_LENGTH} from '@potli/common';

const INVITE_LIFETIME_MS = 48 * HOUR_MS;

// Omits 0 and O, and 1, I and L, which look alike.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function generateInviteCode(now: Date): {code: string; expiresAt: Date} {
  const characters = Array.from(
    {length: INVITE_CODE_LENGTH},
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  );
  return {
    code: characters.join(''),
    expiresAt: addMilliseconds(now, INVITE_LIFETIME_MS),
  };
}
