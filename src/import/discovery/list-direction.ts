import { isSamePage } from '../links/source-key';
import type { RuledPage } from '../sites/read-with-rules';
import { numberInTitle } from './entry';
import { linksOf, openChapter, type Visit } from './read-chapter';
import { type ChapterList, readList } from './read-list';
import { orNull } from './refusal';

/** A gap stays between the same two entries, and unread pages now come before the first. */
export function turnedRound(list: ChapterList): ChapterList {
    const endGap = list.isComplete ? undefined : ('unread-pages' as const);
    const entries = list.entries.map((entry, at) => {
        const after = list.entries[at + 1];
        return { ...entry, followsGap: after ? after.followsGap : endGap };
    });
    return { ...list, entries: entries.reverse() };
}

/** Reads a list in reading order. Where no number shows which way it runs, the links of its first chapter do. */
export async function readListInOrder(listPage: RuledPage, visit: Visit, budget?: number): Promise<ChapterList> {
    const list = await readList(listPage, visit, budget);
    const [first, second] = list.entries;
    const numbered = list.entries.filter(({ title }) => numberInTitle(title) !== null);
    if (!first || !second || first.text || first.followsGap || numbered.length * 2 > list.entries.length) {
        return list;
    }
    const opened = listPage.rule?.isListWhole ? null : await orNull(openChapter(first.url, visit), visit.errand.signal);
    const previous = opened && linksOf(opened).previous;
    return previous && isSamePage(previous, second.url) ? turnedRound(list) : list;
}
