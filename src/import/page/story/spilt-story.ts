import { readsAsFiction } from '../../text/sentence-ends';
import type { Box, Layout, Line } from '../layout/layout';
import { isMain, isPost } from './box-shapes';
import { isMostlyLinks } from './prose';
import type { Stretch } from './stretch';

/** So many loose paragraphs are story whatever they say. A site's own remarks are fewer. */
const MANY_PARAGRAPHS = 8;

/** Whether a line is a plain paragraph of `outer` itself. */
function isLooseIn(outer: Box, line: Line): boolean {
    const { parent, element, zone } = line.box;
    const isOwn = line.box === outer || (parent === outer && element!.name === 'p' && zone === null);
    return isOwn && line.role !== 'heading' && !isMostlyLinks(line);
}

/** A stray `</div>` closes the story's box early, and the rest of the story lies loose right after it. */
export function withSpill({ lines }: Layout, story: Stretch): Stretch {
    let outer = story.box;
    while (outer.endLine === story.endLine && outer.parent && !isMain(outer) && !isPost(outer)) {
        outer = outer.parent;
    }
    let end = story.endLine;
    while (outer !== story.box && end < outer.endLine && isLooseIn(outer, lines[end]!)) {
        end += 1;
    }
    const loose = lines.slice(story.endLine, end);
    const fiction = loose.filter(({ text }) => readsAsFiction(text));
    const isStory = loose.length >= MANY_PARAGRAPHS || (loose.length > 1 && fiction.length * 3 >= loose.length);
    return isStory ? { box: outer, firstLine: story.firstLine, endLine: end } : story;
}
