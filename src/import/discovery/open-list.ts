import { ImportError } from '../import-error';
import { isBeneath, parentFolderOf } from '../links/folders';
import { isSamePage } from '../links/source-key';
import type { RuledPage } from '../sites/read-with-rules';
import { identifyChapter } from '../sites/site-rules';
import { type Entry, findEntry, numberInTitle, toEntry } from './entry';
import { readListInOrder } from './list-direction';
import { entryOfPage, type FoundChapters, openChain } from './open-chain';
import { excerptOf } from './opening';
import { holdsText, linksOf, mayBeBlurb, openChapter, type Visit, wholeTextOf } from './read-chapter';
import type { ChapterList } from './read-list';
import { isSiteFailure } from './refusal';

const MOST_UNREADABLE_OPENERS = 3;

/** The page that the link led to, if that is a chapter: a landing page's blurb reads like one too. */
function findLinked(start: RuledPage, list: ChapterList): { chapter: Entry; index: number } | null {
    const here = entryOfPage(start);
    const index = findEntry(list.entries, here, list.isComplete && holdsText(start));
    if (index >= 0) {
        const entry = list.entries[index]!;
        const text = holdsText(start) && isSamePage(entry.url, here.url) ? here.text : undefined;
        return { chapter: { ...entry, text }, index };
    }
    const isOnUnreadPage = !list.isComplete && parentFolderOf(start.url) === parentFolderOf(list.entries[0]!.url);
    const looksLikeChapter = !mayBeBlurb(start) || isOnUnreadPage || identifyChapter(start.page.url) !== null;
    const isAbove = isBeneath(list.entries[0]!.url, start.url) || start.rule?.storyUrl?.(start.page) === start.url;
    return holdsText(start) && looksLikeChapter && !isAbove && !list.isWhole ? { chapter: here, index } : null;
}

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

/** A box of latest chapters looks like a list, but its first chapter has a previous one. */
function startsMidStory(first: RuledPage, listPage: RuledPage, list: ChapterList): boolean {
    const { previous } = linksOf(first);
    const isSuspect = holdsText(listPage) || (numberInTitle(list.entries[0]!.title) ?? 0) > 1;
    const isElsewhere = (url: string) =>
        !isSamePage(url, listPage.url) && findEntry(list.entries, toEntry('', url)) < 0;
    return !listPage.rule?.isListWhole && isSuspect && previous !== null && isElsewhere(previous);
}

/** Where later checks begin. A list that is on every chapter's page is read from the first. */
function sourceUrlOf(start: RuledPage, listPage: RuledPage, { entries }: ChapterList): string {
    const byRule = listPage.rule?.storyUrl?.(listPage.page) ?? start.rule?.storyUrl?.(start.page);
    return byRule ?? (listPage.reading.kind === 'chapter' ? entries[0]!.url : listPage.url);
}

/** Opens a story from its list. `budget` requests may go to further pages of the list, besides the one for chapter 1. */
export async function openList(
    start: RuledPage,
    listPage: RuledPage,
    visit: Visit,
    budget: number,
    onFirstChapter: () => void,
): Promise<FoundChapters> {
    let list = await readListInOrder(listPage, visit, budget);
    if (list.entries[0]?.followsGap && !holdsText(start)) {
        list = await readListInOrder(listPage, visit);
    }
    const { entries } = list;
    if (entries.length === 0) {
        throw new ImportError('paywall', 'Every chapter in the list is locked.');
    }
    const firstGap = entries.findIndex(({ followsGap }) => followsGap);
    const chapters = firstGap < 0 ? entries : entries.slice(0, firstGap);
    const linked = listPage.reading.kind === 'single-page' ? null : findLinked(start, list);

    onFirstChapter();
    const isTextAtHand = chapters[0]?.text !== undefined;
    const first = isTextAtHand
        ? { failure: undefined }
        : await openFirstReadable(chapters, visit, linked ? 1 : MOST_UNREADABLE_OPENERS);
    if (first.opened && startsMidStory(first.opened, listPage, list)) {
        const firstUrl = start.reading.firstChapterUrl ?? listPage.reading.firstChapterUrl;
        const chain = await openChain(linked && holdsText(start) ? start : first.opened, firstUrl, visit, 0);
        return { ...chain, linked: chain.linked && { ...chain.linked, isAsked: linked !== null } };
    }
    if (first.opened) {
        first.entry.text = wholeTextOf(first.opened);
    } else if (!isTextAtHand && !(linked && holdsText(start))) {
        throw first.failure ?? list.failure ?? new ImportError('no-text', 'The first chapter could not be found.');
    }

    const isPlaced = linked !== null && linked.index >= 0 && linked.index < chapters.length;
    if (isPlaced) {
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
