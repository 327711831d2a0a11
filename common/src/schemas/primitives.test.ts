import type * as z from 'zod';
import {amountSchema, dateSchema, nameSchema, noteSchema} from './primitives';
import {createErrorMap} from './ruleIssues';

function getErrorMessage(schema: z.ZodType, value: unknown) {
  return schema.safeParse(value, {error: createErrorMap('en')}).error?.issues[0]
    .message;
}

describe('an amount', () => {
  test.each([1, 2_00_000_00])('may be %i paise', amountPaise => {
    expect(amountSchema.parse(amountPaise)).toBe(amountPaise);
  });

  test.each([
    [0, 'Enter at least ₹0.01'],
    [2_00_000_01, 'Enter at most ₹2,00,000'],
  ])('of %i paise is refused with the limit', (amountPaise, message) => {
    expect(getErrorMessage(amountSchema, amountPaise)).toBe(message);
  });
});

describe.each([
  {field: 'name', schema: nameSchema, maxLength: 60},
  {field: 'note', schema: noteSchema, maxLength: 140},
])('a $field', ({schema, maxLength}) => {
  test.each(['a', 'क', '🙂'])(`may hold ${maxLength} of %s`, character => {
    const text = character.repeat(maxLength);

    expect(schema.parse(text)).toBe(text);
  });

  test('is refused with the limit when it is one character longer', () => {
    expect(getErrorMessage(schema, 'a'.repeat(maxLength + 1))).toBe(
      `Use at most ${maxLength} characters`,
    );
  });

  test('keeps the joiners that Indic scripts and emoji need', () => {
    const text = 'क्\u200dष 👩\u200d🚀';

    expect(schema.parse(text)).toBe(text);
  });

  test.each(['a\u0000b', 'a\ud83db'])(
    'is refused with %j, which cannot be stored',
    text => {
      expect(getErrorMessage(schema, text)).toContain("can't be saved");
    },
  );
});

test('a name becomes one trimmed line', () => {
  expect(nameSchema.parse('  Meera \n Sharma ')).toBe('Meera Sharma');
});

test.each(['', '  ', '\u200b'])('the invisible name %j is refused', text => {
  expect(getErrorMessage(nameSchema, text)).toBe('Enter a name');
});

test.each(['2027-02-29', '1899-12-31', '2100-01-01'])(
  'the date %s is refused',
  date => {
    expect(dateSchema.safeParse(date).success).toBe(false);
  },
);
