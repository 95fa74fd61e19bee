import type { StreamingFetch } from '@/services/providers/provider-client';

// Straight to the provider: the launcher's relay must never see a key.
export const streamingFetch: StreamingFetch = (url, options) =>
    fetch(url, { ...options, cache: 'no-store', referrerPolicy: 'no-referrer' });
