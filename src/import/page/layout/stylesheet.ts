import { compile } from 'css-select';
import type { AnyNode, Element } from 'domhandler';

import { namesOf, NO_ATTRIBUTES } from '../dom';
import { eachRule } from './css-rules';

/** What a page's own styles do to an element's text. */
export type Look = { hidden?: boolean; italic?: boolean; bold?: boolean; keepsLineEnds?: boolean; block?: boolean };

type Rule = { selector: string; look: Look; order: number; matches?: (element: Element) => boolean };

const DECLARATIONS: [RegExp, Look][] = [
    [/display\s*:\s*(?!none)[a-z]/i, { hidden: false }],
    [
        /display\s*:\s*none|visibility\s*:\s*hidden|speak\s*:\s*(?:never|none)|(?:left|top|text-indent)\s*:\s*-\d{4}|font-size\s*:\s*0(?:\.0\d*)?(?:px|r?em|pt|%)?\s*(?:[;!]|$)|(?:^|[;\s])(?:max-)?height\s*:\s*[01](?:px)?\s*;[^]{0,80}overflow\s*:\s*hidden/i,
        { hidden: true },
    ],
    // Clear text may show a gradient or a shadow, and text with no opacity may be about to fade in.
    [/^(?![^]*(?:background|shadow|stroke))(?:[^]*[;\s])?color\s*:\s*transparent/i, { hidden: true }],
    [/^(?=[^]*position\s*:\s*absolute)(?![^]*(?:trans|anim))[^]*opacity\s*:\s*0\s*(?:[;!]|$)/i, { hidden: true }],
    [/display\s*:\s*block/i, { block: true }],
    [/font-style\s*:\s*(?:italic|oblique)/i, { italic: true }],
    [/font-weight\s*:\s*(?:bold|[6-9]00)/i, { bold: true }],
    [/white-space\s*:\s*(?:pre|break-spaces)/i, { keepsLineEnds: true }],
];
/** Frameworks' classes, whose stylesheets are in other files. */
const UTILITY_CLASSES =
    '.hidden,.hide,.hid,.is-hidden,.d-none{display:none}.italic,.italics{font-style:italic}.bold,.font-bold{font-weight:bold}.whitespace-pre-wrap,.whitespace-pre-line{white-space:pre}';
/** Text that is folded away until the reader or a script opens it is still story. */
const REVEALED_LATER =
    /spoiler|sp-body|collaps|read-?more|(?:^| )S:\d|\b(?:sm|md|lg|xl):(?:block|flex|grid|inline)|\bd-\w\w-/i;
const ENDS_IN_NAME = /[.#][\w-]+\s*(?:,|$)/;
const RULES_PER_NAME = 24;
const NO_LOOK: Look = {};

function lookOf(declarations: string): Look {
    let look = NO_LOOK;
    for (const [pattern, effect] of DECLARATIONS) {
        look = pattern.test(declarations) ? { ...look, ...effect } : look;
    }
    return look;
}

function matcherFor(selector: string): (element: Element) => boolean {
    if (/^[.#][\w-]+$/.test(selector)) {
        return () => true;
    }
    try {
        return compile<AnyNode, Element>(selector);
    } catch {
        return () => false;
    }
}

/** Reads the rules that end in a class or an id, which is how pages hide decoys and mark italics. */
export function createLookReader(css: string): (element: Element) => Look {
    const blocksByName = new Map<string, { selector: string; declarations: string; order: number }[]>();
    let order = 0;
    eachRule(UTILITY_CLASSES + css, (selectors, declarations) => {
        if (
            !ENDS_IN_NAME.test(selectors) ||
            !/display|visibility|speak|font-s|font-w|white-space|-\d{4}|overflow|opacity|color\s*:\s*transp/i.test(
                declarations,
            )
        ) {
            return;
        }
        for (const selector of selectors.split(',')) {
            const name = selector.length < 200 && /[.#][\w-]+$/.exec(selector.trim())?.[0];
            if (name) {
                const blocks = blocksByName.get(name) ?? [];
                blocksByName.set(name, blocks);
                blocks.push({ selector: selector.trim(), declarations, order: order++ });
            }
        }
    });

    const rulesByName = new Map<string, Rule[]>();
    function rulesFor(name: string): Rule[] {
        let rules = rulesByName.get(name);
        if (!rules) {
            const blocks = blocksByName.get(name)?.slice(-RULES_PER_NAME) ?? [];
            rules = blocks.map((block) => ({ ...block, look: lookOf(block.declarations) }));
            rules = rules.filter(({ look }) => look !== NO_LOOK);
            rulesByName.set(name, rules);
        }
        return rules;
    }

    const rulesByClasses = new Map<string, Rule[]>();
    function rulesOf({ attribs: { class: classes = '', id } }: Element): Rule[] {
        let rules = rulesByClasses.get(classes);
        if (!rules) {
            const names = classes.split(/\s+/).filter((name) => blocksByName.has(`.${name}`));
            rules = names.flatMap((name) => rulesFor(`.${name}`));
            rulesByClasses.set(
                classes,
                rules.sort((a, b) => a.order - b.order),
            );
        }
        return id && blocksByName.has(`#${id}`) ? [...rules, ...rulesFor(`#${id}`)] : rules;
    }

    const inlineLooks = new Map<string, Look>();
    return (element) => {
        if (element.attribs === NO_ATTRIBUTES) {
            return NO_LOOK;
        }
        const { style, hidden, class: classes, id } = element.attribs;
        let look = hidden === undefined ? NO_LOOK : { hidden: true };
        if (classes || id) {
            for (const rule of rulesOf(element)) {
                rule.matches ??= matcherFor(rule.selector);
                look = rule.matches(element) ? { ...look, ...rule.look } : look;
            }
        }
        if (style) {
            const inline = inlineLooks.get(style) ?? lookOf(style);
            inlineLooks.set(style, inline);
            look = look === NO_LOOK ? inline : { ...look, ...inline };
        }
        return look.hidden && REVEALED_LATER.test(namesOf(element)) ? { ...look, hidden: false } : look;
    };
}
