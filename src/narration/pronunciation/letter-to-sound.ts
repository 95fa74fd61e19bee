import { unpackPhonemes } from './phonemes';
import { digitAt, findInTable, toDigit } from './sorted-table';

/*
 * An n-gram model of letter-and-sound pairs. A pair is written as its letter and a digit that numbers the letter's
 * sound. Each row is keyed by the pairs before, and holds a back-off cost and then a pair and its cost for each pair
 * seen next. Words are read from the end, because English stress is counted from there.
 */
export const HISTORY_PAIRS = 4;
export const WORD_EDGE = `#${toDigit(0)}`;
export const COST_PER_NAT = 6;

/** A row keyed by one letter lists that letter's sounds, parted by this. */
export const SOUND_SEPARATOR = '}';

const BEAM_SIZE = 12;
const BEAM_WIDTH = 9 * COST_PER_NAT;
const UNSTRESSED_COST = 8 * COST_PER_NAT;

type Guess = { history: string; cost: number; phonemes: string; isStressed: boolean };

function forEachNext(
    table: string,
    guess: Guess,
    letter: string,
    limit: number,
    visit: (pair: string, cost: number) => void,
) {
    const seen = new Set<number>();
    let backOff = guess.cost;
    for (let from = 0; from <= guess.history.length && backOff < limit; from += 2) {
        const row = findInTable(table, guess.history.slice(from));
        if (row === undefined) {
            continue;
        }
        for (let at = row.indexOf(letter, 1); at > 0; at = row.indexOf(letter, at + 1)) {
            if (at % 3 === 1 && !seen.has(row.charCodeAt(at + 1))) {
                seen.add(row.charCodeAt(at + 1));
                visit(row.slice(at, at + 2), backOff + digitAt(row, at + 2));
            }
        }
        backOff += digitAt(row, 0);
    }
}

/** Guesses that end alike will go on alike, so only the cheapest of them is worth a place in the beam. */
function bestDistinct(guesses: Guess[]): Guess[] {
    const byEnding = new Map<string, Guess>();
    for (const guess of guesses.sort((a, b) => a.cost - b.cost)) {
        const ending = guess.history.slice(2 - 2 * HISTORY_PAIRS) + guess.isStressed;
        if (!byEnding.has(ending) && byEnding.set(ending, guess).size === BEAM_SIZE) {
            break;
        }
    }
    return [...byEnding.values()];
}

/** Guesses the phonemes of a spelling of the letters a to z, with at most one main stress. */
export function createLetterToSound(table: string): (spelling: string) => string {
    const soundsByLetter = new Map<string, string[]>();

    function soundsOf(letter: string): string[] {
        const sounds =
            soundsByLetter.get(letter) ?? (findInTable(table, letter) ?? '').split(SOUND_SEPARATOR).map(unpackPhonemes);
        soundsByLetter.set(letter, sounds);
        return sounds;
    }

    function extend(guesses: readonly Guess[], letter: string): Guess[] {
        const sounds = soundsOf(letter);
        const longer: Guess[] = [];
        let limit = Infinity;
        for (const guess of guesses) {
            const kept = guess.history.slice(2 - 2 * HISTORY_PAIRS);
            forEachNext(table, guess, letter, limit, (pair, cost) => {
                if (cost >= limit) {
                    return;
                }
                const sound = sounds[digitAt(pair, 1)] ?? '';
                const stresses = sound.includes('1');
                if (stresses && guess.isStressed) {
                    return;
                }
                limit = Math.min(limit, cost + BEAM_WIDTH);
                const phonemes = sound ? `${sound} ${guess.phonemes}` : guess.phonemes;
                longer.push({ history: kept + pair, cost, phonemes, isStressed: stresses || guess.isStressed });
            });
        }
        return bestDistinct(longer);
    }

    return (spelling) => {
        const start: Guess = { history: WORD_EDGE, cost: 0, phonemes: '', isStressed: false };
        let best = { cost: Infinity, phonemes: '' };
        for (const guess of [...spelling].reduceRight(extend, [start])) {
            forEachNext(table, guess, WORD_EDGE.charAt(0), best.cost, (_, endCost) => {
                const cost = endCost + (guess.isStressed ? 0 : UNSTRESSED_COST);
                best = cost < best.cost ? { cost, phonemes: guess.phonemes.trim() } : best;
            });
        }
        return best.phonemes.includes('1') ? best.phonemes : best.phonemes.replace(/[02]/, '1');
    };
}
