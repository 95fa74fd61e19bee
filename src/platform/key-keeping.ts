export const WHERE_KEYS_LIVE = 'Keys stay in this device’s secure storage.';
