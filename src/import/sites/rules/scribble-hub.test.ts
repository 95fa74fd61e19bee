import { expect, test } from 'vitest';

import { htmlPage, link, proseOf, range } from '../../testing/fixture-site';
import { expectWholeStory } from '../../testing/test-importer';

const rows = (chapters) =>
    `<ol class="toc_ol">${chapters.map((at) => `<li class="toc_w">${link(`/read/88-the-crossing/chapter/${700 + at}/`, `Day ${at}`, 'class="toc_a"')}</li>`).join('')}</ol>`;

const hub =
    (hasEndpoint) =>
    ({ path, query, form }) => {
        const newestFirst = range(1, 8).reverse();
        if (form) {
            return (
                hasEndpoint &&
                form.get('action') === 'wi_getreleases_pagination' &&
                form.get('mypostid') === '88' &&
                rows(newestFirst)
            );
        }
        if (path === '/series/88/the-crossing/') {
            const page = Number(query.get('toc') ?? 1);
            return htmlPage(
                'The Crossing',
                `<div class="fic_title">The Crossing</div>${rows(newestFirst.slice(page * 4 - 4, page * 4))}${link(page === 1 && '?toc=2', '»', 'class="page-link next"')}`,
            );
        }
        const at = Number(/chapter\/(\d+)/.exec(path)?.[1]) - 700;
        const byline = `<div class="chp_byauthor">${link('/series/88/the-crossing/', 'The Crossing')} by ${link('/profile/3/ada/', 'Ada Quill')}</div>`;
        return htmlPage(
            'Scribble Hub',
            `<div class="chapter-title">Day ${at}</div>${byline}<div id="chp_raw">${proseOf(at)}<div class="wi_authornotes">${proseOf('note', 1)}</div></div>`,
            '<link href="/wp-content/style.css">',
        );
    };

test('Scribble Hub, from its list endpoint', async () => {
    const story = await expectWholeStory(hub(true), '/read/88-the-crossing/chapter/705/', 8);

    expect(story).toMatchObject({ title: 'The Crossing', author: 'Ada Quill', startsAt: 5, chapterCount: 8 });
});

test('or from the paged list where the endpoint fails', async () => {
    expect(await expectWholeStory(hub(false), '/series/88/the-crossing/', 8)).toMatchObject({
        title: 'The Crossing',
        startsAt: 1,
    });
});
