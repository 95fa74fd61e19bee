import { useEffect, useState } from 'react';

import { apiKeys } from '@/runtime/api-keys';
import { errorMessage } from '@/utils/error-message';

export type ProviderList<Data> = { data?: Data; error?: string; retry(): void };

export const listModels = async () => (await apiKeys.languageModel()).listModels();

/** Asks the provider while `load` is given, and again whenever a key is saved. */
export function useProviderList<Data>(load: (() => Promise<Data>) | null): ProviderList<Data> {
    const [answer, setAnswer] = useState<{ data?: Data; error?: string }>({});
    const [attempt, setAttempt] = useState(0);

    useEffect(() => apiKeys.saved.subscribe(() => setAttempt((count) => count + 1)), []);
    useEffect(() => {
        let isWanted = true;
        load?.().then(
            (data) => isWanted && setAnswer({ data }),
            (error: unknown) => isWanted && setAnswer({ error: errorMessage(error) }),
        );
        return () => {
            isWanted = false;
        };
    }, [load, attempt]);

    function retry() {
        setAnswer({});
        setAttempt(attempt + 1);
    }

    return { ...(load && answer), retry };
}
