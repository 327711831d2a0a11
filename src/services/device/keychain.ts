import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keychain, SecretName} from '../deviceServices';
import {hasKeychainErrorCode} from './keychainErrors';

/** True if the key that encrypted the value is gone. `INTERNAL_ERROR` alone also covers a Keystore that is only busy. */
function isKeyLost(error: unknown): boolean {
  return (
    hasKeychainErrorCode(error, [ERROR_CODE.AUTH_INVALIDATED]) ||
    (hasKeychainErrorCode(error, [ERROR_CODE.INTERNAL_ERROR]) &&
      String(error).includes('Authentication tag verification failed'))
  );
}

async function getSecret(name: SecretName): Promise<string | null> {
  try {
    const credentials = await getGenericPassword({service: `potli.${name}`});
    return credentials ? credentials.password : null;
  } catch (error) {
    if (!isKeyLost(error)) {
      throw error;
    }
    // After an Android keystore reset the value can never be decrypted, so the session ends.
    await deleteSecret('tokens');
    // Null would mean "no PIN", and would unlock the tokens that are already loaded.
    if (name === 'appPin') {
      throw error;
    }
    return null;
  }
}

async function setSecret(name: SecretName, value: string): Promise<void> {
  await setGenericPassword(name, value, {
    service: `potli.${name}`,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

async function deleteSecret(name: SecretName): Promise<void> {
  await resetGenericPassword({service: `potli.${name}`});
}

export const keychain: Keychain = {getSecret, setSecret, deleteSecret};
