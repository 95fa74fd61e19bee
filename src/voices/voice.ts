import type { ExpressionLevel } from '@/models/settings';
import type { TextRange } from '@/models/text-range';
import type { ScriptSentence } from '@/narration/script';

/** Every rendered voice gives mono samples at this rate, because the phone's audio queue does not resample. */
export const SAMPLE_RATE = 22_050;

/** `from` and `to` are seconds after the sentence's first sample. */
export type TimedWord = TextRange & { from: number; to: number };

/** A stretch of one sentence. Each word's timing comes once, no later than the chunk in which the word begins. */
export type SpeechChunk = { samples: Float32Array; words: TimedWord[] };

export type SpeechRequest = {
    /** Null for what is not chapter text: an announcement or a preview. */
    chapterId: string | null;
    sentence: ScriptSentence;
    /** A neural voice or one of the character voices. */
    voiceId: string;
    expression: ExpressionLevel;
    /** The listener is waiting in silence, so a small first chunk is worth its extra work. */
    isUrgent: boolean;
};

/** A voice that gives samples: neural, cached or premium. It renders at speed 1.0, without the pause that follows. */
export type RenderedVoice = {
    /** Ends early, without an error, once `signal` aborts. A failure's message is fit to show the listener. */
    render(request: SpeechRequest, signal: AbortSignal): AsyncIterable<SpeechChunk>;
};

/** One of the voices that the player tries in order for a story, before the system voice. */
export type VoiceOption = {
    name: 'premium' | 'neural';
    voice: RenderedVoice;
    /** How far ahead of the listener it may render. */
    maxLeadSeconds: number;
    /** Whether rendering spends this phone's processor, which iOS rations in the background. */
    usesProcessor: boolean;
};
