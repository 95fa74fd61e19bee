import { expect, test } from 'vitest';

import { htmlPage, link, proseOf, range } from '../../testing/fixture-site';
import { expectWholeStory } from '../../testing/test-importer';

function site({ path, query }) {
    if (path === '/n1234ab/') {
        const page = Number(query.get('p') ?? 1);
        const rows = range(page * 3 - 2, page * 3).map((at) =>
            link(`/n1234ab/${at}/`, `Day ${at}`, 'class="p-eplist__subtitle"'),
        );
        const pager =
            page < 3
                ? link(`/n1234ab/?p=${page + 1}`, '次へ', 'class="c-pager__item--next"') +
                  link('/n1234ab/?p=3', '最後へ')
                : '';
        return htmlPage(
            'The Crossing',
            `<h1>The Crossing</h1><div class="p-novel__author">作者：<a href="/u">Ada Quill</a></div>${pager}<div class="p-eplist">${rows.join('')}</div>`,
        );
    }
    const at = Number(path.split('/')[2]);
    const note = (kind) => `<div class="p-novel__text p-novel__text--${kind}">${proseOf('note', 1)}</div>`;
    return htmlPage(
        `The Crossing - Day ${at}`,
        `<h1>Day ${at}</h1>${note('preface')}<div class="p-novel__text">${proseOf(at)}</div>${note('afterword')}`,
    );
}

test.each([5, 8])('Syosetu, from chapter %i, with a paged list', async (at) => {
    expect(await expectWholeStory(site, `/n1234ab/${at}/`, 9)).toMatchObject({
        title: 'The Crossing',
        author: 'Ada Quill',
        startsAt: at,
    });
});
