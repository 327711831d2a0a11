import {normalizeTypedText} from './digits';

export const PAISE_PER_RUPEE = 100;
export const MAX_AMOUNT_PAISE = 2_00_000_00;

type DecimalFault =
  | 'amount_missing'
  | 'amount_negative'
  | 'amount_not_numeric'
  | 'amount_grouping_ambiguous'
  | 'amount_too_precise'
  | 'amount_zero'
  | 'amount_overflow';

export type ParsedDecimal =
  | {isValid: true; value: number}
  | {isValid: false; refusal: {reason: DecimalFault; decimalCount: number}};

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
  const buildFailure = (reason: DecimalFault): ParsedDecimal => ({
    isValid: false,
    refusal: {reason, decimalCount},
  });
  const normalizedText = normalizeTypedText(text);
  if (normalizedText === '') {
    return buildFailure('amount_missing');
  }
  if (/^[-−]/.test(normalizedText)) {
    return buildFailure('amount_negative');
  }
  const match = DECIMAL_PATTERN.exec(normalizedText);
  if (!match) {
    return buildFailure('amount_not_numeric');
  }
  const [, integerPart = '', fractionPart = ''] = match;
  if (!GROUPING_PATTERN.test(integerPart)) {
    return buildFailure('amount_grouping_ambiguous');
  }
  if (fractionPart.length > decimalCount) {
    return buildFailure('amount_too_precise');
  }
  const value = Number(
    integerPart.replace(/,/g, '') + fractionPart.padEnd(decimalCount, '0'),
  );
  if (value === 0) {
    return buildFailure('amount_zero');
  }
  if (!Number.isSafeInteger(value)) {
    return buildFailure('amount_overflow');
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
