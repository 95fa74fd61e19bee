import { textContent } from 'domutils';
import fc from 'fast-check';
import { parseDocument } from 'htmlparser2';
import { describe, expect, test } from 'vitest';

import { parseHtml } from './html/parse-html';
import { parsePage } from './parse-page';
import { read, STORY } from './testing/pages';

const bytes = (...parts) =>
    Uint8Array.from(parts.flatMap((part) => (typeof part === 'string' ? [...Buffer.from(part)] : part)));
const decoded = (source, contentType) =>
    textContent(parsePage({ url: 'https://a.example/', bytes: source, contentType }).document);

describe('decodes', () => {
    const GBK = [0xc4, 0xe3, 0xba, 0xc3];

    test.each([
        [
            'GBK that only a meta tag declares',
            bytes('<meta http-equiv="Content-Type" content="text/html; charset=gb2312">', GBK),
            'text/html',
            '你好',
        ],
        ['by the header before the meta tag', bytes('<meta charset="gbk">你好'), 'text/html; charset="UTF-8"', '你好'],
        ['by a byte order mark before the header', bytes([0xff, 0xfe, 0x60, 0x4f]), 'text/html; charset=utf-8', '你'],
        ['Shift JIS', bytes('<meta charset=Shift_JIS>', [0x82, 0xa0]), null, 'あ'],
        ['Latin-1 as Windows-1252', bytes([0x93, 0xe9, 0x94]), 'text/html; charset=iso-8859-1', '“é”'],
        ['undeclared text as UTF-8', bytes('“é”'), 'text/html; charset=nonsense', '“é”'],
    ])('%s', (_, source, contentType, text) => expect(decoded(source, contentType)).toBe(text));
});

describe('limits', () => {
    test('a page over 20 MB is refused', () => {
        expect(() => read(new Uint8Array(20 * 2 ** 20 + 1))).toThrow('The page is over 20 MB.');
    });

    test('endless nesting is refused', () => {
        expect(() => read('<div>'.repeat(100_000))).toThrow('nested more than 5,000 levels deep');
    });

    test('a chapter that never closes its tags is read whole', () => {
        const paragraphs = Array.from({ length: 1500 }, (_, index) => STORY[index % STORY.length]);
        expect(read(paragraphs.map((text) => `<div><font>${text}`).join('')).paragraphs).toEqual(paragraphs);
    });
});

const markup = fc
    .array(
        fc.constantFrom(
            ...[
                '<p>',
                '</p>',
                '<DIV class="a b" id=c>',
                '</div>',
                '<br/>',
                '</br>',
                '<em>',
                '</em >',
                '<hr>',
                '<li>',
                '<h2>',
                '</h2>',
            ],
            ...[
                '<table><tr>',
                '<td>',
                '</table>',
                `<a href='/x?a=1&amp;b=2' title="1 > 0" hidden>`,
                '</a>',
                '<ruby>字<rt>zi',
                '<sup>2</sup>',
                '<p>Rain.</p>',
                '<a href="/y">on</a>',
                '<span></span>',
                '<b class=x>&amp;</b>',
            ],
            ...[
                '<script>if (a<b) "</p>"</script>',
                '<style>.a>b{}</style>',
                '<title>a <b> c</title>',
                '<!-- <p> -->',
                '<!doctype html>',
            ],
            ...[
                'Rain fell. ',
                'Chapter 2',
                ' < ',
                '&amp;',
                '&nbsp;',
                '&#8220;',
                '\n',
                'A/N: hi',
                '<pre>',
                '<select><option>1',
                '</select>',
            ],
        ),
        { maxLength: 40 },
    )
    .map((pieces) => pieces.join(''));

function outline({ children }) {
    return children
        .map((node) =>
            node.attribs
                ? `<${node.name} ${JSON.stringify(node.attribs)}>${outline(node)}</>`
                : node.type === 'text'
                  ? node.data
                  : '',
        )
        .join('');
}

test('builds the same tree as htmlparser2 does with its own tokenizer', () => {
    fc.assert(
        fc.property(markup, (source) => outline(parseHtml(source).document) === outline(parseDocument(source))),
        { seed: 1, numRuns: 2000 },
    );
});

test('any markup gives tidy paragraphs, and marks that stay inside one', () => {
    fc.assert(
        fc.property(markup, (source) => {
            const { text, marks } = read(source).content;
            expect(text).not.toMatch(/^\s|\s$| \n|\n | {2}|\n{3}/);
            marks.forEach(({ start, end }) => expect(text.slice(start, end)).toMatch(/^[^\n]+$/));
        }),
        { seed: 2, numRuns: 300 },
    );
});
