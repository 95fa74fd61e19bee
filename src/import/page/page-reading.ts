import type { ChapterContent } from '@/models/chapter';

/** A reply as it was served. `url` is the address after redirects, with the fragment that was asked for. */
export type PageResponse = { url: string; bytes: Uint8Array; contentType?: string | null; status?: number };

/** What a site rule tells the general extractor. Each is a list of CSS selectors, and one that finds nothing is ignored. */
export type PageHints = {
    /** The story's container. The first selector that matches is used, with all its matches in order. */
    text?: string[];
    /** Never story text. Support links inside are still collected. */
    drop?: string[];
    storyTitle?: string[];
    author?: string[];
    chapterTitle?: string[];
    /** The link to the next chapter. */
    next?: string[];
    /** The links or `option`s of the chapter list. */
    chapterLinks?: string[];
    /** Present only where the text is a teaser for a paid chapter. */
    locked?: string[];
    /** The page was reached by a contents link or a list's pager, so any list on it outweighs its text. */
    expectsList?: boolean;
};

export type BlockReason = 'challenge' | 'login' | 'adult-gate' | 'not-found' | 'paywall';

export type ListedChapter = { title: string; url: string; locked?: boolean };

export type ChapterDraft = ChapterContent & { title: string; wordCount: number };

/** All that one page says, found without any request. Addresses are absolute http(s). */
export type PageReading = {
    kind: 'chapter' | 'contents' | 'single-page' | 'blocked' | 'empty';
    blockReason: BlockReason | null;
    /** On an adult gate, the link that passes it. */
    proceedUrl: string | null;
    storyTitle: string | null;
    author: string | null;
    chapterTitle: string | null;
    language: string;
    content: ChapterContent;
    wordCount: number;
    /** The next chapter, or on a contents page the list's next page. */
    nextUrl: string | null;
    previousUrl: string | null;
    /** The rest of this same chapter, where it is spread over several pages. */
    continuationUrl: string | null;
    /** Where this page says the story's contents or landing page is, likeliest first. */
    contentsUrls: string[];
    /** A "first chapter" or "start reading" link. */
    firstChapterUrl: string | null;
    /** The chapters listed on this page, in reading order. */
    chapters: ListedChapter[];
    /** Whether the page itself listed them newest first, so that its later pages hold earlier chapters. */
    listedNewestFirst: boolean;
    /** For a `single-page` story, its text split into chapters. */
    parts: ChapterDraft[];
};
