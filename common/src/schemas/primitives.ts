import * as z from 'zod';
import {formatRupees, MAX_AMOUNT_PAISE} from '../values/money';

// A `refine` states a product rule in the user's words: forms show it beside
// the field, and the server answers 422 with it. Any other failure is a 400.

const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 140;
const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 100;

// Whitespace, and characters that have no width.
const INVISIBLE_TEXT_PATTERN = /^[\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]*$/;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({id: idSchema});
export const idResponseSchema = idParamsSchema;
export const emptyResponseSchema = z.object({});

export const dateSchema = z.iso
  .date()
  .regex(/^(19|20)/, 'year must be 1900 to 2099');
export const timeSchema = z.iso.time({precision: -1});

/** An ISO 8601 string in JSON and a `Date` in code. */
export const instantSchema = z.codec(z.iso.datetime({offset: true}), z.date(), {
  decode: text => new Date(text),
  encode: instant => instant.toISOString(),
});

/** An identifier that an outside service chose. */
export const externalIdSchema = z.string().regex(/^[\x21-\x7e]{1,100}$/);

export function createAmountSchema(
  minimumPaise = 1,
  maximumPaise = MAX_AMOUNT_PAISE,
): z.ZodInt {
  return z
    .int()
    .refine(
      value => value >= minimumPaise,
      `Enter at least ${formatRupees(minimumPaise)}`,
    )
    .refine(
      value => value <= maximumPaise,
      `Enter at most ${formatRupees(maximumPaise)}`,
    )
    .meta({minimum: minimumPaise, maximum: maximumPaise});
}

export const amountSchema = createAmountSchema();

/** Matches what PostgreSQL cannot store or a screen cannot show. */
function isControlOrLoneSurrogate(character: string): boolean {
  const codePoint = character.codePointAt(0) ?? 0;
  const isControl = codePoint < 0x20 && !'\t\n\r'.includes(character);
  return isControl || (codePoint >= 0xd800 && codePoint <= 0xdfff);
}

/** Text that may be empty. `maxLength` counts code points, so an emoji is one. */
function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      text => [...text].length <= maxLength,
      `Use at most ${maxLength} characters`,
    )
    .refine(
      text => ![...text].some(isControlOrLoneSurrogate),
      "This has a character that can't be saved. Try typing it again",
    )
    .meta({maxLength});
}

export function createRequiredTextSchema(
  maxLength: number,
  emptyMessage: string,
): z.ZodString {
  return createTextSchema(maxLength)
    .refine(text => !INVISIBLE_TEXT_PATTERN.test(text), emptyMessage)
    .meta({minLength: 1, maxLength});
}

/** A required single line: each run of whitespace becomes one space. */
export function createLabelSchema(emptyMessage: string): z.ZodString {
  return createRequiredTextSchema(MAX_NAME_LENGTH, emptyMessage).overwrite(
    text => text.replace(/\s+/g, ' '),
  );
}

export const nameSchema = createLabelSchema('Enter a name');
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

/** Names a child. A child may omit it; a parent may not. */
export const childQuerySchema = z.object({childUserId: idSchema.optional()});

export const pageQuerySchema = z.object({
  cursor: idSchema.or(z.literal('')).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Page<Item>> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}
