import { ImportError } from '../import-error';
import type { LinkOptions } from '../importer';
import { isBeneath } from '../links/folders';
import { pathOf } from '../page/addresses';
import type { RuledPage } from '../sites/read-with-rules';
import { holdsText, mayBeBlurb, openChapter, type Visit } from './chapter-page';
import { findList, type ListSearch } from './find-list';
import { type FoundChapters, openChain } from './open-chain';
import { openList } from './open-list';
import { openStart } from './open-start';
import type { Opening } from './opening';
import { requestsLeft, withinBudget } from './preview-budget';
import { readChapter } from './read-chapter';
import { orNull } from './refusal';
import { authorOn, fetchAuthor, findUnreadStoryPage } from './story-author';

/** Fetches what the budget allows of the chapter that listening starts at, so that Confirm has less to wait for. */
async function fetchAhead({ linked, chapters }: FoundChapters, visit: Visit): Promise<void> {
    const chapter = linked?.chapter ?? chapters[0];
    if (chapter?.url && !chapter.text) {
        await orNull(readChapter(chapter.url, withinBudget(visit)), visit.errand.signal);
    }
}

async function openWithoutList(
    start: RuledPage,
    { passed, failure }: ListSearch,
    visit: Visit,
): Promise<FoundChapters> {
    const leadsToFirst = ({ url }: RuledPage) => url === start.url || isBeneath(start.url, url) || !holdsText(start);
    const firstUrl =
        passed.filter(leadsToFirst).find(({ reading }) => reading.firstChapterUrl)?.reading.firstChapterUrl ?? null;
    const isLanding = !holdsText(start) || (firstUrl && (isBeneath(firstUrl, start.url) || mayBeBlurb(start)));
    if (!isLanding) {
        return openChain(start, firstUrl, visit);
    }
    if (!firstUrl) {
        const isRefused = failure && failure.kind !== 'not-found';
        throw isRefused
            ? failure
            : new ImportError('no-text', 'The page holds neither story text nor a list of chapters.');
    }
    const chain = await openChain(await openChapter(firstUrl, visit), null, visit);
    return { ...chain, linked: chain.linked && { ...chain.linked, isAsked: false } };
}

/** Finds out what a link leads to, in a few requests however long the story is. */
export async function openStory(url: string, visit: Visit, onProgress: LinkOptions['onProgress']): Promise<Opening> {
    onProgress?.('page');
    const start = await openStart(url, visit);
    onProgress?.('contents');
    const search = await findList(start, visit);
    const { listPage, passed } = search;
    const chapters = listPage
        ? await openList(start, listPage, visit, () => onProgress?.('first-chapter'))
        : await openWithoutList(start, search, visit);
    await fetchAhead(chapters, visit);
    const { sample, title: sharedTitle, ...found } = chapters;

    // A bare list from an endpoint has no title of its own, and a page beside the story has another story's.
    const isBareList = ({ page }: RuledPage) => page.html.trimStart().startsWith('<') && !page.has('title');
    const isAbove = ({ url }: RuledPage) => pathOf(url) !== '' && isBeneath(start.url, url);
    const storyPages = passed.filter((opened) => (opened === listPage || isAbove(opened)) && !isBareList(opened));
    const readings = [...storyPages, start, sample].map(({ reading }) => reading);
    const title =
        sharedTitle ??
        readings.find(({ storyTitle }) => storyTitle)?.storyTitle ??
        sample.reading.chapterTitle ??
        start.page.url.host;
    const authors = [...readings.map(({ author }) => author), ...passed.map((opened) => authorOn(opened, title))];
    const opening = { ...found, title, author: authors.find(Boolean) ?? null, language: sample.reading.language };
    const authorUrl = opening.author ? undefined : findUnreadStoryPage(start, passed);
    return authorUrl && requestsLeft(visit) > 0
        ? { ...opening, author: await fetchAuthor(authorUrl, title, withinBudget(visit)) }
        : { ...opening, authorUrl };
}
