import { WRAP_HYPHEN } from '../text/clean-text';
import { UNSPACED_SCRIPT } from '../text/tokens';
import { wordMap } from '../text/vocabulary';
import { isAmongCapitals, isInCapitals, readCapitals } from './capitals';
import { sayNoise, unstretch, voiceConsonants } from './drawn-out-words';
import { STATS } from './game-terms';
import { cardinal } from './number-words';
import { type Said, type Saying, type Sentence, spellOut, toSaid } from './saying';

type Reading = Omit<Saying, 'start' | 'end'>;

const CLIPPED_ENDS = wordMap('th:the, o:of, an:and, t:to, ol:old, wi:with');
const CLIPPED_STARTS = wordMap('em:AH0 M, im:IH0 M, er:ER0, n:AH0 N, cause:K AH0 Z, bout:B AW1 T');
const LOWER_CASE_ACRONYM =
    /^(?:[hmsx]p|npcs?|rpgs?|mmos?|dps|tv|pvp|pve|aoe|btw|idk|omg|wtf|brb|afk|pc|phd|[rb]pm|fps)$/;
const LETTER_FOLLOWS =
    /\b(?:plan|rank|grade|class|tier|type|team|group|block|section|point|option|exhibit|vitamin|letter|an|straight)\W{1,2}$/i;

/** A hyphen that ended a wrapped line stays in "half-finished" and goes from "appren-tice". */
function unwrap(word: string, { pronouncer }: Sentence): string {
    const parts = word.split(WRAP_HYPHEN);
    const isCompound =
        !pronouncer.isKnown(parts.join('')) && parts.every((part) => part.length > 2 && pronouncer.isKnown(part));
    return parts.join(isCompound ? '-' : '');
}

function sayLetter(sentence: Sentence, index: number, word: string): Reading {
    const { start = 0, end = 0 } = sentence.tokens[index] ?? {};
    const [before, after] = [sentence.text.slice(Math.max(0, start - 12), start), sentence.text.slice(end, end + 8)];
    const isAmongLoud = word === word.toUpperCase() && isAmongCapitals(sentence, index);
    const isGradeA =
        word === 'A' &&
        !isAmongLoud &&
        (LETTER_FOLLOWS.test(before) ||
            (/[a-z] $|\d-$/.test(before) && !/^ [A-Z]/.test(after)) ||
            /^(?:[-+,.)\]]|$)/.test(after));
    if (/^[IO]$/.test(word) || (/^a$/i.test(word) && !isGradeA)) {
        return { words: [{ spelling: word === 'A' && isAmongLoud ? 'a' : word }], isInCapitals: isAmongLoud };
    }
    return { words: toSaid(word.toUpperCase()) };
}

/** "R2D2", "B12", "50HP". */
function sayCode(word: string, sentence: Sentence): Said[] {
    const parts = word.match(/\d+(?:,\d{3})*(?:\.\d+)?|['’]s$|\p{L}+/gu) ?? [];
    const said = parts.map((part, at) => {
        if (/^\d/.test(part)) {
            return cardinal(part);
        }
        if (/^['’]?s$/.test(part) && at === parts.length - 1 && at > 0) {
            return '\b’s';
        }
        if (STATS.has(part.toLowerCase()) && (isInCapitals(part) || sentence.isSystem)) {
            return STATS.get(part.toLowerCase());
        }
        const isWord =
            part.length > 3 || (part.length === 3 && /[aeiou]/.test(part) && sentence.pronouncer.isKnown(part));
        return isWord || /[^A-Za-z]/.test(part) ? part.toLowerCase() : spellOut(part);
    });
    return toSaid(said.join(' ').replace(' \b', ''));
}

function sayCapitals(stem: string, ending: string, sentence: Sentence, index: number): Reading {
    const reading = readCapitals(stem, sentence, index);
    if (reading === 'letters') {
        return { words: toSaid(spellOut(stem) + (ending && '’s')) };
    }
    // System voices spell out words in capitals.
    const spelling = reading === 'loud' ? (stem + ending).toLowerCase().replace(/^i(?=['’])/, 'I') : stem + ending;
    return { words: [{ spelling }], token: index, isInCapitals: reading === 'loud' };
}

/** "headin’", "th’" and "’em". */
function sayClipped(word: string, { text, tokens, pronouncer }: Sentence, index: number): Said | null {
    const { start = 0, end = 0, key = '' } = tokens[index] ?? {};
    if (/['’]/.test(text[end] ?? '')) {
        if (/(?:.[^aeiou]|do|go|be|ee)in$/.test(key) && pronouncer.isKnown(`${key}g`)) {
            return { spelling: `${word}’`, phonemes: pronouncer.phonemesOf(`${key}g`).replace(/NG$/, 'N') };
        }
        const full = CLIPPED_ENDS.get(key);
        if (full && !/['‘]/.test(text[start - 1] ?? '')) {
            return { spelling: full };
        }
    }
    const phonemes = /['’‘]/.test(text[start - 1] ?? '') && word === key ? CLIPPED_STARTS.get(key) : undefined;
    return phonemes ? { spelling: `’${word}`, phonemes } : null;
}

/** One English word that no rule has claimed. */
export function sayWord(sentence: Sentence, index: number): Reading {
    const { text: written = '', key = '', end = 0 } = sentence.tokens[index] ?? {};
    let word = written;
    if (/[^A-Za-z'’]/.test(word)) {
        // What is left of the accents after composing them is glitch text.
        word = (word.includes(WRAP_HYPHEN) ? unwrap(word, sentence) : word)
            .normalize('NFC')
            .replace(/[\u0300-\u036f]/g, '');
        if (/\d/.test(word)) {
            return { words: sayCode(word, sentence) };
        }
        if (UNSPACED_SCRIPT.test(word) || !/[A-Za-zÀ-ɏ]/.test(word)) {
            return { words: [{ spelling: word, phonemes: '' }] };
        }
    }
    const isCapitals = isInCapitals(word);
    const isAcronym =
        isCapitals &&
        /^(?:A{2,3}|MM|HM|HN|SH|PF|EW|PST|HMM?S)$/.test(word) &&
        !/^[!.…]/.test(sentence.tokens[index + 1]?.text ?? '');
    const special = sayClipped(word, sentence, index) ?? (isAcronym ? null : sayNoise(key));
    if (special) {
        return { words: [special], isInCapitals: isCapitals };
    }
    if (word.length === 1) {
        return sayLetter(sentence, index, word);
    }
    if (/^([A-Z])\1{1,4}$/.test(word) || (!isCapitals && LOWER_CASE_ACRONYM.test(key))) {
        return { words: toSaid(/^...s$/.test(word) ? `${spellOut(word.slice(0, -1))}’s` : spellOut(word)) };
    }
    const plain = voiceConsonants(word, sentence.text.slice(end, end + 2)) ?? unstretch(word, sentence.pronouncer);
    const [, stem = plain, ending = ''] = /^([A-Z]{2,})(s|['’][sS])$/.exec(plain) ?? [];
    if (isInCapitals(stem)) {
        return sayCapitals(stem, ending, sentence, index);
    }
    return { words: [{ spelling: plain }], token: index };
}
