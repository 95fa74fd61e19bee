import { looksLikeChapter } from '../../text/chapter-number';
import { comparable } from '../../text/tidy-text';
import { hostOf, siteNameOf } from '../addresses';
import { namesOf } from '../dom';
import type { Line } from '../layout/layout';
import type { Page } from '../page';

export const LONGEST_TITLE = 200;
/** An address that is about a person or a topic, and so names no story or chapter. */
export const NOT_A_TITLE_LINK = /\/(?:users?|u|authors?|profile|members?|tags?|genres?|collections)\//;

const SEPARATOR =
    / [|·•»«:/~-]{1,2} | ?[|｜_] ?| #| ?[＜【[]|, (?=by |an? .*fanfic|第)|(?<!^\d{1,4})[,-](?=[\u3400-\u9fff])/;
/** French sets a space before the colon that joins a chapter's number to its name. */
const FRENCH_COLON = /(chapitre \w+) : /i;
const SALES_WORDS =
    /^(?:read|lire|leer|читать) | (?:novel )?(?:online(?: for)? free|free online)$|(?:最新章[节節]|全文[阅閱][读讀]|[无無][弹彈]窗|在线阅读|免费阅读).*|^《|》.*|(?<=^[^【[]*)[】\]]$/gi;

export function withoutSalesWords(title: string): string {
    return title.replace(SALES_WORDS, '').trim();
}

/** The page's `title` in pieces: some of the chapter, the story, the author and the site, in any order. */
export function titleParts({ title, meta }: Page): string[] {
    const post = meta.get('og:title') ?? '';
    // Blogger writes "Blog: Post", the other way round from most sites.
    const turned = post && title.endsWith(`: ${post}`) ? `${post} | ${title.slice(0, -post.length - 2)}` : title;
    const isBlogger = /blogger/i.test(meta.get('generator') ?? '');
    const whole = ((isBlogger ? turned : title) || post).slice(0, LONGEST_TITLE * 2).replace(FRENCH_COLON, '$1: ');
    // A long dash is most often inside a chapter's name, so it parts a title only where nothing else does.
    const parts = whole.split(SEPARATOR.test(whole) ? SEPARATOR : / [–—] /);
    return parts.map(withoutSalesWords).filter((part) => part && !part.startsWith('by '));
}

/** Whether the page's `title` holds these words, which tells a title from any other heading or link. */
export function titleMatcher({ title, meta }: Page): (text: string) => boolean {
    const whole = `${title} ${meta.get('og:title') ?? ''}`.slice(0, LONGEST_TITLE * 4);
    const [words, longest] = [comparable(whole), Math.min(whole.length + 8, LONGEST_TITLE)];
    return (text) => {
        const own = text.length <= longest ? comparable(text) : '';
        return own.length > 1 && words.includes(own);
    };
}

export function isChapterName(title: string): boolean {
    return /^\d/.test(title)
        ? /^[\d. ]+$|^\d+(?:\.\d*|:| [-–]) |^\d+[-.、][\u3400-\u9fff]/.test(title)
        : looksLikeChapter(title);
}

export function isSiteName({ url, meta }: Page, name: string): boolean {
    const [words, site] = [comparable(name), comparable(siteNameOf(url))];
    const isDeclared = words === comparable(meta.get('og:site_name') ?? '') && name.length < 40;
    return isDeclared || [site, `the${site}`, comparable(hostOf(url))].includes(words);
}

export function isTitleLine({ text, role, box }: Line): boolean {
    return (
        text.length < LONGEST_TITLE &&
        (role === 'heading' || (box.element !== null && /title|\btit\b/i.test(namesOf(box.element))))
    );
}
