import type { ChapterSummary } from '@/models/chapter';
import { getChapter } from '@/storage/chapter-storage';

import type { Entry } from '../discovery/entry';
import { readChapter } from '../discovery/read-chapter';
import { hasKind, orNull } from '../discovery/refusal';
import type { Job } from '../queue/job';
import { hasLastingId, isPositional } from '../sites/site-rules';
import { comparable } from '../text/tidy-text';
import { type Fingerprint, fingerprintOf, isRevisionOf, isStubOf } from './fingerprint';
import type { Matches } from './match-by-address';

const LONGEST_NOTICE_WORDS = 600;
const MOST_REVISIONS_IN_A_ROW = 4;

function remembered<Key, Value>(find: (key: Key) => Promise<Value>): (key: Key) => Promise<Value> {
    const found = new Map<Key, Promise<Value>>();
    return (key) => found.get(key) ?? found.set(key, find(key)).get(key)!;
}

/** Fetches the texts that a check has to compare. An entry keeps its text, so that it is not downloaded twice. */
export function createEvidence({ db, visit }: Job) {
    return {
        saved: remembered(async ({ id }: ChapterSummary) => fingerprintOf((await getChapter(db, id))?.text ?? '')),
        online: remembered(async (entry: Entry): Promise<Fingerprint | null> => {
            try {
                entry.text ??= (await readChapter(entry.url, visit)).text;
                return fingerprintOf(entry.text.text);
            } catch (error) {
                if (hasKind(error, 'not-found', 'no-text', 'paywall', 'login', 'too-large')) {
                    return null;
                }
                throw error;
            }
        }),
    };
}

function isRenamed(entry: Entry, chapter: ChapterSummary): boolean {
    return entry.title !== '' && comparable(entry.title) !== comparable(chapter.title);
}

type Evidence = ReturnType<typeof createEvidence>;

/**
 * The entries whose address no longer holds the saved text. It looks at the last chapter and at renamed ones, and
 * from each change outwards until a chapter is where it was.
 */
export async function findChanged(entries: Entry[], matches: Matches, evidence: Evidence, job: Job): Promise<number[]> {
    const places = entries.flatMap((_, index) => (matches[index]?.fetchState === 'ready' ? [index] : []));
    const suspects = places.flatMap((index, at) => {
        const [entry, chapter] = [entries[index]!, matches[index]!];
        const mayBeReplaced = !hasLastingId(entry.url) || chapter.wordCount < LONGEST_NOTICE_WORDS;

        return at === places.length - 1 || (isRenamed(entry, chapter) && mayBeReplaced) ? [{ at, revisions: 0 }] : [];
    });
    const seen = new Set<number>();
    const changed: number[] = [];
    for (const { at, revisions } of suspects) {
        const index = places[at];
        if (index === undefined || seen.has(index)) {
            continue;
        }
        seen.add(index);
        const [entry, chapter] = [entries[index]!, matches[index]!];
        // A last chapter that will not load must not hold up new ones, unless there is reason to think it has moved.
        const mustKnow = job.news && (isRenamed(entry, chapter) || isPositional(entry.url));
        const online = await (mustKnow
            ? evidence.online(entry)
            : orNull(evidence.online(entry), job.visit.errand.signal));
        const saved = await evidence.saved(chapter);
        if (!online || online.whole === saved.whole) {
            continue;
        }
        changed.push(index);
        const run = isRevisionOf(online, saved) || isStubOf(online, saved) ? revisions + 1 : 0;
        if (run <= MOST_REVISIONS_IN_A_ROW && !hasLastingId(entry.url)) {
            suspects.push({ at: at - 1, revisions: run }, { at: at + 1, revisions: run });
        }
    }
    return changed;
}
