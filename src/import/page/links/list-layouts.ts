import type { ListedChapter } from '../page-reading';
import { titleNumber, volumeNumber } from './list-numbers';

/** An author who moves one chapter breaks the count in this many places at most. */
const BREAKS_OF_ONE_MOVE = 3;

/** Turns round volumes that are listed newest first although each one's chapters run forwards. */
export function withVolumesInOrder(chapters: ListedChapter[]): ListedChapter[] {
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
    const runsBackwards = volumes.slice(1).every((volume, at) => {
        const above = volumes[at]!;
        return volume.high + 1 === above.low || volumeNumber(volume.chapters[0]!) < volumeNumber(above.chapters[0]!);
    });
    return runsBackwards ? volumes.reverse().flatMap((volume) => volume.chapters) : chapters;
}

/**
 * Sorts a list that is set in columns or sorted as text (1, 10, 11, 2), where its numbers leave no doubt: each occurs
 * once and hardly any is missing. An entry with no number stays after the one that it followed. Null for other lists.
 */
export function unshuffled(chapters: ListedChapter[], numbers: number[]): ListedChapter[] | null {
    const known = numbers.filter((number) => !Number.isNaN(number));
    const breaks = known.filter((number, at) => Math.abs(number - known[at - 1]!) > 1).length;
    const turns = known.filter((number, at) => (number - known[at - 1]!) * (known[at + 1]! - number) < 0).length;
    const isSortedAsText = known.every((number, at) => at === 0 || `${number}` > `${known[at - 1]}`);
    if (turns === 0 || (breaks <= BREAKS_OF_ONE_MOVE && !isSortedAsText) || known.length * 1.25 < numbers.length) {
        return null;
    }
    const sorted = [...known].sort((one, other) => one - other);
    if (new Set(known).size < known.length || sorted.at(-1)! - sorted[0]! > known.length * 1.1) {
        return null;
    }
    let place = sorted[0]! - 1;
    return chapters
        .map((chapter, at) => ({ chapter, place: (place = Number.isNaN(numbers[at]) ? place : numbers[at]!) }))
        .sort((one, other) => one.place - other.place)
        .map(({ chapter }) => chapter);
}
