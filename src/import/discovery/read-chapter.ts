import type { ChapterText } from '@/storage/queue-storage';
import { hashText } from '@/utils/hash';

import type { Errand } from '../fetch/page-fetcher';
import { ImportError } from '../import-error';
import { isBeneath } from '../links/folders';
import { isSamePage, partIndexOf, sourceKeyOf, withoutFragment } from '../links/source-key';
import type { RuledPage } from '../sites/read-with-rules';
import { joinContents } from '../text/join-contents';
import { likelyFirstPage } from './address-numbers';
import { numberInTitle } from './entry';
import { namesOnPage } from './page-names';
import { hasKind, RefusedPage } from './refusal';
import type { ChapterLinks, SiteReader } from './site-reader';

const MOST_PAGES = 200;
const LONGEST_BLURB_WORDS = 600;
const LONGEST_ASIDE_WORDS = 1000;
const SAMPLE_LENGTH = 200;
const FIRST_PAGE_MARK = / ?[(（[](?:第 ?)?1 ?\/ ?\d+ ?[页頁]?[)）\]]$/;

export type Visit = { reader: SiteReader; errand: Errand };

/** `pageKeys` are the source keys of all its pages. */
export type ReadChapter = ChapterLinks & {
    text: ChapterText;
    pageKeys: string[];
    isAside: boolean;
    firstPage: RuledPage;
};

export function holdsText({ reading }: RuledPage): boolean {
    return (reading.kind === 'chapter' || reading.kind === 'single-page') && reading.wordCount > 0;
}

export function hasSameText(one: RuledPage, other: RuledPage): boolean {
    return one.reading.content.text === other.reading.content.text;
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

async function readPart(url: string, index: number, { reader, errand }: Visit): Promise<ReadChapter> {
    const firstPage = await reader.open({ url: withoutFragment(url) }, errand);
    const part = firstPage.reading.parts[index];
    if (!part) {
        throw new ImportError('not-found', 'The page no longer holds this chapter.');
    }
    return { url, title: part.title, next: null, previous: null, text: part, pageKeys: [], isAside: false, firstPage };
}

/** A chapter with all its pages, or an error: a part of one is never returned. */
export async function readChapter(url: string, visit: Visit): Promise<ReadChapter> {
    const partIndex = partIndexOf(url);
    if (partIndex !== null) {
        return readPart(url, partIndex, visit);
    }
    const first = await openChapter(url, visit);
    const pageKeys = [sourceKeyOf(url), sourceKeyOf(first.url)];
    const readings = [first.reading];
    let last = first;
    while (last.reading.continuationUrl && !pageKeys.includes(sourceKeyOf(last.reading.continuationUrl))) {
        if (readings.length === MOST_PAGES) {
            throw new ImportError('too-large', `The chapter runs over more than ${MOST_PAGES} pages.`);
        }
        pageKeys.push(sourceKeyOf(last.reading.continuationUrl));
        last = await openChapter(last.reading.continuationUrl, visit);
        // Past the last page, some sites serve that page again.
        if (last.reading.content.text === readings.at(-1)!.content.text) {
            break;
        }
        readings.push(last.reading);
    }
    const links = linksOf(first);
    if (last !== first) {
        // Some sites link to the other chapters only from the last page.
        const { next, previous } = linksOf(last);
        const isOwnPage =
            previous && (pageKeys.includes(sourceKeyOf(previous)) || likelyFirstPage(previous) === first.url);
        Object.assign(links, { next, previous: links.previous ?? (isOwnPage ? null : previous) });
    }
    visit.reader.linksSeen.set(pageKeys[0]!, links);
    const content =
        readings.length > 1 ? joinContents(readings.map((reading) => reading.content)) : first.reading.content;
    const wordCount = readings.reduce((sum, reading) => sum + reading.wordCount, 0);
    const isAside = first.rule?.asideTitle?.test(links.title) === true && wordCount < LONGEST_ASIDE_WORDS;
    return { ...links, text: { ...content, wordCount }, pageKeys, isAside, firstPage: first };
}
