import { nativeModules } from '../../../testing/nativeModules';
import { nativeKeychain } from './keychain';

const { getGenericPasswordForOptions, setGenericPasswordForOptions } =
  nativeModules.RNKeychainManager;

it('reads the stored password as the token', async () => {
  getGenericPasswordForOptions.mockResolvedValue({
    username: 'bearer',
    password: 'token-1',
  });

  expect(await nativeKeychain.getToken()).toBe('token-1');
});

it('reads an empty keychain as null', async () => {
  getGenericPasswordForOptions.mockResolvedValue(false);

  expect(await nativeKeychain.getToken()).toBeNull();
});

it('rejects on a keychain error instead of reporting no token', async () => {
  const error = Object.assign(new Error('Decryption failed'), {
    code: 'E_CRYPTO_FAILED',
  });
  getGenericPasswordForOptions.mockRejectedValue(error);

  await expect(nativeKeychain.getToken()).rejects.toBe(error);
});

it('stores the token so that no backup moves it to another device', async () => {
  setGenericPasswordForOptions.mockResolvedValue({ storage: 'keychain' });

  await nativeKeychain.setToken('token-1');

  expect(setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    }),
    'bearer',
    'token-1',
  );
});

it('rejects when the keychain does not store the token', async () => {
  setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(nativeKeychain.setToken('token-1')).rejects.toThrow(
    'did not store',
  );
});
