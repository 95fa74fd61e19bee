import type { ChapterSummary } from '@/models/chapter';
import { takeHeldChapters } from '@/storage/held-chapter-storage';
import { editPlan, getPlan } from '@/storage/import-plan-storage';
import { listKnownChapters } from '@/storage/queue-storage';

import { type Entry, toEntry } from '../discovery/entry';
import { fillGaps } from '../discovery/fill-gaps';
import { findList } from '../discovery/find-list';
import { createKnownAddresses } from '../discovery/known-addresses';
import { readList } from '../discovery/read-list';
import type { ChapterList } from '../discovery/read-list-pages';
import { hasKind } from '../discovery/refusal';
import { ImportError } from '../import-error';
import { partIndexOf } from '../links/source-key';
import { saveAuthor } from '../queue/find-author';
import { type Job, saveProgress } from '../queue/job';
import { matchByAddress } from './match-by-address';
import { matchByText } from './match-by-text';
import { mergeList } from './merge-list';

/** No author reverses a book, so a list against the saved order was misread. */
function runsBackwards({ entries }: ChapterList, chapters: ChapterSummary[]): boolean {
    const indexes = matchByAddress(entries, chapters).flatMap((chapter) => chapter?.index ?? []);
    return indexes.length > 3 && indexes.every((index, at) => at === 0 || index < indexes[at - 1]!);
}

/** A gap stays between the same two entries. */
function turnedRound(list: ChapterList): ChapterList {
    const entries = list.entries.map((entry, at) => ({ ...entry, followsGap: list.entries[at + 1]?.followsGap }));
    return { ...list, entries: entries.reverse() };
}

/** Null where the story has no list, and its chapters are known only by their links. */
async function fetchList(sourceUrl: string, chapters: ChapterSummary[], job: Job): Promise<ChapterList | null> {
    const { visit } = job;
    const known = createKnownAddresses(chapters);
    const startsAtChapter = known.find(sourceUrl) !== undefined;
    const isOnePage = chapters.some(({ url }) => url && partIndexOf(url) !== null);
    const start = await visit.reader
        .open({ url: sourceUrl }, visit.errand, { expectsList: !startsAtChapter && !isOnePage })
        .catch((error: unknown) => {
            if (startsAtChapter && hasKind(error, 'not-found', 'paywall')) {
                return null;
            }
            throw error;
        });
    if (start?.reading.author && !startsAtChapter) {
        await saveAuthor(job, start.reading.author);
    }
    const listPage = start && (await findList(start, visit)).listPage;
    const read = listPage && (await readList(listPage, visit, { start: start ?? undefined }));
    const list = read?.isComplete && runsBackwards(read, chapters) ? turnedRound(read) : read;
    if (startsAtChapter) {
        // A box of latest chapters is no list of the story.
        const isOfStory = list?.isWhole || list?.entries.some(({ url }) => known.find(url) === chapters[0]?.sourceKey);
        return isOfStory ? list : null;
    }
    if (!list?.entries[0] || list.entries[0].followsGap) {
        throw list?.failure ?? new ImportError('no-text', 'The story’s page no longer lists its chapters.');
    }
    return list;
}

function listOfSaved(chapters: ChapterSummary[]): ChapterList {
    const entries = chapters.flatMap(({ title, url, deleted }) => (url && !deleted ? [toEntry(title, url)] : []));
    return { entries, isComplete: true, isWhole: false, failure: null };
}

/**
 * Reads the story's list and queues what is new, up to `limit`. The plan then says whether links are left to follow.
 * Returns why the list is incomplete, if it is.
 */
export async function refreshList(job: Job, sourceUrl: string, limit: number | null): Promise<ImportError | null> {
    const { db, storyId, visit } = job;
    const { unplacedKey } = await getPlan(db, storyId);
    const chapters = await listKnownChapters(db, storyId);
    const fetched = await fetchList(sourceUrl, chapters, job);
    const list = fetched ?? listOfSaved(chapters);

    const known = createKnownAddresses(chapters);
    const isSettled = (...ends: Entry[]) =>
        ends.map(({ url }) => known.find(url)).every((key) => key && key !== unplacedKey);
    const { entries, isCut, failure } = await fillGaps(list.entries, visit, { limit: limit ?? Infinity, isSettled });
    const { matches, repeats } = await matchByText(entries, chapters, matchByAddress(entries, chapters), job);

    const place = matches.findIndex((chapter) => chapter?.sourceKey === unplacedKey);
    // The listener has this chapter already, so from beyond the cap it takes the last place.
    const takesLastPlace = unplacedKey !== null && (place < 0 || place >= (limit ?? Infinity));
    const room = (limit ?? Infinity) - Number(takesLastPlace);
    const leftOut = entries.filter((_, index) => index >= room && !matches[index]).length;
    const isPlaced = fetched && (list.isWhole || place >= 0);
    const nextStep = leftOut > 0 || list.isWhole ? 'done' : 'tail';
    await saveProgress(job, async (tx) => {
        if (fetched) {
            await takeHeldChapters(tx, storyId, null);
        }
        await editPlan(tx, storyId, {
            step: fetched ? nextStep : 'chain',
            chapterLimit: limit,
            leftOut,
            isLeftOutFinal: list.isComplete && !isCut,
            unplacedKey: isPlaced ? null : unplacedKey,
            problem: leftOut > 0 ? null : ((list.failure ?? failure)?.message ?? null),
        });
        return mergeList(tx, storyId, { entries, chapters, matches, repeats, limit: room, unplacedKey });
    });
    return list.failure;
}
