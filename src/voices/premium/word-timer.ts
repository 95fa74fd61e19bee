import type { ScriptSentence } from '@/narration/script';

import type { TimedWord } from '../voice';
import type { TimedCharacter } from './voice-service';

// Spaces are left out of the count, because a service may add or drop them.
const inkOf = (text: string) => text.replace(/\s/g, '').length;

/** Turns the times of `systemText`'s characters, piece by piece, into those of the written words that begin there. */
export function createWordTimer({ systemText, words }: ScriptSentence): (piece: TimedCharacter[]) => TimedWord[] {
    let inkSoFar = 0;
    const wordStarts = words.map(({ systemStart }, at) => {
        inkSoFar += inkOf(systemText.slice(words[at - 1]?.systemStart ?? 0, systemStart));
        return inkSoFar;
    });
    let inkHeard = 0;
    let next = 0;

    return (piece) => {
        const timed: TimedWord[] = [];
        for (const { character, from, to } of piece.filter(({ character }) => inkOf(character) > 0)) {
            inkHeard += inkOf(character);
            for (; next < words.length && wordStarts[next]! < inkHeard; next++) {
                timed.push({ start: words[next]!.start, end: words[next]!.end, from, to });
            }
            if (timed.length > 0) {
                timed.at(-1)!.to = to;
            }
        }
        return timed;
    };
}
