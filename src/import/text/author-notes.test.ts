import { describe, expect, test } from 'vitest';

import { prose, tags } from '../page/testing/pages';
import { readChapterHtml } from '../page/read-chapter-html';
import { storyParagraphs } from './story-paragraphs';

const STORY = prose(12);
const cleaned = (...lines) => storyParagraphs(readChapterHtml(tags(lines.flat()))).filter((text) => text !== '***');

describe('dropped', () => {
    test.each([
        [['Title: Salt Road', 'Rating: PG', 'Pairing: Orla/Wren', 'Summary: A toll goes unpaid.', 'A/N: Hello.']],
        [['Translator:', 'Wren Studio', 'Editor:', 'Ash']],
        [
            [
                'Translated by: Wren',
                'Edited by: Ash',
                'TLC: Birch',
                'Raw provider: Elm',
                'QC: Oak',
                'Wren: so many puns!',
            ],
        ],
        [['Перевод: Чай', 'Редактор: Печенье']],
        [['CW: blood, drowning', 'Note: this chapter is unedited.']],
        [
            [
                'A/N: Hello.',
                'My cat was ill.',
                'Thanks for the reviews!',
                'Ash: wait.',
                'Elm: no.',
                'A long chapter.',
                '***',
            ],
        ],
        [['<b>A/N: Hello.</b>', '<b>My cat was ill.</b>', '***']],
    ])('at the start: %j', (lines) => expect(cleaned(lines, STORY)).toEqual(STORY));

    test.each([
        [['The author has something to say:', 'Two more tomorrow.']],
        [['Author’s Note:', 'Well, that happened.', 'He is not dead, I promise.', 'Next chapter on Friday.']],
        [['<b>A/N: Phew.</b>', '<b>She really did that.</b>']],
        [['End Notes:', 'Please leave a review.']],
        [['About the Author', 'Wren lives by the sea.']],
        [['PS：求月票！']],
    ])('at the end: %j', (lines) => expect(cleaned(STORY, lines)).toEqual(STORY));

    test.each(['{TN: a coin}', '(TL Note- a coin)', '(п.п.: монета)'])('inside a sentence: %s', (note) => {
        expect(cleaned(`It cost a won ${note}.`)).toEqual(['It cost a won.']);
    });
});

test.each([
    [['Titles:', 'N/A', 'Level 3', 'I closed the window.']],
    [['[Disclaimer: the System is not liable for lost limbs.]']],
    [['Ed’s thoughts—such as they were—ran in circles.']],
    [['Editor: You cannot print this.', 'Reporter: Watch me.']],
    [['Title: Well Finder', 'Rating: C', 'Warning: low health']],
    [['P.S. Burn this letter.']],
    [['The patron paid by PayPal.', 'She had thirty patrons on Patreon.']],
    [['It was level [1] again.', '[1] Accept', '[2] Refuse']],
])('story is kept at either end: %j', (lines) => {
    expect(cleaned(lines, STORY)).toEqual([...lines, ...STORY]);
    expect(cleaned(STORY, lines)).toEqual([...STORY, ...lines]);
});
