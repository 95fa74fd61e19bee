import { describe, expect, test } from 'vitest';

import { html, prose, read, SITE, STORY, tags } from './testing/pages';

const TEXT = `<div>${tags(STORY)}</div>`;
const NEXT = '<a href="/salt-road/chapter-13">Next Chapter</a>';
const BLOG = '<meta name="generator" content="WordPress 6">';

test.each([
    ['Chapter 12: The Toll - Salt Road | Inkwell', '', '', 'Chapter 12: The Toll'],
    ['Salt Road Chapter 12: The Toll | Inkwell', '', '', 'Chapter 12: The Toll'],
    ['Read Salt Road - Chapter 12 online free - Inkwell', '', '', 'Chapter 12'],
    ['The Toll - Salt Road - Inkwell', '', '<a href="/salt-road/">Salt Road</a><h1>The Toll</h1>', 'The Toll'],
    ['The Toll - Salt Road - Inkwell', '', `<h1>The Toll</h1>${NEXT}`, 'The Toll'],
    ['The Toll – Salt Road', BLOG, '<h1>The Toll</h1>', 'The Toll'],
    ['Chapter 12 – The Toll – Salt Road', BLOG, '<h1>Chapter 12 – The Toll</h1>', 'Chapter 12 – The Toll'],
    [
        'Salt Road: The Toll',
        '<meta name="generator" content="blogger">',
        '<h1><a href="/">Salt Road</a></h1><h3>The Toll</h3>',
        'The Toll',
    ],
    ['Salt Road – Chapter 12 – Inkwell', BLOG, '<h1>Salt Road – Chapter 12</h1>', 'Chapter 12'],
    ['Inkwell', '<meta property="og:novel:book_name" content="Salt Road">', '<h2>Chapter 12</h2>', 'Chapter 12'],
])('tells the story from the chapter in "%s"', (title, head, above, chapterTitle) => {
    expect(read(html(above + TEXT, { title, head }))).toMatchObject({ storyTitle: 'Salt Road', chapterTitle });
});

test.each([
    '<p>Author: Wren Ash</p>',
    '<dl><dt>Auteur :</dt><dd>Wren Ash</dd></dl>',
    '<p>by <a href="/profile/9">Wren Ash</a></p>',
    '<a rel="author" href="/wren">Wren Ash</a>',
    '<script type="application/ld+json">{"@context":"https://schema.org","author":{"name":"Wren Ash"}}</script>',
])('finds the author in %s', (byline) => {
    expect(read(html(byline + TEXT)).author).toBe('Wren Ash');
});

describe('a notice is never a chapter', () => {
    const teaser = (notice) => html(`<div>${tags(STORY)}</div><div><p>${notice}</p></div>${NEXT}`);
    const bare = (title, body) => `<title>${title}</title><div>${body}</div>`;

    test.each([
        ['challenge', bare('Just a moment...', '<p>This will only take a few seconds.</p>'), 200],
        ['challenge', bare('inkwell.example', '<p>Verify you are human by completing the action below.</p>'), 403],
        [
            'challenge',
            bare('inkwell.example | 522', '<div id="cf-error-details"><p>The host did not answer in time.</p></div>'),
            200,
        ],
        ['login', html('<p>You must be logged in to read this story.</p>'), 200],
        ['login', html('<p>Welcome back.</p><input type="password">', { title: 'Sign in | Inkwell' }), 200],
        ['login', html(`<p>This content is password protected. Enter the password below.</p>${NEXT}`), 200],
        ['not-found', html('<p>Sorry, the page you asked for could not be found.</p>'), 200],
        ['not-found', html(TEXT), 404],
        ['paywall', teaser('Unlock this chapter for 12 coins.'), 200],
        ['paywall', teaser('This post is for paid subscribers'), 200],
        ['paywall', teaser('本章为VIP章节，请订阅后阅读。'), 200],
    ])('%s (%#)', (blockReason, page, status) => {
        expect(read(page, undefined, { status })).toMatchObject({
            kind: 'blocked',
            blockReason,
            paragraphs: [],
            wordCount: 0,
        });
    });

    test('an adult gate gives the link that passes it', () => {
        const gate = html(
            '<p>This story may contain mature content.</p><a href="/">Go back</a> <a href="?ok=1">Yes, continue</a>',
        );
        expect(read(gate)).toMatchObject({
            blockReason: 'adult-gate',
            proceedUrl: `${SITE}/salt-road/chapter-12?ok=1`,
        });
    });

    test('a teaser still leads to the next chapter, and a rule can name one', () => {
        const reading = read(html(`${TEXT}<i class="gate"></i>${NEXT}`), undefined, { hints: { locked: ['.gate'] } });
        expect(reading).toMatchObject({ blockReason: 'paywall', nextUrl: `${SITE}/salt-road/chapter-13` });
    });

    test.each([
        '<title>Inkwell</title><div id="app"></div><noscript>Turn scripts on.</noscript>',
        html('<div id="app">Loading your library.</div><script src="/app.js"></script>'),
        html(`<div id="app"></div><div class="cookie-banner">${tags(prose(2))}</div>`),
        bare('502 Bad Gateway', '<p>The server got an invalid reply.</p>'),
    ])('a page with only the site’s own words is empty (%#)', (page) => {
        expect(read(page).kind).toBe('empty');
    });
});

test.each([
    ['titled like a challenge', html(`<div>${tags(prose(3))}</div>${NEXT}`, { title: 'Just a Moment - Salt Road' })],
    ['numbered 404', html(`<div>${tags(prose(3))}</div>${NEXT}`, { title: '404 - Salt Road' })],
    ['about a lost page', html(`<div>${tags([...prose(3), 'The last page could not be found.'])}</div>${NEXT}`)],
    [
        'above a prompt to log in and comment',
        html(`<div>${tags(prose(3))}</div><p>You must be logged in to post a comment.</p>`),
    ],
    ['with a plea to unlock later chapters', html(`${TEXT}<p>Unlock ten more chapters on Patreon.</p>`)],
])('a short chapter %s is still a chapter', (_, page) => {
    expect(read(page).kind).toBe('chapter');
});

test.each([
    ['fr', 'La marée avait tourné depuis une heure, et la vase brillait déjà sous la jetée quand elle est revenue.'],
    ['ru', 'Прилив сменился час назад, и ил уже блестел под причалом, когда она вернулась за фонарём.'],
    ['ja', '潮はもう一時間前に変わっていて、桟橋の下では泥が光っていた。'],
    ['en', STORY[0]],
])('takes the language %s from the text and not from the page’s claim', (language, text) => {
    expect(read(`<html lang="de"><body><div><p>${text}</p><p>${text}</p></div>`).language).toBe(language);
});
