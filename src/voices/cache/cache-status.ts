export type CacheStatus = {
    /** `idle` means that there is nothing to render, and `stopped` that `problem` is in the way. */
    state: 'idle' | 'rendering' | 'ready' | 'stopped';
    chapterCount: number;
    /** With a fraction for the chapter in hand. */
    chaptersDone: number;
    sizeBytes: number;
    problem: string | null;
};

export const IDLE_CACHE: CacheStatus = { state: 'idle', chapterCount: 0, chaptersDone: 0, sizeBytes: 0, problem: null };
