import { expect, test } from 'vitest';

import { prose } from '../page/testing/pages';
import { plainParagraph } from './paragraph';
import { splitStory } from './split-story';

const BODY = prose(240);
const split = (...openings) =>
    splitStory('Salt Road', {
        paragraphs: openings.flatMap((opening) => [...opening.split('\n'), ...BODY]).map(plainParagraph),
        supportLinks: [],
    });
const titlesOf = (...openings) => split(...openings).map(({ title }) => title);

test.each([
    ['THE FIRST CHAPTER', 'THE SECOND CHAPTER', 'THE THIRD CHAPTER'],
    ['STAVE I: The Pier', 'STAVE II: The Toll', 'STAVE III: The Tide'],
    ['CHAP. I.', 'CHAP. II.', 'CHAP. III.'],
    ['Book 1, Chapter 1', 'Book 1, Chapter 2', 'Book 2, Chapter 1'],
    ['Salt Road Chapter 1: Pier', 'Salt Road Chapter 2: Toll', 'Salt Road Chapter 3: Tide'],
    ['Ⅰ', 'Ⅱ', 'Ⅲ'],
    ['i.', 'ii.', 'iii.'],
    ['第一卷 第1章 雨', '第一卷 第2章 雪', '第二卷 第3章 风'],
    [1, 2, 3].map((n) => `Chapter ${n}. In which ${'the toll is paid and '.repeat(8)}nothing comes of it.`),
])('splits at %s', (...headings) => expect(titlesOf(...headings)).toEqual(headings));

test('a heading loses the dashes around it', () => {
    expect(titlesOf('— I —', '— II —', '— III —')).toEqual(['I', 'II', 'III']);
});

test.each([
    ['She turned to Chapter 1.', 'She turned to Chapter 2.', 'She turned to Chapter 3.'],
    ['Henry I', 'Rank II', 'Plan III'],
    ['So do I.', 'Am I', 'Am I'],
])('does not split at %s', (...lines) => expect(titlesOf(...lines)[0]).toBe('Part 1'));

test('a book’s heading opens the chapter below it', () => {
    const [, second] = split('BOOK I\nCHAPTER I', 'BOOK II\nCHAPTER I', 'CHAPTER II');
    expect(second.text).toMatch(/^BOOK II\n\nCHAPTER I\n/);
});
