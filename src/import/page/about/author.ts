import { namesOf } from '../dom';
import { embeddedJson, isJsonObject, stringAt } from '../embedded-json';
import { type Box, inherited } from '../layout/layout';
import { hintedText, type Page } from '../page';
import type { Stretch } from '../story/stretch';

const AUTHOR_META = ['og:novel:author', 'books:author', 'book:author', 'dc.creator'];
const LABEL =
    /(?:^|\s)(?<!(?:this|same|by the|from the) )(?:author(?:\(s\))?|auteur|autora?|автор|tác giả|作\s*者|著者|작가)\s*[:：]\s*(.*)/i;
export const BYLINE = /^(?:[Ww]ritten |[Pp]osted )?[Bb]y:? (\p{Lu}[^,|]*)$/u;
const PROFILE = /\/(?:u|users?|profile|authors?|members?|tac-gia|auteur)\/[^/]+\/?(?:[^/]+\/?)?$|viewuser|mypage\./;

function asName(text: string | null | undefined): string | null {
    const name = text?.split(/ \| | \S+[:：]|(?<=[\u3400-\u9fff]) /)[0]!.trim();
    return name &&
        name.length <= 60 &&
        !/^https?:|^(?:admin$|unknown|authors?$|profile|log ?(?:in|out)|sign (?:in|up)|my |members? list)|^[\d,.]+$|\?$/i.test(
            name,
        )
        ? name
        : null;
}

function postAuthor(story: Box | null | undefined): string | undefined {
    return story ? (story.element?.attribs['data-author'] ?? postAuthor(story.parent)) : undefined;
}

function declaredAuthor(page: Page): string | undefined {
    const authors = embeddedJson(page, /^\s*[[{][^]{0,200}schema\.org/).flatMap((item) =>
        isJsonObject(item) ? [item.author].flat() : [],
    );
    return authors.map((author) => (isJsonObject(author) ? stringAt(author, ['name']) : undefined)).find(Boolean);
}

export function findAuthor(page: Page, story: Stretch | undefined): string | null {
    const { layout, meta } = page;
    const isReaders = inherited(
        false,
        ({ zone, element }, outer) => outer || zone === 'comments' || element?.name === 'nav',
    );
    const links = layout.links.filter(({ text, box }) => text && !isReaders(box));
    const above = layout.lines.slice(0, Math.min((story?.firstLine ?? 300) + 6, 400));
    const sources = [
        () => hintedText(page, 'author'),
        () => AUTHOR_META.map((name) => asName(meta.get(name))).find(Boolean),
        () => postAuthor(story?.box),
        () =>
            links.find(({ element }) => element.attribs.rel === 'author' || element.attribs.itemprop === 'author')
                ?.text,
        () => {
            const index = above.findIndex(({ text }) => text.length < 200 && LABEL.test(text));
            return index < 0 ? null : LABEL.exec(above[index]!.text)![1] || layout.lines[index + 1]?.text;
        },
        () => /(?:,| -) by (.+?)(?: [|–—-] |$)/.exec(page.title)?.[1],
        () => above.find(({ box }) => box.element && /byline/.test(namesOf(box.element)))?.text.replace(/^by /i, ''),
        () => links.find(({ href, line }) => PROFILE.test(href) && /^by\b/i.test(layout.lines[line]?.text ?? ''))?.text,
        () => declaredAuthor(page),
        () =>
            links.find(
                ({ href, text }) =>
                    PROFILE.test(href) && !/login|password|sign|setting|register|new$/.test(href) && asName(text),
            )?.text,
        () =>
            above
                .map(({ text }) => (text.length < 50 && !/[.!?]$/.test(text) ? BYLINE.exec(text)?.[1] : null))
                .find(Boolean),
        () => meta.get('author'),
    ];
    for (const source of sources) {
        const name = asName(source());
        if (name) {
            return name;
        }
    }
    return null;
}
