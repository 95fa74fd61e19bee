import { textOf } from '../page/dom';
import type { RuledPage } from '../sites/read-with-rules';
import { comparable } from '../text/tidy-text';

const MOST_HEADINGS = 8;
const LONGEST_NAME = 200;
const TITLE_SEPARATOR = / [|·•»~–—-] |:+ /;

/** What a page is called, likeliest first. Alone it may not show which name is the story's and which the chapter's. */
export function namesOnPage({ reading, page }: RuledPage): string[] {
    const textsOf = (selector: string) => page.all(selector).slice(0, MOST_HEADINGS).map(textOf);
    const homeLinks = textsOf(`a[href="/"], a[href="${page.url.origin}/"]`).filter((text) => !/^home\b/i.test(text));
    const names = [
        reading.storyTitle ?? '',
        ...textsOf('h1'),
        ...(page.text('title') ?? '').split(TITLE_SEPARATOR),
        ...homeLinks,
        ...textsOf(':is(article, main) :is(h2, h3)').slice(0, 1),
    ];
    return [...new Set(names)].filter((name) => comparable(name) !== '' && name.length < LONGEST_NAME);
}

/** Of two neighbouring chapters' names, the first that they share is the story's, and the first that differs is the chapter's. */
export function tellNamesApart(names: string[], neighbours: string[]): { story?: string; chapter?: string } {
    const shared = new Set(neighbours.map(comparable));
    return {
        story: names.find((name) => shared.has(comparable(name))),
        chapter: names.find((name) => !shared.has(comparable(name))),
    };
}

/** Whether the page itself says that it is `title`, and not only its address or a list on it. */
export function showsTitle({ page }: RuledPage, title: string): boolean {
    return page.all('title, h1, h2, h3, h4').some((element) => comparable(textOf(element)).includes(comparable(title)));
}
