import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { type Document, DomHandler } from 'domhandler';
import sniffEncoding from 'html-encoding-sniffer';
import { Parser } from 'htmlparser2';

import { ImportError } from '../import-error';
import { checkByteSize, MAX_NESTING } from './limits';
import type { PageResponse } from './page-reading';

export type ParsedPage = { url: string; status: number; html: string; document: Document };

const DEEPEST_TREE = 256;

/** Like a browser, makes siblings of elements that nest too deeply, so that any later walk of the tree may recurse. */
class ShallowTreeBuilder extends DomHandler {
    private openTags = 0;

    override onopentag(name: string, attribs: Record<string, string>): void {
        this.openTags += 1;
        if (this.openTags > MAX_NESTING) {
            const limit = MAX_NESTING.toLocaleString('en');
            throw new ImportError('too-large', `The page's markup is nested more than ${limit} levels deep.`);
        }
        if (this.tagStack.length > DEEPEST_TREE) {
            super.onclosetag();
        }
        super.onopentag(name, attribs);
    }

    override onclosetag(): void {
        this.openTags -= 1;
        if (this.openTags < DEEPEST_TREE - 1 || this.tagStack.length > DEEPEST_TREE) {
            super.onclosetag();
        }
    }
}

export function parseHtml(html: string): Document {
    const builder = new ShallowTreeBuilder();
    new Parser(builder).end(html);
    return builder.root;
}

export function parsePage({ url, bytes, contentType, status = 200 }: PageResponse): ParsedPage {
    checkByteSize(bytes.length, 'page');
    const transportLayerEncodingLabel = /charset\s*=\s*["']?([\w:.-]+)/i.exec(contentType ?? '')?.[1];
    const html = legacyHookDecode(
        bytes,
        sniffEncoding(bytes, { transportLayerEncodingLabel, defaultEncoding: 'utf-8' }),
    );
    return { url, status, html, document: parseHtml(html) };
}
