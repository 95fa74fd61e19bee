import { useEffect } from 'react';
import { useStore } from 'zustand';

import { apiKeys } from '@/runtime/api-keys';
import type { SavedKeys } from '@/services/api-keys';
import { showFailure } from '@/stores/notice-store';

export function useSavedKeys(): SavedKeys {
    useEffect(() => {
        apiKeys.load().catch(showFailure);
    }, []);
    return useStore(apiKeys.saved);
}
