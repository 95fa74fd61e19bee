import { expect, test } from 'vitest';

import { htmlPage, link, proseOf } from '../../testing/fixture-site';
import { expectWholeStory } from '../../testing/test-importer';

const POSTS = [1, 2, 3, 'Hiatus', 4, 5, 6];
const postPath = (post) => post && `/2024/03/day-${post}.html`;
const titleOf = (post) => (Number(post) ? `Chapter ${post}` : post);

const blog =
    (archived) =>
    ({ path }) => {
        const at = POSTS.findIndex((post) => postPath(post) === path);
        const post = POSTS[at];
        const pager =
            link(postPath(POSTS[at + 1]), 'Newer Post', 'class="blog-pager-newer-link"') +
            link(postPath(POSTS[at - 1]), 'Older Post', 'class="blog-pager-older-link"');
        const archive = `<div class="sidebar"><ul class="posts">${archived.map((listed) => `<li>${link(postPath(listed), titleOf(listed))}</li>`).join('')}</ul></div>`;
        return (
            post &&
            htmlPage(
                `The Crossing: ${titleOf(post)}`,
                `<h3 class="post-title">${titleOf(post)}</h3><div class="post-body entry-content">${proseOf(post)}</div><div class="blog-pager">${pager}</div>${archive}`,
            )
        );
    };

test.each([[[]], [[6, 5, 4]], [[6, 5, 4, 'Hiatus', 3, 2, 1]]])('Blogger, with %j in its archive', async (archived) => {
    expect(await expectWholeStory(blog(archived), postPath(5), 6)).toMatchObject({
        title: 'The Crossing',
        startsAt: 5,
    });
});
