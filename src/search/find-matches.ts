import type { TextRange } from '@/models/text-range';

import { fold, placeAt, TEXT_START, wholeCharacter } from './fold';
import type { Query } from './query';

/** A match with the text around it, on one line. */
export type Snippet = { before: string; match: string; after: string };

const CHARACTERS_BEFORE = 40;
const CHARACTERS_AFTER = 70;
const LONGEST_CUT_WORD = 15;
const CUT_FIRST_WORD = new RegExp(`^\\S{0,${LONGEST_CUT_WORD}}\\s+`);
const CUT_LAST_WORD = new RegExp(`\\s+\\S{0,${LONGEST_CUT_WORD}}$`);

/** Each match, as offsets into the original text. */
export function* findMatches(text: string, { pattern }: Query): Generator<TextRange, void> {
    let place = TEXT_START;
    for (const { 0: found, index } of fold(text).matchAll(pattern)) {
        const foldedEnd = index + found.length;
        place = placeAt(text, index, place);
        const end = placeAt(text, foldedEnd, place);
        // A match that ends inside a character, as "f" does in "ﬁ", takes all of it.
        yield {
            start: place.offset,
            end: end.foldedOffset < foldedEnd ? wholeCharacter(text, end.offset + 1) : end.offset,
        };
    }
}

const oneLine = (text: string) => text.replace(/\s+/g, ' ');

/** Its context stays within the paragraph. */
export function snippetOf(text: string, { start, end }: TextRange): Snippet {
    const from = wholeCharacter(text, Math.max(0, start - CHARACTERS_BEFORE));
    const to = wholeCharacter(text, end + CHARACTERS_AFTER);
    const linesBefore = text.slice(from, start).split('\n');
    const linesAfter = text.slice(end, to).split('\n');
    const before = linesBefore.at(-1)!;
    const after = linesAfter[0]!;
    return {
        before: oneLine(from > 0 && linesBefore.length === 1 ? `…${before.replace(CUT_FIRST_WORD, '')}` : before),
        match: oneLine(text.slice(start, end)),
        after: oneLine(to < text.length && linesAfter.length === 1 ? `${after.replace(CUT_LAST_WORD, '')}…` : after),
    };
}

/** A whole title, with its first match set apart. Null if it has none. */
export function titleSnippet(title: string, query: Query): Snippet | null {
    const [range] = findMatches(title, query);
    if (!range) {
        return null;
    }
    const { start, end } = range;
    return { before: title.slice(0, start), match: title.slice(start, end), after: title.slice(end) };
}
