import {normalizeTypedText} from './digits';
import {parseDecimal, type ParsedDecimal} from './money';

/** Parses typed grams into milligrams. */
export function parseGrams(text: string): ParsedDecimal {
  return parseDecimal(
    normalizeTypedText(text).replace(/\s*(?:g|gms?|grams?)$/i, ''),
    3,
  );
}

export function formatGramDigits(milligrams: number): string {
  const digits = String(milligrams).padStart(4, '0');
  return `${digits.slice(0, -3)}.${digits.slice(-3)}`;
}
