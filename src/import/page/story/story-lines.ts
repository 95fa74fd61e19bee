import type { SupportLink } from '@/models/chapter';

import { endsSentence, startsWithSpeech } from '../../text/sentence-ends';
import { toSupportLink } from '../../text/support-links';
import { type Box, inherited, isInside, type Layout, type Line, rangeSums, type Zone } from '../layout/layout';
import { isNamedAsAdvert, isNamedAsAnyNote, isWeaklyNamed } from '../layout/zones';
import type { Stretch } from './stretch';

const NEARLY_ALL = 0.95;
const LONGEST_STATUS_BOX = 60;
const LONGEST_ADVERT = 3;

/** A site's box that was never closed takes in the paragraphs after it. No advert or menu reads like them. */
function swallowsStory({ lines }: Layout, box: Box): boolean {
    const isOwn = (line: Line) => line.box === box || line.box.parent === box;
    const prose = lines
        .slice(box.firstLine, box.endLine)
        .filter((line) => isOwn(line) && line.links.length === 0 && endsSentence(line.text));
    const spoken = prose.filter(({ text }) => startsWithSpeech(text));
    return (
        prose.length > LONGEST_ADVERT &&
        box.endLink - box.firstLink < spoken.length + 1 &&
        (spoken.length > 1 || isNamedAsAdvert(box.element!))
    );
}

/** A count of comments, beside a paragraph in a wrapper of their own. */
function isBadge({ text, box }: Line, previous: Line | undefined): boolean {
    return box.endLine - box.firstLine === 2 && previous?.box.parent === box && /^\d{1,3}$/.test(text);
}

/** The lines of a stretch that are story, with the roles that their boxes give them. */
export function storyLines(layout: Layout, { box: container, firstLine, endLine }: Stretch): Line[] {
    const lines = layout.lines.slice(firstLine, endLine);
    const lengthOf = rangeSums(lines.map(({ text }) => text.length));
    const clamp = (index: number) => Math.min(Math.max(index - firstLine, 0), lines.length);
    const shareOf = (first: number, end: number) => lengthOf(clamp(first), clamp(end)) / lengthOf(0, lines.length);
    const isParagraph = (box: Box) => box.parent === container && box.endLine - box.firstLine === 1;
    const paragraphShares = new Map<Zone | null, number>();
    for (const box of container.children.filter(isParagraph)) {
        paragraphShares.set(box.zone, (paragraphShares.get(box.zone) ?? 0) + shareOf(box.firstLine, box.endLine));
    }

    // A name that covers most of the text is wrong about it, and losing a story is worse than keeping junk.
    function isMisnamed(box: Box): boolean {
        const { zone, firstLine: first, endLine: end } = box;
        const share = isParagraph(box) ? paragraphShares.get(zone)! : shareOf(first, end);
        if (zone === 'dropped' || (zone === 'system' && end - first <= LONGEST_STATUS_BOX)) {
            return false;
        }
        // With story on both sides of them, comments and notes are the characters' own and a footer ends a letter.
        const isMidStory = shareOf(firstLine, first) > 0.05 && shareOf(end, endLine) > 0.05;
        if (zone === 'system' || zone === 'note' || zone === 'footnotes' || (end - first < 3 && lines.length < 9)) {
            return share > NEARLY_ALL || (zone === 'note' && isMidStory && isNamedAsAnyNote(box.element!));
        }
        const mayBeStory =
            zone === 'comments'
                ? end - first > 1 || (end > first && /^\D\S*(?: \S+){4}/.test(layout.lines[first]!.text))
                : zone === 'furniture' && box.endLink === box.firstLink && isWeaklyNamed(box.element!);
        // Comments often outweigh the chapter above them.
        const most = zone === 'comments' && !isParagraph(box) ? NEARLY_ALL : 0.5;
        return share > most || (isMidStory && mayBeStory) || (zone === 'furniture' && swallowsStory(layout, box));
    }
    const zoneOf = inherited<Zone | null>(null, (box, outer) => {
        if (box === container) {
            return null;
        }
        return !box.zone || (outer && outer !== 'system') || isMisnamed(box) ? outer : box.zone;
    });

    const kept: Line[] = [];
    for (const line of lines) {
        const zone = zoneOf(line.box);
        if (zone === 'footnotes' || zone === 'system') {
            kept.push({ ...line, role: zone === 'system' ? 'system' : 'unspoken' });
        } else if (!zone && !isBadge(line, kept[kept.length - 1])) {
            kept.push(line);
        }
    }
    return kept;
}

/** The support links that are the author's: not those that readers leave in comments or in other posts of a thread. */
export function pageSupportLinks(layout: Layout, story: Box | undefined): SupportLink[] {
    const isReaders = (start: Box): boolean => {
        for (let box: Box | null = start; box && !(story && isInside(story, box)); box = box.parent) {
            if (box.zone === 'comments' || box.element?.attribs['data-author'] !== undefined) {
                return true;
            }
        }
        return false;
    };
    return layout.links.flatMap(({ href, box }) => {
        const link = toSupportLink(href);
        return link && !isReaders(box) ? [link] : [];
    });
}
