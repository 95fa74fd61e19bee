import { useRef, useState } from 'react';

import { errorMessage } from '@/utils/error-message';

export type Task = {
    /** Does nothing while an earlier run is going, so that a double tap acts once. */
    run(work: () => Promise<unknown>): void;
    isBusy: boolean;
    /** Why the last run failed. */
    error: string | null;
    clearError(): void;
};

/** The busy and failed states of a button's work. */
export function useTask(onFailure?: (error: unknown) => void): Task {
    const isRunning = useRef(false);
    const [isBusy, setIsBusy] = useState(false);
    const [error, setError] = useState<string | null>(null);

    function run(work: () => Promise<unknown>) {
        if (isRunning.current) {
            return;
        }
        isRunning.current = true;
        setIsBusy(true);
        setError(null);
        void work()
            .catch((failure: unknown) => {
                setError(errorMessage(failure));
                onFailure?.(failure);
            })
            .finally(() => {
                isRunning.current = false;
                setIsBusy(false);
            });
    }

    return { run, isBusy, error, clearError: () => setError(null) };
}
