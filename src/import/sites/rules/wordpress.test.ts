import { describe, expect, test } from 'vitest';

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

const post = (title, body, rest = '') =>
    htmlPage(
        `${title} | Quill Translations`,
        `<article><h1 class="entry-title">${title}</h1><div class="entry-content">${body}</div></article>${rest}`,
    );

describe('a blog that posts two stories in turn', () => {
    const pathOf = (at) => at >= 1 && at <= 14 && `/2024/03/${10 + at}/post-${at}/`;
    const titleOf = (at) => (at % 2 ? `The Crossing Chapter ${(at + 1) / 2}` : `Iron Orchard Chapter ${40 + at / 2}`);
    const archive = (page) => {
        const posts = [13, 11, 9, 7, 5, 3, 1].slice(page * 3 - 3, page * 3);
        const excerpts = posts.map(
            (at) =>
                `<article><h2 class="entry-title">${link(pathOf(at), titleOf(at))}</h2><div class="entry-content">${proseOf('excerpt', 8)}</div></article>`,
        );
        const older = link(page < 3 && `/category/crossing/page/${page + 1}/`, 'Older posts');
        return htmlPage('The Crossing | Quill Translations', excerpts.join('') + older);
    };
    const site =
        (hasCategories) =>
        ({ path }) => {
            if (path.startsWith('/category/crossing/')) {
                return archive(Number(/\d/.exec(path)?.[0] ?? 1));
            }
            const at = range(1, 14).find((number) => pathOf(number) === path);
            const category = link(
                hasCategories && `/category/${at % 2 ? 'crossing' : 'iron'}/`,
                'More',
                'rel="category tag"',
            );
            const byDate =
                link(pathOf(at - 1), titleOf(at - 1), 'rel="prev"') +
                link(pathOf(at + 1), titleOf(at + 1), 'rel="next"');
            return (
                at && post(titleOf(at), proseOf(at % 2 ? (at + 1) / 2 : `iron${at}`), `<nav>${category}${byDate}</nav>`)
            );
        };

    test.each([
        [true, pathOf(9)],
        [true, '/category/crossing/'],
        [false, pathOf(9)],
    ])('gives one of them (categories: %s, from %s)', (hasCategories, path) =>
        expectWholeStory(site(hasCategories), path, 7),
    );
});

test('a post that announces a chapter leads to it', async () => {
    const site = ({ path }) => {
        const at = Number(/^\/crossing\/chapter-([1-4])\/$/.exec(path)?.[1]);
        const nav =
            link(at > 1 && `../chapter-${at - 1}/`, 'Previous') + link(at < 4 && `../chapter-${at + 1}/`, 'Next');
        return path === '/2024/03/09/new-release/'
            ? post('Chapter 3', `<p>A day late, but it is done. Read it ${link('/crossing/chapter-3/', 'here')}.</p>`)
            : at > 0 && post(`Chapter ${at}`, `${proseOf(at)}<p>${nav}</p>`);
    };

    expect(await expectWholeStory(site, '/2024/03/09/new-release/', 4)).toMatchObject({ startsAt: 3 });
});

test('a home page of whole posts is the list of those that are chapters', async () => {
    const posts = [4, 'My cat', 3, 2, 1].map((at) => ({
        at,
        title: Number(at) ? `Chapter ${at}` : at,
        path: `/2024/03/post-${Number(at) || 'cat'}/`,
    }));
    const site = ({ path }) => {
        const shown = { '/': posts.slice(0, 3), '/page/2/': posts.slice(3) }[path];
        const own = posts.find((entry) => entry.path === path);
        const articles = shown?.map(
            ({ at, title, path: href }) =>
                `<article><h2 class="entry-title">${link(href, title)}</h2><div class="entry-content">${proseOf(at)}</div></article>`,
        );
        return articles
            ? htmlPage('The Crossing', articles.join('') + link(path === '/' && '/page/2/', 'Older posts'))
            : own && post(own.title, proseOf(own.at));
    };

    expect(await expectWholeStory(site, '/', 4)).toMatchObject({ title: 'The Crossing' });
});
