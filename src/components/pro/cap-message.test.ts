import { expect, it } from 'vitest';

import { capMessage } from './cap-message';

it.each([
    [1950, true, false, '1,950 chapters are left out.'],
    [1, true, true, '1 chapter is left out, including the one you linked.'],
    [12, false, false, 'At least 12 chapters are left out.'],
    [0, false, false, 'Later chapters are left out.'],
])('words a cap that leaves out %i', (leftOut, isLeftOutFinal, linkedChapterLeftOut, start) => {
    expect(capMessage({ leftOut, isLeftOutFinal, linkedChapterLeftOut })).toBe(`${start} Pro imports them all.`);
});
