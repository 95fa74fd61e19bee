import { chaptersOfIndex, indexHints, isBlogIndex } from '../blog-index';
import { BLOG_NOTICE, findAnnouncedChapter, preferWrittenLinks } from '../blog-posts';
import type { SiteRule } from '../site-rule';

export const blogger: SiteRule = {
    name: 'Blogger',
    hosts: ['blogspot.com'],
    markers: ["content='blogger'", 'content="blogger"', 'blog-pager', 'post-body entry-content'],
    hints: (page) => ({
        text: ['.post-body'],
        drop: ['.post-share-buttons', '.post-footer', '#comments'],
        chapterTitle: ['.post-title'],
        ...indexHints(page),
    }),
    asideTitle: BLOG_NOTICE,
    announcedUrl: findAnnouncedChapter,
    refine(reading, page) {
        if (reading.kind !== 'chapter') {
            return isBlogIndex(page) ? chaptersOfIndex(reading, page) : undefined;
        }
        const byDate = {
            nextUrl: page.link('a.blog-pager-newer-link') ?? reading.nextUrl,
            previousUrl: page.link('a.blog-pager-older-link') ?? reading.previousUrl,
        };
        // The archive widget lists every post.
        const chapters = reading.chapters.filter(({ title }) => !BLOG_NOTICE.test(title));
        return { chapters, ...(preferWrittenLinks(page, ['.post-body']) ?? byDate) };
    },
};
