import { describe, expect, test } from 'vitest';

import { html, prose, read, repeat, STORY, tags } from './testing/pages';

const [HEAD, TAIL] = [STORY.slice(0, 7), STORY.slice(7)];
const entry = (...parts) =>
    read(html(`<div class="entry-content">${parts.join('')}</div>`)).paragraphs.filter((text) => text !== '* * *');
const inMiddle = (markup) => entry(tags(HEAD), markup, tags(TAIL)).slice(HEAD.length, -TAIL.length);

describe('story that looks like junk', () => {
    test.each([
        'Like this.',
        'Spoiler.',
        'He had published the novel on inkwell.com the year before.',
        'I read it on inkwell.com that night.',
        'If you are reading this, the ferry has sunk.',
        '他点开了那本小说的最新章节。',
        'The odds were 1/2/3 at best.',
        'It was a novel/film/game sort of plot.',
        'Orla was now 𝐋𝐯.𝟓 at last.',
        'The file was called my_first_novel_draft.',
        'Orla opened bestnovels.com and sighed.',
        'Orla wasted the night on bestnovels.com.',
        '“Look it up. Read more at bestnovels.com.”',
        'The _inkwell_ was dry.',
        'It was a lovely novelty.',
        'My translation was stolen in the night.',
    ])('stays in mid-chapter: %s', (line) => expect(inMiddle(tags([line]))).toEqual([line]));

    test.each([
        'Posted on the door was a list of 12 names.',
        'Published in 1921, the book was soon banned.',
        'Updated: Strength 12',
        'March 3, 2021',
        'ED: where are you',
        'Translated by the monks, it made no sense.',
        'Chapter 12 was missing from the book.',
        'The chapter house lived on donations.',
        '[A viewer has donated 50 coins. Donate more to support us!]',
        'Editor – the word did not suit me yet',
        'Chapter 12: that was as far as I had read.',
        '请把这本书带走。',
        '林远点击下一页，屏幕亮了。',
        '林远把本书放回书架。',
        '<a href="/glossary/orla">Orla</a> walked to the store.',
    ])('stays at the start: %s', (line) => {
        expect(entry(tags([line, ...STORY]))).toEqual([line.replace(/<.*?>/g, ''), ...STORY]);
    });

    test.each([
        '<blockquote class="bbCodeBlock bbCodeBlock--quote">All players return to the square.</blockquote>',
        '<div class="announcement"><p>All players return to the square.</p></div>',
        '<p class="comment">All players return to the square.</p>',
        '<blockquote><footer>All players return to the square.</footer></blockquote>',
    ])('stays in %s', (markup) => expect(inMiddle(markup)).toEqual(['All players return to the square.']));
});

describe('a site’s additions', () => {
    test.each([
        ['If you are not reading this at Inkwell, the translation was copied.', []],
        ['Please read this chapter only on Inkwell.', []],
        ['Thank you for reading on inkwell dot com', []],
        ['Follow new novels on inkwell.c0m', []],
        ['Read on ΙΝKΝOVEL.ϹʘM for more chapters', []],
        ['Orla ran.n/ô/vel/b//ox', ['Orla ran.']],
        ['林远走出门，墨水看书 www.inkwell.com 雨已经停了。', ['林远走出门， 雨已经停了。']],
        ['Orla ran.𝗶𝒏𝙠w𝓮ll𝚗𝚘𝐯𝙚𝙡.𝑐૦𝐦', ['Orla ran.']],
        ['Orla ran, іnkwеll.cσm and the ferry left.', ['Orla ran, and the ferry left.']],
        ['“Run.”Fôlloww 𝒏ew st𝒐ries at i/n(k)w𝒆ll(.)c/om', ['“Run.”']],
        ['She ran.Visiit ink/w𝒆ll(.)com for m𝒐re', ['She ran.']],
        ['New chapters come out on i_nk_well.c_om', []],
        ['林远走出门。ｗｗｗ．ｉｎｋｗｅｌｌ．ｃｏｍ雨停了。', ['林远走出门。雨停了。']],
        ['Find it first at t e a n o v e l . c o m', []],
        ['“Go. Run.”Thıs chapter comes from inknovel.net', ['“Go. Run.”']],
        ['“Go. Run.”New chapters are on inkwell.net', ['“Go. Run.”']],
        ['Orla ran. Carry on with ink~novel~net', ['Orla ran.']],
        ['Orla ran. Inknovel.com', ['Orla ran.']],
        ['inknovel.com “Run,” said Orla.', ['“Run,” said Orla.']],
        ['Need more chapters? Just visit i n k -w e l l .c o m', []],
        ['Our translations keep being stolen by other sites. Sorry for the trouble.', []],
        ['Like it? Support Inkwell on Patreon!', []],
        ['Lisez la suite sur inkwell.com, merci.', []],
        ['This translation is the property of Inkwell.', []],
        ['<a href="javascript:;">+ Show log</a>', []],
    ])('are cut: %s', (line, left) => expect(inMiddle(tags([line]))).toEqual(left));

    test.each([
        '<p>submitted 2 years ago by wren</p>',
        '<p>Copyright© 2019 by Wren</p>',
        '<p>7 min read</p>',
        '<p>INKWELL</p>',
        '<p>Chapter 12 - A Toll Is Paid</p>',
        '<p>Translator – Wren</p><p>Final Editor – Ash</p>',
        '<p>Translated by Wren Hale</p>',
        '<p>Translated and edited by: Wren</p>',
        '<p>CHAPTER XII.</p>',
        '<p>Author: Ash</p><p>Sponsored by: Bram</p><p>TL: Wren</p><p>ED: Tavi</p>',
        '<p>Title: Salt Road</p><p>Rating: PG-13</p><p>Summary: A toll is paid.</p>',
        '<p>Please switch off your ad blocker.</p>',
        '<p>Like this site? Donate today.</p>',
        '<p>请把本站加入收藏夹。</p>',
        '<p>第(2/4)页</p>',
        '<div class="post-views">Seen by 1,204 people.</div>',
        '<p>Translator: Wren</p><p>Editor: Ash</p><hr><p>Chapter 12: The Toll</p>',
    ])('are dropped from the start: %s', (markup) => expect(entry(markup, tags(STORY))).toEqual(STORY));
});

test.each([
    ['<sup>1</sup>', '<p><sup>1</sup> About five kilometres.</p>'],
    ['<sup>[1]</sup>', '<p>[1] About five kilometres.</p>'],
    ['<sup>1</sup>', '<p>1. About five kilometres.</p>'],
    ['<a href="#_ftn1">[1]</a>', '<p><a href="#_ftnref1">[1]</a> About five kilometres.</p>'],
    ['<sup><a href="#fn1">1</a></sup>', '<ol><li>About five kilometres. <a href="#r1">↩</a></li></ol>'],
    ['(1)', '<p>(1) About five kilometres.</p>'],
    [' [1]', '<p>[1] About five kilometres.</p>'],
])('a footnote marked %s is silent in %s', (mark, body) => {
    expect(entry(`<p>It was ten li${mark} away.</p>`, tags(STORY), body)).toEqual(['It was ten li away.', ...STORY]);
});

test.each(
    Object.entries({
        'longer comments in its own box': `<div>${tags(STORY)}<div id="comments">${repeat(20, (n) => `<div>${tags(prose(2, n * 50))}</div>`)}</div></div>`,
        'a card of comments like its own': `<div><div class="card"><div>${tags(STORY)}</div></div><div class="card"><h4>2 Comments</h4><div>${tags(prose(2, 50))}</div></div></div>`,
        'a box with the same spacing class': `<div><div class="mx-auto"><div class="prose">${tags(STORY)}</div></div><div class="mx-auto"><p>Create an account to keep your place.</p></div></div>`,
        'a narrower column': `<div class="row"><div class="col-8">${tags(STORY)}</div><div class="col-4">${tags(prose(2, 50))}</div></div>`,
        'a reply with no links between': `<div id="post1" class="row1">${tags(STORY)}</div><div id="post2" class="row1">${tags(prose(2, 50))}</div>`,
    }),
)('the story is told from %s', (_, body) => expect(read(html(body)).paragraphs).toEqual(STORY));

test('spans that are styled as blocks are paragraphs, and a drop cap is not', () => {
    const cap = '<p><span style="display:block;float:left">R</span>un.</p>';
    expect(entry(cap, tags(STORY, 'span style="display:block"'))).toEqual(['Run.', ...STORY]);
});

test('a story runs on across a word processor’s sections', () => {
    const section = (name, paragraphs) => `<div class="${name}">${tags(paragraphs, 'p class="MsoNormal"')}</div>`;
    const page = html(section('Front', STORY.slice(0, 2)) + section('Section2', STORY.slice(2)));
    expect(read(page).paragraphs).toEqual(STORY);
});

test('a power is not the mark of the footnote with its number', () => {
    const text = entry('<p>It was 9 m<sup>2</sup> of mud.<sup>2</sup></p>', tags(STORY), '<p>[2] A small yard.</p>');
    expect(text).toEqual(['It was 9 m² of mud.', ...STORY]);
});

test('one p whose line ends another file keeps gives paragraphs', () => {
    expect(entry(`<p>${STORY.join('\n')}</p>`)).toEqual(STORY);
});

test('a heading above the writer’s links is story', () => {
    const links = '<p><a href="/a">Previous</a> <a href="/b">Next</a></p>';
    expect(entry('<h2>Orla</h2>', links, tags(STORY))).toEqual(['Orla', ...STORY]);
});

test('a count beside each paragraph is not read', () => {
    expect(entry(...STORY.map((text, count) => `<div><p>${text}</p><span>${count}</span></div>`))).toEqual(STORY);
});
