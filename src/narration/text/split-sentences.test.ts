import { describe, expect, test } from 'vitest';

import { splitSentences } from './split-sentences';

const split = (text, language = 'en') => splitSentences(text, language).map(({ start, end }) => text.slice(start, end));
const expectSplit = (marked, language = 'en') =>
    expect(split(marked.replace(/\|/g, ''), language)).toEqual(marked.split(/\s*\|/));

describe('English', () => {
    test.each([
        'He said "no".|Then he left (again).|She stayed.',
        'Sgt. Bell met Prof. A. K. Voss on Mt. Ash. |They talked.',
        'We went with Plan B. |It failed.',
        'So did I. |Marta stayed.',
        'He lived on Baker St. |She did not.',
        'It rang at 5 p.m. Friday and at 6 a.m. |Nobody came.',
        'He hit Lv. 9 at last. |She said no. |No. 2 was free.',
        '“Where?” Lin asked. |“There!” the old man shouted. |“Go!” |The gate fell.',
        '“Fine.” Lin said, turning away. |“Go.” |He said nothing more.',
        '"Hi." |She smiled. |"Wait—" |The line went dead.',
        '‘Is it the twins’ turn?’ she said. |‘No.’',
        'It was... Lin. |I... I see. |Well... |That is that.',
        'He waited . . . and waited. |Nothing.',
        'Why now? Harriet wondered. |Why? |He wondered about it all day.',
        'It cost 2.5 gold. |(That was a lot.) |He paid.',
        'He left.|She stayed. |then it rained.',
        '[Level up!] |[Skill gained] |[Rest now.]',
        'She stayed.|“Why?”he asked.',
        'Who knew? I wondered. |It was Type-A. |Tom knew.',
        '“No!” Ada and Bo said together. |“Why?” Lin couldn’t help but ask. |“So!” Kit cut in. |“Go!” |Jon went on foot.',
        '1. Find the key. |Use it.',
    ])('%s', (marked) => expectSplit(marked));
});

test.each([
    ['fr', '« Bonjour ! » dit M. Dupont. |Vraiment ? |Oui.'],
    ['de', '„Komm!“, rief Dr. Weber am 3. Mai. |Niemand kam.'],
    ['es', '—¿Qué? —dijo la Sra. Pérez. |¡No!'],
    ['zh', '他笑了。|“你好！”他说。|没有人回答。'],
    ['ja', '「行くぞ！」と彼は言った。|本当？|嘘だ。'],
])('%s has its own punctuation', (language, marked) => expectSplit(marked, language));

test('a single line end parts paragraphs unless it is a hard wrap', () => {
    expect(split('Name: Lin\nLevel: 5\nHe shut the box\n***\nMorning came')).toHaveLength(5);
    expect(
        split('He had seen what he wished to see, and so had the rest of them but Vi-\nSuddenly he fell.'),
    ).toHaveLength(2);
    expect(split('The carter, who had been up since four, gave it to\nMarta and went home.')).toHaveLength(1);
});

test('text with no punctuation is cut into pieces that a voice can take', () => {
    const pieces = split('and on it went '.repeat(1000));
    expect(Math.max(...pieces.map((piece) => piece.length))).toBeLessThanOrEqual(600);
    expect(pieces.join(' ')).toBe('and on it went '.repeat(1000).trim());
});
