import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findLink } from './find-link';
import { sourceKeyOf } from './source-key';

test.each([
    ['  https://fiction.test/tale/1\n', 'https://fiction.test/tale/1'],
    ['fiction.test/tale/1', 'https://fiction.test/tale/1'],
    ['127.0.0.1:8080/tale', 'http://127.0.0.1:8080/tale'],
    ['HTTP://Fiction.TEST/Tale?utm_source=x&id=%E7%AC&fbclid=y#post-4', 'http://fiction.test/Tale?id=%E7%AC#post-4'],
    ['Loved this (https://fiction.test/tale/1). Try it!', 'https://fiction.test/tale/1'],
    ['Mr.Smith said to read www.fiction.test/tale_(book).', 'https://www.fiction.test/tale_(book)'],
    ['「物語」https://fiction.test/n1/。読んで', 'https://fiction.test/n1/'],
    ['https://user:secret@fiction.test/', 'https://fiction.test/'],
])('the link in %j', (input, link) => {
    expect(findLink(input)).toBe(link);
});

test.each([
    '',
    'not a link',
    'https://',
    'ftp://fiction.test/a',
    'javascript:alert(1)',
    'file:///tale.html',
    'ada@fiction.test',
])('%j is no link', (input) => {
    expect(() => findLink(input)).toThrow('Invalid URL');
});

test('any text gives an address with a key, or "Invalid URL"', () => {
    fc.assert(
        fc.property(fc.string(), fc.oneof(fc.webUrl({ withQueryParameters: true }), fc.string()), (before, address) => {
            try {
                expect(sourceKeyOf(findLink(`${before} ${address}`))).toContain('/');
            } catch (error) {
                expect(error.kind).toBe('invalid-url');
            }
        }),
        { seed: 2 },
    );
});

test.each([
    ['https://fiction.test/tale/1?a=1&b=2', 'http://www.fiction.test/tale/1/?b=2&utm_term=x&a=1#top'],
    ['https://www.royalroad.com/fiction/7/old/chapter/99/one', 'https://royalroadl.com/fiction/chapter/99'],
    [
        'https://archiveofourown.org/works/1/chapters/2',
        'https://archiveofourown.gay/collections/c/works/1/chapters/2?view_adult=true',
    ],
    ['https://www.fanfiction.net/s/5/1/Old', 'https://m.fanfiction.net/s/5'],
    ['https://www.wattpad.com/123-old-name', 'https://www.wattpad.com/123-new-name/page/2'],
    ['https://forum.test/threads/tale.5/page-3#post-77', 'https://forum.test/posts/77/'],
    ['https://forum.test/threads/tale.5/post-77', 'https://forum.test/threads/tale.5/#post-77'],
])('%s is the same chapter as %s', (one, other) => {
    expect(sourceKeyOf(one)).toBe(sourceKeyOf(other));
});

test.each([
    ['https://fiction.test/read?id=1', 'https://fiction.test/read?id=2'],
    ['https://fiction.test/1-start', 'https://fiction.test/1-end'],
    ['https://forum.test/threads/tale.5/#post-77', 'https://forum.test/threads/tale.5/#post-78'],
])('%s is not %s', (one, other) => {
    expect(sourceKeyOf(one)).not.toBe(sourceKeyOf(other));
});
