import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { prose } from '../page/testing/pages';
import { readPastedText } from './read-pasted-text';

const chaptersOf = (text) => readPastedText('Salt Road', text).chapters;
const titlesOf = (...lines) => chaptersOf(lines.flat(2).join('\n\n')).map(({ title }) => title);
const wordsOf = (text) => text.split(/\s+/).filter(Boolean).join(' ');
const wrap = (text, width) => text.replace(new RegExp(`(.{1,${width}})(?: |$)`, 'g'), '$1\n').trimEnd();
const BODY = prose(250);
const book = (headings) => headings.map((heading) => [heading, ...BODY]);

describe('the same story comes from', () => {
    const story = [...prose(5), 'Rain.', '“Go.”', ...prose(3, 9)];

    test.each(
        Object.entries({
            'blank lines': story.join('\n\n'),
            'single line ends': story.join('\n'),
            'Windows line ends and a byte order mark': `\ufeff${story.join('\r\n\r\n')}\r\n`,
            'old Mac line ends': story.join('\r'),
            'odd spaces': story.map((text) => `\t${text.replace(/ /g, '\u00a0 ')}  `).join('\n \n\n'),
            'hard wraps': story.map((text) => wrap(text, 72)).join('\n\n'),
            'narrow hard wraps': story.map((text) => wrap(text, 40)).join('\r\n\r\n'),
            'hard wraps with indents': story.map((text) => wrap(`    ${text}`, 66)).join('\n'),
        }),
    )('%s', (_, text) => {
        expect(chaptersOf(text)).toMatchObject([{ title: 'Salt Road', text: story.join('\n\n') }]);
    });
});

test('short lines of a list or a chat are not joined', () => {
    const lines = [
        'Name: Orla',
        'Class: Ferry hand',
        'tavi: are you up',
        'orla: no',
        'Skills: knots, lying, counting lanterns',
    ];
    expect(chaptersOf(lines.join('\n'))[0].text).toBe(lines.join('\n\n'));
});

test('wrapping never changes the words', () => {
    fc.assert(
        fc.property(
            fc.integer({ min: 20, max: 160 }),
            fc.constantFrom('\n', '\n\n', '\r\n'),
            fc.integer({ min: 1, max: 12 }),
            (width, gap, count) => {
                const text = prose(count)
                    .map((paragraph) => wrap(paragraph, width))
                    .join(gap);
                expect(wordsOf(chaptersOf(text)[0].text)).toBe(wordsOf(text));
            },
        ),
        { seed: 3 },
    );
});

describe('with no headings', () => {
    const paragraphs = Array.from({ length: 1200 }, () => `${'Rain fell on the pier. '.repeat(10)}`.trim());

    test.each([
        ['paragraphs', paragraphs.join('\n\n')],
        ['one unbroken paragraph', paragraphs.join(' ')],
    ])('60,000 words in %s make 12 chapters of about 5,000', (_, text) => {
        const chapters = chaptersOf(text);
        expect(chapters.map(({ wordCount }) => Math.round(wordCount / 500))).toEqual(Array(12).fill(10));
        expect(chapters.every((chapter) => chapter.text.endsWith('pier.'))).toBe(true);
        expect(wordsOf(chapters.map((chapter) => chapter.text).join(' '))).toBe(wordsOf(text));
    });

    test('words with no sentence ends are still split', () => {
        expect(chaptersOf('rain '.repeat(60_000))).toHaveLength(12);
    });

    test('20,000 words stay one chapter', () => {
        expect(chaptersOf(paragraphs.slice(0, 400).join('\n'))).toHaveLength(1);
    });
});

describe('headings', () => {
    test.each([
        [['Chapter 1', 'Chapter 2: The Toll', 'CHAPTER 3. What the ferryman saw.']],
        [['Chapter One', 'Chapter Two - Mud', 'Chapter Twenty-Three']],
        [['CHAPTER I.', 'CHAPTER II.', 'CHAPTER III.']],
        [['I', 'II', 'III', 'IV']],
        [['I. Mud', 'II. Salt', 'III. Home']],
        [['Prologue', 'Chapter 1', 'Chapter 2', 'Epilogue']],
        [['Chapter 1', 'Chapter 2', 'Chapter 1', 'Chapter 2']],
        [['第一章 泥', '第二章 盐', '第十二章 家']],
    ])('%j open chapters', (headings) => {
        expect(titlesOf(book(headings))).toEqual(headings);
    });

    test('a table of contents is not split, and no word is lost or repeated', () => {
        const headings = ['Chapter 1: Mud', 'Chapter 2: Salt', 'Chapter 3: Home'];
        const text = ['Contents', ...headings, ...book(headings).flat()].join('\n');
        const chapters = chaptersOf(text);
        expect(chapters.map(({ title }) => title)).toEqual(headings);
        expect(wordsOf(chapters.map((chapter) => chapter.text).join(' '))).toBe(wordsOf(text));
    });

    test('a long preface is a chapter of its own', () => {
        expect(titlesOf(prose(20), book(['I', 'II', 'III']))).toEqual(['Opening', 'I', 'II', 'III']);
    });

    test.each([
        'I',
        'I.',
        'I ran.',
        'C. Bram Holt',
        'Chapter 3 was where she had stopped.',
        'Chapter 11. That was what the lawyers called it.',
        'Chapter and verse',
    ])('"%s" is not one', (line) => {
        expect(titlesOf(book(['I', 'II']), line, book(['Rain.', 'III']))).toEqual(['I', 'II', 'III']);
        expect(titlesOf(BODY, line, BODY, line, BODY)[0]).toBe('Part 1');
    });
});

test.each([
    ['  \n', 'No readable text: The text is empty.'],
    ['A/N: Nothing today.', 'holds only notes'],
    ['字'.repeat(7_000_000), 'The text is over 20 MB.'],
])('refuses bad input with its cause (%#)', (text, message) => {
    expect(() => chaptersOf(text)).toThrow(message);
});
