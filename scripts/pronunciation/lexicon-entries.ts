import { dictionary } from 'cmu-pronouncing-dictionary';

import { withS } from '@/narration/pronunciation/endings';
import type { LexiconEntry } from '@/narration/pronunciation/lexicon';
import { demoteStress } from '@/narration/pronunciation/phonemes';
import { readStrictRespelling } from '@/narration/pronunciation/sound-spelling';

import { INTERJECTIONS, NAMES, SECOND_READINGS, WORDS } from './extra-words';
import { CORRECTED_WORDS, MISSING_WORDS } from './ordinary-words';
import { classesOf } from './word-classes';

const wordsIn = (list: string) => list.trim().split(/\s+/);
const withoutRemark = (phonemes: string) => phonemes.replace(/ #.*/, '');

function readList(list: string): [string, string][] {
    return wordsIn(list).map((item) => {
        const [word = '', respelling = ''] = item.split('=');
        return [word, readStrictRespelling(respelling)];
    });
}

export function cmuEntries(): Map<string, LexiconEntry> {
    const entries = new Map<string, LexiconEntry>();
    for (const [word, phonemes] of Object.entries(dictionary)) {
        if (/^[a-z']+$/.test(word)) {
            entries.set(word, { phonemes: withoutRemark(phonemes), classes: classesOf(word) });
        }
    }
    return entries;
}

/** The CMU dictionary with our corrections and additions, less the possessives, which a rule says as well. */
export function lexiconEntries(): Map<string, LexiconEntry> {
    const entries = cmuEntries();
    for (const [word, { phonemes }] of entries) {
        const owner = entries.get(/^(.{3,})'s?$/.exec(word)?.[1] ?? '')?.phonemes;
        if (owner && (word.endsWith("s'") || phonemes === withS(owner))) {
            entries.delete(word);
        }
    }
    for (const word of wordsIn(SECOND_READINGS)) {
        const phonemes = dictionary[`${word}(2)`];
        if (!phonemes) {
            throw new Error(`The CMU dictionary has no second reading of "${word}".`);
        }
        entries.set(word, { phonemes: withoutRemark(phonemes), classes: classesOf(word) });
    }
    for (const [word, phonemes] of readList(`${CORRECTED_WORDS} ${MISSING_WORDS} ${WORDS}`)) {
        entries.set(word, { phonemes, classes: classesOf(word).replace('--', 'N-') });
    }
    for (const [word, phonemes] of readList(INTERJECTIONS)) {
        entries.set(word, { phonemes, classes: classesOf(word).replace('--', 'R-') });
    }
    for (const [word, phonemes] of readList(NAMES)) {
        entries.set(word, { phonemes, classes: '--' });
    }
    return entries;
}

/** The words that letter-to-sound learns from, each with one main stress. */
export function trainingWords(entries: Map<string, LexiconEntry>): [string, string][] {
    const sounds = new Set(readList(INTERJECTIONS).map(([word]) => word));
    return [...entries]
        .filter(([word, { phonemes }]) => /^[a-z]+$/.test(word) && phonemes.includes('1') && !sounds.has(word))
        .map(([word, { phonemes }]) => [word, phonemes.replace(/^.*(?=1)/, demoteStress)]);
}
