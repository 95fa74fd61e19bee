import { expect, test } from 'vitest';

import { html, prose, read, repeat, SITE, STORY, tags } from './testing/pages';

test.each([
    ['Salt Road - Part 2', '<a href="/b">On to Part 3</a>'],
    ['Fic: Salt Road (2/9)', '<a href="/b">Part Three</a>'],
    ['Salt Road - Chapter 2', '<a href="/b">Chapter III</a>'],
    ['Salt Road - Chapter 2', '<a href="/b"><img alt="" src="/art/next-button.png"></a>'],
    ['Salt Road - Chapter 2', '<a href="/b">Forward</a>'],
])('“%s” leads on by %s', (title, link) => {
    const page = html(`<div class="entry-content">${tags(STORY)}<p>${link}</p></div>`, { title });
    expect(read(page, '/a')).toMatchObject({ nextUrl: `${SITE}/b`, storyTitle: expect.stringMatching(/Salt Road$/) });
});

test('the writer’s next link beats the theme’s', () => {
    const body = `<div class="entry-content">${tags(STORY)}<p><a href="/b">Next</a></p></div><div class="nav-next"><a href="/news">Next</a></div>`;
    expect(read(html(body), '/a').nextUrl).toBe(`${SITE}/b`);
});

test.each([
    ['/salt$.htm', '<a href="@">Part $</a> | '],
    ['/book.php?novelid=5&chapterid=$', '<p><a href="@">Rain</a></p>'],
    ['/view.php?sid=5&chapter=$', '<p><a href="@">Rain</a> <a href="/talk.php?chapid=$">Talk</a></p>'],
])('lists chapters at %s from %s', (path, row) => {
    const rows = repeat(5, (n) => row.replace('@', path).replaceAll('$', n));
    const page = html(`<h1>Salt Road</h1>${tags(prose(1))}<div>${rows}</div>`, { title: 'Salt Road' });
    expect(read(page, '/story.php?id=5').paths).toEqual([1, 2, 3, 4, 5].map((n) => path.replace('$', n)));
});

test.each([
    ['Rain - Salt Road by Wren at Quill', '', '<h1>Salt Road</h1><h2>Rain</h2>', 'Salt Road'],
    ['Salt Road Chapter 2 – Tea Blog', '<meta name="generator" content="WordPress">', '', 'Salt Road'],
    ['Book 1 Chapter 2 – Salt Road', '<meta name="generator" content="WordPress">', '', 'Salt Road'],
    ['Rain by Wren | Tea Monthly', '<meta name="generator" content="WordPress">', '<p>by Wren</p>', 'Rain'],
    ['塩の道 ＜墨の森 昔話＞', '', '<a href="/tales/">墨の森 昔話</a>', '塩の道'],
    ['Death by Water - Chapter 2', '', '', 'Death by Water'],
    ['第2章 雨 _《盐路》小说在线阅读 - 墨水网', '', '', '盐路'],
    [
        'Tea Blog: Salt Road Chapter 2',
        '<meta name="generator" content="blogger"><meta property="og:title" content="Salt Road Chapter 2">',
        '',
        'Salt Road',
    ],
])('names the story of “%s”', (title, head, headings, storyTitle) => {
    expect(read(html(`${headings}<div>${tags(STORY)}</div>`, { title, head }), '/a').storyTitle).toBe(storyTitle);
});

test.each([
    ['This domain may be for sale.', 'not-found'],
    ['This site is marked private by its owner.', 'login'],
    ['This content is for Gold members only.', 'paywall'],
    ['Download the app to continue reading.', 'paywall'],
    ['You have made too many requests.', 'challenge'],
    ['What follows may only be appropriate for adults.', 'adult-gate'],
])('refuses “%s”', (notice, blockReason) => {
    expect(read(html(tags([notice, ...prose(2)]))).blockReason).toBe(blockReason);
});

test('a linked post is a chapter, whatever its thread links to', () => {
    const links = repeat(5, (n) => `<p><a href="/threads/salt.9/marks?kind=${n}">Extras</a></p>`);
    const page = html(`<div>${links}</div><div id="post-7">${tags(prose(30))}</div>`, { title: 'Salt Road' });
    expect(read(page, '/threads/salt.9/#post-7').paragraphs).toEqual(prose(30));
});

test('a proxy’s error page is no chapter', () => {
    expect(read(html(tags(prose(2)), { title: 'inkwell.example | 522: Connection timed out' })).kind).toBe('empty');
});

test.each([
    ['Nobody came back that night.', 'chapter'],
    ['“Run!”', 'chapter'],
    ['For once, she was content.', 'chapter'],
    ['They spent the night loading the cart.', 'chapter'],
    ['So ended the last chapter of his life.', 'chapter'],
    ['Everything went wrong, so they would try again.', 'chapter'],
    ['Winter was coming soon, and the cookies were gone.', 'chapter'],
    ['“Please wait!”', 'chapter'],
    ['Something went wrong. Try again later.', 'empty'],
    ['Chapter content is loading.', 'empty'],
    ['Coming soon!', 'empty'],
    ['Loading, please wait.', 'empty'],
    ['Please enable JavaScript.', 'empty'],
    ['This chapter is being edited.', 'empty'],
])('“%s” alone under a chapter’s heading is %s', (text, kind) => {
    const body = `<main><h1>Chapter 12: The Toll</h1><div><p>${text}</p></div><a href="chapter-13">Next</a></main>`;
    expect(read(html(body))).toMatchObject({ kind, paragraphs: kind === 'chapter' ? [text] : [] });
});

test('a home page lists unnumbered chapters under its byline', () => {
    const paths = ['/embers.html', '/glass.html', '/ashes.html'];
    const rows = paths.map((path) => `<li><a href="${path}">The ${path.slice(1, -5)}</a></li>`).join('');
    const page = html(`<h1>Salt Road</h1><p>by Wren Hale</p><ul>${rows}</ul>`, { title: 'Salt Road' });
    expect(read(page, '/index.html').paths).toEqual(paths);
});

test.each([
    ['/story/salt', '/story/other$/chapter-$'],
    ['/story/salt', '/story/iron/chapter-$'],
    ['/story/salt/contents', '/story/iron/chapter-$'],
])('the list at %s leaves out a longer one of %s', (path, other) => {
    const list = (count, href) =>
        `<ul>${repeat(count, (n) => `<li><a href="${href.replaceAll('$', n)}">Chapter ${n}</a></li>`)}</ul>`;
    const side = `<div><h3>Also by this author: Iron Sky</h3>${list(15, other)}</div>`;
    const body = `<div><h1>Salt Road</h1><p>by Wren Hale</p>${list(3, '/story/salt/chapter-$')}</div>${side}`;
    expect(read(html(body, { title: 'Salt Road' }), path)).toMatchObject({
        author: 'Wren Hale',
        paths: [1, 2, 3].map((n) => `/story/salt/chapter-${n}`),
    });
});
