import { resolveUrl } from './addresses';
import { textOf } from './dom';
import { layOut } from './layout/lay-out';
import { controlsOf, type Layout } from './layout/layout';
import type { PageHints } from './page-reading';
import type { ParsedPage } from './parse-page';
import { select, selectFirstOf } from './select';
import { type Stretch, wholeBox } from './story/stretch';

/** A parsed page with what every part of the reading needs. */
export type Page = ParsedPage & {
    hints: PageHints;
    layout: Layout;
    /** The address that links are relative to. */
    base: string;
    /** The text of `title`. */
    title: string;
    /** The `meta` elements' contents, by name or property. */
    meta: Map<string, string>;
    /** The story's containers, where a site rule names them. */
    hinted: Stretch[];
};

export function openPage(parsed: ParsedPage, hints: PageHints): Page {
    const { document, html, url } = parsed;
    const containers = new Set(selectFirstOf(parsed, hints.text));
    const layout = layOut(document, html, {
        boxed: [...containers],
        dropped: hints.drop?.flatMap((selector) => select(parsed, selector)),
    });

    const hinted: Stretch[] = [];
    for (const box of layout.boxes) {
        const isNew = box.firstLine >= (hinted.at(-1)?.endLine ?? 0) && box.endLine > box.firstLine;
        if (box.element && containers.has(box.element) && isNew) {
            hinted.push(wholeBox(box));
        }
    }
    const meta = new Map<string, string>();
    for (const { attribs } of controlsOf(layout, 'meta')) {
        meta.set((attribs.property ?? attribs.name ?? '').toLowerCase(), attribs.content?.trim() ?? '');
    }
    const [title] = controlsOf(layout, 'title');
    const base = resolveUrl(controlsOf(layout, 'base')[0]?.attribs.href, url) ?? url;
    return { ...parsed, hints, layout, base, title: title ? textOf(title) : '', meta, hinted };
}

/** The text of the first element that a hint's selectors find. */
export function hintedText(page: Page, hint: 'storyTitle' | 'chapterTitle' | 'author'): string | null {
    const [element] = selectFirstOf(page, page.hints[hint]);
    return (element && (element.attribs.content?.trim() || textOf(element))) || null;
}
