import { expect, test } from 'vitest';

import { htmlPage, link, proseOf, range } from '../../testing/fixture-site';
import { expectWholeStory } from '../../testing/test-importer';

const POSTS = [1, 2, 'hiatus', 3, 4, 5, 'my-cat'];
const postPath = (post) => post && `/2024/03/${10 + POSTS.indexOf(post)}/${Number(post) ? `day-${post}` : post}/`;

const blog =
    (hasContents) =>
    ({ path }) => {
        const menu = `<nav>${link(hasContents && '/table-of-contents/', 'Table of Contents')}</nav>`;
        const themed = (title, body, rest = '') =>
            htmlPage(
                `${title} | The Crossing`,
                `${menu}<article><h1 class="entry-title">${title}</h1><div class="entry-content">${body}</div></article>${rest}`,
                '<meta property="og:site_name" content="The Crossing">',
            );
        if (path === '/table-of-contents/') {
            return themed(
                'Table of Contents',
                range(1, 4)
                    .map((at) => `<p>${link(postPath(at), `1.0${at}`)}</p>`)
                    .join(''),
            );
        }
        const at = POSTS.findIndex((post) => postPath(post) === path);
        const post = POSTS[at];
        const written = Number(post)
            ? `<p>${link(postPath(post - 1), 'Previous Chapter')} ${link(post < 5 && postPath(post + 1), 'Next Chapter')}</p>`
            : '';
        const byDate = `<nav class="post-navigation">${link(postPath(POSTS[at - 1]), 'Previous post', 'rel="prev"')}${link(postPath(POSTS[at + 1]), 'Next post', 'rel="next"')}</nav>`;
        return (
            post &&
            themed(
                Number(post) ? `1.0${post}` : post,
                `${proseOf(post)}${written}<div class="sharedaddy">Share this with a friend</div>`,
                `${byDate}<div id="comments">${proseOf('comment', 12)}</div>`,
            )
        );
    };

test.each([true, false])(
    'WordPress (a contents page that lags: %s) leaves out the posts that are no chapters',
    async (hasContents) => {
        expect(await expectWholeStory(blog(hasContents), postPath(3), 5)).toMatchObject({
            title: 'The Crossing',
            startsAt: 3,
        });
    },
);
