import { ImportError } from '../import-error';
import { partUrl, sourceKeyOf } from '../links/source-key';
import { checkChapterCount } from '../page/limits';
import type { ListedChapter } from '../page/page-reading';
import type { RuledPage } from '../sites/read-with-rules';
import { type Entry, numberInTitle, toEntry } from './entry';
import { orientList, runningAs } from './list-direction';
import { entriesOf, entriesOfLaterPage } from './list-page';
import { furthestListPage, guessLastListPages, nextListPage } from './list-pager';
import type { Visit } from './read-chapter';
import { hasKind, isSiteFailure, orNull } from './refusal';
import { markNumberingGaps, unfold, withoutRepeats } from './tidy-list';

const VOLUME_TITLE = /^(?:vol(?:ume)?|book|arc|season|tome|libro|band)\b|^(?:том |第.{1,6}[卷巻])/i;

export type ChapterList = {
    /** In reading order, without the locked ones. */
    entries: Entry[];
    /** Every page of the list was read. */
    isComplete: boolean;
    /** No chapter can be found between or beyond the entries. */
    isWhole: boolean;
    failure: ImportError | null;
};

function listParts({ url, reading }: RuledPage): ChapterList {
    checkChapterCount(reading.parts.length);
    const entries = reading.parts.map((part, index) => ({ ...toEntry(part.title, partUrl(url, index)), text: part }));
    return { entries, isComplete: true, isWhole: true, failure: null };
}

/** Some contents pages list only volumes, and each volume's page lists its chapters. Null for any other list. */
async function readVolumes({ reading }: RuledPage, visit: Visit, budget: number): Promise<ChapterList | null> {
    const isVolume = ({ title }: ListedChapter) => VOLUME_TITLE.test(title) && numberInTitle(title) === null;
    const lists: ChapterList[] = [];
    let first: RuledPage | undefined;
    for (const { url } of reading.chapters.every(isVolume) ? reading.chapters.slice(0, Math.max(1, budget)) : []) {
        const opened = await orNull(visit.reader.open({ url }, visit.errand), visit.errand.signal);
        if (opened?.reading.kind !== 'contents' || opened.reading.chapters.every(isVolume)) {
            break;
        }
        first ??= await orientList(opened, visit);
        const oriented = runningAs(opened, first.reading.listedNewestFirst);
        lists.push(await readPages(oriented, visit, budget === Infinity ? budget : 0));
        if (!lists.at(-1)!.isComplete) {
            break;
        }
    }
    if (lists.length === 0) {
        return null;
    }
    const isComplete = lists.length === reading.chapters.length && lists.at(-1)!.isComplete;
    const failure = isComplete ? null : new ImportError('unreachable', 'The list of one volume could not be read.');
    return { entries: withoutRepeats(lists.flatMap(({ entries }) => entries)), isComplete, isWhole: false, failure };
}

/**
 * Reads a list from its first page, in at most `budget` more requests. Where those cannot cover a newest-first list,
 * they go to its last page, which holds chapter 1.
 */
async function readPages(first: RuledPage, visit: Visit, budget: number): Promise<ChapterList> {
    const { reader, errand } = visit;
    const context = { rule: first.rule, expectsList: true };
    const { listedNewestFirst } = first.reading;
    const last = furthestListPage(first);
    const guesses = listedNewestFirst && budget < Infinity ? guessLastListPages(first) : [];
    const skipsToLast = (guesses[0]?.distance ?? 0) > Math.max(1, budget);
    const pages = [entriesOf(first)];
    checkChapterCount((last?.distance ?? 0) * pages[0]!.length);
    const seen = new Set([sourceKeyOf(first.url), ...pages[0]!.map(({ sourceKey }) => sourceKey)]);
    let next = skipsToLast ? guesses.shift()!.url : nextListPage(first);
    let failure: ImportError | null = null;

    for (; next && budget > 0 && !failure; budget--) {
        const isPromised = skipsToLast
            ? pages.length === 1
            : pages.length <= (last?.distance ?? 0) && last?.distance !== 1;
        try {
            const opened: RuledPage = await reader.open({ url: next }, errand, context);
            const entries = entriesOfLaterPage(opened, first);
            const countBefore = seen.size;
            entries.forEach(({ sourceKey }) => seen.add(sourceKey));
            if (seen.size === countBefore) {
                throw new ImportError('not-found', `Page ${pages.length + 1} of the chapter list came back empty.`);
            }
            pages.push(entries);
            next = nextListPage(opened);
        } catch (error) {
            if (!isSiteFailure(error, errand.signal)) {
                throw error;
            }
            if (skipsToLast && isPromised && guesses[0] && hasKind(error, 'not-found')) {
                next = guesses.shift()!.url;
                continue;
            }
            // Some pagers always offer a next page, so a missing one ends the list unless it was named by number.
            [failure, next] = hasKind(error, 'not-found') && !isPromised ? [null, null] : [error, next];
        }
        checkChapterCount(seen.size - 1);
    }

    if (skipsToLast && pages.length > 1) {
        pages[0]![0]!.followsGap = 'unread-pages';
    }
    const isComplete = next === null && !skipsToLast;
    const listed = await unfold(withoutRepeats((listedNewestFirst ? pages.reverse() : pages).flat()), async (url) => {
        return budget-- > 0 ? orNull(reader.open({ url }, errand, context), errand.signal) : null;
    });
    checkChapterCount(listed.length);
    const isTrusted = first.rule?.isListWhole === true;
    if (!isTrusted) {
        markNumberingGaps(listed);
    }
    const entries = listed.filter(({ isLocked }) => !isLocked);
    if (listedNewestFirst && next !== null && entries[0]) {
        entries[0].followsGap = 'unread-pages';
    }
    const isWhole =
        isComplete && !entries.some(({ followsGap }) => followsGap) && (isTrusted || listed.at(-1)?.isLocked === true);
    return { entries, isComplete, isWhole, failure };
}

/** Reads a list in reading order. `start` is the page that led to it, and `budget` the requests for its further pages. */
export async function readList(
    first: RuledPage,
    visit: Visit,
    { start, budget = Infinity }: { start?: RuledPage; budget?: number } = {},
): Promise<ChapterList> {
    if (first.reading.kind === 'single-page') {
        return listParts(first);
    }
    const volumes = await readVolumes(first, visit, budget);
    if (volumes) {
        return volumes;
    }
    const sentBefore = visit.reader.countRequests();
    const oriented = await orientList(first, visit, start);
    // Chapter 1 is outside the budget, and the first entry is chapter 1 unless earlier ones are on later pages.
    const isOffBudget = !oriented.reading.listedNewestFirst;
    const spent = Math.max(0, visit.reader.countRequests() - sentBefore - Number(isOffBudget));
    return readPages(oriented, visit, budget - spent);
}
