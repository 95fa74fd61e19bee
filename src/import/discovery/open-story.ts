import { ImportError } from '../import-error';
import type { LinkOptions } from '../importer';
import { isBeneath } from '../links/folders';
import { pathOf } from '../page/addresses';
import type { RuledPage } from '../sites/read-with-rules';
import { likelyFirstPage } from './address-numbers';
import { findList, type ListSearch } from './find-list';
import { readFromFirstPage } from './follow-link';
import { type FoundChapters, openChain } from './open-chain';
import { openList } from './open-list';
import type { Opening } from './opening';
import { holdsText, mayBeBlurb, openChapter, type Visit } from './read-chapter';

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
    { passed, failure }: ListSearch,
    visit: Visit,
    budget: number,
): Promise<FoundChapters> {
    const leadsToFirst = ({ url }: RuledPage) => url === start.url || isBeneath(start.url, url) || !holdsText(start);
    const firstUrl =
        passed.filter(leadsToFirst).find(({ reading }) => reading.firstChapterUrl)?.reading.firstChapterUrl ?? null;
    const isLanding = !holdsText(start) || (firstUrl && (isBeneath(firstUrl, start.url) || mayBeBlurb(start)));
    if (!isLanding) {
        return openChain(start, firstUrl, visit, budget);
    }
    if (!firstUrl) {
        const isRefused = failure && failure.kind !== 'not-found';
        throw isRefused
            ? failure
            : new ImportError('no-text', 'The page holds neither story text nor a list of chapters.');
    }
    const chain = await openChain(await openChapter(firstUrl, visit), null, visit, 0);
    return { ...chain, linked: chain.linked && { ...chain.linked, isAsked: false } };
}

/** Finds out what a link leads to, in a few requests however long the story is. */
export async function openStory(url: string, visit: Visit, onProgress: LinkOptions['onProgress']): Promise<Opening> {
    onProgress?.('page');
    const start = await openStart(url, visit);
    onProgress?.('contents');
    const search = await findList(start, visit);
    const { listPage, passed, requests } = search;
    const budget = PREVIEW_REQUESTS - 1 - requests;
    const { sample, ...found } = listPage
        ? await openList(start, listPage, visit, budget - 1, () => onProgress?.('first-chapter'))
        : await openWithoutList(start, search, visit, budget);

    // A bare list from an endpoint has no title of its own, and a page beside the story has another story's.
    const isBareList = ({ page }: RuledPage) => page.html.trimStart().startsWith('<') && !page.has('title');
    const isAbove = ({ url }: RuledPage) => pathOf(url) !== '' && isBeneath(start.url, url);
    const storyPages = passed.filter((opened) => (opened === listPage || isAbove(opened)) && !isBareList(opened));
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
