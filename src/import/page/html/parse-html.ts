import type { Document } from 'domhandler';
import { decodeHTMLAttribute } from 'entities/decode';
import { Parser } from 'htmlparser2';

import { NO_ATTRIBUTES } from '../dom';
import { createTagScanner } from './tag-scanner';
import { createTreeBuilder } from './tree-builder';

type Attributes = Record<string, string>;

export type ParsedHtml = {
    document: Document;
    /** Every tag's attributes as written, each wording once: a short text in which to look for a class or an id. */
    attributeText: string;
};

const ATTRIBUTE = /([^\s/=]+)(?:\s*=\s*(?:"([^"]*)"|'([^']*)'|(\S*)))?/g;

/** An engine stores a property far faster under a name from the program than under one cut from a page. */
const COMMON_NAMES = new Map(
    ['class', 'id', 'href', 'style', 'src', 'alt', 'title', 'rel', 'type', 'name', 'value'].map((name) => [name, name]),
);

function parseAttributes(source: string): Attributes {
    const attributes: Attributes = {};
    ATTRIBUTE.lastIndex = 0;
    let match = ATTRIBUTE.exec(source);
    while (match) {
        const value = match[2] ?? match[3] ?? match[4] ?? '';
        const name = COMMON_NAMES.get(match[1]!) ?? match[1]!.toLowerCase();
        attributes[name] ??= value.includes('&') ? decodeHTMLAttribute(value) : value;
        match = ATTRIBUTE.lastIndex < source.length ? ATTRIBUTE.exec(source) : null;
    }
    return attributes;
}

/** Elements that are written with the same attributes share one object, so the tree must not be changed. */
export function parseHtml(html: string): ParsedHtml {
    const known = new Map<string, Attributes>();
    let source = '';

    function currentAttributes(isImplied: boolean): Attributes {
        if (isImplied || !source) {
            return NO_ATTRIBUTES;
        }
        let attributes = known.get(source);
        if (!attributes) {
            attributes = parseAttributes(source);
            known.set(source, attributes);
        }
        return attributes;
    }

    const { document, handler, onText, onLeaf } = createTreeBuilder(currentAttributes);
    const Tokenizer = createTagScanner({ onAttributes: (attributes) => (source = attributes), onText, onLeaf });
    new Parser(handler, { Tokenizer, detachStrings: false }).end(html);
    return { document, attributeText: [...known.keys()].join('\n') };
}
