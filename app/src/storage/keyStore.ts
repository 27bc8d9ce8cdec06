import * as SecureStore from 'expo-secure-store';
import type { KeyStore } from './types';

// The default, "when unlocked", would stop a locked phone from sending audio.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const keyStore: KeyStore = {
  get: (name) => SecureStore.getItemAsync(name, OPTIONS),
  set: (name, secret) => SecureStore.setItemAsync(name, secret, OPTIONS),
  remove: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
