import { ImportError } from '../import-error';
import { checkChapterCount } from '../page/limits';
import type { Visit } from './chapter-page';
import type { Entry } from './entry';
import { carriesOn, entryOf, followLink, linksAt } from './follow-link';
import { createKnownAddresses } from './known-addresses';
import { orNull } from './refusal';

type GapOptions = { limit: number; isSettled(before: Entry, after: Entry): boolean };

/**
 * Follows next links through each gap in a list, until they lead back into it. `isCut` says that `limit` left a gap
 * unexplored, and `failure` that a folded part could not be reached.
 */
export async function fillGaps(listed: Entry[], visit: Visit, { limit, isSettled }: GapOptions) {
    const entries: Entry[] = [];
    const known = listed.some(({ followsGap }) => followsGap) ? createKnownAddresses(listed) : null;
    let isCut = false;
    let failure: ImportError | null = null;

    async function cross(before: Entry, after: Entry): Promise<boolean> {
        let links = await orNull(linksAt(before.url, visit), visit.errand.signal);
        while (links && entries.length < limit) {
            const step = await followLink(links, 'next', known!.find, visit);
            if (!step || (step.chapter && after.followsGap === 'numbering' && !carriesOn(links, step.chapter))) {
                return false;
            }
            const found = step.chapter ? [...step.locked, entryOf(step.chapter)] : step.locked;
            found.forEach(known!.add);
            checkChapterCount(entries.push(...found));
            if (!step.chapter) {
                return true;
            }
            links = step.chapter;
        }
        isCut ||= links !== null;
        return links !== null;
    }

    for (const entry of listed) {
        const before = entries.at(-1);
        if (before && entry.followsGap && !isSettled(before, entry)) {
            const isCrossed = entries.length >= limit ? (isCut = true) : await cross(before, entry);
            if (!isCrossed && entry.followsGap === 'fold') {
                failure = new ImportError(
                    'no-text',
                    `The list hides the chapters after “${before.title}”, and no link leads to them.`,
                );
            }
        }
        entries.push(entry);
    }
    return { entries, isCut, failure };
}
