import type { CleanText } from '../text/clean-paragraphs';
import { countWords } from '../text/count-words';
import { detectLanguage } from '../text/detect-language';
import { type Paragraph, toContent } from '../text/paragraph';
import { LONGEST_UNSPLIT_WORDS, splitStory } from '../text/split-story';
import { findAuthor } from './about/author';
import { findBlock, findProceedUrl, withholdsText } from './about/blocked';
import { findChapterTitle } from './about/chapter-title';
import { findStoryTitle } from './about/story-title';
import { titleMatcher } from './about/title-parts';
import { siteNameOf } from './addresses';
import { isJsonReply } from './embedded-json';
import { chapterLinks } from './links/chapter-links';
import { findChapterList, listsWholeStory } from './links/chapter-list';
import { findNeighbours } from './links/neighbours';
import { nextListPage } from './links/paging';
import { findStoryLinks } from './links/story-links';
import { hintedText, openPage, type Page } from './page';
import { isContentsPage, isStrayText, leadsToChapter } from './page-kind';
import type { ListedChapter, PageHints, PageReading } from './page-reading';
import type { ParsedPage } from './parse-page';
import { findEmbeddedStory } from './story/embedded-story';
import { findStory } from './story/find-story';
import { readBody, readStory } from './story/read-story';
import type { Titles } from './story/repeated-titles';
import { withSpill } from './story/spilt-story';
import type { Stretch } from './story/stretch';

/** Markup with less text than this may be a shell that a script fills. */
const LONGEST_SHELL = 600;
const SHORTEST_BOOK = 80_000;

function lengthOf(paragraphs: Paragraph[]): number {
    return paragraphs.reduce((length, { text }) => length + text.length, 0);
}

function findStretches(page: Page): Stretch[] {
    const { hinted, layout, url } = page;
    const last = hinted.at(-1) ?? (isJsonReply(page) ? undefined : findStory(layout, url));
    return last ? [...hinted.slice(0, -1), withSpill(layout, last)] : [];
}

function readText(page: Page, stretches: Stretch[], titles: Titles): CleanText {
    const shown = readStory(page.layout, stretches, titles);
    const isShell = lengthOf(shown.paragraphs) < LONGEST_SHELL;
    const embedded = isShell && page.hinted.length === 0 && !withholdsText(page) ? findEmbeddedStory(page) : null;
    return embedded ? readBody(embedded, titles) : shown;
}

function languageOf({ html }: Page, text: string, listed: ListedChapter[]): string {
    const declared = /<html[^>]*\slang=["']?([\w-]+)/i.exec(html.slice(0, 2000))?.[1];
    return detectLanguage([text, ...listed.slice(0, 20).map(({ title }) => title)].join(' '), declared);
}

/** All that one page says. `hints` come from a site rule, and the general path fills in whatever they leave open. */
export function readPage(parsed: ParsedPage, hints: PageHints = {}): PageReading {
    const page = openPage(parsed, hints);
    const stretches = findStretches(page);
    const [story] = stretches;
    const neighbours = findNeighbours(page, story);
    const around = [...neighbours.next, ...neighbours.previous];
    const hasPassage = story !== undefined && story.endLine - story.firstLine > 5;
    const list = findChapterList(page, hasPassage && around.some(leadsToChapter));

    const serialTitle = findStoryTitle(page, 'chapter', around.length > 0);
    const chapterTitle =
        hintedText(page, 'chapterTitle') ?? findChapterTitle(page, story, serialTitle, list.current?.title);

    // In a whole book, the first heading is no repeated title: it opens chapter 1.
    const mayBeBook = around.length === 0 && !list.current && lengthOf(page.layout.lines) > SHORTEST_BOOK;
    const clean = readText(page, stretches, {
        chapterTitle: mayBeBook ? null : chapterTitle,
        storyTitle: serialTitle,
        siteName: siteNameOf(page.url),
        isInPageTitle: titleMatcher(page),
    });
    const content = toContent(clean.paragraphs, clean.supportLinks);
    const words = countWords(content.text);
    const storyLinks = findStoryLinks(page, serialTitle);

    const findings = { story, words, list, around, storyLinks };
    const isContents = isContentsPage(page, findings);
    const blockReason = findBlock(page, findings, isContents);
    const chapters = isContents || listsWholeStory(list) ? list.chapters : [];
    const links = isContents
        ? { nextUrl: nextListPage(page, neighbours.next, chapters), previousUrl: null, continuationUrl: null }
        : chapterLinks(page, neighbours, list, chapterTitle);

    const hasText = !isContents && !blockReason && !isStrayText(page, findings);
    const standsAlone = Object.values(links).every((url) => url === null) && chapters.length < 2;
    const isBook = hasText && standsAlone && words > LONGEST_UNSPLIT_WORDS;
    const storyTitle = isContents || isBook ? findStoryTitle(page, 'story') : serialTitle;
    const textKind = isBook ? 'single-page' : hasText ? 'chapter' : 'empty';
    return {
        kind: blockReason ? 'blocked' : isContents ? 'contents' : textKind,
        blockReason,
        proceedUrl: blockReason === 'adult-gate' ? findProceedUrl(page) : null,
        storyTitle,
        author: findAuthor(page, hasText ? story : undefined),
        chapterTitle: isContents ? null : chapterTitle,
        language: languageOf(page, content.text, isContents ? chapters : []),
        content: hasText ? content : toContent([], clean.supportLinks),
        wordCount: hasText ? words : 0,
        ...links,
        ...storyLinks,
        chapters,
        listedNewestFirst: chapters.length > 0 && list.listedNewestFirst,
        parts: isBook ? splitStory(storyTitle ?? '', clean) : [],
    };
}
