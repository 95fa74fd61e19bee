import type { Document } from 'domhandler';
import { decodeHTMLAttribute } from 'entities/decode';
import { Parser } from 'htmlparser2';

import { createTagScanner } from './tag-scanner';
import { createTreeBuilder } from './tree-builder';

type Attributes = Record<string, string>;

export type ParsedHtml = {
    document: Document;
    /** Every tag's attributes as written, each wording once: a short text in which to look for a class or an id. */
    attributeText: string;
};

const ATTRIBUTE = /([^\s/=]+)(?:\s*=\s*(?:"([^"]*)"|'([^']*)'|(\S*)))?/g;

function parseAttributes(source: string): Attributes {
    const attributes: Attributes = {};
    ATTRIBUTE.lastIndex = 0;
    for (let match = ATTRIBUTE.exec(source); match; match = ATTRIBUTE.exec(source)) {
        const value = match[2] ?? match[3] ?? match[4] ?? '';
        attributes[match[1]!.toLowerCase()] ??= value.includes('&') ? decodeHTMLAttribute(value) : value;
    }
    return attributes;
}

/** Elements that are written with the same attributes share one object, so the tree must not be changed. */
export function parseHtml(html: string): ParsedHtml {
    const known = new Map<string, Attributes>();
    let source = '';

    function currentAttributes(isImplied: boolean): Attributes {
        const key = isImplied ? '' : source;
        let attributes = known.get(key);
        if (!attributes) {
            attributes = parseAttributes(key);
            known.set(key, attributes);
        }
        return attributes;
    }

    const { document, handler } = createTreeBuilder(currentAttributes);
    const Tokenizer = createTagScanner((attributes) => (source = attributes));
    new Parser(handler, { Tokenizer, detachStrings: false }).end(html);
    return { document, attributeText: [...known.keys()].join('\n') };
}
