import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import sniffEncoding from 'html-encoding-sniffer';

import { type ParsedHtml, parseHtml } from './html/parse-html';
import { checkByteSize } from './limits';
import type { PageResponse } from './page-reading';

export type ParsedPage = ParsedHtml & { url: string; status: number; html: string };

export function parsePage({ url, bytes, contentType, status = 200 }: PageResponse): ParsedPage {
    checkByteSize(bytes.length, 'page');
    const transportLayerEncodingLabel = /charset\s*=\s*["']?([\w:.-]+)/i.exec(contentType ?? '')?.[1];
    const html = legacyHookDecode(
        bytes,
        sniffEncoding(bytes, { transportLayerEncodingLabel, defaultEncoding: 'utf-8' }),
    );
    return { url, status, html, ...parseHtml(html) };
}
