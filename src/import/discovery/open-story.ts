import { ImportError } from '../import-error';
import type { LinkOptions } from '../importer';
import { isBeneath } from '../links/source-key';
import type { RuledPage } from '../sites/read-with-rules';
import { likelyFirstPage } from './address-numbers';
import { findList } from './find-list';
import { readFromFirstPage } from './follow-link';
import { type FoundChapters, openChain } from './open-chain';
import { openList } from './open-list';
import type { Opening } from './opening';
import { holdsText, openChapter, type Visit } from './read-chapter';

const PREVIEW_REQUESTS = 4;

async function openStart(url: string, visit: Visit): Promise<RuledPage> {
    const opened = await visit.reader.open({ url }, visit.errand);
    if (!holdsText(opened) || !likelyFirstPage(opened.url)) {
        return opened;
    }
    return visit.reader.open({ url: (await readFromFirstPage(opened.url, visit)).url }, visit.errand);
}

async function openWithoutList(
    start: RuledPage,
    passed: RuledPage[],
    visit: Visit,
    budget: number,
): Promise<FoundChapters> {
    const leadsToFirst = ({ url }: RuledPage) => url === start.url || isBeneath(start.url, url) || !holdsText(start);
    const firstUrl =
        passed.filter(leadsToFirst).find(({ reading }) => reading.firstChapterUrl)?.reading.firstChapterUrl ?? null;
    const { nextUrl, previousUrl } = start.reading;
    const isLanding =
        !holdsText(start) ||
        (firstUrl && (isBeneath(firstUrl, start.url) || (!nextUrl && !previousUrl && start.reading.wordCount < 400)));
    if (!isLanding) {
        return openChain(start, firstUrl, visit, budget);
    }
    if (!firstUrl) {
        throw new ImportError('no-text', 'The page holds neither story text nor a list of chapters.');
    }
    const chain = await openChain(await openChapter(firstUrl, visit), null, visit, 0);
    return { ...chain, linked: chain.linked && { ...chain.linked, isAsked: false } };
}

/** Finds out what a link leads to, in a few requests however long the story is. */
export async function openStory(url: string, visit: Visit, onProgress: LinkOptions['onProgress']): Promise<Opening> {
    onProgress?.('page');
    const start = await openStart(url, visit);
    onProgress?.('contents');
    const { listPage, passed, requests } = await findList(start, visit);
    const budget = PREVIEW_REQUESTS - 1 - requests;
    const { sample, ...found } = listPage
        ? await openList(start, listPage, visit, budget - 1, () => onProgress?.('first-chapter'))
        : await openWithoutList(start, passed, visit, budget);

    // An endpoint's reply is a bare list, so it is asked last.
    const isEndpoint = ({ page, rule }: RuledPage) =>
        rule !== undefined && page.html.startsWith('<') && !page.has('title');
    const storyPages = listPage ? [listPage, ...passed].filter((opened) => !isEndpoint(opened)) : [];
    const readings = [...storyPages, start, sample].map(({ reading }) => reading);
    return {
        ...found,
        title:
            readings.find(({ storyTitle }) => storyTitle)?.storyTitle ??
            sample.reading.chapterTitle ??
            start.page.url.host,
        author: readings.find(({ author }) => author)?.author ?? null,
        language: sample.reading.language,
    };
}
