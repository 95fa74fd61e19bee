import { findChapterLabel } from '../text/chapter-number';
import { endsSentence, startsWithSpeech } from '../text/sentence-ends';
import { folderOf, pathOf, placeOf } from './addresses';
import type { FoundList } from './links/chapter-list';
import type { Neighbour } from './links/neighbours';
import type { StoryLinks } from './links/story-links';
import type { Page } from './page';
import type { ListedChapter } from './page-reading';
import { isNamedAsBlurb, isNamedAsStory, withAncestors } from './story/box-shapes';
import type { Stretch } from './story/stretch';

/** What was found on a page: its likeliest text, that text's length in words, and where the page leads. */
export type Findings = {
    story: Stretch | undefined;
    words: number;
    list: FoundList;
    around: Neighbour[];
    storyLinks: StoryLinks;
};

/** A blurb or a review is seldom longer than this, and a chapter seldom shorter. */
const LONGEST_BLURB_WORDS = 600;
/** A caption, a footer or "Loading" has no more words than this. */
const STRAY_WORDS = 20;
const SERVER_ERROR =
    /(?:^|\| )(?:error )?5[02]\d:? [a-z -]*(?:error|gateway|unavailable|time-?out|timed out|is down|unreachable)$|^(?:database error|(?:site )?(?:under|down for) maintenance|account suspended)$/i;
/** What a site says in place of a chapter's text. */
const SITE_NOTICE = new RegExp(
    [
        // A story uses the same words, so each counts only in the phrases that sites put it in.
        String.raw`^(?:now |still )?loading(?:$|[.,…]| (?:the |your |next )?(?:chapter|content|page|text|story|library))`,
        String.raw`^\S+(?:\.\.\.|…)$|\bplease (?:wait(?:\W*$| (?:while|a|for the))|enable|try|refresh|reload|(?:log|sign) ?in)`,
        String.raw`\btry again later|^(?:(?:oops|sorry)\W+)?something went wrong\W*(?:$|try|please)|^try again\W*$`,
        String.raw`\bjavascript\b|\byour browser\b|\b(?:uses?|enable|accept|allow) cookies|rights reserved|©`,
        String.raw`\b(?:this|the next|no) (?:chapters?|content)\b(?! of)|^(?:the )?(?:chapters?|(?:chapter )?content) (?:is|are|not|will|has|failed|\w+ing\b|un\w+able)`,
        String.raw`^(?:\S+ ){0,2}coming soon\W*$|^(?:log|sign) ?in\b|(?:log|sign) ?in to (?:read|view|see|continue)`,
        '加载|読み込み|로딩|^(?:загруз|cargando|carregando|chargement)',
    ].join('|'),
    'i',
);

function isTitledAsChapter({ title }: Page): boolean {
    return findChapterLabel(title) !== null && !/latest|最新|\d ?- ?\d/i.test(title);
}

/** A link that says in words that it leads to the next or previous chapter. */
export function leadsToChapter({ unit, score }: Neighbour): boolean {
    return unit === 'chapter' && score >= 7;
}

/** Whether the page is a chapter among others: it links to one, is in its own list, or a site rule knows its text. */
export function isInSerial(page: Page, { list, around }: Findings): boolean {
    return page.hinted.length > 0 || list.current !== undefined || around.some(({ unit }) => unit === 'chapter');
}

/** A chapter may be one sentence. It then stands right under its heading, on a page that is one of a series. */
function isBriefChapter(page: Page, { story, words, list, around }: Findings): boolean {
    if (!story || words === 0 || words > STRAY_WORDS) {
        return false;
    }
    const { lines } = page.layout;
    const start = lines.findIndex(({ role }, index) => index >= story.firstLine && role === null);
    const prose = lines.slice(start, story.endLine).filter(({ role, links }) => role === null && links.length === 0);
    return (
        (isTitledAsChapter(page) || list.current !== undefined || around.some(({ unit }) => unit !== 'page')) &&
        lines.slice(Math.max(0, start - 2), start).some(({ role }) => role === 'heading') &&
        prose.some(({ text }) => endsSentence(text)) &&
        !prose.some(({ text }) => SITE_NOTICE.test(text) && !startsWithSpeech(text))
    );
}

/** A story's own page, whose list comes from elsewhere. Its blurb must not be taken for a chapter. */
function isLandingPage(page: Page, { story, words, around, storyLinks }: Findings): boolean {
    if (around.length > 0 || words > LONGEST_BLURB_WORDS || isTitledAsChapter(page)) {
        return false;
    }
    const { firstChapterUrl, contentsUrls } = storyLinks;
    const isBelow = (url: string) => pathOf(url).startsWith(folderOf(page.url));
    const isBlurb = story !== undefined && withAncestors(story.box).slice(0, 3).some(isNamedAsBlurb);
    return isBlurb || contentsUrls.some(isBelow) || (firstChapterUrl !== null && isBelow(firstChapterUrl));
}

/** Whether the page is there to lead to chapters. A chapter's page may list them too, in a menu or a sidebar. */
export function isContentsPage(page: Page, findings: Findings): boolean {
    const { list, around, words } = findings;
    const { chapters, isAside } = list;
    if (page.hints.expectsList && chapters.length > 0 && !list.current) {
        return true;
    }

    if (
        (page.hinted.length > 0 && words > 0) ||
        ((words > STRAY_WORDS || isBriefChapter(page, findings)) && (list.current || around.some(leadsToChapter)))
    ) {
        return false;
    }
    // An address that points to one long post of a thread asks for that post, whatever else the thread links to.
    if (placeOf(page.url).startsWith('#') && words > LONGEST_BLURB_WORDS && chapters.length * STRAY_WORDS < words) {
        return false;
    }
    const folder = folderOf(page.url);
    const below = chapters.filter(({ url }) => folder !== '/' && pathOf(url).startsWith(folder));
    // `/the-toll/2` is as likely the second page of this chapter, unless its link calls it a chapter.
    const isLaterPage = ({ url, title }: ListedChapter) =>
        /^\d$/.test(pathOf(url).slice(folder.length)) && !findChapterLabel(title);
    const isAbove = below.filter((chapter) => !isLaterPage(chapter)).length * 2 > chapters.length;
    if (isAbove && chapters.length > 2) {
        return true;
    }
    if (isTitledAsChapter(page) && words > STRAY_WORDS * 5) {
        return false;
    }
    const leadsOn = around.some(({ unit, score }) => unit !== 'page' && score >= 4);
    const isIncidental =
        list.source === 'links' &&
        !isAbove &&
        (chapters.length < 2 ||
            (leadsOn &&
                words > STRAY_WORDS * 2 &&
                (isAside || (chapters.length < 10 && words > chapters.length * STRAY_WORDS))));
    if (chapters.length === 0 || isIncidental) {
        return isLandingPage(page, findings);
    }
    if (isAside && !isAbove) {
        return words < STRAY_WORDS * 5 || isLandingPage(page, findings);
    }
    return words < LONGEST_BLURB_WORDS + (leadsOn || chapters.length < 5 ? 0 : chapters.length * 60);
}

/** Whether all that was found is a few words of the site's own, as on a shell that a script would fill. */
export function isStrayText(page: Page, findings: Findings): boolean {
    const { story, words } = findings;
    if (words === 0 || SERVER_ERROR.test(page.title)) {
        return true;
    }
    const boxes = story && page.hinted.length === 0 ? withAncestors(story.box) : [];
    if (boxes.length === 0 || boxes.some(isNamedAsStory) || words > STRAY_WORDS * 5) {
        return false;
    }
    const isFurniture = boxes.some(({ zone }) => zone === 'furniture' || zone === 'comments');
    const mayBeShell = words < STRAY_WORDS && (page.layout.links.length > 3 || page.layout.controls.has('script'));
    return isFurniture || (mayBeShell && !isBriefChapter(page, findings));
}
