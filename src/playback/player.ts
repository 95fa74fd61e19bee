import type { StoreApi } from 'zustand/vanilla';

import type { Chapter } from '@/models/chapter';
import type { Pronunciation } from '@/models/dictionary-entry';
import type { Story } from '@/models/story';
import type { TextRange } from '@/models/text-range';

export type SleepTimer = { kind: 'minutes'; endsAt: number } | { kind: 'chapter' };

export type PlayerState = {
    /** `waiting` means that it will sound as soon as a download or the voice is ready. */
    status: 'idle' | 'waiting' | 'playing' | 'paused' | 'ended';
    /** Another place was asked for and is being read from the library. Until then, the rest describes the old one. */
    isOpening: boolean;
    story: Story | null;
    /** The same object until the chapter or its text changes. Its text is empty while it downloads. */
    chapter: Chapter | null;
    hasPrevious: boolean;
    hasNext: boolean;
    /** The sentence that is audible, or that Play will start with. The same object until it changes. */
    sentence: TextRange | null;
    /** The audible word, where the voice gives timings. */
    word: TextRange | null;
    /** The offset that listening has reached. */
    position: number;
    /** The pace at speed 1.0, for turning offsets into times. */
    charactersPerSecond: number;
    speed: number;
    voiceKind: 'premium' | 'neural' | 'system' | null;
    sleepTimer: SleepTimer | null;
    /** Why it stopped by itself. Play tries again. */
    error: string | null;
};

export type OpenRequest = {
    storyId: string;
    /** Default: the story's current chapter. */
    chapterId?: string;
    /** Default: the chapter's saved place, or its start once it has been heard to the end. */
    offset?: number;
    play: boolean;
};

export type PreviewRequest = {
    text: string;
    language?: string;
    /** Default: the loaded story's voice, else the default voice. */
    voiceId?: string;
    /** An entry to try before it is saved. */
    pronunciation?: Pronunciation;
};

/** The one player. It lives outside React, and no command throws: a failure becomes `error` or a notice. */
export type Player = {
    store: StoreApi<PlayerState>;
    open(request: OpenRequest): Promise<void>;
    play(): void;
    pause(): void;
    toggle(): void;
    nextChapter(): void;
    previousChapter(): void;
    /** Moves by seconds of speech, negative for back, across chapter ends. */
    skip(seconds: number): void;
    /** Moves to the start of the sentence at `offset`. It keeps playing or stays paused, unless `play` is set. */
    seek(offset: number, options?: { play: boolean }): void;
    setSpeed(speed: number): void;
    setSleepTimer(timer: { minutes: number } | 'chapter' | null): void;
    /** Speaks a short text. The story is held meanwhile, and goes on afterwards if it was playing. */
    preview(request: PreviewRequest): Promise<void>;
    /** Saves the place and unloads the story. */
    close(): void;
};
