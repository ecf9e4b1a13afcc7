import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export interface TokenStorage {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

const TOKEN_KEY = 'authToken';

/** The iOS keychain outlives an uninstall and AsyncStorage does not, so a token without this marker is stale. */
const INSTALL_MARKER_KEY = 'installMarker';

/** The background inbox check reads the token while the phone is locked. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStorage: TokenStorage = {
  async read() {
    if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
      await SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
      return null;
    }
    return SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
  },
  async write(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  },
  async clear() {
    await AsyncStorage.removeItem(INSTALL_MARKER_KEY);
    await SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
  },
};
