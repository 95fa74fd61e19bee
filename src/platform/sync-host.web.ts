import type { SyncHost } from './sync-host';

export const syncHost: SyncHost = {
    // A browser has no keychain. The session outlasts a reload and ends with the tab, and the server can revoke it.
    sessionSecrets: {
        get: async (name) => sessionStorage.getItem(name),
        set: async (name, value) => sessionStorage.setItem(name, value),
        remove: async (name) => sessionStorage.removeItem(name),
    },
    builtInAddress: process.env.EXPO_PUBLIC_BACKEND_URL || `${location.origin}/api`,
};
