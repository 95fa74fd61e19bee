import { expect, test } from 'vitest';

import { htmlPage, link, paragraphsOf, range } from '../../testing/fixture-site';
import { expectWholeStory, testImporter } from '../../testing/test-importer';

const THREAD = '/threads/the-crossing.31/';
const postUrl = (at) => `${THREAD}page-${Math.ceil(at / 3)}#post-${at * 10}`;
const forumPage = (body) =>
    htmlPage('Forum', `<h1 class="p-title-value">The Crossing</h1>${body}`).replace('<html', '<html id="XF"');
const row = (at) =>
    `<div class="structItem structItem--threadmark">${link(postUrl(at), `Day ${at}`, 'data-tp-primary="on"')}</div>`;

function post(id, at?) {
    const header = at
        ? `<span class="threadmarkLabel">Day ${at}</span>${link(`${THREAD}threadmarks`, 'Threadmarks', 'class="threadmark-control--index"')}`
        : '';
    const text = paragraphsOf(at ?? 'reply').join('<br><br>');
    return `<article class="message ${at ? 'hasThreadmark' : ''}" data-content="post-${id}">${header}<h4 class="message-name">${at ? 'Ada Quill' : 'A reader'}</h4><article class="message-body"><div class="bbWrapper">${text}</div></article></article>`;
}

function site({ path, query }) {
    if (path === `${THREAD}threadmarks`) {
        const fold = `<div class="structItem" data-fetchurl="${THREAD}threadmarks-load-range?min=2&max=6">…</div>`;
        return forumPage(
            query.get('page') === '2'
                ? row(8) + row(9)
                : row(1) + row(2) + fold + row(7) + link('?page=2', 'Next', 'class="pageNav-jump--next"'),
        );
    }
    if (path === `${THREAD}threadmarks-load-range`) {
        return forumPage(range(3, 6).map(row).join(''));
    }
    if (path === '/posts/50/') {
        return { status: 301, headers: { location: postUrl(5) } };
    }
    const page = Number(/page-(\d)/.exec(path)?.[1] ?? 1);
    return forumPage(
        range(page * 3 - 2, page * 3)
            .map((at) => post(at * 10, at) + post(at * 10 + 1))
            .join('') + link(`${THREAD}page-${page + 1}`, 'Next'),
    );
}

test.each([
    [postUrl(5), 5],
    [THREAD, 1],
    [`${THREAD}page-2#post-51`, 1],
])('XenForo, from %s, with a paged and folded list', async (path, startsAt) => {
    expect(await expectWholeStory(site, path, 9)).toMatchObject({
        title: 'The Crossing',
        author: 'Ada Quill',
        startsAt,
    });
});

test("a post's short address is the same chapter", async () => {
    const app = testImporter(site);
    const { storyId, chapterId } = await app.importLink('/posts/50/');

    expect(await app.marks(storyId)).toEqual(range(1, 9));
    expect((await app.chapters(storyId))[4].id).toBe(chapterId);
});
