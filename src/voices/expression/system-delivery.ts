import type { ExpressionLevel } from '@/models/settings';
import type { ScriptSentence, ScriptWord } from '@/narration/script';

import type { Delivery } from './expression-table';
import { wordDeliveries } from './word-delivery';

/** One utterance: a stretch of `systemText`, with multipliers around 1. `volume` may be above 1. */
export type SystemRun = { systemStart: number; systemEnd: number; rate: number; pitch: number; volume: number };

/** A system voice leaves a gap between utterances, so a new one starts only where the text has a break anyway. */
function runStarts(words: readonly ScriptWord[]): number[] {
    const starts = [0];
    for (let index = 1; index < words.length; index++) {
        const [before, word] = [words[index - 1]!, words[index]!];
        const runStart = words[starts[starts.length - 1]!]!;
        const hasOwnText = word.said.length > 0 && word.systemStart > runStart.systemStart;
        if (before.phraseEnd && word.mood !== runStart.mood && hasOwnText) {
            starts.push(index);
        }
    }
    return starts;
}

/** As much of the expression table as rate, pitch and volume allow. The runs cover `systemText`, in order. */
export function systemDelivery(sentence: ScriptSentence, expression: ExpressionLevel): SystemRun[] {
    const { words, systemText } = sentence;
    if (expression === 'off' || words.length === 0) {
        return [{ systemStart: 0, systemEnd: systemText.length, rate: 1, pitch: 1, volume: 1 }];
    }
    const deliveries = wordDeliveries(sentence, expression);
    const starts = runStarts(words);

    return starts.map((first, run) => {
        const next = starts[run + 1];
        const inRun = deliveries.slice(first, next);
        const mean = (key: keyof Delivery) => inRun.reduce((sum, delivery) => sum + delivery[key], 0) / inRun.length;
        return {
            systemStart: run === 0 ? 0 : words[first]!.systemStart,
            systemEnd: next === undefined ? systemText.length : words[next]!.systemStart,
            rate: 1 / (1 + mean('length')),
            pitch: 2 ** (mean('pitch') / 12),
            volume: 10 ** (mean('level') / 20),
        };
    });
}
