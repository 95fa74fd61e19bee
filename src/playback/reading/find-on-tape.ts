import type { Chapter } from '@/models/chapter';

import { clipOf, secondsOf, type Cue, type Tape } from './tape';

export type TapePoint = { cue: Cue; seconds: number };

/** A place in the text, and the part of a skip that the rendered sound did not reach. */
export type SkipLanding = { chapter: Chapter; offset: number; secondsLeft: number };

/** Where the word at `offset` has been rendered, if it has. */
export function findOffset(tape: Tape, chapter: Chapter, offset: number): TapePoint | null {
    for (let cue: Cue | null = tape.first; cue; cue = cue.next) {
        const { said, kind } = cue.line;
        if (kind !== 'text' || cue.line.chapter !== chapter || offset < said.start || offset >= said.end) {
            continue;
        }
        const clip = cue.isOutdated ? null : clipOf(cue);
        const seconds = offset === said.start ? 0 : clip?.words.find(({ end }) => end > offset)?.from;
        return clip && seconds !== undefined ? { cue, seconds } : null;
    }
    return null;
}

const isRendered = (cue: Cue | null): cue is Cue => cue !== null && clipOf(cue)?.isComplete === true;

/** Follows the rendered sound for up to `seconds`, to the start of the word that is there. */
export function findSkip(from: TapePoint, seconds: number): SkipLanding | null {
    let { cue } = from;
    let at = from.seconds + seconds;
    if (!isRendered(cue) || !cue.line.chapter) {
        return null;
    }
    while (at < 0 && isRendered(cue.previous)) {
        cue = cue.previous;
        at += secondsOf(cue);
    }
    while (at >= secondsOf(cue) && isRendered(cue.next)) {
        at -= secondsOf(cue);
        cue = cue.next;
    }
    const { chapter, said, leadsTo } = cue.line;
    if (at >= secondsOf(cue)) {
        return { chapter: chapter!, offset: leadsTo ?? said.end, secondsLeft: at - secondsOf(cue) };
    }
    const { words } = clipOf(cue)!;
    const word = words.findLast((timed) => timed.from <= at);
    const offset = leadsTo ?? (word && word !== words[0] ? word.start : said.start);
    return { chapter: chapter!, offset, secondsLeft: Math.min(0, at) };
}
