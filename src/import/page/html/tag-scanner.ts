import type { Tokenizer, TokenizerCallbacks } from 'htmlparser2';

// A tag, or the start of a comment or a declaration. Nothing after the name can fail, so it never backtracks.
const MARKUP = /<(?:(\/?)([a-zA-Z][^\s/>]*)([^>=]*(?:=\s*(?:"[^"]*"|'[^']*')?[^>=]*){0,500})>?|!--|[!?/][^>]*>?)/g;
const PICTURE_END = /<\/svg\s*>|<(?:svg|p|div)[\s>]/gi;
const RAW_TEXT_ENDS = new Map(
    ['script', 'style', 'title', 'textarea', 'xmp', 'iframe', 'noembed', 'noframes'].map((name) => [
        name,
        new RegExp(`</${name}[\\s/>]`, 'gi'),
    ]),
);

function search(pattern: RegExp, html: string, from: number): RegExpExecArray | null {
    pattern.lastIndex = from;
    return pattern.exec(html);
}

function commentEnd(html: string, start: number): number {
    const end = html.indexOf('-->', start + 2);
    return end < 0 ? html.length : end + 3;
}

function scan(html: string, parser: TokenizerCallbacks, onAttributes: (source: string) => void): void {
    const neverClosed = new Set<string>();
    let at = 0;
    for (let match = search(MARKUP, html, at); match; match = search(MARKUP, html, at)) {
        const start = match.index;
        if (start > at) {
            parser.ontext(at, start);
        }
        at = MARKUP.lastIndex;
        const name = match[2];
        if (name === undefined) {
            at = match[0] === '<!--' ? commentEnd(html, start) : at;
            continue;
        }
        if (match[1]) {
            parser.onclosetag(start + 2, start + 2 + name.length);
            continue;
        }

        const attributes = match[3]!;
        const tag = name.toLowerCase();
        onAttributes(attributes);
        parser.onopentagname(start + 1, start + 1 + name.length);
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
                parser.ontext(at, end);
                at = end;
            }
        }
    }
    if (at < html.length) {
        parser.ontext(at, html.length);
    }
}

/**
 * A tokenizer for htmlparser2's parser, which still applies HTML's rules for nesting and unclosed tags. The library's
 * own steps through each character in JavaScript, and with no JIT that alone takes longer than all the cleaning. This
 * one finds whole tags with the engine's regular expressions, and hands over each tag's attributes unparsed.
 */
export function createTagScanner(onAttributes: (source: string) => void): typeof Tokenizer {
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
            scan(this.html, this.parser, onAttributes);
            this.parser.onend();
        }
    } as unknown as typeof Tokenizer;
}
