import {getMerchantCategory} from './categories';

test.each([
  ['a grocer', '5411', 'food'],
  ['a fast-food restaurant', '5814', 'food'],
  ['a clothing shop', '5651', 'shopping'],
  ['a cinema', '7832', 'entertainment'],
  ['a game download', '5816', 'entertainment'],
  ['a toy shop', '5945', 'entertainment'],
  ['a railway', '4112', 'travel'],
  ['an airline with its own code', '3020', 'travel'],
  ['a hotel', '7011', 'travel'],
  ['a bookshop', '5942', 'education'],
  ['a school', '8211', 'education'],
  ['a hospital', '8062', 'other'],
  ['a merchant with no code', undefined, 'other'],
])('assigns %s (%s) to %s', (_merchant, code, expected) => {
  expect(getMerchantCategory(code)).toBe(expected);
});
