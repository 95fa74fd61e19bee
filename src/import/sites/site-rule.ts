import type { PageRequest } from '../fetch/page-transport';
import type { PageHints, PageReading } from '../page/page-reading';
import type { SitePage } from './site-page';

/** What the general extractor cannot infer about one site. Everything but the name is optional. */
export type SiteRule = {
    name: string;
    /** Domains, with their subdomains. */
    hosts?: string[];
    /** The hosts serve the same stories, which are then all keyed by the first. */
    areMirrors?: boolean;
    /** The rule also applies, on any host, to a page with one of these in the attributes of a tag. */
    markers?: string[];
    /** Knows a page that has no marker, such as a shell for a script to fill. */
    isOwnPage?(page: SitePage): boolean;
    /** The least time between two background requests. */
    paceMs?: number;
    hints?: PageHints | ((page: SitePage) => PageHints);
    /** Corrects the general reading, for instance with a list that the page holds as JSON. */
    refine?(reading: PageReading, page: SitePage): Partial<PageReading> | undefined;
    /** The site's id for the chapter at an address. It is tried on every host, so it must be hard to mistake. */
    chapterId?(url: URL): string | undefined;
    /** An address names a place in the story, so removing a chapter moves the later ones. */
    isPositional?: boolean;
    /** Several chapters share a page, and the fragment says which is meant. */
    isIdInFragment?: boolean;
    /** The story's own page. */
    storyUrl?(page: SitePage): string | undefined;
    /** Where the chapter list is, likeliest first. It is asked again of each reply that leads to no list. */
    listRequests?(page: SitePage): (PageRequest | undefined)[];
    /** The list names every chapter, so nothing is looked for between or beyond its entries. */
    isListWhole?: boolean;
    /** Where a chapter's text is, if its page does not hold all of it. */
    textRequest?(chapterUrl: URL): PageRequest | undefined;
    /** The chapter that a short post only announces. */
    announcedUrl?(reading: PageReading, page: SitePage): string | undefined;
    /** Sent once the listener has agreed to pass the adult gate. */
    adultHeaders?: Record<string, string>;
    /** Titles of pages that next links pass through, but that are no chapters. */
    asideTitle?: RegExp;
};
