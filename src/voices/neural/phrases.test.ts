import { dictionary } from 'cmu-pronouncing-dictionary';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { britishSymbols } from './british-symbols';
import { MAX_PHRASE_SYMBOLS, phrasesOf } from './phrases';
import { SYMBOL_IDS, symbolIds } from './symbols';
import { sentenceOf } from './testing/real-voice';

const symbolsOf = async (text, fields?) =>
    phrasesOf((await sentenceOf(text, fields)).words).map(({ symbols }) => symbols);
const entries = Object.entries(dictionary).map(([spelling, phonemes]) => ({ spelling, phonemes }));

test('the voices know just the symbols of their training', () => {
    expect(Object.keys(SYMBOL_IDS).sort()).toEqual([...' !,.;?abdefhijklmnpstuvwxzðŋɐɑɒɔəɛɜɡɪɹʃʊʌʒθˈˌː'].sort());
    expect([...symbolIds('a.')]).toEqual([1, 0, 14, 0, 10, 0, 2]);
    expect(() => symbolIds('kæt')).toThrow('no sound for "æ"');
});

test.each(
    Object.entries({
        cat: 'kˈat',
        dog: 'dˈɒɡ',
        father: 'fˈɑːðə',
        caught: 'kˈɔːt',
        always: 'ˈɔːlweɪz',
        want: 'wˈɒnt',
        sorry: 'sˈɒɹi',
        story: 'stˈɔːɹi',
        very: 'vˈɛɹi',
        chair: 'tʃˈeə',
        near: 'nˈiə',
        bird: 'bˈɜːd',
        alone: 'ɐlˈəʊn',
        around: 'əɹˈaʊnd',
    }),
)('"%s" is asked for as %s', (spelling, symbols) => {
    expect(britishSymbols({ spelling, phonemes: dictionary[spelling] }, false)).toBe(symbols);
});

test('small words are weak, unless they are leaned on', async () => {
    expect(await symbolsOf('He ran to the end of the road.')).toEqual(['hiː ɹˈan tə ðɪ ˈɛnd ɒv ðə ɹˈəʊd.']);
    expect(await symbolsOf('Far away, so it was.')).toEqual(['fˈɑːɹ ɐwˈeɪ, sˌəʊ ɪt wˈɒz.']);
    expect(await symbolsOf('It is', { emphasis: true })).toEqual(['ˈɪt ˈɪz.']);
});

test('a sentence of 500 words is cut at its commas', async () => {
    const { words } = await sentenceOf('The river ran on past the mill and the sleeping town, and');
    const phrases = phrasesOf(Array(46).fill(words.slice(0, -1)).flat()).map(({ symbols }) => symbols);
    expect(phrases.length).toBeGreaterThan(10);
    phrases.forEach((symbols) => expect(symbols).toMatch(/tˈaʊn,$/));
});

test('any words give short phrases of known symbols, with every word in its place', () => {
    const entry = fc.nat(entries.length - 1).map((index) => entries[index]);
    const oddity = fc.constantFrom(
        { spelling: '你', phonemes: '' },
        { spelling: 'Aaa', phonemes: 'AA1 '.repeat(300).trim() },
    );
    const word = fc.record({
        said: fc.array(fc.oneof({ arbitrary: entry, weight: 20 }, oddity), { maxLength: 3 }),
        phraseEnd: fc.constantFrom('', '', '', '', '', ',', ';', '.', '?', '!', '…', '—'),
        emphasis: fc.boolean(),
    });
    fc.assert(
        fc.property(fc.array(word, { maxLength: 80, size: 'max' }), (words) => {
            const phrases = phrasesOf(words);
            for (const { symbols, pieces } of phrases) {
                expect([...symbols].filter((symbol) => !(symbol in SYMBOL_IDS))).toEqual([]);
                expect(symbols.length).toBeLessThanOrEqual(MAX_PHRASE_SYMBOLS);
                expect(pieces.map(({ from, to }) => symbols.slice(from, to))).toEqual(
                    pieces.map((piece) => piece.symbols),
                );
            }
            const heard = new Set(phrases.flatMap(({ pieces }) => pieces.map(({ wordIndex }) => wordIndex)));
            expect([...heard]).toEqual(
                [...words.keys()].filter((index) => words[index].said.some(({ phonemes }) => phonemes)),
            );
        }),
        { seed: 6 },
    );
});
