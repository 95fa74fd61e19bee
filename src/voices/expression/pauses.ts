import type { ExpressionLevel } from '@/models/settings';
import type { ScriptSentence } from '@/narration/script';

import { PAUSE_CHANGES, PAUSES, STRENGTH } from './expression-table';
import { actionPace, endingAt } from './sentence-shape';

function pauseChange(sentence: ScriptSentence): number {
    const ending = endingAt(sentence.words, sentence.words.length - 1);
    if (ending === 'trailingOff' || ending === 'breakingOff') {
        return PAUSE_CHANGES[ending];
    }
    const pace = actionPace(sentence);
    return (pace ? PAUSE_CHANGES[pace] : 0) + PAUSE_CHANGES.climax * sentence.intensity;
}

/** The silence after a sentence at speed 1.0. Beats, headings and scene breaks keep their length, so they stay distinct. */
export function pauseSeconds(sentence: ScriptSentence, expression: ExpressionLevel): number {
    const plain = PAUSES[sentence.pauseAfter];
    if (sentence.pauseAfter !== 'sentence' && sentence.pauseAfter !== 'paragraph') {
        return plain;
    }
    return plain * (1 + pauseChange(sentence) * STRENGTH[expression]);
}
