import { expect, test } from 'vitest';

import { likelyFirstPage } from './address-numbers';

test.each([
    ['/tale/12_2.html', '/tale/12.html'],
    ['/tale/chapter-3_2.html', '/tale/chapter-3.html'],
    ['/tale/chapter-3_2', '/tale/chapter-3'],
    ['/tale/chapter-3/2', '/tale/chapter-3'],
    ['/tale/chapter-3/2/', '/tale/chapter-3/'],
    ['/tale/rain/page/2/', '/tale/rain/'],
    ['/tale/rain?pg=2', '/tale/rain'],
    ['/tale/chapter_3.html', null],
    ['/tale/chapter/3', null],
])('the chapter of %s starts at %s', (url, start) => {
    expect(likelyFirstPage(url)).toBe(start);
});
