import { ImportError } from '../import-error';
import { partUrl, sourceKeyOf } from '../links/source-key';
import { checkChapterCount } from '../page/limits';
import type { ListedChapter } from '../page/page-reading';
import type { RuledPage } from '../sites/read-with-rules';
import { type Entry, numberInTitle, toEntry } from './entry';
import { entriesOf, entriesOfLaterPage, lastListPage, nextListPage } from './list-page';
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
    for (const { url } of reading.chapters.every(isVolume) ? reading.chapters.slice(0, Math.max(1, budget)) : []) {
        const opened = await orNull(visit.reader.open({ url }, visit.errand), visit.errand.signal);
        if (opened?.reading.kind !== 'contents' || opened.reading.chapters.every(isVolume)) {
            break;
        }
        lists.push(await readList(opened, visit, budget === Infinity ? budget : 0));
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
export async function readList(first: RuledPage, visit: Visit, budget = Infinity): Promise<ChapterList> {
    if (first.reading.kind === 'single-page') {
        return listParts(first);
    }
    const volumes = await readVolumes(first, visit, budget);
    if (volumes) {
        return volumes;
    }
    const { reader, errand } = visit;
    const context = { rule: first.rule, expectsList: true };
    const { listedNewestFirst } = first.reading;
    const last = lastListPage(first);
    const skipsToLast = listedNewestFirst && last !== null && last.distance > budget;
    const pages = [entriesOf(first)];
    checkChapterCount((last?.distance ?? 0) * pages[0]!.length);
    const seen = new Set([sourceKeyOf(first.url), ...pages[0]!.map(({ sourceKey }) => sourceKey)]);
    let next = skipsToLast ? last.url : nextListPage(first);
    let failure: ImportError | null = null;

    for (; next && budget > 0 && !failure; budget--) {
        const isPromised = pages.length <= (last?.distance ?? 0) && last?.distance !== 1;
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
