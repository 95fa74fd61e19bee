import { cutRanges, type Paragraph, rangeOfMatch } from '../../text/paragraph';
import { sentenceRanges, startsWithSpeech } from '../../text/sentence-ends';

/** Letters that a site writes its name in to dodge filters: mathematical, circled, small capitals, or mixed alphabets. */
const DISGUISED = /\ud835|[\u1d00-\u1d2b\u24b6-\u24e9\uff41-\uff5a]|[A-Za-z][\u0391-\u04ff]|[\u0391-\u04ff][A-Za-z]/;
/** A name cut up with slashes, such as "n/o/vel/b//in". */
const SLASHED = /(?:[^\s/.!?”"]{1,4}\/{1,2}){2,8}\w{1,4}(?: dot [\w/]{2,8})?/g;
const LOOK_ALIKES: Record<string, string> = { n: 'Νɴηп', o: 'ΟοОоᴏσ0', v: 'νѵᴠ', e: 'ΕЕеᴇєε', l: 'ʟӏ1' };
const PLAIN_LETTER = new Map(
    Object.entries(LOOK_ALIKES).flatMap(([plain, alikes]) => [...alikes].map((alike) => [alike, plain] as const)),
);

function namesASite(word: string): boolean {
    const letters = [...word.normalize('NFKD').replace(/[/\u0300-\u036f]/g, '')];
    return /\w\.\w|novel/i.test(letters.map((letter) => PLAIN_LETTER.get(letter) ?? letter).join(''));
}

/** Cuts a site's name that is written to dodge filters, with its whole sentence where `isAdvert` says so. */
export function withoutDisguisedNames(paragraph: Paragraph, isAdvert: (sentence: string) => boolean): Paragraph {
    const { text } = paragraph;
    const lettered = DISGUISED.test(text) ? [...text.matchAll(/\S+/g)].filter(([word]) => DISGUISED.test(word)) : [];
    const slashed = text.includes('/') ? [...text.matchAll(SLASHED)].filter(([word]) => !word.includes('novel')) : [];
    const names = [...lettered, ...slashed].filter(([word]) => word.length < 80 && namesASite(word));
    if (names.length === 0) {
        return paragraph;
    }
    const adverts = sentenceRanges(text).filter(({ start, end }) => {
        const sentence = text.slice(start, end);
        return DISGUISED.test(sentence) && isAdvert(sentence) && !startsWithSpeech(sentence);
    });
    return cutRanges(paragraph, [...names.map(rangeOfMatch), ...adverts]);
}
