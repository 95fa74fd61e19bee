import { createMemorySecretStore } from '@/services/secret-store';

// A browser has no keychain, so secrets last only as long as the page.
export const secrets = createMemorySecretStore();
