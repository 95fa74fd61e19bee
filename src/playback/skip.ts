import type { Chapter } from '@/models/chapter';
import type { Script } from '@/narration/script';
import { getChapter, neighbourChapters } from '@/storage/chapter-storage';
import type { Reader } from '@/storage/database';

import type { Place } from './playhead';
import type { SkipLanding } from './reading/find-on-tape';

type Estimator = { charactersPerSecond: number; scriptOf(chapter: Chapter): Script };

// An estimate is no better than this, so a sentence that starts this near is the better place to land.
const SNAP_SECONDS = 4;

function snap(script: Script, offset: number, reach: number): number {
    const sentence = script.sentenceAt(offset);
    if (!sentence) {
        return offset;
    }
    const nearest = offset - sentence.start <= sentence.end - offset ? sentence.start : sentence.end;
    const word = sentence.words.find(({ end }) => end > offset);
    return Math.abs(nearest - offset) <= reach ? nearest : (word?.start ?? nearest);
}

/** Goes the rest of a skip by the pace of reading, into the neighbouring chapter if it reaches that far. */
export async function finishSkip(db: Reader, from: SkipLanding, estimator: Estimator): Promise<Place> {
    const { charactersPerSecond, scriptOf } = estimator;
    let { chapter } = from;
    let offset = Math.round(from.offset + from.secondsLeft * charactersPerSecond);
    if (from.secondsLeft === 0) {
        return { chapter, offset, isExact: true };
    }
    if (offset < 0 || offset >= chapter.text.length) {
        const [summary] = await neighbourChapters(db, chapter.id, offset < 0 ? 'previous' : 'next');
        // Going back needs the earlier chapter's length, which is not known before it is downloaded.
        const neighbour = summary && (offset >= 0 || summary.charCount > 0) ? await getChapter(db, summary.id) : null;
        if (neighbour) {
            offset += offset < 0 ? neighbour.text.length : -chapter.text.length;
            chapter = neighbour;
        }
    }
    offset = Math.max(0, Math.min(chapter.text.length, offset));
    return { chapter, offset: snap(scriptOf(chapter), offset, SNAP_SECONDS * charactersPerSecond), isExact: true };
}
