import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { LABELLED_PASSAGES } from './testing/labelled-passages';
import { narrator, sentencesOf } from './testing/narrate';

const STORY = LABELLED_PASSAGES.join('\n')
    .replace(/\{\w\}/g, '')
    .replaceAll('\n', '\n\n');
const PIECES = [
    ...'He said Dr. I XIV Lv. HP x3 1,200 3.5 7:05 1998 0th B-but Nooo NPC constructor __proto__ www.a.com read é ﬁ 𝐀 他 Я'.split(
        ' ',
    ),
    ...'.!?…,:"“”‘’\'«»「」()[]<>*_-—/%$+#~🎉',
    ...[' ', ' ', ' ', ' ', '\n', '\n\n', '\r\n', '\u00a0', '\u00ad', '\u200b', '\u0301', '\ud83d', '9'.repeat(40)],
];
const anyText = fc.oneof(
    fc.array(fc.constantFrom(...PIECES), { maxLength: 60, size: 'max' }).map((pieces) => pieces.join('')),
    fc.string({ unit: 'binary', maxLength: 60 }),
);
const scriptOf = (text) => narrator.script({ text, marks: [], language: 'en' });

function wrap(text, width) {
    return text.replace(new RegExp(`(?![^\\n]{1,${width}}(?:\\n|$))([^\\n]{1,${width}}) `, 'g'), '$1\n');
}

test('for any text, sentences and words are in order and each sentence says something', () => {
    const property = fc.property(anyText, fc.constantFrom('en', 'fr', 'ja'), (text, language) => {
        let reached = 0;
        for (const { start, end, spoken, systemText, words, intensity } of sentencesOf(text, { language })) {
            expect(start).toBeGreaterThanOrEqual(reached);
            expect(end).toBeGreaterThan(start);
            expect(end).toBeLessThanOrEqual(text.length);
            expect(spoken).toMatch(/[\p{L}\p{N}]/u);
            expect(language === 'en' ? spoken : '').not.toMatch(/[0-9]|undefined|null|NaN/);
            expect(intensity >= 0 && intensity <= 1).toBe(true);
            expect(
                words.every(
                    (word, at) =>
                        word.start >= (words[at - 1]?.start ?? start) &&
                        word.end <= end &&
                        word.systemStart < systemText.length,
                ),
            ).toBe(true);
            reached = end;
        }
    });
    fc.assert(property, { seed: 5, numRuns: 400 });
});

test('every letter and digit is in a sentence, where the text has no notes, faces or dividers', () => {
    const pieces = PIECES.filter((piece) => !/[他Я[<:]/.test(piece));
    const property = fc.property(fc.array(fc.constantFrom(...pieces), { maxLength: 60, size: 'max' }), (chosen) => {
        const text = chosen.join('');
        const sentences = sentencesOf(text);
        const missed = [...text.matchAll(/[A-Za-z0-9]/g)].filter(
            ({ index }) => !sentences.some(({ start, end }) => start <= index && index < end),
        );
        expect(missed.map(([letter]) => letter)).toEqual([]);
    });
    fc.assert(property, { seed: 5, numRuns: 300 });
});

describe.each([
    ['in paragraphs', STORY],
    ['as one paragraph', STORY.replaceAll('\n\n', ' ')],
    ['hard-wrapped', wrap(STORY, 60)],
])('a chapter %s', (_, text) => {
    const sentences = sentencesOf(text);

    test('gives the same sentence whichever offset reading began at', () => {
        const property = fc.property(fc.integer({ min: -1, max: text.length + 1 }), (offset) => {
            expect(scriptOf(text).sentenceAt(offset)).toEqual(sentences.find(({ end }) => end > offset) ?? null);
            expect(scriptOf(text).sentenceBefore(offset)).toEqual(
                sentences.findLast(({ end }) => end <= offset) ?? null,
            );
        });
        fc.assert(property, { seed: 5, numRuns: 80 });
    });
});

test.each([
    ['Windows line ends', STORY.replaceAll('\n', '\r\n')],
    ['old Mac line ends', STORY.replaceAll('\n', '\r')],
    ['single line ends', STORY.replaceAll('\n\n', '\n')],
    ['spaces on blank lines', STORY.replaceAll('\n\n', ' \n \t\n\n  ')],
    ['odd spaces', `\ufeff${STORY.replaceAll('. ', '.  ').replaceAll(' the ', '\u00a0the\u2009')}`],
    ['wraps at 72', wrap(STORY, 72)],
    ['wraps at 50 with Windows line ends', wrap(STORY, 50).replaceAll('\n', '\r\n')],
])('%s change nothing that is heard', (_, text) => {
    const heard = (source) =>
        sentencesOf(source).map(({ spoken, pauseAfter, words }) => `${spoken} ${pauseAfter} ${words[0].mood}`);
    expect(heard(text)).toEqual(heard(STORY));
});

test.each(['a', '1', '. ', '“', '‘a ', '*a ', '[', '\n', ' ', 'a-', '1,', 'A.', '!', 'a\n'])(
    'a long run of %j is no trouble',
    (unit) => {
        const text = `Start. ${unit.repeat(20_000 / unit.length)}\n\nThe end.`;
        expect(sentencesOf(text).at(-1).spoken).toMatch(/The end\.$/);
    },
);
