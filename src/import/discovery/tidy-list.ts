import { checkChapterCount } from '../page/limits';
import type { RuledPage } from '../sites/read-with-rules';
import { type Entry, numberInTitle } from './entry';
import { entriesOf, type ListedEntry } from './list-page';

// More jumps than this, and the numbers in the titles do not count chapters.
const MOST_NUMBERING_GAPS = 10;

/** A link that is on several pages is in a box: "start reading" if it comes first, and otherwise "latest chapters". */
export function withoutRepeats(entries: ListedEntry[]): ListedEntry[] {
    const places = new Map(entries.map(({ sourceKey }, index) => [sourceKey, index]));
    places.set(entries[0]?.sourceKey ?? '', 0);
    return entries.filter(({ sourceKey }, index) => places.get(sourceKey) === index);
}

/** Whether the pages of a list go back through the story, although the rows of each go forwards. */
export function countDown(pages: Entry[][]): boolean {
    const numberOf = (entry?: Entry) => numberInTitle(entry?.title ?? '') ?? NaN;
    return pages.slice(1).every((page, at) => numberOf(page.at(-1)) + 1 === numberOf(pages[at]![0]));
}

export function markNumberingGaps(entries: Entry[]): void {
    const numbers = entries.map(({ title }) => numberInTitle(title) ?? NaN);
    // One number that is out of line with both its neighbours is a slip of the pen.
    const isJump = (at: number) =>
        Math.floor(numbers[at]!) - Math.floor(numbers[at - 1]!) > 1 &&
        numbers[at]! - numbers[at - 2]! !== 2 &&
        numbers[at + 1]! - numbers[at - 1]! !== 2;
    const afterJumps = entries.filter((_, index) => isJump(index));
    for (const entry of afterJumps.length <= MOST_NUMBERING_GAPS ? afterJumps : []) {
        entry.followsGap ??= 'numbering';
    }
}

/** Fetches what each fold hides, where the fold says how. */
export async function unfold(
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
