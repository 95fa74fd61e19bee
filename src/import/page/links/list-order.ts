import { placeOf } from '../addresses';
import { checkChapterCount } from '../limits';
import type { ListedChapter } from '../page-reading';
import { unshuffled, withVolumesInOrder } from './list-layouts';
import { addressNumber, lastNumber, titleNumber, trend } from './list-numbers';

export type ChapterList = { chapters: ListedChapter[]; listedNewestFirst: boolean };

const LONGEST_LATEST_BOX = 30;

/** How many entries at the top are an unlabelled "latest chapters" box, above a list that starts from the beginning. */
function latestCount(numbers: number[]): number {
    let count = 1;
    while (count < numbers.length && numbers[count - 1]! - numbers[count]! === 1) {
        count += 1;
    }
    const rest = numbers.slice(count);
    const isBox = count <= LONGEST_LATEST_BOX && trend(rest) > 1 && numbers[count - 1]! > rest[0]! + 2;
    return isBox && rest.every((number) => !(number >= numbers[count - 1]!)) ? count : 0;
}

/**
 * Keeps each chapter once. Within a row the first link has the title. A box of the latest chapters may stand above or
 * below the list, so whichever of the first and last mentions leave the steadier order are kept.
 */
export function listedOnce(listed: ListedChapter[]): ListedChapter[] {
    const rows = listed
        .map((chapter) => ({ chapter, place: placeOf(chapter.url) }))
        .filter(({ place }, index, all) => place !== all[index - 1]?.place);
    const firstMentions = (order: typeof rows) => {
        const seen = new Set<string>();
        return order.filter(({ place }) => !seen.has(place) && seen.add(place)).map(({ chapter }) => chapter);
    };
    const early = firstMentions(rows);
    if (early.length === rows.length) {
        return early;
    }
    const late = firstMentions([...rows].reverse()).reverse();
    const steadiness = (chapters: ListedChapter[]) =>
        Math.abs(trend(chapters.map(titleNumber))) + Math.abs(trend(chapters.map(addressNumber)));
    return steadiness(early) > steadiness(late) ? early : late;
}

/** Ids need not grow with the story, so only a clear fall counts. */
function fallsByAddress(chapters: ListedChapter[], byTitle: number): boolean {
    const direction = trend(chapters.map(addressNumber)) || byTitle || trend(chapters.map(lastNumber));
    return direction < 0 && -direction * 2 >= chapters.length - 1;
}

/** The titles' numbers say which way a list runs, else its dates, else its addresses. */
export function inReadingOrder(listed: ListedChapter[], byDate = () => 0): ChapterList {
    checkChapterCount(listed.length);
    const allNumbers = listed.map(titleNumber);
    const latest = latestCount(allNumbers);
    const [chapters, numbers] = [listed.slice(latest), allNumbers.slice(latest)];
    const byTitle = trend(numbers);
    const sorted = unshuffled(chapters, numbers);
    if (sorted) {
        return { chapters: sorted, listedNewestFirst: byTitle < 0 && numbers[0]! > numbers.at(-1)! };
    }
    const direction = Math.abs(byTitle) * 4 >= chapters.length ? byTitle : byDate();
    const listedNewestFirst = direction === 0 ? fallsByAddress(chapters, byTitle) : direction < 0;
    return { chapters: withVolumesInOrder(listedNewestFirst ? chapters.reverse() : chapters), listedNewestFirst };
}
