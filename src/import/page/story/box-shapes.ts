import type { Element } from 'domhandler';

import { namesOf, NO_ATTRIBUTES } from '../dom';
import type { Box } from '../layout/layout';
import { nameWords } from '../layout/zones';

const STORY_NAME =
    / (?:(?:chapter|chap|chp|chr|entry|post|article|story|novel|episode|reading|reader|read|text|message|fic|book) ?(?:content|text|body|inner|raw|c)|userstuff|honbun|bb wrapper|prose) /;
const MAY_NAME_STORY = /cont|text|body|inner|raw|[-_]c\b|stuff|honbun|wrapper|prose/i;
const BLURB_NAME = / (?:summary|synopsis|description|desc|excerpt|blurb|intro) /;
/** Signatures that say only where a box goes. */
export const GRID_NAME = /^\w+ (?:row|col|container|wrap|clear)/;
export const SPACING_NAME = /^\w+ (?:[mp][xytb]?-|(?:max-)?w-|flex|grid|relative)/;
const PART_OF_A_PARAGRAPH = new Set(['p', 'tr', 'tbody', 'li']);

function wordsOf({ element }: Box): string {
    return element ? nameWords(`${namesOf(element)} ${element.attribs.itemprop ?? ''}`) : '';
}

/** Elements that are written alike share their attributes, so each wording is judged once. */
const verdicts = new WeakMap<Element['attribs'], boolean>();

export function isNamedAsStory(box: Box): boolean {
    const attributes = box.element?.attribs;
    if (!attributes || attributes === NO_ATTRIBUTES) {
        return false;
    }
    let verdict = verdicts.get(attributes);
    if (verdict === undefined) {
        const names = `${attributes.class} ${attributes.id} ${attributes.itemprop}`;
        verdict = MAY_NAME_STORY.test(names) && STORY_NAME.test(wordsOf(box));
        verdicts.set(attributes, verdict);
    }
    return verdict;
}

export function isMain({ element }: Box): boolean {
    return element?.name === 'main' || element?.attribs.role === 'main';
}

/** One post of a forum or a blog. Whatever lies beside it is somebody else's, or another day's. */
export function isPost({ element }: Box): boolean {
    return /^(?:js-)?(?:post|msg)[-_a-z]*\d+$/.test(element?.attribs.id ?? '');
}

export function isNamedAsBlurb(box: Box): boolean {
    return BLURB_NAME.test(wordsOf(box));
}

/** Equal for boxes that one template made. A box with no class or id has only its tag. */
export function signatureOf({ element }: Box): string {
    const names = element?.attribs.class ?? element?.attribs.id;
    const stable = names
        ?.slice(0, 200)
        .replace(/\S+/g, (name) => (/\d/.test(name) ? name.slice(0, 3) : name))
        .trim();
    return stable ? `${element?.name} ${stable}` : (element?.name ?? '');
}

/** The box that a line is a paragraph of: the nearest that holds more than that paragraph, or is named as the story. */
export function holderOf(start: Box): Box {
    let box = start;
    while (box.parent) {
        const isWrapper =
            PART_OF_A_PARAGRAPH.has(box.element!.name) || (box.endLine - box.firstLine < 2 && !isNamedAsStory(box));
        if (!isWrapper) {
            break;
        }
        box = box.parent;
    }
    return box;
}

/** The box and those around it, innermost first. */
export function withAncestors(box: Box): Box[] {
    return box.parent ? [box, ...withAncestors(box.parent)] : [box];
}
