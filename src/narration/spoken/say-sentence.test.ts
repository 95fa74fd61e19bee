import { describe, expect, test } from 'vitest';

import { sentencesOf, spokenOf, wordsOf } from '../testing/narrate';

const CASES = {
    numbers: [
        [
            'He had 1,204 gold and 0.50 luck.',
            'He had one thousand two hundred four gold and zero point five zero luck.',
        ],
        ['She was 42nd, not 0th.', 'She was forty-second, not zeroth.'],
        ['In 1066, 1066 men marched.', 'In ten sixty-six, one thousand sixty-six men marched.'],
        ['It was the 1990s and she was in her 20s.', 'It was the nineteen nineties and she was in her twenties.'],
        [
            'Come at 7:05 or 9:00, or by 5pm on May 3.',
            'Come at seven oh five or nine o’clock, or by five P M on May third.',
        ],
        [
            'It cost £3.50, $1 or $1.5M.',
            'It cost three pounds and fifty pence, one dollar or one point five million dollars.',
        ],
        ['Wait 1 1/2 hours, or 10-20 min.', 'Wait one and a half hours, or ten to twenty minutes.'],
        ['It was -5°C, 1 km up.', 'It was minus five degrees Celsius, one kilometer up.'],
        ['He was 6\'2" and 30% bone.', 'He was six foot two and thirty percent bone.'],
        ['Call 911.', 'Call nine one one.'],
    ],
    'roman numerals': [
        ['Louis XIV read Act IV.', 'Louis the fourteenth read Act four.'],
        ['I told Henry I was in the book I read.', 'I told Henry I was in the book I read.'],
        ['Part I: Ash', 'Part one: Ash.'],
    ],
    'game text': [
        ['[HP 12/50 | +5 STR]', 'H P twelve out of fifty, plus five strength.'],
        ['[Lv. 7 → 8]', 'Level seven to eight.'],
        ['Dex found Pelt x3.', 'Dex found Pelt times three.'],
        ['Regen: 2.5/s', 'Regen: two point five per second.'],
        ['Rank: S+', 'Rank: S plus.'],
        ['Class: ???', 'Class: unknown.'],
    ],
    'short forms': [
        ['Mrs. Ode left St. Ives for Baker St. today.', 'Missus Ode left Saint Ives for Baker Street today.'],
        ['Cats vs. dogs, etc.', 'Cats versus dogs, et cetera.'],
        ['See https://www.example.com/a?b=1 now.', 'See example dot com now.'],
    ],
    voices: [
        ['“Th-that’s n-not my T-shirt.”', 'That’s not my T-shirt.'],
        ['“Re-read it, pleeeease. Goooood.”', 'Re-read it, please. | Good.'],
        ['“TELL US WHO THE FBI SENT!”', 'Tell us who the F B I sent!'],
        ['The US sent an NPC.', 'The U S sent an N P C.'],
    ],
    silences: [
        ['We won 🎉 :) ^_^', 'We won.'],
        ['Night.\n\n~oOo~\n\nDay.\n\n“…”\n\nDusk.', 'Night. <scene> Day. <beat> Dusk.'],
        ['Chapter 2: Ash\n\nIt fell.', 'Chapter two: Ash. <heading> It fell.'],
        ['Ten li.[1] He ran (TL: a pun) home.\n\n[1] A unit.\n\nEnd.', 'Ten li. | He ran home. <paragraph> End.'],
        ['[1] Accept\n\n[2] Refuse', 'One Accept. <paragraph> Two Refuse.'],
        ['They saw Reed Marsh (芦苇荡) at dusk.', 'They saw Reed Marsh at dusk.'],
        ['The al\u00adche\u200bmist’s half-\nfinished appren-\ntice.', 'The alchemist’s half-finished apprentice.'],
    ],
};

describe.each(Object.entries(CASES))('%s', (_, cases) => {
    test.each(cases)('%s', (text, spoken) => expect(spokenOf(text)).toBe(spoken));
});

test('text marked as unspoken is left out', () => {
    const marks = [{ kind: 'unspoken', start: 15, end: 26 }];
    expect(spokenOf('She drew Frost (the widow) and (slowly) bowed.', { marks })).toBe(
        'She drew Frost and slowly, bowed.',
    );
});

test('English rules are not applied to another language', () => {
    const [sentence] = sentencesOf('« Le Dr. Roy a lu 3,5 % du livre XIV ! »', { language: 'fr' });
    expect(sentence.spoken).toBe('Le Dr. Roy a lu 3,5 % du livre XIV !');
    expect(sentence.words.every(({ phonemes }) => phonemes === '')).toBe(true);
});

test('a number is one word on the page and several in the voice', () => {
    const [, number] = wordsOf('Pay 120, now.');
    expect(number).toMatchObject({ text: '120', phraseEnd: ',', systemStart: 4 });
    expect(number.said.map(({ spelling }) => spelling)).toEqual(['one', 'hundred', 'twenty']);
});
