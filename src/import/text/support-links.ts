import type { SupportLink } from '@/models/chapter';

import { type LinkRange, type Paragraph } from './paragraph';

/** Each service's host names. Subdomains count, and a path after the host must match too. */
const SERVICES: Record<string, string[]> = {
    patreon: ['patreon.com'],
    'ko-fi': ['ko-fi.com'],
    paypal: ['paypal.com', 'paypal.me'],
    buymeacoffee: ['buymeacoffee.com', 'buymeacoff.ee', 'coff.ee'],
    subscribestar: ['subscribestar.com', 'subscribestar.adult'],
    liberapay: ['liberapay.com'],
    gumroad: ['gumroad.com', 'gum.co'],
    tipeee: ['tipeee.com'],
    ream: ['reamstories.com'],
    boosty: ['boosty.to'],
    fanbox: ['fanbox.cc'],
    fantia: ['fantia.jp'],
    afdian: ['afdian.com', 'afdian.net'],
    opencollective: ['opencollective.com'],
    donorbox: ['donorbox.org'],
    gofundme: ['gofundme.com'],
    kickstarter: ['kickstarter.com'],
    trakteer: ['trakteer.id'],
    saweria: ['saweria.co'],
    apoiase: ['apoia.se'],
    cashapp: ['cash.app'],
    venmo: ['venmo.com'],
    github: ['github.com/sponsors'],
};

const PLACES = Object.entries(SERVICES).flatMap(([kind, places]) =>
    places.map((place) => ({ kind, host: place.split('/')[0]!, path: place.split('/')[1] })),
);
const ANY_HOST = PLACES.map(({ host }) => host.replace(/\./g, '\\.')).join('|');
const NAMES_A_SERVICE = new RegExp(ANY_HOST, 'i');
const BARE_ADDRESS = new RegExp(
    `(?<![\\w@./=?#&-])(?:https?://)?(?:[\\w-]{1,63}\\.){0,2}(?:${ANY_HOST})(?![\\w@-]|\\.\\w)(?:/[\\w%/?=&#@+~.$-]*[\\w/=])?`,
    'gi',
);

/** The link that `href` is, judged by its real host name. A service's own home page supports nobody. */
export function toSupportLink(href: string): SupportLink | null {
    if (!NAMES_A_SERVICE.test(href)) {
        return null;
    }
    let url: URL;
    try {
        url = new URL(href.trim().replace(/^\/\//, 'https://'));
    } catch {
        return null;
    }
    const { protocol, hostname, pathname, username } = url;
    const place = PLACES.find(
        ({ host, path }) => `.${hostname}`.endsWith(`.${host}`) && (!path || pathname.startsWith(`/${path}/`)),
    );
    if (!place || username || !/^https?:$/.test(protocol)) {
        return null;
    }
    const isHomePage = pathname === '/' && !url.search && hostname.replace(/^www\./, '') === place.host;
    return isHomePage ? null : { kind: place.kind, url: url.href };
}

/** Where a paragraph links to a support service or types out its address. */
export function findSupportLinks({ text, links }: Paragraph): (LinkRange & { link: SupportLink })[] {
    const typed = /\.[a-z]{2}/i.test(text) ? [...text.matchAll(BARE_ADDRESS)] : [];
    if (typed.length === 0 && links.length === 0) {
        return [];
    }
    const typedLinks = typed.map(({ index, 0: address }) => ({
        start: index,
        end: index + address.length,
        href: /^https?:/i.test(address) ? address : `https://${address}`,
    }));
    return [...links, ...typedLinks].flatMap((range) => {
        const link = toSupportLink(range.href);
        return link ? [{ ...range, link }] : [];
    });
}

export function uniqueSupportLinks(links: SupportLink[]): SupportLink[] {
    const byPage = new Map<string, SupportLink>();
    for (const link of links) {
        const page = link.url.toLowerCase().replace(/^https?:\/\/(www\.)?|[?&]utm_[^&]*|\/?#.*|\/$/g, '');
        byPage.set(page, byPage.get(page) ?? link);
    }
    return [...byPage.values()];
}
