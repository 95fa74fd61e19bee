import type { SitePage } from '../site-page';
import type { SiteRule } from '../site-rule';

function workPath(page: SitePage) {
    return page.fromPath(/(\/works\/\d+)/, 'a[href$="/navigate"], #chapters .title a');
}

export const archiveOfOurOwn: SiteRule = {
    name: 'Archive of Our Own',
    hosts: ['archiveofourown.org', 'archiveofourown.com', 'archiveofourown.net', 'archiveofourown.gay', 'ao3.org'],
    areMirrors: true,
    markers: ['id="workskin"', 'class="chapter index group"', 'class="userstuff module"'],
    paceMs: 4000,
    hints: {
        text: ['#chapters .userstuff.module', '#chapters > .userstuff'],
        drop: ['.landmark', '.notes.module', '.end.notes', '.summary.module', '#work_endnotes'],
        storyTitle: ['h2.title.heading', 'h2.heading a[href*="/works/"]'],
        author: ['.byline a[rel=author]', 'h2.heading a[rel=author]'],
        next: ['li.chapter.next a'],
        chapterLinks: ['ol.chapter.index a'],
    },
    chapterId: ({ pathname }) => /^(?:\/collections\/[^/]+)?\/works\/\d+\/chapters\/(\d+)\/?$/.exec(pathname)?.[1],
    storyUrl: (page) => page.resolve(workPath(page)),
    listRequests: (page) => [page.request(workPath(page)?.concat('/navigate'))],
    isListWhole: true,
    refine: ({ chapters }) => ({
        chapters: chapters.map((chapter) => ({ ...chapter, title: chapter.title.replace(/^\d+\. (?=.)/, '') })),
    }),
};
