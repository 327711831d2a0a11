// The digits of the Devanagari to Malayalam blocks. In each, zero is at 0x..6.
const INDIC_DIGIT_PATTERN =
  /[\u0966-\u096f\u09e6-\u09ef\u0a66-\u0a6f\u0ae6-\u0aef\u0b66-\u0b6f\u0be6-\u0bef\u0c66-\u0c6f\u0ce6-\u0cef\u0d66-\u0d6f]/g;

// Characters that draw nothing, such as the direction marks and soft hyphens in pasted text.
const INVISIBLE_MARK_PATTERN =
  /[\p{Default_Ignorable_Code_Point}\p{Cf}\u2800\u007f-\u009f]/gu;

// Whitespace, hyphens and dashes.
const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015]/g;

/** Replaces digits typed on an Indic keyboard with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(INDIC_DIGIT_PATTERN, digit =>
    String((digit.charCodeAt(0) % 16) - 6),
  );
}

/** Converts digits to ASCII, and removes invisible marks and surrounding whitespace. */
export function normalizeTypedText(text: string): string {
  return normalizeDigits(text).replace(INVISIBLE_MARK_PATTERN, '').trim();
}

/** Normalizes a typed or pasted code: ASCII digits and no separators. */
export function removeSeparators(text: string): string {
  return normalizeTypedText(text).replace(SEPARATOR_PATTERN, '');
}

/** True if `text` holds only whitespace and invisible characters. */
export function isBlankText(text: string): boolean {
  return normalizeTypedText(text) === '';
}

const MAX_SEARCH_TEXT_LENGTH = 400;

/** Joins `parts` into text that compares equal across letter case, accents, digit scripts and spacing. It fits an index row. */
export function buildSearchText(
  ...parts: (string | null | undefined)[]
): string {
  const text = normalizeTypedText(parts.join(' '))
    .toLowerCase()
    .toUpperCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ');
  return [...text].slice(0, MAX_SEARCH_TEXT_LENGTH).join('');
}
