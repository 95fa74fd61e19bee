import type { SitePage } from '../site-page';
import type { SiteRule } from '../site-rule';

function storyUrl(page: SitePage) {
    return page.resolve(page.fromPath(/^(\/n\d+[a-z]+)(?:\/|$)/i)?.concat('/'));
}

export const syosetu: SiteRule = {
    name: 'Syosetu',
    hosts: ['syosetu.com'],
    markers: ['p-novel__text', 'p-eplist', 'id="novel_honbun"', 'class="index_box"'],
    hints: {
        text: ['.p-novel__text:not(.p-novel__text--preface):not(.p-novel__text--afterword)', '#novel_honbun'],
        drop: ['.p-novel__text--preface', '.p-novel__text--afterword', '#novel_p', '#novel_a'],
        author: ['.p-novel__author a', '.novel_writername a', 'a[href*="//mypage."]'],
        next: ['a.c-pager__item--next'],
        chapterLinks: ['a.p-eplist__subtitle', '.p-eplist a', '.index_box .subtitle a'],
    },
    chapterId: ({ pathname }) => /^\/(n\d{4}[a-z]+\/\d+)\/?$/.exec(pathname.toLowerCase())?.[1],
    isPositional: true,
    storyUrl,
    listRequests: (page) => [page.request(storyUrl(page))],
    isListWhole: true,
    adultHeaders: { Cookie: 'over18=yes' },
    refine: (reading, page) =>
        page.url.pathname.includes('/ageauth')
            ? { kind: 'blocked', blockReason: 'adult-gate', proceedUrl: null }
            : undefined,
};
