import { countWords } from '../text/count-words';
import { detectLanguage } from '../text/detect-language';
import { toContent } from '../text/paragraph';
import { LONGEST_UNSPLIT_WORDS, splitStory } from '../text/split-story';
import { findAuthor } from './about/author';
import { findBlock, findProceedUrl } from './about/blocked';
import { findChapterTitle, findStoryTitle } from './about/titles';
import { findChapterList } from './links/chapter-list';
import { chapterLinks } from './links/chapter-links';
import { findNeighbours } from './links/neighbours';
import { findStoryLinks, nextListPage } from './links/story-links';
import { hintedText, openPage, type Page } from './page';
import { isContentsPage } from './page-kind';
import type { PageHints, PageReading } from './page-reading';
import type { ParsedPage } from './parse-page';
import { findStory } from './story/find-story';
import { readStory } from './story/read-story';

const NO_LINKS = { nextUrl: null, previousUrl: null, continuationUrl: null };

function declaredLanguage({ html }: Page): string | undefined {
    return /<html[^>]*\slang=["']?([\w-]+)/i.exec(html.slice(0, 2000))?.[1];
}

/** All that one page says. `hints` come from a site rule, and the general path fills in whatever they leave open. */
export function readPage(parsed: ParsedPage, hints: PageHints = {}): PageReading {
    const page = openPage(parsed, hints);
    const stretches = page.hinted.length > 0 ? page.hinted : [findStory(page.layout, page.url) ?? []].flat();
    const [story] = stretches;
    const list = findChapterList(page);
    const neighbours = { next: findNeighbours(page, 'next', story), previous: findNeighbours(page, 'previous', story) };

    const ownStoryTitle = findStoryTitle(page, true);
    const chapterTitle =
        hintedText(page, 'chapterTitle') ?? findChapterTitle(page, story, ownStoryTitle, list.current?.title);
    const clean = readStory(page.layout, stretches, { chapterTitle, storyTitle: ownStoryTitle });
    const content = toContent(clean.paragraphs, clean.supportLinks);
    const wordCount = countWords(content.text);

    const isContents = isContentsPage(page, list, [...neighbours.next, ...neighbours.previous], wordCount);
    const blockReason = findBlock(page, story, wordCount, isContents && list.chapters.length > 2);
    const isChapter = !isContents && !blockReason && wordCount > 0;
    const storyTitle = isContents ? findStoryTitle(page, false) : ownStoryTitle;
    const chapters = !blockReason && (isContents || list.current || !list.isGuess) ? list.chapters : [];
    const sample = isContents
        ? `${content.text} ${chapters
              .slice(0, 20)
              .map(({ title }) => title)
              .join(' ')}`
        : content.text;

    const reading: PageReading = {
        kind: blockReason ? 'blocked' : isContents ? 'contents' : isChapter ? 'chapter' : 'empty',
        blockReason,
        proceedUrl: blockReason === 'adult-gate' ? findProceedUrl(page) : null,
        storyTitle,
        author: findAuthor(page, isChapter ? story : undefined),
        chapterTitle: isContents ? null : chapterTitle,
        language: detectLanguage(sample, declaredLanguage(page)),
        content: isChapter ? content : toContent([], clean.supportLinks),
        wordCount: isChapter ? wordCount : 0,
        ...(isContents ? NO_LINKS : chapterLinks(page, neighbours, list)),
        ...findStoryLinks(page, storyTitle),
        chapters,
        listedNewestFirst: chapters.length > 0 && list.listedNewestFirst,
        parts: [],
    };
    if (isContents) {
        return { ...reading, nextUrl: nextListPage(page, neighbours.next, new Set(chapters.map(({ url }) => url))) };
    }
    const standsAlone = !reading.nextUrl && !reading.previousUrl && !reading.continuationUrl && chapters.length < 2;
    if (isChapter && standsAlone && wordCount > LONGEST_UNSPLIT_WORDS) {
        return { ...reading, kind: 'single-page', parts: splitStory(storyTitle ?? '', clean) };
    }
    return reading;
}
