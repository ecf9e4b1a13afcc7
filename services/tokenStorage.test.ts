import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { deviceTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

beforeEach(() => deviceTokenStorage.write('secret'));

it('reads the token that was written', async () => {
  expect(await deviceTokenStorage.read()).toBe('secret');
});

it('keeps the token readable while the phone is locked', () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('authToken', 'secret', { keychainAccessible: 1 });
});

it('deletes a token that an earlier install left in the keychain', async () => {
  await AsyncStorage.clear();

  expect(await deviceTokenStorage.read()).toBeNull();
  expect(await SecureStore.getItemAsync('authToken')).toBeNull();
});

it('removes the token from the keychain on clear', async () => {
  await deviceTokenStorage.clear();

  expect(await SecureStore.getItemAsync('authToken')).toBeNull();
});
