import { textOf } from '../page/dom';
import type { PageReading } from '../page/page-reading';
import type { SitePage } from './site-page';

export const BLOG_NOTICE =
    /^\W*(?:(?:an?|quick|brief|short|small|important|schedule|status|site|blog|patreon|release)\s+)*(?:announcements?|hiatus|updates?|notice|news|no chapter|delay(?:ed)?|fan ?art|poll|q ?& ?a)\b/i;

/**
 * A theme's links lead to the neighbouring posts, which need not be chapters. So where the author has written
 * links into the post, only those count: a chapter with a previous link and no next link is the last.
 */
export function preferWrittenLinks(page: SitePage, bodies: string[]): Partial<PageReading> | undefined {
    const links = bodies
        .flatMap((body) => page.all(`${body} a[href]`))
        .filter(({ attribs }) => !/next|prev/.test(attribs.rel ?? ''));
    const find = (label: RegExp) => page.resolve(links.find((link) => label.test(textOf(link)))?.attribs.href) ?? null;
    const nextUrl = find(/^\W*next(?: chapter)?\W*$/i);
    const previousUrl = find(/^\W*(?:prev(?:ious)?(?: chapter)?|last chapter)\W*$/i);
    return nextUrl || previousUrl ? { nextUrl, previousUrl } : undefined;
}
