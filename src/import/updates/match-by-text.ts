import type { ChapterSummary } from '@/models/chapter';

import type { Entry } from '../discovery/entry';
import type { Job } from '../queue/job';
import { comparable } from '../text/tidy-text';
import { createEvidence, findChanged } from './find-changed';
import { type Fingerprint, isRevisionOf, isStubOf } from './fingerprint';
import type { Matches } from './match-by-address';

/**
 * Corrects matches by address where the author has moved, replaced or posted again what the story already has.
 * `repeats` are the entries that hold nothing new and are no single saved chapter, as when two were joined.
 */
export async function matchByText(entries: Entry[], chapters: ChapterSummary[], byAddress: Matches, job: Job) {
    const evidence = createEvidence(job);
    const matches = [...byAddress];
    const repeats = new Set<number>();
    const changed = new Set(await findChanged(entries, byAddress, evidence, job));
    changed.forEach((index) => (matches[index] = undefined));

    const matched = new Set(matches);
    const loose = new Set(
        chapters.filter((chapter) => chapter.fetchState === 'ready' && !chapter.deleted && !matched.has(chapter)),
    );
    const unmatched = entries.flatMap((_, index) => (matches[index] ? [] : [index]));
    const looseTitles = new Set([...loose].map(({ title }) => comparable(title)));
    // Far more entries than could be the loose chapters are simply new, and the queue downloads those.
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
        const heading = comparable(entries[index]!.title);
        if (online && [...online.sentences].every((sentence) => sentence === heading || savedSentences.has(sentence))) {
            repeats.add(index);
        }
    }
    return { matches, repeats };
}
