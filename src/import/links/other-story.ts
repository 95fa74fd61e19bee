import { findChapterLabel } from '../text/chapter-number';
import { comparable } from '../text/tidy-text';

const LONGEST_SKIP = 2;

/**
 * Whether two posts that follow each other on a blog are of different stories: each names another before its chapter
 * number, and the later one neither carries on the count nor starts a new one.
 */
export function areOfDifferentStories(earlier: string, later: string): boolean {
    const [from, to] = [findChapterLabel(earlier), findChapterLabel(later)];
    if (!from || !to || to.number <= 1 || Math.abs(to.number - from.number) <= LONGEST_SKIP) {
        return false;
    }
    const nameIn = (title: string, end: number) =>
        comparable(title.slice(0, end).replace(/\b(?:vol(?:ume)?|book|arc|v)[ .]*\d+|\d+/gi, ''));
    return nameIn(earlier, from.start) !== nameIn(later, to.start);
}
