// Accents, Hebrew and Arabic vowel points, and what is invisible. Indic vowel signs and kana voicing marks are letters.
const IGNORED =
    /[\u0300-\u036f\u0483-\u0489\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u064b-\u065f\u0670\u1ab0-\u1aff\u1dc0-\u1dff\ufe00-\ufe0f\u00ad\u0640\u200b\u200c\u200e\u200f\u2060\ufeff]|\u200d/g;

/** What Unicode does not decompose, but readers take for the same thing. */
const SPELLINGS: Record<string, string> = {
    "'": '‘’‚‛ʼ′`‹›',
    '"': '“”„‟«»',
    '-': '‐‒–—―−',
    ss: 'ß',
    ae: 'æ',
    oe: 'œ',
    o: 'ø',
    d: 'đð',
    h: 'ħ',
    i: 'ı',
    l: 'ł',
    σ: 'ς',
};
const PLAIN_FORMS = new Map(
    Object.entries(SPELLINGS).flatMap(([plain, variants]) => [...variants].map((variant) => [variant, plain] as const)),
);
const VARIANT = new RegExp(`[${[...PLAIN_FORMS.keys()].join('')}]`, 'g');

/** Text without case, accents or kinds of quote. Each character folds to the same length wherever it stands. */
export function fold(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(IGNORED, '')
        .replace(VARIANT, (variant) => PLAIN_FORMS.get(variant)!);
}

/** One place, as an offset into a text and into its folded form. */
export type Place = { offset: number; foldedOffset: number };

export const TEXT_START: Place = { offset: 0, foldedOffset: 0 };

/** Moves an offset that would split a surrogate pair to the pair's end. */
export function wholeCharacter(text: string, offset: number): number {
    return (text.codePointAt(offset - 1) ?? 0) > 0xffff ? offset + 1 : offset;
}

/** The last place in `text`, from `from` on, that is not past `foldedOffset`. */
export function placeAt(text: string, foldedOffset: number, from: Place): Place {
    let place = from;
    // Most characters fold to one, so the first stride is nearly always right.
    let stride = Math.max(1, foldedOffset - from.foldedOffset);
    while (stride > 0 && place.offset < text.length) {
        const offset = wholeCharacter(text, Math.min(text.length, place.offset + stride));
        const next = { offset, foldedOffset: place.foldedOffset + fold(text.slice(place.offset, offset)).length };
        if (next.foldedOffset > foldedOffset) {
            stride >>= 1;
            continue;
        }
        place = next;
        stride = Math.min(stride, Math.max(1, foldedOffset - place.foldedOffset));
    }
    return place;
}
