import type { TextRange } from '@/models/text-range';

import type { TimedWord } from '../voice';

export type WordTimes = {
    /** Notes that part of a word sounds at this time. Give the parts in order. */
    add(wordIndex: number, from: number, to: number): void;
    /** The words not handed out before, up to the last that was added. A silent word takes no time. */
    take(): TimedWord[];
    /** All words not handed out before. */
    takeRest(): TimedWord[];
};

export function createWordTimes(words: readonly TextRange[]): WordTimes {
    const timed: TimedWord[] = [];
    let taken = 0;

    function fillTo(count: number, time: number): void {
        for (const { start, end } of words.slice(timed.length, count)) {
            timed.push({ start, end, from: time, to: time });
        }
    }

    function take(): TimedWord[] {
        const fresh = timed.slice(taken);
        taken = timed.length;
        return fresh;
    }

    return {
        add(wordIndex, from, to) {
            fillTo(wordIndex + 1, from);
            // A token too long for one breath was handed out with its first phrase, and must not change after that.
            if (wordIndex >= taken) {
                timed[wordIndex]!.to = to;
            }
        },
        take,
        takeRest() {
            fillTo(words.length, timed[timed.length - 1]?.to ?? 0);
            return take();
        },
    };
}
