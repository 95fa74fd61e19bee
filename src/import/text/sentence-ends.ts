import type { TextRange } from '@/models/text-range';

const LAST_MARKS = '.!?…。！？"”’\'»」』';
const SENTENCE_END =
    /(?<!\b(?:[A-Z]|Mrs?|Ms|Dr|St|Lv|No|vs|Prof|Capt|Sgt|Lt))[.!?…]["”’'»)\]]? (?![a-zà-ÿа-я])|[。！？][」』”’）]?(?![」』”’）。！？])/g;

export function endsSentence(text: string): boolean {
    return text !== '' && LAST_MARKS.includes(text.charAt(text.length - 1));
}

export function startsWithSpeech(text: string): boolean {
    return /^(?:["“‘«„「『]|[—–] ?\S)/.test(text);
}

/** Places where text may safely be cut. It misses some sentence ends on purpose, which narration must not. */
export function sentenceRanges(text: string): TextRange[] {
    const ranges: TextRange[] = [];
    let start = 0;
    for (const match of text.matchAll(SENTENCE_END)) {
        const end = match.index + match[0].length;
        ranges.push({ start, end });
        start = end;
    }
    return start < text.length ? [...ranges, { start, end: text.length }] : ranges;
}
