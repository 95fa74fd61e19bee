import type { SpokenWord } from '@/narration/script';

import { britishSymbols } from './british-symbols';

export type WordContext = { isEmphasised: boolean; startsPhrase: boolean; endsPhrase: boolean; beforeVowel: boolean };

const setOf = (words: string) => new Set(words.trim().split(/\s+/));

/** These stay weak even at the end of a phrase, as in "I saw him." */
const PRONOUNS = setOf('it he she you we they me him her us them');

const UNSTRESSED = setOf(`
    the an and or if as than that this these those to of at by for from in with i it he she you we they her his its my
    your their am is are was were be has have had can could will would i'm i'll i'd i've it's he's she's he'd she'd
    he'll she'll you're you'll you've you'd we're we'll we've we'd they're they'll they've they'd that's there's`);

const LIGHTLY_STRESSED = setOf(`
    but so not on up down into onto upon over under about among me him us them our who which when where what how
    while some any been being should shall might`);

/** Common words whose British symbols no rule would give. */
// prettier-ignore
const IRREGULAR = new Map(Object.entries({
    and: 'ˈand', of: 'ˈɒv', from: 'fɹˈɒm', was: 'wˈɒz', what: 'wˈɒt', "what's": 'wˈɒts', one: 'wˈɒn', once: 'wˈɒns',
    been: 'bˈiːn', because: 'bɪkˈɒz', every: 'ˈɛvɹɪ', into: 'ˈɪntʊ', half: 'hˈɑːf', rather: 'ɹˈɑːðə', "can't": 'kˈɑːnt',
}));

/** Before a consonant, and before a vowel. */
// prettier-ignore
const WEAK_FORMS = new Map(Object.entries({ the: ['ðə', 'ðɪ'], to: ['tə', 'tʊ'], an: ['ɐn', 'ɐn'], than: ['ðɐn', 'ðɐn'] }));

/** A word's symbols in its place in a phrase. A dictionary stresses every word, but speech does not. */
export function wordSymbols(word: SpokenWord, context: WordContext): string {
    const written = word.spelling.replace('’', "'");
    const key = written.toLowerCase();
    const full = IRREGULAR.get(key) ?? britishSymbols(word, context.beforeVowel);

    const mayBeName = /^[A-HJ-Z][a-z]/.test(written) && !context.startsPhrase;
    const isLeanedOn = context.endsPhrase && (context.startsPhrase || !PRONOUNS.has(key));
    if (context.isEmphasised || isLeanedOn || mayBeName) {
        return full.includes('ˈ') ? full : full.replace(/ˌ?([aeiuɐɑɒɔəɛɜɪʊʌ])/, 'ˈ$1');
    }
    const weak = WEAK_FORMS.get(key);
    if (weak) {
        return weak[Number(context.beforeVowel)]!;
    }
    if (UNSTRESSED.has(key)) {
        return full.replace(/[ˈˌ]/g, '');
    }
    return LIGHTLY_STRESSED.has(key) ? full.replace('ˈ', 'ˌ') : full;
}
