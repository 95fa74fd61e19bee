import type { PageRequest } from '../fetch/page-transport';
import type { ImportError } from '../import-error';
import { isBeneath, parentFolderOf } from '../links/folders';
import { isSamePage, sourceKeyOf } from '../links/source-key';
import type { RuledPage } from '../sites/read-with-rules';
import { firstListPage } from './address-numbers';
import { holdsText, mayBeBlurb, type Visit } from './chapter-page';
import { numberInTitle } from './entry';
import { type Lead, linkedLeads, ruleLeads } from './list-leads';
import { nextListPage } from './list-pager';
import { hasKind, isSiteFailure } from './refusal';

const MOST_TRIES = 4;

/** `passed` are the pages on the way, which may know the title and author where the list does not. */
export type ListSearch = { listPage: RuledPage | null; passed: RuledPage[]; failure?: ImportError };

/** A chapter's contents link may lead to a home page, which lists other stories or their latest chapters. */
function listsStoryOf(start: RuledPage, { reading: { chapters } }: RuledPage): boolean {
    if (!holdsText(start) || chapters.some(({ url }) => isSamePage(url, start.url))) {
        return true;
    }
    const folder = parentFolderOf(start.url);
    const isBlurb = mayBeBlurb(start);
    const related = chapters.filter(({ title, url }) => {
        return (
            parentFolderOf(url) === folder || isBeneath(url, start.url) || (isBlurb && numberInTitle(title) !== null)
        );
    });
    return related.length > chapters.length / 2;
}

function keyOf({ url, form }: PageRequest): string {
    return JSON.stringify([sourceKeyOf(url), form]);
}

async function searchForList(start: RuledPage, { reader, errand }: Visit): Promise<ListSearch> {
    const tried = new Set([keyOf({ url: start.url })]);
    const passed: RuledPage[] = [];
    let listPage: RuledPage | null = null;
    let leads: Lead[] = [];
    let requests = 0;
    let failure: ImportError | undefined;

    function consider(opened: RuledPage, isByRule: boolean): void {
        // Some sites answer every address with one page, and its menus are no list.
        if (opened !== start && opened.page.html === start.page.html && holdsText(start)) {
            return;
        }
        passed.push(opened);
        const { chapters, kind } = opened.reading;
        const hasList = chapters.length > 0 && (isByRule || listsStoryOf(start, opened));
        const isBetter =
            !listPage || isByRule || nextListPage(opened) || chapters.length >= listPage.reading.chapters.length;
        listPage = hasList && isBetter ? opened : listPage;
        const isOnTheWay = opened === start || hasList || !holdsText(start) || isBeneath(start.url, opened.url);
        const isWhole = hasList && opened.rule?.isListWhole;
        const further =
            isWhole && isByRule
                ? []
                : [...ruleLeads(opened), ...(isOnTheWay && !isWhole ? linkedLeads(opened, hasList) : [])];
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
        try {
            consider(
                await reader.open(lead.request, errand, { rule: lead.rule, expectsList: true }),
                lead.rule !== undefined,
            );
        } catch (error) {
            if (!isSiteFailure(error, errand.signal) || hasKind(error, 'adult-gate', 'too-large')) {
                throw error;
            }
            failure ??= error;
        }
    }
    return { listPage, passed, failure };
}

/** Finds the first page of the chapter list, from any page of a story. A book on one page is its own list. */
export async function findList(start: RuledPage, visit: Visit): Promise<ListSearch> {
    if (start.reading.kind !== 'single-page') {
        return searchForList(start, visit);
    }
    // A very long chapter of a serial is not a book, even if it links only to the contents.
    const search = numberInTitle(start.reading.chapterTitle ?? '') === null ? null : await searchForList(start, visit);
    const listed = search?.listPage?.reading.chapters.find(({ url }) => isSamePage(url, start.url));
    return search && listed && numberInTitle(listed.title) !== null ? search : { listPage: start, passed: [start] };
}
