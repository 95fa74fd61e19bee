import { overlaps, type TextRange } from '@/models/text-range';

import type { Outline } from '../text/outline';
import type { Quotation } from '../text/quotations';
import { isSpeechVerb, openingTagVerb } from '../text/speech-verbs';
import { measureStir, type Stir } from './action';
import type { Line } from './dialogue';
import { readItalics } from './italics';
import { inOrder, plainText, subtract } from './ranges';
import { addCues, NO_CUES, readCues } from './speech-cues';
import { readWording } from './speech-words';
import { findSystemText, SYSTEM_SPEECH } from './system-text';
import { endsWithThoughtTag, findTaggedThoughts, opensWithThoughtTag, soundsLikeInnerVoice } from './thoughts';

/**
 * A stretch in one voice. Narration is cut into sentences: `isTag` marks the ones that only say who spoke, and
 * `isGesture` a speaker's small movements.
 */
export type Passage = TextRange &
    (
        | { kind: 'narration'; stir: Stir; isTag: boolean; isGesture: boolean }
        | { kind: 'speech'; line: Line; quotation: Quotation }
        | { kind: 'thought' | 'system' }
    );

/** All that a block says about its own moods, before the blocks around it are heard. */
export type BlockReading = { outline: Outline; passages: Passage[]; stressed: TextRange[] };

const STILL: Stir = { force: 0, calm: 0 };
const SAID_ALOUD = /\b(?:aloud|out loud|(?:mutter|murmur|whisper|mumbl|laugh|chuckl)ed to|said to)/;
const MAY_BE_ALOUD = /\b(?:mused|decided|reasoned|prayed|reflected|wondered\.)/;
const ABOUT_THE_SPEAKER =
    /\b(?:voice|tone|words)\b|^(?:His|Her|My|Tears|There (?:was|were)|(?:He|She|I) (?:was|had|is|am|could))\b/;
const WORDY = /[\p{L}\p{N}]/u;

function sentenceAt({ sentences }: Outline, offset: number): TextRange | undefined {
    return sentences.find(({ end }) => end > offset);
}

/** The narration right before and after a quotation, and whether each shares a sentence with it. */
function narrationBeside(outline: Outline, quotation: TextRange, narration: TextRange[]) {
    const touches = (from: number, to: number) => from <= to && !WORDY.test(outline.text.slice(from, to));
    const before = narration.filter(({ end }) => end <= quotation.start).at(-1);
    const after = narration.find(({ start }) => start >= quotation.end);
    const side = (range: TextRange | undefined, edge: number) =>
        range && { range, isJoined: sentenceAt(outline, range.start) === sentenceAt(outline, edge) };
    return {
        before: side(before && touches(before.end, quotation.start) ? before : undefined, quotation.start),
        after: side(after && touches(quotation.end, after.start) ? after : undefined, quotation.end - 1),
    };
}

function readQuotation(
    outline: Outline,
    quotation: Quotation,
    narration: TextRange[],
    stressed: TextRange[],
    isEnglish: boolean,
): Passage {
    const { text } = outline;
    const { start, end } = quotation;
    const { before, after } = narrationBeside(outline, quotation, narration);
    const written = (range: TextRange) => text.slice(range.start, range.end).trim();
    const isThought =
        (after?.isJoined &&
            opensWithThoughtTag(written(after.range).replace(/^[,*_ ]+/, '')) &&
            !SAID_ALOUD.test(written(after.range)) &&
            (quotation.style !== 'double' || !MAY_BE_ALOUD.test(written(after.range)))) ||
        (before?.isJoined &&
            endsWithThoughtTag(written(before.range)) &&
            !/\b(?:mused|(?:mutter|murmur|whisper|mumbl)ed to)/.test(written(before.range)));
    if (isThought || SYSTEM_SPEECH.test(written(quotation))) {
        return { kind: isThought ? 'thought' : 'system', start, end };
    }
    // A tag between two quotations belongs to the first, and reaches the second only if its sentence runs on.
    const isSpent =
        before &&
        !before.isJoined &&
        outline.quotations.some(
            (other) => sentenceAt(outline, other.end - 1) === sentenceAt(outline, before.range.start),
        );
    const sides = [isSpent ? undefined : before, after].filter((side) => side !== undefined);
    const leadsOn = (side: (typeof sides)[number]) =>
        side === after && !side.isJoined && /[,:]$/.test(written(side.range));
    const beside = sides
        .filter((side) => isEnglish && !leadsOn(side))
        .reduce((sum, { range, isJoined }) => addCues(sum, readCues(plainText(text, range), isJoined)), NO_CUES);
    // In `he said. His voice shook.` the sentence after the tag still speaks of this quotation.
    const sequel = after && isEnglish ? narration.find((range) => range.start === after.range.end + 1) : undefined;
    const describesSpeaker = sequel && ABOUT_THE_SPEAKER.test(written(sequel)) && !/[,:]$/.test(written(sequel));
    const cues = describesSpeaker ? addCues(beside, readCues(plainText(text, sequel), false)) : beside;
    const wording = readWording(
        written(quotation),
        isEnglish ? plainText(text, quotation) : written(quotation).replace(/[A-Za-z]/g, ''),
    );
    const isStressed = stressed.some((word) => overlaps(word, quotation));
    const line = { cues, wording, isTagged: sides.some(({ isJoined }) => isJoined), isStressed, length: end - start };
    return { kind: 'speech', start, end, line, quotation };
}

function readNarration(outline: Outline, range: TextRange, voiced: TextRange[], isEnglish: boolean): Passage {
    const plain = plainText(outline.text, range);
    const sentence = sentenceAt(outline, range.start);
    const sharesSentence = sentence !== undefined && voiced.some((other) => overlaps(other, sentence));
    // Beside speech, a scream or a roar is a voice and not an event.
    const stir =
        isEnglish && !outline.isHeading
            ? measureStir(
                  sharesSentence || outline.quotations.length > 0
                      ? plain.replace(/[a-z]+/g, (word) => (isSpeechVerb(word) ? 'said' : word))
                      : plain,
              )
            : STILL;
    const isGesture = outline.quotations.length > 0 && stir.force < 0.9;
    const isTag = sharesSentence && (stir.force < 1.5 || (plain.length < 50 && openingTagVerb(plain.trim()) !== null));
    return { kind: 'narration', ...range, stir, isTag, isGesture };
}

export function readBlock(outline: Outline, isEnglish: boolean): BlockReading {
    const { text, sentences } = outline;
    const system = outline.silence || outline.isHeading ? [] : findSystemText(outline);
    const italics =
        outline.marks.length > 0 && !outline.isHeading ? readItalics(outline) : { thoughts: [], stressed: [] };
    const isAside = /^\([^()]*[.!?…]\)$/.test(text) && soundsLikeInnerVoice(text) && outline.quotations.length === 0;
    const marked = (isAside ? [{ start: 0, end: text.length }] : italics.thoughts).filter(
        (range) => !system.some((other) => overlaps(other, range)),
    );
    const quotations = outline.quotations.filter(
        (range) => ![...system, ...marked].some((other) => overlaps(other, range)),
    );
    const outside = (taken: TextRange[]) =>
        sentences
            .flatMap((sentence) => subtract(sentence, taken))
            .filter(({ start, end }) => WORDY.test(text.slice(start, end)));

    const taken = inOrder([...system, ...marked, ...quotations]);
    const tagged = isEnglish ? findTaggedThoughts(text, outside(taken)) : [];
    const voiced = inOrder([...taken, ...tagged]);
    const narration = outside(voiced);
    const passages = inOrder<Passage>([
        ...system.map(({ start, end }): Passage => ({ kind: 'system', start, end })),
        ...[...marked, ...tagged].map(({ start, end }): Passage => ({ kind: 'thought', start, end })),
        ...quotations.map((quotation) => readQuotation(outline, quotation, narration, italics.stressed, isEnglish)),
        ...narration.map((range) => readNarration(outline, range, voiced, isEnglish)),
    ]);
    return { outline, passages, stressed: italics.stressed };
}
