import { parentFolderOf } from '../../links/folders';
import { comparable } from '../../text/tidy-text';
import { folderOf, isSameSite, pathOf, resolveUrl } from '../addresses';
import type { Page } from '../page';
import { LINK_WORDS, linkWords } from './link-words';

const MOST_CONTENTS_URLS = 4;
const STORY_META = ['og:novel:read_url', 'og:novel:novel_url'];

export type StoryLinks = { contentsUrls: string[]; firstChapterUrl: string | null };

/** Where the page says its story's contents and first chapter are. */
export function findStoryLinks(page: Page, storyTitle: string | null): StoryLinks {
    const title = comparable(storyTitle ?? '');
    const folder = folderOf(page.url);
    const scores = new Map<string, number>();
    let firstChapterUrl: string | null = null;

    // A bare "First" may also belong to a pager.
    const isBeside = (href: string) => {
        const url = resolveUrl(href, page.base);
        return url !== null && !/[?#]|\/page\b/.test(url) && parentFolderOf(url) === parentFolderOf(page.url);
    };
    const offer = (href: string | undefined, score: number) => {
        const url = resolveUrl(href, page.base)?.replace(/#.*/, '');
        if (url && isSameSite(url, page.url) && pathOf(url) !== pathOf(page.url)) {
            const isAbove = pathOf(url) !== '' && folder.startsWith(folderOf(url));
            scores.set(url, Math.max(scores.get(url) ?? 0, score + (isAbove ? 1 : 0) - (pathOf(url) === '' ? 3 : 0)));
        }
    };
    for (const { href, text } of page.layout.links) {
        const words = text && text.length < 40 ? linkWords(text) : '';
        if (LINK_WORDS.contents.test(words) && !/chapter[-/]\d/.test(href)) {
            offer(href, 4);
        } else if (LINK_WORDS.first.test(words) || (words === 'first' && isBeside(href))) {
            firstChapterUrl ??= resolveUrl(href, page.base);
        } else if (/\/(?:table-of-contents|toc|contents|navigate)\/?$/.test(href)) {
            offer(href, 3.5);
        } else if (/\/(?:chapters|chapter-list|catalog)\/?$/.test(href) && pathOf(href).startsWith(folder)) {
            offer(href, 3.5);
        } else if (
            title &&
            text.length >= title.length &&
            text.length < title.length * 2 &&
            comparable(text) === title
        ) {
            offer(href, 3);
        }
    }
    STORY_META.forEach((name) => offer(page.meta.get(name), 2));
    const contentsUrls = [...scores].sort((a, b) => b[1] - a[1]).map(([url]) => url);
    return { contentsUrls: contentsUrls.slice(0, MOST_CONTENTS_URLS), firstChapterUrl };
}
