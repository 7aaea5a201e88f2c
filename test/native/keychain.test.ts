import { createKeychain } from '../../mobile/src/modules/keychain';

const setUp = (faults = {}) => {
  const entries = new Map();
  const keychain = createKeychain({
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no fingerprint' },
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    setGenericPassword: async (_user, password, { service, ...options }) =>
      entries.set(service, { password, options }),
    resetGenericPassword: async ({ service }) => entries.delete(service),
    ...faults,
  });
  return { entries, keychain };
};

test('the token is kept where a locked phone can read it, until it is cleared', async () => {
  const { keychain, entries } = setUp();
  await keychain.saveToken('secret');
  expect(await keychain.readToken()).toBe('secret');
  expect([...entries.values()][0].options).toEqual({
    accessible: 'after first unlock',
    storage: 'no fingerprint',
  });
  await keychain.clearToken();
  expect(await keychain.readToken()).toBeNull();
});

test('a keychain that throws is not taken for signed out', async () => {
  const { keychain } = setUp({ getGenericPassword: () => Promise.reject(new Error('locked')) });
  await expect(keychain.readToken()).rejects.toThrow('locked');
});

test('a save that answers false is a failure', async () => {
  const { keychain } = setUp({ setGenericPassword: async () => false });
  await expect(keychain.saveToken('secret')).rejects.toThrow('could not store');
});
