import { parentFolderOf } from '../links/folders';
import { areOfDifferentStories } from '../links/other-story';
import { isSamePage, sourceKeyOf } from '../links/source-key';
import { isSameSite } from '../page/addresses';
import { volumeNumber } from '../page/links/list-numbers';
import { isPositional } from '../sites/site-rules';
import { differingNumber, likelyFirstPage } from './address-numbers';
import { hasSameText, linksOf, openChapter, type Visit } from './chapter-page';
import { type Entry, numberInTitle, toEntry } from './entry';
import { tellNamesApart } from './page-names';
import { type ReadChapter, readChapter } from './read-chapter';
import { hasKind, orNull, RefusedPage } from './refusal';
import type { ChapterLinks } from './site-reader';

const MOST_LOCKED_CHAPTERS = 4;
const MOST_SKIPPED_PAGES = 12;
const LONGEST_PLACEHOLDER_WORDS = 80;
const PLACEHOLDER =
    /coming soon|check back|caught up|stay tuned|no more chapters|reached the (?:latest|last|newest) |not (?:yet )?(?:out|available|released|published|posted|written)/i;

export type Direction = 'next' | 'previous';

const OPPOSITE = { next: 'previous', previous: 'next' } as const;

/**
 * What lies along a link: a new chapter, or the key of a known one. `locked` are the chapters in between that could
 * not be read, nearest first.
 */
export type Step = { locked: Entry[] } & (
    { chapter: ReadChapter; knownKey?: never } | { chapter?: never; knownKey: string }
);

export function entryOf({ title, url, text }: ReadChapter): Entry {
    return { ...toEntry(title, url), text };
}

export async function linksAt(url: string, visit: Visit): Promise<ChapterLinks> {
    return visit.reader.linksSeen.get(sourceKeyOf(url)) ?? readChapter(url, visit);
}

/** The last chapter's next link may lead round to the first. */
function wrapsAround(earlier: string, later: string): boolean {
    const [from = 0, to = 0] = differingNumber(earlier, later)?.values ?? [];
    return to <= 1 && from > to;
}

/** What a site shows where the next chapter will be. */
function isPlaceholder({ title, text, next }: ReadChapter): boolean {
    return !next && text.wordCount < LONGEST_PLACEHOLDER_WORDS && PLACEHOLDER.test(`${title} ${text.text}`);
}

/** A site that answers any address with one page gives the same title and links again, or the very same text. */
async function isSamePageAgain(from: ChapterLinks, to: ReadChapter, direction: Direction, visit: Visit) {
    const back = OPPOSITE[direction];
    if (to.title === from.title && from[back] !== null && to[back] === from[back]) {
        return true;
    }
    if (to.sample !== from.sample) {
        return false;
    }
    const [one, other] = [await openChapter(from.url, visit), to.firstPage];
    return hasSameText(one, other) && (to.title === from.title || one.page.html === other.page.html);
}

/** A chapter with no name of its own takes the story's, until it can be numbered. */
function titleBeside({ title, names = [] }: ChapterLinks, neighbour: ChapterLinks): string {
    const { chapter, story } = tellNamesApart(names, neighbour.names ?? names);
    return title || (chapter ?? story ?? '');
}

/** Whether a chapter that the list leaves out is plainly the one after `before`, and not a sequel or a blog post. */
export function carriesOn(before: ChapterLinks, after: ChapterLinks): boolean {
    const [from, to] = [numberInTitle(before.title), numberInTitle(after.title)];
    const isNextVolume = volumeNumber(after) === volumeNumber(before) + 1;
    const isSameFolder = parentFolderOf(after.url) === parentFolderOf(before.url) && parentFolderOf(after.url) !== '/';
    const [place = NaN, nextPlace = NaN] =
        differingNumber(sourceKeyOf(before.url), sourceKeyOf(after.url))?.values ?? [];
    return (
        isSameFolder ||
        isNextVolume ||
        (isPositional(after.url) && nextPlace === place + 1) ||
        (from !== null && to !== null && to > from)
    );
}

/** A previous link may lead to the last page of a chapter that has several. */
async function readFromFirstPage(url: string, visit: Visit): Promise<ReadChapter> {
    const start = likelyFirstPage(url);
    const whole = start ? await orNull(readChapter(start, visit), visit.errand.signal) : null;
    return whole?.pageKeys.includes(sourceKeyOf(url)) ? whole : readChapter(url, visit);
}

/** A link that was set by hand may jump a chapter, which the page that it leads to still links back to. */
async function findSkipped(
    from: ChapterLinks,
    to: ChapterLinks,
    back: Direction,
    findKnown: (url: string) => string | undefined,
    visit: Visit,
): Promise<ReadChapter | null> {
    const [start = NaN, end = NaN] = [from, to].map(({ title }) => numberInTitle(title) ?? NaN);
    const url = to[back];
    if (
        Math.abs(end - start) !== 2 ||
        !url ||
        findKnown(url) ||
        isSamePage(url, from.url) ||
        !isSameSite(url, to.url)
    ) {
        return null;
    }
    const between = await orNull(readChapter(url, visit), visit.errand.signal);
    return between && numberInTitle(between.title) === (start + end) / 2 ? between : null;
}

/** Null at the story's end. It throws where the story goes on but cannot be followed. */
export async function followLink(
    from: ChapterLinks,
    direction: Direction,
    findKnown: (url: string) => string | undefined,
    visit: Visit,
): Promise<Step | null> {
    const locked: Entry[] = [];
    let refusal: unknown;
    for (
        let links = from, skipped = 0;
        skipped <= MOST_SKIPPED_PAGES && locked.length <= MOST_LOCKED_CHAPTERS;
        skipped++
    ) {
        const url = links[direction];
        if (!url || (direction === 'next' ? wrapsAround(links.url, url) : wrapsAround(url, links.url))) {
            break;
        }
        let knownKey = findKnown(url);
        if (knownKey) {
            return { locked, knownKey };
        }
        if (!isSameSite(url, links.url) || locked.some((entry) => isSamePage(entry.url, url))) {
            break;
        }
        try {
            const chapter = await (direction === 'next' ? readChapter : readFromFirstPage)(url, visit);
            if (isPlaceholder(chapter) || (await isSamePageAgain(links, chapter, direction, visit))) {
                break;
            }
            knownKey = findKnown(chapter.url);
            if (knownKey) {
                return { locked, knownKey };
            }
            const [earlier, later] = direction === 'next' ? [from, chapter] : [chapter, from];
            if (!chapter.isAside && !areOfDifferentStories(earlier.postTitle ?? '', later.postTitle ?? '')) {
                const missed = await findSkipped(links, chapter, OPPOSITE[direction], findKnown, visit);
                return { locked, chapter: missed ?? { ...chapter, title: titleBeside(chapter, from) } };
            }
            links = chapter;
        } catch (error) {
            if (hasKind(error, 'not-found')) {
                break;
            }
            if (!(error instanceof RefusedPage) || hasKind(error, 'challenge')) {
                throw error;
            }
            if (error.opened.reading.kind === 'contents') {
                break;
            }
            links = linksOf(error.opened);
            if (error.kind !== 'no-text') {
                refusal ??= error;
                locked.push(toEntry(links.title, url));
            }
        }
    }
    if (refusal) {
        throw refusal;
    }
    return null;
}
