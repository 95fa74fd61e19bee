import type { Element } from 'domhandler';

import { folderOf, isSameSite, pathOf, placeOf, resolveUrl } from '../addresses';
import { isPlainElement, isText, namesOf, parentOf, textOf } from '../dom';
import { controlsOf, type PageLink } from '../layout/layout';
import { nameWords } from '../layout/zones';
import type { Page } from '../page';
import type { Stretch } from '../story/find-story';
import { LINK_WORDS, linkWords } from './link-words';

export type Direction = 'next' | 'previous';

/** A link that may lead on. `unit` is what its label says it leads to. */
export type Neighbour = { url: string; score: number; unit: 'chapter' | 'page' | null };

const SIGNS = {
    next: {
        name: /next/i,
        word: / next(?:chap\w*|page|link|btn|url)? /,
        arrow: /^(?:[>›»→⇒▶►]+|->)$/,
        data: 'data-next',
    },
    previous: { name: /prev/i, word: / prev\w* /, arrow: /^(?:[<‹«←⇐◀◄]+|<-)$/, data: 'data-prev' },
};
const SCRIPT_VARIABLES = {
    next: /\b(?:next_?(?:page|url|chapter|chapter_?url|link)|url_next)["']?\s*[:=]\s*["']([^"'\s]*[/.][^"'\s]*)["']/i,
    previous:
        /\b(?:prev(?:ious|iew)?_?(?:page|url|chapter|chapter_?url|link)|url_prev(?:ious)?)["']?\s*[:=]\s*["']([^"'\s]*[/.][^"'\s]*)["']/i,
};
const NOT_A_CHAPTER =
    /comment-page|[?&](?:c|comment_?|review_?)page|[?&](?:comments|reviews)=|#comments?|\/(?:login|signup|register)\b/i;

/** The address that a button's script goes to. */
export function clickTarget({ attribs }: Element): string | undefined {
    const scripted = /location(?:\.href)?\s*=\s*["']([^"']+)["']\s*(?:;|$)/.exec(attribs.onclick ?? '')?.[1];
    return scripted ?? attribs['data-href'] ?? attribs['data-url'];
}

/** Links, and buttons that act as links. */
export function clickables({ layout }: Page): Pick<PageLink, 'element' | 'href' | 'text' | 'line'>[] {
    const buttons = [...controlsOf(layout, 'button'), ...controlsOf(layout, 'input')].flatMap((element) => {
        const href = clickTarget(element);
        return href ? [{ element, href, text: element.attribs.value ?? textOf(element), line: -1 }] : [];
    });
    return [...layout.links, ...buttons];
}

/** What a link says where it shows only a picture or an icon. */
function silentLabel({ attribs, children }: Element): string {
    const picture = children.find(isPlainElement)?.attribs;
    return attribs['aria-label'] ?? attribs.title ?? picture?.alt ?? picture?.title ?? '';
}

/** The words just before a link, as in "Next chapter: <a>The Toll</a>". */
function leadIn({ prev }: Element): string {
    return prev && isText(prev) && prev.data.length < 40 && /[:：]\s*$/.test(prev.data) ? prev.data : '';
}

function rate(element: Element, text: string, direction: Direction): Omit<Neighbour, 'url'> | null {
    const signs = SIGNS[direction];
    const label = text.length > 120 ? '' : linkWords(text) || linkWords(silentLabel(element));
    const lead = linkWords(leadIn(element));
    const parent = parentOf(element);
    const icon = text ? undefined : element.children.find(isPlainElement);
    const names = `${namesOf(element)} ${element.attribs.rel ?? ''} ${parent ? namesOf(parent) : ''} ${icon ? namesOf(icon) : ''}`;
    const isNamed = signs.name.test(names) && signs.word.test(nameWords(names));
    const words = LINK_WORDS[direction].test(lead) ? lead : label;
    const isSaid = LINK_WORDS[direction].test(words);
    const isTitled =
        !isSaid && LINK_WORDS[`${direction}Titled`].test(words) && (isNamed || /[:：>»→<«←]|chap/i.test(text));
    const isArrow = !label && signs.arrow.test(text);
    const opposite = LINK_WORDS[direction === 'next' ? 'previous' : 'next'];
    if (!(isNamed || isSaid || isTitled || isArrow) || opposite.test(words)) {
        return null;
    }
    if (LINK_WORDS.otherUnit.test(words.slice(0, 16)) || /disabled/.test(namesOf(element))) {
        return null;
    }
    const unit = LINK_WORDS.chapterUnit.test(words) ? 'chapter' : LINK_WORDS.pageUnit.test(words) ? 'page' : null;
    const said = isSaid ? 4 : isTitled ? 3 : isArrow ? 1 : 0;
    return { unit, score: said + (isNamed ? 2 : 0) + (unit === 'chapter' && said > 0 ? 4 : 0) };
}

/** Where no link says so, a script's variable or an attribute that holds the neighbour's id may. */
function unlinkedNeighbour({ layout, url }: Page, direction: Direction): string | undefined {
    const { data } = SIGNS[direction];
    for (const { element } of layout.boxes) {
        const attribs = element?.attribs ?? {};
        const id = attribs[`${data}-id`];
        if (id && /^\d+$/.test(id) && /\d\/?$/.test(url)) {
            return url.replace(/\d+(?=\/?$)/, id);
        }
        if (attribs[`${data}-url`]) {
            return attribs[`${data}-url`];
        }
    }
    const scripts = controlsOf(layout, 'script').map(({ children: [code] }) => (code && isText(code) ? code.data : ''));
    return scripts.map((code) => SCRIPT_VARIABLES[direction].exec(code)?.[1]?.replace(/\\\//g, '/')).find(Boolean);
}

/** Cheap signs that a link is worth rating, since a page may hold thousands. */
const MAY_LEAD = {
    next: /next|suiv|sigu|pr[oó]|segu|succ|näch|weit|volg|nast|след|дал|впер|наст|sau|tiếp|selan|berik|sonr|التالي|[下次다>›»→⇒▶►]/i,
    previous: /pr[eé]|anter|vor|zur|popr|пред|назад|попер|trước|sebel|önce|السابق|[上前이<‹«←⇐◀◄]/i,
};

/** Every link that may lead to the next or previous page, best first. */
export function findNeighbours(page: Page, direction: Direction, story: Stretch | undefined): Neighbour[] {
    const found: Neighbour[] = [];
    const add = (href: string | undefined, rating: Omit<Neighbour, 'url'>) => {
        const url = resolveUrl(href, page.base);
        if (!url || NOT_A_CHAPTER.test(url) || placeOf(url) === placeOf(page.url) || !isSameSite(url, page.url)) {
            return;
        }
        // On the last chapter, many sites point "next" at the story's own page.
        const leadsUp =
            placeOf(url) === pathOf(url) &&
            !url.includes('?') &&
            folderOf(url) !== folderOf(page.url) &&
            folderOf(page.url).startsWith(folderOf(url));
        if (!leadsUp) {
            found.push({ url, ...rating });
        }
    };

    const { name } = SIGNS[direction];
    for (const { element, href, text, line } of clickables(page)) {
        const { attribs, parent } = element;
        const around = `${attribs.class} ${attribs.id} ${attribs.rel} ${(parent as Element | null)?.attribs?.class}`;
        const mayLead = !text || MAY_LEAD[direction].test(text) || name.test(around) || leadIn(element) !== '';
        const rating = mayLead ? rate(element, text, direction) : null;
        if (rating) {
            const isInStory = story !== undefined && line >= story.firstLine && line < story.endLine;
            add(href.startsWith('javascript:') ? clickTarget(element) : href, {
                ...rating,
                score: rating.score + (isInStory ? 1 : 0),
            });
        }
    }
    for (const { attribs } of controlsOf(page.layout, 'link')) {
        if (attribs.rel === direction.slice(0, 4)) {
            add(attribs.href, { score: 1.5, unit: null });
        }
    }
    if (found.length === 0) {
        add(unlinkedNeighbour(page, direction), { score: 1, unit: null });
    }
    return found.sort((a, b) => b.score - a.score);
}

const PAGE_SUFFIX = /(?:[_-](\d{1,2})(?=\.\w+$|$)|\/(?:page[/-]?)?(\d{1,2})$|[?&](?:page|p|pg)=(\d+)$)/;

/** Whether `url` is the page after `pageUrl` in one chapter: `12.html`, `12_2.html`, `12_3.html`, or `?page=2`. */
export function continuesChapter({ url, unit }: Neighbour, pageUrl: string): boolean {
    const [next, current] = [pathOf(url), pathOf(pageUrl)];
    const suffix = PAGE_SUFFIX.exec(next);
    if (!suffix) {
        return false;
    }
    const number = Number(suffix[1] ?? suffix[2] ?? suffix[3]);
    const stem = next.replace(PAGE_SUFFIX, '');
    if (stem === current) {
        return number === 2 && (unit !== 'chapter' || /^[_?&]/.test(suffix[0]));
    }
    // `/12/2` to `/12/3` is as often the next chapter, so it needs more than its shape.
    const isPaged = /page|pg=/.test(suffix[0]) || /\d_\d{1,2}(?:\.\w+)?$/.test(next) || unit === 'page';
    const isNumberedByPage =
        unit === 'page' && !/^_|page|pg=/.test(suffix[0]) && !/[a-z]-[a-z\d]|\d/.test(stem.split('/').at(-1)!);
    return isPaged && !isNumberedByPage && number > 2 && stem === current.replace(PAGE_SUFFIX, '');
}
