import { fetch } from 'expo/fetch';

import type { StreamingFetch } from '@/services/providers/provider-client';

// React Native's own fetch gives a reply only once it is whole.
export const streamingFetch: StreamingFetch = fetch;
