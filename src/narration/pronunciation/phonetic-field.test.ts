import fc from 'fast-check';
import { expect, test } from 'vitest';

import { loadPronouncer } from './load-pronouncer';
import { PHONEMES } from './phonemes';

const { readPhonetic } = await loadPronouncer();

test.each([
    ['EL-win', 'EH1 L W IH0 N', 'el-win'],
    ['el-WIN', 'EH0 L W IH1 N', 'el-win'],
    ['elWIN', 'EH0 L W IH1 N', 'el-win'],
    ['ELWIN', 'EH1 L W IH0 N', 'elwin'],
    ['el·wín', 'EH0 L W IH1 N', 'el-wín'],
    ['el-ˈwin', 'EH0 L W IH1 N', 'el-win'],
    ['shiv-AWN', 'SH IH0 V AO1 N', 'shiv-awn'],
    ['her-MY-oh-nee', 'HH ER0 M AY1 OW0 N IY0', 'her-my-oh-nee'],
    ['kuh-lee-see', 'K AH0 L IY1 S IY0', 'kuh-lee-see'],
    ['lee-O-na', 'L IY0 OW1 N AH0', 'lee-oh-na'],
    ['SEER-sha', 'S IY1 R SH AH0', 'seer-sha'],
    ['k-THOO-loo', 'K AH0 TH UW1 L UW0', 'kuh-thoo-loo'],
    ['T-rex', 'T IY0 R EH1 K S', 'tee-rex'],
    ['Neece', 'N IY1 S', 'neece'],
    ['shwen', 'SH W EH1 N', 'shoo-en'],
    ['Elder Huh', 'EH1 L D ER0 HH AH1', 'elder huh'],
    ['NPC', 'EH2 N P IY2 S IY1', 'en-pee-see'],
    ['/ˈɛlwɪn/', 'EH1 L W IH0 N', 'el-win'],
    ['ʃɪˈvɔːn', 'SH IH0 V AO1 N', 'shiv-awn'],
    ['EH1 L W IH0 N', 'EH1 L W IH0 N', 'el-win'],
    ['艾尔', '', '艾尔'],
    ['  ', '', ''],
])('reads "%s" as %s and %s', (typed, phonemes, respelling) => {
    expect(readPhonetic(typed)).toEqual({ phonemes, respelling });
});

test('anything typed gives valid phonemes', () => {
    const typed = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-zA-Z0-2 '/ˈəɛɪʃé-]{1,20}$/));
    fc.assert(
        fc.property(typed, (text) => {
            expect(PHONEMES).toEqual(expect.arrayContaining(readPhonetic(text).phonemes.match(/\S+/g) ?? []));
        }),
        { seed: 5, numRuns: 1000 },
    );
});

test('the syllable in capitals takes the only main stress, and no capitals reach the voice', () => {
    const syllables = fc.array(fc.stringMatching(/^(b|k|l|sh|th|v)(ah|ee|oo|oy|ay)[nk]?$/), {
        minLength: 2,
        maxLength: 5,
    });
    fc.assert(
        fc.property(syllables, fc.nat(), (parts, pick) => {
            const stressed = pick % parts.length;
            const typed = parts.map((part, index) => (index === stressed ? part.toUpperCase() : part)).join('-');
            const { phonemes, respelling } = readPhonetic(typed);
            expect(phonemes.match(/\d/g)).toEqual(parts.map((_, index) => (index === stressed ? '1' : '0')));
            expect(respelling).toBe(parts.join('-'));
        }),
        { seed: 5, numRuns: 300 },
    );
});
