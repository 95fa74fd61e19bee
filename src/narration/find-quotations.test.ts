import { expect, test } from 'vitest';

import { findQuotations } from './find-quotations';

const quoted = (text, language = 'en') =>
    findQuotations({ text, marks: [], language }).map(({ start, end }) => text.slice(start, end));

test.each([
    ['“Come,” she said, “and sit.”', ['“Come,”', '“and sit.”']],
    ['"He said \'no\' twice," Bo said. He was 6\'2" tall.', ['"He said \'no\' twice,"']],
    ['‘It’s the smiths’ fault,’ he said. ’Tis so, and the dogs’ too.', ['‘It’s the smiths’ fault,’']],
    ['He had the “honor” of weeding.', []],
    ['“It began in spring.\n\n“It ended in May.” He sat.', ['“It began in spring.', '“It ended in May.”']],
    ['— Is it far? the boy asked.', ['— Is it far?']],
    ['— Sit — she said. — Eat.', ['— Sit', 'Eat.']],
    ['« Viens », dit-elle. 「はい」 „Ja“, sagte er.', ['« Viens »', '「はい」', '„Ja“']],
])('%s', (text, expected) => expect(quoted(text)).toEqual(expected));

test('one long speech is one quotation', () => {
    const speech = `“${'We walked all that day. '.repeat(150)}Then we slept.”`;
    expect(quoted(`He began. ${speech} Nobody spoke.`)).toEqual([speech]);
});
