import type { ChapterText } from '@/storage/queue-storage';
import { hashText } from '@/utils/hash';

import type { Errand } from '../fetch/page-fetcher';
import { ImportError } from '../import-error';
import { isBeneath } from '../links/folders';
import { isSamePage } from '../links/source-key';
import type { RuledPage } from '../sites/read-with-rules';
import { findChapterLabel } from '../text/chapter-number';
import { numberInTitle } from './entry';
import { namesOnPage } from './page-names';
import { hasKind, RefusedPage } from './refusal';
import type { ChapterLinks, SiteReader } from './site-reader';

const LONGEST_BLURB_WORDS = 600;
const SAMPLE_LENGTH = 200;
const FIRST_PAGE_MARK = / ?[(（[](?:第 ?)?1 ?\/ ?\d+ ?[页頁]?[)）\]]$/;

/** `isSaved` says whether the library has a chapter with that source key. */
export type Visit = { reader: SiteReader; errand: Errand; isSaved?(sourceKey: string): Promise<boolean> };

export function holdsText({ reading }: RuledPage): boolean {
    return (reading.kind === 'chapter' || reading.kind === 'single-page') && reading.wordCount > 0;
}

export function hasSameText(one: RuledPage, other: RuledPage): boolean {
    return one.reading.content.text === other.reading.content.text;
}

/** `?page=3` or `chapter-7-2` looks like more of a chapter, but may be the next one. */
export function areNumberedApart(one: RuledPage, other: RuledPage): boolean {
    // A heading within a long chapter may have a number of its own, so the page's `title` comes first.
    const [own, others] = [one, other].map(
        ({ page, reading }) => findChapterLabel(`${page.text('title')} | ${reading.chapterTitle}`)?.number,
    );
    return own !== undefined && others !== undefined && own !== others;
}

/** The first and last chapters often link to the story's own page as their neighbour. */
export function linksOf(opened: RuledPage): ChapterLinks {
    const { url, reading } = opened;
    const { chapterTitle, continuationUrl, content } = reading;
    const title = (continuationUrl ? chapterTitle?.replace(FIRST_PAGE_MARK, '') : chapterTitle) ?? '';
    const toChapter = (link: string | null) =>
        link && !reading.contentsUrls.some((contents) => isSamePage(contents, link)) ? link : null;
    const isPastFirst = (numberInTitle(title) ?? 0) > 1;
    return {
        url,
        title,
        next: toChapter(reading.nextUrl),
        previous: isPastFirst ? reading.previousUrl : toChapter(reading.previousUrl),
        sample: hashText(`${content.text.length}`, content.text.slice(0, SAMPLE_LENGTH)),
        postTitle: opened.rule?.asideTitle && opened.page.text('title'),
        names: title ? undefined : namesOnPage(opened),
    };
}

/** A landing page's description reads like a short chapter with no neighbours. */
export function mayBeBlurb(opened: RuledPage): boolean {
    const { title, next, previous } = linksOf(opened);
    return !next && !previous && numberInTitle(title) === null && opened.reading.wordCount < LONGEST_BLURB_WORDS;
}

/** The text of a page that is a whole chapter by itself. */
export function wholeTextOf(opened: RuledPage): ChapterText | undefined {
    const { content, wordCount, continuationUrl } = opened.reading;
    const isPartial = continuationUrl || opened.rule?.textRequest?.(opened.page.url);
    return isPartial ? undefined : { ...content, wordCount };
}

/** A post may only announce a chapter, and link to it. */
export async function openPage(url: string, { reader, errand }: Visit): Promise<RuledPage> {
    const opened = await reader.open({ url }, errand);
    const announced = opened.rule?.announcedUrl?.(opened.reading, opened.page);
    return announced ? reader.open({ url: announced }, errand) : opened;
}

/** The first page of a chapter's text. */
export async function openChapter(url: string, { reader, errand }: Visit): Promise<RuledPage> {
    const openText = (rule = reader.ruleFor(new URL(url))) => {
        const request = rule?.textRequest?.(new URL(url));
        // Text copied from a site carries its markup to others, which have no such endpoint.
        return (
            request &&
            reader
                .open(request, errand, { rule })
                .catch((error: unknown) => (hasKind(error, 'not-found') ? undefined : Promise.reject(error)))
        );
    };
    let opened = await openText();
    if (!opened) {
        opened = await openPage(url, { reader, errand });
        opened = (await openText(opened.rule)) ?? opened;
    }
    if (isBeneath(url, opened.url)) {
        throw new ImportError('not-found', `${opened.page.url.host} no longer has this chapter.`);
    }
    if (!holdsText(opened)) {
        throw new RefusedPage('no-text', `The page at ${opened.page.url.host} holds no story text.`, opened);
    }
    return opened;
}
