const STYLE_TAG = /<(\/?)style\b([^<>]*)>/gi;
/** Old and XML pages wrap a stylesheet in these, to keep it from their parsers. */
const WRAPPING = /<!--|-->|<!\[CDATA\[|\]\]>/g;

/** Finds the `style` elements without walking the tree, since a rule may come after the text that it hides. */
export function stylesOf(html: string): string {
    const tags = [...html.matchAll(STYLE_TAG)];
    const sheets = tags.flatMap(({ index, 0: tag, 1: closes, 2: attributes }, at) => {
        const next = tags[at + 1];
        const isInUse =
            !/media=["']?print/i.test(attributes!) &&
            !/(?:<noscript>\s*|['"`])$/i.test(html.slice(Math.max(0, index - 24), index));
        return !closes && next?.[1] && isInUse ? [html.slice(index + tag.length, next.index)] : [];
    });
    return sheets.join('\n').replace(WRAPPING, '');
}

/** Rules for printing or for some screens only hide nothing from a listener, so they are passed over. */
export function eachRule(css: string, visit: (selectors: string, declarations: string) => void): void {
    let depth = 0;
    let skippedFrom = Infinity;
    for (const piece of css.replace(/\/\*[^]*?(?:\*\/|$)/g, '').split('}')) {
        const parts = piece.split('{');
        for (let at = 0; at < parts.length - 1; at++) {
            depth += 1;
            const prelude = parts[at]!.slice(parts[at]!.lastIndexOf(';') + 1).trim();
            if (prelude.startsWith('@') && !/^@(?:layer|media\s+(?:screen|all)$)/.test(prelude)) {
                skippedFrom = Math.min(skippedFrom, depth);
            } else if (at === parts.length - 2 && depth < skippedFrom) {
                visit(prelude, parts[at + 1]!);
            }
        }
        skippedFrom = depth <= skippedFrom ? Infinity : skippedFrom;
        depth = Math.max(0, depth - 1);
    }
}
