import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {Keychain} from '../deviceServices';

export const keychain: Keychain = {
  async getSecret(name) {
    const credentials = await getGenericPassword({service: `potli.${name}`});
    return credentials ? credentials.password : null;
  },
  async setSecret(name, value) {
    await setGenericPassword(name, value, {
      service: `potli.${name}`,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async deleteSecret(name) {
    await resetGenericPassword({service: `potli.${name}`});
  },
};
