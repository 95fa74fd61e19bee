import type { PageRequest } from '../fetch/page-transport';
import { isBeneath, parentFolderOf } from '../links/folders';
import { pathOf } from '../page/addresses';
import type { RuledPage } from '../sites/read-with-rules';
import type { SiteRule } from '../sites/site-rule';
import { firstListPage } from './address-numbers';
import { holdsText, linksOf, mayBeBlurb } from './chapter-page';
import { numberInTitle } from './entry';

const MOST_GUESSES = 2;
const QUOTED_LIST_PATH =
    /["'`]([\w./:?&;=%-]{0,200}?(?:chapters|chapter[-_]?list|episodes|toc)\b[\w./?&;=%-]{0,200}(?<![=/-]))["'`](?!\s*\+)/gi;

/** A request that may bring the chapter list. `rule` is set where it is a site rule's own. */
export type Lead = { request: PageRequest; rule?: SiteRule };

function looksPartial({ reading: { chapters, listedNewestFirst, nextUrl } }: RuledPage): boolean {
    const numbers = chapters.flatMap(({ title }) => numberInTitle(title) ?? []);
    const isPagedBackwards = listedNewestFirst && nextUrl !== null;
    return !isPagedBackwards && (numbers.at(-1) ?? 0) > chapters.length + 1;
}

export function ruleLeads({ rule, page }: RuledPage): Lead[] {
    return (rule?.listRequests?.(page) ?? []).flatMap((request) => (request ? [{ request, rule }] : []));
}

/** A page that fills in its list by script names the endpoint somewhere in its source. */
function scriptedListUrls({ page }: RuledPage): string[] {
    const urls = [...page.html.matchAll(QUOTED_LIST_PATH)].map(([, path]) =>
        page.resolve(path!.replace(/&amp;/g, '&')),
    );
    return urls
        .filter(
            (url): url is string =>
                url?.startsWith(`${page.url.origin}/`) === true && /api|ajax|json/.test(pathOf(url)),
        )
        .slice(0, 1);
}

export function linkedLeads(opened: RuledPage, hasList: boolean): Lead[] {
    const { contentsUrls, firstChapterUrl, kind } = opened.reading;
    if (hasList && kind === 'contents') {
        // A landing page shows a few chapters, and keeps them all on a page of its own.
        const fuller = contentsUrls.filter((url) => isBeneath(url, opened.url) || looksPartial(opened));
        return fuller.slice(0, 1).map((url) => ({ request: { url } }));
    }
    const { title, previous } = linksOf(opened);
    const isDeadEnd =
        !previous && !firstChapterUrl && (numberInTitle(title) ?? 0) > 1 && parentFolderOf(opened.url) !== '/';
    const parent = new URL(opened.page.url.pathname.endsWith('/') ? '..' : '.', opened.url).href;
    const urls = contentsUrls.length === 0 && isDeadEnd ? [parent] : contentsUrls.slice(0, MOST_GUESSES);
    const endpoint = hasList || (holdsText(opened) && !mayBeBlurb(opened)) ? [] : scriptedListUrls(opened);
    return [...endpoint, ...urls].map((url) => ({ request: { url: firstListPage(url) } }));
}
