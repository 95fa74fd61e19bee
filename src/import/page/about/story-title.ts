import { findChapterLabel } from '../../text/chapter-number';
import { comparable } from '../../text/tidy-text';
import { folderOf, pathOf, resolveUrl } from '../addresses';
import { textOf } from '../dom';
import type { Line } from '../layout/layout';
import { LINK_WORDS, linkWords } from '../links/link-words';
import { hintedText, type Page } from '../page';
import {
    isChapterName,
    isSiteName,
    isTitleLine,
    NOT_A_TITLE_LINK,
    titleMatcher,
    titleParts,
    withoutSalesWords,
} from './title-parts';
import { findTwoLineTitle } from './two-line-title';

const STORY_META = ['og:novel:book_name', 'og:novel:novel_name', 'og:novel:name'];
const PART_NUMBER = / (?:[([]?(?:part|pt\.?) (?:\d+|[IVX]+)\b|\(\d+\/[\d?]+\)).*/i;
const DIVISION = /^(?:book|vol(?:ume)?|arc|part|season|act|bonus|side|extra|special)\b/i;
const SHELVED = /^([^|｜_＜]+?) ?＜[^＞]+＞$/;
const INDEX_HEADING = /^(?:chapter index|table of contents) (?:for|of) (.+?)(?: by \S+)?$/i;

/** A link back to the story is named after it, and so is a piece of the page's `title`. */
function linkedTitle(page: Page, written: string[]): string | undefined {
    const isInTitle = titleMatcher(page);
    const folder = folderOf(page.url);
    // The last piece is the site's name, unless all before it is the chapter's.
    const endsWithSite = written.length > 1 && !written.slice(0, -1).every(isChapterName);
    const parts = (
        endsWithSite && (written.length > 2 || !isChapterName(written[1]!)) ? written.slice(0, -1) : written
    ).map(comparable);
    const named = page.layout.links.filter(({ text }) => isInTitle(text));
    const rated = named.flatMap(({ text, href }) => {
        const url = !isChapterName(text) && !isSiteName(page, text) && resolveUrl(href, page.base);
        if (!url || pathOf(url) === '' || pathOf(url) === pathOf(page.url) || NOT_A_TITLE_LINK.test(url)) {
            return [];
        }
        const own = comparable(text);
        const isAbove = folder.startsWith(folderOf(url));
        const opensPart = parts.some(
            (part) => own.startsWith(part) || (part.startsWith(own) && (isAbove || own.length * 3 > part.length)),
        );
        const fit = parts.includes(own) ? 2 : opensPart ? 1 : 0;
        const isStoryPage = isAbove && folderOf(url).length > 8;
        return fit > 0 || isStoryPage ? [{ text, score: fit + (isAbove ? 1 : 0) + Math.min(own.length, 30) / 20 }] : [];
    });
    return rated.sort((a, b) => b.score - a.score)[0]?.text.split(' | ')[0];
}

/** In "Rain - Salt Road", where both are headings, the one that stands above the other is the story's. */
function upperHeading(headings: Line[], [first = '', second = '']: string[]): string | undefined {
    const placeOf = (part: string) => headings.findIndex(({ text }) => comparable(text) === comparable(part));
    const upper = placeOf(second);
    return upper >= 0 && upper < placeOf(first) && !isChapterName(second) ? headings[upper]!.text : undefined;
}

/** "Salt Road by Wren" loses its byline only where the page links to Wren, or "Death by Water" would too. */
function withoutByline({ layout }: Page, part: string): string {
    const [, title, writer] = /^(.+) by (.+?)(?: at \S+| on \S+)?$/.exec(part) ?? [];
    const isCredited = (line: Line) => line.text === `by ${writer}`;
    const isNamed =
        title &&
        (layout.links.some(({ text }) => text === writer) ||
            layout.lines.some((line) => isCredited(line) || (isTitleLine(line) && line.text === title)));
    return isNamed ? title : part;
}

function opensWithStory(text: string, story: string | undefined): boolean {
    return text.slice(0, findChapterLabel(text)?.start ?? 0) === story;
}

function isBlog({ meta }: Page): boolean {
    return meta.has('article:published_time') || /wordpress|blogger|ghost/i.test(meta.get('generator') ?? '');
}

/** `pageIs` says whether the page is one chapter of the story or stands for all of it. */
export function findStoryTitle(page: Page, pageIs: 'chapter' | 'story', hasNeighbours = false): string | null {
    const chapterName = pageIs === 'chapter' ? findTwoLineTitle(page)?.name : undefined;
    const isChapters = (text: string) => chapterName !== undefined && comparable(text) === comparable(chapterName);
    const written = titleParts(page)
        .filter((part) => !isChapters(part))
        .map((part) => withoutByline(page, part));
    const headings = page.layout.lines.filter(isTitleLine);
    // A page that leads to no other is a whole story, and the brackets after its name hold the site's section.
    const shelved = hasNeighbours || written.some(isChapterName) ? undefined : SHELVED.exec(page.title)?.[1];
    const stated =
        hintedText(page, 'storyTitle') ??
        STORY_META.map((name) => page.meta.get(name)).find(Boolean) ??
        shelved ??
        (pageIs === 'chapter'
            ? (linkedTitle(page, written) ??
              (isSiteName(page, written[1] ?? '') || written.length < 2 ? undefined : upperHeading(headings, written)))
            : headings.map(({ text }) => INDEX_HEADING.exec(text)?.[1]).find(Boolean));
    if (stated) {
        return stated;
    }

    const isStory = (text: string) =>
        text !== '' &&
        !isChapters(text) &&
        !isSiteName(page, text) &&
        !isChapterName(text) &&
        !LINK_WORDS.contents.test(linkWords(text));
    // "The Tale Chapter 3: The Toll" names the story before the chapter.
    const isNumberedByPart = pageIs === 'chapter' && !written.some(isChapterName);
    const [part] = written
        .map((text) => (isNumberedByPart ? text.replace(PART_NUMBER, '') : text))
        .map((text) => text.slice(0, findChapterLabel(text)?.start).replace(/[\s,:–—-]+$/, ''))
        .filter(isStory);
    // "The Tale Chapter 3" names a story, and "Book 2 Chapter 3" or "The Toll – Chapter 3" does not.
    const namesStory = !DIVISION.test(part ?? '') && written.some((text) => opensWithStory(text, part));
    const namesOnlyPost =
        !namesStory &&
        (hasNeighbours || written[0] === titleParts(page)[0]) &&
        (part === written[0] || (part !== written.at(-1) && /[–—]/.test(page.title)));
    if (
        pageIs === 'chapter' &&
        written.length > 1 &&
        isBlog(page) &&
        namesOnlyPost &&
        (written.length === 2 || isChapterName(written[0]!))
    ) {
        return written.at(-1)!;
    }
    const [h1] = headings
        .flatMap(({ box: { element } }) => (element?.name === 'h1' ? [element] : []))
        .slice(0, 1)
        .map(textOf);
    if (!part) {
        return (
            written.find((text) => isSiteName(page, text)) ??
            page.meta.get('og:site_name') ??
            (h1 && isStory(h1) ? h1 : null)
        );
    }
    // In "North - Tale - Site", a heading of "North" between Previous and Next links is the chapter's.
    const [first = '', second = ''] = written;
    if (
        hasNeighbours &&
        written.length > 2 &&
        comparable(first) === comparable(h1 ?? '') &&
        !written.some(isChapterName) &&
        (isStory(second) || isSiteName(page, second)) &&
        !/^page \d/i.test(second)
    ) {
        return second;
    }
    // The page's own heading is the same title without the words added for search engines.
    const shown = withoutSalesWords(h1?.split(' | ')[0] ?? '');
    const [heading, whole] = [comparable(shown), comparable(part)];
    // The writer's or the site's name may come first, but so does a serial's before its chapter's.
    const isAlone = !hasNeighbours && written.length === 1 && !findChapterLabel(page.title);
    const agrees = heading.startsWith(whole) || whole.startsWith(heading) || (isAlone && whole.endsWith(heading));
    return isStory(shown) && !(isNumberedByPart && PART_NUMBER.test(shown)) && agrees && titleMatcher(page)(shown)
        ? shown
        : part;
}
