import { isOnDomain } from '../links/hosts';
import { archiveOfOurOwn } from './rules/archive-of-our-own';
import { blogger } from './rules/blogger';
import { fanFictionNet } from './rules/fanfiction-net';
import { madara } from './rules/madara';
import { novelFull } from './rules/novelfull';
import { royalRoad } from './rules/royal-road';
import { scribbleHub } from './rules/scribble-hub';
import { syosetu } from './rules/syosetu';
import { wattpad } from './rules/wattpad';
import { wordPress } from './rules/wordpress';
import { xenForo } from './rules/xenforo';
import type { SitePage } from './site-page';
import type { SiteRule } from './site-rule';

// The first match wins, so a site comes before the software that it runs on.
const SITE_RULES: SiteRule[] = [
    royalRoad,
    archiveOfOurOwn,
    fanFictionNet,
    scribbleHub,
    wattpad,
    xenForo,
    syosetu,
    madara,
    novelFull,
    blogger,
    wordPress,
];

export function ruleForHost({ hostname }: URL): SiteRule | undefined {
    return SITE_RULES.find(({ hosts }) => hosts?.some((domain) => isOnDomain(hostname, domain)));
}

export function ruleForMarkup(page: SitePage): SiteRule | undefined {
    const isInPage = (marker: string) => page.attributeText.includes(marker);
    return SITE_RULES.find((rule) => rule.markers?.some(isInPage) || rule.isOwnPage?.(page));
}

/** `host` is set where the site's mirrors share one. */
export function identifyChapter(url: URL): { rule: SiteRule; id: string; host?: string } | null {
    const hostRule = ruleForHost(url);
    for (const rule of hostRule ? [hostRule] : SITE_RULES) {
        const id = rule.chapterId?.(url);
        if (id) {
            return { rule, id, host: hostRule?.areMirrors ? hostRule.hosts?.[0] : undefined };
        }
    }
    return null;
}

/** Whether the address holds an id that the site never gives to another chapter. */
export function hasLastingId(address: string): boolean {
    const identity = identifyChapter(new URL(address));
    return identity !== null && !identity.rule.isPositional;
}

export function isPositional(address: string): boolean {
    return identifyChapter(new URL(address))?.rule.isPositional === true;
}
