import { describe, expect, test } from 'vitest';

import { prose } from '../page/testing/pages';
import { countWords } from './count-words';
import { joinContents } from './join-contents';
import { readPastedText } from './read-pasted-text';
import { isSceneBreak } from './scene-break';
import { storyParagraphs } from './story-paragraphs';
import { toSupportLink } from './support-links';

const STORY = prose(8);
const pasted = (...lines) => readPastedText('Salt Road', lines.flat().join('\n\n')).chapters[0];
const cleaned = (...lines) => storyParagraphs(pasted(...lines));

describe('author notes', () => {
    test.each([
        'A/N: Late again.',
        "Author's Note - late again.",
        '**Author’s Notes:** Late again.',
        'AN: late',
        '[TL note: a pun.]',
        'Disclaimer: I own nothing.',
        'Note de l’auteur : pardon.',
        '作者有话要说：晚了。',
        'Translator: Wren',
    ])('%s is dropped', (note) => expect(cleaned(note, STORY)).toEqual(STORY));

    test.each([
        'An owl called.',
        'An: a name in a chat log',
        'Note: the east door is locked.',
        'Ed: are you up?',
        'The author’s note was pinned to the door.',
        'Disclaimers were for cowards.',
    ])('%s is story', (line) => expect(cleaned(line, STORY)).toEqual([line, ...STORY]));

    test('a note at the end takes the chatter after it', () => {
        expect(cleaned(STORY, '***', 'A/N: Phew.', 'My cat was ill.', 'Next chapter on Friday!')).toEqual(STORY);
    });

    test('a note at the start runs to its rule only through chatter', () => {
        expect(cleaned('A/N: Hello.', 'Thanks for the reviews!', '-----', STORY)).toEqual(STORY);
        expect(cleaned('A/N: Hello.', 'Rain fell.', '-----', STORY)).toEqual(['Rain fell.', '-----', ...STORY]);
    });

    test('a note near the end does not take the story after it', () => {
        const ending = ['She sat reading by the fire.', 'Rain fell.'];
        expect(cleaned(STORY, 'TL note: a pun.', ending)).toEqual([...STORY, ...ending]);
    });

    test('a bracketed note is cut from its sentence', () => {
        expect(cleaned('He bowed (TL: a deep (formal) bow), and left.')).toEqual(['He bowed, and left.']);
    });
});

test('a typed footnote is silenced with its mark, and other brackets are left', () => {
    expect(cleaned('It was ten li.[1] She took slot[2] of three.', '[1] About five kilometres.')).toEqual([
        'It was ten li. She took slot[2] of three.',
    ]);
});

describe('support links', () => {
    test.each([
        ['Support me on Patreon: https://www.patreon.com/wren.', [], 'https://www.patreon.com/wren'],
        ['Tips welcome (ko-fi.com/wren)', [], 'https://ko-fi.com/wren'],
        [
            'The gate shut behind her. Read ten chapters ahead at patreon.com/wren!',
            ['The gate shut behind her.'],
            'https://patreon.com/wren',
        ],
        ['A/N: thanks, all. https://wren.gumroad.com', [], 'https://wren.gumroad.com/'],
    ])('%s becomes a chip', (line, left, url) => {
        const chapter = pasted(STORY, line);
        expect(storyParagraphs(chapter)).toEqual([...STORY, ...left]);
        expect(chapter.supportLinks.map((link) => link.url)).toEqual([url]);
    });

    test('a plea with no link goes, and a character who mentions one stays', () => {
        const lines = ['“Support me on Patreon,” the bard said.', 'She paid by PayPal.'];
        expect(cleaned(lines, 'Please support me on Patreon!')).toEqual(lines);
    });

    test.each([
        'https://patreon.com.evil.example/wren',
        'https://notpatreon.com/wren',
        'https://evil.example/?patreon.com/wren',
        'https://patreon.com@evil.example/wren',
        'javascript://patreon.com/%0Aalert(1)',
        'https://github.com/wren',
    ])('%s is not one', (url) => {
        expect(toSupportLink(url)).toBeNull();
        expect(pasted(STORY, url).supportLinks).toEqual([]);
    });
});

test('tells decoration from short lines of story', () => {
    expect(['* * *', '◇◇◇', '-oOo-', 'xxx', '=====', '~0~'].filter((line) => !isSceneBreak(line))).toEqual([]);
    expect(['“……”', '...', '?!', 'Ooo', 'Ox.', '7', '❤️❤️'].filter(isSceneBreak)).toEqual([]);
});

test('counts words between spaces, and each Chinese or Japanese character', () => {
    expect(['It’s a well-worn road — isn’t it?', '他走了。OK', '* * *'].map(countWords)).toEqual([6, 4, 0]);
});

test('joins a chapter’s pages, moving marks and keeping each link once', () => {
    const link = { kind: 'ko-fi', url: 'https://ko-fi.com/wren' };
    const page = (text) => ({ text, marks: text ? [{ kind: 'italic', start: 0, end: 3 }] : [], supportLinks: [link] });
    expect(joinContents([page('One.'), page(''), page('Two.')])).toEqual({
        text: 'One.\n\nTwo.',
        marks: [0, 6].map((start) => ({ kind: 'italic', start, end: start + 3 })),
        supportLinks: [link],
    });
});
