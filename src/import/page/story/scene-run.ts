import { endsSentence } from '../../text/sentence-ends';
import type { Box } from '../layout/layout';
import { GRID_NAME, isMain, isPost, signatureOf, SPACING_NAME, withAncestors } from './box-shapes';
import type { Scale, Stretch } from './stretch';

const FEWEST_SCENES = 4;
/** How many boxes a scene's text may lie in, its own included. */
const DEEPEST_SCENE = 3;

/** The tag and first class. Later classes only vary the look: "scene", "scene dark". */
function familyOf(box: Box): string {
    return signatureOf(box).split(' ', 2).join(' ');
}

function scenesBeside(scene: Box, { lines, trustOf }: Scale): Box[] {
    const family = familyOf(scene);
    const isTelling = family.includes(' ') && !GRID_NAME.test(family) && !SPACING_NAME.test(family);
    if (!scene.parent || !(isTelling || family === 'section')) {
        return [];
    }
    return scene.parent.children.filter(
        (box) =>
            familyOf(box) === family &&
            trustOf(box) >= trustOf(scene) &&
            lines.slice(box.firstLine, box.endLine).some(({ text }) => endsSentence(text)),
    );
}

/**
 * An illustrated chapter is a run of like boxes, none of which holds most of it, and a scene may be a few short lines.
 * The posts of a thread and the cards of a list are such runs too, but each of those has links.
 */
export function withSceneRun(story: Stretch, seed: Box, scale: Scale): Stretch {
    const { weightOf, linkLinesIn } = scale;
    for (const scene of withAncestors(seed).slice(0, DEEPEST_SCENE)) {
        if (isPost(scene) || isMain(scene)) {
            break;
        }
        const scenes = scenesBeside(scene, scale);
        if (scenes.length < FEWEST_SCENES) {
            continue;
        }
        const firstLine = Math.min(story.firstLine, scenes[0]!.firstLine);
        const endLine = Math.max(story.endLine, scenes.at(-1)!.endLine);
        const isSpread = weightOf(scene.firstLine, scene.endLine) * 2 < weightOf(firstLine, endLine);
        if (isSpread && linkLinesIn(firstLine, endLine) * FEWEST_SCENES <= scenes.length) {
            const holdsRun = story.box.firstLine <= firstLine && story.box.endLine >= endLine;
            return { box: holdsRun ? story.box : scene.parent!, firstLine, endLine };
        }
    }
    return story;
}
