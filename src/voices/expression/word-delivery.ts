import type { ExpressionLevel } from '@/models/settings';
import type { Mood, ScriptSentence, ScriptWord } from '@/narration/script';

import {
    ACCENTS,
    CEILING,
    type Delivery,
    ENDINGS,
    LEAST_EMPHASIS_PITCH,
    MOODS,
    PAUSE_CHANGES,
    STRENGTH,
} from './expression-table';
import { actionPace, endingAt } from './sentence-shape';

export type WordDelivery = Delivery & {
    /** Added little by little from the word's last stress to its end. */
    ending: Delivery | null;
    /** The share by which a break after the word gets longer. */
    breakLength: number;
};

const EXCITED_MOODS: readonly Mood[] = ['action', 'intense', 'shout'];

function blend(parts: [Delivery, number][], strength: number): Delivery {
    const total = (key: keyof Delivery) => {
        const sum = parts.reduce((soFar, [delivery, weight]) => soFar + delivery[key] * weight, 0);
        return Math.min(sum, CEILING[key]) * strength;
    };
    return { pitch: total('pitch'), level: total('level'), brightness: total('brightness'), length: total('length') };
}

/** The voices exaggerate a rise on a stressed word, so a line that is already raised takes less of one. */
function emphasisOver(line: Delivery): Delivery {
    const pitch = ACCENTS.emphasis.pitch - Math.max(0, line.pitch);
    return { ...ACCENTS.emphasis, pitch: Math.max(LEAST_EMPHASIS_PITCH, pitch) };
}

/** An exclamation reaches back to the last full stop or change of mood, so it leaves a speech tag alone. */
function exclaimedWords(words: readonly ScriptWord[]): boolean[] {
    const exclaimed = words.map(() => false);
    for (let index = words.length - 1; index >= 0; index--) {
        const { phraseEnd, mood } = words[index]!;
        const runsOn = phraseEnd !== '.' && phraseEnd !== '?' && words[index + 1]?.mood === mood;
        exclaimed[index] = phraseEnd === '!' || (runsOn && exclaimed[index + 1]!);
    }
    return exclaimed;
}

/** The expression table applied to each of the sentence's words. */
export function wordDeliveries(sentence: ScriptSentence, expression: ExpressionLevel): WordDelivery[] {
    const strength = STRENGTH[expression];
    const pace = actionPace(sentence);
    const exclaimed = exclaimedWords(sentence.words);

    return sentence.words.map(({ mood, emphasis }, index) => {
        const wordPace = mood === 'action' ? pace : null;
        const parts: [Delivery, number][] = [
            [MOODS[mood], 1],
            [ACCENTS.exclamation, Number(exclaimed[index])],
            [ACCENTS.climax, EXCITED_MOODS.includes(mood) ? sentence.intensity : 0],
        ];
        if (wordPace) {
            parts.push([ACCENTS[wordPace], 1]);
        }
        if (emphasis) {
            parts.push([emphasisOver(blend(parts, 1)), 1]);
        }
        const ending = strength > 0 ? endingAt(sentence.words, index) : null;
        return {
            ...blend(parts, strength),
            ending: ending && blend([[ENDINGS[ending], 1]], strength),
            breakLength: wordPace ? PAUSE_CHANGES[wordPace] * strength : 0,
        };
    });
}
