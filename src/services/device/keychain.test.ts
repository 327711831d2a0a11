import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {keychain} from './keychain';

jest.mock('react-native-keychain', () => {
  // The library requires its native module on import.
  const {TurboModuleRegistry} = require('react-native');
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValueOnce({getConstants: () => ({})});
  return {
    ...jest.requireActual('react-native-keychain'),
    getGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
  };
});

function createNativeError(code, message = code) {
  return Object.assign(new Error(message), {code});
}

beforeEach(() => {
  jest.resetAllMocks();
});

test('stores a secret for this device only', async () => {
  await keychain.setSecret('tokens', 'secret');

  expect(setGenericPassword).toHaveBeenCalledWith(
    'tokens',
    'secret',
    expect.objectContaining({
      service: 'potli.tokens',
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  );
});

test('returns the secret with the given name', async () => {
  getGenericPassword.mockImplementation(
    async ({service}) => service === 'potli.appPin' && {password: 'secret'},
  );

  expect(await keychain.getSecret('appPin')).toBe('secret');
});

test('returns null for a missing secret', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keychain.getSecret('tokens')).toBeNull();
});

test('deletes the secret with the given name', async () => {
  await keychain.deleteSecret('appPin');

  expect(resetGenericPassword).toHaveBeenCalledWith({service: 'potli.appPin'});
});

test.each([ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED, ERROR_CODE.INTERNAL_ERROR])(
  'keeps the tokens after a transient %s',
  async code => {
    getGenericPassword.mockRejectedValue(createNativeError(code));

    await expect(keychain.getSecret('tokens')).rejects.toThrow();

    expect(resetGenericPassword).not.toHaveBeenCalled();
  },
);

describe('when a secret cannot be decrypted', () => {
  beforeEach(() => {
    getGenericPassword.mockRejectedValue(
      createNativeError(
        ERROR_CODE.INTERNAL_ERROR,
        'Decryption failed: Authentication tag verification failed.',
      ),
    );
  });

  test('treats the tokens as missing', async () => {
    expect(await keychain.getSecret('tokens')).toBeNull();
  });

  test('does not treat the app PIN as missing', async () => {
    await expect(keychain.getSecret('appPin')).rejects.toThrow(
      'Decryption failed',
    );
  });

  test('deletes the tokens that the app PIN protected', async () => {
    await keychain.getSecret('appPin').catch(() => null);

    expect(resetGenericPassword).toHaveBeenCalledWith({
      service: 'potli.tokens',
    });
  });
});
