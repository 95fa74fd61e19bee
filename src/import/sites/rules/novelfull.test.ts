import { expect, test } from 'vitest';

import { htmlPage, link, proseOf, range } from '../../testing/fixture-site';
import { expectWholeStory } from '../../testing/test-importer';

const chapterPath = (at) => `/the-crossing/chapter-${at}-day.html`;
const rows = (chapters) => chapters.map((at) => `<li>${link(chapterPath(at), `Chapter ${at}`)}</li>`).join('');

const clone =
    (hasArchive) =>
    ({ path, query }) => {
        if (path === '/ajax/chapter-archive') {
            return query.get('novelId') === 'the-crossing' && `<ul class="list-chapter">${rows(range(1, 9))}</ul>`;
        }
        if (path === '/the-crossing.html') {
            const page = Number(query.get('page') ?? 1);
            const more = hasArchive
                ? '<div id="rating" data-novel-id="the-crossing"></div>'
                : link(page < 3 && `?page=${page + 1}`, '>', 'class="next"');
            const about = `<div class="desc"><h3 class="title">The Crossing</h3></div><div class="info">${link('/author/ada', 'Ada Quill')}</div>`;
            return htmlPage(
                'Read The Crossing',
                `${about}<ul class="l-chapters">${rows([9, 8])}</ul><ul class="list-chapter">${rows(range(page * 3 - 2, page * 3))}</ul>${more}`,
            );
        }
        const at = Number(/chapter-(\d+)/.exec(path)?.[1]);
        const next =
            at < 9
                ? link(chapterPath(at + 1), 'Next Chapter', 'id="next_chap"')
                : '<a id="next_chap" href="" disabled>Next Chapter</a>';
        const text = `<div id="chr-content"><h4>Chapter ${at}</h4>${proseOf(at)}<div class="schedule-text">New chapters every day at noon</div></div>`;
        return htmlPage(
            `Chapter ${at}`,
            `${link('/the-crossing.html', 'The Crossing', 'class="novel-title"')}${link(path, `Chapter ${at}`, 'class="chr-title"')}${next}${text}`,
        );
    };

test.each([true, false])('the NovelFull family (archive endpoint: %s)', async (hasArchive) => {
    expect(await expectWholeStory(clone(hasArchive), chapterPath(8), 9)).toMatchObject({
        title: 'The Crossing',
        author: 'Ada Quill',
        startsAt: 8,
    });
});
