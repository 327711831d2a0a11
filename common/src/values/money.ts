import {normalizeTypedText} from './digits';

export const PAISE_PER_RUPEE = 100;
export const MAX_AMOUNT_PAISE = 2_00_000_00;

export type ParsedDecimal =
  {isValid: true; value: number} | {isValid: false; message: string};

const CURRENCY_AFFIX_PATTERN =
  /^(?:₹|rs\.?|inr)\s*|\s*(?:\/-|₹|rs\.?|rupees?)$/gi;
const DECIMAL_PATTERN = /^([\d,]*)(?:\.(\d*))?$/;
// No commas, Indian grouping (1,00,000) or international grouping (100,000).
const GROUPING_PATTERN =
  /^(?:\d*|[1-9]\d?(?:,\d{2})*,\d{3}|[1-9]\d{0,2}(?:,\d{3})+)$/;

/** Parses a positive decimal into an integer scaled by 10^`decimalCount`. */
export function parseDecimal(
  text: string,
  decimalCount: number,
): ParsedDecimal {
  const normalizedText = normalizeTypedText(text);
  if (normalizedText === '') {
    return {isValid: false, message: 'Enter an amount'};
  }
  if (/^[-−]/.test(normalizedText)) {
    return {isValid: false, message: "The amount can't be negative"};
  }
  const match = DECIMAL_PATTERN.exec(normalizedText);
  if (!match) {
    return {isValid: false, message: 'Use digits only, like 50 or 49.50'};
  }
  const [, integerPart = '', fractionPart = ''] = match;
  if (!GROUPING_PATTERN.test(integerPart)) {
    return {
      isValid: false,
      message: 'Check the comma. For decimals use a dot, like 12.34',
    };
  }
  if (fractionPart.length > decimalCount) {
    return {
      isValid: false,
      message: `Use at most ${decimalCount} digits after the dot`,
    };
  }
  const value = Number(
    integerPart.replace(/,/g, '') + fractionPart.padEnd(decimalCount, '0'),
  );
  if (value === 0) {
    return {isValid: false, message: 'The amount must be more than zero'};
  }
  if (!Number.isSafeInteger(value)) {
    return {isValid: false, message: 'That amount is too large'};
  }
  return {isValid: true, value};
}

/** Parses typed or pasted rupees into paise. */
export function parseRupees(text: string): ParsedDecimal {
  return parseDecimal(
    normalizeTypedText(text).replace(CURRENCY_AFFIX_PATTERN, ''),
    2,
  );
}

/** Formats the magnitude of `amountPaise` with Indian grouping and no symbol. */
export function formatRupeeDigits(amountPaise: number): string {
  const digits = String(Math.abs(amountPaise)).padStart(3, '0');
  const rupees = digits
    .slice(0, -2)
    .replace(/(\d)(?=(?:\d{2})*\d{3}$)/g, '$1,');
  const paise = digits.slice(-2);
  return paise === '00' ? rupees : `${rupees}.${paise}`;
}

export function formatRupees(amountPaise: number): string {
  return `${amountPaise < 0 ? '−' : ''}₹${formatRupeeDigits(amountPaise)}`;
}

export function formatSignedRupees(amountPaise: number): string {
  return `${amountPaise > 0 ? '+' : ''}${formatRupees(amountPaise)}`;
}
