import { describe, expect, test } from 'vitest';

import { html, prose, read, repeat, STORY, tags } from './testing/pages';

const PAGER =
    '<div><a href="/salt-road/chapter-11">Previous</a> <a href="/salt-road/">Contents</a> <a href="/salt-road/chapter-13">Next</a></div>';
const TALK =
    'I have been reading this since the spring and I still think the ferryman is going to turn out to be her father. '.repeat(
        3,
    );
const [HEAD, TAIL] = [STORY.slice(0, 5), STORY.slice(5)];
const post = (id, body) =>
    `<div class="post" id="p${id}"><div><a href="/member/${id}">user${id}</a></div><div><a href="#p${id}">#${id}</a></div><div class="content">${body}</div><div><a href="/quote/${id}">Quote</a></div></div>`;

describe('finds the whole story and nothing else', () => {
    test.each(
        Object.entries({
            'in a box with no name': `<div><h1>Chapter 12: The Toll</h1>${PAGER}<div>${tags(STORY)}</div>${PAGER}</div>`,
            'parted by br': `<div id="x">${STORY.join('<br><br>\n&nbsp;&nbsp;')}</div>`,
            'as a div for each paragraph': `<div class="a">${tags(STORY, 'div')}</div>`,
            'as wrapped paragraphs': `<div>${STORY.map((text) => `<div class="row"><div><p><span>${text}</span></p></div></div>`).join('')}</div>`,
            'in ever deeper divs': `<div>${STORY.map((text) => `<div>${text}`).join('')}${'</div>'.repeat(15)}`,
            'with unclosed tags': `<div>${STORY.map((text) => `<p><font size=2>${text}`).join('')}</div>`,
            'hard-wrapped in pre': `<pre>${STORY.map((text) => text.replace(/(.{1,60})(?: |$)/g, '$1\n')).join('\n')}</pre>`,
            'with line ends that a style keeps': `<div style="white-space: pre-wrap">${STORY.join('\n')}</div>`,
            'with line ends that another file keeps': `<div class="t">${STORY.join('\n\n')}</div>`,
            'with single line ends that another file keeps': `<div>${STORY.join('\n    ')}</div>`,
            'beside a longer sidebar of the same make': `<div class="side"><div><div class="md">${tags(prose(16, 50))}</div></div></div><div role="main"><div><div class="md">${tags(STORY)}</div></div></div>`,
            'above a table of links to other chapters': `<div>${tags(STORY)}<table><tr><td>Back to <a href="/a">Chapter 11</a></td><td>Forward to <a href="/b">Chapter 13</a></td></tr></table></div>`,
            'in a layout table': `<table><tr><td><a href="/a">Links</a><br>Site news<br><a href="/b">Guestbook</a></td><td>${STORY.join('<br>')}</td></tr></table>`,
            'loose in the body': `<h1>Chapter 12: The Toll</h1>${PAGER}${STORY.join('<br>')}${PAGER}`,
            'inside a form': `<form id="aspnetForm"><div>${tags(STORY)}</div></form>`,
            'inside a wrapper named like furniture': `<div class="content-sidebar-wrap comments-open"><div>${tags(STORY)}</div></div>`,
            'in a container named like furniture': `<div class="text share-selection">${tags(STORY)}</div>`,
            'in paragraphs named like furniture': `<div>${tags(STORY, 'p class="line comment-target"')}</div>`,
            'in a span named like furniture': `<span class="share-selection">${STORY.join('<br>')}</span>`,
            'with generated class names': `<div>${tags(HEAD, 'p class="ab ad bk"')}${tags(TAIL)}</div>`,
            'after a link that is never closed': `<div><a href="/">${tags(STORY)}</div>`,
            'streamed in a hidden container': `<div>Loading…</div><div hidden id="S:2"><article>${tags(STORY)}</article></div>`,
            'hidden until a script shows it': `<div style="display:none">${tags(STORY)}</div>`,
            'in two blocks around an advert': `<div><div class="part">${tags(HEAD)}</div><div class="ad-slot">Try our app today.</div><div class="part">${tags(TAIL)}</div></div>`,
            'in a page builder’s sections': repeat(
                2,
                (n) =>
                    `<section class="sec sec-${n}a"><div class="widget"><div>${tags(n < 2 ? HEAD : TAIL)}</div></div></section>`,
            ),
            'half of it in a pasted wrapper': `<div class="entry-content">${tags(HEAD)}<div dir="ltr">${tags(TAIL)}</div></div>`,
            'most of it in a quotation': `<div><p>${STORY[0]}</p><blockquote>${tags(STORY.slice(1, -1))}</blockquote><p>${STORY.at(-1)}</p></div>`,
            'beside longer comments with no names': `<div>${tags(STORY)}</div>${PAGER}<div>${repeat(30, (n) => `<div><a href="/u/${n}">reader</a><div><p>${TALK}</p><p>Thanks.</p></div></div>`)}</div>`,
            'above one comment longer than itself': `<div>${tags(STORY)}</div><div id="comments"><div>${tags(Array(20).fill(TALK))}</div></div>`,
            'below a blurb': `<div><div class="summary"><p>${TALK}</p><p>${TALK}</p></div><div>${tags(STORY)}</div></div>`,
            'above an unnamed box about the writer': `<article><div class="entry-content">${tags(STORY)}</div><p>${TALK}</p></article>`,
            'as a thread’s first post':
                post(1, STORY.join('<br>')) + post(2, Array(9).fill(TALK).join('<br>')) + post(3, TALK),
            'among share boxes and adverts': `<div class="entry-content">${tags(HEAD)}<div class="code-block"><p>Win a phone now.</p></div><p>Advertisement</p>${tags(TAIL)}<div class="sharedaddy"><h3>Share this:</h3></div></div>`,
            'between notes that markup sets apart': `<div><div class="authorNote"><p>${TALK}</p></div>${tags(STORY)}<aside class="tl-notes">${TALK}</aside></div>`,
            'only in a script’s JSON': `<div id="app"></div><script type="application/json">${JSON.stringify({ props: { chapter: { content: tags(STORY) } } }).replace(/</g, '\\u003c')}</script>`,
        }),
    )('%s', (_, body) => {
        expect(read(html(body)).paragraphs).toEqual(STORY);
    });
});

test('reads the post that the address points to', () => {
    const thread = html(post(1, prose(20, 50).join('<br>')) + post(2, TALK) + post(3, STORY.join('<br>')));
    expect(read(thread, '/viewtopic.php?t=9#p3').paragraphs).toEqual(STORY);
});

test('reads a bare fragment and a JSON reply', () => {
    expect(read(tags(STORY)).paragraphs).toEqual(STORY);
    expect(read(JSON.stringify({ data: { content: STORY.join('\n') } })).paragraphs).toEqual(STORY);
});

describe('the first sentence is never lost', () => {
    test.each([
        ['loose before the first p', `<div id="content">Run.${tags(STORY)}</div>`, 'Run.'],
        ['in a box of its own', `<div class="entry-content"><div>Run.</div><div>${tags(STORY)}</div></div>`, 'Run.'],
        ['after the title in one paragraph', `<div><p>Chapter 12: The Toll<br>Run.</p>${tags(STORY)}</div>`, 'Run.'],
        [
            'opening with the title’s words',
            `<div><p>The toll was a penny.</p>${tags(STORY)}</div>`,
            'The toll was a penny.',
        ],
        ['that is the title’s words, spoken', `<div><p>“The toll.”</p>${tags(STORY)}</div>`, '“The toll.”'],
        ['after a labelled note', `<div><p>A/N: Sorry for the wait.</p><p>Run.</p><hr>${tags(STORY)}</div>`, 'Run.'],
    ])('%s', (_, body, first) => {
        const { paragraphs } = read(html(body));
        expect(paragraphs.filter((text) => text !== '* * *')).toEqual([first, ...STORY]);
    });
});

describe('text that the page’s stylesheet hides', () => {
    const withDecoy = (css, decoy) =>
        read(html(`<div class="text">${tags(HEAD)}${decoy}${tags(TAIL)}</div><style>${css}</style>`)).paragraphs;

    test.each([
        ['.cmQ3x { display: none; speak: never; }', '<p class="cmQ3x">This was lifted from its home.</p>'],
        ['.a,.cmQ3x{display:none!important}', '<span class="b cmQ3x"><br>This was lifted from its home.<br></span>'],
        ['.text > p.z { position: absolute; left: -9999px }', '<p class="z">This was lifted from its home.</p>'],
        ['#z{font-size:0}', '<div id="z">This was lifted from its home.</div>'],
        ['', '<p style="visibility: hidden">This was lifted from its home.</p>'],
    ])('is dropped: %s', (css, decoy) => {
        expect(withDecoy(css, decoy)).toEqual(STORY);
    });

    test.each([
        ['@media print { .z { display: none } }', 'z'],
        ['.sidebar .z { display: none }', 'z'],
        ['.z { display: none } .z.open { display: block }', 'z open'],
        ['.z::after { display: none }', 'z'],
        ['/* .z { display: none } */', 'z'],
        ['.spoiler-body { display: none }', 'spoiler-body'],
    ])('is kept where the rule does not apply: %s', (css, names) => {
        expect(withDecoy(css, `<p class="${names}">She stayed.</p>`)).toEqual([...HEAD, 'She stayed.', ...TAIL]);
    });
});

describe('watermarks', () => {
    const cleaned = (line) =>
        read(html(`<div>${tags([...HEAD, line, ...TAIL])}</div>`)).paragraphs.slice(5, -TAIL.length);

    test.each([
        ['Read the latest chapters at inkwell.com only.', []],
        ['www.inkwell.net', []],
        ['She ran. This chapter is updated by inkwell.com', ['She ran.']],
        ['She ran 𝒾𝓃𝓀𝓌𝑒𝓁𝓁.𝒸𝑜𝓂 all the way home.', ['She ran all the way home.']],
        ['请记住本站域名，方便下次阅读。', []],
    ])('are cut: %s', (line, left) => {
        expect(cleaned(line)).toEqual(left);
    });

    test.each([
        '“Read the first chapter at inkwell.com,” she said.',
        'He typed lanterns.org and waited.',
        'The next chapter of her life began.',
    ])('are not confused with %s', (line) => expect(cleaned(line)).toEqual([line]));
});

test('a rule’s hints name the text and what to drop, and one that finds nothing is ignored', () => {
    const page = html(
        `<div>${tags(prose(30, 50))}</div><span class="t">${tags(HEAD)}<p class="x">Buy it: ko-fi.com/orla</p></span><div class="t">${tags(TAIL)}</div>`,
    );
    const reading = read(page, undefined, { hints: { text: ['.missing', '.t'], drop: ['.x'], author: ['.missing'] } });
    expect(reading.paragraphs).toEqual(STORY);
    expect(reading.content.supportLinks).toEqual([{ kind: 'ko-fi', url: 'https://ko-fi.com/orla' }]);
});

test('takes support links from notes and buttons, but not from readers’ comments', () => {
    const page = html(`<a class="btn" href="https://www.patreon.com/orla">Support</a><div>${tags(STORY)}</div>
        <div class="author-note">Tips: paypal.me/orla</div><div class="comments"><a href="https://ko-fi.com/stranger">mine</a></div>`);
    expect(
        read(page)
            .content.supportLinks.map(({ kind }) => kind)
            .sort(),
    ).toEqual(['patreon', 'paypal']);
});

describe('a page of over 20,000 words', () => {
    const book = repeat(4, (n) => `<h2>Chapter ${n}</h2>${tags(prose(220, n * 1000))}`);

    test('is split where it has no chapter links, and stays whole in `content`', () => {
        const contents = repeat(4, (n) => `<p><a href="#c${n}">Chapter ${n}</a></p>`);
        const { kind, parts, wordCount } = read(
            html(`<div>${contents}${book}</div>`, { title: 'Salt Road' }),
            '/salt.html',
        );
        expect(kind).toBe('single-page');
        expect(parts.map(({ title }) => title)).toEqual(['Chapter 1', 'Chapter 2', 'Chapter 3', 'Chapter 4']);
        expect(parts.reduce((sum, part) => sum + part.wordCount, 0)).toBe(wordCount);
    });

    test('is one chapter where it belongs to a serial', () => {
        expect(read(html(`<div>${book}</div>${PAGER}`))).toMatchObject({ kind: 'chapter', parts: [] });
    });
});

test('mends sentences that a br cuts at every line', () => {
    const wrapped = STORY.map((text) => text.replace(/(.{1,70})(?: |$)/g, '$1<br>')).join('<br>');
    const { paragraphs } = read(html(`<div>${wrapped}</div>`));
    expect(paragraphs.join(' ')).toBe(STORY.join(' '));
    expect(paragraphs.filter((text) => !/[.”]$/.test(text))).toEqual([]);
});

test('keeps a letter or a screen whose parts are named like a site’s', () => {
    const letter =
        '<div><p class="meta">To the Warden</p><p>Press <span class="button">ACCEPT</span>.</p><footer>Orla</footer></div>';
    const { paragraphs } = read(html(`<div>${tags(HEAD)}${letter}${tags(TAIL)}</div>`));
    expect(paragraphs).toEqual([...HEAD, 'To the Warden', 'Press ACCEPT.', 'Orla', ...TAIL]);
});

test('takes a fuller title from the text’s first line', () => {
    const page = html(`<div><p>Chapter 12: The Toll</p>${tags(STORY)}</div>`, { title: 'Salt Road - Chapter 12' });
    expect(read(page)).toMatchObject({ chapterTitle: 'Chapter 12: The Toll', paragraphs: STORY });
});
