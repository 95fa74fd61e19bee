import type { PageRequest } from '../fetch/page-transport';
import { parentFolderOf, isBeneath, isSamePage, sourceKeyOf } from '../links/source-key';
import type { RuledPage } from '../sites/read-with-rules';
import type { SiteRule } from '../sites/site-rule';
import { firstListPage } from './address-numbers';
import { numberInTitle } from './entry';
import { nextListPage } from './list-page';
import { holdsText, linksOf, type Visit } from './read-chapter';
import { hasKind, orNull } from './refusal';

const MOST_TRIES = 4;
const MOST_GUESSES = 2;

/** `passed` are the pages on the way, which may know the title and author where the list does not. */
export type ListSearch = { listPage: RuledPage | null; passed: RuledPage[]; requests: number };

type Lead = { request: PageRequest; rule?: SiteRule };

function looksPartial({ reading: { chapters, listedNewestFirst, nextUrl } }: RuledPage): boolean {
    const numbers = chapters.flatMap(({ title }) => numberInTitle(title) ?? []);
    const isPagedBackwards = listedNewestFirst && nextUrl !== null;
    return !isPagedBackwards && (numbers.at(-1) ?? 0) > chapters.length + 1;
}

/** A chapter's contents link may lead to a home page, which lists other stories or their latest chapters. */
function listsStoryOf(start: RuledPage, { reading: { chapters } }: RuledPage): boolean {
    const folder = parentFolderOf(start.url);
    const related = chapters.filter(({ url }) => parentFolderOf(url) === folder || isBeneath(url, start.url));
    return (
        !holdsText(start) ||
        related.length > chapters.length / 2 ||
        chapters.some(({ url }) => isSamePage(url, start.url))
    );
}

function ruleLeads({ rule, page }: RuledPage): Lead[] {
    return (rule?.listRequests?.(page) ?? []).flatMap((request) => (request ? [{ request, rule }] : []));
}

function linkedLeads(opened: RuledPage, hasList: boolean): Lead[] {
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
    return urls.map((url) => ({ request: { url: firstListPage(url) } }));
}

function keyOf({ url, form }: PageRequest): string {
    return JSON.stringify([sourceKeyOf(url), form]);
}

/** Finds the first page of the chapter list, from any page of a story. */
export async function findList(start: RuledPage, { reader, errand }: Visit): Promise<ListSearch> {
    if (start.reading.kind === 'single-page') {
        return { listPage: start, passed: [start], requests: 0 };
    }
    const tried = new Set([keyOf({ url: start.url })]);
    const passed: RuledPage[] = [];
    let listPage: RuledPage | null = null;
    let leads: Lead[] = [];
    let requests = 0;

    function consider(opened: RuledPage, isByRule: boolean): void {
        passed.push(opened);
        const { chapters, kind } = opened.reading;
        const hasList = chapters.length > 0 && (isByRule || listsStoryOf(start, opened));
        const isBetter =
            !listPage || isByRule || nextListPage(opened) || chapters.length >= listPage.reading.chapters.length;
        listPage = hasList && isBetter ? opened : listPage;
        const isEndpoint = hasList && isByRule && opened.rule?.isListWhole;
        const further = isEndpoint
            ? []
            : [
                  ...ruleLeads(opened),
                  ...(opened === start || !holdsText(start) || hasList || isBeneath(start.url, opened.url)
                      ? linkedLeads(opened, hasList)
                      : []),
              ];
        leads = hasList && kind === 'contents' ? further : [...further, ...leads];
    }

    consider(start, false);
    if (start.reading.kind === 'contents' && firstListPage(start.url) !== start.url) {
        leads.unshift({ request: { url: firstListPage(start.url) }, rule: start.rule });
    }
    for (let lead = leads.shift(); lead && requests < MOST_TRIES; lead = leads.shift()) {
        if (tried.has(keyOf(lead.request))) {
            continue;
        }
        tried.add(keyOf(lead.request));
        requests++;
        const opening = reader.open(lead.request, errand, lead.rule);
        const opened = await orNull(opening, errand.signal);
        if (opened) {
            consider(opened, lead.rule !== undefined);
            continue;
        }
        await opening.catch((error: unknown) => {
            if (hasKind(error, 'adult-gate', 'too-large')) {
                throw error;
            }
        });
    }
    return { listPage, passed, requests };
}
