import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from '@/services/secret-store';

// The default cannot be read on a locked iPhone, which is where this app spends its day.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
    get: (name) => SecureStore.getItemAsync(name, OPTIONS),
    set: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
    remove: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
