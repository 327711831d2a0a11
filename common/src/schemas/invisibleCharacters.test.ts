import {otpSchema, phoneSchema} from './auth';
import {nameSchema, noteSchema} from './primitives';
import {dateTextSchema, gramsTextSchema, rupeesTextSchema} from './typedInput';

const INVISIBLE_CHARACTERS = [
  '\u00ad',
  '\ufe0f',
  '\u200b',
  '\u202e',
  '\u2060',
  '\ufeff',
  '\u3164',
  '\u034f',
  '\u{e0020}',
];

describe.each(
  INVISIBLE_CHARACTERS.map(character => [
    character.codePointAt(0).toString(16),
    character,
  ]),
)('U+%s', (_codePoint, character) => {
  test.each([
    ['phone number', phoneSchema, '98765 43210', '+919876543210'],
    ['code', otpSchema, '123456', '123456'],
    ['amount', rupeesTextSchema, '1,250', 1_250_00],
    ['weight', gramsTextSchema, '0.5 g', 500],
    ['date', dateTextSchema, '15/08/1985', '1985-08-15'],
  ])('is ignored in a %s', (_name, schema, text, expected) => {
    expect(schema.parse([...text].join(character) + character)).toBe(expected);
  });

  test('is not a name', () => {
    expect(nameSchema.safeParse(character).success).toBe(false);
  });

  test('is an empty note', () => {
    expect(noteSchema.parse(character)).toBe('');
  });
});

test('an emoji keeps its variation selector', () => {
  expect(noteSchema.parse('Well done ❤️')).toBe('Well done ❤️');
});
