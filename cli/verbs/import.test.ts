import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { paragraphsOf, range, serveSite } from '@/import/testing/fixture-site';
import { plainSerial, serialChapters } from '@/import/testing/plain-serial';

import { runImport } from './import';

const site = plainSerial(serialChapters(1, 60));
const server = await serveSite((request) => request.path !== '/tale/chapter-58' && site(request));
afterAll(server.close);
afterEach(() => vi.restoreAllMocks());

async function imported(source, options = {}) {
    const write = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
    vi.spyOn(console, 'error').mockReturnValue();
    await runImport(source, options);
    return JSON.parse(write.mock.calls.at(-1)[0]);
}

test('a link gives the whole story, past the free cap, and names what is missing', async () => {
    const story = await imported(`${server.origin}/tale/chapter-30`);

    expect(story).toMatchObject({
        title: 'The Crossing',
        totalChapters: 60,
        missing: [{ index: 57, title: 'Chapter 58' }],
    });
    expect(story.chapters.map(({ index }) => index)).toEqual([...range(0, 56), 58, 59]);
    expect(story.chapters[0].text).toBe(paragraphsOf(1).join('\n\n'));
});

test('--limit takes the first chapters, wherever the link leads', async () => {
    const story = await imported(`${server.origin}/tale/chapter-30`, { limit: 2 });

    expect(story).toMatchObject({ totalChapters: 60, chapters: [{ title: 'Chapter 1' }, { title: 'Chapter 2' }] });
});

test('--limit takes the first chapters where the linked one is placed only by a walk', async () => {
    const chain = await serveSite(plainSerial(serialChapters(1, 9), { links: ['previous'] }));
    onTestFinished(chain.close);
    const story = await imported(`${chain.origin}/tale/chapter-9`, { limit: 8 });

    expect(story.chapters.map(({ title }) => title)).toEqual(range(1, 8).map((at) => `Chapter ${at}`));
});

test('a file is pasted text, titled by its name', async () => {
    const folder = await mkdtemp(join(tmpdir(), 'import-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    await writeFile(join(folder, 'The Ford.txt'), 'She crossed at dawn.\r\n\r\nNobody followed.');

    expect(await imported(join(folder, 'The Ford.txt'))).toMatchObject({
        title: 'The Ford',
        chapters: [{ url: null, text: 'She crossed at dawn.\n\nNobody followed.' }],
    });
    await expect(imported(join(folder, 'absent.txt'))).rejects.toThrow('no such file');
});
