import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TextRange } from '@/models/text-range';

import type { PlayerState } from './player';
import { CHARACTERS_PER_SECOND } from './usual-pace';

export type PlayerStore = StoreApi<PlayerState>;

export const NOTHING_LOADED: Omit<PlayerState, 'speed' | 'isOpening'> = {
    status: 'idle',
    story: null,
    chapter: null,
    hasPrevious: false,
    hasNext: false,
    sentence: null,
    word: null,
    position: 0,
    charactersPerSecond: CHARACTERS_PER_SECOND,
    voiceKind: null,
    sleepTimer: null,
    error: null,
};

export function createPlayerStore(speed: number): PlayerStore {
    return createStore<PlayerState>(() => ({ ...NOTHING_LOADED, speed, isOpening: false }));
}

export function isListening({ status }: PlayerState): boolean {
    return status === 'playing' || status === 'waiting';
}

function keepRange(before: TextRange | null, range: TextRange | null): TextRange | null {
    if (before?.start === range?.start && before?.end === range?.end) {
        return before;
    }
    return range && { start: range.start, end: range.end };
}

/** Audio events come many times a second, so subscribers hear only of real changes. */
export function update(store: PlayerStore, change: Partial<PlayerState>): void {
    const before = store.getState();
    const after = { ...before, ...change };
    after.sentence = keepRange(before.sentence, after.sentence);
    after.word = keepRange(before.word, after.word);
    if ((Object.keys(change) as (keyof PlayerState)[]).some((key) => after[key] !== before[key])) {
        store.setState(after, true);
    }
}
