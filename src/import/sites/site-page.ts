import type { PageRequest } from '../fetch/page-transport';
import { resolveUrl } from '../page/addresses';
import { textOf } from '../page/dom';
import type { ParsedPage } from '../page/parse-page';
import { select } from '../page/select';

export type SitePage = ReturnType<typeof toSitePage>;

/** A page as a site rule sees it. Addresses are built on the page's own origin, so that mirrors work. */
export function toSitePage(parsed: ParsedPage, allowAdult: boolean) {
    const { url: address, html, document, attributeText } = parsed;
    const url = new URL(address);
    const all = (selector: string) => select(parsed, selector);
    const first = (selector: string) => all(selector)[0];
    const resolve = (href: string | undefined) => resolveUrl(href, address) ?? undefined;

    return {
        url,
        html,
        document,
        attributeText,
        allowAdult,
        resolve,
        all,
        has: (selector: string) => first(selector) !== undefined,
        attribute: (selector: string, name: string) => first(selector)?.attribs[name],
        text(selector: string): string | undefined {
            const element = first(selector);
            return element && textOf(element);
        },
        link: (selector: string) => resolve(first(selector)?.attribs.href),
        /** The first group of `pattern` in the page's own path, or else in the target of the `link` selector. */
        fromPath(pattern: RegExp, link?: string): string | undefined {
            const inOwnPath = pattern.exec(url.pathname)?.[1];
            const linked = inOwnPath || !link ? undefined : resolve(first(link)?.attribs.href);
            return linked ? pattern.exec(new URL(linked).pathname)?.[1] : inOwnPath;
        },
        request(href: string | undefined, form?: Record<string, string>): PageRequest | undefined {
            const target = resolve(href);
            return target ? { url: target, form } : undefined;
        },
    };
}
