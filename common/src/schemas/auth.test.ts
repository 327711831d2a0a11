import {otpSchema} from './auth';
import {createErrorMap} from './ruleIssues';

test.each(['012345', ' 012 345 ', '012-345', '०१२३४५'])(
  'reads the code %j with its leading zero',
  text => {
    expect(otpSchema.parse(text)).toBe('012345');
  },
);

test.each(['12345', '1234567', '12345a'])('refuses the code %j', text => {
  expect(
    otpSchema.safeParse(text, {error: createErrorMap('en')}).error?.issues,
  ).toMatchObject([{message: 'Enter the 6-digit code'}]);
});
