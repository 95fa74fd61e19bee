import { areOfDifferentStories } from '../links/other-story';
import type { PageHints, PageReading } from '../page/page-reading';
import { looksLikeChapter } from '../text/chapter-number';
import { BLOG_NOTICE } from './blog-posts';
import type { SitePage } from './site-page';

const POST_LINKS = ['.entry-title a', '.wp-block-post-title a', '.post-title a'];

function isOfOneTopic({ url }: SitePage): boolean {
    return /\/(?:category|tag|label)\/./.test(url.pathname) || url.searchParams.has('cat');
}

/** A page of several posts, each with its opening or its whole text: a category, a tag or the home page. */
export function isBlogIndex(page: SitePage): boolean {
    const { pathname, searchParams } = page.url;
    const isHome =
        /^\/(?:page\/\d+\/?|search)?$/.test(pathname) && !['p', 'page_id'].some((name) => searchParams.has(name));
    const fewest = isHome && pathname === '/' ? 2 : 1;
    const hasPosts = () => POST_LINKS.some((selector) => page.all(selector).length >= fewest);
    return (isHome || isOfOneTopic(page)) && hasPosts() && !page.has('body:is(.page, .single)');
}

export function indexHints(page: SitePage): PageHints {
    return isBlogIndex(page) ? { chapterLinks: POST_LINKS, expectsList: true } : {};
}

/** An index lists the blog's notices too, and the home page of a blog with several stories is no story's list. */
export function chaptersOfIndex({ chapters }: PageReading, page: SitePage): Partial<PageReading> {
    const isMixed = chapters.some(({ title }, at) => areOfDifferentStories(chapters[at - 1]?.title ?? '', title));
    const numbered = chapters.filter(({ title }) => looksLikeChapter(title));
    const isChapter = ({ title }: { title: string }) => !BLOG_NOTICE.test(title);
    if (isOfOneTopic(page)) {
        return { chapters: chapters.filter(isChapter) };
    }
    return { chapters: isMixed ? [] : (numbered.length * 2 > chapters.length ? numbered : chapters).filter(isChapter) };
}
