import type { TextRange } from '@/models/text-range';

import { CLITICS, withS } from '../pronunciation/endings';
import type { Pronouncer } from '../pronunciation/pronouncer';
import type { Token } from '../text/tokens';

/** One word to say. What is left out is looked up from `spelling`. */
export type Said = { spelling: string; phonemes?: string; respelling?: string };

/** What one or more tokens are said as. `token` is set where the word is as written, and so may be a heteronym. */
export type Saying = TextRange & { words: Said[]; token?: number; isInCapitals?: boolean };

/** One sentence. Offsets are into `text`, which is clean and holds that sentence alone. */
export type Sentence = {
    text: string;
    tokens: Token[];
    /** A game message or a table row, where short forms and symbols are at home. */
    isSystem: boolean;
    isHeading: boolean;
    pronouncer: Pronouncer;
};

/** Where a rule is tried, with the 40 characters on either side of its match. */
export type Place = { before: string; after: string; sentence: Sentence };

/**
 * `pattern` is sticky and is tried where a token starts. `say` gives words parted by spaces, in which a lone capital
 * is a letter's name, or null to let the next rule try.
 */
export type Rule = { pattern: RegExp; say(match: string[], place: Place): string | null };

export function rule(pattern: RegExp | string, say: Rule['say'], flags = ''): Rule {
    return { pattern: new RegExp(typeof pattern === 'string' ? pattern : pattern.source, `y${flags}`), say };
}

const LETTER_NAMES =
    'EY1,B IY1,S IY1,D IY1,IY1,EH1 F,JH IY1,EY1 CH,AY1,JH EY1,K EY1,EH1 L,EH1 M,EH1 N,OW1,P IY1,K Y UW1,AA1 R,EH1 S,T IY1,Y UW1,V IY1,D AH1 B AH0 L Y UW0,EH1 K S,W AY1,Z IY1'.split(
        ',',
    );

export function spellOut(letters: string): string {
    return [...letters.toUpperCase()].join(' ');
}

export function toSaid(words: string): Said[] {
    return words
        .split(' ')
        .filter(Boolean)
        .map((spelling) => {
            const name = /^[A-Z](?:’s)?$/.test(spelling) ? LETTER_NAMES[spelling.charCodeAt(0) - 65] : undefined;
            return name ? { spelling, phonemes: spelling.length > 1 ? withEnding(name, 's') : name } : { spelling };
        });
}

/** Adds the sound of a plural, a possessive or a contraction. */
export function withEnding(phonemes: string, ending: string): string {
    return phonemes && ending ? (CLITICS.get(ending.replace("'", '')) ?? withS)(phonemes) : phonemes;
}
