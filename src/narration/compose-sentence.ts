import { overlaps, type TextRange } from '@/models/text-range';

import type { MoodRange } from './expression/moods';
import type { BlockReading } from './expression/passages';
import { joinPhonemes } from './pronunciation/phonemes';
import type { Pause, ScriptSentence, ScriptWord, SpokenWord } from './script';
import { foreignMarks, jointOf } from './spoken/punctuation';
import type { Saying, Sentence } from './spoken/saying';

/** A sentence with something to say. `range` is its place in the block's clean text. */
export type Draft = { block: BlockReading; range: TextRange; sentence: Sentence; sayings: Saying[] };

type Voiced = SpokenWord & { respelling: string };

function pronounce({ words, token }: Saying, { pronouncer }: Sentence, written: string[]): Voiced[] {
    const heteronym = token === undefined ? null : pronouncer.heteronymAt(written, token);
    return words.map(({ spelling, phonemes, respelling }) => {
        if (heteronym) {
            const isAsWritten = heteronym.respelling.toLowerCase() === spelling.toLowerCase();
            return {
                spelling,
                phonemes: heteronym.phonemes,
                respelling: isAsWritten ? spelling : heteronym.respelling,
            };
        }
        if (phonemes !== undefined) {
            return { spelling, phonemes, respelling: respelling ?? spelling };
        }
        const parts = spelling.split('-').map((part) => pronouncer.phonemesOf(part));
        return { spelling, phonemes: joinPhonemes(parts), respelling: pronouncer.respellingOf(spelling) ?? spelling };
    });
}

/** Where capitals that are only typography end: a line set in them, or a chapter's opening "THE TIDE turned". */
function leadInEnd({ block: { outline } }: Draft): number {
    const { text, quotations, block } = outline;
    if (quotations.length === 0 && /^[^a-z!]{24,}$/.test(text)) {
        return text.length;
    }
    return block.start < 200 ? (/^[A-Z][A-Z'’]*(?: [A-Z][A-Z'’]*,?)+(?= [a-z])/.exec(text)?.[0].length ?? 0) : 0;
}

export function composeSentence(
    draft: Draft,
    moods: MoodRange[],
    pauseAfter: Pause,
    isEnglish: boolean,
): ScriptSentence {
    const { block, range, sentence } = draft;
    const { outline, stressed } = block;
    const sayings = draft.sayings.filter(({ words }) => words.length > 0);
    const ownMoods = moods.filter((mood) => overlaps(mood, range));
    const written = sentence.tokens.map(({ text }) => text);
    const unsaid = draft.sayings.filter(({ words }) => words.length === 0);
    const gapBetween = (from: number, to: number) =>
        unsaid
            .filter(({ start, end }) => start >= from && end <= to)
            .reduceRight(
                (gap, { start, end }) => gap.slice(0, start - from) + gap.slice(end - from),
                sentence.text.slice(from, to),
            )
            .replace(/[(（] *[)）]/g, '');
    const capitalsFrom = leadInEnd(draft);

    let spoken = isEnglish ? '' : foreignMarks(sentence.text.slice(0, sayings[0]?.start)).replace(/^[ —–-]+/, '');
    let systemText = spoken;
    const words = sayings.map((saying, at): ScriptWord => {
        const place = { start: range.start + saying.start, end: range.start + saying.end };
        const voiced = pronounce(saying, sentence, written);
        const next = sayings[at + 1];
        const joint = jointOf(
            gapBetween(saying.end, next?.start ?? sentence.text.length),
            voiced.at(-1)?.spelling ?? '',
            !next,
            isEnglish,
        );
        const mood = ownMoods.find((other) => overlaps(other, place))?.mood ?? 'narration';
        const isRaised = !!saying.isInCapitals && mood !== 'system' && !outline.isHeading && place.end > capitalsFrom;
        const systemStart = systemText.length;
        spoken += voiced.map(({ spelling }) => spelling).join(' ') + joint.written;
        systemText += voiced.map(({ respelling }) => respelling).join(' ') + joint.written;
        return {
            ...outline.clean.toSource(place),
            said: voiced.map(({ spelling, phonemes }) => ({ spelling, phonemes })),
            phonemes: joinPhonemes(voiced.map(({ phonemes }) => phonemes)),
            phraseEnd: joint.phraseEnd,
            mood,
            emphasis: isRaised || (mood !== 'system' && stressed.some((stress) => overlaps(stress, place))),
            systemStart,
        };
    });
    const intensity = Math.max(0, ...ownMoods.map((mood) => mood.intensity));
    // Rules say their words in lower case, and a voice should still see where a sentence starts.
    const opened = (text: string) =>
        /^\W*[a-z]/.test(sentence.text) || !isEnglish ? text : text.replace(/^[a-z]/, (first) => first.toUpperCase());
    return {
        ...outline.clean.toSource(range),
        spoken: opened(spoken),
        systemText: opened(systemText),
        pauseAfter,
        intensity,
        words,
    };
}
