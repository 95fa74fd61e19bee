import { findChapterLabel, looksLikeChapter } from '../../text/chapter-number';
import { folderOf, isSameSite, leadsUp, pathOf, placeOf, resolveUrl } from '../addresses';
import { namesOf } from '../dom';
import { type Box, inherited, type PageLink } from '../layout/layout';
import { nameWords } from '../layout/zones';
import { BYLINE } from '../about/author';
import type { Page } from '../page';
import { LINK_WORDS, linkWords } from './link-words';
import { withoutOtherStories } from './other-stories';
import { isPageOfSame } from './paging';

/** A link that could be a chapter's. `signs` counts the reasons to think so, and `isBelow` is one of them. */
export type Candidate = {
    link: PageLink;
    url: string;
    place: string;
    signs: number;
    isBelow: boolean;
    isInMenu: boolean;
};

const LIST_NAME =
    / (?:toc|chapters?|chapter ?list|list ?chapter|episodes?|eplist\w*|threadmarks?|catalog\w*|volume|mulu|sublist) /;
const CHAPTER_PATH = /(?:chapters?|chap(?:ter)?_?id|chapitre|capitulo|chuong|episodes?|glava|\bch|\bc)[-_/=]?\d/i;
const NOT_A_CHAPTER = new RegExp(
    [
        '^(?:#|javascript:|mailto:)|#(?:comment|respond|more)',
        '/(?:tags?|category|genres?|authors?|users?|members?|profile|search|login|register|feed|reviews?|comments?|bookmarks|kudos|downloads?|wp-admin|wp-content)(?:\\.php)?(?:[/?]|$)',
        '/(?:chapters|chapter-list|catalog|table-of-contents|toc)/?$',
        '[?&](?:sort|order|reviews|comments?|share|replytocom)=',
        '\\.[a-z]+/20\\d\\d(?:/\\d\\d)?/?$|\\.(?:jpe?g|png|gif|webp|pdf|epub|mobi|azw3|docx|mp3|m4[ab]|ogg|zip|rss|xml)$',
    ].join('|'),
    'i',
);
const PAGER_LINK = /[?&](?:page|p|toc)=\d{1,3}$|\/page[-/]\d+\/?$/;
const TOP_LEVEL_FILE = /^\/(?!about|contact|links|privacy|terms|faq|news)[^/?]+\.html?$/;
const SHORT_LABEL = /^(?:v\d+ ?)?c\d+\b/i;
const LONGEST_PAGER = 15;
const BUTTONS = [LINK_WORDS.next, LINK_WORDS.previous, LINK_WORDS.first, LINK_WORDS.last, LINK_WORDS.contents];

function isNamedAsList({ element }: Box): boolean {
    const names = element?.name === 'body' ? '' : namesOf(element!);
    const mayBeList = /toc|chap|ep|thread|cat|vol|mulu|list/i.test(names) && !/content\b|text|body|nav/i.test(names);
    return mayBeList && LIST_NAME.test(nameWords(names));
}

/** One entry for each of the page's links, null where it cannot be a chapter's. */
export function findCandidates(page: Page): (Candidate | null)[] {
    const { lines, links } = page.layout;
    const folder = folderOf(page.url);
    const origin = /^[^/]*\/\/[^/]*/.exec(page.base)?.[0] ?? '';
    const titleSaysContents = page.title.split(/ [|–—-] /).some((part) => LINK_WORDS.contents.test(linkWords(part)));

    const isInMenu = inherited(
        false,
        ({ zone, element }, outer) => outer || zone === 'furniture' || element?.name === 'aside',
    );
    const isAside = inherited(false, ({ zone }, outer) => outer || zone === 'comments' || zone === 'note');
    const isInList = inherited(false, (box, outer) => outer || isNamedAsList(box));

    const listHeading = lines.findIndex(
        ({ role, text }) => role === 'heading' && LINK_WORDS.contents.test(linkWords(text)),
    );
    const nextHeading = lines.findIndex(({ role }, index) => index > listHeading && role === 'heading');
    const listEnd = listHeading < 0 ? 0 : nextHeading < 0 ? lines.length : nextHeading;

    // A site that is one story keeps its chapters beside its home page, and lists them under the byline.
    const byline = pathOf(page.url) === '' ? lines.findIndex(({ text }) => text.length < 50 && BYLINE.test(text)) : -1;
    const isUnderByline = ({ box, line }: PageLink) =>
        byline >= 0 && line > byline && box.element?.name === 'li' && !isInMenu(box);

    const everyLink = links.map((link) => {
        const { href, text, box, line } = link;
        if (
            !text ||
            text.length > 200 ||
            isAside(box) ||
            NOT_A_CHAPTER.test(href) ||
            (PAGER_LINK.test(href) && !findChapterLabel(text))
        ) {
            return null;
        }
        // Most links are plain paths, and parsing thousands of addresses is slow on a phone.
        const url = /^\/[\w-][\w/#-]*$/.test(href) ? origin + href : resolveUrl(href, page.base);
        if (!url || !isSameSite(url, page.url)) {
            return null;
        }
        const path = pathOf(url);
        const isBelow = folder !== '/' && path.startsWith(folder);
        const isNumbered =
            (looksLikeChapter(text) || SHORT_LABEL.test(text)) && !/^\d+ (?:comments?|reviews?|\w+ ago)/i.test(text);
        const isAnnounced = titleSaysContents || (line > listHeading && line < listEnd);
        const isListed = isInList(box) || (isAnnounced && !isInMenu(box) && lines[line]?.links.length === 1);
        const depthSign = isBelow ? (/\d/.test(path.slice(folder.length)) ? 1 : 0.5) : 0;
        const homeSign = isUnderByline(link) && TOP_LEVEL_FILE.test(path) ? 0.5 : 0;
        const signs = Number(isNumbered) + Number(CHAPTER_PATH.test(path)) + Number(isListed) + depthSign + homeSign;
        const words = signs > 0 && !isNumbered && text.length < 30 ? linkWords(text) : '';
        const isButton = words !== '' && BUTTONS.some((button) => button.test(words));
        return isButton || (path.length < folder.length + 5 && leadsUp(url, page.url))
            ? null
            : { link, url, place: placeOf(url), signs, isBelow, isInMenu: isInMenu(box) };
    });
    const candidates = withoutOtherStories(everyLink, page.url);
    // Beside a list of titles, bare numbers that vary the page's own address are its pager.
    const isPager = ({ link, url }: Candidate) => /^\d+$/.test(link.text) && isPageOfSame(url, page.url);
    const hasTitles = candidates.some(
        (entry) => entry && entry.signs >= 1 && !isPageOfSame(entry.url, page.url) && !/^\d+$/.test(entry.link.text),
    );
    const pagerLinks = candidates.filter((entry) => entry && isPager(entry)).length;
    return hasTitles && pagerLinks <= LONGEST_PAGER
        ? candidates.map((entry) => (entry && isPager(entry) ? null : entry))
        : candidates;
}
