import type { Element } from 'domhandler';

import { parentFolderOf } from '../../links/folders';
import { isSameSite, leadsUp, pathOf, placeOf, resolveUrl } from '../addresses';
import { isPlainElement, isText, namesOf, parentOf } from '../dom';
import { controlsOf } from '../layout/layout';
import { nameWords } from '../layout/zones';
import type { Page } from '../page';
import { isNamedAsStory, withAncestors } from '../story/box-shapes';
import type { Stretch } from '../story/stretch';
import { type Clickable, clickables, clickTarget } from './clickables';
import { LINK_WORDS, linkWords } from './link-words';

export type Direction = 'next' | 'previous';

/** A link that may lead on. `unit` is what its `label` says it leads to. */
export type Neighbour = { url: string; score: number; unit: 'chapter' | 'page' | null; label?: string };

const SIGNS = {
    next: {
        name: /next/i,
        word: / next(?:chap\w*|page|link|btn|url)? /,
        arrow: /^(?:[>›»→⇒▶►]+|->)$/,
        arrowedTitle: /^(?:[^<‹«←]{2,100}[›»→]|continu(?:e|er|ar|a)|onwards?)$/i,
        icon: /(?:arrow|chevron|angle|caret)[-_]?(?:right|forward)|\/right\.\w+$/i,
        data: 'data-next',
    },
    previous: {
        name: /prev/i,
        word: / prev\w* /,
        arrow: /^(?:[<‹«←⇐◀◄]+|<-)$/,
        arrowedTitle: /^(?:[‹«←][^>›»→]{2,100}|back)$/i,
        icon: /(?:arrow|chevron|angle|caret)[-_]?(?:left|back)|\/left\.\w+$/i,
        data: 'data-prev',
    },
};
const SCRIPT_VARIABLES = {
    next: /\b(?:next_?(?:page|url|chapter|chapter_?url|link)|url_next)["']?\s*[:=]\s*["']([^"'\s]*[/.][^"'\s]*)["']/i,
    previous:
        /\b(?:prev(?:ious|iew)?_?(?:page|url|chapter|chapter_?url|link)|url_prev(?:ious)?)["']?\s*[:=]\s*["']([^"'\s]*[/.][^"'\s]*)["']/i,
};
const NOT_A_CHAPTER =
    /comment-page|[?&](?:c|comment_?|review_?)page|[?&](?:comments|reviews)=|#comments?|\/(?:login|signup|register)\b/i;
const NOT_A_TITLE =
    /^\W*(?:(?:back|return) to\b|(?:read|see|view|learn|show) (?:more|all)\b|(?:more|first|last|latest)\W*$)/i;

/** What a link says where it shows only a picture or an icon. */
function silentLabel({ attribs, children }: Element): string {
    const picture = children.find(isPlainElement)?.attribs;
    const fileName = /\b(?:next|prev(?:ious)?)(?=[^/]*$)/i.exec(picture?.src?.slice(-60) ?? '')?.[0];
    return attribs['aria-label'] || attribs.title || picture?.alt || picture?.title || fileName || '';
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
        !isSaid &&
        LINK_WORDS[`${direction}Titled`].test(words) &&
        (isNamed || /[:：>»→<«←\d]|chap|part /i.test(text) || element.children.some(isPlainElement));
    const isArrow = !label && signs.arrow.test(text);
    const opposite = LINK_WORDS[direction === 'next' ? 'previous' : 'next'];
    if (!(isNamed || isSaid || isTitled || isArrow) || opposite.test(words)) {
        return null;
    }
    if (
        LINK_WORDS.otherUnit.test(words.split(' ', 2).join(' ')) ||
        /(?:^|\s)disabled(?!:)/.test(namesOf(element)) ||
        element.attribs.disabled !== undefined
    ) {
        return null;
    }
    const unit = LINK_WORDS.chapterUnit.test(words) ? 'chapter' : LINK_WORDS.pageUnit.test(words) ? 'page' : null;
    // Beside a single arrow, a double one leads to the story's end.
    const arrowScore = /^[«»]|^[<>]{2}/.test(text) ? 0.9 : 1;
    const said = isSaid ? 4 : isTitled ? 3 : isArrow ? arrowScore : 0;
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
const MAY_LEAD =
    /^$|next|newer|older|continu|on to|onward|back|forw|pr[eéoó]|suiv|s[ie]gu|succ|näch|weit|vo[lr]|nast|anter|zur|popr|след|дал|пер|наст|пред|назад|sau|tiếp|trước|se[lb]|berik|sonr|önce|ال|[下次다上前이>›»→⇒▶►<‹«←⇐◀◄]/i;

function mayLead({ element, text }: Clickable): boolean {
    const { attribs, parent } = element;
    const names = `${attribs.class}${attribs.id}${attribs.rel}${(parent as Element | null)?.attribs?.class}`;
    return MAY_LEAD.test(text) || /next|prev/i.test(names) || leadIn(element) !== '';
}

function isOtherPage(url: string, pageUrl: string, direction: Direction): boolean {
    // On the last chapter, many sites point "next" at the story's own page. Before `/7/2`, that may be chapter 1.
    const isFirstOfCount = direction === 'previous' && pathOf(pageUrl) === `${pathOf(url)}/2`;
    return (
        (isFirstOfCount || !leadsUp(url, pageUrl)) &&
        !NOT_A_CHAPTER.test(url) &&
        placeOf(url) !== placeOf(pageUrl) &&
        isSameSite(url, pageUrl)
    );
}

/** "The Ferry »", "Back" or an arrow's icon may lead anywhere, so it counts only where its page is filed with this one. */
function arrowedNeighbour({ url: pageUrl, base }: Page, links: Clickable[], direction: Direction) {
    const folder = parentFolderOf(pageUrl);
    return links.find(({ element, href, text }) => {
        const icon = text ? undefined : element.children.find(isPlainElement);
        const isArrowed = icon
            ? SIGNS[direction].icon.test(`${namesOf(icon)} /${icon.attribs.src?.slice(-40) ?? ''}`)
            : SIGNS[direction].arrowedTitle.test(text) && !NOT_A_TITLE.test(text);
        const url = isArrowed && resolveUrl(href, base);
        const isInPager = /nav|pag/i.test(namesOf(parentOf(element) ?? element)) || parentOf(element)?.name === 'nav';
        return url && parentFolderOf(url) === folder && (folder !== '/' || isInPager);
    });
}

/** Every link that may lead to the next or the previous page, best first. */
export function findNeighbours(page: Page, story: Stretch | undefined): Record<Direction, Neighbour[]> {
    const links = clickables(page.layout).filter(mayLead);
    const body = story && withAncestors(story.box).slice(0, 3).find(isNamedAsStory);

    const toward = (direction: Direction): Neighbour[] => {
        const found: Neighbour[] = [];
        const add = (href: string | undefined, unit: Neighbour['unit'], score: number, label?: string) => {
            const url = resolveUrl(href, page.base);
            if (url && isOtherPage(url, page.url, direction)) {
                found.push({ url, unit, score, label });
            }
        };
        for (const { element, href, text, line } of links) {
            const rating = rate(element, text, direction);
            const isInStory = story !== undefined && line >= story.firstLine && line < story.endLine;
            if (rating) {
                // A blog's theme links the next post, and its writer the next chapter.
                const isWriters = rating.score >= 4 && body && line >= body.firstLine && line < body.endLine;
                add(
                    /^(?:javascript:|#$)/.test(href) ? clickTarget(element) : href,
                    rating.unit,
                    rating.score + (isWriters ? 2.5 : Number(isInStory)),
                    text,
                );
            }
        }
        for (const { attribs } of controlsOf(page.layout, 'link')) {
            add(attribs.rel === direction.slice(0, 4) ? attribs.href : undefined, null, 1.5);
        }
        if (found.length === 0) {
            const arrowed = story && arrowedNeighbour(page, links, direction);
            add(arrowed?.href ?? unlinkedNeighbour(page, direction), null, 1, arrowed?.text);
        }
        return found.sort((a, b) => b.score - a.score);
    };
    return { next: toward('next'), previous: toward('previous') };
}
