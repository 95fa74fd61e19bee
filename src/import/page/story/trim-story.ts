import { endsSentence } from '../../text/sentence-ends';
import type { Line } from '../layout/layout';
import { isNamedAsStory } from './box-shapes';
import { isMostlyLinks } from './prose';
import type { Scale, Stretch } from './stretch';

const SHORTEST_PROSE = 20;
/** The most that may be cut from either end: a share of the story's weight, kept between a line and a few paragraphs. */
const LARGEST_TRIM = { share: 0.15, least: 120, most: 1000 };

/**
 * On old sites the story lies loose in the page, between the site's own boxes. Those begin at the first line of links
 * beyond the story's own paragraphs, which are the ones made the way that most of its text is.
 */
export function trimStory(story: Stretch, { lines, weightOf }: Scale): Stretch {
    const { box, firstLine, endLine } = story;
    const makeOf = (line: Line) =>
        line.box === box ? '' : line.box.parent === box ? line.box.element!.name : 'nested';
    const weights = new Map<string, number>();
    const makes = lines.slice(firstLine, endLine).map((line, offset) => {
        const [make, weight] = [makeOf(line), weightOf(firstLine + offset, firstLine + offset + 1)];
        weights.set(make, (weights.get(make) ?? 0) + weight);
        return weight > 0 && (weight > SHORTEST_PROSE || endsSentence(line.text)) ? make : null;
    });
    const [ownMake] = [...weights].sort((a, b) => b[1] - a[1])[0]!;
    if (!makes.includes(ownMake)) {
        return story;
    }
    const { share, least, most } = LARGEST_TRIM;
    const largest = Math.min(most, Math.max(least, weightOf(firstLine, endLine) * share));
    const isSmall = (first: number, end: number) => weightOf(first, end) < largest;

    let before = firstLine + makes.indexOf(ownMake) - 1;
    while (before >= firstLine && !isMostlyLinks(lines[before]!)) {
        before -= 1;
    }
    let after = firstLine + makes.lastIndexOf(ownMake) + 1;
    while (after < endLine && !isMostlyLinks(lines[after]!)) {
        after += 1;
    }
    return {
        box,
        // In the story's own box, a heading or an epigraph may stand above the writer's links.
        firstLine: before >= firstLine && !isNamedAsStory(box) && isSmall(firstLine, before) ? before + 1 : firstLine,
        endLine: after < endLine && isSmall(after, endLine) ? after : endLine,
    };
}
