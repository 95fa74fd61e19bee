import { overlaps, type TextRange } from '@/models/text-range';

import type { Outline } from '../text/outline';
import { openingTagVerb } from '../text/speech-verbs';
import { isSoundEffect } from './action-words';
import { opensWithThoughtTag, soundsLikeInnerVoice } from './thoughts';

/** What italics and bold mean in one block. Titles, ships' names and letters mean nothing to the voice. */
export type Italics = { thoughts: TextRange[]; stressed: TextRange[] };

const MOST_STRESSED_WORDS = 5;
const SMALL_WORD = /^(?:a|an|the|of|and|in|on|to|for|at|with|from|de|la|or)$/;
const BEFORE_TITLE =
    /\b(?:the|of|called|titled|entitled|named|read|reading|aboard|ship|book|novel|watching|watched|from|in|HMS|USS) [*_]*$/i;

const wordsOf = (text: string) => text.match(/[\p{L}\p{N}][\p{L}\p{N}'’]*/gu) ?? [];

/** Italics that only a space or a short upright word parts are one stretch, and that word is the stressed one. */
function joinItalics({ text, marks }: Outline): (TextRange & { upright: TextRange[] })[] {
    const stretches: (TextRange & { upright: TextRange[] })[] = [];
    for (const { start, end } of marks.filter(({ kind }) => kind === 'italic')) {
        const last = stretches.at(-1);
        const gap = last ? text.slice(last.end, start) : '';
        const isReversed =
            last &&
            /^[ *_]*[\p{L}'’]+[ *_]*$/u.test(gap) &&
            !/[,.!?]\W*$/.test(text.slice(last.start, last.end)) &&
            wordsOf(text.slice(last.start, end)).length > MOST_STRESSED_WORDS - 1 &&
            /^\p{Lu}/u.test(text.slice(last.start)) &&
            !SMALL_WORD.test(gap.replace(/\W/g, ''));
        if (last && (isReversed || /^[ *_]*$/.test(gap))) {
            last.upright.push(...(isReversed ? [{ start: last.end, end: start }] : []));
            last.end = Math.max(last.end, end);
        } else {
            stretches.push({ start, end, upright: [] });
        }
    }
    return stretches;
}

function isTitle(text: string, { start, end }: TextRange): boolean {
    const words = wordsOf(text.slice(start, end));
    const named = words.filter((word) => !SMALL_WORD.test(word));
    if (
        named.length === 0 ||
        !named.every((word) => /^\p{Lu}\p{Ll}|^\d|^[AIVX]+$/u.test(word)) ||
        named.every((word) => /^I\b/.test(word))
    ) {
        return false;
    }
    return words.length > 1 || BEFORE_TITLE.test(text.slice(Math.max(0, start - 14), start));
}

function isThought(text: string, { start, end }: TextRange, followsThought: boolean): boolean {
    const inside = text.slice(start, end).trim();
    const before = text.slice(Math.max(0, start - 24), start).replace(/[\s*_]+$/, '');
    const after = text.slice(end, end + 100).replace(/^[*_]+/, '');
    const tag = after.replace(/^[,.!?…]*\s*/, '');
    const count = wordsOf(inside).length;
    if (isSoundEffect(inside)) {
        return false;
    }
    if (opensWithThoughtTag(tag) && /[,.!?…]/.test(inside.slice(-1) + after.slice(0, 1))) {
        return true;
    }
    const isClosed = /[.!?…—]['’"”]?$/.test(inside) || /^(?:[.!?…—]|$)/.test(after);
    const isTagged = (inside.endsWith(',') || after.startsWith(',')) && (count > 2 || openingTagVerb(tag) !== null);
    if (/(?:^|[.!?…"”’\]])$/.test(before)) {
        const isDocument = count > 25 && !soundsLikeInnerVoice(inside);
        return (
            (isClosed || isTagged) &&
            !isDocument &&
            !/^(?:dear|dearest|to whom) /i.test(inside) &&
            !(count > 1 && !/[.!?…,]$/.test(inside) && isTitle(text, { start, end }))
        );
    }
    const isIntroduced = /[,:;—]$|\b(?:thought|thinking|think|wondered)$/.test(before);
    return (
        isIntroduced &&
        (isClosed || isTagged) &&
        (followsThought || /thought|think|wonder/.test(before) || (count > 2 && !isTitle(text, { start, end })))
    );
}

export function readItalics(outline: Outline): Italics {
    const { text, quotations, marks } = outline;
    const italics: Italics = { thoughts: [], stressed: [] };
    const isStress = (range: TextRange) => {
        const count = wordsOf(text.slice(range.start, range.end)).length;
        const isWhole = quotations.some(
            ({ start, end }) => wordsOf(text.slice(start, end)).length === count && overlaps(range, { start, end }),
        );
        return count <= (isWhole ? 3 : MOST_STRESSED_WORDS) && !isTitle(text, range);
    };
    for (const stretch of joinItalics(outline)) {
        const quoted = quotations.find((quotation) => overlaps(quotation, stretch));
        const wrapsQuotation = quoted && stretch.start <= quoted.start && quoted.style === 'single';
        if ((!quoted || wrapsQuotation) && isThought(text, stretch, italics.thoughts.length > 0)) {
            italics.thoughts.push(stretch);
            italics.stressed.push(...stretch.upright);
        } else if (isStress(stretch)) {
            italics.stressed.push(stretch);
        } else if (stretch.upright.length > 0) {
            italics.stressed.push(...stretch.upright);
        }
    }
    const bold = marks.filter(
        (mark) => mark.kind === 'bold' && isStress(mark) && !/:\W*$/.test(text.slice(mark.start, mark.end + 1)),
    );
    const isWholeBlock = (range: TextRange) =>
        wordsOf(text.slice(range.start, range.end)).length === wordsOf(text).length;
    italics.stressed.push(...bold.filter((mark) => !isWholeBlock(mark) || text.includes('!')));
    return italics;
}
