import {hasKeychainErrorCode} from './keychainErrors';

test('matches an error with a listed code', () => {
  const error = Object.assign(new Error(), {code: 'E_AUTH_CANCELED'});

  expect(hasKeychainErrorCode(error, ['E_AUTH_CANCELED'])).toBe(true);
});

test.each([
  ['another code', Object.assign(new Error(), {code: 'E_INTERNAL_ERROR'})],
  ['an error with no code', new Error()],
  ['null', null],
])('does not match %s', (_description, error) => {
  expect(hasKeychainErrorCode(error, ['E_AUTH_CANCELED'])).toBe(false);
});
