import { html, raw } from 'hono/html';

import type { SampleChapter, Serial } from './serials';

const AUTHOR = 'Sample Press';

const LABELS = {
    en: { previous: 'Previous chapter', contents: 'Table of contents', next: 'Next chapter' },
    fr: { previous: 'Chapitre précédent', contents: 'Table des matières', next: 'Chapitre suivant' },
};

export const contentsPath = (serial: Serial) => `/${serial.slug}/`;
export const chapterPath = (serial: Serial, number: number) => `/${serial.slug}/chapter-${number}`;

function layout(serial: Serial, title: string, main: unknown) {
    return html`<!doctype html>
        <html lang="${serial.language}">
            <head>
                <meta charset="utf-8" />
                <meta name="author" content="${AUTHOR}" />
                <title>${title}</title>
            </head>
            <body>
                <header><a class="story-title" href="${contentsPath(serial)}">${serial.title}</a></header>
                <main>${main}</main>
                <footer>A local stand-in for a fiction site. Its stories were written for this app.</footer>
            </body>
        </html>`;
}

export function contentsPage(serial: Serial) {
    const rows = serial.chapters.map(
        ({ title }, index) => html`<li><a href="${chapterPath(serial, index + 1)}">${title}</a></li>`,
    );
    return layout(
        serial,
        serial.title,
        html`<h1>${serial.title}</h1>
            <p>${serial.description}</p>
            <ol>
                ${rows}
            </ol>`,
    );
}

export function chapterPage(serial: Serial, chapter: SampleChapter, number: number) {
    const labels = LABELS[serial.language];
    const link = (to: number, label: string) =>
        serial.chapters[to - 1] && html`<a href="${chapterPath(serial, to)}">${label}</a>`;
    return layout(
        serial,
        `${chapter.title} - ${serial.title}`,
        html`<article>
                <h1>${chapter.title}</h1>
                <div class="chapter-text">${raw(chapter.body)}</div>
                ${chapter.note && html`<div class="author-note"><p>Author's note: ${chapter.note}</p></div>`}
            </article>
            <nav>
                ${link(number - 1, labels.previous)}
                <a href="${contentsPath(serial)}">${labels.contents}</a>
                ${link(number + 1, labels.next)}
            </nav>
            <section id="comments"><p>Thanks for the chapter! I did not expect that at all.</p></section>`,
    );
}
