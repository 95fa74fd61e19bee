import type { TextRange } from '@/models/text-range';

import { UNSPACED_LETTERS } from '../../text/count-words';
import { rangeOfMatch } from '../../text/paragraph';

/** Letters that a site writes its name in to dodge filters: mathematical, circled, small capitals, or mixed alphabets. */
const ODD_LETTERS =
    /\ud835|[\u1d00-\u1d2b\u24b6-\u24e9\uff41-\uff5a]|[A-Za-z][\u0250-\u02af\u0391-\u04ff]|[\u0391-\u04ff][A-Za-z]/;
/** A name cut up with signs, such as "n/o/vel/b//in" or "ink_well(.)com". */
const CUT_UP = /[/_].*[/_]|[/_].*\.c|\.c[/_]|[([]\.[)\]]/;
const WORD = new RegExp(`[^\\s${UNSPACED_LETTERS}。，！？“「」]+(?: dot [\\w/]{2,8})?`, 'g');
const LONGEST_NAME = 80;
/** The end of a sentence that a name is stuck to. */
const SENTENCE_END = /^(?!www\.)[A-Za-z\u00c0-\u017f\u1e00-\u1eff\d'’"*-]*[.!?…,”"]+[’']?(?![./])/u;

const LOOK_ALIKES: Record<string, string> = {
    a: 'аᴀα',
    c: 'сϲᴄƈ',
    d: 'ᴅđ',
    e: 'еᴇєεё3',
    l: 'ʟӏℓɭ1',
    m: 'мᴍɱ๓',
    n: 'ɴηпɳ',
    o: 'οоᴏσѳø૦ʘ0',
    t: 'тᴛ',
    v: 'νѵᴠ',
};
const PLAIN_LETTER = new Map(
    Object.entries(LOOK_ALIKES).flatMap(([plain, alikes]) => [...alikes].map((alike) => [alike, plain] as const)),
);

/** Lower-case text with its look-alike letters put right, and without the signs that cut its words up. */
export function undisguised(text: string): string {
    const bare = text
        .normalize('NFKD')
        .replace(/\u039d/g, 'n')
        .toLowerCase()
        .replace(/[/_()[\]\u0300-\u036f]/g, '');
    return [...bare].map((letter) => PLAIN_LETTER.get(letter) ?? letter).join('');
}

function namesASite(word: string, siteName: string): boolean {
    const plain = undisguised(word);
    const letters = plain.replace(/[^a-z]/g, '');
    if (!ODD_LETTERS.test(word) && /novel|^\W*(?:https?:|www\.)/i.test(word) && !/\.c[/_]|[([]\.|\/.*[([]/.test(word)) {
        // A real address, or words such as "novel/film/game".
        return false;
    }
    return (
        /\S{4}\.(?:c\.?o\.?m|net|org|co|me|io)\W*$/.test(plain) ||
        (/novel/.test(letters) && !/^novels?$/.test(letters)) ||
        (siteName.length > 5 && letters.includes(siteName))
    );
}

function nameIn(match: RegExpExecArray, siteName: string): TextRange[] {
    const [word] = match;
    const isDisguised = (part: string) => (ODD_LETTERS.test(part) || CUT_UP.test(part)) && namesASite(part, siteName);
    if (word.length > LONGEST_NAME || !isDisguised(word)) {
        return [];
    }
    const lead = SENTENCE_END.exec(word)?.[0] ?? '';
    const isStory = lead.length !== 2 && isDisguised(word.slice(lead.length));
    return [{ start: match.index + (isStory ? lead.length : 0), end: rangeOfMatch(match).end }];
}

/** Where a site's name is written so as to dodge filters. */
export function findDisguisedNames(text: string, siteName: string): TextRange[] {
    if (!ODD_LETTERS.test(text) && !/[/_]|[([]\./.test(text)) {
        return [];
    }
    return [...text.matchAll(WORD)].flatMap((match) => nameIn(match, siteName));
}
