import type { Box } from '../layout/layout';
import { GRID_NAME, isMain, isNamedAsBlurb, isNamedAsStory, isPost, signatureOf, SPACING_NAME } from './box-shapes';
import { type Scale, type Stretch, wholeBox } from './stretch';

/** Between two parts of one story there may be a stray link. Between two forum posts there are many. */
const MOST_LINK_LINES_BETWEEN = 1;
const SENTENCE_WEIGHT = 20;
/** A few paragraphs. This much prose beside a story is taken for more of it, whatever box it is in. */
const PASSAGE_WEIGHT = 1200;
const COLUMN_NAME = /^\w+ col\b/;
const OPENS_OTHER_SECTION =
    /^(?:\d+ )?(?:comments?|reviews?|responses|replies|discussion|leave a (?:reply|comment)|you may also like|related posts|recommend\w+)(?: ?\(\d+\))?:?$/i;

/**
 * Takes in what a story goes on in outside its heaviest box: loose paragraphs around that box, and neighbours made by
 * the same template. A box that is named as the story is believed, and only its like may join it.
 */
export function widenStory(seed: Stretch, scope: Box, { lines, weightOf, linkLinesIn, trustOf }: Scale): Stretch {
    const story = { ...seed };
    let isNamed = false;
    let isBareSoFar = true;

    function continuesStory(neighbour: Box, inner: Box): boolean {
        const { firstLine, endLine } = neighbour;
        const weight = weightOf(firstLine, endLine);
        const isProse = weight > (endLine - firstLine) * SENTENCE_WEIGHT || (weight > 0 && endLine - firstLine < 3);
        if (
            !isProse ||
            linkLinesIn(firstLine, endLine) * 5 > endLine - firstLine ||
            trustOf(neighbour) < trustOf(inner)
        ) {
            return false;
        }
        const signature = signatureOf(inner);
        const wrapsOnlyStory = inner.firstLine >= story.firstLine - 2 && inner.endLine <= story.endLine + 2;
        if (signatureOf(neighbour) === signature) {
            const isOnlySpacing = isNamed && !isNamedAsStory(inner) && SPACING_NAME.test(signature);
            const isTelling = signature.includes(' ') && !GRID_NAME.test(signature) && !isOnlySpacing;
            const isOtherColumn =
                COLUMN_NAME.test(signature) && neighbour.element!.attribs.class !== inner.element!.attribs.class;
            return (
                (isTelling && (weight > SENTENCE_WEIGHT || endLine - firstLine === 1)) ||
                weight > PASSAGE_WEIGHT ||
                (wrapsOnlyStory && !isNamed && !isOtherColumn && weight > SENTENCE_WEIGHT * 4)
            );
        }
        const isParagraph = /^(?:p|blockquote|pre)$/.test(neighbour.element!.name);
        const make = styledMake(lines[firstLine]!.box);
        const isMadeAlike = make !== null && make === styledMake(lines[(seed.firstLine + seed.endLine) >> 1]?.box);
        return (
            !isNamed &&
            !isNamedAsBlurb(neighbour) &&
            isBare(inner) &&
            wrapsOnlyStory &&
            (isParagraph || isMadeAlike || weight > PASSAGE_WEIGHT)
        );
    }

    function extend(inner: Box, outer: Box, step: 1 | -1): void {
        let index = step > 0 ? inner.endLine : inner.firstLine - 1;
        while (index >= outer.firstLine && index < outer.endLine) {
            const neighbour = childOf(outer, lines[index]!.box);
            const [first, end] = neighbour ? [neighbour.firstLine, neighbour.endLine] : [index, index + 1];
            const between = step > 0 ? linkLinesIn(story.endLine, first) : linkLinesIn(end, story.firstLine);
            if (between > MOST_LINK_LINES_BETWEEN || (step > 0 && OPENS_OTHER_SECTION.test(lines[first]!.text))) {
                return;
            }
            if (
                neighbour
                    ? continuesStory(neighbour, inner)
                    : !isNamed && isBare(inner) && weightOf(first, end) > SENTENCE_WEIGHT
            ) {
                story.box = outer;
                story.firstLine = Math.min(story.firstLine, first);
                story.endLine = Math.max(story.endLine, end);
            }
            index = step > 0 ? end : first - 1;
        }
    }

    for (let inner = seed.box; inner !== scope && inner.parent && !isMain(inner); inner = inner.parent) {
        const isPlainInside = !isNamed && inner !== seed.box && isBareSoFar;
        isNamed ||= isNamedAsStory(inner);
        isBareSoFar &&= !signatureOf(inner).includes(' ');
        const holdsOtherProse =
            weightOf(inner.firstLine, inner.endLine) > weightOf(story.firstLine, story.endLine) * 1.25;
        if (holdsOtherProse) {
            break;
        }
        if (isNamed && isPlainInside) {
            // The seed was only a wrapper inside the story's own box.
            Object.assign(story, wholeBox(inner));
        }
        if (isPost(inner)) {
            break;
        }
        extend(inner, inner.parent, -1);
        extend(inner, inner.parent, 1);
    }
    return story;
}

/** A box that an editor or a paste made inside a story, and not one that the site's theme made around it. */
function isBare({ element }: Box): boolean {
    return (
        !/^(?:article|main|td|body)$/.test(element!.name) &&
        !/content|text|chapter|story/i.test(element!.attribs.id ?? '')
    );
}

/** Equal for paragraphs that one word processor styled, whichever section it put them in. */
function styledMake(box: Box | undefined): string | null {
    const { class: classes = '', style = '' } = box?.element?.attribs ?? {};
    return style || classes.startsWith('Mso') ? `${box!.element!.name} ${classes} ${style}` : null;
}

/** The child of `outer` that holds `box`, or null where `box` is `outer` itself. */
function childOf(outer: Box, box: Box): Box | null {
    let child: Box | null = box;
    while (child && child.parent !== outer) {
        child = child.parent;
    }
    return child;
}
