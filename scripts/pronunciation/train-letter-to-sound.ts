import { COST_PER_NAT, HISTORY_PAIRS, SOUND_SEPARATOR, WORD_EDGE } from '@/narration/pronunciation/letter-to-sound';
import { packPhonemes } from '@/narration/pronunciation/phonemes';
import { DIGIT_COUNT, packTable, toDigit } from '@/narration/pronunciation/sorted-table';

import { alignLetters } from './align-letters';

const DISCOUNT = 0.85;
/** A sound that a letter makes more rarely than this is a misalignment or a typing slip. */
const RAREST_SOUND = 6;
/** A pair is kept only where its history tells this much more (in nats, over all its words) than a shorter one. */
const LEAST_GAIN = 7;

type Counts = Map<string, Map<string, number>>;

function count(counts: Counts, group: string, item: string): number {
    const items = counts.get(group) ?? new Map<string, number>();
    const total = (items.get(item) ?? 0) + 1;
    counts.set(group, items.set(item, total));
    return total;
}

function commonSounds(words: ReturnType<typeof alignLetters>): Map<string, string[]> {
    const counts: Counts = new Map();
    for (const { spelling, sounds } of words) {
        sounds.forEach((sound, index) => count(counts, spelling.charAt(index), sound));
    }
    return new Map(
        Array.from(counts, ([letter, sounds]) => {
            const common = [...sounds].filter(([, seen]) => seen >= RAREST_SOUND).sort((a, b) => b[1] - a[1]);
            return [letter, common.slice(0, DIGIT_COUNT).map(([sound]) => sound)];
        }),
    );
}

/** Kneser-Ney counts: a shorter history counts the longer ones that it ends, not its own occurrences. */
function countPairs(words: readonly string[]): Counts {
    const counts: Counts = new Map();
    for (const pairs of words) {
        for (let at = 2; at < pairs.length; at += 2) {
            let from = Math.max(0, at - 2 * HISTORY_PAIRS);
            while (from <= at && count(counts, pairs.slice(from, at), pairs.slice(at, at + 2)) === 1) {
                from += 2;
            }
        }
    }
    return counts;
}

const costOf = (probability: number) => toDigit(-Math.log(probability) * COST_PER_NAT);

function modelRows(counts: Counts): [string, string][] {
    const model = new Map<string, { backOff: number; next: Map<string, number> }>();

    function probability(history: string, pair: string): number {
        const row = model.get(history);
        return row?.next.get(pair) ?? (row?.backOff ?? 1) * probability(history.slice(2), pair);
    }

    for (const [history, pairs] of [...counts].sort(([a], [b]) => a.length - b.length)) {
        const total = [...pairs.values()].reduce((sum, seen) => sum + seen);
        const spared = (DISCOUNT * pairs.size) / total;
        const next = new Map<string, number>();
        let [left, leftBelow] = [1, 1];
        for (const [pair, seen] of pairs) {
            const below = history ? probability(history.slice(2), pair) : 1 / pairs.size;
            const own = (seen - DISCOUNT) / total + spared * below;
            if (history.length <= 2 || seen * Math.log(own / (spared * below)) >= LEAST_GAIN) {
                next.set(pair, own);
                left -= own;
                leftBelow -= below;
            }
        }
        if (next.size > 0) {
            model.set(history, { backOff: history ? Math.min(1, left / leftBelow) : 1, next });
        }
    }
    return Array.from(model, ([history, { backOff, next }]) => [
        history,
        costOf(backOff) + Array.from(next, ([pair, own]) => pair + costOf(own)).join(''),
    ]);
}

/** Makes the table that `createLetterToSound` reads. */
export function trainLetterToSound(entries: readonly [string, string][]): string {
    const aligned = alignLetters(entries);
    const soundsByLetter = commonSounds(aligned);
    const words = aligned.flatMap(({ spelling, sounds }) => {
        const numbers = sounds.map((sound, index) => soundsByLetter.get(spelling.charAt(index))?.indexOf(sound) ?? -1);
        const pairs = numbers.map((number, index) => spelling.charAt(index) + toDigit(number));
        return numbers.includes(-1) ? [] : [WORD_EDGE + pairs.reverse().join('') + WORD_EDGE];
    });
    const soundRows = Array.from(soundsByLetter, ([letter, sounds]): [string, string] => [
        letter,
        sounds.map((sound) => sound && packPhonemes(sound)).join(SOUND_SEPARATOR),
    ]);
    return packTable([...soundRows, ...modelRows(countPairs(words))]);
}
