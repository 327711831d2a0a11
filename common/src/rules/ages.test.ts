import {describeRefusal} from '../i18n/messages';
import {getAgeRefusal, needsTradeApproval} from './ages';

const TODAY = '2027-06-15';

test.each([
  ['child', '2017-06-15'],
  ['child', '2009-06-16'],
  ['parent', '2009-06-15'],
] as const)('accepts a %s born on %s', (role, dob) => {
  expect(getAgeRefusal(role, dob, TODAY)).toBeNull();
});

test.each([
  ['child', '2017-06-16', 'aged 10 to 17'],
  ['child', '2009-06-15', 'aged 10 to 17'],
  ['child', '2040-01-01', 'aged 10 to 17'],
  ['parent', '2009-06-16', '18 or older'],
] as const)('refuses a %s born on %s', (role, dob, cause) => {
  expect(describeRefusal('en', getAgeRefusal(role, dob, TODAY))).toContain(
    cause,
  );
});

test('requires trade approval until the 13th birthday', () => {
  expect(needsTradeApproval('2014-06-16', TODAY)).toBe(true);
  expect(needsTradeApproval('2014-06-15', TODAY)).toBe(false);
});
