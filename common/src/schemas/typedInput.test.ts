import {amountSchema} from './primitives';
import {createErrorMap} from './ruleIssues';
import {dateTextSchema, gramsTextSchema, rupeesTextSchema} from './typedInput';

test.each([
  {schema: rupeesTextSchema, text: 'Rs. 19.99', value: 19_99},
  {schema: gramsTextSchema, text: '1.005', value: 1_005},
  {schema: dateTextSchema, text: '5/3/2014', value: '2014-03-05'},
])(
  'converts $text to $value, also when pasted with direction marks',
  ({schema, text, value}) => {
    expect(schema.parse(text)).toBe(value);
    expect(schema.parse(`\u202a${text}\u202c`)).toBe(value);
  },
);

test.each([
  ['-5', "The amount can't be negative"],
  ['2,00,000.01', 'Enter at most ₹2,00,000'],
])('gives an amount field one message for %j', (text, message) => {
  const {error} = rupeesTextSchema
    .pipe(amountSchema)
    .safeParse(text, {error: createErrorMap('en')});

  expect(error?.issues).toMatchObject([{message}]);
});

test.each(['31/02/2014', '05/03/1014'])(
  'names the expected format for the date %j',
  text => {
    expect(
      dateTextSchema.safeParse(text, {error: createErrorMap('en')}).error
        ?.issues,
    ).toMatchObject([{message: 'Enter a real date as DD/MM/YYYY'}]);
  },
);
