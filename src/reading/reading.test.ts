import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { blockIndexAt, findBlocks } from './blocks';
import { followingScrollTop, heightOf } from './follow';
import { findRuns } from './runs';

const SEEDED = { seed: 7, numRuns: 200 };
const slice =
    (text) =>
    ({ start, end }) =>
        text.slice(start, end);

describe('blocks', () => {
    test('a mark over a whole paragraph sets its kind, and one inside it does not', () => {
        const text = 'Dawn\n\nShe saw [Level up].\n\n* * *\n\nHP 3';
        const marks = [
            { kind: 'heading', start: 0, end: 4 },
            { kind: 'system', start: 14, end: 24 },
            { kind: 'sceneBreak', start: 27, end: 32 },
            { kind: 'system', start: 34, end: 38 },
        ];

        expect(findBlocks(text, marks).map((block) => [slice(text)(block), block.kind, block.marks.length])).toEqual([
            ['Dawn', 'heading', 1],
            ['She saw [Level up].', 'prose', 1],
            ['* * *', 'sceneBreak', 1],
            ['HP 3', 'system', 1],
        ]);
    });

    test.each([
        ['“It was late.” ', /” $/],
        ['夜が明けた。', /。$/],
        ['word ', / $/],
        ['a😀😀', /(a|😀)$/u],
    ])('a wall of %s is drawn in parts that end well and lose nothing', (piece, ending) => {
        const text = piece.repeat(3000);
        const parts = findBlocks(text, []).map(slice(text));

        expect(parts.length).toBeGreaterThan(2);
        expect(parts.join('')).toBe(text);
        parts.forEach((part) => expect(part).toMatch(ending));
    });

    test('an offset finds its block', () => {
        const blocks = findBlocks('ab\n\ncd\n\nef', []);

        expect([0, 3, 4, 7, 8, 99].map((offset) => blockIndexAt(blocks, offset))).toEqual([0, 0, 1, 1, 2, 2]);
    });
});

describe('runs', () => {
    test('italics inside a word keep it one word to press', () => {
        const text = '“Un-believable,” said O’Rin.';
        const [block] = findBlocks(text, [{ kind: 'italic', start: 1, end: 3 }]);

        expect(findRuns(text, block, []).map((run) => [slice(text)(run), slice(text)(run.word), run.italic])).toEqual([
            ['“', 'Un-believable', false],
            ['Un', 'Un-believable', true],
            ['-believable,” ', 'Un-believable', false],
            ['said ', 'said', false],
            ['O’Rin.', 'O’Rin', false],
        ]);
    });

    test('for any text, marks and highlight, the page shows every character once, and no run straddles the highlight', () => {
        const range = fc.tuple(fc.nat(80), fc.nat(20)).map(([start, length]) => ({ start, end: start + length }));
        const texts = fc.string({
            unit: fc.constantFrom('a', 'é', ' ', '\n', '’', '.', '語'),
            maxLength: 90,
            size: 'max',
        });
        fc.assert(
            fc.property(texts, fc.array(range), range, (text, ranges, highlight) => {
                const marks = ranges.map((marked) => ({ kind: 'bold', ...marked })).sort((a, b) => a.start - b.start);
                const runs = findBlocks(text, marks).flatMap((block) => findRuns(text, block, [highlight]));

                expect(runs.map(slice(text)).join('')).toBe(text.replaceAll('\n', ''));
                for (const run of runs) {
                    expect([highlight.start, highlight.end].some((edge) => edge > run.start && edge < run.end)).toBe(
                        false,
                    );
                    expect(run.bold).toBe(marks.some((mark) => mark.start <= run.start && mark.end > run.start));
                }
            }),
            SEEDED,
        );
    });
});

describe('following', () => {
    const view = { scrollTop: 1000, height: 500 };

    test('the page stays while the sentence is well in view, and moves when it nears the foot', () => {
        expect(followingScrollTop({ ...view, sentenceTop: 1200, sentenceBottom: 1260, wordTop: 1230 })).toBeNull();
        expect(followingScrollTop({ ...view, sentenceTop: 1340, sentenceBottom: 1400, wordTop: 1340 })).toBe(1240);
    });

    test('in a sentence taller than the view, it follows the word', () => {
        expect(followingScrollTop({ ...view, sentenceTop: 500, sentenceBottom: 2000, wordTop: 1200 })).toBeNull();
        expect(followingScrollTop({ ...view, sentenceTop: 500, sentenceBottom: 2000, wordTop: 1450 })).toBe(1350);
    });

    test('an offset is placed inside a tall paragraph', () => {
        expect(heightOf(1750, { start: 1000, end: 2000 }, { y: 100, height: 2000 })).toBe(1600);
    });
});
