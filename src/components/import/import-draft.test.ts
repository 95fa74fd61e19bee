import { expect, it } from 'vitest';

import { draftFromShare, missingFields } from './import-draft';

it('takes a shared link, alone or with a few words, as a link', () => {
    expect(draftFromShare('https://example.com/s/1')).toEqual({ source: 'link', link: 'https://example.com/s/1' });
    expect(draftFromShare('Read this!\r\nhttps://example.com/s/1\n').link).toBe('Read this! https://example.com/s/1');
});

it('takes a shared story as text, even where it mentions an address', () => {
    const text = `${'The rain went on. '.repeat(40)}\n\nhttps://ko-fi.com/someone`;
    expect(draftFromShare(text)).toEqual({ source: 'text', text });
    expect(draftFromShare('A short tale.').source).toBe('text');
});

it('asks only for the fields of the chosen source', () => {
    const blank = { link: ' ', title: ' ', text: '\n' };
    expect(Object.keys(missingFields({ ...blank, source: 'link' }))).toEqual(['link']);
    expect(Object.keys(missingFields({ ...blank, source: 'text' }))).toEqual(['title', 'text']);
    expect(missingFields({ ...blank, source: 'text', title: 'T', text: 'x' })).toEqual({});
});
