import {
  amountSchema,
  formatRupeeDigits,
  isBlankText,
  parseRupees,
  rupeesTextSchema,
} from '@potli/common';
import * as z from 'zod';

/** Typed rupees within the bounds of any amount. */
export const amountTextSchema = rupeesTextSchema.pipe(amountSchema);

export const amountFormSchema = z.object({amountPaise: amountTextSchema});

/** Returns typed rupees as paise for a live preview, or 0 while the text is not a valid amount. */
export function getTypedPaise(text: string): number {
  return amountTextSchema.safeParse(text).data ?? 0;
}

/** Returns the initial text of an amount field. It has no commas, so that it stays valid when a digit is added. */
export function getAmountText(amountPaise: number | null | undefined): string {
  return amountPaise ? formatRupeeDigits(amountPaise).replace(/,/g, '') : '';
}

/** Rupees that may be left blank, which gives null. */
export const optionalRupeesTextSchema = z
  .string()
  .transform(text => (isBlankText(text) ? null : text))
  .pipe(rupeesTextSchema.nullable());

export function isZeroText(text: string): boolean {
  const result = parseRupees(text);
  return !result.isValid && result.refusal.reason === 'amount_zero';
}
