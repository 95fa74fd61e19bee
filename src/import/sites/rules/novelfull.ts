import type { SitePage } from '../site-page';
import type { SiteRule } from '../site-rule';

// The link may name another of the site's aliases.
function linkedStoryUrl(page: SitePage) {
    const url = page.link('a.novel-title, a.truyen-title');
    return page.resolve(url && new URL(url).pathname);
}

export const novelFull: SiteRule = {
    name: 'NovelFull and its clones',
    markers: ['id="chr-content"', 'class="list-chapter"', 'id="next_chap"'],
    paceMs: 2000,
    hints: {
        text: ['#chr-content', '#chapter-content'],
        drop: ['div[id^=pf-]', '.schedule-text'],
        storyTitle: ['a.novel-title', 'a.truyen-title', '.desc h3.title'],
        author: ['.info a[href*="/author/"]'],
        chapterTitle: ['a.chr-title', 'a.chapter-title'],
        next: ['a#next_chap:not([disabled])'],
        chapterLinks: ['ul.list-chapter a'],
    },
    storyUrl: (page) =>
        linkedStoryUrl(page) ?? (page.has('[data-novel-id]') ? page.resolve(page.url.pathname) : undefined),
    listRequests(page) {
        const id = page.attribute('[data-novel-id]', 'data-novel-id');
        return [
            page.request(id && `/ajax/chapter-archive?novelId=${encodeURIComponent(id)}`),
            page.request(linkedStoryUrl(page)),
        ];
    },
};
