import type { Settings } from '@/models/settings';
import type { Story } from '@/models/story';
import type { Narrator } from '@/narration/script';
import type { Database } from '@/storage/database';
import type { Clock } from '@/utils/clock';
import type { SystemSpeech } from '@/voices/system/system-speech';
import type { VoiceOption } from '@/voices/voice';

import type { AudioOutput, LockScreen } from './devices';
import type { ProcessorBudget } from './processor-budget';
import type { CastingSetup } from './reading/casting';

export type PlayerSetup = CastingSetup & {
    database: Database;
    clock: Clock;
    audio: AudioOutput;
    speech: SystemSpeech;
    lockScreen: LockScreen;
    budget: ProcessorBudget;
    settings: {
        getState(): Pick<Settings, 'defaultVoiceId' | 'speed' | 'expression'>;
        subscribe(listener: () => void): unknown;
    };
    saveSpeed(speed: number): void;
    loadNarrator(): Promise<Narrator>;
    /** In order of preference. The system voice comes after them all. */
    renderedVoicesFor(story: Story): VoiceOption[];
    ensureChapter(chapterId: string): Promise<void>;
    /** Whether the story's chapter list is still growing, so that its last chapter may not be the last. */
    isFindingChapters(storyId: string): boolean;
    isInForeground(): boolean;
    /** The listener paused or finished a chapter, and that is saved. The app is kept awake briefly for this. */
    onRestingPoint(): Promise<void>;
};
