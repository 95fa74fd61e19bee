import type { Element } from 'domhandler';

type Drawing = { attribute: string | undefined; written: string };

/** A rule that only gives a class some content. One that styles it too is drawing a label or an icon. */
const CONTENT_RULE =
    /\.([\w-]{1,80}):?:(before|after)\s*\{\s*content\s*:\s*(?:attr\(([\w-]+)\)|(["'])(.{1,2000}?)\4)\s*;?\s*\}/g;
const ESCAPE = /\\(?:([\da-f]{1,4}) ?|(.))/gi;

function unescaped(literal: string): string {
    return literal.replace(ESCAPE, (_, code?: string, plain?: string) =>
        code ? String.fromCharCode(parseInt(code, 16)) : plain!,
    );
}

/** The words that the page's styles put before or after an element's own. Null for a page that has none. */
export function createDrawnTextReader(css: string): ((element: Element, side: 'before' | 'after') => string) | null {
    const drawings = new Map<string, Drawing>();
    for (const [, name, side, attribute, , literal = ''] of css.matchAll(CONTENT_RULE)) {
        const written = unescaped(literal);
        if (attribute || /\p{L}/u.test(written)) {
            drawings.set(`${side} ${name}`, { attribute: attribute?.toLowerCase(), written });
        }
    }
    if (drawings.size === 0) {
        return null;
    }
    return ({ attribs }, side) => {
        const drawing = attribs.class
            ?.split(/\s+/)
            .map((name) => drawings.get(`${side} ${name}`))
            .find(Boolean);
        return (drawing?.attribute ? attribs[drawing.attribute] : drawing?.written) ?? '';
    };
}
