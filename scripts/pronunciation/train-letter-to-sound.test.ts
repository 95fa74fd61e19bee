import { expect, test } from 'vitest';

import { createLetterToSound } from '@/narration/pronunciation/letter-to-sound';

import { trainLetterToSound } from './train-letter-to-sound';

test('learns silent letters, double sounds and context from a made-up language', () => {
    const consonants = Object.entries({ b: 'B', d: 'D', l: 'L', m: 'M', n: 'N', p: 'P', t: 'T' });
    const vowels = [
        ['a', 'AE1', 'EY1'],
        ['i', 'IH1', 'AY1'],
        ['o', 'AA1', 'OW1'],
    ];
    const words = consonants.flatMap(([first, onset]) =>
        vowels.flatMap(([vowel, short, long]) => [
            [`${first}${vowel}x`, `${onset} ${short} K S`],
            ...consonants.flatMap(([last, coda]) => [
                [first + vowel + last, `${onset} ${short} ${coda}`],
                [`${first}${vowel}${last}e`, `${onset} ${long} ${coda}`],
            ]),
        ]),
    );
    const unseen = ['bit', 'bite', 'mope', 'lax'];
    const guess = createLetterToSound(trainLetterToSound(words.filter(([word]) => !unseen.includes(word))));
    expect(unseen.map(guess)).toEqual(['B IH1 T', 'B AY1 T', 'M OW1 P', 'L AE1 K S']);
});
