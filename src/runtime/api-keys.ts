import { isOnline } from '@/platform/network';
import { secrets } from '@/platform/secrets';
import { streamingFetch } from '@/platform/streaming-fetch';
import { createApiKeys } from '@/services/api-keys';

import { clock } from './clock';

export const apiKeys = createApiKeys(secrets, async () => {
    const { connectProviders } = await import('@/services/providers/connect');
    return connectProviders({ fetch: streamingFetch, clock, isOnline });
});
