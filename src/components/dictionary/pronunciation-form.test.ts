import { expect, it } from 'vitest';

import { checkPronunciation, findEntry } from './pronunciation-form';

const anyCase = { term: 'Nice', phonetic: 'nys', caseSensitive: false };
const exactCase = { term: 'Nice', phonetic: 'neess', caseSensitive: true };

it('finds the entry that a word already has, preferring an exact one', () => {
    expect(findEntry([anyCase, exactCase], 'Nice')).toBe(exactCase);
    expect(findEntry([anyCase, exactCase], 'NICE')).toBe(anyCase);
    expect(findEntry([exactCase], 'nice')).toBeUndefined();
});

it('puts each error on its field', async () => {
    const { errors } = await checkPronunciation({ term: ' ', phonetic: '', caseSensitive: false }, []);
    expect(errors).toEqual({ term: 'Type the word or phrase.', phonetic: 'Type how it sounds, such as EL-win.' });
});

it('refuses a second entry for the same words, but allows an exact one beside a general one', async () => {
    expect((await checkPronunciation({ ...anyCase, term: ' nice ' }, [anyCase])).errors.term).toContain('already');
    expect(await checkPronunciation(exactCase, [anyCase])).toEqual({ pronunciation: exactCase, errors: {} });
});
