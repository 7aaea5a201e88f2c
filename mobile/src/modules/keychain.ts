import type * as SystemKeychain from 'react-native-keychain';
import type { Keychain } from '../types/device.types';

const ENTRY = { service: 'app.earshot.session' };

export const createKeychain = (keychain: typeof SystemKeychain): Keychain => ({
  async readToken() {
    const entry = await keychain.getGenericPassword(ENTRY);
    return entry ? entry.password : null;
  },
  async saveToken(token) {
    // With no passcode or fingerprint in the way, so that a locked phone can relay.
    const saved = await keychain.setGenericPassword('session', token, {
      ...ENTRY,
      accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) throw new Error('This phone could not store your sign-in. Try again.');
  },
  async clearToken() {
    await keychain.resetGenericPassword(ENTRY);
  },
});
