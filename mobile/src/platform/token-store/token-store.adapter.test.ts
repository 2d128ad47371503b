import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { tokenStoreAdapter } from './token-store.adapter';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

describe('tokenStoreAdapter', () => {
  it('stores the token so that a locked phone can read it and a backup cannot', async () => {
    await tokenStoreAdapter.writeToken({ userId: 'a', token: 'b' });

    expect(setItemAsync).toHaveBeenCalledWith('session-token', '{"userId":"a","token":"b"}', {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });

  it('passes a read error on, and does not report the token as missing', async () => {
    jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed.'));

    await expect(tokenStoreAdapter.readToken()).rejects.toThrow('User interaction is not allowed.');
  });
});
