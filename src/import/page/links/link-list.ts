import { findChapterLabel, looksLikeChapter } from '../../text/chapter-number';
import { folderOf, isSameSite, pathOf, placeOf, resolveUrl } from '../addresses';
import { namesOf } from '../dom';
import { type Box, inherited, type PageLink, rangeSums } from '../layout/layout';
import { nameWords } from '../layout/zones';
import type { Page } from '../page';
import type { ListedChapter } from '../page-reading';
import { isNavigationText, LINK_WORDS, linkWords } from './link-words';
import { listedChapter } from './listed-link';

const LIST_NAME =
    / (?:toc|chapters?|chapter ?list|list ?chapter|episodes?|eplist\w*|threadmarks?|catalog\w*|contents|volume|mulu|sublist) /;
const LATEST = /latest|newest|recent|new ?chap|last ?chap|最新|新着|mới nhất|derniers|últimos|последние/i;
const CHAPTER_PATH = /(?:chapters?|chapitre|capitulo|chuong|episodes?|glava|\bch|\bc)[-_/=]?\d/i;
const NOT_A_CHAPTER =
    /^(?:#|javascript:|mailto:)|\/(?:tags?|category|genres?|authors?|users?|members?|profile|search|login|register|feed|reviews?|comments?|bookmarks|kudos|wp-admin|wp-content)(?:[/?]|$)|[?&](?:page|p|toc|sort|order|reviews|comments?)=\d{0,3}(?:\D|$)|[?&](?:share|replytocom)=|#(?:comment|respond|more)|\/page[-/]\d+\/?$|\/\d{4}(?:\/\d\d)?\/?$(?<=\/20\d\d(?:\/\d\d)?\/?)|\.(?:jpe?g|png|gif|webp|pdf|epub|mobi|zip|rss|xml)$/i;

type Candidate = { link: PageLink; url: string; place: string; template: string; signs: number };

const isInMenu = inherited(
    false,
    ({ zone, element }, outer) => outer || zone === 'furniture' || element?.name === 'aside',
);

/** The kind of row that a link sits in. The entries of one list share it. */
function templateOf({ box }: PageLink): string {
    const { element, parent } = box;
    return `${parent?.element?.name} ${element?.name} ${element?.attribs.class?.split(' ', 1)[0] ?? ''}`;
}

/** An address with its numbers and its last name blanked, so that one site's chapters look alike. */
function shapeOf(url: string): string {
    return placeOf(url)
        .replace(/\?.*/, (query) => query.replace(/=[^&]*/g, '='))
        .replace(/\/[^/?]*(?=\?|$)/, '/*')
        .replace(/\d+/g, '0');
}

function tally<Item>(items: Item[], keyOf: (item: Item) => string): Map<string, number> {
    const counts = new Map<string, number>();
    items.forEach((item) => counts.set(keyOf(item), (counts.get(keyOf(item)) ?? 0) + 1));
    return counts;
}

function findCandidates(page: Page): (Candidate | null)[] {
    const folder = folderOf(page.url);
    const origin = /^[^/]*\/\/[^/]*/.exec(page.base)?.[0] ?? '';
    const titleSaysContents = page.title.split(/ [|–—-] /).some((part) => LINK_WORDS.contents.test(linkWords(part)));
    const isInList = inherited(false, ({ element }, outer) => {
        const names = element?.name === 'body' ? '' : namesOf(element!);
        return outer || (names !== '' && LIST_NAME.test(nameWords(names)) && !/content\b|text|body|nav/i.test(names));
    });
    const isAside = inherited(false, ({ zone }, outer) => outer || zone === 'comments' || zone === 'note');

    return page.layout.links.map((link) => {
        const { href, text, box } = link;
        if (!text || text.length > 200 || isAside(box) || NOT_A_CHAPTER.test(href)) {
            return null;
        }
        // Most links are plain paths, and parsing thousands of addresses is slow on a phone.
        const url = /^\/[\w-][\w/#-]*$/.test(href) ? origin + href : resolveUrl(href, page.base);
        if (!url || !isSameSite(url, page.url)) {
            return null;
        }
        const isBelow = folder !== '/' && pathOf(url).startsWith(folder);
        const isNumbered = looksLikeChapter(text) && !/^\d+ (?:comments?|reviews?|\w+ ago)/i.test(text);
        const isListed = isInList(box) || (titleSaysContents && !isInMenu(box));
        const signs =
            Number(isNumbered) +
            Number(CHAPTER_PATH.test(url)) +
            Number(isListed) +
            (isBelow ? (/\d/.test(url.slice(origin.length + folder.length)) ? 1 : 0.5) : 0);
        const isButton =
            signs > 0 &&
            text.length < 30 &&
            !isNumbered &&
            (isNavigationText(text) || LINK_WORDS.first.test(linkWords(text)));
        return isButton ? null : { link, url, place: placeOf(url), template: templateOf(link), signs };
    });
}

/** The smallest box with the most chapter links in it and the fewest others. */
function bestBox({ layout }: Page, candidates: (Candidate | null)[]): Box | null {
    const timesListed = tally(candidates, (candidate) => candidate?.place ?? '');
    const scoreOf = rangeSums(
        candidates.map((candidate) => {
            if (!candidate?.signs) {
                return candidate ? -0.5 : -0.15;
            }
            const share = 1 / Math.sqrt(timesListed.get(candidate.place)!);
            return candidate.signs * share * (isInMenu(candidate.link.box) ? 0.3 : 1);
        }),
    );
    let best: Box | null = null;
    let bestScore = 0.9;
    for (const box of layout.boxes) {
        const score = scoreOf(box.firstLink, box.endLink);
        if (score >= bestScore) {
            [best, bestScore] = [box, score];
        }
    }
    return best;
}

/** Drops the entries under a "latest chapters" heading or in a box so named, unless they are the whole list. */
function withoutLatest({ layout }: Page, entries: Candidate[]): Candidate[] {
    const isNamedLatest = inherited(false, ({ element }, outer) => outer || LATEST.test(namesOf(element!)));
    let isUnderLatest = false;
    const rest = entries.filter(({ link }, index) => {
        const previous = entries[index - 1]?.link;
        const between = layout.lines.slice(Math.max(previous ? previous.line + 1 : 0, link.line - 4), link.line);
        const labels = between.filter(
            ({ links, role, box }) =>
                role === 'heading' ||
                box.element?.name === 'dt' ||
                (links.length === 0 && box.parent !== previous?.box.parent && box.parent !== previous?.box),
        );
        if (labels.length > 0) {
            isUnderLatest = LATEST.test(labels.at(-1)!.text);
        }
        return !isUnderLatest && !isNamedLatest(link.box);
    });
    return rest.length > 1 && entries.length - rest.length <= 30 ? rest : entries;
}

/** Keeps each chapter once: in the main list and not a box beside it, and at its first link in a row. */
function listedOnce(entries: Candidate[]): Candidate[] {
    const templateSizes = tally(entries, ({ template }) => template);
    const chosen = new Map<string, Candidate>();
    entries.forEach((entry, index) => {
        const earlier = chosen.get(entry.place);
        const isSameRow = entries[index - 1]?.place === entry.place;
        const [size, earlierSize] = [entry, earlier].map((one) => templateSizes.get(one?.template ?? '') ?? 0);
        if (!earlier || (!isSameRow && size! >= earlierSize!)) {
            chosen.set(entry.place, entry);
        }
    });
    return entries.filter((entry) => chosen.get(entry.place) === entry);
}

/** The chapter links of a page in the order shown, and whether they are only in a menu or a sidebar. */
export function findLinkList(page: Page): { listed: ListedChapter[]; isInMenu: boolean } | null {
    const candidates = findCandidates(page);
    const box = bestBox(page, candidates);
    if (!box) {
        return null;
    }
    const inBox = candidates.slice(box.firstLink, box.endLink).filter((candidate) => candidate !== null);
    const signed = inBox.filter(({ signs }) => signs >= 1);
    const likely = signed.length > 0 ? signed : inBox.filter(({ signs }) => signs > 0);
    const shapes = tally(likely, ({ url }) => shapeOf(url));
    const templates = tally(likely, ({ template }) => template);
    const isCommon = (count = 0) => count * 10 >= likely.length;
    const entries = inBox.filter(({ link, url, template, signs }) => {
        const [hasShape, hasTemplate] = [isCommon(shapes.get(shapeOf(url))), isCommon(templates.get(template))];
        return (
            (hasShape && hasTemplate) ||
            (signs >= 1 && (hasShape || hasTemplate)) ||
            findChapterLabel(link.text)?.start === 0
        );
    });
    const listed = listedOnce(withoutLatest(page, entries)).map(({ link, url }) =>
        listedChapter(link.element, link.text, url),
    );
    return { listed, isInMenu: entries.every(({ link }) => isInMenu(link.box)) };
}
