/**
 * The symbols that all three voices were trained on, with their ids. The models' own tables list many more, such as
 * æ and ɚ, and those give garbled speech with no error.
 */
// prettier-ignore
export const SYMBOL_IDS: Record<string, number> = {
    ' ': 3, '!': 4, ',': 8, '.': 10, ';': 12, '?': 13,
    a: 14, b: 15, d: 17, e: 18, f: 19, h: 20, i: 21, j: 22, k: 23, l: 24, m: 25, n: 26, p: 28, s: 31, t: 32, u: 33,
    v: 34, w: 35, x: 36, z: 38, ð: 41, ŋ: 44, ɐ: 50, ɑ: 51, ɒ: 52, ɔ: 54, ə: 59, ɛ: 61, ɜ: 62, ɡ: 66, ɪ: 74, ɹ: 88,
    ʃ: 96, ʊ: 100, ʌ: 102, ʒ: 108, ˈ: 120, ˌ: 121, ː: 122, θ: 126,
};

const START_ID = 1;
const END_ID = 2;

/** Where a symbol's id stands among the ids. Each id but the last is followed by a blank, which is 0. */
export function idPosition(symbolIndex: number): number {
    return 2 + 2 * symbolIndex;
}

export function symbolIds(symbols: string): Int32Array {
    const ids = new Int32Array(idPosition(symbols.length) + 1);
    ids[0] = START_ID;
    ids[ids.length - 1] = END_ID;
    for (let index = 0; index < symbols.length; index++) {
        const id = SYMBOL_IDS[symbols[index]!];
        if (id === undefined) {
            throw new Error(`The neural voice has no sound for "${symbols[index]}".`);
        }
        ids[idPosition(index)] = id;
    }
    return ids;
}
