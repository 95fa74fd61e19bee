import { expect, test } from 'vitest';

import { html, read, STORY, tags } from './testing/pages';

const BODY = tags(STORY);
const json = (value) => JSON.stringify(value).replaceAll('<', '\\u003c');
const attribute = (value) => json(value).replaceAll('"', '&quot;');

function streamed(rows) {
    const chunks = rows.match(/[^]{1,500}/g);
    return chunks.map((chunk) => `<script>self.__next_f.push(${json([1, chunk])})</script>`).join('');
}

const textRow = `1a:T${new TextEncoder().encode(BODY).length.toString(16)},${BODY}`;

test.each(
    Object.entries({
        'a list of paragraphs': `<script type="application/json">${json({ chapter: { body: STORY } })}</script>`,
        'an attribute': `<div data-page="${attribute({ props: { chapter: { content: BODY } } })}"></div>`,
        'an island': `<astro-island props="${attribute({ content: [0, BODY] })}"></astro-island>`,
        'a flat array': `<script id="__NUXT_DATA__">${json([{ title: 1, content: 2 }, 'The Toll', BODY])}</script>`,
        'an object literal': `<script>__sveltekit_a = {}; start({data:{id:12,content:${json(BODY)}}})</script>`,
        'a streamed object': streamed(`5:["$","div",null,${json({ content: BODY })}]\n`),
        'a streamed row': streamed(`3:I[7]\n${textRow}5:["$","div",null,{"content":"$1a"}]\n`),
    }),
)('a shell’s chapter is read from %s', (_, data) => expect(read(html(data)).paragraphs).toEqual(STORY));

test('ciphertext is no chapter', () => {
    expect(read(html(`<script>${json({ content: 'U2Fs+/dGVk'.repeat(200) })}</script>`)).kind).toBe('empty');
});

test('a paid chapter is not read from the page’s data', () => {
    const page = html(
        `<p>This chapter is locked.</p><script>${json({ content: tags([...STORY, ...STORY, ...STORY]) })}</script>`,
    );
    expect(read(page)).toMatchObject({ blockReason: 'paywall', paragraphs: [] });
});
