import { findChapterLabel } from '../../text/chapter-number';
import { pathOf, placeOf } from '../addresses';
import { checkChapterCount } from '../limits';
import type { ListedChapter } from '../page-reading';

export type ChapterList = { chapters: ListedChapter[]; listedNewestFirst: boolean };

const LONGEST_LATEST_BOX = 30;

function titleNumber({ title }: ListedChapter): number {
    return findChapterLabel(title)?.number ?? parseFloat(/^#?(\d+)/.exec(title)?.[1] ?? '');
}

/** A post's date, else the last number in its address, which on most sites is an id that only grows. */
function addressNumber({ url }: ListedChapter): number {
    const date = /\/(\d{4})\/(\d\d)\/(?:(\d\d)\/)?/.exec(url);
    const digits = date ? `${date[1]}${date[2]}${date[3] ?? '00'}` : (/#\D*(\d+)$/.exec(url)?.[1] ?? '');
    return parseFloat(
        digits || (pathOf(url).match(/\d+/g) ?? []).reverse().sort((a, b) => b.length - a.length)[0] || '',
    );
}

/** Above zero where more steps go up than down. Counting steps is safe where each volume starts again from 1. */
function trend(numbers: number[]): number {
    const known = numbers.filter((number) => !Number.isNaN(number));
    return known.reduce((sum, number, index) => sum + Math.sign(number - (known[index - 1] ?? number)), 0);
}

function lastNumber({ url }: ListedChapter): number {
    return parseFloat(pathOf(url).match(/\d+/g)?.at(-1) ?? '');
}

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

/** Turns round volumes that are listed newest first although each one's chapters run forwards. */
function withVolumesInOrder(chapters: ListedChapter[]): ListedChapter[] {
    const volumes: { low: number; high: number; chapters: ListedChapter[] }[] = [];
    for (const chapter of chapters) {
        const [number, volume] = [titleNumber(chapter), volumes.at(-1)];
        if (!volume || number < volume.high) {
            volumes.push({ low: number, high: number, chapters: [chapter] });
        } else {
            volume.chapters.push(chapter);
            volume.high = Number.isNaN(number) ? volume.high : number;
        }
    }
    const runsBackwards = volumes.every(({ high }, index) => index === 0 || high + 1 === volumes[index - 1]!.low);
    return runsBackwards ? volumes.reverse().flatMap((volume) => volume.chapters) : chapters;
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

export function inReadingOrder(listed: ListedChapter[]): ChapterList {
    checkChapterCount(listed.length);
    const numbers = listed.map(titleNumber);
    const latest = latestCount(numbers);
    const chapters = listed.slice(latest);
    const byTitle = trend(numbers.slice(latest));
    const isClear = Math.abs(byTitle) * 4 >= chapters.length;
    const direction = isClear
        ? byTitle
        : trend(chapters.map(addressNumber)) || byTitle || trend(chapters.map(lastNumber));
    // Ids need not grow with the story, so only a clear fall turns a list round.
    const listedNewestFirst = direction < 0 && (isClear || -direction * 2 >= chapters.length - 1);
    return { chapters: withVolumesInOrder(listedNewestFirst ? chapters.reverse() : chapters), listedNewestFirst };
}
