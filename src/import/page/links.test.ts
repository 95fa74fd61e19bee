import { describe, expect, test } from 'vitest';

import { html, prose, read, repeat, SITE, STORY, tags } from './testing/pages';

const TEXT = `<div>${tags(STORY)}</div>`;
const TO = '/salt-road/chapter-13';
const numbers = (first, last) =>
    Array.from({ length: Math.abs(last - first) + 1 }, (_, at) => first + at * Math.sign(last - first));
const paths = (first, last) => numbers(first, last).map((n) => `/salt-road/chapter-${n}`);
const rows = (first, last) =>
    numbers(first, last)
        .map((n) => `<li><a href="/salt-road/chapter-${n}">Chapter ${n}</a></li>`)
        .join('');
const landing = (body, path = '/salt-road/') =>
    read(html(`<h1>Salt Road</h1><div>${tags(prose(3))}</div>${body}`, { title: 'Salt Road | Inkwell' }), path);

describe('the next chapter', () => {
    test.each([
        ...[
            'Next Chapter »',
            '[Next]',
            'Chapitre suivant',
            'Capítulo siguiente',
            'Следующая глава',
            'Chương sau',
            '下一章',
            '次へ >>',
            '다음화',
            '→',
            'Next: The Ferry',
            'The Ferry »',
            'Newer Post',
            'Continue',
            '13',
            'Continued in Part Two',
            'Chapter 13: The Ferry',
        ].map((label) => `<a href="${TO}">${label}</a>`),
        `<a rel="next" href="${TO}">The Ferry</a>`,
        `<div class="nav-next"><a href="${TO}">The Ferry</a></div>`,
        `<a href="${TO}"><img src="n.gif" alt="Next"></a>`,
        `<a href="${TO}" aria-label="Next chapter"><svg></svg></a>`,
        `<a href="${TO}"><i class="fa fa-chevron-right"></i></a>`,
        `<form action="${TO}"><button>Next</button></form>`,
        `<a href="/salt-road/chapter-90">»</a> <a href="${TO}">›</a>`,
        `<p>Next chapter: <a href="${TO}">The Ferry</a></p>`,
        `<button onclick="location.href='${TO}'">Next</button>`,
        `<button onclick="turnTo('${TO}')">Next</button>`,
        `<a href="${TO}"><span>Next</span><strong>13</strong></a>`,
        `<a href="${TO}">Continuer</a>`,
        `<script>var next_page = "${TO}";</script>`,
        `<a href="/other">Next Work</a> <a href="/news" rel="next">Next post</a> <a href="${TO}">Next Chapter</a>`,
        `<select name="chapter"><option value="chapter-12" selected>The Toll<option value="chapter-13">The Ferry</select>`,
    ])('is found from %s', (link) => {
        expect(read(html(TEXT + link))).toMatchObject({ kind: 'chapter', nextUrl: SITE + TO, continuationUrl: null });
    });

    test.each([
        '<a href="#">Next</a>',
        '<a href="/salt-road/">Next Chapter</a>',
        `<a class="btn disabled" href="${TO}">Next</a>`,
        '<a href="https://elsewhere.example/x">Next</a>',
        '<a href="/salt-road/chapter-12/comment-page-2">Next</a>',
        '<a href="/other">Next Story</a>',
        '<a href="/other">Next to Nothing</a>',
        '<a href="/shop/mugs">Our mugs »</a>',
        '<a href="/salt-road/extras">Read more »</a>',
    ])('is not %s', (link) => {
        expect(read(html(TEXT + link))).toMatchObject({ nextUrl: null, continuationUrl: null });
    });
});

test.each([
    ['/7/120.html', '<a href="120_2.html">下一章</a>', '/7/120_2.html'],
    ['/7/120_2.html', '<a href="120_3.html">下一页</a>', '/7/120_3.html'],
    ['/7/120_3.html', '<a href="121.html">下一页</a>', null],
    ['/the-toll/', '<a href="/the-toll/2/">Next page</a>', '/the-toll/2/'],
    ['/the-toll/2/', 'Pages: <a href="/the-toll/">1</a> 2 <a href="/the-toll/3/">3</a>', '/the-toll/3/'],
    ['/s/the-toll', '<a href="?page=2">2</a> <a href="?page=3">3</a>', '/s/the-toll?page=2'],
    ['/n1234/2/', '<a href="/n1234/3/">次へ</a>', null],
])('%s is continued on another page only where the address says so', (path, link, rest) => {
    expect(read(html(TEXT + link), path).continuationUrl).toBe(rest && SITE + rest);
});

test('a theme whose "Next" leads to the chapter before is read the other way round', () => {
    const links = `<a href="${TO}">« Prev: Chapter 13</a> <a href="/salt-road/chapter-11">Next: Chapter 11 »</a>`;
    expect(read(html(TEXT + links))).toMatchObject({ nextUrl: SITE + TO, previousUrl: `${SITE}/salt-road/chapter-11` });
});

test.each([
    [{ next_page_url: '/api/chapters?page=3' }, '/api/chapters?page=3'],
    [{ pagination: { has_next: true } }, '/api/chapters?page=3'],
    [{ totalPages: 3 }, '/api/chapters?page=3'],
    [{ totalPages: 2 }, null],
])('a JSON reply that wraps its list and says %j', (paging, next) => {
    expect(read(JSON.stringify({ html: `<ul>${rows(1, 20)}</ul>`, ...paging }), '/api/chapters?page=2')).toMatchObject({
        paths: paths(1, 20),
        nextUrl: next && SITE + next,
    });
});

test('a chapter names its contents, its first chapter and its previous chapter', () => {
    const links =
        '<a href="/salt-road/chapter-1">First Chapter</a> <a href="/salt-road/chapter-11">‹ Prev</a> <a href="/salt-road/toc">Table of Contents</a> <a href="/salt-road/">Salt Road</a>';
    expect(read(html(TEXT + links))).toMatchObject({
        firstChapterUrl: `${SITE}/salt-road/chapter-1`,
        previousUrl: `${SITE}/salt-road/chapter-11`,
        contentsUrls: [`${SITE}/salt-road/toc`, `${SITE}/salt-road/`],
    });
});

test('a chapter with every chapter in its sidebar is still a chapter', () => {
    const reading = read(html(`${TEXT}<aside><ul>${rows(1, 300)}</ul></aside>`));
    expect(reading).toMatchObject({ kind: 'chapter', paragraphs: STORY, paths: paths(1, 300), nextUrl: SITE + TO });
});

test('a short post beside a box of recent posts is a chapter', () => {
    const page = html(`<div>${tags(prose(6))}</div><div><h3>Recent Posts</h3><ul>${rows(40, 36)}</ul></div>`, {
        title: 'The Toll – Salt Road',
    });
    expect(read(page, '/the-toll/')).toMatchObject({ kind: 'chapter', chapters: [] });
});

describe('a contents page lists each chapter once, in reading order', () => {
    const others = `<div>${repeat(8, (n) => `<p><a href="/tale-${n}/">Tale ${n}</a> <a href="/tale-${n}/chapter-${n * 9}">Chapter ${n * 9}</a></p>`)}</div>`;
    const json = JSON.stringify(
        numbers(1, 20).map((n) => ({ id: n, title: `Part ${n}`, url: `/salt-road/chapter-${n}` })),
    );

    test.each(
        Object.entries({
            'a list': `<ul>${rows(1, 20)}</ul>`,
            'a newest-first list': `<ul>${rows(20, 1)}</ul>`,
            'a table that links each row twice': `<table>${repeat(20, (n) => `<tr><td><a href="chapter-${n}">Tale of ${n} eels</a></td><td><a href="chapter-${n}">3 days ago</a></td></tr>`)}</table>`,
            'volumes in boxes of their own': `<div><h3>Volume 1</h3><ul>${rows(1, 17)}</ul></div><div><h3>Volume 2</h3><ul>${rows(18, 20)}</ul></div>`,
            'volumes newest first, each in order': `<div><h3>Volume 2</h3><ul>${rows(11, 20)}</ul></div><div><h3>Volume 1</h3><ul>${rows(1, 10)}</ul></div>`,
            'a latest box above': `<h3>Latest chapters</h3><ul>${rows(20, 16)}</ul><h3>All chapters</h3><ul>${rows(1, 20)}</ul>`,
            'a latest box below': `<ul>${rows(1, 20)}</ul><div><ul>${rows(20, 16)}</ul></div>`,
            'a latest box from a later page': `<ul>${rows(90, 86)}</ul><ul>${rows(1, 20)}</ul>`,
            'the latest dozen in the same list': `<dl><dt>最新章节</dt>${rows(20, 9).replace(/li>/g, 'dd>')}<dt>正文</dt>${rows(1, 20).replace(/li>/g, 'dd>')}</dl>`,
            'buttons for the first and last': `<a href="chapter-1">Read first</a> <a href="chapter-20">Read last</a><ul>${rows(1, 20)}</ul>`,
            'other stories’ chapters beside it': `<div><ul>${rows(1, 20)}</ul></div>${others}`,
            'a menu': `<select onchange="location=this.value"><option>Choose</option>${repeat(20, (n) => `<option value="/salt-road/chapter-${n}">Chapter ${n}</option>`)}</select>`,
            'JSON in a script': `<script>window.chapters = ${json};</script>`,
            'JSON with only slugs': `<a href="/salt-road/chapter-1">Start reading</a><script type="application/json">{"chapters":${JSON.stringify(numbers(1, 20).map((n) => ({ name: `Eel ${n}`, slug: `chapter-${n}` })))}}</script>`,
        }),
    )('from %s', (_, list) => {
        expect(landing(list)).toMatchObject({ kind: 'contents', paths: paths(1, 20), storyTitle: 'Salt Road' });
    });

    test('from a hand-made page of titles with no numbers', () => {
        const names = ['mud', 'lanterns', 'the-ferry', 'salt', 'home'];
        const links = names.map((name, at) => `<a href="/2024/0${at + 1}/11/${name}/">${name}</a>`).join('<br>');
        const page = html(
            `<div class="entry-content"><p>${links}</p><p><a href="https://shop.example/book">Buy</a></p></div>`,
            { title: 'Table of Contents – Salt Road' },
        );
        expect(read(page, '/table-of-contents/').chapters.map(({ title }) => title)).toEqual(names);
    });

    test('from a newest-first list with no numbers, by its ids', () => {
        const list = ['Home', 'Salt', 'Mud']
            .map((name, at) => `<li><a href="/read/${9300 - at * 70}">${name}</a></li>`)
            .join('');
        const reading = landing(`<ul class="chapter-list">${list}</ul>`);
        expect(reading.chapters.map(({ title }) => title)).toEqual(['Mud', 'Salt', 'Home']);
        expect(reading.listedNewestFirst).toBe(true);
    });

    test('where numbers start again in each volume', () => {
        const list = repeat(
            12,
            (n) => `<li><a href="/salt-road/${500 + n}.html">第${'一二三四'[(n - 1) % 4]}章</a></li>`,
        );
        expect(landing(`<ul>${list}</ul>`).paths).toEqual(numbers(501, 512).map((id) => `/salt-road/${id}.html`));
    });

    test('under reviews that are longer than the list', () => {
        expect(landing(`<ul>${rows(1, 3)}</ul><div>${tags(prose(60))}</div>`)).toMatchObject({
            kind: 'contents',
            paths: paths(1, 3),
        });
    });
});

test.each([
    ['/salt-road/', '<a href="?page=2">2</a> <a href="?page=9">Last</a>', '/salt-road/?page=2'],
    ['/salt-road/?page=2', '<a href="?page=1">1</a> <a href="?page=3">3</a>', '/salt-road/?page=3'],
    ['/salt-road/', '<a href="/salt-road/page/2/">Older</a>', '/salt-road/page/2/'],
    ['/salt-road/', '<a href="/salt-road_2/">下一页</a>', '/salt-road_2/'],
    ['/salt-road/list_2.html', '<a href="list_1.html">1</a> 2 <a href="list_3.html">3</a>', '/salt-road/list_3.html'],
    ['/salt-road/', '1 <a href="?offset=20">2</a> <a href="?offset=40">3</a>', '/salt-road/?offset=20'],
    ['/salt-road/', '<a href="?reviews=2">Next</a>', null],
    ['/salt-road/', '1 <a href="?page=1">2</a> <a href="?page=2">3</a>', '/salt-road/?page=1'],
    ['/salt-road/', '<a href="?from=1">1-20</a> <a href="?from=21">21-40</a>', '/salt-road/?from=21'],
    [
        '/salt-road/',
        '<select><option value="/salt-road/">1 - 20<option value="/salt-road/2/">21 - 40</select>',
        '/salt-road/2/',
    ],
    ['/salt-road/', '<a href="?before=2024-03-01">Older Posts</a>', '/salt-road/?before=2024-03-01'],
    ['/salt-road/', '<button hx-get="?after=20">Load more</button>', '/salt-road/?after=20'],
    ['/salt-road/', '<select name="page"><option value="1">1<option value="2">2</select>', '/salt-road/?page=2'],
    ['/salt-road/page/3/', '<a class="next" href="/salt-road/page/2/">Newer posts</a>', null],
])('the list at %s leads to its next page', (path, pager, next) => {
    expect(landing(`<ul>${rows(1, 20)}</ul><div>${pager}</div>`, path)).toMatchObject({
        paths: paths(1, 20),
        nextUrl: next && SITE + next,
    });
});

test('a list marks its locked chapters and leaves dates out of titles', () => {
    const list = `${rows(1, 2)}<li><a href="chapter-3"><span>Chapter 3</span><time>May 4</time><i class="icon-lock"></i></a></li>`;
    expect(landing(`<ul>${list}</ul>`).chapters.slice(1)).toEqual([
        { title: 'Chapter 2', url: `${SITE}/salt-road/chapter-2` },
        { title: 'Chapter 3', url: `${SITE}/salt-road/chapter-3`, locked: true },
    ]);
});

test('a list of over 20,000 chapters is refused', () => {
    expect(() => landing(`<ul>${rows(1, 20_001)}</ul>`)).toThrow('more than 20,000 chapters');
});

test.each(['<a href="/salt-road/chapter-1">Read First</a>', '<a href="/salt-road/chapters">All chapters</a>'])(
    'a landing page with no list but %s is no chapter',
    (link) => expect(landing(link)).toMatchObject({ kind: 'contents', chapters: [], paragraphs: [] }),
);

test('a short chapter above a few related chapters is a chapter', () => {
    const page = html(`<div>${tags(prose(6))}</div><a href="/mud/">Next</a><ul>${rows(3, 5)}</ul>`, {
        title: 'The Toll',
    });
    expect(read(page, '/the-toll/')).toMatchObject({ kind: 'chapter', nextUrl: `${SITE}/mud/` });
});

test('reads a site whose addresses are all queries', () => {
    const menu = `<select name="chapter" onchange="location='view.php?sid=7&chapter='+document.jump.chapter.value"><option value=1 selected>1. Mud<option value=2>2. Salt</select>`;
    expect(read(html(menu + TEXT), '/view.php?sid=7').nextUrl).toBe(`${SITE}/view.php?sid=7&chapter=2`);
    const list = repeat(4, (n) => `<li><a href="/?p=${n * 11}">Chapter ${n}</a></li>`);
    expect(landing(`<ul>${list}</ul>`, '/?page_id=2').paths).toEqual(['/?p=11', '/?p=22', '/?p=33', '/?p=44']);
});

test('a page that was reached as a list is one, however long its text', () => {
    const page = html(`<div>${tags(prose(60))}</div><ul>${rows(6, 8)}</ul><a href="/toc/3">Next</a>`);
    expect(read(page, '/toc/2', { hints: { expectsList: true } })).toMatchObject({
        kind: 'contents',
        paths: paths(6, 8),
    });
});

test('links under a heading of "Chapters" are a list, whatever they are called', () => {
    const list = ['ash', 'birch', 'cedar'].map((name) => `<li><a href="/${name}/">${name}</a></li>`).join('');
    expect(landing(`<h2>Chapters</h2><ul>${list}</ul>`, '/about/').paths).toEqual(['/ash/', '/birch/', '/cedar/']);
});
