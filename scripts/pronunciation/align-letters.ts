import { PHONEMES } from '@/narration/pronunciation/phonemes';

const ROUNDS = 3;
const UNSEEN_COUNT = 0.01;

const withoutStress = (phoneme: string) => phoneme.replace(/\d/, '');
const SOUNDS = ['', ...new Set(PHONEMES.map(withoutStress))];
const SOUND_NUMBERS = new Map(PHONEMES.map((phoneme) => [phoneme, SOUNDS.indexOf(withoutStress(phoneme))]));
const SLOTS_PER_LETTER = SOUNDS.length ** 2;

type Word = { spelling: string; phonemes: string[]; sounds: number[] };

/** Where the count of a letter saying the `size` sounds before `end` is kept. */
function slotOf(word: Word, letter: number, end: number, size: number): number {
    const last = size > 0 ? word.sounds[end - 1]! : 0;
    const first = size > 1 ? word.sounds[end - 2]! : 0;
    return (word.spelling.charCodeAt(letter) - 97) * SLOTS_PER_LETTER + first * SOUNDS.length + last;
}

/** Whole numbers, so that the two letters of "ll" tie exactly and are always settled the same way. */
function costsOf(counts: Float64Array): Float64Array {
    const totals = new Float64Array(26);
    counts.forEach((count, slot) => (totals[Math.floor(slot / SLOTS_PER_LETTER)]! += count));
    return counts.map((count, slot) =>
        Math.round(-100 * Math.log((count + UNSEEN_COUNT) / totals[Math.floor(slot / SLOTS_PER_LETTER)]!)),
    );
}

/** How many phonemes each letter says on the cheapest path. */
function cheapestSizes(word: Word, costs: Float64Array): number[] {
    const width = word.sounds.length + 1;
    const best: number[] = new Array((word.spelling.length + 1) * width).fill(Infinity);
    const taken: number[] = new Array(best.length).fill(0);
    best[0] = 0;
    for (let cell = width; cell < best.length; cell++) {
        const end = cell % width;
        for (let size = 0; size <= 2 && size <= end; size++) {
            const cost = best[cell - width - size]! + costs[slotOf(word, (cell - end) / width - 1, end, size)]!;
            if (cost < best[cell]!) {
                best[cell] = cost;
                taken[cell] = size;
            }
        }
    }
    const sizes: number[] = [];
    for (let cell = best.length - 1; cell >= width; cell -= width + taken[cell]!) {
        sizes.unshift(taken[cell]!);
    }
    return sizes;
}

function countSlots(words: readonly Word[], sizesOf: (word: Word) => number[], silentCount = 0): Float64Array {
    const counts = new Float64Array(26 * SLOTS_PER_LETTER).map((_, slot) =>
        slot % SLOTS_PER_LETTER ? 0 : silentCount,
    );
    for (const word of words) {
        let end = 0;
        sizesOf(word).forEach((size, letter) => counts[slotOf(word, letter, (end += size), size)]!++);
    }
    return counts;
}

/** Gives each letter of each word none, one or two of its phonemes. Abbreviations, which need more, are left out. */
export function alignLetters(entries: readonly [string, string][]): { spelling: string; sounds: string[] }[] {
    const words = entries
        .map(([spelling, text]) => {
            const phonemes = text.split(' ');
            return { spelling, phonemes, sounds: phonemes.map((phoneme) => SOUND_NUMBERS.get(phoneme) ?? 0) };
        })
        .filter(({ spelling, sounds }) => sounds.length <= spelling.length + 2 && /[aeiouy]./.test(`${spelling}.`))
        .filter(({ spelling, sounds }) => sounds.length < 2 * spelling.length);
    // Words with as many phonemes as letters mostly pair off one to one, which gives a first estimate.
    const even = words.filter(({ spelling, sounds }) => spelling.length === sounds.length);
    let costs = costsOf(countSlots(even, ({ sounds }) => sounds.map(() => 1), even.length / 100));
    const sample = words.filter((_, index) => index % 3 === 0);
    for (let round = 0; round < ROUNDS; round++) {
        costs = costsOf(countSlots(sample, (word) => cheapestSizes(word, costs)));
    }
    return words.map((word) => {
        let end = 0;
        const sounds = cheapestSizes(word, costs).map((size) => word.phonemes.slice(end, (end += size)).join(' '));
        return { spelling: word.spelling, sounds };
    });
}
