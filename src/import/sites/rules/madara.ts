import { isBeneath } from '../../links/folders';
import { pathOf } from '../../page/addresses';
import type { SitePage } from '../site-page';
import type { SiteRule } from '../site-rule';

// Each install chooses its own folders, so the story's page is known by its markup or by the trail that leads to it.
function storyUrl(page: SitePage) {
    if (!page.has('.reading-content')) {
        return page.resolve(page.fromPath(/^(?!\/wp-admin)(\/.+?)\/?(?:ajax\/chapters\/?)?$/)?.concat('/'));
    }
    const trail = page.all('.breadcrumb a').map(({ attribs }) => page.resolve(attribs.href) ?? '');
    const above = trail.filter((url) => pathOf(url).length > 1 && isBeneath(page.url.href, url)).at(-1);
    return page.resolve((above ? pathOf(above) : page.fromPath(/^(\/[^/]+(?:\/[^/]+)?)\/[^/]/))?.concat('/'));
}

export const madara: SiteRule = {
    name: 'Madara',
    markers: ['wp-manga', 'manga-chapters-holder', '/themes/madara'],
    isOwnPage: (page) =>
        page.attributeText.includes('reading-content') && page.has('.reading-content > :is(.text-left, .text-right)'),
    hints: {
        text: ['.reading-content .text-left', '.reading-content .text-right', '.reading-content'],
        drop: ['.code-block', '.addtoany_share_save_container'],
        storyTitle: ['.post-title h1'],
        author: ['.author-content a'],
        next: ['a.next_page'],
        chapterLinks: ['li.wp-manga-chapter > a'],
        locked: ['.reading-content .premium-block', '.reading-content .content-blocked'],
    },
    storyUrl,
    listRequests(page) {
        const manga = page.attribute('#manga-chapters-holder, #manga-reading-nav-head', 'data-id');
        return [
            page.request(storyUrl(page)?.concat('ajax/chapters/'), {}),
            page.request(manga && '/wp-admin/admin-ajax.php', { action: 'manga_get_chapters', manga: manga ?? '' }),
            page.request(storyUrl(page)),
        ];
    },
    isListWhole: true,
    refine({ chapters }, page) {
        const lockedLinks = page.all('li.wp-manga-chapter:is(.premium-block, [data-locked="1"]) a, a[data-locked="1"]');
        const lockedUrls = new Set(lockedLinks.map((link) => page.resolve(link.attribs.href)));
        return {
            chapters: chapters.map((chapter) => (lockedUrls.has(chapter.url) ? { ...chapter, locked: true } : chapter)),
        };
    },
};
