import type { ChapterSummary } from '@/models/chapter';
import type { Transaction } from '@/storage/database';
import { addChapters, editChapterSource, saveChapterText } from '@/storage/queue-storage';

import type { Entry } from '../discovery/entry';
import { sourceKeyOf } from '../links/source-key';
import { checkChapterCount } from '../page/limits';
import type { Matches } from './match-by-address';

export type Merge = {
    entries: Entry[];
    chapters: ChapterSummary[];
    matches: Matches;
    repeats: Set<number>;
    limit: number;
    /** A saved chapter that stays last unless the list names it. */
    unplacedKey: string | null;
};

type Place = { entry?: Entry; chapter?: ChapterSummary };

/** The list's order, with each chapter that the list has dropped kept after the one that it followed. */
function arrange({ entries, chapters, matches, repeats, limit, unplacedKey }: Merge): Place[] {
    const matched = new Set(matches);
    const followers = new Map<ChapterSummary | 'start' | 'end', Place[]>([
        ['start', []],
        ['end', []],
    ]);
    let run = followers.get('start')!;
    for (const chapter of chapters.filter(({ deleted }) => !deleted)) {
        if (matched.has(chapter)) {
            followers.set(chapter, (run = []));
            continue;
        }
        run = chapter.sourceKey === unplacedKey ? followers.get('end')! : run;
        run.push({ chapter });
    }
    const listed = entries.flatMap((entry, index): Place[] => {
        const chapter = matches[index];
        if (!chapter) {
            return index < limit && !repeats.has(index) ? [{ entry }] : [];
        }
        return chapter.deleted ? [] : [{ entry, chapter }, ...followers.get(chapter)!];
    });
    return [...followers.get('start')!, ...listed, ...followers.get('end')!];
}

async function updateChapter(
    tx: Transaction,
    chapter: ChapterSummary,
    index: number,
    entry: Entry | undefined,
    url: string | null,
) {
    const title = entry?.title || chapter.title;
    if (index !== chapter.index || title !== chapter.title || url !== chapter.url) {
        await editChapterSource(tx, chapter.id, { index, title, url });
    }
    // A small correction would shift the listener's place, and a shorter text may be a stub.
    const hasGrown =
        entry?.text && entry.text.text.length > chapter.charCount * (chapter.status === 'unread' ? 1 : 1.2);
    if (entry?.text && (chapter.fetchState !== 'ready' || hasGrown)) {
        await saveChapterText(tx, chapter.id, entry.text);
    }
}

/** Brings the story in line with its list. No saved text is dropped. Returns the number of new chapters. */
export async function mergeList(tx: Transaction, storyId: string, merge: Merge): Promise<number> {
    const { entries, chapters, repeats } = merge;
    const places = arrange(merge);
    checkChapterCount(places.length);
    const listedKeys = new Set(entries.map(({ sourceKey }) => sourceKey));
    const usedKeys = new Set(chapters.map(({ sourceKey }) => sourceKey));
    const withOwnKey = (entry: Entry, turn = 1): Entry => {
        const sourceKey = turn === 1 ? entry.sourceKey : `${entry.sourceKey}~${turn}`;
        return usedKeys.has(sourceKey) ? withOwnKey(entry, turn + 1) : { ...entry, sourceKey };
    };

    for (const [index, { entry, chapter }] of places.entries()) {
        if (chapter) {
            const isAddressTaken = !entry && chapter.url && listedKeys.has(sourceKeyOf(chapter.url));
            await updateChapter(tx, chapter, index, entry, entry?.url ?? (isAddressTaken ? null : chapter.url));
        }
    }
    const added = places.flatMap(({ entry, chapter }, index) => (chapter ? [] : [{ ...withOwnKey(entry!), index }]));
    const tombstones = [...repeats].map((index) => ({
        ...withOwnKey(entries[index]!),
        text: undefined,
        index,
        deleted: true,
    }));
    await addChapters(tx, storyId, [...added, ...tombstones]);
    return added.length;
}
