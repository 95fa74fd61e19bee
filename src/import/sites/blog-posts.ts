import { areOfDifferentStories } from '../links/other-story';
import { folderOf, isSameSite, pathOf } from '../page/addresses';
import { textOf } from '../page/dom';
import type { PageReading } from '../page/page-reading';
import { findChapterLabel } from '../text/chapter-number';
import type { SitePage } from './site-page';

export const BLOG_NOTICE =
    /^\W*(?:(?:an?|quick|brief|short|small|important|schedule|status|site|blog|patreon|release)\s+)*(?:announcements?|hiatus|updates?|notice|news|no chapter|delay(?:ed)?|fan ?art|poll|q ?& ?a)\b/i;
const THEME_LABEL = /^\W*(?:(?:next|previous)(?: post)?\W*)*/i;
const LONGEST_ANNOUNCEMENT_WORDS = 200;

/**
 * A theme's links lead to the neighbouring posts, which need not be chapters. So where the author has written
 * links into the post, only those count: a chapter with a previous link and no next link is the last.
 */
export function preferWrittenLinks(page: SitePage, bodies: string[]): Partial<PageReading> | undefined {
    const links = bodies
        .flatMap((body) => page.all(`${body} a[href]`))
        .filter(({ attribs }) => !/next|prev/.test(attribs.rel ?? ''));
    const find = (label: RegExp) => page.resolve(links.find((link) => label.test(textOf(link)))?.attribs.href) ?? null;
    const nextUrl = find(/^\W*next(?: chapter)?\W*$/i);
    const previousUrl = find(/^\W*(?:prev(?:ious)?(?: chapter)?|last chapter)\W*$/i);
    return nextUrl || previousUrl ? { nextUrl, previousUrl } : undefined;
}

/** Translators often post a few lines for each release, with a link to the page that holds the chapter. */
export function findAnnouncedChapter({ chapterTitle, wordCount, kind }: PageReading, page: SitePage) {
    const number = findChapterLabel(chapterTitle ?? '')?.number;
    if (number === undefined || wordCount > LONGEST_ANNOUNCEMENT_WORDS || kind === 'contents') {
        return undefined;
    }
    const urls = page.all(':is(.entry-content, .post-content, .post-body) a[href]').flatMap((link) => {
        const [label, url] = [textOf(link), page.resolve(link.attribs.href)];
        const isElsewhere = url && isSameSite(url, page.url.href) && !folderOf(url).startsWith(folderOf(page.url.href));
        const named = url && (findChapterLabel(label) ?? findChapterLabel(pathOf(url)));
        return isElsewhere && named && named.number === number && !/next|prev|part/i.test(label) ? [url] : [];
    });
    return urls.find((url) => !/\.(?:jpe?g|png|gif|webp|pdf|epub)$/i.test(url));
}

/** On a blog that mixes several stories, the post's category is its story's list. */
export function findOwnCategory(page: SitePage): string | undefined {
    const titleAt = (rel: string) => page.text(`a[rel=${rel}]`)?.replace(THEME_LABEL, '') ?? '';
    const own = page.text('title') ?? '';
    const isMixed = areOfDifferentStories(own, titleAt('next')) || areOfDifferentStories(titleAt('prev'), own);
    return isMixed && page.all('a[rel~=category]').length === 1 ? page.link('a[rel~=category]') : undefined;
}
