import { expect, test } from 'vitest';

import { htmlPage, link, proseOf, range } from '../../testing/fixture-site';
import { expectWholeStory } from '../../testing/test-importer';

const STORY = '/series/the-crossing/';
const row = (at) =>
    `<li class="wp-manga-chapter ${at === 7 ? 'premium-block' : ''}">${link(`${STORY}chapter-${at}/`, `Chapter ${at}`)}<span>2 days ago</span></li>`;
const list = `<ul>${range(1, 7).reverse().map(row).join('')}</ul>`;
const sidebar = `<div class="sidebar">${range(1, 9)
    .map((at) => link(`/series/other-${at}/chapter-${at}/`, `Chapter ${at}`))
    .join('')}</div>`;
const themed = (title, body) => htmlPage(title, `<div class="wp-manga-page">${body}</div>${sidebar}`);

const theme =
    (isOld) =>
    ({ path, form }) => {
        if (form) {
            return (
                (isOld
                    ? form.get('action') === 'manga_get_chapters' && form.get('manga') === '64'
                    : path === `${STORY}ajax/chapters/`) && list
            );
        }
        if (path === STORY) {
            return themed(
                'The Crossing',
                `<div class="post-title"><h1>The Crossing</h1></div>${proseOf('blurb', 2)}<div id="manga-chapters-holder" data-id="64"></div>`,
            );
        }
        const at = Number(/chapter-(\d+)/.exec(path)?.[1]);
        const head = `<div id="manga-reading-nav-head" data-id="64"><ol class="breadcrumb"><li>${link(STORY, 'The Crossing')}</li></ol></div>`;
        return themed(
            `The Crossing - Chapter ${at}`,
            `${head}<div class="reading-content"><div class="text-left">${proseOf(at)}<div class="code-block">Win a prize with our sponsor today</div></div></div>`,
        );
    };

test.each([
    [false, `${STORY}chapter-4/`, 4],
    [true, `${STORY}chapter-4/`, 4],
    [false, STORY, 1],
    [true, STORY, 1],
])('Madara (old install: %s), from %s, without the locked chapter', async (isOld, path, startsAt) => {
    expect(await expectWholeStory(theme(isOld), path, 6)).toMatchObject({
        title: 'The Crossing',
        startsAt,
        chapterCount: 6,
    });
});

test('a child theme is known by its reading pane alone', async () => {
    const bare = (request) => (theme(false)(request) || '').replace('wp-manga-page', 'page') || false;
    expect(await expectWholeStory(bare, `${STORY}chapter-4/`, 6)).toMatchObject({ startsAt: 4 });
});

test('an endpoint that gives only the latest chapters is made good by their links', async () => {
    const site = (request) => {
        const at = Number(/chapter-(\d+)/.exec(request.path)?.[1]);
        const previous = link(at > 1 && `${STORY}chapter-${at - 1}/`, 'Prev', 'class="prev_page"');
        const next = link(at < 6 && `${STORY}chapter-${at + 1}/`, 'Next', 'class="next_page"');
        return request.form
            ? `<ul>${[6, 5, 4].map(row).join('')}</ul>`
            : theme(false)(request).replace('</ol>', `</ol>${previous}${next}`);
    };

    expect(await expectWholeStory(site, `${STORY}chapter-5/`, 6)).toMatchObject({ startsAt: 5 });
});
