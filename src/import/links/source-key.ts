import { folderOf, pathOf } from '../page/addresses';
import { identifyChapter } from '../sites/site-rules';
import { isTrackingParameter } from './find-link';

const PART_FRAGMENT = /^#split-(\d+)$/;
const VIEW_PARAMETER = /^(?:view_adult|m|amp|phpsessid|jsessionid)$/i;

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
    const parameters = url.search
        .slice(1)
        .split('&')
        .filter((pair) => {
            const name = pair.split('=')[0]!;
            return name !== '' && !isTrackingParameter(name) && !VIEW_PARAMETER.test(name);
        });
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

/** Whether `url` lies under `folderUrl`, as a chapter often does under its story. */
export function isBeneath(url: string, folderUrl: string): boolean {
    return !folderUrl.includes('?') && pathOf(url).startsWith(folderOf(folderUrl));
}

/** The folder that a page is in, with any date left out, since a blog files each post under its own. */
export function parentFolderOf(url: string): string {
    return pathOf(url)
        .replace(/\?.*/, '')
        .replace(/\/(?:19|20)\d\d(?:\/\d\d){1,2}(?=\/)/, '')
        .replace(/[^/]*\/?$/, '');
}
