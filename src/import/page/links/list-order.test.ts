import { describe, expect, test } from 'vitest';

import { range } from '../../testing/fixture-site';
import { html, read } from '../testing/pages';

const NAMES = ['Mud', 'Lanterns', 'Salt', 'Rope', 'Thaw', 'Crows'];
const row = (number, title = `Chapter ${number}`) => `<li><a href="/salt-road/c${number}">${title}</a></li>`;
const landing = (list) => read(html(`<h1>Salt Road</h1>${list}`, { title: 'Salt Road | Inkwell' }), '/salt-road/');
const titlesOf = (list) => landing(list).chapters.map(({ title }) => title);
const orderOf = (numbers) =>
    landing(`<ul>${numbers.map((number) => row(number)).join('')}</ul>`).paths.map((path) => Number(path.slice(12)));

describe.each([
    ['spelled out', ['Dec 9, 2023', 'Dec 30, 2023', 'Jan 2, 2024', '3rd Feb 2024', 'April 1, 2024', 'May 5, 2024']],
    ['day first', ['09/12/2023', '30/12/2023', '02/01/2024', '03/02/2024', '01/04/2024', '05/05/2024']],
    ['as ages', ['2021-03-04', 'a year ago', '3 months ago', '2 weeks ago', '2 weeks ago', '5 hours ago']],
    ['in markup', range(1, 6).map((day) => `<time datetime="2024-03-0${day}T08:00"></time>`)],
    ['with one chapter edited', ['2024-01-01', '2024-09-09', '2024-01-03', '2024-01-04', '2024-01-05', '2024-01-06']],
])('a list with no numbers, and dates %s', (_, dates) => {
    // The ids fall as the story goes on, so only the dates are right.
    const rows = NAMES.map(
        (name, at) => `<tr><td><a href="/read/${900 - at}">${name}</a></td><td>${dates[at]}</td></tr>`,
    );

    test.each([
        ['oldest', rows],
        ['newest', [...rows].reverse()],
    ])('is read in order where the %s is first', (_, shown) => {
        expect(titlesOf(`<table class="chapters">${shown.join('')}</table>`)).toEqual(NAMES);
    });
});

test.each([
    ['in three columns', [1, 5, 9, 2, 6, 10, 3, 7, 11, 4, 8, 12]],
    ['dealt into columns', [1, 4, 7, 10, 2, 5, 8, 11, 3, 6, 9, 12]],
    ['sorted as text', [1, 10, 11, 12, 2, 3, 4, 5, 6, 7, 8, 9]],
])('a list %s is put in order', (_, numbers) => expect(orderOf(numbers)).toEqual(range(1, 12)));

test.each([
    ['one chapter moved', [1, 2, 6, 3, 4, 5, 7, 8]],
    ['mistyped numbers', [1, 2, 30, 4, 5, 60, 7, 8]],
])('a list with %s keeps the author’s order', (_, numbers) => expect(orderOf(numbers)).toEqual(numbers));

test('volumes that are listed newest first, each from its chapter 1, are turned round', () => {
    const volume = (at) => range(1, 3).map((number) => row(at * 10 + number, `Vol. ${at} Chapter ${number}`));

    expect(landing(`<ul>${[...volume(2), ...volume(1)].join('')}</ul>`).paths).toEqual(
        [11, 12, 13, 21, 22, 23].map((id) => `/salt-road/c${id}`),
    );
});

test.each([
    ['a "Read" button', (at) => `<div><h4>Chapter ${at}</h4><a href="c${at}">Read</a></div>`],
    ['a script', (at) => `<div onclick="location.href='c${at}'"><b>Chapter ${at}</b> 5 comments</div>`],
    ['a card with its place', (at) => `<p><a href="c${at}"><span>${at}</span><b>Chapter ${at}</b></a></p>`],
])('rows that link by %s have their titles', (_, rowOf) => {
    expect(titlesOf(range(1, 4).map(rowOf).join(''))).toEqual(range(1, 4).map((at) => `Chapter ${at}`));
});

test('a chapter that is linked again with a tracking parameter is listed once', () => {
    const rows = range(1, 6).map((at) => `<li><a href="c${at}?utm_source=toc">Chapter ${at}</a></li>`);

    expect(titlesOf(`<ul>${rows.join('')}${row(3)}</ul>`)).toEqual(range(1, 6).map((at) => `Chapter ${at}`));
});

const entry = (at) => ({ title: NAMES[at - 1], url: `/read/${NAMES[at - 1]}` });

test.each([
    [
        'by their order',
        {
            chapters: range(1, 6)
                .map((at) => ({ ...entry(at), order: at }))
                .reverse(),
        },
    ],
    [
        'by their dates',
        {
            chapters: range(1, 6)
                .map((at) => ({ ...entry(at), createdAt: `2024-03-0${at}` }))
                .reverse(),
        },
    ],
    ['across volumes', { volumes: [range(1, 4), range(5, 6)].map((numbers) => ({ chapters: numbers.map(entry) })) }],
])('chapters in JSON are read %s', (_, data) => {
    expect(titlesOf(`<script>window.story = ${JSON.stringify(data)};</script>`)).toEqual(NAMES);
});

test('a hand-made list has its split links joined, and the site’s other pages left out', () => {
    const rows = range(1, 4).map((at) => `<p><a href="c${at}">Chapter 1</a><a href="c${at}">${at}</a></p>`);

    expect(titlesOf(`${rows.join('')}<p><a href="tips-1">Support me</a></p>`)).toEqual(
        range(11, 14).map((at) => `Chapter ${at}`),
    );
});

test('a site menu that unfolds two stories gives this one’s chapters', () => {
    const other = range(1, 9).map((at) => `<li><a href="/iron/c${at}">Chapter ${at}</a></li>`);
    const menu = `<nav><ul>${range(1, 4)
        .map((at) => row(at))
        .join('')}</ul><ul>${other.join('')}</ul></nav>`;

    expect(landing(menu).paths).toEqual(range(1, 4).map((at) => `/salt-road/c${at}`));
});

test('a newest-first list that is numbered by arc and part is turned round', () => {
    const titles = [1, 2].flatMap((arc) => range(1, 11).map((part) => `${arc}.${part} Rain`));
    const rows = titles.map((title, at) => `<li><a href="/salt-road/${'x'.repeat(at + 1)}">${title}</a></li>`);

    expect(titlesOf(`<ul>${rows.reverse().join('')}</ul>`)).toEqual(titles);
});

test('a list leaves out its volumes’ own links, its audio files and the details in its cards', () => {
    const card = (at) =>
        `<li><a href="c${at}"><div>Chapter ${at}</div><div>May 4, 2024</div> 2,100 words</a> <a href="c${at}.mp3">Chapter ${at} aloud</a></li>`;
    const volume = (at) =>
        `<li><a href="volume-${at}">Volume ${at}: Rain</a><ul>${range(at * 3 - 2, at * 3)
            .map(card)
            .join('')}</ul></li>`;

    expect(titlesOf(`<ul>${volume(1)}${volume(2)}</ul>`)).toEqual(range(1, 6).map((at) => `Chapter ${at}`));
});

test.each([
    ['<span>Patrons only</span>', true],
    ['<img src="/i/lock.png">', true],
    ['<em>Locked Doors</em>', undefined],
])('a row with %s is locked: %s', (badge, locked) => {
    expect(landing(`<ul>${row(1)}${row(2)}${row(3).replace('</li>', `${badge}</li>`)}</ul>`).chapters[2].locked).toBe(
        locked,
    );
});
