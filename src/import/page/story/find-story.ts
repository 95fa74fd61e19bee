import { fragmentOf } from '../addresses';
import { type Box, inherited, type Layout, rangeSums, type Zone } from '../layout/layout';
import { holderOf, isMain, isNamedAsBlurb, isNamedAsStory, signatureOf, withAncestors } from './box-shapes';
import { isMostlyLinks, proseWeight } from './prose';
import { withSceneRun } from './scene-run';
import { type Scale, type Stretch, wholeBox } from './stretch';
import { trimStory } from './trim-story';
import { widenStory } from './widen-story';

const TRUST: Record<Zone, number> = {
    comments: 0.05,
    note: 0.1,
    footnotes: 0.1,
    furniture: 0.2,
    hidden: 0.3,
    system: 1,
    dropped: 0,
};
const MOST_RIVALS = 12;

/** The post of a forum thread that the address points to. */
function anchoredBox({ boxes }: Layout, url: string): Box | undefined {
    const fragment = fragmentOf(url) || (/\/(post-\d+)\/?$/.exec(url)?.[1] ?? '');
    const isAnchor = ({ element }: Box) => {
        const { id, 'data-content': content } = element?.attribs ?? {};
        return id === fragment || id === `js-${fragment}` || content === fragment;
    };
    return /^(?:post|p|msg)[-_]?\d+$/.test(fragment) ? boxes.find(isAnchor) : undefined;
}

/** The heaviest box, unless an earlier one is of its template: a thread's first post is the story, not its longest. */
function pickSeed(ownWeights: Map<Box, number>): Box | undefined {
    const heaviest = [...ownWeights].sort((a, b) => b[1] - a[1]).slice(0, MOST_RIVALS);
    const scored = heaviest.map(([box, weight]) => {
        const family = withAncestors(box);
        const near = family.slice(0, 2);
        const byName = near.some(isNamedAsBlurb) ? 0.3 : near.some(isNamedAsStory) ? 3 : 1;

        return {
            box,
            score: weight * byName * (family.some(isMain) ? 2 : 1),
            template: family.slice(0, 3).map(signatureOf).join(),
        };
    });
    const [best] = scored.sort((a, b) => b.score - a.score);
    if (!best?.box.element?.attribs.class) {
        return best?.box;
    }
    const alike = scored.filter(({ score, template }) => score * 5 > best.score && template === best.template);
    return alike.sort((a, b) => a.box.firstLine - b.box.firstLine)[0]!.box;
}

/** Starts from the box whose own paragraphs hold the most prose, then settles where the story begins and ends. */
export function findStory(layout: Layout, url: string): Stretch | undefined {
    const { lines } = layout;
    const scope = anchoredBox(layout, url) ?? layout.root;
    const trustOf = inherited(
        1,
        ({ zone, element }, outer) => outer * (zone ? TRUST[zone] : element?.name === 'aside' ? TRUST.furniture : 1),
    );
    const weights = lines.map((line) => proseWeight(line) * trustOf(line.box));

    const ownWeights = new Map<Box, number>();
    for (let index = scope.firstLine; index < scope.endLine; index++) {
        if (weights[index]! > 0) {
            const holder = holderOf(lines[index]!.box);
            ownWeights.set(holder, (ownWeights.get(holder) ?? 0) + weights[index]!);
        }
    }
    const seed = pickSeed(ownWeights);
    if (!seed) {
        return undefined;
    }
    const scale: Scale = {
        lines,
        trustOf,
        weightOf: rangeSums(weights),
        linkLinesIn: rangeSums(lines.map((line) => (isMostlyLinks(line) ? 1 : 0))),
    };
    const near = widenStory(wholeBox(seed), scope, scale);
    const widened = scope === layout.root ? withSceneRun(near, seed, scale) : near;
    return widened.box === seed ? trimStory(widened, scale) : widened;
}
