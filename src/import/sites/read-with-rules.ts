import type { PageReading, PageResponse } from '../page/page-reading';
import { parsePage } from '../page/parse-page';
import { readPage } from '../page/read-page';
import { type SitePage, toSitePage } from './site-page';
import type { SiteRule } from './site-rule';
import { ruleForHost, ruleForMarkup } from './site-rules';

export type RuledPage = { url: string; reading: PageReading; rule: SiteRule | undefined; page: SitePage };

/** `rule` is for the reply of a rule's own endpoint, which may hold no markup to know it by. */
type Context = { rule?: SiteRule; allowAdult?: boolean };

export function applyRules(response: PageResponse, context: Context = {}): RuledPage {
    const parsed = parsePage(response);
    const page = toSitePage(parsed, context.allowAdult ?? false);
    const rule = ruleForHost(page.url) ?? context.rule ?? ruleForMarkup(page);
    const reading = readPage(parsed, typeof rule?.hints === 'function' ? rule.hints(page) : rule?.hints);
    return { url: response.url, reading: { ...reading, ...rule?.refine?.(reading, page) }, rule, page };
}

export function readWithRules(response: PageResponse): PageReading {
    return applyRules(response).reading;
}
