import type { PageReading, PageResponse } from '../page/page-reading';
import { parsePage } from '../page/parse-page';
import { readPage } from '../page/read-page';
import { type SitePage, toSitePage } from './site-page';
import type { SiteRule } from './site-rule';
import { ruleForHost, ruleForMarkup } from './site-rules';

export type RuledPage = { url: string; reading: PageReading; rule: SiteRule | undefined; page: SitePage };

/** `rule` is for the reply of a rule's own endpoint, which may hold no markup to know it by. */
export type PageContext = { rule?: SiteRule; allowAdult?: boolean; expectsList?: boolean };

export function applyRules(response: PageResponse, context: PageContext = {}): RuledPage {
    const parsed = parsePage(response);
    const page = toSitePage(parsed, context.allowAdult ?? false);
    const rule = ruleForHost(page.url) ?? context.rule ?? ruleForMarkup(page);
    const hints = typeof rule?.hints === 'function' ? rule.hints(page) : rule?.hints;
    const reading = readPage(parsed, { ...hints, expectsList: context.expectsList ?? hints?.expectsList });
    return { url: response.url, reading: { ...reading, ...rule?.refine?.(reading, page) }, rule, page };
}

export function readWithRules(response: PageResponse): PageReading {
    return applyRules(response).reading;
}
