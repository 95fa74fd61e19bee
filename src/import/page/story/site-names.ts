import type { TextRange } from '@/models/text-range';

import { UNSPACED_LETTERS } from '../../text/count-words';
import { rangeOfMatch } from '../../text/paragraph';
import { undisguised } from './look-alikes';

/** A name that is spelt plainly may be the story's own mention of a site. A disguised one never is. */
export type SiteName = TextRange & { isDisguised: boolean };

/** Letters that a site writes its name in to dodge filters: mathematical, circled, small capitals, or mixed alphabets. */
const ODD_LETTERS =
    /\ud835|[\u1d00-\u1d2b\u24b6-\u24e9\ua730\uff41-\uff5a]|[A-Za-z][\u0250-\u02af\u0391-\u04ff]|[\u0391-\u04ff][A-Za-z]/;
/** A name cut up with signs, such as "n/o/vel/b//in", "ink_well(.)com" or "ink~well~net". */
const CUT_UP = /[/_].*[/_]|[/_].*\.c|\.c[/_]|\w[([]\S?[)\]]\w|\w[~·•\u2600-\u27bf]\w/;
const WORD = new RegExp(`[^\\s${UNSPACED_LETTERS}。，！？“「」]+(?: dot [\\w/]{2,8})?`, 'g');
const SPACED_OUT = /(?:\[ ?)?\b(?:[a-z][ -]{1,3}){4,30}[a-z] ?\. ?c ?o ?m\b(?: ?\])?/gi;
const LONGEST_NAME = 80;
/** The end of a sentence that a name is stuck to. */
const SENTENCE_END = /^(?!www\.)[A-Za-z\u00c0-\u017f\u1e00-\u1eff\d'’"*-]*[.!?…,”"]+[’']?(?![./])/;

const FICTION_WORD = /nove[li]|manga|wuxia|scans|translation/;
const HOST_ENDING = /\S{4}[.~·•\u2600-\u27bf](?:c\.?o\.?m|net|org)\W*$/;
const ORDINARY_WORD = /^novel(?:s|ty|ties|ists?|las?)?$/;

/** `siteName` is the name of the page's own host. */
function kindOf(word: string, siteName: string): 'disguised' | 'plain' | null {
    const isDisguised = ODD_LETTERS.test(word) || CUT_UP.test(word);
    if (!isDisguised && !FICTION_WORD.test(word.toLowerCase())) {
        return null;
    }
    const plain = undisguised(word);
    const letters = plain.replace(/[^a-z]/g, '');
    if (!isDisguised || /^\W*(?:https?:|www\.)/.test(word)) {
        return HOST_ENDING.test(plain) || letters === siteName ? 'plain' : null;
    }
    // In "novel/film/game" the signs part words, and hide none.
    const hides = (name: string) => letters.includes(name) && !word.toLowerCase().includes(name);
    const isName =
        HOST_ENDING.test(plain) ||
        (hides('novel') && !ORDINARY_WORD.test(letters)) ||
        (siteName.length > 5 && hides(siteName));
    return isName ? 'disguised' : null;
}

function nameIn(match: RegExpExecArray, siteName: string): SiteName[] {
    const [word] = match;
    if (word.length > LONGEST_NAME || !kindOf(word, siteName)) {
        return [];
    }
    const lead = SENTENCE_END.exec(word)?.[0].length ?? 0;
    const start = lead !== 2 && kindOf(word.slice(lead), siteName) ? lead : 0;
    const isDisguised = kindOf(word.slice(start), siteName) === 'disguised';
    return [{ start: match.index + start, end: rangeOfMatch(match).end, isDisguised }];
}

/** Where a text names a fiction site. */
export function findSiteNames(text: string, siteName: string): SiteName[] {
    return [
        ...[...text.matchAll(WORD)].flatMap((match) => nameIn(match, siteName)),
        ...[...text.matchAll(SPACED_OUT)].map((match) => ({ ...rangeOfMatch(match), isDisguised: true })),
    ];
}
