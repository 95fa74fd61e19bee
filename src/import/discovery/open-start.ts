import { isBeneath } from '../links/folders';
import { isSamePage } from '../links/source-key';
import { textOf } from '../page/dom';
import type { RuledPage } from '../sites/read-with-rules';
import { likelyFirstPage } from './address-numbers';
import { areNumberedApart, holdsText, openPage, type Visit } from './chapter-page';
import { orNull } from './refusal';

const AMP_ADDRESS = /\/amp(?:\/|$)|[?&]amp\b/;

/** A pager's link to page 1, on a page that is a number beneath it. */
function linkedFirstPage({ url, page }: RuledPage): string | undefined {
    const links = /\/\d{1,2}\/?$/.test(url) ? page.all('a[href]').filter((link) => textOf(link) === '1') : [];
    return links.map((link) => page.resolve(link.attribs.href)).find((first) => first && isBeneath(url, first));
}

/** The page that a chapter starts on must itself lead on to a second. */
async function openFirstPage(opened: RuledPage, visit: Visit): Promise<RuledPage | null> {
    const url = likelyFirstPage(opened.url) ?? linkedFirstPage(opened);
    const first = url ? await orNull(openPage(url, visit), visit.errand.signal) : null;
    const second = first?.reading.continuationUrl;
    if (!first || !second || !holdsText(first) || areNumberedApart(first, opened)) {
        return null;
    }
    return isBeneath(second, first.url) || isSamePage(likelyFirstPage(second) ?? second, first.url) ? first : null;
}

/** Opens a link at the start of what it leads to: it may be a chapter's later page, or its AMP copy, which has no links. */
export async function openStart(url: string, visit: Visit): Promise<RuledPage> {
    const linked = await openPage(url, visit);
    const original = AMP_ADDRESS.test(linked.url) && linked.page.link('link[rel=canonical]');
    const opened = (original && (await orNull(openPage(original, visit), visit.errand.signal))) || linked;
    return (holdsText(opened) && (await openFirstPage(opened, visit))) || opened;
}
