import fc from 'fast-check';
import { expect, test } from 'vitest';

import { tokenize } from '../../text/tokens';
import { loadPronouncer } from '../load-pronouncer';

const { heteronymAt } = await loadPronouncer();

function readingsIn(sentence) {
    const tokens = tokenize(sentence).map((token) => token.text);
    return tokens.flatMap((_, index) => heteronymAt(tokens, index) ?? []);
}

// None of these sentences is among the training examples.
test.each([
    ['She had read the map, but he could not read at all.', ['R EH1 D', 'R IY1 D']],
    ['The healer wound linen around the open wound.', ['W AW1 N D', 'W UW1 N D']],
    ['The archer lowered his bow and gave the duke a stiff bow.', ['B OW1', 'B AW1']],
    ['A tear slid down as she tried to tear the seal.', ['T IH1 R', 'T EH1 R']],
    ['Stay close, and close the hatch.', ['K L OW1 S', 'K L OW1 Z']],
    ['He dove behind the cart, startling a dove.', ['D OW1 V', 'D AH1 V']],
    ['The dove dove.', ['D AH1 V', 'D OW1 V']],
    ['A tear ran down her chin, the last of a lake of tears.', ['T IH1 R', 'T IH1 R Z']],
    ['A tear ran along the seam of his sleeve.', ['T EH1 R']],
    ['We used to sleep here, until they used the barn for pigs.', ['Y UW1 S T', 'Y UW1 Z D']],
    ['She lives to ruin our lives.', ['L IH1 V Z', 'L AY1 V Z']],
    ['The clerk records it in the town records.', ['R AH0 K AO1 R D Z', 'R EH1 K ER0 D Z']],
    ['THE WIND’S VOICE ROSE.', ['W IH1 N D Z']],
    ['He sent his résumé.', []],
])('%s', (sentence, phonemes) => {
    expect(readingsIn(sentence).map((reading) => reading.phonemes)).toEqual(phonemes);
});

test('respells with a word that has one reading, and leaves safe words as written', () => {
    const readings = readingsIn('Does the lead pipe lead to the house? I have read so.');
    expect(readings.map((reading) => reading.respelling)).toEqual(['Does', 'led', 'leed', 'house', 'red']);
});

test('a heteronym gets one of its readings in any company', () => {
    const company = fc.array(
        fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('to', 'had', '"', "he'd", '~', ' ')),
    );
    fc.assert(
        fc.property(company, company, (before, after) => {
            expect(['R EH1 D', 'R IY1 D']).toContain(
                heteronymAt([...before, 'read', ...after], before.length)?.phonemes,
            );
        }),
        { seed: 5, numRuns: 300 },
    );
});
