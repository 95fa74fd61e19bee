import { findChapterLabel, openingChapterLabel } from '../../text/chapter-number';
import { comparable } from '../../text/tidy-text';
import type { Page } from '../page';
import type { Stretch } from '../story/stretch';
import { isChapterName, isSiteName, isTitleLine, NOT_A_TITLE_LINK, titleMatcher, titleParts } from './title-parts';
import { findTwoLineTitle } from './two-line-title';

const LINES_ABOVE = 40;
const LINES_WITHIN = 3;
const LONGEST_OPENING_TITLE = 100;

/** A heading near the story's start, else the name that the chapter list gives, else a piece of the page's `title`. */
function siteGivenTitle(
    page: Page,
    story: Stretch | undefined,
    storyTitle: string | null,
    listedAs?: string,
): string | null {
    const isInTitle = titleMatcher(page);
    const withoutStory = (text: string) => {
        const rest = storyTitle && text.startsWith(storyTitle) ? text.slice(storyTitle.length) : '';
        return rest && isChapterName(rest.replace(/^[\s,:|/–—-]+/, '')) ? rest.replace(/^[\s,:|/–—-]+/, '') : text;
    };
    const isOwn = (text: string) => comparable(text) !== comparable(storyTitle ?? '') && !isSiteName(page, text);

    const start = story?.firstLine ?? 0;
    const near = page.layout.lines.slice(Math.max(0, start - LINES_ABOVE), start + LINES_WITHIN).filter(isTitleLine);
    const rated = near.flatMap(({ text: whole, links, box }, nearness) => {
        const text = withoutStory(whole);
        const score = (isInTitle(text) ? 2 : 0) + (isChapterName(text) ? 2 : 0) + (box.element?.name === 'h1' ? 1 : 0);
        const isName = isOwn(text) && !links.some(({ href }) => NOT_A_TITLE_LINK.test(href));
        return isName && score > 0 ? [{ text, score: score + nearness / 100 }] : [];
    });
    const [heading] = rated.sort((a, b) => b.score - a.score);
    if (heading && heading.score >= 2) {
        return heading.text;
    }
    const parts = titleParts(page).map(withoutStory);
    const opening = parts.slice(0, 1).find(isOwn);
    return listedAs ?? parts.filter(isOwn).find(isChapterName) ?? heading?.text ?? opening ?? null;
}

/** Where the site says only "Chapter 4" and the text opens with "Chapter 4: The Toll", the fuller name is the title. */
export function findChapterTitle(
    page: Page,
    story: Stretch | undefined,
    storyTitle: string | null,
    listedAs?: string,
): string | null {
    const given = siteGivenTitle(page, story, storyTitle, listedAs);
    const label = findChapterLabel(given ?? '');
    const twoLines = findTwoLineTitle(page);
    if (twoLines && comparable(twoLines.name) !== comparable(storyTitle ?? '')) {
        const isSameNumber =
            label?.number === findChapterLabel(twoLines.label)?.number && !comparable(given?.slice(label?.end) ?? '');
        if (isSameNumber || comparable(given ?? '') === comparable(twoLines.name)) {
            return `${twoLines.label}${/[a-zа-я]/i.test(twoLines.label) ? ':' : ''} ${twoLines.name}`;
        }
    }
    if (!story || !label || label.end !== given?.length) {
        return given;
    }
    const isFuller = (text: string) => {
        const own = text.length < LONGEST_OPENING_TITLE ? openingChapterLabel(text) : null;
        return own?.number === label.number && /^(?:[:.]| [-–—]) ?\S/.test(text.slice(own.end));
    };
    const opening = page.layout.lines.slice(story.firstLine, story.firstLine + LINES_WITHIN);
    return opening.map(({ text }) => text).find(isFuller) ?? given;
}
