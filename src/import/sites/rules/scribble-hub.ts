import type { SitePage } from '../site-page';
import type { SiteRule } from '../site-rule';

function storyUrl(page: SitePage) {
    const [, id, slug] = /^\/(?:series|read)\/(\d+)[-/]([^/]+)/.exec(page.url.pathname) ?? [];
    return page.resolve(id && `/series/${id}/${slug}/`);
}

export const scribbleHub: SiteRule = {
    name: 'Scribble Hub',
    hosts: ['scribblehub.com'],
    markers: ['id="chp_raw"', 'class="toc_a"'],
    paceMs: 5000,
    hints: {
        text: ['#chp_raw'],
        drop: ['.wi_authornotes'],
        storyTitle: ['.chp_byauthor a[href*="/series/"]', '.fic_title'],
        author: ['.chp_byauthor a[href*="/profile/"]', '.auth_name_fic'],
        chapterTitle: ['.chapter-title'],
        next: ['a.btn-next'],
        chapterLinks: ['a.toc_a'],
    },
    chapterId: ({ pathname }) => /^\/read\/\d+-[^/]*\/chapter\/(\d+)/.exec(pathname)?.[1],
    storyUrl,
    listRequests(page) {
        const mypostid = page.fromPath(/^\/(?:series|read)\/(\d+)/);
        const wholeList = { action: 'wi_getreleases_pagination', pagenum: '-1', mypostid: mypostid ?? '' };
        return [page.request(mypostid && '/wp-admin/admin-ajax.php', wholeList), page.request(storyUrl(page))];
    },
    isListWhole: true,
};
