import { findChapterLabel, UNNUMBERED_CHAPTER } from '../../text/chapter-number';
import { comparable } from '../../text/tidy-text';
import { folderOf, hostOf, pathOf, resolveUrl, siteNameOf } from '../addresses';
import { namesOf } from '../dom';
import type { Line } from '../layout/layout';
import { LINK_WORDS, linkWords } from '../links/link-words';
import { hintedText, type Page } from '../page';
import type { Stretch } from '../story/find-story';

const SEPARATOR = / [|–—·•»«:/~-]{1,2} | ?[|｜_] ?| #| ?[＜【[]|, (?=by |an? .*fanfic|第)|,(?=[\u3400-\u9fff])/;
const SALES_WORDS =
    /^(?:read|lire|leer|читать) | (?:novel )?(?:online(?: for)?(?: free)?|free online)$|(?:最新章[节節]|全文[阅閱][读讀]|[无無][弹彈]窗|在线阅读|免费阅读).*|^《|》$/gi;
const STORY_META = ['og:novel:book_name', 'og:novel:novel_name', 'og:novel:name'];
const LONGEST_TITLE = 200;

function isChapterLike(title: string): boolean {
    return findChapterLabel(title) !== null || UNNUMBERED_CHAPTER.test(title) || /^[\d. ]+$/.test(title);
}

function isSiteName(page: Page, name: string): boolean {
    const [words, site] = [comparable(name), comparable(siteNameOf(page.url))];
    const isDeclared = words === comparable(page.meta.get('og:site_name') ?? '') && name.length < 40;
    return isDeclared || words === site || words === comparable(hostOf(page.url)) || words === `the${site}`;
}

function titleParts({ title, meta }: Page): string[] {
    const parts = (title || (meta.get('og:title') ?? '')).slice(0, LONGEST_TITLE * 2).split(SEPARATOR);
    return parts.map((part) => part.replace(SALES_WORDS, '').trim()).filter(Boolean);
}

/** Whether the page's `title` holds these words, which tells a title from any other heading or link. */
function titleMatcher({ title, meta }: Page): (text: string) => boolean {
    const whole = `${title} ${meta.get('og:title') ?? ''}`;
    const [words, longest] = [comparable(whole), Math.min(whole.length + 8, LONGEST_TITLE)];
    return (text) => {
        const own = text.length <= longest ? comparable(text) : '';
        return own.length > 1 && words.includes(own);
    };
}

function isTitleLine({ role, box }: Line): boolean {
    return role === 'heading' || /title|\btit\b/i.test(box.element ? namesOf(box.element) : '');
}

/** A link back to the story is named after it, and so is part of the page's `title`. */
function linkedStoryTitle(page: Page, isInTitle: (text: string) => boolean): string | undefined {
    const folder = folderOf(page.url);
    const parts = titleParts(page).map(comparable);
    const rated = page.layout.links.flatMap(({ text, href }) => {
        const url = isInTitle(text) && !isChapterLike(text) && !isSiteName(page, text) && resolveUrl(href, page.base);
        if (
            !url ||
            pathOf(url) === '' ||
            pathOf(url) === pathOf(page.url) ||
            /\/(?:users?|u|authors?|profile|members?|tags?|genres?)\//.test(url)
        ) {
            return [];
        }
        const own = comparable(text);
        const fit = parts.includes(own)
            ? 2
            : parts.some((part) => part.startsWith(own)) || own.startsWith(parts[0] ?? '?')
              ? 1
              : 0;
        const isAbove = folder.startsWith(folderOf(url));
        return fit > 0 && (fit > 1 || isAbove || own.length * 3 > (parts[0]?.length ?? 0))
            ? [{ text, score: fit + (isAbove ? 1 : 0) + Math.min(own.length, 30) / 20 }]
            : [];
    });
    return rated.sort((a, b) => b.score - a.score)[0]?.text;
}

export function findChapterTitle(
    page: Page,
    story: Stretch | undefined,
    storyTitle: string | null,
    listedAs?: string,
): string | null {
    const isInTitle = titleMatcher(page);
    const name = comparable(storyTitle ?? '');
    const withoutStory = (text: string) =>
        storyTitle && text.startsWith(storyTitle) ? text.slice(storyTitle.length).replace(/^[\s,:|–—-]+/, '') : text;
    const isOwn = (text: string) => text !== '' && comparable(text) !== name && !isSiteName(page, text);

    const start = story?.firstLine ?? 0;
    const near = page.layout.lines.slice(Math.max(0, start - 40), start + 3);
    const rated = near.flatMap((line, index) => {
        const text = line.text.length < LONGEST_TITLE && isTitleLine(line) ? withoutStory(line.text) : '';
        const isChapter = isChapterLike(text);
        const isAuthor = line.links.some(({ href }) => /\/(?:users?|u|authors?|profile|members?)\//.test(href));
        const score = (isInTitle(text) ? 2 : 0) + (isChapter ? 2 : 0) + (line.box.element?.name === 'h1' ? 1 : 0);
        return isOwn(text) && !isAuthor && score > 0 ? [{ text, score: score + index / 100 }] : [];
    });
    const best = rated.sort((a, b) => b.score - a.score)[0];
    const parts = titleParts(page).map(withoutStory).filter(isOwn);
    return (
        (best && best.score >= 2 ? best.text : (listedAs ?? parts.find(isChapterLike) ?? best?.text)) ??
        (titleParts(page)[0] === storyTitle && parts.length > 1 ? null : parts[0]) ??
        null
    );
}

export function findStoryTitle(page: Page, isChapter: boolean): string | null {
    const declared = hintedText(page, 'storyTitle') ?? STORY_META.map((name) => page.meta.get(name)).find(Boolean);
    if (declared) {
        return declared;
    }
    const isInTitle = titleMatcher(page);
    const headings = page.layout.lines.filter((line) => line.text.length < LONGEST_TITLE && isTitleLine(line));
    const isStory = (text: string) =>
        text !== '' && !isSiteName(page, text) && !isChapterLike(text) && !LINK_WORDS.contents.test(linkWords(text));
    const named = headings
        .map(({ text }) => /^(?:chapter index|table of contents) (?:for|of) (.+?)(?: by \S+)?$/i.exec(text)?.[1])
        .find(Boolean);
    const linked = isChapter ? linkedStoryTitle(page, isInTitle) : named;
    if (linked) {
        return linked;
    }

    // "The Tale Chapter 3: The Toll" names the story before the chapter.
    const allParts = titleParts(page);
    const parts = allParts
        .map((part) => part.slice(0, findChapterLabel(part)?.start).replace(/[\s,:]+$/, ''))
        .filter(isStory);
    const site = allParts.find((part) => isSiteName(page, part)) ?? page.meta.get('og:site_name');
    const isBlogPost =
        isChapter &&
        allParts.length === 2 &&
        parts[0] === allParts[0] &&
        (page.meta.has('article:published_time') || /wordpress|blogger/i.test(page.meta.get('generator') ?? ''));
    if (isBlogPost) {
        return allParts[1]!;
    }
    const first = comparable(parts[0] ?? '');
    const heading = headings
        .map(({ text }) => text.replace(SALES_WORDS, '').split(/ \| /)[0]!)
        .find(
            (text) =>
                isStory(text) &&
                isInTitle(text) &&
                (comparable(text).startsWith(first) || first.startsWith(comparable(text))),
        );
    return (
        (first ? (heading ?? parts[0]) : site) ?? headings.find(({ box }) => box.element?.name === 'h1')?.text ?? null
    );
}
