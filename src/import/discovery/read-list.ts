import { ImportError } from '../import-error';
import { partUrl, sourceKeyOf } from '../links/source-key';
import { checkChapterCount } from '../page/limits';
import type { RuledPage } from '../sites/read-with-rules';
import { type Entry, numberInTitle, toEntry } from './entry';
import { entriesOf, lastListPage, type ListedEntry, nextListPage } from './list-page';
import type { Visit } from './read-chapter';
import { hasKind, isSiteFailure, orNull } from './refusal';

// More jumps than this, and the numbers in the titles do not count chapters.
const MOST_NUMBERING_GAPS = 10;

export type ChapterList = {
    /** In reading order, without the locked ones. */
    entries: Entry[];
    /** Every page of the list was read. */
    isComplete: boolean;
    /** No chapter can be found between or beyond the entries. */
    isWhole: boolean;
    failure: ImportError | null;
};

/** A link that is on several pages is in a box: "start reading" if it comes first, and otherwise "latest chapters". */
function withoutRepeats(entries: ListedEntry[]): ListedEntry[] {
    const places = new Map(entries.map(({ sourceKey }, index) => [sourceKey, index]));
    places.set(entries[0]?.sourceKey ?? '', 0);
    return entries.filter(({ sourceKey }, index) => places.get(sourceKey) === index);
}

function markNumberingGaps(entries: Entry[]): void {
    const numbers = entries.map(({ title }) => numberInTitle(title) ?? NaN);
    const afterJumps = entries.filter((_, index) => Math.floor(numbers[index]!) - Math.floor(numbers[index - 1]!) > 1);
    for (const entry of afterJumps.length <= MOST_NUMBERING_GAPS ? afterJumps : []) {
        entry.followsGap ??= 'numbering';
    }
}

async function unfold(
    entries: ListedEntry[],
    open: (url: string) => Promise<RuledPage | null>,
): Promise<ListedEntry[]> {
    const at = entries.findIndex(({ foldUrl }) => foldUrl);
    const below = entries[at];
    if (!below) {
        return entries;
    }
    const opened = await open(below.foldUrl!);
    const known = new Set(entries.map(({ sourceKey }) => sourceKey));
    const hidden = (opened ? entriesOf(opened) : []).filter(({ sourceKey }) => !known.has(sourceKey));
    checkChapterCount(entries.length + hidden.length);
    const unfolded = { ...below, foldUrl: undefined, followsGap: hidden.length > 0 ? undefined : below.followsGap };
    return unfold([...entries.slice(0, at), ...hidden, unfolded, ...entries.slice(at + 1)], open);
}

function listParts({ url, reading }: RuledPage): ChapterList {
    checkChapterCount(reading.parts.length);
    const entries = reading.parts.map((part, index) => ({ ...toEntry(part.title, partUrl(url, index)), text: part }));
    return { entries, isComplete: true, isWhole: true, failure: null };
}

/**
 * Reads a list from its first page, in at most `budget` more requests. Where those cannot cover a newest-first list,
 * they go to its last page, which holds chapter 1.
 */
export async function readList(first: RuledPage, { reader, errand }: Visit, budget = Infinity): Promise<ChapterList> {
    if (first.reading.kind === 'single-page') {
        return listParts(first);
    }
    const { listedNewestFirst } = first.reading;
    const last = lastListPage(first);
    const skipsToLast = listedNewestFirst && last !== null && last.distance > budget;
    const pages = [entriesOf(first)];
    const seen = new Set([sourceKeyOf(first.url), ...pages[0]!.map(({ sourceKey }) => sourceKey)]);
    let next = skipsToLast ? last.url : nextListPage(first);
    let failure: ImportError | null = null;

    for (; next && budget > 0 && !failure; budget--) {
        const isPromised = pages.length <= (last?.distance ?? 0) && last?.distance !== 1;
        try {
            const opened: RuledPage = await reader.open({ url: next }, errand, first.rule);
            const entries = entriesOf(opened);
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
        return budget-- > 0 ? orNull(reader.open({ url }, errand, first.rule), errand.signal) : null;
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
    return { entries, isComplete, isWhole: isComplete && (isTrusted || listed.at(-1)?.isLocked === true), failure };
}
