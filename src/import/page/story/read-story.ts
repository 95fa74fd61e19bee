import { type CleanText, cleanParagraphs } from '../../text/clean-paragraphs';
import { breakLongParagraphs } from '../../text/long-paragraphs';
import { findSupportLinks, uniqueSupportLinks } from '../../text/support-links';
import { parseHtml } from '../html/parse-html';
import { layOut } from '../layout/lay-out';
import type { Layout } from '../layout/layout';

import { type Stretch, wholeBox } from './stretch';
import { joinWrappedLines } from './wrapped-lines';
import type { Titles } from './repeated-titles';
import { withinBookFences, withoutSiteLines } from './site-lines';
import { pageSupportLinks, storyLines } from './story-lines';

/** The cleaned text of the stretches, with every support link that the page's author gave. */
export function readStory(layout: Layout, stretches: Stretch[], titles: Titles): CleanText {
    const lines = withinBookFences(stretches.flatMap((stretch) => joinWrappedLines(storyLines(layout, stretch))));
    const { paragraphs, supportLinks } = cleanParagraphs(withoutSiteLines(breakLongParagraphs(lines), titles));
    const typedInNotes = layout.boxes
        .filter(({ zone, parent }) => (zone === 'note' || zone === 'dropped') && parent?.zone !== zone)
        .flatMap(({ firstLine, endLine }) => layout.lines.slice(firstLine, endLine).flatMap(findSupportLinks));
    return {
        paragraphs,
        supportLinks: uniqueSupportLinks([
            ...supportLinks,
            ...typedInNotes.map(({ link }) => link),
            ...pageSupportLinks(layout, stretches[0]?.box),
        ]),
    };
}

/** The same for markup that is all story. */
export function readBody(html: string, titles: Titles): CleanText {
    const layout = layOut(parseHtml(html).document, html);
    return readStory(layout, [wholeBox(layout.root)], titles);
}
