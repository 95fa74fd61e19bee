import { expect, test } from 'vitest';

import { htmlPage, link, proseOf, range } from '../../testing/fixture-site';
import { expectWholeStory } from '../../testing/test-importer';

const notes = `<div class="notes module"><blockquote class="userstuff">${proseOf('note', 1)}</blockquote></div>`;
const preface =
    '<h2 class="title heading">The Crossing</h2><h3 class="byline heading"><a rel="author" href="/users/ada">Ada Quill</a></h3>';

const archive =
    (count) =>
    ({ path, query }) => {
        if (path === '/works/12/navigate') {
            const rows = range(1, count).map(
                (at) =>
                    `<li>${link(`/works/12/chapters/${500 + at}`, `${at}. Day ${at}`)} <span class="datetime">(2024-01-0${at})</span></li>`,
            );
            return htmlPage(
                'Navigate Work',
                `<h2 class="heading">Chapter Index for <a href="/works/12">The Crossing</a> by <a rel="author" href="/users/ada">Ada Quill</a></h2><ol class="chapter index group">${rows.join('')}</ol>`,
            );
        }
        if (!query.has('view_adult')) {
            return htmlPage(
                'Warning',
                `<p>This work could have adult content.</p>${link(`${path}?view_adult=true`, 'Yes, Continue')}`,
            );
        }
        const at = Number(/chapters\/(\d+)/.exec(path)?.[1] ?? 501) - 500;
        const text =
            count === 1
                ? `<div class="userstuff">${proseOf(1)}</div>`
                : `<div class="chapter">${notes}<div class="userstuff module"><h3 class="landmark heading">Chapter Text</h3>${proseOf(at)}</div></div>`;
        return htmlPage(
            'The Crossing',
            `<div id="workskin">${preface}${notes}<div id="chapters">${text}</div></div>${link('/works/13', 'Next Work →')}`,
        );
    };

test('Archive of Our Own, through its adult gate', async () => {
    const story = await expectWholeStory(archive(5), '/collections/rivers/works/12/chapters/503', 5, {
        allowAdult: true,
    });

    expect(story).toMatchObject({
        title: 'The Crossing',
        author: 'Ada Quill',
        startsAt: 3,
        linkedChapter: { title: 'Day 3' },
    });
});

test('a one-shot is one chapter, and the next work is another story', async () => {
    expect(await expectWholeStory(archive(1), '/works/12?view_adult=true', 1, { allowAdult: true })).toMatchObject({
        chapterCount: 1,
    });
});
