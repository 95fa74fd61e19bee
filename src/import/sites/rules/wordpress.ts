import { BLOG_NOTICE, findAnnouncedChapter, findOwnCategory, preferWrittenLinks } from '../blog-posts';
import type { SitePage } from '../site-page';
import type { SiteRule } from '../site-rule';

const JUNK = ['.sharedaddy', '#jp-post-flair', '.jp-relatedposts', '.wpcnt', '.wpa', '#comments'];
const POST_LINKS = ['.entry-title a', '.wp-block-post-title a', '.post-title a'];

/** The posts of one category or tag, each with its opening or its whole text. */
function isArchive({ url }: SitePage): boolean {
    return /\/(?:category|tag)\/./.test(url.pathname) || url.searchParams.has('cat');
}

export const wordPress: SiteRule = {
    name: 'WordPress',
    hosts: ['wordpress.com'],
    markers: ['content="WordPress', '/wp-content/', 'class="entry-content'],
    hints: (page) => (isArchive(page) ? { drop: JUNK, chapterLinks: POST_LINKS, expectsList: true } : { drop: JUNK }),
    asideTitle: BLOG_NOTICE,
    announcedUrl: findAnnouncedChapter,
    refine(reading, page) {
        if (reading.kind === 'contents' && isArchive(page)) {
            return { chapters: reading.chapters.filter(({ title }) => !BLOG_NOTICE.test(title)) };
        }
        if (reading.kind !== 'chapter') {
            return undefined;
        }
        const category = findOwnCategory(page);
        return {
            ...preferWrittenLinks(page, ['.entry-content', '.post-content']),
            contentsUrls: category ? [...reading.contentsUrls.slice(0, 1), category] : reading.contentsUrls,
        };
    },
};
