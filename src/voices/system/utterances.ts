import type { ExpressionLevel } from '@/models/settings';
import type { ScriptSentence } from '@/narration/script';

import { PAUSES } from '../expression/expression-table';
import { pauseSeconds } from '../expression/pauses';
import { systemDelivery } from '../expression/system-delivery';
import type { InstalledVoice, Utterance } from './system-speech';

// An engine cannot go above full volume, so with expression on, narration leaves this much room for a shout.
const NARRATION_VOLUME = 0.75;
const SHORTEST_PAUSE_SECONDS = 0.1;

type Manner = { voice: InstalledVoice; expression: ExpressionLevel; speed: number };

/** The sentence from index `from` of its `systemText`. `textStart` is where each utterance begins in that text. */
export function utterancesOf(
    sentence: ScriptSentence,
    from: number,
    { voice, expression, speed }: Manner,
): (Utterance & { textStart: number })[] {
    const baseVolume = expression === 'off' ? 1 : NARRATION_VOLUME;
    return systemDelivery(sentence, expression)
        .map(({ systemStart, systemEnd, rate, pitch, volume }) => {
            const textStart = Math.max(from, systemStart);
            const text = sentence.systemText.slice(textStart, systemEnd);
            return { text, textStart, voice, pitch, rate: rate * speed, volume: Math.min(1, volume * baseVolume) };
        })
        .filter(({ text }) => text.trim() !== '');
}

/** The silence to add at speed 1.0. An engine leaves the ordinary pause between sentences by itself. */
export function pauseAfterUtterance(sentence: ScriptSentence, expression: ExpressionLevel): number {
    const extra = pauseSeconds(sentence, expression) - PAUSES.sentence;
    return extra < SHORTEST_PAUSE_SECONDS ? 0 : extra;
}
