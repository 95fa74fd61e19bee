import type { Tokenizer, TokenizerCallbacks } from 'htmlparser2';

const TAG_START = /<\/?[a-zA-Z][^\s/>]*/y;
// Nothing in it can fail, so it never backtracks.
const ATTRIBUTES = /[^>=]*(?:=\s*(?:"[^"]*"|'[^']*')?[^>=]*){0,500}/y;
/** A declaration, or a broken end tag. */
const OTHER_MARKUP = /<[!?/][^>]*>?/y;
const PICTURE_END = /<\/svg\s*>|<(?:svg|p|div)[\s>]/gi;
const RAW_TEXT_ENDS = new Map(
    ['script', 'style', 'title', 'textarea', 'xmp', 'iframe', 'noembed', 'noframes'].map((name) => [
        name,
        new RegExp(`</${name}[\\s/>]`, 'gi'),
    ]),
);

/** Tags that mostly hold only text, with their end tags. */
const LEAF_ENDS = new Map(
    ['p', 'a', 'span', 'em', 'i', 'b', 'strong', 'time', 'label'].map((name) => [name, `</${name}>`]),
);

/** What the scanner hands over without going through the parser. */
export type Shortcuts = {
    /** The unparsed attributes of the tag that is about to open. */
    onAttributes(source: string): void;
    onText(text: string): void;
    /** Offers an element that holds only text. Returns false where the parser's rules might move it. */
    onLeaf(name: string, text: string): boolean;
};

function search(pattern: RegExp, html: string, from: number): RegExpExecArray | null {
    pattern.lastIndex = from;
    return pattern.exec(html);
}

/** Where a sticky pattern's match at `from` ends, or -1. Unlike `exec`, this makes no objects. */
function endOf(pattern: RegExp, html: string, from: number): number {
    pattern.lastIndex = from;
    return pattern.test(html) ? pattern.lastIndex : -1;
}

/** Where the comment or declaration at `start` ends, or -1 for a `<` that is only text. */
function remarkEnd(html: string, start: number): number {
    if (!html.startsWith('<!--', start)) {
        return endOf(OTHER_MARKUP, html, start);
    }
    const end = html.indexOf('-->', start + 2);
    return end < 0 ? html.length : end + 3;
}

function scan(html: string, parser: TokenizerCallbacks, { onAttributes, onText, onLeaf }: Shortcuts): void {
    const neverClosed = new Set<string>();
    let at = 0;
    for (let start = html.indexOf('<'); start >= 0; start = html.indexOf('<', at > start ? at : start + 1)) {
        const nameEnd = endOf(TAG_START, html, start);
        const isBare = nameEnd < 0 || html[nameEnd] === '>';
        const attributesEnd = isBare ? nameEnd : endOf(ATTRIBUTES, html, nameEnd);
        const tagEnd = nameEnd < 0 ? remarkEnd(html, start) : attributesEnd + (html[attributesEnd] === '>' ? 1 : 0);
        if (tagEnd < 0) {
            continue;
        }
        if (start > at) {
            onText(html.slice(at, start));
        }
        at = tagEnd;
        if (nameEnd < 0) {
            continue;
        }
        if (html[start + 1] === '/') {
            parser.onclosetag(start + 2, nameEnd);
            continue;
        }

        const name = html.slice(start + 1, nameEnd);
        const attributes = html.slice(nameEnd, attributesEnd);
        onAttributes(attributes);
        const leafEnd = LEAF_ENDS.get(name);
        const textEnd = leafEnd ? html.indexOf('<', at) : -1;
        if (textEnd >= 0 && html.startsWith(leafEnd!, textEnd) && onLeaf(name, html.slice(at, textEnd))) {
            at = textEnd + leafEnd!.length;
            continue;
        }

        const tag = name.toLowerCase();
        parser.onopentagname(start + 1, nameEnd);
        if (attributes.endsWith('/')) {
            parser.onselfclosingtag(at - 1);
        } else {
            parser.onopentagend(at - 1);
            // Inline pictures hold no story and are a large share of a modern page's tags, so they are left empty.
            const pictureEnd = tag === 'svg' ? search(PICTURE_END, html, at) : null;
            at = pictureEnd?.[0][1] === '/' ? pictureEnd.index : at;
        }

        const closer = RAW_TEXT_ENDS.get(tag);
        if (closer && !neverClosed.has(tag)) {
            // A script that is cut off is still no text, but a forgotten `</iframe>` must not swallow the story.
            const end = search(closer, html, at)?.index ?? (tag === 'script' ? html.length : -1);
            if (end < 0) {
                neverClosed.add(tag);
            } else if (end > at) {
                onText(html.slice(at, end));
                at = end;
            }
        }
    }
    if (at < html.length) {
        onText(html.slice(at));
    }
}

/**
 * A tokenizer for htmlparser2's parser, which still applies HTML's rules for nesting and unclosed tags. The library's
 * own steps through each character in JavaScript, and with no JIT that alone takes longer than all the cleaning. This
 * one finds whole tags with the engine's regular expressions, and hands over each tag's attributes unparsed.
 */
export function createTagScanner(shortcuts: Shortcuts): typeof Tokenizer {
    return class {
        running = true;
        private html = '';
        private readonly parser: TokenizerCallbacks;

        constructor(_options: unknown, parser: TokenizerCallbacks) {
            this.parser = parser;
        }

        write(chunk: string): void {
            this.html += chunk;
        }

        end(): void {
            scan(this.html, this.parser, shortcuts);
            this.parser.onend();
        }
    } as unknown as typeof Tokenizer;
}
