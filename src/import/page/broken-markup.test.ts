import { describe, expect, test } from 'vitest';

import { html, prose, read, STORY, tags } from './testing/pages';

const [HEAD, TAIL] = [STORY.slice(0, 9), STORY.slice(9)];
const entry = (markup, head = '') => read(html(`<div class="entry-content">${markup}</div>`, { head })).paragraphs;

describe('a box that closes too early', () => {
    const page = (after) => html(`<div><div class="chapter-content"><div>${tags(HEAD)}</div></div>${after}</div>`);

    test.each([undefined, { text: ['.chapter-content'] }])('loses nothing, with hints %j', (hints) => {
        expect(read(page(tags(TAIL)), undefined, { hints }).paragraphs).toEqual(STORY);
    });

    test('is told from a site’s remarks under the story', () => {
        const remarks = ['Use the arrow keys to turn pages.', 'Inkwell has thousands of free stories.'];
        expect(read(page(tags(remarks))).paragraphs).toEqual(HEAD);
    });
});

describe('a site’s box that is closed too late', () => {
    test.each(['ad-slot', 'share-row'])('keeps the story inside .%s', (name) => {
        expect(entry(`<div class="${name}">${tags(prose(7, 30))}</div>${tags(STORY)}`)).toEqual([
            ...prose(7, 30),
            ...STORY,
        ]);
    });

    test('is told from a long biography', () => {
        const life = ['Wren lives by the sea.', 'She keeps bees.', 'She has won prizes.', 'This is her third book.'];
        expect(entry(`${tags(STORY)}<div class="author-bio">${tags(life)}</div>`)).toEqual(STORY);
    });
});

describe('unseen text', () => {
    const DECOY = 'Seven herons ate the moon.';

    test.each([
        '<style><![CDATA[ .q1{display:none} ]]></style>',
        '<style><!-- .q1{display:none} --></style>',
        '<style>.logo{background:url("data:image/svg+xml,<svg></svg>")} .q1{display:none}</style>',
        '<style>.q1{color:transparent}</style>',
        '<style>.q1{opacity:0;position:absolute}</style>',
    ])('is dropped under %s', (style) => {
        expect(entry(`${tags(HEAD)}<p class="q1">${DECOY}</p>${tags(TAIL)}`, style)).toEqual(STORY);
    });

    test.each([
        'color:transparent;background:linear-gradient(red,blue);background-clip:text',
        'background-color:transparent',
        'opacity:0;transform:translateY(8px)',
        'opacity:0.8;position:absolute',
    ])('is not what %s makes', (style) => {
        expect(entry(`${tags(STORY)}<p style="${style}">${DECOY}</p>`)).toEqual([...STORY, DECOY]);
    });

    test('is what a screen reader skips, unless it has a twin', () => {
        const skipped = `<span aria-hidden="true">${DECOY}</span>`;
        const twinned = `<p>${skipped}<span class="sr-only">${DECOY}</span></p>`;
        expect(entry(`<p>Orla ran.${skipped}</p>${twinned}${tags(STORY)}`)).toEqual(['Orla ran.', DECOY, ...STORY]);
    });
});

test('words that a style draws are read, and its icons and labels are not', () => {
    const css = String.raw`.k1::before{content:'Orla didn\'t'} .k1:after { content: attr(data-z); }
        .k2::before{content:"\f101"} .k2::after{content:"New";color:red}`;
    const markup = `<p><span class="k1" data-z="back."> look </span></p><p class="k2">Rain fell.</p>${tags(STORY)}`;
    expect(entry(markup, `<style>${css}</style>`)).toEqual(["Orla didn't look back.", 'Rain fell.', ...STORY]);
});
