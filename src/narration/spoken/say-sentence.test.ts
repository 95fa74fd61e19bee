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
        [
            'It was 1492, and he had 1999 left.',
            'It was fourteen ninety-two, and he had one thousand nine hundred ninety-nine left.',
        ],
        ['In 10s, 100s of them came.', 'In ten seconds, hundreds of them came.'],
        [
            'A 12" blade, 5 in. wide, fills 2 sq. ft. here.',
            'A twelve inch blade, five inches wide, fills two square feet here.',
        ],
        ['Pay 5g 20s, 2 gp or 1 000 000.', 'Pay five gold twenty silver, two gold pieces or one million.'],
        ['Timer: 04:09', 'Timer: four minutes nine seconds.'],
        ['It was 50-50 at 00:00.', 'It was fifty fifty at midnight.'],
        ['It was 20x30 ft, or 6 x 9m.', 'It was twenty by thirty feet, or six by nine meters.'],
        ['Add 1/2 a cup.', 'Add half a cup.'],
        ['See Act IV, Scene ii, from AD 79.', 'See Act four, Scene two, from A D seventy-nine.'],
        ['The Lt. Col. told us to sto-o-op, d—n him.', 'The Lieutenant Colonel told us to stop, bleep him.'],
        ['Call 911.', 'Call nine one one.'],
        ['She ruled from 1603 to 1625.', 'She ruled from sixteen oh three to sixteen twenty-five.'],
        ['Year 1024 of the Empire began.', 'Year ten twenty-four of the Empire began.'],
        ['Come at 8.30 on 1st Jan 2020.', 'Come at eight thirty on the first of January twenty twenty.'],
        ["He was 6' tall, on a 50-ft wall.", 'He was six feet tall, on a fifty foot wall.'],
        ['Add 2 tbsp. of salt for $.50.', 'Add two tablespoons of salt for fifty cents.'],
        ['In part 1/2, the F-16s had 3B fans.', 'In part one of two, the F-sixteens had three billion fans.'],
    ],
    'roman numerals': [
        ['Louis XIV read Act IV.', 'Louis the fourteenth read Act four.'],
        ['I told Henry I was in the book I read.', 'I told Henry I was in the book I read.'],
        ['Then Charles I died.', 'Then Charles the first died.'],
        ['A Tier I core suits the Class I chose.', 'A Tier one core suits the Class I chose.'],
        ['The IX Legion needs an IV.', 'The ninth Legion needs an I V.'],
        ['John Smith III wore a Mk. II.', 'John Smith the third wore a Mark two.'],
        ['Aldrevan VII cast Frostbolt II.', 'Aldrevan the seventh cast Frostbolt two.'],
        ['It was Henry VIIIth’s hat.', 'It was Henry the eighth’s hat.'],
        ['Part I: Ash', 'Part one: Ash.'],
    ],
    'game text': [
        ['[HP 12/50 | +5 STR]', 'H P twelve out of fifty, plus five strength.'],
        ['[Lv. 7 → 8]', 'Level seven to eight.'],
        ['Dex found Pelt x3.', 'Dex found Pelt times three.'],
        ['Regen: 2.5/s', 'Regen: two point five per second.'],
        ['[HP12/50, +5STR, 1 MP/5s]', 'H P twelve out of fifty, plus five strength, one M P per five seconds.'],
        ['[Req. Lv 5, AGI↑]', 'Required level five, agility up.'],
        ['[Str 14, Dex 9]', 'Strength fourteen, dexterity nine.'],
        ['[Gained 1 level(s) and 2 point(s)]', 'Gained one level and two points.'],
        ['Rank: S+', 'Rank: S plus.'],
        ['Class: ???', 'Class: unknown.'],
    ],
    'short forms': [
        ['Mrs. Ode left St. Ives for Baker St. today.', 'Missus Ode left Saint Ives for Baker Street today.'],
        ['On Sat. and in Feb. we met Jan. She ran.', 'On Saturday and in February we met Jan. | She ran.'],
        ['Nov met Sun and his bros.', 'Nov met Sun and his bros.'],
        ['Roe & Co. held a Q&A.', 'Roe and Company held a Q and A.'],
        ['He said ɪ ᴀᴍ ᴅᴇᴀᴛʜ to 𝐦𝐞.', 'He said I am death to me.'],
        ['Open notes.txt or bit.ly/x2.', 'Open notes dot T X T or bit dot ly.'],
        ['Mr. He met Ms. An. He was a Dr. She was not.', 'Mister He met Miz An. | He was a Doctor. | She was not.'],
        ['Tea, jam, & toast are his/her job, Mon–Fri.', 'Tea, jam, and toast are his or her job, Monday to Friday.'],
        ['It hit Sector 7-G. Alarms rang.', 'It hit Sector seven-G. | Alarms rang.'],
        ['Cats vs. dogs, etc.', 'Cats versus dogs, et cetera.'],
        ['See https://www.example.com/a?b=1 now.', 'See example dot com now.'],
    ],
    voices: [
        ['“Th-that’s n-not my T-shirt.”', 'That’s not my T-shirt.'],
        ['“Re-read it, pleeeease. Goooood.”', 'Re-read it, please. | Good.'],
        ['“TELL US WHO THE FBI SENT!”', 'Tell us who the F B I sent!'],
        ['“So-sorry, do-don’t be no-nonsense.”', 'Sorry, don’t be no-nonsense.'],
        ['“Sh!t, what the ****, you a$$hole.”', 'Bleep, what the bleep, you bleep.'],
        ['“TAKE US TO THE ER!” It was an AU.', 'Take us to the E R! | It was an A U.'],
        ['“Krrrk. I wh—”', 'Kurrk. | I whuh—'],
        ['“Fine.” The elders agreed.', 'Fine. | The elders agreed.'],
        ['“But—” Ida tried.', 'But— Ida tried.'],
        ['It ran at 90 rpm.', 'It ran at ninety R P M.'],
        ['The US sent an NPC.', 'The U S sent an N P C.'],
    ],
    silences: [
        ['We won 🎉 :) ^_^', 'We won.'],
        ['Thanks (o^▽^o) and sorry m(_ _)m :smile: (a lot).', 'Thanks and sorry, a lot.'],
        ['Her shixiong(1) ran. (ED: cute) He fell in ’09.', 'Her shixiong ran. | He fell in oh nine.'],
        ['Night.\n\n~oOo~\n\nDay.\n\n“…”\n\nDusk.', 'Night. <scene> Day. <beat> Dusk.'],
        ['Dusk.\n\nOOO\n\nDawn.', 'Dusk. <scene> Dawn.'],
        ['Chapter 2: Ash\n\nIt fell.', 'Chapter two: Ash. <heading> It fell.'],
        ['Ten li.[1] He ran (TL: a pun) home.\n\n[1] A unit.\n\nEnd.', 'Ten li. | He ran home. <paragraph> End.'],
        ['Ten taels.† He ran.[a]\n\n† A unit.\n\nEnd.', 'Ten taels. | He ran. <paragraph> End.'],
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
