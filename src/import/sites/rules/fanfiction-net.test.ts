import { expect, test } from 'vitest';

import { htmlPage, link, proseOf, range } from '../../testing/fixture-site';
import { expectWholeStory, testImporter } from '../../testing/test-importer';

const archive =
    (marks) =>
    ({ path }) => {
        const at = Number(/^\/s\/42\/(\d+)/.exec(path)?.[1] ?? 1);
        const options = marks.map(
            (_, index) =>
                `<option value=${index + 1} ${index + 1 === at ? 'selected' : ''}>${index + 1}. Chapter ${index + 1}`,
        );
        const menu = marks.length > 1 ? `<select id=chap_select name=chapter>${options.join('')}</select>` : '';
        const profile = `<div id=profile_top><b>The Crossing</b> By: ${link('/u/3/Ada', 'Ada Quill')}</div>`;
        const text = `<div id=storytextp><div id=storytext><p>A/N: Thanks for the reviews!</p>${proseOf(marks[at - 1])}</div></div>`;
        return htmlPage(
            'FanFiction',
            at > marks.length ? '<span>Chapter not found.</span>' : profile + menu + text + menu,
        );
    };

test('FanFiction.net, from its chapter menu', async () => {
    const story = await expectWholeStory(archive(range(1, 6)), '/s/42/4/The-Crossing', 6);

    expect(story).toMatchObject({ title: 'The Crossing', author: 'Ada Quill', startsAt: 4, chapterCount: 6 });
});

test('addresses are places, so removing a chapter moves the rest', async () => {
    const app = testImporter(archive(range(1, 5)));
    const { storyId } = await app.importLink('/s/42/1/The-Crossing');
    app.world.site = archive([1, 3, 4, 5, 6]);
    await app.importer.downloadAgain((await app.chapters(storyId))[2].id);
    await app.importer.whenIdle();

    expect(await app.marks(storyId)).toEqual(range(1, 6));
    expect((await app.chapters(storyId)).map(({ url }) => url?.split('/')[5])).toEqual([
        '1',
        undefined,
        '2',
        '3',
        '4',
        '5',
    ]);
});

test('a one-shot may gain chapters', async () => {
    const app = testImporter(archive([1]));
    const { storyId } = await app.importLink('/s/42');
    app.world.site = archive([1, 2, 3]);

    expect(await app.check(storyId)).toBe(2);
    expect(await app.marks(storyId)).toEqual([1, 2, 3]);
});

test('a menu that lags behind the next button loses no chapter', async () => {
    const site = (request) => {
        const at = Number(request.path.split('/')[3]);
        const page = archive(range(1, Math.max(4, at)))(request).replaceAll(/\. Chapter \d/g, '. Rain');
        return page.replace(
            '</body>',
            `${at < 6 ? `<button onclick="self.location='/s/42/${at + 1}/The-Crossing'">Next &gt;</button>` : ''}</body>`,
        );
    };

    expect(await expectWholeStory(site, '/s/42/2/The-Crossing', 6)).toMatchObject({ startsAt: 2 });
});
