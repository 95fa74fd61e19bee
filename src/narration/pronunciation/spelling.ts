const PLAIN = /^[a-z']*$/;
const UNDECOMPOSED: Record<string, string> = {
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ß: 'ss',
    ð: 'th',
    þ: 'th',
    ł: 'l',
    đ: 'd',
    ı: 'i',
};

/** Lower case, with straight apostrophes and no accents: the form that the tables are keyed by. */
export function plainSpelling(word: string): string {
    const lower = word.toLowerCase();
    if (PLAIN.test(lower)) {
        return lower;
    }
    return word
        .replace(/[’‘ʼ`´]/g, "'")
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f\u00ad\u200b-\u200d\u2060\ufeff]/g, '')
        .replace(/[æœøßðþłđı]/g, (letter) => UNDECOMPOSED[letter] ?? letter);
}
