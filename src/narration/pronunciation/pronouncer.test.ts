import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { loadPronouncer } from './load-pronouncer';
import { PHONEMES } from './phonemes';

const pronouncer = await loadPronouncer();
const SEEDED = { seed: 5, numRuns: 300 };

describe('phonemesOf', () => {
    test.each([
        ['Sword', 'S AO1 R D'],
        ['was', 'W AH1 Z'],
        ['putting', 'P UH1 T IH0 NG'],
        ['jagged', 'JH AE1 G IH0 D'],
        ['scythe', 'S AY1 DH'],
        ['growling', 'G R AW1 L IH0 NG'],
        ['alchemist', 'AE1 L K AH0 M IH0 S T'],
        ['stasis', 'S T EY1 S IH0 S'],
        ['sinews', 'S IH1 N Y UW0 Z'],
        ['smiting', 'S M AY1 T IH0 NG'],
        ['wyverns', 'W AY1 V ER0 N Z'],
        ['liches', 'L IH1 CH IH0 Z'],
        ['orcs', 'AO1 R K S'],
        ['respawned', 'R IY0 S P AO1 N D'],
        ['manaless', 'M AA1 N AH0 L AH0 S'],
        ['unsheathing', 'AH0 N SH IY1 DH IH0 NG'],
        ['Stormwind', 'S T AO1 R M W IH2 N D'],
        ['gatehouse', 'G EY1 T HH AW2 S'],
        ['armoured', 'AA1 R M ER0 D'],
        ['realised', 'R IY1 AH0 L AY2 Z D'],
        ['Kael’s', 'K EY1 L Z'],
        ["James'", 'JH EY1 M Z'],
        ["shouldn't've", 'SH UH1 D AH0 N T AH0 V'],
        ['headin’', 'HH EH1 D IH0 N'],
        ['naïve', 'N AY2 IY1 V'],
        ['cursèd', 'K ER1 S IH0 D'],
        ['incensed', 'IH0 N S EH1 N S T'],
        ['tsk', 'T IH1 S K'],
        ['NPC', 'EH2 N P IY2 S IY1'],
        ['A.', 'EY1'],
        ['Kaladin', 'K AE1 L AH0 D IH0 N'],
        ['Zorian', 'Z AO1 R IY0 AH0 N'],
        ['剑', ''],
    ])('says %s as %s', (word, phonemes) => {
        expect(pronouncer.phonemesOf(word)).toBe(phonemes);
    });

    test('gives valid phonemes for anything with a Latin letter', () => {
        const letters = fc.stringMatching(/^[a-zA-Z'é-]{0,12}[a-z][a-z']{0,50}$/);
        fc.assert(
            fc.property(fc.string({ unit: 'binary' }), letters, (noise, word) => {
                expect(PHONEMES).toEqual(expect.arrayContaining(pronouncer.phonemesOf(noise + word).split(' ')));
            }),
            SEEDED,
        );
    });

    test('gives an invented name one main stress, whatever its case', () => {
        fc.assert(
            fc.property(fc.stringMatching(/^([bdklrtv][aeio]){2,4}(th|x|ndor)$/), (name) => {
                expect(pronouncer.phonemesOf(name).match(/1/g)).toHaveLength(1);
                expect(pronouncer.phonemesOf(name.toUpperCase())).toBe(pronouncer.phonemesOf(name));
            }),
            SEEDED,
        );
    });
});

describe('pinyin and romaji', () => {
    test.each([
        ['Xiao', 'SH Y AW1', 'shee-ao'],
        ['qi', 'CH IY1', 'chee'],
        ['Qing’s', 'CH IH1 NG Z', 'chingz'],
        ['Cai', 'T S AY1', 'tsai'],
        ['Zhang', 'JH AA1 NG', 'jahng'],
        ['Qingyun', 'CH IH2 NG Y UW1 N', 'ching-yoon'],
        ['dantian', 'D AA2 N T Y EH1 N', 'dahnt-yen'],
        ['Sasuke', 'S AA1 S K EY0', 'sahss-kay'],
        ['Itachi', 'IY0 T AA1 CH IY0', 'ee-tah-chee'],
        ['Hyun', 'HH Y AH1 N', 'hee-un'],
        ['Seoyeon', 'S AH2 Y AH1 N', 'suh-yun'],
        ['Hokage', 'HH OW0 K AA1 G EY0', 'hoh-kah-gay'],
    ])('says %s as %s, and respells it %s', (word, phonemes, respelling) => {
        expect([pronouncer.phonemesOf(word), pronouncer.respellingOf(word)]).toEqual([phonemes, respelling]);
    });

    test('leaves English words and Western names alone', () => {
        const words =
            'he she long change queen China make shine Elara Torin Amara Lexia Maxian Joren Darian Xander Theon Kaelen Jaeden Hyperion';
        expect(words.split(' ').filter((word) => pronouncer.respellingOf(word) !== null)).toEqual([]);
    });
});

test('knows listed and derived words, but not guesses', () => {
    const words = ['sword', 'Swords', "mage's", 'colours', 'Thalindra', 'NPC', 'constructor', ''];
    expect(words.filter(pronouncer.isKnown)).toEqual(['sword', 'Swords', "mage's", 'colours', 'constructor']);
});
