import { pathOf } from '../../page/addresses';
import { chaptersOfIndex, indexHints, isBlogIndex } from '../blog-index';
import { BLOG_NOTICE, findAnnouncedChapter, findOwnCategory, preferWrittenLinks } from '../blog-posts';
import type { SiteRule } from '../site-rule';

export const wordPress: SiteRule = {
    name: 'WordPress',
    hosts: ['wordpress.com'],
    markers: ['content="WordPress', '/wp-content/', 'class="entry-content'],
    hints: (page) => ({
        drop: ['.sharedaddy', '#jp-post-flair', '.jp-relatedposts', '.wpcnt', '.wpa', '#comments'],
        ...indexHints(page),
    }),
    asideTitle: BLOG_NOTICE,
    announcedUrl: findAnnouncedChapter,
    refine(reading, page) {
        if (reading.kind !== 'chapter') {
            return isBlogIndex(page) ? chaptersOfIndex(reading, page) : undefined;
        }
        const written = preferWrittenLinks(page, ['.entry-content', '.post-content']);
        const category = findOwnCategory(page);
        // The home page lists every post, and the author's links only the chapters.
        const contentsUrls = reading.contentsUrls.filter((url) => !written?.previousUrl || pathOf(url) !== '');
        return { ...written, contentsUrls: category ? [...contentsUrls.slice(0, 1), category] : contentsUrls };
    },
};
