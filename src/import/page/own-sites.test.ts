import { describe, expect, it } from 'vitest';

import { html, prose, read, repeat, STORY, tags } from './testing/pages';

const NEXT = '<nav><a href="/salt-road/chapter-13">Next chapter</a></nav>';

describe('a chapter told in scenes', () => {
    const scenes = [
        ['Dusk.', 'No boat.', 'No bell.'],
        prose(3),
        prose(4, 4),
        prose(3, 8),
        ['She ran.', 'Far.', 'Fast.'],
    ];

    it('keeps every scene, however short and however it is dressed', () => {
        const body = scenes.map(
            (lines, index) =>
                `<section class="scene ${['', 'dim', 'storm'][index % 3]}"><img src="a.png"><div class="words">${tags(lines)}</div></section>`,
        );
        expect(read(html(`<main>${body.join('')}</main>${NEXT}`)).paragraphs).toEqual(scenes.flat());
    });

    it('leaves out the like boxes around one that holds the story', () => {
        const others = repeat(3, (at) => `<div class="box side${'abc'[at - 1]}"><p>The shop opens soon.</p></div>`);
        expect(read(html(`<div class="box tale">${tags(STORY)}</div>${others}`)).paragraphs).toEqual(STORY);
    });
});

describe('a title on two lines', () => {
    const body = (head, rest = '') => `<div>${head}${tags(STORY)}${rest}</div>${NEXT}`;

    it('joins the number and the name, and does not take the name for the story’s', () => {
        const page = read(
            html(body('<p>Chapter 12</p><h1>The Toll</h1>'), { title: 'The Toll — Chapter 12 — Salt Road' }),
        );
        expect(page).toMatchObject({
            chapterTitle: 'Chapter 12: The Toll',
            storyTitle: 'Salt Road',
            paragraphs: STORY,
        });
    });

    it('leaves the first of several scene headings in the text', () => {
        const source = body('<h1>Chapter 12</h1><h2>Orla</h2>', '<h2>Bram</h2><p>He slept.</p>');
        const page = read(html(source, { title: 'Chapter 12 - Salt Road' }));
        expect(page).toMatchObject({ chapterTitle: 'Chapter 12', paragraphs: ['Orla', ...STORY, 'Bram', 'He slept.'] });
    });

    it('knows the story’s name under the number by its link home', () => {
        const source = `<a href="../index.html">Salt Road</a>${body('<h1>Chapter 12</h1><h2>Salt Road</h2>')}`;
        const page = read(html(source, { title: 'Chapter 12 - Salt Road' }));
        expect(page).toMatchObject({ chapterTitle: 'Chapter 12', storyTitle: 'Salt Road' });
    });
});

describe('titles', () => {
    it('takes a lone story’s title from its heading, without the writer’s name before it', () => {
        const page = read(html(`<h1>The Toll</h1><div>${tags(STORY)}</div>`, { title: 'Wren Ash: The Toll' }), '/toll');
        expect(page.storyTitle).toBe('The Toll');
    });

    it.each(['', '<div class="title">Chapitre 3 :<br>Le Péage</div>'])(
        'keeps a French title whole, with %j',
        (head) => {
            const page = read(html(`${head}<div>${tags(STORY)}</div>`, { title: 'Chapitre 3 : Le Péage | La Route' }));
            expect(page).toMatchObject({ chapterTitle: 'Chapitre 3: Le Péage', storyTitle: 'La Route' });
        },
    );

    it('keeps a number with the Chinese name that it is hyphenated to', () => {
        const page = read(html(`<h1>3-渡口</h1><div>${tags(STORY)}</div>`, { title: '3-渡口 - 盐路' }));
        expect(page).toMatchObject({ chapterTitle: '3-渡口', storyTitle: '盐路' });
    });
});

describe('lines about the post', () => {
    it.each([
        ['a masthead above the title', '<div>Wren Ash · Salt Road</div><h1>Chapter 12: The Toll</h1>'],
        ['a byline', '<h2 class="entry-author">Wren Ash</h2><time class="entry-time">May 4, 2019</time>'],
        ['where it first appeared', '<p>Originally posted: <a href="https://forum.example/t/9">the forum</a></p>'],
        ['a view counter', '<div>阅读量：1,204</div>'],
        ['a call to action', '<div class="cta-box"><p>Discover all nine volumes.</p></div>'],
    ])('drops %s', (_, junk) => {
        expect(read(html(`<div class="entry-content">${junk}${tags(STORY)}</div>${NEXT}`)).paragraphs).toEqual(STORY);
    });

    it('keeps an epigraph above the title', () => {
        const epigraph = 'All debts are paid on the Salt Road.';
        const page = read(html(`<div><p>${epigraph}</p><h1>Chapter 12: The Toll</h1>${tags(STORY)}</div>${NEXT}`));
        expect(page.paragraphs).toEqual([epigraph, ...STORY]);
    });

    it('drops the line numbers of a highlighted block', () => {
        const block = '<table><tr><td class="gutter"><pre>1</pre></td><td><pre>Gate open</pre></td></tr></table>';
        expect(read(html(`<div>${tags(STORY)}${block}</div>`)).paragraphs).toEqual([...STORY, 'Gate open']);
    });
});

describe('damaged text', () => {
    it('reads prose that was set inside a heading', () => {
        const page = read(html(`<div><h2>Chapter 12: The Toll<br>${STORY.join('<br>')}</h2></div>`));
        expect(page).toMatchObject({ kind: 'chapter', paragraphs: STORY });
    });
});

describe('pages that are not chapters', () => {
    it('takes a blurb above a lone first chapter for the contents', () => {
        const source = html(`<div>${tags(prose(3))}<p><a href="1">Chapter 1</a></p></div>`, { title: 'Salt Road' });
        expect(read(source, '/salt-road/')).toMatchObject({ kind: 'contents', paths: ['/salt-road/1'] });
    });

    it('knows a Japanese age gate, and the link that agrees to it', () => {
        const gate = '<p>この先は18歳以上の方のみ読めます。</p><a href="/">同意しない</a> <a href="/in">同意する</a>';
        expect(read(html(gate, { title: '確認' }), '/gate')).toMatchObject({
            blockReason: 'adult-gate',
            proceedUrl: 'https://inkwell.example/in',
        });
    });
});
