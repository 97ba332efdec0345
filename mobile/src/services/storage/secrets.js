import * as SecureStore from 'expo-secure-store';

const THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  getItem: (name) => SecureStore.getItemAsync(name, THIS_DEVICE),
  setItem: (name, text) => SecureStore.setItemAsync(name, text, THIS_DEVICE),
  removeItem: (name) => SecureStore.deleteItemAsync(name, THIS_DEVICE),
};
