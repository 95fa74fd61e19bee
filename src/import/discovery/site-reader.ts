import { createPageFetcher, type Errand, type Network } from '../fetch/page-fetcher';
import type { PageReply, PageRequest } from '../fetch/page-transport';
import { ImportError } from '../import-error';
import { isPrivateHost } from '../links/hosts';
import { applyRules, type PageContext, type RuledPage } from '../sites/read-with-rules';
import type { SiteRule } from '../sites/site-rule';
import { identifyChapter, ruleForHost } from '../sites/site-rules';
import { RefusedPage, refusalOf } from './refusal';

const MOST_GATES = 2;
const LONGEST_FORWARDING_WORDS = 40;

/** Where a page that holds next to nothing sends the browser at once. Static hosts have no other way to redirect. */
function refreshTarget({ reading, page, url }: RuledPage): string | undefined {
    if (reading.wordCount > LONGEST_FORWARDING_WORDS || reading.chapters.length > 0) {
        return undefined;
    }
    const order = page.attribute('meta[http-equiv="refresh" i]:not(noscript *)', 'content') ?? '';
    const target = page.resolve(/^\s*[0-5]\s*[;,]\s*url\s*=\s*['"]?([^'"]+)/i.exec(order)?.[1]);
    return target === url ? undefined : target;
}

export type SiteReader = ReturnType<typeof createSiteReader>;

/** Opens the pages of one story, which starts at `homeUrl`. A page that refuses the reader is thrown, never returned. */
export function createSiteReader(network: Network, homeUrl: string | null, allowAdult: boolean) {
    const fetchPage = createPageFetcher(network);
    const isHomePrivate = homeUrl !== null && isPrivateHost(new URL(homeUrl).hostname);
    const rulesSeen = new Map<string, SiteRule>();
    // What passed one page's adult gate is sent with the rest, since no cookie is kept.
    const gateParameters = new Map<string, string>();

    function ruleFor(url: URL): SiteRule | undefined {
        return ruleForHost(url) ?? rulesSeen.get(url.host);
    }

    function withConsent(request: PageRequest): PageRequest {
        if (!allowAdult) {
            return request;
        }
        const url = new URL(request.url);
        gateParameters.forEach((value, name) => url.searchParams.set(name, value));
        return { ...request, url: url.href, headers: ruleFor(url)?.adultHeaders };
    }

    function read(reply: PageReply, asked: URL, context: PageContext): RuledPage {
        // A redirect may drop the fragment that names one post of a page.
        const lostItsId = identifyChapter(asked)?.rule.isIdInFragment && !identifyChapter(new URL(reply.url));
        const opened = applyRules(lostItsId ? { ...reply, url: asked.href } : reply, { ...context, allowAdult });
        if (opened.rule) {
            rulesSeen.set(asked.host, opened.rule);
        }
        if (opened.rule?.paceMs) {
            network.pacer.setPace(asked, opened.rule.paceMs);
        }
        const refusal = refusalOf(opened, reply.status);
        if (refusal) {
            throw refusal;
        }
        return opened;
    }

    async function open(
        request: PageRequest,
        errand: Errand,
        context: PageContext = {},
        gates = 0,
    ): Promise<RuledPage> {
        const asked = new URL(request.url);
        if (!isHomePrivate && isPrivateHost(asked.hostname)) {
            throw new ImportError('invalid-url', `The story links to ${asked.host}, which is a private address.`);
        }
        try {
            const opened = await fetchPage(withConsent(request), errand, (reply) => read(reply, asked, context));
            const movedTo = gates < MOST_GATES && refreshTarget(opened);
            return movedTo ? open({ url: movedTo }, errand, context, gates + 1) : opened;
        } catch (error) {
            const gate = error instanceof RefusedPage && error.kind === 'adult-gate' ? error.opened : null;
            if (!gate?.reading.proceedUrl || !allowAdult || gates >= MOST_GATES) {
                throw error;
            }
            const proceed = new URL(gate.reading.proceedUrl);
            if (proceed.pathname === gate.page.url.pathname) {
                const added = [...proceed.searchParams].filter(([name]) => !asked.searchParams.has(name));
                added.forEach(([name, value]) => gateParameters.set(name, value));
            }
            return open({ url: proceed.href }, errand, context, gates + 1);
        }
    }

    return {
        open,
        ruleFor,
        countRequests: fetchPage.countRequests,
        /** The links of the chapters read so far, by source key, so that a walk need not fetch them again. */
        linksSeen: new Map<string, ChapterLinks>(),
        /** The source keys in the lists read so far. None of them is a later page of another chapter. */
        listedKeys: new Set<string>(),
    };
}

export type ChapterLinks = {
    url: string;
    title: string;
    next: string | null;
    previous: string | null;
    /** A blog post's whole `title`, which may name its story too. */
    postTitle?: string;
    /** Equal for two pages that may hold the same text. */
    sample?: string;
    /** What a page with no plain chapter title is called, by its headings and its `title`. */
    names?: string[];
};
