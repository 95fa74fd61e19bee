import { expect, test } from 'vitest';

import { htmlPage, proseOf, range } from '../../testing/fixture-site';
import { expectWholeStory } from '../../testing/test-importer';

const chapterPath = (at) => `/fiction/77/the-crossing/chapter/${900 - at}/day-${at}`;

function site({ path }) {
    const at = 900 - Number(/\/chapter\/(\d+)/.exec(path)?.[1]);
    if (at) {
        const header = `<div class="fic-header"><a href="/fiction/77/the-crossing"><h2>The Crossing</h2></a><h3><a href="/profile/3">Ada Quill</a></h3><h1>Day ${at}</h1></div>`;
        const text = `<div class="chapter-inner chapter-content">${proseOf(at)}<span class="cjE4">This tale was taken without leave.</span></div>`;
        return htmlPage(
            `Day ${at}`,
            `${header}<div class="author-note-portlet">${proseOf('note', 1)}</div>${text}`,
            '<style>.cjE4 { display: none; speak: never; }</style>',
        );
    }
    const chapters = range(1, 7).map((order) => ({
        id: 900 - order,
        title: `Day ${order} [a];`,
        order,
        isUnlocked: order < 7,
        url: chapterPath(order),
    }));
    return (
        path.startsWith('/fiction/77') &&
        htmlPage(
            'The Crossing',
            `<div id="app"></div><script>window.chapters = ${JSON.stringify(chapters)};\nwindow.volumes = [];</script>`,
        )
    );
}

test.each([chapterPath(4), '/fiction/chapter/896'])('Royal Road, from %s, without the locked chapter', async (path) => {
    expect(await expectWholeStory(site, path, 6)).toMatchObject({
        title: 'The Crossing',
        author: 'Ada Quill',
        startsAt: 4,
        chapterCount: 6,
    });
});
