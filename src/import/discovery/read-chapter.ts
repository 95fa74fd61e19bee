import type { ChapterText } from '@/storage/queue-storage';

import { ImportError } from '../import-error';
import { partIndexOf, sourceKeyOf, withoutFragment } from '../links/source-key';
import type { RuledPage } from '../sites/read-with-rules';
import { joinContents } from '../text/join-contents';
import { areNumberedApart, hasSameText, linksOf, openChapter, type Visit } from './chapter-page';
import type { ChapterLinks } from './site-reader';

const MOST_PAGES = 200;
const LONGEST_ASIDE_WORDS = 1000;
const FIRST_PAGE_QUERY = /[?&](?:page|pg|p)=1$/;

/** `pageKeys` are the source keys of all its pages. */
export type ReadChapter = ChapterLinks & {
    text: ChapterText;
    pageKeys: string[];
    isAside: boolean;
    firstPage: RuledPage;
};

async function readPart(url: string, index: number, { reader, errand }: Visit): Promise<ReadChapter> {
    const firstPage = await reader.open({ url: withoutFragment(url) }, errand);
    const part = firstPage.reading.parts[index];
    if (!part) {
        throw new ImportError('not-found', 'The page no longer holds this chapter.');
    }
    return { url, title: part.title, next: null, previous: null, text: part, pageKeys: [], isAside: false, firstPage };
}

async function readPages(url: string, first: RuledPage, visit: Visit) {
    const pageKeys = [sourceKeyOf(url), sourceKeyOf(first.url)];
    const readings = [first.reading];
    let last = first;
    let nextChapter: string | undefined;
    for (let more = first.reading.continuationUrl; more; more = last.reading.continuationUrl) {
        const key = sourceKeyOf(more);
        if (pageKeys.includes(key)) {
            break;
        }
        if (readings.length === MOST_PAGES) {
            throw new ImportError('too-large', `The chapter runs over more than ${MOST_PAGES} pages.`);
        }
        const isListed = visit.reader.listedKeys.has(key) || (await visit.isSaved?.(key));
        const page = isListed ? null : await openChapter(more, visit);
        if (!page || areNumberedApart(first, page)) {
            nextChapter = more;
            break;
        }
        pageKeys.push(key);
        // Past the last page, some sites serve that page again.
        const isRepeat = hasSameText(page, last);
        last = page;
        if (isRepeat) {
            break;
        }
        readings.push(page.reading);
    }
    const links = linksOf(first);
    // Some sites link to the other chapters only from the last page.
    const { next, previous } = last === first ? links : linksOf(last);
    const isOwnPage =
        previous && last !== first && pageKeys.includes(sourceKeyOf(previous.replace(FIRST_PAGE_QUERY, '')));
    const around = { next: nextChapter ?? next, previous: links.previous ?? (isOwnPage ? null : previous) };
    return { readings, pageKeys, links: { ...links, ...around } };
}

/** A chapter with all its pages, or an error: a part of one is never returned. */
export async function readChapter(url: string, visit: Visit): Promise<ReadChapter> {
    const partIndex = partIndexOf(url);
    if (partIndex !== null) {
        return readPart(url, partIndex, visit);
    }
    const first = await openChapter(url, visit);
    const { readings, pageKeys, links } = await readPages(url, first, visit);
    visit.reader.linksSeen.set(pageKeys[0]!, links);
    const content =
        readings.length > 1 ? joinContents(readings.map((reading) => reading.content)) : first.reading.content;
    const wordCount = readings.reduce((sum, reading) => sum + reading.wordCount, 0);
    const isAside = first.rule?.asideTitle?.test(links.title) === true && wordCount < LONGEST_ASIDE_WORDS;
    return { ...links, text: { ...content, wordCount }, pageKeys, isAside, firstPage: first };
}
