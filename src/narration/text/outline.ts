import type { Mark } from '@/models/chapter';
import type { TextRange } from '@/models/text-range';

import type { Pause, ScriptSource } from '../script';
import type { Block } from './blocks';
import { type CleanText, cleanText, firstAtLeast } from './clean-text';
import { pauseOfDecoration } from './decoration';
import { findNotes } from './notes';
import { isInsideQuotation, type Quotation, scanQuotations } from './quotations';
import { sentenceRanges } from './sentence-starts';

/** The shape of one block. Its ranges are offsets into `text`, which is clean. */
export type Outline = {
    block: Block;
    clean: CleanText;
    text: string;
    /** The pause that the block stands for, where it has nothing to say. */
    silence: Pause | null;
    isHeading: boolean;
    sentences: TextRange[];
    quotations: Quotation[];
    /** The page's marks, and italics and bold that were typed as stars or underscores. */
    marks: Mark[];
};

const MARKS_REACHING_IN = 32;
const TYPED_STYLE = /(?<![A-Za-z0-9*_])(\*{1,3}|_{1,2})(?![\s*_])((?:(?!\1).){1,600}?)(?<![\s*_])\1(?![A-Za-z0-9*_])/g;
const NUMBER = String.raw`(?:\d+|[IVXLC]+\b|(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|[a-z]+teen|[a-z]+ty)\b[a-z-]*)`;
const HEADING = new RegExp(
    String.raw`^(?:#{1,6} \S|\W{0,4}(?:(?:chapter|chapitre|cap[ií]tulo|kapitel|ch\.?|episode|part|book|volume|vol\.?|arc|act) ?${NUMBER}(?:\.\d+)?|prologue|epilogue|interlude|afterword)(?:\W*$| ?[:.,—–-] ?\S| (?![a-z])[^.]*$)|第[\d一二三四五六七八九十百千零]+[章話话回])`,
    'i',
);

function marksTouching(marks: readonly Mark[], block: Block): Mark[] {
    const firstFrom = (offset: number) => firstAtLeast(marks.length, (at) => marks[at]?.start ?? 0, offset);
    const first = Math.max(0, firstFrom(block.start) - (block.startsParagraph ? 1 : MARKS_REACHING_IN));
    return marks.slice(first, firstFrom(block.end)).filter((mark) => mark.end > block.start);
}

function typedMarks(text: string): Mark[] {
    return [...text.matchAll(TYPED_STYLE)].map(({ index, 0: whole, 1: fence = '' }) => ({
        kind: fence.length === 2 ? 'bold' : 'italic',
        start: index + fence.length,
        end: index + whole.length - fence.length,
    }));
}

function looksLikeHeading(text: string): boolean {
    const isProse =
        /^["“‘']|^(?:part|book|act|arc) [a-z]+, |^\w+ \w+ [a-z]/i.test(text) &&
        /[a-z] [a-z]+[.!?]\W?$|^["“‘']/.test(text);
    return text.length <= 100 && !isProse && (HEADING.test(text) || /^(?:[IVXL]{2,}\.?|[IVX]\.)$/.test(text));
}

export function outlineBlock(source: ScriptSource, block: Block): Outline {
    const pageMarks = marksTouching(source.marks, block);
    const hasMark = (kind: Mark['kind']) => pageMarks.some((mark) => mark.kind === kind);
    const unspoken = [...pageMarks.filter(({ kind }) => kind === 'unspoken'), ...findNotes(source.text, block)];
    const clean = cleanText(source.text, block, unspoken);
    const { text } = clean;
    const decoration = pauseOfDecoration(text);
    const isMarkedHeading = hasMark('heading') && /[\p{L}\p{N}]/u.test(text);
    const silence = hasMark('sceneBreak') ? 'scene' : isMarkedHeading ? null : decoration;
    if (silence) {
        return { block, clean, text, silence, isHeading: false, sentences: [], quotations: [], marks: [] };
    }
    const marks = pageMarks
        .map(({ kind, start, end }) => ({ kind, start: clean.fromSource(start), end: clean.fromSource(end) }))
        .concat(/[*_]/.test(text) ? typedMarks(text) : [])
        .sort((a, b) => a.start - b.start);
    const isHeading = isMarkedHeading || (block.startsParagraph && looksLikeHeading(text));
    const startsInside = !block.startsParagraph && isInsideQuotation(source.text, block.start);
    const quotations = isHeading ? [] : scanQuotations(text, startsInside);
    return {
        block,
        clean,
        text,
        silence,
        isHeading,
        sentences: sentenceRanges(text, source.language),
        quotations,
        marks,
    };
}
