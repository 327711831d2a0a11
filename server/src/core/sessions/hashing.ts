import {createHash, createHmac} from 'node:crypto';

/** For random tokens, which are too long to guess from their hash. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** For codes and phone numbers, whose unkeyed hashes could be enumerated. */
export function hashWithSecret(secret: string, value: string): Buffer {
  return createHmac('sha256', secret).update(value).digest();
}
