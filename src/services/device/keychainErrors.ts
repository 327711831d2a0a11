import type {ERROR_CODE} from 'react-native-keychain';

/** True if react-native-keychain rejected with one of `codes`. */
export function hasKeychainErrorCode(
  error: unknown,
  codes: ERROR_CODE[],
): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    codes.some(code => code === error.code)
  );
}
