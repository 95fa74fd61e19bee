import type { SupportLink } from '@/models/chapter';

import { toSupportLink } from '../../text/support-links';
import { type Box, inherited, isInside, type Layout, type Line, rangeSums, type Zone } from '../layout/layout';
import type { Stretch } from './stretch';

/** The lines of a stretch that are story, and those that markup sets apart as the author's notes. */
export function storyLines(layout: Layout, { box: container, firstLine, endLine }: Stretch): Line[] {
    const lines = layout.lines.slice(firstLine, endLine);
    const lengthOf = rangeSums(lines.map(({ text }) => text.length));
    const clamp = (index: number) => Math.min(Math.max(index - firstLine, 0), lines.length);
    const shareOf = (box: Box) => lengthOf(clamp(box.firstLine), clamp(box.endLine)) / lengthOf(0, lines.length);

    const zoneOf = inherited<Zone | null>(null, (box, outer) => {
        if (box === container || !box.zone || (outer && outer !== 'system')) {
            return box === container ? null : outer;
        }
        // A name that covers nearly all the text is wrong about it, and losing a story is worse than keeping junk.
        const isDoubted = box.zone === 'furniture' || box.zone === 'comments' || box.zone === 'hidden';
        const isFrame = box.zone === 'system' && box.endLine - box.firstLine > 60;
        const holdsTheText = shareOf(box) > (isDoubted && box.endLine - box.firstLine > 2 ? 0.5 : 0.95);
        return box.zone !== 'dropped' && (box.zone !== 'system' || isFrame) && holdsTheText ? outer : box.zone;
    });

    return lines.flatMap((line): Line[] => {
        const zone = zoneOf(line.box);
        if (zone === 'footnotes' || zone === 'system') {
            return [{ ...line, role: zone === 'system' ? 'system' : 'unspoken' }];
        }
        return zone ? [] : [line];
    });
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
