import { fragmentOf } from '../addresses';
import { namesOf } from '../dom';
import { type Box, inherited, type Layout, rangeSums, type Zone } from '../layout/layout';
import { nameWords } from '../layout/zones';
import { isMostlyLinks, proseWeight } from './prose';

/** The story is the lines from `firstLine` up to `endLine`, all inside `box`. */
export type Stretch = { box: Box; firstLine: number; endLine: number };

const TRUST: Record<Zone, number> = {
    comments: 0.05,
    note: 0.1,
    footnotes: 0.1,
    furniture: 0.2,
    hidden: 0.3,
    system: 1,
    dropped: 0,
};
const STORY_NAME =
    / (?:(?:chapter|chap|chp|chr|entry|post|article|story|novel|episode|reading|reader|read|text|message|fic|book) ?(?:content|text|body|inner|raw|c)|userstuff|honbun|articlebody|bb wrapper) /;
const BLURB_NAME = / (?:summary|synopsis|description|desc|excerpt|intro|blurb|about) /;
const GRID_NAME = /^(?:row|col|container|wrap|clear)/;
/** Between two parts of one story there may be a stray link. Between two forum posts there are many. */
const MOST_LINK_LINES_BETWEEN = 1;

function wordsOf({ element }: Box): string {
    return element ? nameWords(`${namesOf(element)} ${element.attribs.itemprop ?? ''}`) : '';
}

/** Equal for boxes that one template made. */
function signatureOf({ element }: Box): string {
    const { class: classes, id } = element?.attribs ?? {};
    return `${element?.name} ${(classes ?? id ?? '').replace(/\S*\d\S*/g, (name) => name.slice(0, 3)).trim()}`;
}

/** The box that a line is a paragraph of: the nearest that holds more than that paragraph. */
function holderOf(start: Box): Box {
    let box = start;
    while (box.parent && (box.endLine - box.firstLine < 2 || /^(?:p|tr|tbody|li)$/.test(box.element!.name))) {
        if (
            box.element!.name !== 'p' &&
            box.parent.endLine - box.parent.firstLine > 1 &&
            STORY_NAME.test(wordsOf(box))
        ) {
            break;
        }
        box = box.parent;
    }
    return box;
}

/** The element that the address points into, such as one post of a forum thread. */
function anchoredBox({ boxes }: Layout, url: string): Box | undefined {
    const fragment = fragmentOf(url) || (/\/(post-\d+)\/?$/.exec(url)?.[1] ?? '');
    const isAnchor = ({ element }: Box) => {
        const { id, 'data-content': content } = element?.attribs ?? {};
        return id === fragment || id === `js-${fragment}` || content === fragment;
    };
    return /^(?:post|p|msg)[-_]?\d+$/.test(fragment) ? boxes.find(isAnchor) : undefined;
}

/**
 * Starts from the box whose own paragraphs hold the most prose, then takes in what the same story goes on in: loose
 * paragraphs around that box, and neighbours from the same template.
 */
export function findStory(layout: Layout, url: string): Stretch | null {
    const { lines } = layout;
    const scope = anchoredBox(layout, url) ?? layout.root;
    const trustOf = inherited(1, ({ zone }, outer) => outer * (zone ? TRUST[zone] : 1));
    const weights = lines.map((line) => proseWeight(line) * trustOf(line.box));
    const weightOf = rangeSums(weights);
    const linkLinesIn = rangeSums(lines.map((line) => (isMostlyLinks(line) ? 1 : 0)));

    const ownWeights = new Map<Box, number>();
    for (let index = scope.firstLine; index < scope.endLine; index++) {
        if (weights[index]! > 0) {
            const holder = holderOf(lines[index]!.box);
            ownWeights.set(holder, (ownWeights.get(holder) ?? 0) + weights[index]!);
        }
    }
    const seed = pickSeed(ownWeights);
    if (!seed) {
        return null;
    }

    const story = { box: seed, firstLine: seed.firstLine, endLine: seed.endLine };
    let isNamed = false;
    for (let inner = seed; inner !== scope && inner.parent; inner = inner.parent) {
        isNamed ||= STORY_NAME.test(wordsOf(inner));
        const holdsStoryAlone =
            weightOf(inner.firstLine, inner.endLine) < weightOf(story.firstLine, story.endLine) * 1.25;
        if (holdsStoryAlone) {
            extend(inner, inner.parent, -1);
            extend(inner, inner.parent, 1);
        }
    }
    return story;

    function continuesStory(neighbour: Box, inner: Box): boolean {
        const signature = signatureOf(inner);
        const isNameless = signature.endsWith(' ') || GRID_NAME.test(inner.element?.attribs.class ?? '');
        const weight = weightOf(neighbour.firstLine, neighbour.endLine);
        const isProse = weight > (neighbour.endLine - neighbour.firstLine) * 20;
        if (signatureOf(neighbour) === signature) {
            return isProse && (!isNameless || (inner === story.box && (!isNamed || weight > 600)) || weight > 1500);
        }
        const isParagraph = /^(?:p|blockquote|pre)$/.test(neighbour.element!.name);
        return !isNamed && isProse && (isParagraph ? inner === story.box || story.box === inner.parent : weight > 1500);
    }

    function extend(inner: Box, outer: Box, step: 1 | -1): void {
        let index = step > 0 ? inner.endLine : inner.firstLine - 1;
        while (index >= outer.firstLine && index < outer.endLine) {
            let neighbour = lines[index]!.box;
            while (neighbour !== outer && neighbour.parent !== outer) {
                neighbour = neighbour.parent!;
            }
            const isLoose = neighbour === outer;
            const [first, end] = isLoose ? [index, index + 1] : [neighbour.firstLine, neighbour.endLine];
            const gap = step > 0 ? linkLinesIn(story.endLine, first) : linkLinesIn(end, story.firstLine);
            if (gap > MOST_LINK_LINES_BETWEEN) {
                return;
            }
            const isTrusted = trustOf(neighbour) >= trustOf(inner);
            const isLooseProse =
                isLoose && !isNamed && weights[index]! > 40 && weightOf(inner.firstLine, inner.endLine) > 0;
            if (
                isTrusted &&
                (isLoose
                    ? isLooseProse
                    : linkLinesIn(first, end) * 5 < end - first + 1 && continuesStory(neighbour, inner))
            ) {
                story.box = outer;
                story.firstLine = Math.min(story.firstLine, first);
                story.endLine = Math.max(story.endLine, end);
            }
            index = step > 0 ? end : first - 1;
        }
    }
}

/** The heaviest box, unless an earlier one is of its template: a thread's first post is the story, not its longest. */
function pickSeed(ownWeights: Map<Box, number>): Box | null {
    const heaviest = [...ownWeights].sort((a, b) => b[1] - a[1]).slice(0, 12);
    const scored = heaviest.map(([box, weight]) => {
        const words = `${wordsOf(box)}${box.parent ? wordsOf(box.parent) : ''}`;
        return { box, score: weight * (BLURB_NAME.test(words) ? 0.3 : STORY_NAME.test(words) ? 3 : 1) };
    });
    const best = scored.sort((a, b) => b.score - a.score)[0];
    if (!best?.box.element?.attribs.class) {
        return best?.box ?? null;
    }
    const alike = scored.filter(
        ({ box, score }) => score * 5 > best.score && signatureOf(box) === signatureOf(best.box),
    );
    return alike.sort((a, b) => a.box.firstLine - b.box.firstLine)[0]!.box;
}

export function wholeBox(box: Box): Stretch {
    return { box, firstLine: box.firstLine, endLine: box.endLine };
}
