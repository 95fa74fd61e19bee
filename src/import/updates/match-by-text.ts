import type { ChapterSummary } from '@/models/chapter';
import { getChapter } from '@/storage/chapter-storage';

import type { Entry } from '../discovery/entry';
import { readChapter } from '../discovery/read-chapter';
import { hasKind } from '../discovery/refusal';
import type { Job } from '../queue/job';
import { hasLastingId } from '../sites/site-rules';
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
function createEvidence({ db, visit }: Job) {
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

type Evidence = ReturnType<typeof createEvidence>;

/**
 * The entries whose address no longer holds the saved text. It looks at the last chapter and at renamed ones, and
 * from each change outwards until a chapter is where it was.
 */
async function findChanged(entries: Entry[], matches: Matches, evidence: Evidence): Promise<number[]> {
    const places = entries.flatMap((_, index) => (matches[index]?.fetchState === 'ready' ? [index] : []));
    const suspects = places.flatMap((index, at) => {
        const [entry, chapter] = [entries[index]!, matches[index]!];
        const mayBeReplaced = !hasLastingId(entry.url) || chapter.wordCount < LONGEST_NOTICE_WORDS;
        const isRenamed = comparable(entry.title) !== comparable(chapter.title);
        return at === places.length - 1 || (isRenamed && mayBeReplaced) ? [{ at, revisions: 0 }] : [];
    });
    const seen = new Set<number>();
    const changed: number[] = [];
    for (const { at, revisions } of suspects) {
        const index = places[at];
        if (index === undefined || seen.has(index)) {
            continue;
        }
        seen.add(index);
        const [online, saved] = [await evidence.online(entries[index]!), await evidence.saved(matches[index]!)];
        if (!online || online.whole === saved.whole) {
            continue;
        }
        changed.push(index);
        const run = isRevisionOf(online, saved) || isStubOf(online, saved) ? revisions + 1 : 0;
        if (run <= MOST_REVISIONS_IN_A_ROW && !hasLastingId(entries[index]!.url)) {
            suspects.push({ at: at - 1, revisions: run }, { at: at + 1, revisions: run });
        }
    }
    return changed;
}

/**
 * Corrects matches by address where the author has moved, replaced or posted again what the story already has.
 * `repeats` are the entries that hold nothing new and are no single saved chapter, as when two were joined.
 */
export async function matchByText(entries: Entry[], chapters: ChapterSummary[], byAddress: Matches, job: Job) {
    const evidence = createEvidence(job);
    const matches = [...byAddress];
    const repeats = new Set<number>();
    const changed = new Set(await findChanged(entries, byAddress, evidence));
    changed.forEach((index) => (matches[index] = undefined));

    const matched = new Set(matches);
    const loose = new Set(
        chapters.filter((chapter) => chapter.fetchState === 'ready' && !chapter.deleted && !matched.has(chapter)),
    );
    const unmatched = entries.flatMap((_, index) => (matches[index] ? [] : [index]));
    const looseTitles = new Set([...loose].map(({ title }) => comparable(title)));
    const areFew = unmatched.length <= loose.size * 2 + 10;
    const candidates = unmatched.filter(
        (index) => areFew || changed.has(index) || looseTitles.has(comparable(entries[index]!.title)),
    );
    if (loose.size === 0 || candidates.length === 0) {
        return { matches, repeats };
    }

    const saved = new Map<ChapterSummary, Fingerprint>();
    for (const chapter of loose) {
        saved.set(chapter, await evidence.saved(chapter));
    }
    const byWhole = new Map([...saved].map(([chapter, { whole }]) => [whole, chapter]));
    const savedSentences = new Set([...saved.values()].flatMap(({ sentences }) => [...sentences]));
    const isRevision = (online: Fingerprint, chapter: ChapterSummary) => isRevisionOf(online, saved.get(chapter)!);
    const findInTurn: ((online: Fingerprint, index: number) => ChapterSummary | undefined)[] = [
        (online) => byWhole.get(online.whole),
        (online, index) => {
            const chapter = byAddress[index];
            return chapter && (isRevision(online, chapter) || isStubOf(online, saved.get(chapter)!))
                ? chapter
                : undefined;
        },
        (online, index) => {
            const title = comparable(entries[index]!.title);
            return [...loose].find((chapter) => comparable(chapter.title) === title && isRevision(online, chapter));
        },
    ];
    for (const find of findInTurn) {
        for (const index of candidates.filter((index) => !matches[index])) {
            const online = await evidence.online(entries[index]!);
            const chapter = online && find(online, index);
            matches[index] = chapter && loose.delete(chapter) ? chapter : undefined;
        }
    }
    for (const index of candidates.filter((index) => !matches[index])) {
        const online = await evidence.online(entries[index]!);
        if (online && [...online.sentences].every((sentence) => savedSentences.has(sentence))) {
            repeats.add(index);
        }
    }
    return { matches, repeats };
}
