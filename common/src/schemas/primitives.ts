import * as z from 'zod';
import type {RefusalReason} from '../i18n/messages';
import {isBlankText} from '../values/digits';
import {MAX_AMOUNT_PAISE} from '../values/money';
import {createRuleIssue} from './ruleIssues';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 140;
const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 100;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({id: idSchema});
export const idResponseSchema = idParamsSchema;
export const emptyResponseSchema = z.object({});
export type EmptyResponse = z.infer<typeof emptyResponseSchema>;

export const dateSchema = z.iso
  .date()
  .regex(/^(19|20)/, 'year must be 1900 to 2099');
export const monthSchema = z
  .string()
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'expected YYYY-MM');
export const timeSchema = z.iso.time({precision: -1});

/** An ISO 8601 string in JSON and a `Date` in code. */
export const instantSchema = z.codec(z.iso.datetime({offset: true}), z.date(), {
  decode: text => new Date(text),
  encode: instant => instant.toISOString(),
});

/** An enum in a response. A value that a newer release added is read as `fallback`. */
export function createOpenEnum<
  Value extends string,
  const Fallback extends string,
>(
  {options}: {options: Value[]},
  fallback: Fallback,
): z.ZodType<Value | Fallback, string> {
  const values = new Set<string>([...options, fallback]);
  return z
    .string()
    .overwrite(value => (values.has(value) ? value : fallback))
    .meta({enum: [...values]}) as z.ZodType as z.ZodType<
    Value | Fallback,
    string
  >;
}

/** The `kind` of a union's last variant, which reads any item that the other variants reject. */
export const unknownKindSchema = createOpenEnum({options: []}, 'unknown');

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
      createRuleIssue({reason: 'amount_too_small', minimumPaise}),
    )
    .refine(
      value => value <= maximumPaise,
      createRuleIssue({reason: 'amount_too_large', maximumPaise}),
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
    .overwrite(text => (isBlankText(text) ? '' : text.trim()))
    .refine(
      text => [...text].length <= maxLength,
      createRuleIssue({reason: 'text_too_long', maxLength}),
    )
    .refine(
      text => ![...text].some(isControlOrLoneSurrogate),
      createRuleIssue({reason: 'text_unstorable'}),
    )
    .meta({maxLength});
}

export function createRequiredTextSchema(
  maxLength: number,
  emptyReason: RefusalReason,
): z.ZodString {
  return createTextSchema(maxLength)
    .refine(text => text !== '', createRuleIssue({reason: emptyReason}))
    .meta({minLength: 1, maxLength});
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** A required single line. */
export function createLabelSchema(emptyReason: RefusalReason): z.ZodString {
  return createRequiredTextSchema(MAX_NAME_LENGTH, emptyReason).overwrite(
    collapseWhitespace,
  );
}

export const nameSchema = createLabelSchema('name_missing');
/** What the family calls a member. Empty or null means their whole name. */
export const displayNameSchema =
  createTextSchema(MAX_NAME_LENGTH).overwrite(collapseWhitespace);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

/** Names a child. A child may omit it; a parent may not. */
export const childQuerySchema = z.object({childUserId: idSchema.optional()});

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^(c\d{1,15}(_\d{1,15})?)?$/, 'expected a nextCursor')
    .optional(),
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
