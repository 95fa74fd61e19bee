import { openingChapterLabel } from '../../text/chapter-number';
import { comparable } from '../../text/tidy-text';
import type { Line } from '../layout/layout';
import type { Page } from '../page';
import { isChapterName, isSiteName, isTitleLine, LONGEST_TITLE } from './title-parts';

export type TwoLineTitle = { label: string; name: string };

/** What may follow the number on its line: "of 30", or the volume. */
const AFTER_LABEL = /^ ?[.:]?$|^(?: of |[ ,，·/]+(?:[共卷]|book |vol|\d))/i;
const NOT_A_NAME = /^(?:by|par|por|von) |\bpov\b/i;

function labelOn({ text, links }: Line): string | null {
    const label = links.length === 0 && text.length < 40 ? openingChapterLabel(text) : null;
    return label && AFTER_LABEL.test(text.slice(label.end)) ? text.slice(0, label.end) : null;
}

/** A chapter's number on one line, and its name as a heading right under it. */
export function findTwoLineTitle(page: Page): TwoLineTitle | null {
    const { lines, links } = page.layout;
    const index = lines.findIndex(
        (line, at) => labelOn(line) !== null && at + 1 < lines.length && isTitleLine(lines[at + 1]!),
    );
    if (index < 0) {
        return null;
    }
    const [numbered, named] = [lines[index]!, lines[index + 1]!];
    const { text: name, box } = named;
    const isOneBlock = box === numbered.box || box.parent === numbered.box.parent;
    // A heading with others of its rank after it opens the chapter's first scene.
    const hasFellows = box.parent?.children.some(
        (other) =>
            other.firstLine > box.firstLine &&
            other.element?.name === box.element?.name &&
            other.element?.attribs.class === box.element?.attribs.class,
    );
    const isName =
        name.length < LONGEST_TITLE / 2 &&
        !name.endsWith('.') &&
        !NOT_A_NAME.test(name) &&
        !isChapterName(name) &&
        !isSiteName(page, name);
    if (!isOneBlock || hasFellows || !isName) {
        return null;
    }
    // A story's name is also a link to its front page, and a chapter's only to itself.
    const words = comparable(name);
    const namesStory = links.some(
        ({ text, href }) =>
            text.length === name.length && comparable(text) === words && /^[./]*$|index\.\w+$/.test(href),
    );
    return namesStory || named.links.some(({ href }) => !href.startsWith('#'))
        ? null
        : { label: labelOn(numbered)!, name };
}
