import type { ScriptSentence, ScriptWord } from '@/narration/script';

import { SHORT_ACTION_WORDS } from './expression-table';

export type Ending = 'question' | 'trailingOff' | 'breakingOff';

const OPEN_QUESTION = /^(who|whom|whose|what|when|where|why|how|which)(['’](s|d|re|ll|ve))?$/i;
const LEAD_IN = /^(and|but|so|then|well|oh|now|just|or|to|for|with|from|in|on|at|by|since)$/i;

export function actionPace({ words }: ScriptSentence): 'shortAction' | 'longAction' | null {
    const actionWords = words.filter(({ mood }) => mood === 'action').length;
    if (actionWords === 0) {
        return null;
    }
    return actionWords <= SHORT_ACTION_WORDS ? 'shortAction' : 'longAction';
}

/** The spoken words of the clause that ends at `index`. */
function clauseEndingAt(words: readonly ScriptWord[], index: number): string[] {
    let first = index;
    while (first > 0 && !words[first - 1]!.phraseEnd) {
        first--;
    }
    return words.slice(first, index + 1).flatMap(({ said }) => said.map(({ spelling }) => spelling));
}

function asksOpenly(clause: string[]): boolean {
    return OPEN_QUESTION.test(clause.find((spelling) => !LEAD_IN.test(spelling)) ?? '');
}

/** English rises on a yes-or-no question and on a bare "What?", but falls on "Where is he?" and "Where is he, Tam?". */
function rises(words: readonly ScriptWord[], index: number): boolean {
    const clause = clauseEndingAt(words, index);
    if (asksOpenly(clause)) {
        return clause.length === 1 && /^what$/i.test(clause[0]!);
    }
    const before = index - clause.length;
    const isAfterthought = clause.length <= 2 && words[before]?.phraseEnd === ',';
    return !(isAfterthought && asksOpenly(clauseEndingAt(words, before)));
}

/** How the phrase that ends with `words[index]` is finished, if in any special way. */
export function endingAt(words: readonly ScriptWord[], index: number): Ending | null {
    const word = words[index];
    if (word?.phraseEnd === '?') {
        return rises(words, index) ? 'question' : null;
    }
    if (word?.phraseEnd === '…') {
        return 'trailingOff';
    }
    // A dash between words of one mood is only an aside.
    return word?.phraseEnd === '—' && words[index + 1]?.mood !== word.mood ? 'breakingOff' : null;
}
