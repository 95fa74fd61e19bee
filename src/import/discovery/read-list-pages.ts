import { ImportError } from '../import-error';
import { sourceKeyOf } from '../links/source-key';
import { checkChapterCount } from '../page/limits';
import type { RuledPage } from '../sites/read-with-rules';
import type { Visit } from './chapter-page';
import type { Entry } from './entry';
import { entriesOf, entriesOfLaterPage } from './list-page';
import { furthestListPage, guessLastListPages, nextListPage } from './list-pager';
import { hasKind, isSiteFailure, orNull } from './refusal';
import { countDown, markNumberingGaps, unfold, withoutRepeats } from './tidy-list';

export type ChapterList = {
    /** In reading order, without the locked ones. */
    entries: Entry[];
    /** Every page of the list was read. */
    isComplete: boolean;
    /** No chapter can be found between or beyond the entries. */
    isWhole: boolean;
    failure: ImportError | null;
};

/**
 * Reads a list from its first page, in at most `budget` more requests. Where those cannot cover a newest-first list,
 * they go to its last page, which holds chapter 1.
 */
export async function readListPages(first: RuledPage, visit: Visit, budget: number): Promise<ChapterList> {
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
    const listed = await unfold(
        withoutRepeats((listedNewestFirst || countDown(pages) ? pages.reverse() : pages).flat()),
        async (url) => {
            return budget-- > 0 ? orNull(reader.open({ url }, errand, context), errand.signal) : null;
        },
    );
    checkChapterCount(listed.length);
    listed.forEach(({ sourceKey }) => reader.listedKeys.add(sourceKey));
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
