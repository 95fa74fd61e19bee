import { identifyChapter } from '../sites/site-rules';
import { ownParameters } from './find-link';

const PART_FRAGMENT = /^#split-(\d+)$/;
const VIEW_PARAMETER = /^(?:view_adult|textsize|phpsessid|jsessionid)=|^(?:m|amp)=[01]$/i;

/** The address of one part of a story that fills a single page. */
export function partUrl(pageUrl: string, index: number): string {
    return `${withoutFragment(pageUrl)}#split-${index + 1}`;
}

export function partIndexOf(url: string): number | null {
    const match = PART_FRAGMENT.exec(url.slice(withoutFragment(url).length));
    return match && Number(match[1]) - 1;
}

export function withoutFragment(url: string): string {
    return url.split('#')[0]!;
}

/**
 * A page's identity: its host with the site's own id for it, else with its path. Every spelling of one address gives
 * one key. Ids are made from keys, but stored chapters are matched by their address, so keys may change safely.
 */
export function sourceKeyOf(address: string): string {
    const url = new URL(address);
    const host = url.host.replace(/^(?:www|m)\./, '');
    const identity = identifyChapter(url);
    if (identity) {
        return `${identity.host ?? host}/#${identity.id}`;
    }
    const path = url.pathname
        .replace(/\/(?:index\.(?:html?|php))?$/, '')
        .replace(/%[0-9a-f]{2}/gi, (code) => code.toUpperCase());
    const parameters = ownParameters(url).filter((pair) => !VIEW_PARAMETER.test(pair));
    const query = parameters.length > 0 ? `?${parameters.sort().join('&')}` : '';
    return `${host}/${path.slice(1)}${query}${PART_FRAGMENT.test(url.hash) ? url.hash : ''}`;
}

/** Sites move, and link to their own old hosts. */
export function withoutHost(sourceKey: string): string {
    return sourceKey.slice(sourceKey.indexOf('/'));
}

export function isSamePage(one: string, other: string): boolean {
    return withoutHost(sourceKeyOf(one)) === withoutHost(sourceKeyOf(other));
}
