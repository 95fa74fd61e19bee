import type { SecretStore } from '@/services/secret-store';

import { secrets } from './secrets';

export type SyncHost = { sessionSecrets: SecretStore; builtInAddress: string | null };

export const syncHost: SyncHost = {
    sessionSecrets: secrets,
    builtInAddress: process.env.EXPO_PUBLIC_BACKEND_URL || null,
};
