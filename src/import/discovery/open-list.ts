import { ImportError } from '../import-error';
import { isSamePage } from '../links/source-key';
import { volumeNumber } from '../page/links/list-numbers';
import type { RuledPage } from '../sites/read-with-rules';
import { hasSameText, holdsText, linksOf, openChapter, type Visit, wholeTextOf } from './chapter-page';
import { type Entry, findEntry, numberInTitle, toEntry } from './entry';
import { findLinked } from './find-linked';
import { type FoundChapters, openChain } from './open-chain';
import { excerptOf } from './opening';
import { requestsLeft, withinBudget } from './preview-budget';
import { readList } from './read-list';
import type { ChapterList } from './read-list-pages';
import { isSiteFailure, orNull } from './refusal';

const MOST_UNREADABLE_OPENERS = 3;

/** A list may open with a cover, a map or a dead link. */
async function openFirstReadable(entries: Entry[], visit: Visit, tries: number) {
    const failures: ImportError[] = [];
    for (const entry of entries.slice(0, tries)) {
        try {
            return { entry, opened: await openChapter(entry.url, visit) };
        } catch (error) {
            if (!isSiteFailure(error, visit.errand.signal) || error.kind === 'adult-gate') {
                throw error;
            }
            failures.push(error);
        }
    }
    return { failure: failures[0] };
}

function mayStartMidStory(listPage: RuledPage, { entries }: ChapterList): boolean {
    const isLate = (numberInTitle(entries[0]!.title) ?? 0) > 1 || volumeNumber(entries[0]!) > 1;
    return isLate || (holdsText(listPage) && !listPage.rule?.isListWhole);
}

/** A box of latest chapters looks like a list, but its first chapter has a previous one. */
function startsMidStory(first: RuledPage, listPage: RuledPage, list: ChapterList): boolean {
    const { previous } = linksOf(first);
    const isElsewhere = (url: string) =>
        !isSamePage(url, listPage.url) && findEntry(list.entries, toEntry('', url)) < 0;
    return mayStartMidStory(listPage, list) && previous !== null && isElsewhere(previous);
}

/** Where chapter 1 is on a page of the list that was not reached, a "first chapter" link saves reading all the pages. */
async function withLinkedFirst(list: ChapterList, url: string | null, visit: Visit): Promise<ChapterList | null> {
    const first = url ? await orNull(openChapter(url, visit), visit.errand.signal) : null;
    if (!url || !first || linksOf(first).previous || findEntry(list.entries, toEntry('', url)) >= 0) {
        return null;
    }
    return { ...list, entries: [toEntry(linksOf(first).title, url), ...list.entries] };
}

/** Where later checks begin. A list that is on every chapter's page is read from the first. */
function sourceUrlOf(start: RuledPage, listPage: RuledPage, { entries }: ChapterList): string {
    const byRule = listPage.rule?.storyUrl?.(listPage.page) ?? start.rule?.storyUrl?.(start.page);
    return byRule ?? (listPage.reading.kind === 'chapter' ? entries[0]!.url : listPage.url);
}

/** Opens a story from its list. One request is kept for chapter 1, and the others go to further pages of the list. */
export async function openList(
    start: RuledPage,
    listPage: RuledPage,
    visit: Visit,
    onFirstChapter: () => void,
): Promise<FoundChapters> {
    const firstUrl = start.reading.firstChapterUrl ?? listPage.reading.firstChapterUrl;
    let list = await readList(listPage, visit, { start, budget: requestsLeft(visit) - 1 });
    if (list.entries[0]?.followsGap && !(holdsText(start) && findLinked(start, list))) {
        list = (await withLinkedFirst(list, firstUrl, visit)) ?? (await readList(listPage, visit));
    }
    const { entries } = list;
    if (entries.length === 0) {
        throw new ImportError('paywall', 'Every chapter in the list is locked.');
    }
    const firstGap = entries.findIndex(({ followsGap }) => followsGap);
    const chapters = firstGap < 0 ? entries : entries.slice(0, firstGap);
    let linked = listPage.reading.kind === 'single-page' ? null : findLinked(start, list);

    onFirstChapter();
    const isTextAtHand = chapters[0]?.text !== undefined;
    const needsFirst = !linked || !holdsText(start) || mayStartMidStory(listPage, list);
    const first = isTextAtHand
        ? { failure: undefined }
        : await openFirstReadable(
              chapters,
              needsFirst ? visit : withinBudget(visit),
              linked ? 1 : MOST_UNREADABLE_OPENERS,
          );
    if (first.opened && startsMidStory(first.opened, listPage, list)) {
        const isAsked = linked !== null;
        const chain = await openChain(linked && holdsText(start) ? start : first.opened, firstUrl, visit);
        return { ...chain, linked: chain.linked && { ...chain.linked, isAsked } };
    }
    if (first.opened) {
        const isRepeat =
            linked && linked.chapter.sourceKey !== first.entry.sourceKey && hasSameText(first.opened, start);
        if (isRepeat && linked?.index === -1) {
            // The story's own address may show its first chapter.
            linked = { chapter: first.entry, index: chapters.indexOf(first.entry) };
        }
        // Where two entries gave one text, the queue finds out whether the site means it.
        first.entry.text = isRepeat && linked?.chapter !== first.entry ? undefined : wholeTextOf(first.opened);
    } else if (!isTextAtHand && !(linked && holdsText(start))) {
        throw first.failure ?? list.failure ?? new ImportError('no-text', 'The first chapter could not be found.');
    }

    const isPlaced = linked !== null && linked.index >= 0 && linked.index < chapters.length;
    if (linked && isPlaced) {
        chapters[linked.index]!.text ??= linked.chapter.text;
    }
    const isAllListed = list.isComplete && firstGap < 0;
    const isUnlisted = linked?.index === -1;
    const sample = first.opened ?? start;
    const indexByTitle = linked && !isAllListed ? (numberInTitle(linked.chapter.title) ?? 0) - 1 : 0;
    return {
        sourceUrl: sourceUrlOf(start, listPage, list),
        excerpt: excerptOf((chapters[0]?.text ?? sample.reading.content).text),
        chapters,
        linked: linked && {
            chapter: linked.chapter,
            index: isPlaced ? linked.index : null,
            leastIndex: isPlaced ? linked.index : Math.max(chapters.length, linked.index, indexByTitle),
            isAsked: true,
        },
        count: entries.length + (isUnlisted ? 1 : 0),
        isCountFinal: isAllListed && !isUnlisted,
        nextStep: isAllListed ? (list.isWhole ? 'done' : 'tail') : 'list',
        neighbourUrls: [],
        sample,
    };
}
